const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';
const DETAIL_SEPARATOR = ' · ';

// A detail of this length fits on one line at any text size that does not stack details.
const MAX_UNBROKEN_DETAIL_LENGTH = 12;

const bindWords = (detail) =>
  detail.length <= MAX_UNBROKEN_DETAIL_LENGTH ? detail.replaceAll(' ', NO_BREAK_SPACE) : detail;

/** Makes a line of details break after a dot, not inside a date. `isStacked` gives each a line. */
export const wrapDetails = (text, isStacked) => {
  const details = text.split(DETAIL_SEPARATOR);
  return isStacked || details.length === 1
    ? details.join('\n')
    : details.map(bindWords).join(`${NO_BREAK_SPACE}· `);
};

/** Lets an address that is longer than a line break before its @ and its dots. */
export const wrapEmail = (email) => email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
