const { createFunctions } = require('./createFunctions');

module.exports = createFunctions({
  createDependencies: () => ({
    getNow: () => new Date(),
    getClientIp: (request) => request.ip,
  }),
});
