const { createEditor } = require('./backend');
const { waitForStoredProfile } = require('./editorActions');
const { openApp } = require('./openApp');

/** As openApp at `path`, signed in as a new `editor`, which the result also has. */
const openConsole = async (testContext, path, deviceOptions) => {
  const editor = await createEditor();
  const options = { account: editor, path, prepare: waitForStoredProfile, ...deviceOptions };
  return { ...(await openApp(testContext, options)), editor };
};

module.exports = { openConsole };
