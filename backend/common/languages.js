const DEFAULT_LANGUAGE = 'es';
const LANGUAGES = [DEFAULT_LANGUAGE, 'en'];

module.exports = { DEFAULT_LANGUAGE, LANGUAGES };
