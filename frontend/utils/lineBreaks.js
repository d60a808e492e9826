const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';

/** Keeps the dots of a detail line from starting a line; `isStacked` gives each detail its own. */
export const wrapDetails = (text, isStacked) =>
  text.replaceAll(' · ', isStacked ? '\n' : `${NO_BREAK_SPACE}· `);

/** Lets an address that is longer than a line break before its @ and its dots. */
export const wrapEmail = (email) => email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
