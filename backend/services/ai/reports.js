const { saveAiReport } = require('../../models/aiReportModel');
const { findAiResponse } = require('../../models/aiResponseModel');
const { findChatResponse } = require('../../models/chatMessageModel');
const { createNotFoundError } = require('../../utils/ApiError');
const { createKeyedHash } = require('../../utils/keyedHash');
const { AI_FEATURES } = require('./features');

/** A member can also report a response that they received before signing in. */
const findReportableResponse = async (userId, id) => {
  const memberLookups = userId ? [findChatResponse(userId, id), findAiResponse(userId, id)] : [];
  return (await Promise.all([...memberLookups, findAiResponse(null, id)])).find(Boolean);
};

/**
 * Copies the stored answer `id` into a report. A repeat replaces that report, so the quotas also
 * bound the number of reports.
 */
const reportAiResponse = async ({ id, reason }, { userId, now }, { hashKey }) => {
  const response = await findReportableResponse(userId, id);
  if (!response) {
    throw createNotFoundError('AI response', id);
  }
  const { kind } = response.input;
  await saveAiReport({
    id: createKeyedHash(`${userId}/${id}`, hashKey),
    userId,
    kind,
    text: AI_FEATURES[kind].formatAnswer(response.answer),
    reason,
    createdAt: now.toISOString(),
  });
};

module.exports = { reportAiResponse };
