const { createMember, guest } = require('../support/backend');
const { chainSteps, goOfflineWhenIdle, pressControl } = require('../support/sceneSteps');

const path = '/battle/yunque-negro';
const voteForFirstBand = pressControl(/^Votar por/);

const serveBattle = (buildFields) => async (app) => {
  const battle = await guest.call('getBattle', { bandId: 'yunque-negro' });
  const totals = { voteCountA: 132, voteCountB: 81 };
  app.replaceResponse('getBattle', { ...battle, ...totals, ...buildFields?.(battle) });
};

const signInAsMember = async (app) => app.signIn(await createMember());

module.exports = [
  {
    name: 'long-names',
    path,
    prepare: serveBattle(({ bandA, bandB }) => ({
      bandA: { ...bandA, name: 'Los Inquebrantables Hijos del Trueno y la Ceniza' },
      bandB: { ...bandB, name: 'Mandrágora' },
    })),
  },
  {
    name: 'voted',
    path,
    prepare: chainSteps(signInAsMember, serveBattle(), (app) => {
      app.delayOperation('voteBattle');
    }),
    show: voteForFirstBand,
  },
  { name: 'guest-vote', path, prepare: serveBattle(), show: voteForFirstBand },
  { name: 'already-voted', path, prepare: serveBattle(() => ({ hasVotedToday: true })) },
  {
    name: 'offline-vote',
    path,
    prepare: signInAsMember,
    show: chainSteps(
      ({ page }) => page.getByText('¿Quién manda?').waitFor(),
      goOfflineWhenIdle,
      voteForFirstBand,
    ),
  },
  { name: 'no-rival', path, prepare: serveBattle(() => ({ bandB: null })) },
  { name: 'loading', path, prepare: (app) => app.delayOperation('getBattle') },
  { name: 'empty', path, prepare: serveBattle(() => ({ bandA: null, bandB: null })) },
  { name: 'error', path, prepare: (app) => app.failOperation('getBattle') },
  { name: 'offline', path, prepare: (app) => app.goOffline() },
];
