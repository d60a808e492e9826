const { createChatCompletionsClient } = require('./adapters/chatCompletionsClient');
const { createFeedClient } = require('./adapters/feedClient');
const { createInboxPushGateway } = require('./adapters/inboxPushGateway');
const { createSmtpMailer } = require('./adapters/smtpMailer');
const { IP_LIMITS } = require('./config/ipLimits');
const { declareParams } = require('./config/params');
const { getRequiredSetting } = require('./config/settings');
const { createFunctions } = require('./createFunctions');

module.exports = createFunctions({
  secrets: declareParams(__dirname),
  createDependencies: () => ({
    getNow: () => new Date(),
    getClientIp: (request) => request.ip,
    hashKey: getRequiredSetting('HASH_KEY'),
    ipLimits: IP_LIMITS,
    supportEmail: getRequiredSetting('SUPPORT_EMAIL'),
    feedClient: createFeedClient(getRequiredSetting('NEWS_FEED_URL')),
    mailer: createSmtpMailer({
      url: getRequiredSetting('SMTP_URL'),
      from: getRequiredSetting('MAIL_FROM'),
    }),
    aiClient: createChatCompletionsClient({
      baseUrl: process.env.AI_BASE_URL,
      model: process.env.AI_MODEL,
      apiKey: process.env.AI_API_KEY,
    }),
    pushGateway: createInboxPushGateway(),
  }),
});
