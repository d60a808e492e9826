import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

const EMPTY_STATES = {
  bands: { artwork: 'amplifier-violet', screen: 'Bands' },
  events: { artwork: 'crowd-crimson', screen: 'Agenda' },
};

/** Returns the StateView props for an empty `listName`: `bands` or `events`. */
export const useEmptyFavourites = (listName) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { artwork, screen } = EMPTY_STATES[listName];
  const openAgendaTab = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'AgendaTab', params: { screen, initial: false, pop: true } },
      { pop: true },
    );
  return {
    artwork,
    title: t(`profile.${listName}.emptyTitle`),
    message: t(`profile.${listName}.emptyMessage`),
    action: { title: t(`profile.${listName}.emptyAction`), onPress: openAgendaTab },
  };
};
