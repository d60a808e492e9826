const { countDocuments, getUserCollection, readDocument } = require('./database');
const { readPage } = require('./pagination');

const getResults = (userId) => getUserCollection(userId, 'testResults');

const findTestResult = (userId, id, transaction) =>
  readDocument(getResults(userId).doc(id), transaction);

const countTestResults = (userId, transaction) => countDocuments(getResults(userId), transaction);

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
