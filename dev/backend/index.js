const { createFunctions } = require('@estruendo/backend/createFunctions');
const {
  retryClosedTransactions,
} = require('@estruendo/backend/test/support/retryClosedTransactions');
const { getFirestore } = require('firebase-admin/firestore');
const { createDependencies } = require('./createDependencies');

module.exports = createFunctions({ createDependencies });

retryClosedTransactions(getFirestore());
