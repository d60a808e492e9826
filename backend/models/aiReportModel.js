const { DAY_MS } = require('@estruendo/common/durations');
const pick = require('lodash/pick');
const { countDocuments, getCollection } = require('./database');
const { mapPage, readPage } = require('./pagination');

const RETENTION_MS = 90 * DAY_MS;

const getAiReports = () => getCollection('aiReports');

// `userId` is stored only so that account deletion finds the report; editors never receive it.
const toAiReport = (document) => pick(document, 'id', 'kind', 'text', 'reason', 'createdAt');

const saveAiReport = ({ id, ...report }) => {
  const expiresAt = new Date(Date.parse(report.createdAt) + RETENTION_MS);
  return getAiReports()
    .doc(id)
    .set({ ...report, expiresAt });
};

const listAiReports = async ({ cursor }) => {
  const pageOptions = { sortFields: ['createdAt'], direction: 'desc', cursor };
  return mapPage(await readPage(getAiReports(), pageOptions), toAiReport);
};

/** Every stored report is open: an editor closes one by deleting it. */
const countAiReports = () => countDocuments(getAiReports());

const deleteAiReport = (id) => getAiReports().doc(id).delete();

module.exports = { saveAiReport, listAiReports, countAiReports, deleteAiReport };
