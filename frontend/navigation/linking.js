import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { FULL_SCREENS, TABS } from './screens';

const getPaths = (screens) =>
  Object.fromEntries(
    screens.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]),
  );

const getTabConfig = ({ name, screens }) => [
  name,
  { initialRouteName: screens[0].name, screens: getPaths(screens) },
];

// A link comes from outside the app, so it sets only the parameters that its path declares.
const removeQuery = (path) => path.split('?')[0];

export const linking = {
  prefixes: ['estruendo://'],
  // The Google sign-in adapter reads this link itself.
  filter: (url) => !url.startsWith('estruendo://google-sign-in'),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(getTabConfig)) },
      ...getPaths(FULL_SCREENS),
    },
  },
  getStateFromPath: (path, config) => getStateFromPath(removeQuery(path), config),
  getPathFromState: (state, config) => removeQuery(getPathFromState(state, config)),
};
