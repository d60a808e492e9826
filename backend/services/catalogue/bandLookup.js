const { findBandsById } = require('../../models/bandModel');
const { createNotFoundError } = require('../../utils/ApiError');

/** Returns the bands with `ids`, or throws a 404 that names a missing one. */
const getBandsById = async (ids) => {
  const bands = await findBandsById(ids);
  const missingId = ids.find((id) => !bands.some((band) => band.id === id));
  if (missingId) {
    throw createNotFoundError('band', missingId);
  }
  return bands;
};

module.exports = { getBandsById };
