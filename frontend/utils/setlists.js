import i18n from '../locales';
import { joinDetails } from './catalogueText';

export const SETLIST_ARTWORK = {
  classic: 'cassette-violet',
  deepCuts: 'cassette-amber',
  mixed: 'cassette-lime',
};

export const insertItem = (items, index, item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

/** A `toIndex` past the end moves the item to the end. */
export const moveItem = (items, fromIndex, toIndex) =>
  insertItem(
    items.filter((_, index) => index !== fromIndex),
    toIndex,
    items[fromIndex],
  );

export const hasSameContent = (first, second) =>
  JSON.stringify([first.title, first.songs]) === JSON.stringify([second.title, second.songs]);

export const formatSongCount = ({ songs }) => i18n.t('setlists.songCount', { count: songs.length });

export const formatSetlistSummary = (setlist) =>
  joinDetails(formatSongCount(setlist), i18n.t(`setlists.moods.${setlist.mood}`));

export const formatSetlistMessage = ({ title, bandName, songs }) =>
  [
    i18n.t('setlists.shareMessage', { title, bandName }),
    ...songs.map((song, index) => `${index + 1}. ${song}`),
  ].join('\n');
