const { createHash } = require('node:crypto');

/**
 * Returns a uniformly distributed key for `seed`. Records that store the key of their id can be
 * sampled with one bounded query that starts at the key of a random or daily seed.
 */
const buildShuffleKey = (seed) => createHash('sha256').update(seed).digest('hex').slice(0, 16);

module.exports = { buildShuffleKey };
