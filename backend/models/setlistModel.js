const { getUserCollection, readDocument } = require('./database');
const { readPage } = require('./pagination');

const getSetlists = (userId) => getUserCollection(userId, 'setlists');

const findSetlist = (userId, id) => readDocument(getSetlists(userId).doc(id));

const countSetlists = async (userId) => (await getSetlists(userId).count().get()).data().count;

/** Lists the newest first. An edit does not move a setlist, so a cursor stays valid. */
const listSetlists = (userId, { cursor }) =>
  readPage(getSetlists(userId), { sortFields: ['createdAt'], direction: 'desc', cursor });

const storeSetlist = ({ id, ...fields }) => getSetlists(fields.userId).doc(id).set(fields);

const deleteSetlist = (userId, id) => getSetlists(userId).doc(id).delete();

module.exports = { findSetlist, countSetlists, listSetlists, storeSetlist, deleteSetlist };
