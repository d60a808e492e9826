const { getUserCollection, readDocument } = require('./database');
const { readPage } = require('./pagination');

const getResults = (userId) => getUserCollection(userId, 'testResults');

const findTestResult = (userId, id, transaction) =>
  readDocument(getResults(userId).doc(id), transaction);

const countTestResults = async (userId, transaction) =>
  (await transaction.get(getResults(userId).count())).data().count;

/** Lists a member's results, newest first. */
const listTestResults = (userId, cursor) =>
  readPage(getResults(userId), { sortFields: ['createdAt'], direction: 'desc', cursor });

const writeTestResult = (writer, { id, ...fields }) =>
  writer.set(getResults(fields.userId).doc(id), fields);

const deleteTestResult = (userId, id) => getResults(userId).doc(id).delete();

module.exports = {
  findTestResult,
  countTestResults,
  listTestResults,
  writeTestResult,
  deleteTestResult,
};
