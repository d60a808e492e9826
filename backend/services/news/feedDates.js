const { DateTime } = require('luxon');

// Date.parse guesses at any text: it reads the Spanish "mar., 05 ene." (Tuesday) as March.
const RFC_822_PATTERN =
  /\b\d{1,2}\s+(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\s+\d{2,4}(?:\s+[\d:]+)?/i;

// The zones of Spain, which RFC 822 and Date.parse do not name.
const OFFSET_BY_ZONE = { CET: '+0100', CEST: '+0200', WET: '+0000', WEST: '+0100' };

const parseTimestamp = (text) => {
  const match = RFC_822_PATTERN.exec(text);
  if (!match) {
    return DateTime.fromISO(text.replace(' ', 'T').replace(' ', ''), { zone: 'utc' }).toMillis();
  }
  const zone = text.slice(match.index + match[0].length).trim() || 'GMT';
  return Date.parse(`${match[0]} ${OFFSET_BY_ZONE[zone] ?? zone}`);
};

/** Returns the ISO instant, in whole seconds, of an RFC 822 or ISO 8601 `text`, or null. */
const parseFeedDate = (text = '') => {
  const timestamp = parseTimestamp(text);
  // Blog engines write a missing date as the Unix epoch or an earlier year.
  return timestamp > 0 ? new Date(timestamp - (timestamp % 1000)).toISOString() : null;
};

/** An absent or future `feedDate` gives way to the instant when the item was first seen. */
const getPublishedAt = (feedDate, firstSeenAt) =>
  Date.parse(feedDate) <= Date.parse(firstSeenAt) ? feedDate : firstSeenAt;

module.exports = { parseFeedDate, getPublishedAt };
