const minBy = require('lodash/minBy');
const uniqBy = require('lodash/uniqBy');
const { summarizeBands } = require('./announcements');
const { getTargetKeys, toBandKey, toEventKey, toLocationKey } = require('./audienceKeys');

/** Returns a Map from each audience key to the announcements that have it. */
const indexAnnouncements = (announcements) => {
  const announcementsByKey = new Map();
  for (const announcement of announcements) {
    const { audience } = announcement;
    const locationKeys = audience.location ? [toLocationKey(audience.location)] : [];
    for (const key of [...getTargetKeys(audience), ...locationKeys]) {
      if (!announcementsByKey.has(key)) {
        announcementsByKey.set(key, []);
      }
      announcementsByKey.get(key).push(announcement);
    }
  }
  return announcementsByKey;
};

const getCityAlertKey = (user) =>
  user.notifyCityConcerts && user.city ? toLocationKey(user) : null;

/** A member without favourite genres gets every alert of their city. */
const matchesCityAlert = (location, user) =>
  location !== null &&
  toLocationKey(location) === getCityAlertKey(user) &&
  (user.genres.length === 0 || user.genres.some((genre) => location.genres.includes(genre)));

/** Returns `{ content, favouriteBands }` if `user` is in the announcement's audience, else null. */
const matchAnnouncement = ({ audience, content }, user, targetKeys) => {
  const isFavourite = (key) => user[audience.toggle] && targetKeys.has(key);
  const favouriteBands = audience.bands.filter((band) => isFavourite(toBandKey(band.id)));
  const isFavouriteEvent = audience.eventId !== null && isFavourite(toEventKey(audience.eventId));
  const reason =
    (isFavouriteEvent && 'favouriteEvent') ||
    (favouriteBands.length > 0 && 'favouriteBand') ||
    (matchesCityAlert(audience.location, user) && 'city');
  if (!reason) {
    return null;
  }
  // An event that gains a member's band, or moves to their city, is a new date for that member.
  const isNewForUser =
    content.event?.status === 'scheduled' &&
    !isFavouriteEvent &&
    favouriteBands.every((band) => band.isAdded);
  const kind = isNewForUser ? 'newEvent' : content.kind;
  return { content: { ...content, kind, reason }, favouriteBands };
};

/**
 * Returns the content of the one notification that a job gives `user`, or null. `targetKeys` is the
 * Set of the member's favourites. Only an import of events has several announcements.
 */
const buildNotificationContent = (announcementsByKey, { user, targetKeys }) => {
  const keys = [...targetKeys, getCityAlertKey(user)];
  const matches = [...new Set(keys.flatMap((key) => announcementsByKey.get(key) ?? []))]
    .map((announcement) => matchAnnouncement(announcement, user, targetKeys))
    .filter(Boolean);
  if (matches.length === 0) {
    return null;
  }
  const bands = uniqBy(
    matches.flatMap((match) => match.favouriteBands),
    'id',
  );
  const favouriteBands = summarizeBands(bands);
  if (matches.length === 1) {
    return { ...matches[0].content, favouriteBands };
  }
  const isOneBand = bands.length === 1 && matches.every((match) => match.favouriteBands.length > 0);
  return {
    ...minBy(matches, 'content.event.startsAt').content,
    kind: 'newEvents',
    eventCount: matches.length,
    bandId: isOneBand ? bands[0].id : null,
    favouriteBands,
  };
};

module.exports = { indexAnnouncements, buildNotificationContent };
