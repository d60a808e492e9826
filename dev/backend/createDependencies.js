const mapValues = require('lodash/mapValues');
const {
  createChatCompletionsClient,
} = require('@estruendo/backend/adapters/chatCompletionsClient');
const { createFeedClient } = require('@estruendo/backend/adapters/feedClient');
const { createSmtpMailer } = require('@estruendo/backend/adapters/smtpMailer');
const { IP_LIMITS } = require('@estruendo/backend/config/ipLimits');
const { getRequiredSetting } = require('@estruendo/backend/config/settings');
const { createFakeAiClient } = require('./fakeAiClient');
const { createFakePushGateway } = require('./fakePushGateway');

// The emulator supplies no client IP, so every client counts as one address with higher limits.
const CLIENT_IP = '127.0.0.1';
const IP_LIMIT_FACTOR = 100;

const createAiClient = () =>
  process.env.AI_BASE_URL
    ? createChatCompletionsClient({
        baseUrl: process.env.AI_BASE_URL,
        model: process.env.AI_MODEL,
        apiKey: process.env.AI_API_KEY,
      })
    : createFakeAiClient();

/** The emulator's workers inherit the environment that dev/stack/backend.js prepares. */
const createDependencies = () => ({
  getNow: () => new Date(),
  getClientIp: () => CLIENT_IP,
  ipLimits: mapValues(IP_LIMITS, (limit) => limit * IP_LIMIT_FACTOR),
  hashKey: 'estruendo-development-hash-key',
  supportEmail: 'soporte@estruendo.test',
  feedClient: createFeedClient(getRequiredSetting('NEWS_FEED_URL')),
  mailer: createSmtpMailer({
    url: getRequiredSetting('SMTP_URL'),
    from: 'Estruendo <acceso@estruendo.test>',
  }),
  aiClient: createAiClient(),
  pushGateway: createFakePushGateway(),
});

module.exports = { createDependencies };
