import { ROUND_QUESTION_COUNT } from '@estruendo/common/trivia';
import i18n from '../../locales';
import { formatDate } from '../dates';

const buildPostponedItem = ({ postponedEvents, hasMorePostponedEvents }) => {
  const count = postponedEvents.length;
  const [event] = postponedEvents;
  const titleKey = hasMorePostponedEvents ? 'postponedMore' : 'postponed';
  return (
    count > 0 && {
      icon: 'pause',
      color: 'warning',
      title: i18n.t(`editor.attention.${titleKey}`, { count }),
      detail: i18n.t('editor.attention.postponedDetail', { count, name: event.name }),
      route:
        count === 1
          ? ['EditorEvent', { id: event.id, event }]
          : ['EditorList', { recordType: 'event', status: 'postponed' }],
    }
  );
};

const buildQuestionItem = ({ activeQuestionCount }) =>
  activeQuestionCount < ROUND_QUESTION_COUNT && {
    icon: 'help',
    color: 'danger',
    title: i18n.t('editor.attention.questions', {
      count: ROUND_QUESTION_COUNT - activeQuestionCount,
    }),
    detail: i18n.t('editor.attention.questionsDetail', { limit: ROUND_QUESTION_COUNT }),
    route: ['EditorForm', { recordType: 'triviaQuestion' }],
  };

const buildQuoteItem = ({ datesWithoutQuote: dates }) =>
  dates.length > 0 && {
    icon: 'chatbox-ellipses',
    color: 'warning',
    title: i18n.t('editor.attention.quotes', { count: dates.length }),
    detail: i18n.t('editor.attention.quotesDetail', { date: formatDate(dates[0], 'dayMonth') }),
    route: ['EditorForm', { recordType: 'quote', values: { date: dates[0] } }],
  };

const buildReportItem = ({ aiReportCount }) =>
  aiReportCount > 0 && {
    icon: 'flag',
    color: 'danger',
    title: i18n.t('editor.attention.reports', { count: aiReportCount }),
    detail: i18n.t('editor.attention.reportsDetail'),
    route: ['AiReports'],
  };

/** Returns `{ icon, color, title, detail, route }` for each problem; `route` leads to its fix. */
export const listAttentionItems = (dashboard) =>
  [buildPostponedItem, buildQuestionItem, buildQuoteItem, buildReportItem]
    .map((buildItem) => buildItem(dashboard))
    .filter(Boolean);

export const getFeedState = ({ failureCode, lastSucceededAt }) => {
  if (failureCode) {
    return 'failed';
  }
  return lastSucceededAt ? 'succeeded' : 'pending';
};
