const { getUserCollection, readDocument, readQuery } = require('./database');

const getRounds = (userId) => getUserCollection(userId, 'triviaRounds');

const findTriviaRound = (userId, id, transaction) =>
  readDocument(getRounds(userId).doc(id), transaction);

const findOldestTriviaRound = async (userId, transaction) => {
  const [round = null] = await readQuery(
    getRounds(userId).orderBy('finishedAt').limit(1),
    transaction,
  );
  return round;
};

const writeTriviaRound = (writer, { id, ...fields }) =>
  writer.set(getRounds(fields.userId).doc(id), fields);

const deleteTriviaRound = (writer, { id, userId }) => writer.delete(getRounds(userId).doc(id));

module.exports = { findTriviaRound, findOldestTriviaRound, writeTriviaRound, deleteTriviaRound };
