import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatCountry, formatGenres, joinDetails } from '../../utils/catalogueText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Row from '../ui/Row';
import ProfileAvatar from './ProfileAvatar';

export const PROFILE_AVATAR_SIZE = 84;

// What fits between the avatar and the button. The rest moves below them.
const MAX_INLINE_WORD_LENGTH = 11;
const MAX_INLINE_TEXT_LENGTH = 60;

const ProfileSummary = ({ profile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { avatarUrl, displayName, bio, genres, city, country } = profile;
  const name = displayName || t('profile.unnamed');
  const location = city ?? (country && formatCountry(country));
  const fullDetails = joinDetails(location, formatGenres(genres));
  const isNameInline =
    !isNarrowScreen && name.split(' ').every((word) => word.length <= MAX_INLINE_WORD_LENGTH);
  const isCompact = fullDetails.length + bio.length <= MAX_INLINE_TEXT_LENGTH;
  const details = isCompact ? fullDetails : location;

  const identity = (
    <Column isFlexible>
      <AppText variant="headline" role="heading">
        {name}
      </AppText>
      {Boolean(details) && (
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      )}
      {isCompact && bio !== '' && <AppText variant="caption">{bio}</AppText>}
    </Column>
  );

  return (
    <Column gap="sm">
      <Row style={styles.row}>
        <ProfileAvatar avatarUrl={avatarUrl} size={PROFILE_AVATAR_SIZE} />
        {isNameInline && identity}
        <Button
          variant="subtle"
          isCompact
          title={t('actions.edit')}
          label={t('editProfile.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
      {!isNameInline && identity}
      {!isCompact && bio !== '' && <AppText>{bio}</AppText>}
      {!isCompact && genres.length > 0 && (
        <AppText variant="caption" color="textSecondary" maxLineCount={3}>
          {formatGenres(genres)}
        </AppText>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});

export default ProfileSummary;
