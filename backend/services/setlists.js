const { MAX_SETLIST_COUNT } = require('@estruendo/common/schemas/setlist');
const isEqual = require('lodash/isEqual');
const { findBand } = require('../models/bandModel');
const { countSetlists, findSetlist, storeSetlist } = require('../models/setlistModel');
const { ApiError, createNotFoundError } = require('../utils/ApiError');
const { grantAchievements } = require('./achievements');

/** Returns the catalogue's name for the band or, once it is deleted, its last known name. */
const getBandName = (input, band, storedSetlist) => {
  const storedName = storedSetlist?.bandId === input.bandId ? storedSetlist.bandName : null;
  const bandName = band?.name ?? storedName ?? input.bandName;
  if (!bandName) {
    throw createNotFoundError('band', input.bandId);
  }
  return bandName;
};

const assertBelowSetlistLimit = async (userId) => {
  if ((await countSetlists(userId)) >= MAX_SETLIST_COUNT) {
    const message = `A member can store at most ${MAX_SETLIST_COUNT} setlists`;
    throw new ApiError(409, 'limitReached', message);
  }
};

/** Creates or replaces the member's setlist `input.id`. A repeated save writes nothing. */
const saveSetlist = async (userId, input, now) => {
  const [storedSetlist, band] = await Promise.all([
    findSetlist(userId, input.id),
    findBand(input.bandId),
  ]);
  if (!storedSetlist) {
    await assertBelowSetlistLimit(userId);
  }

  const bandName = getBandName(input, band, storedSetlist);
  const setlist = { userId, createdAt: now.toISOString(), ...storedSetlist, ...input, bandName };
  if (!isEqual(setlist, storedSetlist)) {
    setlist.updatedAt = now.toISOString();
    await storeSetlist(setlist);
  }
  return { ...setlist, newAchievements: await grantAchievements(userId, ['firstSetlist'], now) };
};

module.exports = { saveSetlist };
