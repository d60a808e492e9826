// Events, videos and release alerts store copies of their bands' fields.
const chunk = require('lodash/chunk');
const isEqual = require('lodash/isEqual');
const { findBand } = require('../../models/bandModel');
const { runTransaction } = require('../../models/database');
const { findEventsByBand } = require('../../models/eventModel');
const { findReleaseAlertsByBand } = require('../../models/releaseAlertModel');
const { findVideosByBand } = require('../../models/videoModel');
const { buildLineup } = require('../catalogue/catalogueRecords');
const { eventType } = require('./eventType');
const { RECORDS_PER_COMMIT } = require('./recordWrites');
const { releaseAlertType } = require('./releaseAlertType');
const { videoType } = require('./videoType');

// In the three functions below, `band` is null after its deletion.

const copyBandToEvent = (event, band) => ({
  ...event,
  ...buildLineup(event.bands.map((copy) => (copy.id === band?.id ? band : copy))),
});

const copyBandToVideo = (video, band) => ({
  ...video,
  bandId: band?.id ?? null,
  bandName: band?.name ?? null,
  channel: band && video.channel === video.bandName ? band.name : video.channel,
});

const copyBandToReleaseAlert = (releaseAlert, band) =>
  band && { ...releaseAlert, bandName: band.name, bandImageUrl: band.imageUrl };

const DEPENDENT_TYPES = [
  { ...eventType, findByBand: findEventsByBand, copyBand: copyBandToEvent },
  { ...videoType, findByBand: findVideosByBand, copyBand: copyBandToVideo },
  { ...releaseAlertType, findByBand: findReleaseAlertsByBand, copyBand: copyBandToReleaseAlert },
];

const updateDependents = async ({ findByBand, findById, copyBand, write }, bandId, now) => {
  const buildChanges = async (records, transaction) => {
    const band = await findBand(bandId, transaction);
    return records
      .filter((record) => (record.bandIds ?? [record.bandId]).includes(bandId))
      .map((before) => ({ before, after: copyBand(before, band) }))
      .filter(({ before, after }) => !isEqual(before, after));
  };

  const pendingChanges = await buildChanges(await findByBand(bandId, now));
  const staleIds = pendingChanges.map(({ before }) => before.id);
  for (const ids of chunk(staleIds, RECORDS_PER_COMMIT)) {
    // The transaction reads the records and the band again, so it cannot undo a concurrent save.
    await runTransaction(async (transaction) => {
      const records = await findById(ids, transaction, now);
      write(transaction, await buildChanges(records, transaction));
    });
  }
};

/** Rewrites each stale copy of the band, keeping `updatedAt`. It resumes an interrupted call. */
const updateBandCopies = (bandId, now) =>
  Promise.all(DEPENDENT_TYPES.map((dependentType) => updateDependents(dependentType, bandId, now)));

module.exports = { updateBandCopies };
