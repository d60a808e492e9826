const { DAY_MS, HOUR_MS } = require('@estruendo/common/durations');
const { storeNotifications } = require('../../backend/models/notificationModel');
const {
  buildEventAnnouncement,
  buildReleaseAnnouncement,
  summarizeBands,
} = require('../../backend/services/notifications/announcements');
const { buildTestBand, buildTestEvent } = require('../../backend/test/support/testRecords');
const { createMember } = require('../support/backend');
const { setPushPermission } = require('../support/pushGateway');
const { chainSteps, goOfflineWhenIdle, pressControl } = require('../support/sceneSteps');

const [yunque, furias, anima] = ['Yunque Negro', 'Las Furias', 'Ánima'].map((name) =>
  buildTestBand({ name }),
);

const getFutureDate = (dayCount) =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);

/** Without `changes`, the event is new. */
const buildEventContent = (fields, changes) => {
  const buildEvent = (extraFields) => {
    const event = buildTestEvent({
      id: fields.name,
      bands: [yunque, anima],
      startsAt: `${getFutureDate(50)}T20:00:00Z`,
      ...fields,
      ...extraFields,
    });
    return { ...event, announcedStatus: event.status };
  };
  return buildEventAnnouncement({
    before: changes ? buildEvent() : null,
    after: buildEvent(changes),
  }).content;
};

// Newest first.
const CONTENTS = [
  buildEventContent({ name: 'Gira Hierro y Ceniza' }),
  buildEventContent({ name: 'Noche de doom' }, { startsAt: `${getFutureDate(64)}T19:30:00Z` }),
  buildEventContent({ name: 'Polvo y gasolina', city: 'Valencia' }, { status: 'cancelled' }),
  buildReleaseAnnouncement({
    after: {
      bandId: furias.id,
      bandName: furias.name,
      title: 'Sal y azufre',
      releaseDate: getFutureDate(30),
    },
  }).content,
  buildEventContent(
    {
      name: 'XXV Encuentro Internacional de Metal Extremo y Subterráneo de la Sierra de Guadarrama',
    },
    {
      venue: 'Polideportivo Municipal Hermanos Zurbarán',
      city: 'San Lorenzo de El Escorial',
      bands: [yunque, furias],
    },
  ),
  buildEventContent({ name: 'Invierno de Acero' }, { status: 'postponed' }),
  buildEventContent({ name: 'Marea Negra', status: 'cancelled' }, { status: 'scheduled' }),
  {
    ...buildEventContent({ name: 'Gira Norte' }),
    kind: 'newEvents',
    eventCount: 6,
    bandId: yunque.id,
  },
];

const signIn =
  ({ permission = 'granted', contents = [], userFields } = {}) =>
  async (app) => {
    const account = await createMember(userFields);
    const payloads = contents.map((content, index) => ({
      ...content,
      id: `notification-${index}`,
      reason: 'favouriteBand',
      favouriteBands: summarizeBands([yunque]),
      createdAt: new Date(Date.now() - (index ** 3 + 0.2) * HOUR_MS).toISOString(),
    }));
    if (payloads.length > 0) {
      await storeNotifications(
        payloads.map((payload) => ({ userId: account.user.id, payload })).reverse(),
      );
      await account.call('markNotificationsRead', { ids: payloads.slice(2).map(({ id }) => id) });
    }
    await app.signIn(account);
    await setPushPermission(app, permission);
  };

const signInWithInbox = signIn({ contents: CONTENTS });

module.exports = [
  { name: 'badge', prepare: signInWithInbox },
  { name: 'inbox', path: '/inbox', prepare: signInWithInbox },
  {
    name: 'inbox-read',
    path: '/inbox',
    prepare: signIn({ contents: CONTENTS.slice(4), permission: 'denied' }),
    show: pressControl('Marcar todo como leído'),
  },
  { name: 'inbox-offline', path: '/inbox', prepare: signInWithInbox, show: goOfflineWhenIdle },
  { name: 'inbox-empty', path: '/inbox', prepare: signIn({ permission: 'undetermined' }) },
  { name: 'inbox-guest', path: '/inbox' },
  {
    name: 'inbox-loading',
    path: '/inbox',
    prepare: chainSteps((app) => app.delayOperation('listNotifications'), signIn()),
  },
  {
    name: 'inbox-error',
    path: '/inbox',
    prepare: chainSteps((app) => app.failOperation('listNotifications'), signIn()),
  },
  {
    name: 'toggles-denied',
    path: '/settings',
    prepare: signIn({
      permission: 'denied',
      userFields: { city: 'Bilbao', country: 'ES', genres: ['thrashMetal'] },
    }),
  },
];
