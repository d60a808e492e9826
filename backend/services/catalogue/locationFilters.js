const { compareNames, normalizeSearchText } = require('@estruendo/common/text');
const groupBy = require('lodash/groupBy');
const maxBy = require('lodash/maxBy');
const orderBy = require('lodash/orderBy');
const sumBy = require('lodash/sumBy');

const getMostUsedSpelling = (cityCounts) => {
  const countsBySpelling = Object.values(groupBy(cityCounts, 'city'));
  return maxBy(countsBySpelling, (counts) => sumBy(counts, 'count'))[0].city;
};

const getCities = (countryCounts) =>
  Object.values(groupBy(countryCounts, ({ city }) => normalizeSearchText(city)))
    .map(getMostUsedSpelling)
    .sort(compareNames);

/**
 * Turns `[{ country, city, count }]` into `[{ country, cities }]`, with the country that has the
 * most records first and each city once, in alphabetical order.
 */
const groupLocations = (locationCounts) => {
  const countsByCountry = Object.entries(groupBy(locationCounts, 'country'));
  return orderBy(
    countsByCountry,
    [([, counts]) => sumBy(counts, 'count'), ([country]) => country],
    ['desc', 'asc'],
  ).map(([country, counts]) => ({ country, cities: getCities(counts) }));
};

module.exports = { groupLocations };
