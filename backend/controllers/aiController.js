const { AI_REQUEST_SCHEMAS } = require('@estruendo/common/schemas/ai');
const { findFieldErrors } = require('@estruendo/common/validation');
const pick = require('lodash/pick');
const aiReportModel = require('../models/aiReportModel');
const chatMessageModel = require('../models/chatMessageModel');
const generationService = require('../services/ai/generateAiResponse');
const { getQuotas, getRemainingMessageCount } = require('../services/ai/quotas');
const reportService = require('../services/ai/reports');
const { createInputError } = require('../utils/ApiError');
const { getIpRange } = require('../utils/ipRange');

const getCaller = (request, { getClientIp }) => ({
  ...pick(request, 'user', 'now', 'timeZone', 'language'),
  userId: request.user?.id ?? null,
  ipRange: getIpRange(getClientIp(request)),
});

const generateAiResponse = async (request, response, dependencies) => {
  const { input } = request;
  const fieldErrors = findFieldErrors(AI_REQUEST_SCHEMAS[input.kind], input);
  if (fieldErrors) {
    throw createInputError(fieldErrors);
  }
  const caller = getCaller(request, dependencies);
  response.json(await generationService.generateAiResponse(input, caller, dependencies));
};

const listChatMessages = async (request, response, dependencies) => {
  const quotas = getQuotas(getCaller(request, dependencies), dependencies);
  const [page, remainingMessageCount] = await Promise.all([
    chatMessageModel.listChatMessages(request.user.id, request.input, request.now),
    getRemainingMessageCount(quotas, request.now),
  ]);
  response.json({ ...page, remainingMessageCount });
};

const deleteChatMessages = async (request, response) => {
  await chatMessageModel.deleteChatMessages(request.user.id);
  response.json({});
};

const reportAiResponse = async (request, response, dependencies) => {
  const caller = getCaller(request, dependencies);
  await reportService.reportAiResponse(request.input, caller, dependencies);
  response.json({ id: request.input.id });
};

const listAiReports = async (request, response) => {
  response.json(await aiReportModel.listAiReports(request.input));
};

const deleteAiReport = async (request, response) => {
  await aiReportModel.deleteAiReport(request.input.id);
  response.json({ id: request.input.id });
};

module.exports = {
  generateAiResponse,
  listChatMessages,
  deleteChatMessages,
  reportAiResponse,
  listAiReports,
  deleteAiReport,
};
