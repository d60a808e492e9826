const { createEditor } = require('./backend');
const { openApp } = require('./openApp');

// The stack uses the real clock, so an upcoming event needs a year that is always ahead.
const NEXT_YEAR = new Date().getFullYear() + 1;

/** As openApp, signed in as a new `editor`, which the result also has. */
const openConsole = async (testContext, path, deviceOptions) => {
  const editor = await createEditor();
  const options = { account: editor, path, ...deviceOptions };
  return { ...(await openApp(testContext, options)), editor };
};

module.exports = { NEXT_YEAR, openConsole };
