const { createHash } = require('node:crypto');

const toHashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

/** Returns a policy that allows only `inlineSources`: the page's `{ script?, style? }` texts. */
const buildContentSecurityPolicy = (inlineSources) =>
  [
    "default-src 'none'",
    "frame-ancestors 'none'",
    ...Object.entries(inlineSources).map(([type, text]) => `${type}-src ${toHashSource(text)}`),
  ].join('; ');

module.exports = { buildContentSecurityPolicy };
