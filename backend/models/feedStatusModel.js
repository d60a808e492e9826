const pick = require('lodash/pick');
const { getCollection, readDocument } = require('./database');

const INITIAL_STATUS = {
  lastSucceededAt: null,
  lastFailedAt: null,
  failureCode: null,
  failureMessage: null,
};

const getStatusReference = () => getCollection('feedStatuses').doc('news');

/** `failureCode` and `failureMessage` are null unless the latest refresh failed. */
const findFeedStatus = async () => ({
  ...INITIAL_STATUS,
  ...pick(await readDocument(getStatusReference()), Object.keys(INITIAL_STATUS)),
});

/** Returns the HTTP cache validators of the latest download that was stored completely. */
const findFeedValidators = async () =>
  (await readDocument(getStatusReference()))?.validators ?? null;

const saveFeedSuccess = (validators, now) =>
  getStatusReference().set(
    { validators, lastSucceededAt: now.toISOString(), failureCode: null, failureMessage: null },
    { merge: true },
  );

const saveFeedFailure = ({ code, message }, now) =>
  getStatusReference().set(
    { lastFailedAt: now.toISOString(), failureCode: code, failureMessage: message },
    { merge: true },
  );

module.exports = { findFeedStatus, findFeedValidators, saveFeedSuccess, saveFeedFailure };
