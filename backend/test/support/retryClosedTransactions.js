// The SDK retries an expired transaction by Firestore's message, which the emulator words otherwise.
const retryClosedTransactions = (firestore) => {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (operation) =>
    runTransaction(operation).catch((error) => {
      if (!error.message.includes('Transaction is invalid or closed')) {
        throw error;
      }
      return firestore.runTransaction(operation);
    });
};

module.exports = { retryClosedTransactions };
