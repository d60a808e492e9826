import { buildTestSetlist, respondWithAnswer } from '../support/aiRecords';
import { buildTestBattle, buildTestQuestions } from '../support/gameSupport';
import { buildTestDashboard } from '../support/renderConsole';
import {
  TEST_NOW,
  buildPage,
  buildTestBand,
  buildTestEvent,
  buildTestNewsItem,
  buildTestProfile,
  buildTestVideo,
} from '../support/testRecords';

const createdAt = TEST_NOW.toISOString();
const band = buildTestBand();
const event = buildTestEvent({ ticketUrl: 'https://tickets.example.com', price: '25 €' });
const video = buildTestVideo();
const profile = buildTestProfile({ role: 'editor' });
const filters = { countries: [{ country: 'ES', cities: ['Madrid'] }] };
const release = { id: 'ceniza', title: 'Ceniza', bandName: band.name, releaseDate: '2027-02-05' };

const newsItem = buildTestNewsItem({
  bodyHtml: [
    '<h2>La noche</h2>',
    '<p>Lee <a href="https://blog.example.com/gira">la <em>entrevista</em></a>.</p>',
    '<ul><li>Sin tregua</li></ul>',
    '<blockquote>Volveremos</blockquote>',
    '<figure><img src="https://blog.example.com/sala.jpg" width="150" height="150" alt="Sala" />',
    '<figcaption>Sala Caldera</figcaption></figure>',
  ].join(''),
});

const AI_ANSWERS = {
  chat: { text: 'Escucha a Yunque Negro.', bands: [band], events: [event] },
  recommendations: { recommendations: [{ name: band.name, reason: 'Riffs veloces.', band }] },
  setlist: buildTestSetlist(),
};

/** A catalogue with one record of each type, and an editor's account. */
export const RESPONSES = {
  requestSignInCode: { resendDelaySeconds: 60 },
  verifySignInCode: { customToken: 'custom-token' },
  initializeProfile: profile,
  getProfile: profile,
  getSupportContact: { supportEmail: 'ayuda@example.com' },
  listNews: buildPage([newsItem]),
  getNewsItem: newsItem,
  listEvents: buildPage([event]),
  getEvent: event,
  getEventFilters: filters,
  listBands: buildPage([band]),
  getBand: { ...band, events: [event], videos: [video], news: [newsItem], releases: [release] },
  getBandFilters: filters,
  listVideos: buildPage([video]),
  searchCatalogue: { bands: [band], events: [event], news: [newsItem], videos: [video] },
  listFavourites: { bands: [band], events: [event] },
  listNotifications: {
    ...buildPage([{ id: 'ceniza', kind: 'newRelease', bandId: band.id, release, createdAt }]),
    unreadCount: 1,
    pollCursor: '',
  },
  getTriviaQuestions: { questions: buildTestQuestions() },
  submitTriviaRound: { bestTriviaScore: 10, triviaStreak: 1, newAchievements: [] },
  getBattle: buildTestBattle(),
  voteBattle: { voteCountA: 3, voteCountB: 1, newAchievements: [] },
  getQuote: { id: 'mar', text: 'Ningún mar', attribution: 'Lobo de Mar', date: '2027-01-08' },
  listChatMessages: { ...buildPage([]), remainingMessageCount: 30 },
  generateAiResponse: (input) => respondWithAnswer(AI_ANSWERS[input.kind])(input),
  listSetlists: buildPage([buildTestSetlist()]),
  getEditorDashboard: buildTestDashboard({ aiReportCount: 1 }),
  getEditorRecord: event,
  listAiReports: buildPage([
    { id: 'report', kind: 'chat', reason: 'incorrect', text: 'Nacieron en 1950.', createdAt },
  ]),
};
