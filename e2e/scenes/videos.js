const {
  buildListStateScenes,
  chainSteps,
  fillSearchField,
  goOfflineWhenIdle,
  pressControl,
} = require('../support/sceneSteps');

const path = '/videos';
const openFirstVideo = pressControl(/reproducir$/);

// The browser is cut off from YouTube, so a blank page takes the player's place.
const replaceYouTube = ({ page }) =>
  page.route('https://www.youtube.com/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<body bgcolor="black">' }),
  );

module.exports = [
  { name: 'grid', path },
  ...buildListStateScenes('grid', path, 'listVideos'),
  { name: 'grid-search', path, show: fillSearchField('mago de oz') },
  { name: 'grid-no-match', path, show: fillSearchField('reguetón') },
  { name: 'player', path, prepare: replaceYouTube, show: openFirstVideo },
  { name: 'player-error', path, show: openFirstVideo },
  {
    name: 'player-offline',
    path,
    prepare: replaceYouTube,
    show: chainSteps(openFirstVideo, goOfflineWhenIdle),
  },
];
