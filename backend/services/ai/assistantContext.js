const { compareEvents } = require('@estruendo/common/events');
const uniq = require('lodash/uniq');
const uniqBy = require('lodash/uniqBy');
const { findBandsById } = require('../../models/bandModel');
const { listChatHistory } = require('../../models/chatMessageModel');
const { listUpcomingEvents } = require('../../models/eventModel');
const { listUpcomingEventsByTargets } = require('../../models/favouriteEventModel');
const { listFavouriteTargetIds } = require('../../models/favouriteModel');
const { findMentionedBands } = require('./catalogueBands');

// These limits bound both the Firestore reads and the length of the prompt.
const HISTORY_MESSAGE_COUNT = 10;
const MAX_CONVERSATION_BAND_COUNT = 6;
const FAVOURITE_COUNT_PER_TYPE = 20;
const EVENT_COUNT_PER_SOURCE = 5;

const listNextEvents = async (filters, now) =>
  (await listUpcomingEvents({ pageSize: EVENT_COUNT_PER_SOURCE, ...filters }, now)).items;

const listBandEvents = async (bandIds, filters, now) =>
  (await Promise.all(bandIds.map((bandId) => listNextEvents({ bandId, ...filters }, now)))).flat();

const getCityFilters = ({ city, country }) => ({ city, country: country ?? '' });

const readConversation = async (user, text, now) => {
  const [history, mentionedBands] = await Promise.all([
    listChatHistory(user.id, HISTORY_MESSAGE_COUNT),
    findMentionedBands(text),
  ]);
  const mentionedBandIds = mentionedBands.slice(0, MAX_CONVERSATION_BAND_COUNT).map(({ id }) => id);
  const earlierBandIds = history.toReversed().flatMap((message) => message.mentionedBandIds);
  const bandIds = uniq([...mentionedBandIds, ...earlierBandIds]).slice(
    0,
    MAX_CONVERSATION_BAND_COUNT,
  );

  const [conversationBands, nextEvents, cityEvents] = await Promise.all([
    findBandsById(bandIds),
    listBandEvents(bandIds, {}, now),
    // The member's city may come late in a long tour.
    user.city ? listBandEvents(bandIds, { ...getCityFilters(user), pageSize: 1 }, now) : [],
  ]);
  return { history, mentionedBandIds, conversationBands, events: [...nextEvents, ...cityEvents] };
};

const readFavourites = async (userId, now) => {
  const [bandIds, favouriteEventIds] = await Promise.all([
    listFavouriteTargetIds(userId, 'band', FAVOURITE_COUNT_PER_TYPE),
    listFavouriteTargetIds(userId, 'event', FAVOURITE_COUNT_PER_TYPE),
  ]);
  // Listed separately, so that a band's long tour cannot displace the favourite events.
  const [favouriteBands, ...eventPages] = await Promise.all([
    findBandsById(bandIds),
    listUpcomingEventsByTargets({ eventIds: [], bandIds }, {}, now),
    listUpcomingEventsByTargets({ eventIds: favouriteEventIds, bandIds: [] }, {}, now),
  ]);
  const events = eventPages.flatMap(({ items }) => items.slice(0, EVENT_COUNT_PER_SOURCE));
  return { favouriteBands, favouriteEventIds, events };
};

/** Returns what the assistant knows when `user` sends `text`. `events` are in date order. */
const readAssistantContext = async (user, text, now) => {
  const [conversation, favourites, cityEvents] = await Promise.all([
    readConversation(user, text, now),
    readFavourites(user.id, now),
    user.city ? listNextEvents(getCityFilters(user), now) : [],
  ]);
  const events = uniqBy([...conversation.events, ...favourites.events, ...cityEvents], 'id');
  return { ...conversation, ...favourites, events: events.sort(compareEvents) };
};

module.exports = { readAssistantContext };
