const { GrpcStatus } = require('firebase-admin/firestore');
const { commitBatch } = require('./database');

/** As `commitBatch`. Returns false, having written nothing, if a document to `create` exists. */
const commitBatchIfAbsent = async (addWrites) => {
  try {
    await commitBatch(addWrites);
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
};

module.exports = { commitBatchIfAbsent };
