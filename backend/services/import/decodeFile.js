const { MAX_IMPORT_FILE_BYTES } = require('@estruendo/common/importLimits');
const chardet = require('chardet');
const iconv = require('iconv-lite');
const { ApiError } = require('../../utils/ApiError');

// ZIP (.xlsx, .ods, .numbers) and OLE compound file (.xls).
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

// chardet confuses the single-byte encodings in short files: as Windows-1250, "ñ" reads "ń".
// Spreadsheets in Spanish and English save Windows-1252.
const detectEncoding = (bytes) =>
  chardet.analyse(bytes).find(({ name }) => name.startsWith('UTF-'))?.name ?? 'windows-1252';

/** Returns the text of a CSV file. Refuses a workbook and a file over the size limit. */
const decodeFile = (bytes) => {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    const message = 'fileBase64 holds a workbook; save its sheet as a CSV file';
    throw new ApiError(400, 'workbookNotSupported', message);
  }
  if (bytes.length > MAX_IMPORT_FILE_BYTES) {
    const message = `The file must have at most ${MAX_IMPORT_FILE_BYTES} bytes; received ${bytes.length}. Split it into several files`;
    throw new ApiError(413, 'fileTooLarge', message);
  }
  return iconv.decode(bytes, detectEncoding(bytes));
};

module.exports = { decodeFile };
