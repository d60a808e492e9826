const pick = require('lodash/pick');
const { getCollection } = require('./database');
const { mapPage, readPage } = require('./pagination');

const getAiReports = () => getCollection('aiReports');

// `userId` is stored only so that account deletion finds the report; editors never receive it.
const toAiReport = (document) => pick(document, 'id', 'kind', 'text', 'reason', 'createdAt');

const saveAiReport = ({ id, ...report }) => getAiReports().doc(id).set(report);

const listAiReports = async ({ cursor }) => {
  const pageOptions = { sortFields: ['createdAt'], direction: 'desc', cursor };
  return mapPage(await readPage(getAiReports(), pageOptions), toAiReport);
};

/** Every stored report is open: an editor closes one by deleting it. */
const countAiReports = async () => (await getAiReports().count().get()).data().count;

const deleteAiReport = (id) => getAiReports().doc(id).delete();

module.exports = { saveAiReport, listAiReports, countAiReports, deleteAiReport };
