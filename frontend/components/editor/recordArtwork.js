export const RECORD_ARTWORK = {
  event: 'crowd-crimson',
  band: 'guitar-teal',
  releaseAlert: 'vinyl-cobalt',
  video: 'cassette-amber',
  triviaQuestion: 'lightning-violet',
  quote: 'eclipse-crimson',
};
