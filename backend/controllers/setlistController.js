const setlistModel = require('../models/setlistModel');
const setlistService = require('../services/games/setlists');

const saveSetlist = async (request, response) => {
  response.json(await setlistService.saveSetlist(request.user.id, request.input, request.now));
};

const listSetlists = async (request, response) => {
  response.json(await setlistModel.listSetlists(request.user.id, request.input));
};

const deleteSetlist = async (request, response) => {
  await setlistModel.deleteSetlist(request.user.id, request.input.id);
  response.json({ id: request.input.id });
};

module.exports = { saveSetlist, listSetlists, deleteSetlist };
