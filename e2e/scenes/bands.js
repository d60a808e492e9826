const {
  buildListStateScenes,
  chainSteps,
  fillSearchField,
  goOfflineWhenIdle,
  pressControl,
} = require('../support/sceneSteps');

const path = '/bands';

module.exports = [
  { name: 'list', path },
  {
    name: 'list-country',
    path,
    show: chainSteps(pressControl('País'), pressControl('España', 'radio')),
  },
  ...buildListStateScenes('list', path, 'listBands'),
  { name: 'list-no-match', path, show: fillSearchField('orquesta') },
  { name: 'detail', path: '/bands/yunque-negro' },
  { name: 'detail-videos', path: '/bands/heroes-del-silencio' },
  {
    name: 'detail-offline',
    path: '/events/cumbre-de-acero',
    show: chainSteps(goOfflineWhenIdle, pressControl(/^Lobo de Mar/)),
  },
  { name: 'events', path: '/bands/yunque-negro/events' },
];
