// The texts of a record that a search matches, on the server and over the phone's cache.

const getBandSearchTexts = (band) => [band.name, band.city];

const getEventSearchTexts = (event) => [
  event.name,
  event.venue,
  event.city,
  ...event.bands.map((band) => band.name),
];

const getNewsItemSearchTexts = (newsItem) => [newsItem.title, ...newsItem.categories];

module.exports = { getBandSearchTexts, getEventSearchTexts, getNewsItemSearchTexts };
