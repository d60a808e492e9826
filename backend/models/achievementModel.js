const { getUserCollection, readQuery } = require('./database');
const { commitBatchIfAbsent } = require('./uniqueWrites');

const getAchievements = (userId) => getUserCollection(userId, 'achievements');

/** Returns false if the member already has an achievement with that `id`. */
const createAchievement = ({ id, ...fields }) =>
  commitBatchIfAbsent((batch) => batch.create(getAchievements(fields.userId).doc(id), fields));

const listAchievements = (userId) => readQuery(getAchievements(userId).orderBy('earnedAt'));

module.exports = { createAchievement, listAchievements };
