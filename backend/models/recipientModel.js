const { normalizeSearchText } = require('@estruendo/common/text');
const { FieldPath, getFirestore } = require('firebase-admin/firestore');
const chunk = require('lodash/chunk');
const groupBy = require('lodash/groupBy');
const min = require('lodash/min');
const { getCollection, readDocumentsById, readQuery, splitDisjunctions } = require('./database');

// Must exceed MAX_DISJUNCTION_COUNT, the most rows that one member can have in one query.
const MIN_ROWS_PER_QUERY = 1000;
// The queries share this limit, because their rows are in memory at the same time.
const ROWS_PER_MERGE = 50_000;
const RECIPIENTS_PER_PAGE = 250;

/** Returns queries that are all ordered by user id. */
const buildQueries = ({ targetKeys, cities }) => [
  ...splitDisjunctions(targetKeys).map((keys) =>
    getFirestore()
      .collectionGroup('favourites')
      .select('userId', 'targetKey')
      .where('targetKey', 'in', keys)
      .orderBy('userId'),
  ),
  ...splitDisjunctions(cities.map(normalizeSearchText)).map((keys) =>
    getCollection('users')
      .select()
      .where('cityKey', 'in', keys)
      .where('notifyCityConcerts', '==', true)
      .orderBy(FieldPath.documentId()),
  ),
];

const readRows = async (query, lastUserId, rowLimit) => {
  const remainingQuery = lastUserId ? query.startAfter(lastUserId) : query;
  const documents = await readQuery(remainingQuery.limit(rowLimit));
  return documents.map(({ id, userId = id, targetKey }) => ({ userId, targetKey }));
};

/**
 * Merges the next rows of `queries`. A query that reached its limit may have more rows for its last
 * member, so the result stops before the lowest such id, and each member in it has all their rows.
 */
const readMergedRows = async (queries, lastUserId, rowLimit) => {
  const results = await Promise.all(queries.map((query) => readRows(query, lastUserId, rowLimit)));
  const fullResults = results.filter((rows) => rows.length === rowLimit);
  const endUserId = min(fullResults.map((rows) => rows.at(-1).userId));
  const completeRows = results.flat().filter(({ userId }) => !endUserId || userId < endUserId);
  return { rowsByUserId: groupBy(completeRows, 'userId'), hasMoreRows: Boolean(endUserId) };
};

/**
 * Yields pages of `{ user, targetKeys }`, in user id order after `startAfterUserId`, for the members
 * who have a favourite in `audience.targetKeys` or city alerts for one of `audience.cities`.
 */
async function* readRecipientPages(audience, startAfterUserId, rowsPerMerge = ROWS_PER_MERGE) {
  const queries = buildQueries(audience);
  const rowLimit = Math.max(MIN_ROWS_PER_QUERY, Math.floor(rowsPerMerge / queries.length));
  let lastUserId = startAfterUserId;
  let isFinished = false;
  while (!isFinished) {
    const { rowsByUserId, hasMoreRows } = await readMergedRows(queries, lastUserId, rowLimit);
    for (const userIds of chunk(Object.keys(rowsByUserId).sort(), RECIPIENTS_PER_PAGE)) {
      const users = await readDocumentsById(getCollection('users'), userIds);
      const recipients = users.map((user) => ({
        user,
        targetKeys: new Set(rowsByUserId[user.id].flatMap((row) => row.targetKey ?? [])),
      }));
      lastUserId = userIds.at(-1);
      yield { recipients, lastUserId };
    }
    isFinished = !hasMoreRows;
  }
}

module.exports = { readRecipientPages };
