import {
  getBandSearchTexts,
  getEventSearchTexts,
  getNewsItemSearchTexts,
} from '@estruendo/common/searchTexts';
import {
  compareNames,
  compareStrings,
  matchesSearchText,
  normalizeSearchText,
} from '@estruendo/common/text';
import { selectUpcomingEvents } from './agenda';
import { compareCountries } from './catalogueText';

const MAX_RESULT_COUNT = 20;

const compareBands = (first, second) =>
  compareCountries(first, second) ||
  compareNames(first.city, second.city) ||
  compareNames(first.name, second.name);

/** Returns what `listBands` would list of `bands`. */
export const selectBands = (bands, { country, city, searchText = '' }) =>
  bands
    .filter(
      (band) =>
        (!country || band.country === country) &&
        (!city || normalizeSearchText(band.city) === normalizeSearchText(city)) &&
        matchesSearchText(getBandSearchTexts(band), searchText),
    )
    .sort(compareBands);

/** Returns what `searchCatalogue` would find among these records. Videos need a connection. */
export const searchRecords = ({ bands, events, news }, searchText, now) => {
  const matchesEvent = (event) => matchesSearchText(getEventSearchTexts(event), searchText);
  const matchesNewsItem = (newsItem) =>
    matchesSearchText(getNewsItemSearchTexts(newsItem), searchText);
  return {
    bands: selectBands(bands, { searchText }).slice(0, MAX_RESULT_COUNT),
    events: selectUpcomingEvents(events.filter(matchesEvent), {}, now).slice(0, MAX_RESULT_COUNT),
    news: news
      .filter(matchesNewsItem)
      .sort((first, second) => compareStrings(second.publishedAt, first.publishedAt))
      .slice(0, MAX_RESULT_COUNT),
    videos: [],
  };
};

export const hasSearchResults = (results) =>
  Object.values(results).some((records) => records.length > 0);
