const bandModel = require('../models/bandModel');
const { listBandLocationCounts } = require('../models/locationModel');
const { findBandDetail } = require('../services/catalogue/bandDetail');
const { groupLocations } = require('../services/catalogue/locationFilters');
const { createNotFoundError } = require('../utils/ApiError');

const listBands = async (request, response) => {
  response.json(await bandModel.listBands(request.input));
};

const getBand = async (request, response) => {
  const band = await findBandDetail(request.input.id, request.now);
  if (!band) {
    throw createNotFoundError('band', request.input.id);
  }
  response.json(band);
};

const getBandFilters = async (request, response) => {
  response.json({ countries: groupLocations(await listBandLocationCounts()) });
};

module.exports = { listBands, getBand, getBandFilters };
