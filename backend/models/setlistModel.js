const { MAX_SETLIST_COUNT } = require('@estruendo/common/schemas/setlist');
const { getUserCollection, readDocument } = require('./database');
const { setWithinLimit } = require('./limitedWrites');
const { readPage } = require('./pagination');

const getSetlists = (userId) => getUserCollection(userId, 'setlists');

const findSetlist = (userId, id) => readDocument(getSetlists(userId).doc(id));

/** Lists the newest first. An edit does not move a setlist, so a cursor stays valid. */
const listSetlists = (userId, { cursor }) =>
  readPage(getSetlists(userId), { sortFields: ['createdAt'], direction: 'desc', cursor });

/** Returns false if the member already has MAX_SETLIST_COUNT other setlists. */
const storeSetlist = ({ id, ...fields }) =>
  setWithinLimit(getSetlists(fields.userId).doc(id), fields, MAX_SETLIST_COUNT);

const deleteSetlist = (userId, id) => getSetlists(userId).doc(id).delete();

module.exports = { findSetlist, listSetlists, storeSetlist, deleteSetlist };
