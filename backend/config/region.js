module.exports = { REGION: 'europe-west1' };
