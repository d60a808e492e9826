const { findEvent, listUpcomingEvents } = require('../models/eventModel');
const { listEventLocationCounts } = require('../models/locationModel');
const { listFavouriteEvents } = require('../services/accounts/favourites');
const { groupLocations } = require('../services/catalogue/locationFilters');
const { createNotFoundError } = require('../utils/ApiError');

const listEvents = async (request, response) => {
  const { favouritesOnly, ...filters } = request.input;
  const page = favouritesOnly
    ? await listFavouriteEvents(request.user.id, filters, request.now)
    : await listUpcomingEvents(filters, request.now);
  response.json(page);
};

const getEvent = async (request, response) => {
  const event = await findEvent(request.input.id, request.now);
  if (!event) {
    throw createNotFoundError('event', request.input.id);
  }
  response.json(event);
};

const getEventFilters = async (request, response) => {
  response.json({ countries: groupLocations(await listEventLocationCounts(request.now)) });
};

module.exports = { listEvents, getEvent, getEventFilters };
