import { fireEvent, screen } from '@testing-library/react-native';
import { buildTestNotification, buildTestNotifications } from '../support/fakeInbox';
import { pressControl, settleApp } from '../support/renderApp';
import { advanceToNextPoll, renderMemberApp } from '../support/testNotifications';
import { buildTestEvent } from '../support/testRecords';

const renderInbox = (notifications, options) =>
  renderMemberApp({ path: 'inbox', notifications, ...options });

test('Inbox invites a guest to sign in', async () => {
  await renderMemberApp({ accountId: null });

  await pressControl('Abrir notificaciones');
  await pressControl('Iniciar sesión');

  expect(screen.getByText('Entra para recibir los avisos de tus bandas.')).toBeVisible();
});

test('an empty Inbox leads to the bands', async () => {
  await renderInbox([]);

  await pressControl('Explorar bandas');

  expect(screen.getByText('Todavía no hay bandas')).toBeVisible();
});

test('the inbox button counts the notifications that a poll finds', async () => {
  const { inbox } = await renderMemberApp();
  inbox.add(...buildTestNotifications(12));

  await advanceToNextPoll();

  expect(
    screen.getByRole('button', { name: 'Abrir notificaciones, 12 sin leer' }),
  ).toHaveTextContent(/9\+/);
});

test('the inbox button follows a read on another phone', async () => {
  const { inbox } = await renderMemberApp({ notifications: buildTestNotifications(2) });
  inbox.responses.markNotificationsRead({ ids: ['notification-1'] });

  await advanceToNextPoll();

  expect(screen.getByRole('button', { name: 'Abrir notificaciones, 1 sin leer' })).toBeVisible();
});

test('a row opens its event and is marked read', async () => {
  const { backend } = await renderInbox(buildTestNotifications(2), {
    responses: { getEvent: buildTestEvent() },
  });

  await pressControl(/^Fecha 1,.*sin leer$/);
  expect(screen.getByText('Cartel')).toBeVisible();

  await pressControl('Volver');
  expect(screen.getByText('1 sin leer')).toBeVisible();
  expect(backend.getInputs('markNotificationsRead')).toEqual([{ ids: ['notification-1'] }]);
});

test('the row of a deleted event says that there is nothing to open', async () => {
  await renderInbox([buildTestNotification({ kind: 'eventCancelled', isEventDeleted: true })]);

  await pressControl(/^Gira Hierro y Ceniza/);

  expect(screen.getByText('Este evento ya no está en la Agenda.')).toBeVisible();
});

test('marking all as read offline covers the unloaded pages and survives a restart', async () => {
  const app = await renderInbox(buildTestNotifications(25));
  await app.setOnline(false);

  await pressControl('Marcar todo como leído');
  await app.restart();

  expect(screen.getByText('Estás al día')).toBeVisible();
  expect(screen.getByText('Fecha 25')).toBeVisible();
  expect(screen.queryByRole('button', { name: /sin leer$/ })).toBeNull();
});

test('a notification that arrives before a queued "mark all" is sent stays unread', async () => {
  const [first, second] = buildTestNotifications(2);
  const app = await renderInbox([first]);
  await app.setOnline(false);
  await pressControl('Marcar todo como leído');
  app.inbox.add(second);

  await app.setOnline(true);

  expect(screen.getByRole('button', { name: /sin leer$/ })).toHaveTextContent(/Fecha 2/);
  expect(screen.getByText('1 sin leer')).toBeVisible();
});

test('Inbox requests the next page at the end of the list', async () => {
  const { backend } = await renderInbox(buildTestNotifications(25));

  fireEvent(screen.getByText('Fecha 25'), 'endReached');
  await settleApp();

  expect(backend.getInputs('listNotifications')).toContainEqual({ cursor: '20' });
});
