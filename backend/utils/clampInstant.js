/** Returns a client's `instant` as an ISO string in UTC. A future instant becomes `now`. */
const clampInstant = (instant, now) => new Date(Math.min(new Date(instant), now)).toISOString();

module.exports = { clampInstant };
