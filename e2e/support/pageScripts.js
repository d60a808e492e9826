// Playwright serializes these functions and runs them in the page, so they share no variables.

const initializePage = ({ ports, preferences }) => {
  // Blank pages and embedded frames have no access to the app's storage.
  if (location.port !== String(ports.app)) {
    return;
  }
  globalThis.estruendoDevPorts = ports;
  Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.isOnline !== 'false' });
  if (preferences) {
    localStorage.preferences ??= JSON.stringify({ version: 1, value: preferences });
  }
};

const setNavigatorOnline = (isOnline) => {
  sessionStorage.isOnline = isOnline;
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
};

const signInWithCustomToken = async (customToken) => {
  const { adapters, restore, session } = globalThis.estruendoServices;
  await restore();
  await session.signIn(await adapters.auth.signInWithCustomToken(customToken));
};

const setLanguage = (language) =>
  globalThis.estruendoServices.store.dispatch({
    type: 'preferences/setPreferences',
    payload: { language },
  });

const isAppRendered = () => document.getElementById('root').childElementCount > 0;

const areAssetsLoaded = () =>
  document.fonts.status === 'loaded' &&
  [...document.images].every((image) => image.complete || image.loading === 'lazy');

module.exports = {
  initializePage,
  setNavigatorOnline,
  signInWithCustomToken,
  setLanguage,
  isAppRendered,
  areAssetsLoaded,
};
