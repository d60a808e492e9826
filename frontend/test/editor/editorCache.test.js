import { listCachedRecords } from '../../services/cachedRecords';
import { applyDeletedRecord, applySavedRecord } from '../../services/editorCache';
import { buildQueryKey, createQueryClient } from '../../services/queryClient';
import { buildPage, buildTestBand, buildTestEvent, buildTestVideo } from '../support/testRecords';

const FETCHED_AT = 1000;
const band = buildTestBand();
const event = buildTestEvent();
const video = buildTestVideo();
const eventListKey = buildQueryKey('listEvents', { country: 'ES' });
const eventKey = buildQueryKey('getEvent', { id: event.id });
const bandKey = buildQueryKey('getBand', { id: band.id });
const videoListKey = buildQueryKey('listVideos');

const buildPages = (items) => ({ pages: [buildPage(items)], pageParams: [null] });

const createFilledClient = () => {
  const queryClient = createQueryClient();
  for (const [queryKey, data] of [
    [eventListKey, buildPages([event])],
    [eventKey, event],
    [bandKey, { ...band, events: [event], videos: [video], news: [], releases: [] }],
    [videoListKey, buildPages([video])],
  ]) {
    queryClient.setQueryData(queryKey, data, { updatedAt: FETCHED_AT });
  }
  return queryClient;
};

test('a saved event replaces its copy in lists and details', () => {
  const queryClient = createFilledClient();
  const savedEvent = { ...event, status: 'cancelled' };

  applySavedRecord(queryClient, 'event', savedEvent);

  expect(queryClient.getQueryData(eventListKey)).toEqual(buildPages([savedEvent]));
  expect(queryClient.getQueryData(eventKey)).toEqual(savedEvent);
  expect(queryClient.getQueryData(bandKey).events).toEqual([savedEvent]);
});

test('an updated list is stale and keeps its fetch time', () => {
  const queryClient = createFilledClient();

  applySavedRecord(queryClient, 'event', event);

  expect(queryClient.getQueryState(eventListKey)).toMatchObject({
    isInvalidated: true,
    dataUpdatedAt: FETCHED_AT,
  });
});

test('a deleted event has no cached copy', () => {
  const queryClient = createFilledClient();

  applyDeletedRecord(queryClient, 'event', event.id);

  expect(listCachedRecords(queryClient, 'event')).toEqual([]);
});

test('a deleted video leaves the video list and its band', () => {
  const queryClient = createFilledClient();

  applyDeletedRecord(queryClient, 'video', video.id);

  expect(queryClient.getQueryData(videoListKey)).toEqual(buildPages([]));
  expect(queryClient.getQueryData(bandKey).videos).toEqual([]);
});

test('a renamed band keeps the sections of its detail, and makes its events stale', () => {
  const queryClient = createFilledClient();

  applySavedRecord(queryClient, 'band', { ...band, name: 'Yunque Rojo' });

  expect(queryClient.getQueryData(bandKey)).toMatchObject({ name: 'Yunque Rojo', videos: [video] });
  expect(queryClient.getQueryState(eventKey).isInvalidated).toBe(true);
});
