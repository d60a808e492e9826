// An audience key names what links a member to an announcement: the `targetKey` of a favourite, or
// the member's city.
const { normalizeSearchText } = require('@estruendo/common/text');
const { buildTargetKey } = require('../../models/favouriteModel');

const toBandKey = (targetId) => buildTargetKey({ targetType: 'band', targetId });

const toEventKey = (targetId) => buildTargetKey({ targetType: 'event', targetId });

const toLocationKey = ({ country, city }) => `city_${country}_${normalizeSearchText(city)}`;

/** Returns the `targetKey` of each favourite that puts a member in `audience`. */
const getTargetKeys = ({ eventId, bands }) => [
  ...(eventId ? [toEventKey(eventId)] : []),
  ...bands.map((band) => toBandKey(band.id)),
];

module.exports = { toBandKey, toEventKey, toLocationKey, getTargetKeys };
