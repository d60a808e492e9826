const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { defineSecret, defineString } = require('firebase-functions/params');

const REQUIRED_SETTINGS = ['NEWS_FEED_URL', 'MAIL_FROM', 'SUPPORT_EMAIL'];
const REQUIRED_SECRETS = ['HASH_KEY', 'SMTP_URL'];

// Firebase has no optional secret, and its CLI loads the .env files only after this module has run.
const isModelConfigured = (sourceDirectory) =>
  ['.env', `.env.${process.env.GCLOUD_PROJECT}`]
    .map((fileName) => path.join(sourceDirectory, fileName))
    .filter((filePath) => fs.existsSync(filePath))
    .some((filePath) => parseEnv(fs.readFileSync(filePath, 'utf8')).AI_BASE_URL);

/** Makes `firebase deploy` ask for each missing value by name. Returns the secrets to bind. */
const declareParams = (sourceDirectory) => {
  REQUIRED_SETTINGS.forEach((name) => defineString(name));
  const modelSecrets = isModelConfigured(sourceDirectory) ? ['AI_API_KEY'] : [];
  return [...REQUIRED_SECRETS, ...modelSecrets].map((name) => defineSecret(name));
};

module.exports = { declareParams };
