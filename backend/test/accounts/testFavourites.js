const { commitBatch } = require('../../models/database');
const { writeFavourite } = require('../../models/favouriteModel');
const { TEST_NOW } = require('../support/testRecords');

/** Signs in a new member whose favourites are `bands` and `events`. */
const signInWithFavourites = async (api, { bands = [], events = [] }) => {
  const member = await api.signInAsMember();
  const targets = [
    ...bands.map(({ id }) => ({ targetType: 'band', targetId: id })),
    ...events.map(({ id }) => ({ targetType: 'event', targetId: id })),
  ];
  await commitBatch((batch) =>
    targets.forEach((target) => writeFavourite(batch, member.user.id, target, TEST_NOW)),
  );
  return member;
};

module.exports = { signInWithFavourites };
