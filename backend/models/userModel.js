const { normalizeSearchText } = require('@estruendo/common/text');
const { GrpcStatus } = require('firebase-admin/firestore');
const omit = require('lodash/omit');
const { commitBatch, getCollection, readDocument } = require('./database');

const getUserReference = (userId) => getCollection('users').doc(userId);

const findUser = async (userId, transaction) => {
  const document = await readDocument(getUserReference(userId), transaction);
  return document && omit(document, 'cityKey');
};

/** Returns the User of a first sign-in. Its id is the Firebase Authentication uid. */
const buildNewUser = ({ authId, email, now }) => ({
  id: authId,
  authId,
  email,
  displayName: '',
  bio: '',
  avatarUrl: null,
  city: null,
  country: null,
  genres: [],
  role: 'member',
  notifyConcerts: true,
  notifyReleases: true,
  notifyTrivia: true,
  notifyCityConcerts: false,
  pushToken: null,
  createdAt: now.toISOString(),
});

const buildCityKey = (city) => normalizeSearchText(city ?? '');

const writeUser = (writer, { id, ...user }) =>
  writer.set(getUserReference(id), { ...user, cityKey: buildCityKey(user.city) });

/** Writes only the fields in `changes`. The commit fails if the User does not exist. */
const writeUserChanges = (writer, userId, changes) =>
  writer.update(getUserReference(userId), {
    ...changes,
    ...('city' in changes && { cityKey: buildCityKey(changes.city) }),
  });

/** Returns false, having written nothing, if the User does not exist. */
const updateUser = async (userId, changes) => {
  try {
    await commitBatch((batch) => writeUserChanges(batch, userId, changes));
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.NOT_FOUND) {
      return false;
    }
    throw error;
  }
};

module.exports = {
  getUserReference,
  findUser,
  buildNewUser,
  writeUser,
  writeUserChanges,
  updateUser,
};
