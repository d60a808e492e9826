const { commitBatch } = require('./database');

const BATCH_SIZE = 500;

/** `addWrite(batch, reference)` must take the document out of `query`. Returns the match count. */
const writeMatches = async (query, addWrite) => {
  const { docs } = await query.select().limit(BATCH_SIZE).get();
  if (docs.length === 0) {
    return 0;
  }
  await commitBatch((batch) => docs.forEach(({ ref }) => addWrite(batch, ref)));
  return docs.length + (await writeMatches(query, addWrite));
};

/** Deletes the documents whose `field` is `value`, and returns their count. */
const deleteWhere = (collection, field, value) =>
  writeMatches(collection.where(field, '==', value), (batch, reference) => batch.delete(reference));

/** Sets `field` to null where it is `value`, and returns the count of those documents. */
const clearFieldWhere = (collection, field, value) =>
  writeMatches(collection.where(field, '==', value), (batch, reference) =>
    batch.update(reference, field, null),
  );

module.exports = { deleteWhere, clearFieldWhere };
