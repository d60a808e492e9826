const { bandSchema } = require('@estruendo/common/schemas/band');
const { normalizeSearchText } = require('@estruendo/common/text');
const { findBandsById, findBandsByName, writeBands } = require('../../models/bandModel');
const { hasUpcomingEvent } = require('../../models/eventModel');
const { ApiError } = require('../../utils/ApiError');
const { buildBand } = require('../catalogue/catalogueRecords');
const { updateBandCopies } = require('./bandCopies');
const { rejectField } = require('./fieldErrors');

/** Returns a key that two bands share if they are duplicates. */
const getBandKey = ({ name, country, city }) =>
  [name, country, city].map(normalizeSearchText).join('|');

const prepareBand = (input, { sameNameBands, before, userId, now }) => {
  const currentYear = now.getUTCFullYear();
  if (input.formedYear > currentYear) {
    const message = `must be <= ${currentYear}`;
    return rejectField('formedYear', { code: 'tooLarge', message, limit: currentYear });
  }
  const duplicate = sameNameBands.find(
    (band) => band.id !== input.id && getBandKey(band) === getBandKey(input),
  );
  if (duplicate) {
    const message = `band ${duplicate.id} has the same name, country and city`;
    return rejectField('name', { code: 'duplicateBand', message });
  }
  return { record: buildBand({ ...input, createdBy: before ? before.createdBy : userId }, now) };
};

const assertBandIsDeletable = async (band, transaction, now) => {
  if (await hasUpcomingEvent(band.id, now, transaction)) {
    throw new ApiError(409, 'bandInUse', `Band ${band.id} is on the lineup of an upcoming event`);
  }
};

const bandType = {
  name: 'Band',
  schema: bandSchema,
  derivedFields: ['createdBy'],
  findById: findBandsById,
  write: writeBands,
  loadContext: async ({ name }, transaction) => ({
    sameNameBands: await findBandsByName([name], transaction),
  }),
  prepareRecord: prepareBand,
  assertDeletable: assertBandIsDeletable,
  updateCopies: updateBandCopies,
};

module.exports = { bandType, getBandKey };
