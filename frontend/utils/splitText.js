const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/**
 * Splits `text` into parts of at most `maxLength` (2 or more) UTF-16 units, so at most three times
 * as many UTF-8 bytes. A surrogate pair stays whole: native storage would corrupt its halves.
 */
export const splitText = (text, maxLength) => {
  const parts = [];
  let start = 0;
  while (start < text.length) {
    const splitsPair = text.codePointAt(start + maxLength - 1) > MAX_SINGLE_UNIT_CODE_POINT;
    const end = start + maxLength - (splitsPair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
};
