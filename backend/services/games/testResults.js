const { MAX_TEST_RESULT_COUNT, calculateResultKey } = require('@estruendo/common/personalityTests');
const { findTestResult, setTestResult } = require('../../models/testResultModel');
const { ApiError } = require('../../utils/ApiError');
const { clampInstant } = require('../../utils/clampInstant');

/** Creates or replaces the TestResult with `input.id`. A replacement keeps its `createdAt`. */
const storeTestResult = async (userId, input, now) => {
  const storedResult = await findTestResult(userId, input.id);
  const result = {
    ...input,
    userId,
    resultKey: calculateResultKey(input.testType, input.answers),
    createdAt: storedResult?.createdAt ?? clampInstant(input.createdAt ?? now, now),
  };
  if (!(await setTestResult(result))) {
    const message = `A member can store at most ${MAX_TEST_RESULT_COUNT} test results`;
    throw new ApiError(409, 'testResultLimitReached', message);
  }
  return result;
};

module.exports = { storeTestResult };
