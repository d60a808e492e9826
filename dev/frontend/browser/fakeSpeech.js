export const fakeSpeech = {};
