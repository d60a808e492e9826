const { loadDashboard } = require('../services/editor/dashboard');
const { deleteRecord, saveRecord } = require('../services/editor/recordWrites');
const { createNotFoundError } = require('../utils/ApiError');

const createGetController = (recordTypes) => async (request, response) => {
  const { id } = request.input;
  const recordType = recordTypes[request.input.recordType];
  const [record] = await recordType.findById([id], null, request.now);
  if (!record) {
    throw createNotFoundError(recordType.name, id);
  }
  response.json(record);
};

const createSaveController = (recordType) => async (request, response) => {
  const context = { userId: request.user.id, now: request.now };
  response.json(await saveRecord(recordType, request.input, context));
};

const createDeleteController = (recordType) => async (request, response) => {
  await deleteRecord(recordType, request.input.id, request.now);
  response.json({ id: request.input.id });
};

const createListController = (listRecords) => async (request, response) => {
  response.json(await listRecords(request.input, request.now));
};

const getEditorDashboard = async (request, response) => {
  response.json(await loadDashboard(request.now, request.timeZone));
};

module.exports = {
  createGetController,
  createSaveController,
  createDeleteController,
  createListController,
  getEditorDashboard,
};
