// Completes an editor's input with the derived fields of a stored record.
const { buildYouTubeThumbnailUrl } = require('@estruendo/common/youtube');
const pick = require('lodash/pick');
const { getUtcOffsetMinutes } = require('../../utils/dates');

const LINEUP_BAND_FIELDS = ['id', 'name', 'imageUrl', 'genres', 'city', 'country'];

/** Returns what an event stores of its `bands`, so that a row costs no read of its own. */
const buildLineup = (bands) => ({
  bandIds: bands.map((band) => band.id),
  bands: bands.map((band) => pick(band, LINEUP_BAND_FIELDS)),
  genres: [...new Set(bands.flatMap((band) => band.genres))],
});

const buildBand = (input, now) => ({
  formedYear: null,
  imageUrl: null,
  createdBy: null,
  ...input,
  updatedAt: now.toISOString(),
});

const buildEvent = ({ startsAt, endsAt, ...input }, bands, now) => ({
  ticketUrl: null,
  imageUrl: null,
  description: null,
  price: null,
  isSoldOut: false,
  status: 'scheduled',
  ...input,
  ...buildLineup(bands),
  // The offsets let a phone show the venue's time without knowing its time zone.
  startsAt: new Date(startsAt).toISOString(),
  startOffsetMinutes: getUtcOffsetMinutes(startsAt, input.timeZone),
  endsAt: endsAt ? new Date(endsAt).toISOString() : null,
  endOffsetMinutes: endsAt ? getUtcOffsetMinutes(endsAt, input.timeZone) : null,
  updatedAt: now.toISOString(),
});

const buildVideo = (input, band, now) => ({
  ...input,
  bandId: band?.id ?? null,
  bandName: band?.name ?? null,
  channel: input.channel || band?.name || '',
  thumbnailUrl: buildYouTubeThumbnailUrl(input.videoId),
  publishedAt: new Date(input.publishedAt ?? now).toISOString(),
  updatedAt: now.toISOString(),
});

const buildReleaseAlert = (input, band, now) => ({
  createdBy: null,
  ...input,
  bandId: band.id,
  bandName: band.name,
  bandImageUrl: band.imageUrl,
  updatedAt: now.toISOString(),
});

module.exports = { buildLineup, buildBand, buildEvent, buildVideo, buildReleaseAlert };
