import { screen } from '@testing-library/react-native';
import { refuseWith } from '../support/fakeBackend';
import { pressControl } from '../support/renderApp';
import { renderMemberApp, resumeApp } from '../support/testNotifications';
import { buildPage, buildTestEvent, buildTestProfile } from '../support/testRecords';

const SYSTEM_SETTINGS_TEXT = /^Actívalas en los ajustes del sistema/;

const renderSettings = (options) => renderMemberApp({ path: 'settings', ...options });

const renderAgenda = (push) =>
  renderMemberApp({
    path: 'agenda',
    push,
    responses: {
      listEvents: buildPage([
        buildTestEvent(),
        buildTestEvent({ id: 'doom', name: 'Noche de doom' }),
      ]),
    },
  });

test.each([
  [/^Conciertos,/, { notifyConcerts: false }],
  [/^Discos nuevos/, { notifyReleases: false }],
  [/^Trivia/, { notifyTrivia: false }],
  [/^En mi ciudad, Conciertos nuevos en Bilbao/, { notifyCityConcerts: true }],
])('the toggle %s sends only %j', async (name, expectedInput) => {
  const getProfile = buildTestProfile({ city: 'Bilbao', country: 'ES' });
  const { backend } = await renderSettings({ responses: { getProfile } });

  await pressControl(name, 'switch');

  expect(backend.getInputs('updateProfile')).toEqual([expectedInput]);
});

test('the city toggle opens Edit profile for a member without a city', async () => {
  await renderSettings();

  await pressControl(/^En mi ciudad/, 'switch');

  expect(screen.getByRole('heading', { name: 'Editar perfil' })).toBeVisible();
});

test('the toggles appear after a retry of the profile', async () => {
  const { backend } = await renderSettings({
    responses: { getProfile: refuseWith(500, 'internal') },
  });
  backend.responses.getProfile = buildTestProfile();

  await pressControl(/^Reintentar/);

  expect(screen.getByRole('switch', { name: /^Conciertos/ })).toBeChecked();
});

test('Settings invites a guest to sign in for notifications', async () => {
  await renderSettings({ accountId: null });

  await pressControl(/^Entra para recibir avisos/);

  expect(screen.getByText('Entra para recibir los avisos de tus bandas.')).toBeVisible();
});

test('a denied permission leads to the system settings', async () => {
  const { pushGateway } = await renderSettings({ push: { permission: 'denied' } });

  await pressControl(SYSTEM_SETTINGS_TEXT);

  expect(pushGateway.openSettings).toHaveBeenCalledTimes(1);
});

test('a permission granted in the system settings takes effect on resume', async () => {
  const app = await renderSettings({ push: { permission: 'denied' } });
  app.pushGateway.permission = 'granted';

  await resumeApp(app);

  expect(screen.queryByText(SYSTEM_SETTINGS_TEXT)).toBeNull();
  expect([...app.pushGateway.scheduled.keys()]).toEqual(['trivia']);
});

test('a member who was never asked can grant permission from Settings', async () => {
  const { pushGateway } = await renderSettings({ push: { permission: 'undetermined' } });

  await pressControl(/^Activar los avisos/);

  expect([...pushGateway.scheduled.keys()]).toEqual(['trivia']);
});

test('the app asks for permission after the first favourite, not at launch', async () => {
  const { pushGateway } = await renderAgenda({ permission: 'undetermined' });
  expect(pushGateway.register).not.toHaveBeenCalled();

  await pressControl(/^Añadir Gira Hierro/);

  expect(pushGateway.register).toHaveBeenCalledTimes(1);
});

test('the app does not ask again after a refusal that Android would let it repeat', async () => {
  const app = await renderAgenda({ permission: 'undetermined', promptResult: 'undetermined' });
  await pressControl(/^Añadir Gira Hierro/);
  const restartedApp = await app.restart();

  await pressControl(/^Añadir Noche de doom/);
  await restartedApp.restart('settings');

  expect(app.pushGateway.register).toHaveBeenCalledTimes(1);
  expect(screen.getByText(SYSTEM_SETTINGS_TEXT)).toBeVisible();
});
