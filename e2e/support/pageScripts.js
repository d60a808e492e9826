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

const setFontScale = (fontScale) => globalThis.setEstruendoFontScale(fontScale);

/** Lets pauseLongTimers drop the timers of two seconds or more, such as a toast's. */
const interceptTimers = () => {
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (callback, delayMs, ...callbackArguments) =>
    setTimeout(() => {
      if (!(globalThis.areLongTimersPaused && delayMs >= 2000)) {
        callback(...callbackArguments);
      }
    }, delayMs);
};

const pauseLongTimers = () => {
  globalThis.areLongTimersPaused = true;
};

// A resize, the render that follows it and that render's onLayout each take a frame.
const waitForFrames = async () => {
  for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
};

const isAppRendered = () => document.getElementById('root').childElementCount > 0;

const areAssetsLoaded = () =>
  document.fonts.status === 'loaded' &&
  [...document.images].every((image) => image.complete || image.loading === 'lazy');

module.exports = {
  initializePage,
  setNavigatorOnline,
  signInWithCustomToken,
  setLanguage,
  setFontScale,
  interceptTimers,
  pauseLongTimers,
  waitForFrames,
  isAppRendered,
  areAssetsLoaded,
};
