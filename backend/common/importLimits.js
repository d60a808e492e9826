module.exports = {
  MAX_IMPORT_FILE_BYTES: 2 * 1024 * 1024,
  MAX_IMPORT_ROW_COUNT: 1000,
  // The different band names in the lineups of one file.
  MAX_IMPORT_BAND_COUNT: 5000,
};
