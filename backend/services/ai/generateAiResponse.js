const { MINUTE_MS, SECOND_MS } = require('@estruendo/common/durations');
const logger = require('firebase-functions/logger');
const isEqual = require('lodash/isEqual');
const { default: pTimeout } = require('p-timeout');
const { AiError } = require('../../utils/AiError');
const { ApiError } = require('../../utils/ApiError');
const { consumeRateLimits } = require('../rateLimits');
const { AI_FEATURES } = require('./features');
const { buildSystemMessage, parseCompletion } = require('./modelMessages');
const {
  assertQuotaRemains,
  consumeQuotas,
  getQuotas,
  getRemainingMessageCount,
} = require('./quotas');

// Together they are below the app's 20 s, so an answer that the app gave up on is not counted.
const GENERATION_TIMEOUT_MS = 16 * SECOND_MS;
const COMMIT_TIMEOUT_MS = 2 * SECOND_MS;

// Counts the calls that failed or are in progress. It exceeds the daily quota, so that a burst of
// good requests meets only the quota.
const MODEL_CALL_LIMIT = { name: 'aiCallsPerMinute', maxCount: 35, windowMs: MINUTE_MS };

const generateAnswer = async (feature, input, { caller, aiClient, signal }) => {
  const prompt = await feature.buildPrompt(input, caller);
  const messages = [buildSystemMessage(feature.instructions, caller.language), ...prompt.messages];
  const completion = await aiClient.completeChat({ messages, signal }).catch((error) => {
    throw new AiError(signal.aborted ? 'The model exceeded the timeout' : error.message);
  });
  const output = parseCompletion(completion, feature.outputSchema);
  return { prompt, answer: await feature.buildAnswer(output, prompt) };
};

const toResponseBody = ({ input, answer, createdAt }, remainingMessageCount) => ({
  id: input.id,
  kind: input.kind,
  ...answer,
  createdAt,
  remainingMessageCount,
});

const findOrGenerateResponse = async (input, context) => {
  const { caller, quotas, hashKey, signal } = context;
  const { userId, ipRange, now } = caller;
  const feature = AI_FEATURES[input.kind];

  // Read in this order, a retry that sees its own request in the count also finds its response.
  const remainingMessageCount = await getRemainingMessageCount(quotas, now);
  const storedResponse = await feature.findResponse(userId, input.id);
  if (storedResponse) {
    if (!isEqual(storedResponse.input, input)) {
      throw new ApiError(409, 'idReused', `id ${input.id} belongs to a different request`);
    }
    return toResponseBody(storedResponse, remainingMessageCount);
  }
  assertQuotaRemains(remainingMessageCount);

  const callLimit = { ...MODEL_CALL_LIMIT, subject: userId ?? ipRange };
  const refundModelCall = await consumeRateLimits([callLimit], { now, hashKey });
  const { prompt, answer } = await generateAnswer(feature, input, context);
  await refundModelCall();
  if (signal.aborted) {
    throw new AiError('The answer was ready after the timeout');
  }

  const response = { userId, input, prompt, answer, createdAt: now.toISOString() };
  const newRemainingCount = await consumeQuotas(quotas, feature.buildDocuments(response), now);
  return newRemainingCount === null
    ? findOrGenerateResponse(input, context)
    : toResponseBody(response, newRemainingCount);
};

/**
 * Answers `input` for `caller`: `{ userId, user, ipRange, now, timeZone, language }`, where a
 * guest's `userId` is null. Only a response that is stored counts against the quota.
 */
const generateAiResponse = async (input, caller, dependencies) => {
  const { aiClient, hashKey, getNow, aiTimeoutMs = GENERATION_TIMEOUT_MS } = dependencies;
  // Authentication has already used part of the time.
  const timeoutMs = Math.max(0, aiTimeoutMs - (getNow() - caller.now));
  const signal = AbortSignal.timeout(timeoutMs);
  const quotas = getQuotas(caller, dependencies);
  try {
    const context = { caller, quotas, aiClient, hashKey, signal };
    return await pTimeout(findOrGenerateResponse(input, context), {
      milliseconds: timeoutMs + COMMIT_TIMEOUT_MS,
      message: new AiError('The request exceeded the timeout'),
    });
  } catch (error) {
    if (!(error instanceof AiError)) {
      throw error;
    }
    logger.warn('AI generation failed', { kind: input.kind, reason: error.message });
    throw new ApiError(502, 'aiFailed', 'The model gave no usable answer');
  }
};

module.exports = { generateAiResponse };
