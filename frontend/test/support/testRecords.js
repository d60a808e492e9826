// Records as the API returns them.

/** Friday 8 January 2027, 12:00 on the test phone, which is in Mexico City. */
export const TEST_NOW = new Date('2027-01-08T18:00:00Z');

export const TEST_ACCOUNT_ID = 'member-a';

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

export const buildTestBand = (fields) => ({
  id: 'yunque-negro',
  name: 'Yunque Negro',
  country: 'ES',
  city: 'Madrid',
  genres: ['thrashMetal'],
  formedYear: 2003,
  imageUrl: null,
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

export const buildTestEvent = ({ bands = [buildTestBand()], ...fields } = {}) => ({
  id: 'gira-hierro',
  name: 'Gira Hierro y Ceniza',
  kind: 'concert',
  venue: 'Sala Caldera',
  city: 'Madrid',
  country: 'ES',
  timeZone: 'Europe/Madrid',
  startsAt: '2027-03-05T20:00:00.000Z',
  startOffsetMinutes: 60,
  endsAt: null,
  endOffsetMinutes: null,
  bands,
  bandIds: bands.map((band) => band.id),
  genres: bands.flatMap((band) => band.genres),
  ticketUrl: null,
  imageUrl: null,
  description: null,
  price: null,
  isSoldOut: false,
  status: 'scheduled',
  announcedStatus: 'scheduled',
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

export const buildTestNewsItem = (fields) => ({
  id: 'cronica',
  guid: 'https://blog.example.com/?p=1',
  title: 'Crónica de la gira',
  link: 'https://blog.example.com/cronica',
  publishedAt: '2027-01-08T16:00:00.000Z',
  imageUrl: null,
  excerpt: 'Dos horas de thrash.',
  bodyHtml: '<p>La sala estaba llena.</p>',
  categories: ['Crónica'],
  readingMinutes: 1,
  ...fields,
});

export const buildTestVideo = (fields) => ({
  id: 'sin-tregua',
  videoId: 'aaaaaaaaaaa',
  title: 'Sin tregua',
  channel: 'Yunque Negro',
  thumbnailUrl: 'https://i.ytimg.com/vi/aaaaaaaaaaa/hqdefault.jpg',
  bandId: 'yunque-negro',
  bandName: 'Yunque Negro',
  publishedAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

export const buildTestProfile = (fields) => ({
  id: TEST_ACCOUNT_ID,
  authId: TEST_ACCOUNT_ID,
  email: 'member@example.com',
  displayName: 'riff_norte',
  bio: '',
  avatarUrl: null,
  city: null,
  country: null,
  genres: [],
  role: 'member',
  notifyConcerts: true,
  notifyReleases: true,
  notifyTrivia: true,
  notifyCityConcerts: false,
  pushToken: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  achievements: [],
  bestTriviaScore: null,
  triviaStreak: 0,
  lastTriviaDate: null,
  ...fields,
});
