const { countDocuments, getUserCollection, readDocument } = require('./database');
const { readPage } = require('./pagination');

const getSetlists = (userId) => getUserCollection(userId, 'setlists');

const findSetlist = (userId, id, transaction) =>
  readDocument(getSetlists(userId).doc(id), transaction);

const countSetlists = (userId, transaction) => countDocuments(getSetlists(userId), transaction);

/** Lists the newest first. An edit does not move a setlist, so a cursor stays valid. */
const listSetlists = (userId, { cursor }) =>
  readPage(getSetlists(userId), { sortFields: ['createdAt'], direction: 'desc', cursor });

const storeSetlist = ({ id, ...fields }, transaction) => {
  const reference = getSetlists(fields.userId).doc(id);
  return transaction ? transaction.set(reference, fields) : reference.set(fields);
};

const deleteSetlist = (userId, id) => getSetlists(userId).doc(id).delete();

module.exports = { findSetlist, countSetlists, listSetlists, storeSetlist, deleteSetlist };
