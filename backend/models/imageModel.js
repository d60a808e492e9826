const { getCollection, readDocument, readQuery } = require('./database');

// Top-level, so that a public image URL reveals no member id.
const getImages = () => getCollection('images');

const findImage = (id, transaction) => readDocument(getImages().doc(id), transaction);

const listOwnedImages = (ownerId) => readQuery(getImages().where('ownerId', '==', ownerId));

const saveImage = ({ id, ...fields }) => getImages().doc(id).set(fields);

const writeImageDeletion = (writer, id) => writer.delete(getImages().doc(id));

module.exports = { findImage, listOwnedImages, saveImage, writeImageDeletion };
