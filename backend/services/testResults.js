const { MAX_TEST_RESULT_COUNT, calculateResultKey } = require('@estruendo/common/personalityTests');
const { runTransaction } = require('../models/database');
const { countTestResults, findTestResult, writeTestResult } = require('../models/testResultModel');
const { ApiError } = require('../utils/ApiError');
const { clampInstant } = require('../utils/clampInstant');

/** Creates or replaces the TestResult with `input.id`. A replacement keeps its `createdAt`. */
const storeTestResult = (userId, input, now) =>
  runTransaction(async (transaction) => {
    const storedResult = await findTestResult(userId, input.id, transaction);
    if (!storedResult && (await countTestResults(userId, transaction)) >= MAX_TEST_RESULT_COUNT) {
      const message = `A member can store at most ${MAX_TEST_RESULT_COUNT} test results`;
      throw new ApiError(409, 'testResultLimitReached', message);
    }
    const result = {
      ...input,
      userId,
      resultKey: calculateResultKey(input.testType, input.answers),
      createdAt: storedResult?.createdAt ?? clampInstant(input.createdAt ?? now, now),
    };
    writeTestResult(transaction, result);
    return result;
  });

module.exports = { storeTestResult };
