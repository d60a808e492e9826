// A block is `{ tag, innerHtml }`. A fragment is a block, a string of inline HTML or a line marker.
const { buildElement, extractText } = require('./htmlText');

// LINE_BREAK ends the paragraph when its line is empty; LINE_BOUNDARY does nothing then.
const LINE_BREAK = Symbol('lineBreak');
const LINE_BOUNDARY = Symbol('lineBoundary');

// Consecutive short lines, such as a track list, share a paragraph. A longer line is prose.
const MAX_LINE_LENGTH = 160;

const isInline = (fragment) => typeof fragment === 'string';

const serializeBlock = ({ tag, innerHtml }) =>
  tag === 'hr' ? '<hr>' : buildElement(tag, innerHtml);

const serializeBlocks = (blocks) => blocks.map(serializeBlock).join('');

/** Joins each run of inline fragments into one. */
const mergeInlineFragments = (fragments) => {
  const mergedFragments = [];
  for (const fragment of fragments) {
    const continuesRun = isInline(fragment) && isInline(mergedFragments.at(-1));
    mergedFragments.push(continuesRun ? mergedFragments.pop() + fragment : fragment);
  }
  return mergedFragments;
};

/** Returns `fragments` as blocks, with their inline HTML grouped into paragraphs. */
const groupFragments = (fragments) => {
  const blocks = [];
  let openParagraph = null;
  let isLineEmpty = true;

  const addLine = (innerHtml) => {
    const isShort = extractText(innerHtml).length <= MAX_LINE_LENGTH;
    if (isShort && openParagraph) {
      openParagraph.innerHtml += `<br>${innerHtml}`;
    } else {
      blocks.push({ tag: 'p', innerHtml });
      openParagraph = isShort ? blocks.at(-1) : null;
    }
  };

  for (const fragment of mergeInlineFragments(fragments)) {
    const line = isInline(fragment) ? fragment.replace(/ +/g, ' ').trim() : '';
    if (line) {
      addLine(line);
    } else if (fragment.tag) {
      blocks.push(fragment);
      openParagraph = null;
    } else if (fragment === LINE_BREAK && isLineEmpty) {
      openParagraph = null;
    }
    isLineEmpty = !line;
  }
  return blocks;
};

module.exports = {
  LINE_BREAK,
  LINE_BOUNDARY,
  isInline,
  serializeBlock,
  serializeBlocks,
  mergeInlineFragments,
  groupFragments,
};
