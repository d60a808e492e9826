const mapValues = require('lodash/mapValues');
const pickBy = require('lodash/pickBy');
const sanitizeHtml = require('sanitize-html');
const { isDecorativeImage, isEmojiImage } = require('./articleImages');
const { FEED_FOOTER_PATTERN, READ_MORE_PATTERN } = require('./excerpt');
const { WEB_PROTOCOLS, resolveUrl } = require('./urls');

// Each tag of the result, with the other tags that become it.
const ALIASES_BY_TAG = {
  a: [],
  blockquote: [],
  br: [],
  code: ['kbd', 'samp', 'tt'],
  div: ['dd', 'dt'],
  em: ['cite', 'i'],
  figcaption: [],
  figure: [],
  h2: ['h1'],
  h3: ['h4', 'h5', 'h6'],
  hr: [],
  iframe: ['audio', 'video'],
  embed: [],
  img: [],
  li: [],
  ol: [],
  p: [
    'address',
    'article',
    'aside',
    'caption',
    'center',
    'dl',
    'footer',
    'header',
    'section',
    'summary',
  ],
  pre: [],
  s: ['del', 'strike'],
  source: [],
  span: [],
  strong: ['b'],
  td: ['th'],
  tr: [],
  u: ['ins'],
  ul: [],
};
const TAG_BY_ALIAS = new Map(
  Object.entries(ALIASES_BY_TAG).flatMap(([tag, aliases]) =>
    [tag, ...aliases].map((alias) => [alias, tag]),
  ),
);

// These are removed together with their content.
const NON_TEXT_TAGS = [
  'button',
  'form',
  'nav',
  'script',
  'select',
  'style',
  'svg',
  'template',
  'textarea',
  'title',
  'xmp',
];

const FIGURE_CLASS_PATTERN = /(?:^|\s)(?:wp-caption|tr-caption-container)(?:\s|$)/;
const CAPTION_CLASS_PATTERN = /(?:^|\s)(?:wp-caption-text|tr-caption)(?:\s|$)/;
const WIDGET_CLASS_PATTERN =
  /(?:^|\s)(?:addtoany|feedflare|heateor_sss|jp-relatedposts|screen-reader-text|share[-_]|sharedaddy|social-shar|synved-social|yarpp-related)/;
const SHARE_URL_PATTERN =
  /\b(?:addtoany\.com\/(?:add_to|share)|facebook\.com\/shar|linkedin\.com\/shar|pinterest\.com\/pin\/create|(?:twitter|x)\.com\/(?:intent|share))[^?]*\?(?:.*&)?(?:u|url|linkurl|text)=/;

const MAX_NESTING_DEPTH = 100;

const parseDimension = (value) => (/^\d+(?:px)?$/.test(value) ? parseInt(value, 10) : undefined);

const transformImage = (attributes, baseUrl) => {
  const { alt = '', class: className, src, srcset } = attributes;
  // A lazy loader leaves a placeholder in `src`.
  const lazySources = ['data-src', 'data-lazy-src', 'data-original'].map(
    (name) => attributes[name],
  );
  const url = [...lazySources, src, srcset?.trim().split(/,?\s/)[0]]
    .map((source) => resolveUrl(source, baseUrl))
    .find(Boolean);
  const size = {
    width: parseDimension(attributes.width),
    height: parseDimension(attributes.height),
  };
  if (isEmojiImage({ url, className })) {
    return { alt };
  }
  return !url || isDecorativeImage({ url, ...size }) ? {} : { src: url, alt, ...size };
};

const transformAttributes = (tag, attributes, baseUrl) => {
  if (tag === 'img') {
    return transformImage(attributes, baseUrl);
  }
  return {
    href: resolveUrl(attributes.href, baseUrl, [...WEB_PROTOCOLS, 'mailto:']),
    src: resolveUrl(
      attributes['data-src'] ?? attributes['data-lazy-src'] ?? attributes.src,
      baseUrl,
    ),
    title: attributes.title,
  };
};

const getTag = (sourceTag, className) => {
  if (sourceTag !== 'img' && FIGURE_CLASS_PATTERN.test(className)) {
    return 'figure';
  }
  return CAPTION_CLASS_PATTERN.test(className)
    ? 'figcaption'
    : (TAG_BY_ALIAS.get(sourceTag) ?? sourceTag);
};

const transformTag = (sourceTag, attributes, baseUrl) => {
  const tagName = getTag(sourceTag, attributes.class);
  const values = { ...transformAttributes(tagName, attributes, baseUrl), class: attributes.class };
  return { tagName, attribs: mapValues(pickBy(values), String) };
};

const isReadMoreLink = (href, text, baseUrl) =>
  READ_MORE_PATTERN.test(text) && new URL(href).pathname === new URL(baseUrl).pathname;

const isBoilerplate = ({ tag, attribs: { class: className, href }, text }, baseUrl) =>
  WIDGET_CLASS_PATTERN.test(className) ||
  (tag === 'p' && text.trim().search(FEED_FOOTER_PATTERN) === 0) ||
  (Boolean(href) && (SHARE_URL_PATTERN.test(href) || isReadMoreLink(href, text, baseUrl)));

/**
 * Returns `html` with only the tags of ALIASES_BY_TAG, absolute URLs and no boilerplate.
 * An emoji image keeps only its `alt`, and a decorative image keeps no attribute.
 */
const sanitizeArticle = (html, baseUrl) =>
  sanitizeHtml(html, {
    allowedTags: Object.keys(ALIASES_BY_TAG),
    allowedAttributes: { '*': ['alt', 'class', 'height', 'href', 'src', 'title', 'width'] },
    allowedSchemes: ['http', 'https', 'mailto'],
    nonTextTags: NON_TEXT_TAGS,
    nestingLimit: MAX_NESTING_DEPTH,
    parser: { recognizeSelfClosing: true },
    transformTags: { '*': (tag, attributes) => transformTag(tag, attributes, baseUrl) },
    exclusiveFilter: (frame) => isBoilerplate(frame, baseUrl),
  });

module.exports = { sanitizeArticle };
