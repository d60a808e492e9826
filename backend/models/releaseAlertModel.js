const { buildSearchPrefixes } = require('@estruendo/common/text');
const pick = require('lodash/pick');
const { writeChanges } = require('./changes');
const { getCollection, readDocumentsById, readQuery } = require('./database');
const { readSearchPage } = require('./pagination');

const RELEASE_ALERT_FIELDS = [
  'bandId',
  'bandName',
  'bandImageUrl',
  'title',
  'releaseDate',
  'createdBy',
  'updatedAt',
];

const getReleaseAlerts = () => getCollection('releaseAlerts');

const getSearchTexts = (releaseAlert) => [`${releaseAlert.bandName} ${releaseAlert.title}`];

const toReleaseAlert = (document) => pick(document, 'id', RELEASE_ALERT_FIELDS);

const toStoredFields = (releaseAlert) => ({
  ...pick(releaseAlert, RELEASE_ALERT_FIELDS),
  searchPrefixes: buildSearchPrefixes(getSearchTexts(releaseAlert)),
});

const buildQuery = (bandId) => {
  const query = getReleaseAlerts().select(...RELEASE_ALERT_FIELDS);
  return bandId ? query.where('bandId', '==', bandId) : query;
};

const findReleaseAlertsById = async (ids, transaction) =>
  (await readDocumentsById(getReleaseAlerts(), ids, transaction)).map(toReleaseAlert);

const findReleaseAlertsByBand = (bandId) => readQuery(buildQuery(bandId));

/** Lists release alerts, the latest `releaseDate` first. */
const listReleaseAlerts = ({ bandId, ...pageOptions }) =>
  readSearchPage(buildQuery(bandId), {
    ...pageOptions,
    sortFields: ['releaseDate'],
    direction: 'desc',
    getSearchTexts,
  });

const writeReleaseAlerts = (writer, changes) =>
  writeChanges(writer, getReleaseAlerts(), changes, toStoredFields);

module.exports = {
  findReleaseAlertsById,
  findReleaseAlertsByBand,
  listReleaseAlerts,
  writeReleaseAlerts,
};
