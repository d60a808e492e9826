import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

const EMPTY_STATES = {
  bands: {
    artwork: 'amplifier-violet',
    tabName: 'ProfileTab',
    params: { screen: 'Bands', initial: false },
  },
  events: {
    artwork: 'crowd-crimson',
    tabName: 'AgendaTab',
    params: { screen: 'Agenda', pop: true },
  },
};

/** Returns the StateView props for an empty `listName`: `bands` or `events`. */
export const useEmptyFavourites = (listName) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { artwork, tabName, params } = EMPTY_STATES[listName];
  const openCatalogue = () =>
    navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
  return {
    artwork,
    title: t(`profile.${listName}.emptyTitle`),
    message: t(`profile.${listName}.emptyMessage`),
    action: { title: t(`profile.${listName}.emptyAction`), onPress: openCatalogue },
  };
};
