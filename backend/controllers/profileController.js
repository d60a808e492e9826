const { readAccountDocuments } = require('../models/accountDataModel');
const { startAccountDeletion } = require('../services/accounts/accountDeletion');
const {
  applyProfileChanges,
  buildProfile,
  initializeUser,
} = require('../services/accounts/profiles');

const initializeProfile = async (request, response) => {
  const user = await initializeUser(request.token, request.now);
  response.json(await buildProfile(user, request));
};

const getProfile = async (request, response) => {
  response.json(await buildProfile(request.user, request));
};

const updateProfile = async (request, response) => {
  const user = await applyProfileChanges(request.user.id, request.input);
  response.json(await buildProfile(user, request));
};

const exportAccountData = async (request, response) => {
  const documentsByCollection = await readAccountDocuments(request.user.id);
  response.json({ exportedAt: request.now, profile: request.user, ...documentsByCollection });
};

const deleteAccount = async (request, response, { hashKey }) => {
  await startAccountDeletion(request.user, { now: request.now, hashKey });
  response.json({});
};

module.exports = { initializeProfile, getProfile, updateProfile, exportAccountData, deleteAccount };
