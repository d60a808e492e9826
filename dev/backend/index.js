const { createFunctions } = require('@estruendo/backend/createFunctions');
const { createDependencies } = require('./createDependencies');

module.exports = createFunctions({ createDependencies });
