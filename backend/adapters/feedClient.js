const { SECOND_MS } = require('@estruendo/common/durations');
const axios = require('axios');
const { decodeBuffer } = require('encoding-sniffer');
const { FeedError } = require('../utils/FeedError');

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_FEED_BYTES = 10 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;

const toFeedError = (error, timeoutMs) => {
  if (axios.isCancel(error)) {
    return new FeedError('feedTimeout', `The feed download exceeded ${timeoutMs} ms`);
  }
  if (error.message.startsWith('maxContentLength')) {
    return new FeedError('feedTooLarge', `The feed exceeds ${MAX_FEED_BYTES} bytes`);
  }
  const reason = error.code ?? error.message;
  return new FeedError('feedUnreachable', `The feed download failed with ${reason}`);
};

const requestFeed = async (url, validators, timeoutMs) => {
  try {
    return await axios.get(url, {
      headers: {
        Accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8',
        'User-Agent': 'Estruendo/1.0 (feed reader)',
        'If-None-Match': validators?.etag,
        'If-Modified-Since': validators?.lastModified,
      },
      responseType: 'arraybuffer',
      maxContentLength: MAX_FEED_BYTES,
      maxRedirects: MAX_REDIRECT_COUNT,
      // The `timeout` option of axios does not cover a body that arrives slowly.
      signal: AbortSignal.timeout(timeoutMs),
      validateStatus: null,
    });
  } catch (error) {
    throw toFeedError(error, timeoutMs);
  }
};

const decodeResponse = ({ data, headers }) =>
  decodeBuffer(data, {
    transportLayerEncodingLabel: /charset=["']?([\w-]+)/i.exec(headers['content-type'])?.[1],
    defaultEncoding: 'utf-8',
  });

const createFeedClient = (url, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => ({
  /**
   * Resolves to `{ xml, baseUrl, validators }`, or to null if the feed is unchanged since the
   * download that returned `previousValidators`. Rejects with a FeedError.
   */
  downloadFeed: async (previousValidators) => {
    const validators = previousValidators?.url === url ? previousValidators : null;
    const response = await requestFeed(url, validators, timeoutMs);
    if (response.status === 304 && validators) {
      return null;
    }
    if (response.status !== 200) {
      throw new FeedError('feedHttpError', `The feed responded with HTTP ${response.status}`);
    }
    const { etag = null, 'last-modified': lastModified = null } = response.headers;
    return {
      xml: decodeResponse(response),
      baseUrl: response.request.res.responseUrl,
      validators: { url, etag, lastModified },
    };
  },
});

module.exports = { createFeedClient };
