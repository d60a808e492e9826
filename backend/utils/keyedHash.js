const { createHmac } = require('node:crypto');

/** Codes, e-mail addresses and IP addresses can be enumerated, so an unkeyed hash hides nothing. */
const createKeyedHash = (value, hashKey) =>
  createHmac('sha256', hashKey).update(value).digest('hex');

module.exports = { createKeyedHash };
