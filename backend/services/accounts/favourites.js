const { ACHIEVEMENT_FAVOURITE_COUNT } = require('@estruendo/common/achievements');
const { compareEvents } = require('@estruendo/common/events');
const { MAX_FAVOURITE_COUNT } = require('@estruendo/common/schemas/favourite');
const { buildSortKey } = require('@estruendo/common/text');
const difference = require('lodash/difference');
const map = require('lodash/map');
const sortBy = require('lodash/sortBy');
const { findBand, findBandsById } = require('../../models/bandModel');
const { findEvent, findEventsById } = require('../../models/eventModel');
const { listUpcomingEventsByTargets } = require('../../models/favouriteEventModel');
const {
  countFavourites,
  createFavourite,
  deleteFavourites,
  listFavouriteTargetIds,
} = require('../../models/favouriteModel');
const { ApiError, createNotFoundError } = require('../../utils/ApiError');
const { grantAchievements } = require('../games/achievements');

const assertTargetExists = async ({ targetType, targetId }, now) => {
  const record = await (targetType === 'band' ? findBand(targetId) : findEvent(targetId, now));
  if (!record) {
    throw createNotFoundError(targetType, targetId);
  }
};

const listTargetIds = async (userId) => {
  const [bandIds, eventIds] = await Promise.all([
    listFavouriteTargetIds(userId, 'band'),
    listFavouriteTargetIds(userId, 'event'),
  ]);
  return { bandIds, eventIds };
};

const findTargets = async ({ bandIds, eventIds }, now) => {
  const [bands, events] = await Promise.all([
    findBandsById(bandIds),
    findEventsById(eventIds, now),
  ]);
  return { bands, events };
};

/** Returns the favourite `{ bands, events }` that still exist, past events included. */
const listFavouriteTargets = async (userId, now) => {
  const { bands, events } = await findTargets(await listTargetIds(userId), now);
  return {
    bands: sortBy(bands, (band) => buildSortKey(band.name)),
    events: events.sort(compareEvents),
  };
};

/** Returns a page of the upcoming events that are favourites or have a favourite band. */
const listFavouriteEvents = async (userId, filters, now) =>
  listUpcomingEventsByTargets(await listTargetIds(userId), filters, now);

/** A member cannot see, and so cannot remove, a favourite whose target an editor deleted. */
const deleteOrphanedFavourites = async (userId, now) => {
  const targetIds = await listTargetIds(userId);
  const { bands, events } = await findTargets(targetIds, now);
  const toOrphans = (targetType, ids, records) =>
    difference(ids, map(records, 'id')).map((targetId) => ({ targetType, targetId }));
  await deleteFavourites(userId, [
    ...toOrphans('band', targetIds.bandIds, bands),
    ...toOrphans('event', targetIds.eventIds, events),
  ]);
};

/** Returns the Achievements that the favourite earned. */
const addFavourite = async (userId, target, now) => {
  await assertTargetExists(target, now);
  // Counting after the write lets no concurrent request exceed the limit or miss the achievement.
  const isCreated = await createFavourite(userId, target, now);
  let favouriteCount = await countFavourites(userId);
  if (favouriteCount > MAX_FAVOURITE_COUNT) {
    await deleteOrphanedFavourites(userId, now);
    favouriteCount = await countFavourites(userId);
  }
  if (isCreated && favouriteCount > MAX_FAVOURITE_COUNT) {
    await deleteFavourites(userId, [target]);
    const message = `A member can have at most ${MAX_FAVOURITE_COUNT} favourites`;
    throw new ApiError(409, 'favouriteLimitReached', message);
  }
  const kinds = favouriteCount >= ACHIEVEMENT_FAVOURITE_COUNT ? ['tenFavourites'] : [];
  return grantAchievements(userId, kinds, now);
};

module.exports = { addFavourite, listFavouriteTargets, listFavouriteEvents };
