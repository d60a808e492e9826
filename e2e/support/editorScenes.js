const { createEditor } = require('./backend');
const { waitForStoredProfile } = require('./editorActions');

/** Returns `scene` signed in as a new editor, whose API client its steps find in `app.editor`. */
const buildEditorScene = (scene) => ({
  ...scene,
  prepare: async (app) => {
    app.editor = await createEditor();
    await app.signIn(app.editor);
    await waitForStoredProfile(app);
    await scene.prepare?.(app);
  },
});

module.exports = { buildEditorScene };
