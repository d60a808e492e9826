const { listBands } = require('../models/bandModel');
const { listUpcomingEvents } = require('../models/eventModel');
const { listNewsItems } = require('../models/newsModel');
const { listVideos } = require('../models/videoModel');

// News items carry their bodies, so this section is half a page.
const NEWS_ITEM_COUNT = 10;

const searchCatalogue = async (request, response) => {
  const { searchText } = request.input;
  const pages = await Promise.all([
    listBands({ searchText }),
    listUpcomingEvents({ searchText }, request.now),
    listNewsItems({ searchText, pageSize: NEWS_ITEM_COUNT }),
    listVideos({ searchText }),
  ]);
  const [bands, events, news, videos] = pages.map((page) => page.items);
  response.json({ bands, events, news, videos });
};

module.exports = { searchCatalogue };
