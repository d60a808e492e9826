import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import Avatar from '../ui/Avatar';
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
            {!isLargeText && <Avatar artwork={empty.artwork} size={56} />}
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

export default FavouritesSection;
