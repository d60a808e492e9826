// An image is `{ url, width, height }`; the dimensions are optional.
const { buildYouTubeThumbnailUrl } = require('@estruendo/common/youtube');

const MAX_ICON_SIZE = 48;
const MAX_THUMBNAIL_WIDTH = 150;

const EMOJI_URL_PATTERN = /\/(?:emoji|emoji\.php|twemoji|smilies|wpcom-smileys)\//;
const DECORATION_URL_PATTERNS = [
  EMOJI_URL_PATTERN,
  /\/\/[^/]*\b(?:doubleclick\.net|(?:feedblitz|feedburner|gravatar|pixel\.wp|stats\.wordpress)\.com)\//,
  /googleusercontent\.com\/tracker\/|medium\.com\/_\/stat|feedproxy\.google\.com\/~/,
  /\/(?:1x1|blank|pixel|spacer)\.(?:gif|png)(?:\?|$)/,
];

// Blogger puts the size in the last directory (`/s72-c/a.jpg`) or in a suffix (`=w400-h300`).
const BLOGGER_HOST_PATTERN = /\.(?:blogspot|ggpht|googleusercontent)\.com$/;
const BLOGGER_SIZE_PATTERN = /(?<=\/)[swh]\d+(?:-\w+)*(?=\/[^/]*$)|(?<==)[swh]\d+(?:-\w+)*$/;
const WORDPRESS_SIZE_PATTERN = /(?:-\d+x\d+|-scaled)+(?=\.\w+$)/;
const SIZE_PARAMETERS = ['w', 'h', 'width', 'height', 'resize', 'fit', 'crop', 'quality', 'ssl'];
const YOUTUBE_THUMBNAIL_PATTERN = /(?:youtube|ytimg)\.com\/vi\/([\w-]{11})\/default\.jpg$/;

const isEmojiImage = ({ url, className }) =>
  EMOJI_URL_PATTERN.test(url) || /\b(?:emoji|wp-smiley)\b/.test(className);

/** Returns whether the image is a tracking pixel, an icon, an avatar or an emoji. */
const isDecorativeImage = ({ url, width, height }) =>
  [width, height].some((size) => size <= MAX_ICON_SIZE) ||
  DECORATION_URL_PATTERNS.some((pattern) => pattern.test(url));

/** Returns a key that every size of one picture shares, on the blog's host or on its CDN. */
const getImageKey = (url) => {
  const { pathname, searchParams } = new URL(url);
  SIZE_PARAMETERS.forEach((name) => searchParams.delete(name));
  const path = pathname
    .replace(/^.*\/wp-content\/uploads/, '')
    .replace(WORDPRESS_SIZE_PATTERN, '')
    .replace(BLOGGER_SIZE_PATTERN, '');
  return `${path}?${searchParams}`;
};

const getLargeImageUrl = (url) => {
  if (BLOGGER_HOST_PATTERN.test(new URL(url).hostname)) {
    return url.replace(BLOGGER_SIZE_PATTERN, 's1200');
  }
  const videoId = YOUTUBE_THUMBNAIL_PATTERN.exec(url)?.[1];
  return videoId ? buildYouTubeThumbnailUrl(videoId) : url;
};

const isThumbnail = ({ url, width }) => {
  const widthInUrl = /(?:[?&]w=|[/=]s(?=\d+[-/])|-(?=\d+x\d+\.))([1-9]\d*)/.exec(url)?.[1];
  return Number(width ?? widthInUrl) <= MAX_THUMBNAIL_WIDTH;
};

/** Prefers the feed's media image, then the first content image, then a thumbnail. */
const selectLeadImageUrl = (mediaImages, contentImageUrl) => {
  const pictures = mediaImages.filter((image) => image.url && !isDecorativeImage(image));
  const url =
    pictures.find((image) => !isThumbnail(image))?.url ?? contentImageUrl ?? pictures[0]?.url;
  return url ? getLargeImageUrl(url) : null;
};

module.exports = { isEmojiImage, isDecorativeImage, getImageKey, selectLeadImageUrl };
