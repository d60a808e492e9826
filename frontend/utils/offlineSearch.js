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
        matchesSearchText([band.name, band.city], searchText),
    )
    .sort(compareBands);

/** Returns what `searchCatalogue` would find among these records. Videos need a connection. */
export const searchRecords = ({ bands, events, news }, searchText, now) => {
  const matchesEvent = ({ name, venue, city, bands: lineup }) =>
    matchesSearchText([name, venue, city, ...lineup.map((band) => band.name)], searchText);
  const matchesNewsItem = ({ title, categories }) =>
    matchesSearchText([title, ...categories], searchText);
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
