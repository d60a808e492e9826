const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { showScene, showVariant } = require('./screenshots/sceneDriver');
const { selectScenes } = require('./screenshots/selection');
const { buildVariant } = require('./screenshots/variants');
const { createTestApp, openApp } = require('./support/openApp');

// The largest text of iOS, on the smallest phone.
const VARIANT = buildVariant('dark', 320, 3.571);
const DARK_BACKGROUND = 'rgb(18, 18, 18)';

// `npm run screenshots` applies the same audit to every other scene.
const SCENES_BY_SCREEN = {
  NewsList: 'news/list',
  NewsDetail: 'news/detail',
  Search: 'news/search-results',
  Agenda: 'agenda/list-member,agenda/city-filter',
  EventDetail: 'agenda/event',
  Bands: 'bands/list',
  BandDetail: 'bands/detail',
  BandEvents: 'bands/events',
  Videos: 'videos/grid',
  VideoPlayer: 'videos/player',
  FunHub: 'fun/hub',
  Trivia: 'trivia/long-correct-answer,trivia/summary-perfect',
  Battle: 'battle/voted',
  Quote: 'fun/quote',
  PersonalityTest: 'fun/test-question,fun/test-result',
  Assistant: 'assistant/cards',
  Recommender: 'recommender/form',
  Recommendations: 'recommender/results',
  SetlistGenerator: 'setlists/generator',
  SetlistEditor: 'setlists/saved',
  Setlists: 'setlists/list',
  SignIn: 'account/sign-in',
  SignInCode: 'account/code',
  Profile: 'account/profile',
  EditProfile: 'account/edit-profile',
  FavouriteBands: 'account/favourite-bands',
  FavouriteEvents: 'account/favourite-events',
  Settings: 'account/settings',
  Privacy: 'account/privacy',
  Inbox: 'notifications/inbox',
  EditorHome: 'editor/home',
  EditorList: 'editor/event-list',
  EditorForm: 'editor/event-form,editor/question-form',
  EditorEvent: 'editor/event-actions',
  AiReports: 'editor/reports',
  ImportTypes: 'import/types',
  Import: 'import/preview',
};

test('SCENES_BY_SCREEN covers every screen of the app', async (testContext) => {
  const { page } = await openApp(testContext);

  const screenNames = await page.evaluate(() => globalThis.estruendoScreenNames);

  assert.deepEqual(new Set(Object.keys(SCENES_BY_SCREEN)), new Set(screenNames));
});

describe('acceptance check 12: at the largest text in dark mode', { concurrency: 2 }, () => {
  for (const [screenName, only] of Object.entries(SCENES_BY_SCREEN)) {
    for (const scene of selectScenes({ only })) {
      test(`${screenName} (${scene.name}) is dark and unclipped, with labelled, reachable controls of 44 points`, async (testContext) => {
        const app = await createTestApp(testContext, VARIANT);
        await showScene(app, scene);

        const problems = await showVariant(app, VARIANT);

        const background = await app.page
          .getByTestId(screenName)
          .last()
          .evaluate((screen) => getComputedStyle(screen).backgroundColor);
        assert.deepEqual({ problems, background }, { problems: [], background: DARK_BACKGROUND });
      });
    }
  }
});
