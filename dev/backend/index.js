const { createFunctions } = require('../../backend/createFunctions');
const { createDependencies } = require('./createDependencies');

module.exports = createFunctions({ createDependencies });
