const { findEvent, listUpcomingEvents } = require('../models/eventModel');
const { listEventLocationCounts } = require('../models/locationModel');
const { groupLocations } = require('../services/locationFilters');
const { createNotFoundError } = require('../utils/ApiError');

const listEvents = async (request, response) => {
  response.json(await listUpcomingEvents(request.input, request.now));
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
