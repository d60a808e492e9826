// Turns the DOM of a sanitized article into the flat blocks that the app renders as native text.
const { buildYouTubeUrl, parseYouTubeVideoId } = require('@estruendo/common/youtube');
const { DomUtils } = require('htmlparser2');
const partition = require('lodash/partition');
const pick = require('lodash/pick');
const {
  LINE_BOUNDARY,
  LINE_BREAK,
  groupFragments,
  isInline,
  mergeInlineFragments,
  serializeBlocks,
} = require('./blocks');
const { buildElement, buildStartTag, collapseWhitespace, escapeText } = require('./htmlText');
const { shortenUrl } = require('./urls');

const EMPTY_LINE = [LINE_BOUNDARY, LINE_BREAK];

const isParagraph = (block) => block.tag === 'p';

const joinInnerHtml = (blocks, separator) => blocks.map((block) => block.innerHtml).join(separator);

const buildBlockUnlessEmpty = (tag, innerHtml) => (innerHtml.trim() ? [{ tag, innerHtml }] : []);

const convertNodes = (nodes) =>
  nodes.flatMap((node) =>
    DomUtils.isText(node)
      ? escapeText(collapseWhitespace(node.data))
      : (CONVERTER_BY_TAG[node.name]?.(node) ?? convertNodes(node.children)),
  );

const buildBlocks = (nodes) => groupFragments(convertNodes(nodes));

/** Wraps only the text inside the element, so an inline tag never holds a block or an image. */
const convertInline = ({ name, children }, attributes) =>
  mergeInlineFragments(convertNodes(children)).map((fragment) =>
    isInline(fragment)
      ? fragment.replace(/\S(?:.*\S)?/, (html) => buildElement(name, html, attributes))
      : fragment,
  );

const convertLink = (node) =>
  node.attribs.href ? convertInline(node, pick(node.attribs, 'href')) : convertNodes(node.children);

const convertParagraph = ({ children }) => [...EMPTY_LINE, ...buildBlocks(children)];

// Blogger's editor writes a div for each line, and an empty div between paragraphs.
const convertDivision = ({ children }) => {
  const fragments = convertNodes(children);
  const isEmpty = fragments.every((fragment) => isInline(fragment) && !fragment.trim());
  return isEmpty ? EMPTY_LINE : [LINE_BOUNDARY, ...fragments, LINE_BOUNDARY];
};

const convertHeading = ({ name, children }) =>
  buildBlocks(children).map((block) => (isParagraph(block) ? { ...block, tag: name } : block));

const buildListItem = (node) => {
  const blocks = buildBlocks([node]);
  const innerHtml = blocks.every(isParagraph)
    ? joinInnerHtml(blocks, '<br>')
    : serializeBlocks(blocks);
  return innerHtml && buildElement('li', innerHtml);
};

const convertList = ({ name, children }) =>
  buildBlockUnlessEmpty(name, children.map(buildListItem).join(''));

const convertTableRow = ({ children }) => {
  const cells = children.map((cell) => buildBlocks([cell]));
  const blocks = cells.flat();
  const isDataRow = cells.every((cell) => cell.length <= 1) && blocks.every(isParagraph);
  return isDataRow && blocks.length > 1
    ? { tag: 'p', innerHtml: joinInnerHtml(blocks, ' · ') }
    : blocks;
};

const convertImage = ({ attribs }) => {
  const { src, alt = '' } = attribs;
  const attributes = { src, alt, ...pick(attribs, 'width', 'height') };
  return src ? { tag: 'figure', innerHtml: buildStartTag('img', attributes) } : escapeText(alt);
};

const convertCaption = ({ children }) =>
  buildBlocks(children).map((block) => ({ ...block, isCaption: isParagraph(block) }));

const convertFigure = ({ children }) => {
  const [captions, blocks] = partition(buildBlocks(children), 'isCaption');
  if (captions.length === 0 || blocks.length === 0) {
    return blocks;
  }
  const captionHtml = joinInnerHtml(captions, '<br>');
  const [{ tag, innerHtml }] = blocks;
  return blocks.length === 1 && tag === 'figure'
    ? { tag, innerHtml: innerHtml + buildElement('figcaption', captionHtml) }
    : [...blocks, { tag: 'p', innerHtml: captionHtml }];
};

const buildLinkBlock = (text, attributes) => ({
  tag: 'p',
  innerHtml: buildElement('a', escapeText(collapseWhitespace(text).trim()), attributes),
});

/** Returns the name of an audio or video file, or the host of any other player. */
const describeEmbedUrl = (url) => {
  const { origin, pathname } = new URL(url);
  return /[\w.-]+\.(?:m4a|mp3|mp4|ogg|wav|webm)$/i.exec(pathname)?.[0] ?? shortenUrl(origin);
};

const convertEmbed = (node) => {
  const url = DomUtils.findOne(({ attribs }) => attribs.src, [node])?.attribs.src;
  if (!url) {
    return [];
  }
  const title = node.attribs.title?.trim();
  const videoId = parseYouTubeVideoId(url);
  if (videoId) {
    const href = buildYouTubeUrl(videoId);
    return buildLinkBlock(title || href, { href, 'data-video-id': videoId });
  }
  // Bandcamp's player holds a link to the album's own page.
  const fallbackLink = DomUtils.findOne(({ attribs }) => attribs.href, node.children);
  const fallbackText = fallbackLink && DomUtils.textContent(fallbackLink).trim();
  const href = fallbackLink?.attribs.href ?? url;
  return buildLinkBlock(fallbackText || title || describeEmbedUrl(url), { href });
};

const CONVERTER_BY_TAG = {
  a: convertLink,
  blockquote: ({ name, children }) =>
    buildBlockUnlessEmpty(name, serializeBlocks(buildBlocks(children))),
  br: () => LINE_BREAK,
  code: convertInline,
  div: convertDivision,
  em: convertInline,
  embed: convertEmbed,
  figcaption: convertCaption,
  figure: convertFigure,
  h2: convertHeading,
  h3: convertHeading,
  hr: () => ({ tag: 'hr', innerHtml: '' }),
  iframe: convertEmbed,
  img: convertImage,
  li: convertParagraph,
  ol: convertList,
  p: convertParagraph,
  pre: (node) => buildBlockUnlessEmpty('pre', escapeText(DomUtils.getText(node))),
  s: convertInline,
  strong: convertInline,
  td: convertParagraph,
  tr: convertTableRow,
  u: convertInline,
  ul: convertList,
};

module.exports = { buildBlocks };
