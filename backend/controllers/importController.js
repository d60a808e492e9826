const { decodeFile } = require('../services/import/decodeFile');
const { importCsv } = require('../services/import/importCsv');

const importRecords = async (request, response) => {
  const { input, user, language, now } = request;
  const { recordType, fileBase64, isDryRun } = input;
  const text = decodeFile(Buffer.from(fileBase64, 'base64'));
  response.json(await importCsv(recordType, text, { isDryRun, userId: user.id, language, now }));
};

module.exports = { importRecords };
