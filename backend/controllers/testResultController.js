const testResultModel = require('../models/testResultModel');
const { storeTestResult } = require('../services/games/testResults');

const saveTestResult = async ({ user, input, now }, response) => {
  response.json(await storeTestResult(user.id, input, now));
};

const listTestResults = async ({ user, input }, response) => {
  response.json(await testResultModel.listTestResults(user.id, input.cursor));
};

const deleteTestResult = async ({ user, input }, response) => {
  await testResultModel.deleteTestResult(user.id, input.id);
  response.json({ id: input.id });
};

module.exports = { saveTestResult, listTestResults, deleteTestResult };
