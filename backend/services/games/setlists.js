const { MAX_SETLIST_COUNT } = require('@estruendo/common/schemas/setlist');
const isEqual = require('lodash/isEqual');
const { findBand } = require('../../models/bandModel');
const { findSetlist, storeSetlist } = require('../../models/setlistModel');
const { ApiError, createNotFoundError } = require('../../utils/ApiError');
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

/** Creates or replaces the member's setlist `input.id`. A repeated save writes nothing. */
const saveSetlist = async (userId, input, now) => {
  const [storedSetlist, band] = await Promise.all([
    findSetlist(userId, input.id),
    findBand(input.bandId),
  ]);
  const bandName = getBandName(input, band, storedSetlist);
  const setlist = { userId, createdAt: now.toISOString(), ...storedSetlist, ...input, bandName };
  if (!isEqual(setlist, storedSetlist)) {
    setlist.updatedAt = now.toISOString();
    if (!(await storeSetlist(setlist))) {
      const message = `A member can store at most ${MAX_SETLIST_COUNT} setlists`;
      throw new ApiError(409, 'limitReached', message);
    }
  }
  return { ...setlist, newAchievements: await grantAchievements(userId, ['firstSetlist'], now) };
};

module.exports = { saveSetlist };
