const SEED_DATA = {
  bands: require('./bands.json'),
  videos: require('./videos.json'),
  triviaQuestions: require('./triviaQuestions.json'),
};

module.exports = { SEED_DATA };
