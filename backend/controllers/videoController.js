const videoModel = require('../models/videoModel');

const listVideos = async (request, response) => {
  response.json(await videoModel.listVideos(request.input));
};

module.exports = { listVideos };
