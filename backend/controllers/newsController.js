const { findNewsItem, listNewsItems } = require('../models/newsModel');
const { createNotFoundError } = require('../utils/ApiError');

const listNews = async (request, response) => {
  response.json(await listNewsItems(request.input));
};

const getNewsItem = async (request, response) => {
  const newsItem = await findNewsItem(request.input.id);
  if (!newsItem) {
    throw createNotFoundError('news item', request.input.id);
  }
  response.json(newsItem);
};

module.exports = { listNews, getNewsItem };
