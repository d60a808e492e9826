const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

module.exports = { SECOND_MS, MINUTE_MS, HOUR_MS, DAY_MS };
