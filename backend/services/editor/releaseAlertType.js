const { releaseAlertSchema } = require('@estruendo/common/schemas/releaseAlert');
const { findBand } = require('../../models/bandModel');
const { findReleaseAlertsById, writeReleaseAlerts } = require('../../models/releaseAlertModel');
const { buildReleaseAlert } = require('../catalogue/catalogueRecords');
const { buildReleaseAnnouncement } = require('../notifications/announcements');
const { buildUnknownBandError, rejectField } = require('./fieldErrors');

const prepareReleaseAlert = (input, { band, before, userId, now }) => {
  if (!band) {
    return rejectField('bandId', buildUnknownBandError([input.bandId]));
  }
  const createdBy = before ? before.createdBy : userId;
  return { record: buildReleaseAlert({ ...input, createdBy }, band, now) };
};

const releaseAlertType = {
  name: 'ReleaseAlert',
  schema: releaseAlertSchema,
  derivedFields: ['bandName', 'bandImageUrl', 'createdBy'],
  findById: findReleaseAlertsById,
  write: writeReleaseAlerts,
  loadContext: async ({ bandId }, transaction) => ({ band: await findBand(bandId, transaction) }),
  prepareRecord: prepareReleaseAlert,
  buildAnnouncement: buildReleaseAnnouncement,
};

module.exports = { releaseAlertType };
