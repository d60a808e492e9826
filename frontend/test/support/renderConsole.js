import { renderApp } from './renderApp';
import { TEST_ACCOUNT_ID, buildTestProfile } from './testRecords';

export const buildTestDashboard = (fields) => ({
  postponedEvents: [],
  hasMorePostponedEvents: false,
  datesWithoutQuote: [],
  activeQuestionCount: 10,
  feedStatus: { lastSucceededAt: '2027-01-08T17:55:00.000Z', failureCode: null },
  aiReportCount: 0,
  ...fields,
});

/** Renders the app at `path` for an editor. The first start stores the profile with that role. */
export const renderConsole = async (path, responses, adapters) => {
  const app = await renderApp({
    accountId: TEST_ACCOUNT_ID,
    adapters,
    responses: {
      getProfile: buildTestProfile({ role: 'editor' }),
      getEditorDashboard: buildTestDashboard(),
      ...responses,
    },
  });
  return app.restart(path);
};
