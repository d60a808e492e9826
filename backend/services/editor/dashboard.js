const times = require('lodash/times');
const { DateTime } = require('luxon');
const { countAiReports } = require('../../models/aiReportModel');
const { listAllEvents } = require('../../models/eventModel');
const { findFeedStatus } = require('../../models/feedStatusModel');
const { findQuotesByDate } = require('../../models/quoteModel');
const { countActiveTriviaQuestions } = require('../../models/triviaQuestionModel');

const QUOTE_LOOKAHEAD_DAYS = 14;

const findDatesWithoutQuote = async (now, timeZone) => {
  const today = DateTime.fromJSDate(now, { zone: timeZone });
  const dates = times(QUOTE_LOOKAHEAD_DAYS, (days) => today.plus({ days }).toISODate());
  const quotes = await findQuotesByDate(dates);
  return dates.filter((date) => !quotes.some((quote) => quote.date === date));
};

const loadDashboard = async (now, timeZone) => {
  const [postponedPage, datesWithoutQuote, activeQuestionCount, feedStatus, aiReportCount] =
    await Promise.all([
      listAllEvents({ status: 'postponed' }, now),
      findDatesWithoutQuote(now, timeZone),
      countActiveTriviaQuestions(),
      findFeedStatus(),
      countAiReports(),
    ]);
  return {
    postponedEvents: postponedPage.items,
    hasMorePostponedEvents: postponedPage.nextCursor !== null,
    datesWithoutQuote,
    activeQuestionCount,
    feedStatus,
    aiReportCount,
  };
};

module.exports = { loadDashboard };
