import { isReadOperation } from '@estruendo/common/operations';
import { isCancel } from 'axios';
import { ApiError } from './ApiError';

// axios leaves a body that it cannot parse, such as a truncated one, as a string.
const isApiResponse = ({ status, headers, data }) =>
  status === 200
    ? String(headers['content-type']).includes('application/json') && typeof data !== 'string'
    : typeof data?.error?.code === 'string';

/**
 * `getContext()` returns `{ accountId, language, timeZone }`. `onReachability(isReachable)` hears
 * the outcome of every request.
 */
export const createApiClient = ({ httpClient, auth, getContext, onReachability }) => {
  const throwOffline = (cause) => {
    if (isCancel(cause)) {
      throw cause;
    }
    onReachability(false);
    throw new ApiError({ code: 'offline', message: cause.message });
  };

  const getIdToken = (accountId, shouldRefresh) =>
    auth.getIdToken(accountId, shouldRefresh).catch((error) => {
      throw new ApiError({ code: 'offline', message: error.message });
    });

  const sendRequest = async (request, idToken) => {
    const headers = { ...request.headers, ...(idToken && { Authorization: `Bearer ${idToken}` }) };
    const response = await httpClient.request({ ...request, headers }).catch(throwOffline);
    // A captive portal or a failing gateway answers with a page of its own.
    if (!isApiResponse(response)) {
      throwOffline(new Error(`${request.url} returned a non-API response: ${response.status}`));
    }
    onReachability(true);
    return response;
  };

  /**
   * Resolves to the result of `operation`, or rejects with an ApiError. With `isPublic`, the
   * request never waits for Firebase Authentication. Other options override `getContext()`.
   */
  const call = async (operation, input = {}, { isPublic = false, signal, ...context } = {}) => {
    const { accountId, language, timeZone } = { ...getContext(), ...context };
    const request = {
      url: `/${operation}`,
      ...(isReadOperation(operation) ? { params: input } : { method: 'post', data: input }),
      headers: { 'Accept-Language': language, 'X-Time-Zone': timeZone },
      signal,
    };

    let idToken = null;
    if (accountId) {
      idToken = isPublic ? auth.getCachedIdToken() : await getIdToken(accountId, false);
    }
    let response = await sendRequest(request, idToken);
    if (response.status === 401 && accountId) {
      response = await sendRequest(request, await getIdToken(accountId, true));
    }
    if (response.status !== 200) {
      throw new ApiError({ ...response.data.error, status: response.status });
    }
    return response.data;
  };

  return { call };
};
