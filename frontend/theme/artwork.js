export const ARTWORK = {
  'amplifier-crimson': require('../assets/artwork/amplifier-crimson.webp'),
  'amplifier-teal': require('../assets/artwork/amplifier-teal.webp'),
  'amplifier-violet': require('../assets/artwork/amplifier-violet.webp'),
  'cassette-amber': require('../assets/artwork/cassette-amber.webp'),
  'cassette-lime': require('../assets/artwork/cassette-lime.webp'),
  'cassette-violet': require('../assets/artwork/cassette-violet.webp'),
  'cathedral-amber': require('../assets/artwork/cathedral-amber.webp'),
  'cathedral-cobalt': require('../assets/artwork/cathedral-cobalt.webp'),
  'cathedral-crimson': require('../assets/artwork/cathedral-crimson.webp'),
  'crowd-crimson': require('../assets/artwork/crowd-crimson.webp'),
  'crowd-teal': require('../assets/artwork/crowd-teal.webp'),
  'crowd-violet': require('../assets/artwork/crowd-violet.webp'),
  'eclipse-amber': require('../assets/artwork/eclipse-amber.webp'),
  'eclipse-cobalt': require('../assets/artwork/eclipse-cobalt.webp'),
  'eclipse-crimson': require('../assets/artwork/eclipse-crimson.webp'),
  'flames-amber': require('../assets/artwork/flames-amber.webp'),
  'flames-lime': require('../assets/artwork/flames-lime.webp'),
  'flames-violet': require('../assets/artwork/flames-violet.webp'),
  'forest-amber': require('../assets/artwork/forest-amber.webp'),
  'forest-lime': require('../assets/artwork/forest-lime.webp'),
  'forest-teal': require('../assets/artwork/forest-teal.webp'),
  'guitar-cobalt': require('../assets/artwork/guitar-cobalt.webp'),
  'guitar-teal': require('../assets/artwork/guitar-teal.webp'),
  'guitar-violet': require('../assets/artwork/guitar-violet.webp'),
  'highway-cobalt': require('../assets/artwork/highway-cobalt.webp'),
  'highway-crimson': require('../assets/artwork/highway-crimson.webp'),
  'highway-lime': require('../assets/artwork/highway-lime.webp'),
  'lightning-cobalt': require('../assets/artwork/lightning-cobalt.webp'),
  'lightning-teal': require('../assets/artwork/lightning-teal.webp'),
  'lightning-violet': require('../assets/artwork/lightning-violet.webp'),
  'mountains-amber': require('../assets/artwork/mountains-amber.webp'),
  'mountains-lime': require('../assets/artwork/mountains-lime.webp'),
  'mountains-teal': require('../assets/artwork/mountains-teal.webp'),
  'vinyl-cobalt': require('../assets/artwork/vinyl-cobalt.webp'),
  'vinyl-crimson': require('../assets/artwork/vinyl-crimson.webp'),
  'vinyl-lime': require('../assets/artwork/vinyl-lime.webp'),
};

const ARTWORK_NAMES = Object.keys(ARTWORK);
const HASH_MODULUS = 1000003;

/** Returns the name of the artwork that replaces the image of the record with `recordId`. */
export const getPlaceholderArtwork = (recordId) => {
  const hash = [...recordId].reduce(
    (value, character) => (value * 31 + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return ARTWORK_NAMES[hash % ARTWORK_NAMES.length];
};
