import axios from 'axios';
import { buildPage, buildTestProfile } from './testRecords';

// An empty catalogue and a new member.
const DEFAULT_RESPONSES = {
  getStatus: { status: 'ok' },
  listNews: buildPage([]),
  listEvents: buildPage([]),
  listBands: buildPage([]),
  listVideos: buildPage([]),
  getEventFilters: { countries: [] },
  getBandFilters: { countries: [] },
  initializeProfile: buildTestProfile(),
  getProfile: buildTestProfile(),
  listFavourites: { bands: [], events: [] },
  toggleFavourite: { newAchievements: [] },
  listSetlists: buildPage([]),
  listTestResults: buildPage([]),
  listNotifications: { ...buildPage([]), unreadCount: 0, pollCursor: '0' },
};

/** Returns a response handler that refuses with `status` and `code`. */
export const refuseWith = (status, code, details) => () => {
  throw Object.assign(new Error(code), {
    status,
    body: { error: { code, message: code, fieldErrors: {}, ...details } },
  });
};

/** A response handler for a server that never answers. */
export const neverRespond = () => new Promise(() => {});

/**
 * `responses[operation]` is a result, or a handler `(input, request)` that returns one. Any other
 * operation gets a 500. Tests can change `responses` and `isReachable`, and read `requests`.
 */
export const createFakeBackend = (responses) => {
  const backend = {
    isReachable: true,
    responses: { ...DEFAULT_RESPONSES, ...responses },
    requests: [],
  };

  const buildResponse = async (request) => {
    const { [request.operation]: response = refuseWith(500, 'internal') } = backend.responses;
    try {
      return {
        status: 200,
        body: typeof response === 'function' ? await response(request.input, request) : response,
      };
    } catch (error) {
      // An error without a status is a lost connection.
      if (!error.status) {
        throw error;
      }
      return error;
    }
  };

  const adapter = async ({ url, params, data, headers }) => {
    if (!backend.isReachable) {
      throw new Error('Network Error');
    }
    const request = {
      operation: url.slice(1),
      input: JSON.parse(data ?? JSON.stringify(params)),
      headers,
    };
    backend.requests.push(request);
    const { status, body } = await buildResponse(request);
    return { status, data: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
  };

  return Object.assign(backend, {
    httpClient: axios.create({ adapter }),
    getInputs: (operation) =>
      backend.requests
        .filter((request) => request.operation === operation)
        .map(({ input }) => input),
  });
};
