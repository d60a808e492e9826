const { deleteWhere } = require('./bulkWrites');
const { getCollection, readDocument, readQuery } = require('./database');

// Top-level, so that a public image URL reveals no member id.
const getImages = () => getCollection('images');

const findImage = (id, transaction) => readDocument(getImages().doc(id), transaction);

const listOwnedImages = (ownerId, transaction) =>
  readQuery(getImages().where('ownerId', '==', ownerId), transaction);

const saveImage = ({ id, ...fields }) => getImages().doc(id).set(fields);

const writeImageDeletion = (writer, id) => writer.delete(getImages().doc(id));

const deleteOwnedImages = (ownerId) => deleteWhere(getImages(), 'ownerId', ownerId);

module.exports = { findImage, listOwnedImages, saveImage, writeImageDeletion, deleteOwnedImages };
