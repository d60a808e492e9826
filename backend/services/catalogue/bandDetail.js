const { findBand } = require('../../models/bandModel');
const { listUpcomingEvents } = require('../../models/eventModel');
const { listNewsItems } = require('../../models/newsModel');
const { listReleaseAlerts } = require('../../models/releaseAlertModel');
const { listVideos } = require('../../models/videoModel');

const NEWS_ITEM_COUNT = 5;
const RELEASE_COUNT = 5;

// News is matched by the band's name, so it is the only section that waits for the band.
const findBandWithNews = async (bandId) => {
  const band = await findBand(bandId);
  if (!band) {
    return null;
  }
  const newsPage = await listNewsItems({ category: band.name, pageSize: NEWS_ITEM_COUNT });
  return { ...band, news: newsPage.items };
};

/** Returns the band with the sections of its detail screen, or null. */
const findBandDetail = async (bandId, now) => {
  const [band, eventPage, videoPage, releasePage] = await Promise.all([
    findBandWithNews(bandId),
    listUpcomingEvents({ bandId }, now),
    listVideos({ bandId }),
    listReleaseAlerts({ bandId, pageSize: RELEASE_COUNT }),
  ]);
  return (
    band && {
      ...band,
      events: eventPage.items,
      videos: videoPage.items,
      releases: releasePage.items,
    }
  );
};

module.exports = { findBandDetail };
