const path = require('node:path');

const getRootPath = (...segments) => path.join(__dirname, '..', '..', ...segments);

/** Returns a path in `.output`, the ignored directory of generated files and logs. */
const getOutputPath = (...segments) => getRootPath('.output', ...segments);

const ARTWORK_DIRECTORY = getRootPath('frontend/assets/artwork');

module.exports = { ARTWORK_DIRECTORY, getRootPath, getOutputPath };
