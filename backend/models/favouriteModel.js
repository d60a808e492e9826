const { commitBatch, countDocuments, getUserCollection, readQuery } = require('./database');
const { commitBatchIfAbsent } = require('./uniqueWrites');

const getFavourites = (userId) => getUserCollection(userId, 'favourites');

/** The key is also the document id, which makes a favourite unique per member and target. */
const buildTargetKey = ({ targetType, targetId }) => `${targetType}_${targetId}`;

/** Adds the creation of a favourite to `writer`; the commit fails if it exists. */
const writeFavourite = (writer, userId, { targetType, targetId }, now) => {
  const targetKey = buildTargetKey({ targetType, targetId });
  const favourite = { userId, targetType, targetId, targetKey, createdAt: now.toISOString() };
  writer.create(getFavourites(userId).doc(targetKey), favourite);
};

/** Returns false if `target` is already a favourite. */
const createFavourite = (userId, target, now) =>
  commitBatchIfAbsent((batch) => writeFavourite(batch, userId, target, now));

const deleteFavourites = (userId, targets) =>
  commitBatch((batch) =>
    targets.forEach((target) => batch.delete(getFavourites(userId).doc(buildTargetKey(target)))),
  );

const countFavourites = (userId) => countDocuments(getFavourites(userId));

/** Returns the ids of a member's favourites of `targetType`, newest first; `limit` is optional. */
const listFavouriteTargetIds = async (userId, targetType, limit) => {
  const query = getFavourites(userId)
    .where('targetType', '==', targetType)
    .orderBy('createdAt', 'desc')
    .select('targetId');
  const favourites = await readQuery(limit ? query.limit(limit) : query);
  return favourites.map((favourite) => favourite.targetId);
};

module.exports = {
  buildTargetKey,
  writeFavourite,
  createFavourite,
  deleteFavourites,
  countFavourites,
  listFavouriteTargetIds,
};
