import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, useTheme } from '../../theme';
import Artwork from '../ui/Artwork';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import RowText from '../ui/RowText';
import Section from '../ui/Section';
import { useEmptyFavourites } from './useEmptyFavourites';

/** The section of `listName` (`bands` or `events`): `children`, or else its empty state. */
const FavouritesSection = ({ listName, isEmpty, onShowAll, children }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const empty = useEmptyFavourites(listName);
  const title = t(`profile.${listName}.title`);

  if (isEmpty) {
    return (
      <Section title={title}>
        <Card>
          <Row>
            {!isLargeText && <Artwork artwork={empty.artwork} style={styles.image} />}
            <RowText title={empty.title} detail={empty.message} />
          </Row>
          <Button variant="subtle" isCompact {...empty.action} />
        </Card>
      </Section>
    );
  }

  const action = {
    title: t(`profile.${listName}.showAll`),
    label: t(`profile.${listName}.showAllLabel`),
    onPress: onShowAll,
  };
  return (
    <Section title={title} action={action}>
      {children}
    </Section>
  );
};

const styles = StyleSheet.create({
  image: { width: 56, height: 56, borderRadius: RADII.image },
});

export default FavouritesSection;
