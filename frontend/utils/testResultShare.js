import i18n from '../locales';

const RESULT_ARTWORK = {
  heroesDelSilencio: 'eclipse-amber',
  ironMaiden: 'guitar-cobalt',
  sodaStereo: 'highway-cobalt',
  acdc: 'amplifier-crimson',
  magoDeOz: 'forest-lime',
  blackSabbath: 'lightning-violet',
  molotov: 'flames-amber',
  queen: 'crowd-crimson',
  heavyMetal: 'guitar-violet',
  punk: 'cassette-lime',
  thrashMetal: 'lightning-teal',
  grunge: 'cassette-amber',
  powerMetal: 'mountains-amber',
  blackMetal: 'forest-teal',
  doomMetal: 'cathedral-crimson',
  progressiveMetal: 'eclipse-cobalt',
};

/** Returns the `{ message, card }` that shares a TestResult. */
export const buildTestResultShare = ({ testType, resultKey }) => {
  const title = i18n.t(`${testType}.results.${resultKey}.title`);
  return {
    message: i18n.t(`personality.shareMessages.${testType}`, { title }),
    card: {
      image: { artwork: RESULT_ARTWORK[resultKey] },
      overline: i18n.t(`personality.overlines.${testType}`),
      title,
      titleVariant: 'poster',
      body: i18n.t(`${testType}.results.${resultKey}.description`),
    },
  };
};
