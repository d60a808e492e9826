import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatCountry, formatGenres, joinDetails } from '../../utils/catalogueText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Row from '../ui/Row';
import ProfileAvatar from './ProfileAvatar';

export const PROFILE_AVATAR_SIZE = 84;

// Between the avatar and the button, a longer name would break and a longer text would be a strip.
const MAX_INLINE_NAME_LENGTH = 12;
const MAX_INLINE_TEXT_LENGTH = 80;
const MIN_INLINE_WIDTH = 360;

const ProfileSummary = ({ profile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const name = profile.displayName || t('profile.unnamed');
  const details = joinDetails(
    profile.city ?? (profile.country && formatCountry(profile.country)),
    formatGenres(profile.genres),
  );
  const isInline =
    width / fontScale >= MIN_INLINE_WIDTH &&
    name.length <= MAX_INLINE_NAME_LENGTH &&
    details.length + profile.bio.length <= MAX_INLINE_TEXT_LENGTH;

  const text = (
    <Column isFlexible>
      <AppText variant="headline" role="heading">
        {name}
      </AppText>
      {Boolean(details) && (
        <AppText variant="caption" color="textSecondary" maxLineCount={3}>
          {details}
        </AppText>
      )}
      {Boolean(profile.bio) && <AppText variant="caption">{profile.bio}</AppText>}
    </Column>
  );

  return (
    <Column gap="sm">
      <Row style={styles.row}>
        <ProfileAvatar avatarUrl={profile.avatarUrl} size={PROFILE_AVATAR_SIZE} />
        {isInline && text}
        <Button
          variant="subtle"
          isCompact
          title={t('actions.edit')}
          label={t('editProfile.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
      {!isInline && text}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});

export default ProfileSummary;
