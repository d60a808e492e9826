const { MAX_TEST_RESULT_COUNT } = require('@estruendo/common/personalityTests');
const { getUserCollection, readDocument } = require('./database');
const { setWithinLimit } = require('./limitedWrites');
const { readPage } = require('./pagination');

const getResults = (userId) => getUserCollection(userId, 'testResults');

const findTestResult = (userId, id) => readDocument(getResults(userId).doc(id));

/** Lists a member's results, newest first. */
const listTestResults = (userId, cursor) =>
  readPage(getResults(userId), { sortFields: ['createdAt'], direction: 'desc', cursor });

/** Returns false if the member already has MAX_TEST_RESULT_COUNT other results. */
const setTestResult = ({ id, ...fields }) =>
  setWithinLimit(getResults(fields.userId).doc(id), fields, MAX_TEST_RESULT_COUNT);

const deleteTestResult = (userId, id) => getResults(userId).doc(id).delete();

module.exports = { findTestResult, listTestResults, setTestResult, deleteTestResult };
