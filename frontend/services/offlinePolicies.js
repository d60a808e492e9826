import { DAY_MS } from '@estruendo/common/durations';

const ONE_WEEK = { maxAgeMs: 7 * DAY_MS };
const NO_EXPIRY = { maxAgeMs: Infinity };

export const OFFLINE_NEWS_PAGE_COUNT = 3;

/** The operations whose results stay on the phone. Search results never do. */
export const OFFLINE_POLICIES = {
  listNews: { ...NO_EXPIRY, maxPageCount: OFFLINE_NEWS_PAGE_COUNT },
  getNewsItem: ONE_WEEK,
  listEvents: ONE_WEEK,
  getEvent: ONE_WEEK,
  getEventFilters: NO_EXPIRY,
  listBands: ONE_WEEK,
  getBand: ONE_WEEK,
  getBandFilters: NO_EXPIRY,
  listVideos: { ...ONE_WEEK, maxPageCount: 1 },
  getTriviaQuestions: ONE_WEEK,
  getQuote: ONE_WEEK,
  getProfile: NO_EXPIRY,
  listFavourites: NO_EXPIRY,
  listSetlists: NO_EXPIRY,
  listTestResults: NO_EXPIRY,
  listNotifications: NO_EXPIRY,
  listChatMessages: { ...NO_EXPIRY, maxPageCount: 2 },
};
