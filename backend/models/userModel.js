const { normalizeSearchText } = require('@estruendo/common/text');
const omit = require('lodash/omit');
const { getCollection, readDocument } = require('./database');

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

const writeUser = (writer, { id, ...user }) =>
  writer.set(getUserReference(id), { ...user, cityKey: normalizeSearchText(user.city ?? '') });

module.exports = { findUser, buildNewUser, writeUser };
