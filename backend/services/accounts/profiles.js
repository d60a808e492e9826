const { parseUploadedImageId } = require('@estruendo/common/imageUrls');
const isEmpty = require('lodash/isEmpty');
const { findDeletionMarker } = require('../../models/accountDeletionModel');
const { deleteAuthAccount } = require('../../models/authAccountModel');
const { runTransaction } = require('../../models/database');
const { findImage, writeImageDeletion } = require('../../models/imageModel');
const {
  buildNewUser,
  findUser,
  updateUser,
  writeUser,
  writeUserChanges,
} = require('../../models/userModel');
const { ApiError, createFieldError } = require('../../utils/ApiError');
const { getGameSummary } = require('../games/achievements');

const createDeletedAccountError = () =>
  new ApiError(401, 'accountDeleted', 'The account of the ID token was deleted');

const buildProfile = async (user, { now, timeZone }) => ({
  ...user,
  ...(await getGameSummary(user.id, now, timeZone)),
});

/** Returns the stored User, or null if the account has a deletion marker. */
const createUserIfAbsent = (newUser) =>
  runTransaction(async (transaction) => {
    const storedUser = await findUser(newUser.id, transaction);
    if (storedUser || (await findDeletionMarker(newUser.id, transaction))) {
      return storedUser;
    }
    writeUser(transaction, newUser);
    return newUser;
  });

/** Returns the User of the decoded ID `token`, creating it on the first sign-in. */
const initializeUser = async (token, now) => {
  if (!token.email_verified) {
    throw new ApiError(403, 'emailNotVerified', 'The ID token must have a verified e-mail address');
  }
  const user = await createUserIfAbsent(
    buildNewUser({ authId: token.uid, email: token.email.toLowerCase(), now }),
  );
  if (!user) {
    // The deletion was interrupted. Without its Auth account, the next sign-in creates a new one.
    await deleteAuthAccount(token.uid);
    throw createDeletedAccountError();
  }
  return user;
};

const assertOwnUpload = async (userId, avatarUrl, transaction) => {
  const imageId = parseUploadedImageId(avatarUrl);
  const image = imageId && (await findImage(imageId, transaction));
  if (image?.ownerId !== userId) {
    throw createFieldError('avatarUrl', 'notOwnUpload', 'must be the url of an own avatar upload');
  }
};

const updateUserAndAvatar = (userId, changes) =>
  runTransaction(async (transaction) => {
    const user = await findUser(userId, transaction);
    if (!user) {
      throw createDeletedAccountError();
    }
    if (changes.avatarUrl) {
      await assertOwnUpload(userId, changes.avatarUrl, transaction);
    }
    writeUserChanges(transaction, userId, changes);
    const previousImageId = parseUploadedImageId(user.avatarUrl);
    if (previousImageId && user.avatarUrl !== changes.avatarUrl) {
      writeImageDeletion(transaction, previousImageId);
    }
  });

/** Stores `changes` and returns the resulting User. */
const applyProfileChanges = async (userId, changes) => {
  if ('avatarUrl' in changes) {
    await updateUserAndAvatar(userId, changes);
  } else if (!isEmpty(changes)) {
    await updateUser(userId, changes);
  }
  const user = await findUser(userId);
  if (!user) {
    throw createDeletedAccountError();
  }
  return user;
};

module.exports = { buildProfile, initializeUser, applyProfileChanges };
