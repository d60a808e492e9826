/** Returns the result of a `prepareRecord` that refuses `field`. */
const rejectField = (field, error) => ({ fieldErrors: { [field]: error } });

const buildUnknownBandError = (bandIds) => ({
  code: 'unknownBand',
  message: `no band has id ${bandIds.join(', ')}`,
});

module.exports = { rejectField, buildUnknownBandError };
