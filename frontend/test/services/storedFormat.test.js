import { createFakeStorage } from '../support/fakeAdapters';
import { neverRespond } from '../support/fakeBackend';
import { startTestServices } from '../support/testServices';

// What format version 1 leaves on a phone. A later version must open it; never edit these values.
const VERSION_1_VALUES = {
  accountId: '{"version":1,"value":"member-a"}',
  preferences:
    '{"version":1,"value":{"theme":"light","language":"en","isTriviaTimerExtended":true,"hasSeenPushPrompt":true,"agendaFilters":{"country":"PE"},"hasAiConsent":true}}',
  writeQueue:
    '{"version":1,"value":{"accountId":"member-a","writes":[{"id":"write-1","operation":"updateProfile","input":{"bio":"Doom"},"preview":null,"timeZone":"America/Lima","createdAt":"2027-01-07T10:00:00.000Z"}]}}',
  inboxCursor: '{"version":1,"value":{"accountId":"member-a","pollCursor":"7"}}',
  'cache:1:0:["listFavourites",{},{"accountId":"member-a"}]':
    '{"byteCount":151,"entry":{"queryKey":["listFavourites",{},{"accountId":"member-a"}],',
  'cache:1:1:["listFavourites",{},{"accountId":"member-a"}]':
    '"data":{"bands":[{"id":"anima"}],"events":[]},"updatedAt":1799316000000,"isPinned":true}}',
};

const startFromVersion1 = () =>
  startTestServices({
    accountId: 'member-a',
    // The storage is read-only, because startTestServices would write `accountId` again.
    storage: {
      ...createFakeStorage(new Map(Object.entries(VERSION_1_VALUES))),
      setItem: async () => {},
    },
    responses: { updateProfile: neverRespond },
  });

test('the preferences of version 1 are restored', async () => {
  const { services } = await startFromVersion1();

  expect(services.store.getState().preferences).toMatchObject({
    theme: 'light',
    language: 'en',
    isTriviaTimerExtended: true,
    hasSeenPushPrompt: true,
    agendaFilters: { country: 'PE' },
    hasAiConsent: true,
  });
});

test('a cache entry of version 1 is restored from its parts', async () => {
  const { services } = await startFromVersion1();

  expect(
    services.queryClient.getQueryState(['listFavourites', {}, { accountId: 'member-a' }]),
  ).toMatchObject({
    data: { bands: [{ id: 'anima' }], events: [] },
    dataUpdatedAt: 1799316000000,
  });
});

test('a write queued by version 1 is sent with its time zone', async () => {
  const { backend } = await startFromVersion1();

  await jest.advanceTimersByTimeAsync(0);

  expect(backend.requests).toMatchObject([
    {
      operation: 'updateProfile',
      input: { bio: 'Doom' },
      headers: { 'X-Time-Zone': 'America/Lima' },
    },
  ]);
});

test('polling continues from the inbox cursor of version 1', async () => {
  const { services, backend } = await startFromVersion1();

  await services.notifications.runBackgroundTask();

  expect(backend.getInputs('listNotifications')).toEqual([{ pollCursor: '7' }]);
});
