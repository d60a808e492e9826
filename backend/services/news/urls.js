const MAX_URL_LENGTH = 2000;
const WEB_PROTOCOLS = ['http:', 'https:'];

/** Returns `url` as an absolute URL with one of `protocols`, or null. */
const resolveUrl = (url, baseUrl, protocols = WEB_PROTOCOLS) => {
  if (!url?.trim() || !URL.canParse(url, baseUrl)) {
    return null;
  }
  const { href, protocol } = new URL(url, baseUrl);
  return protocols.includes(protocol) && href.length <= MAX_URL_LENGTH ? href : null;
};

/** Removes the parts of `url` that change when a blog moves to HTTPS or drops `www`. */
const shortenUrl = (url) => url.replace(/^https?:\/\/(?:www\.)?/i, '').replace(/\/$/, '');

module.exports = { WEB_PROTOCOLS, resolveUrl, shortenUrl };
