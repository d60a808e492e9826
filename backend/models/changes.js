// A change is `{ before, after }`: `before` is null for a creation, `after` for a deletion.

/** Adds `changes` to `writer`, a batch or a transaction. */
const writeChanges = (writer, collection, changes, toStoredFields) => {
  for (const { before, after } of changes) {
    if (after) {
      writer.set(collection.doc(after.id), toStoredFields(after));
    } else {
      writer.delete(collection.doc(before.id));
    }
  }
};

/** Returns each `before` record with `delta: -1` and each `after` record with `delta: 1`. */
const toCountDeltas = (changes) =>
  changes
    .flatMap(({ before, after }) => [
      before && { ...before, delta: -1 },
      after && { ...after, delta: 1 },
    ])
    .filter(Boolean);

const toCreations = (records) => records.map((record) => ({ before: null, after: record }));

module.exports = { writeChanges, toCountDeltas, toCreations };
