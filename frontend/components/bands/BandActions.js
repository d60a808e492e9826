import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFavourite } from '../../hooks/useFavourites';
import { usePushScreen } from '../../hooks/usePushScreen';
import { SPACING } from '../../theme';
import Button from '../ui/Button';

const BandActions = ({ band }) => {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { isFavourite, toggleFavourite } = useFavourite('band', band);
  const favouriteTitle = t(isFavourite ? 'bands.favourite' : 'bands.follow');
  const favouriteAction = t(isFavourite ? 'favourites.remove' : 'favourites.add', {
    name: band.name,
  });
  return (
    <View style={styles.actions}>
      <Button
        variant={isFavourite ? 'subtle' : 'primary'}
        icon={isFavourite ? 'heart' : 'heart-outline'}
        title={favouriteTitle}
        label={`${favouriteTitle}. ${favouriteAction}`}
        aria-selected={isFavourite}
        onPress={toggleFavourite}
        style={styles.action}
      />
      <Button
        variant="outline"
        icon="flash-outline"
        title={t('bands.addToBattle')}
        onPress={() => pushScreen('Battle', { bandId: band.id })}
        style={styles.action}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1, minWidth: 140 },
});

export default BandActions;
