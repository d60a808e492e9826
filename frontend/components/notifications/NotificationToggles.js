import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useToast } from '../../hooks/useToast';
import { SPACING } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import ListRow from '../ui/ListRow';
import Skeleton, { SkeletonLines } from '../ui/Skeleton';
import SwitchRow from '../ui/SwitchRow';

const FIELDS_BY_TOGGLE = {
  concerts: 'notifyConcerts',
  releases: 'notifyReleases',
  trivia: 'notifyTrivia',
};

// Without a city the choice is stored all the same, and shows as on once the profile has one.
const CityToggle = ({ profile, onChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showInfo } = useToast();
  const hasCity = Boolean(profile.city && profile.country);
  const cityDetailName = profile.genres.length > 0 ? 'genresDetail' : 'detail';

  const changeValue = (value) => {
    onChange(value);
    if (!hasCity) {
      showInfo(t('notificationSettings.city.chooseCity'));
      navigation.navigate('EditProfile');
    }
  };

  return (
    <SwitchRow
      title={t('notificationSettings.city.title')}
      detail={t(`notificationSettings.city.${hasCity ? cityDetailName : 'noCityDetail'}`, {
        city: profile.city,
      })}
      value={hasCity && profile.notifyCityConcerts}
      onChange={changeValue}
    />
  );
};

const NotificationToggles = () => {
  const { t } = useTranslation();
  const { data: profile, error, refetch } = useProfile();
  const { permission, requestPermission } = usePushPermission();
  const submitWrite = useSubmitWrite();

  const changeField = (field, value) => {
    submitWrite({ operation: 'updateProfile', input: { [field]: value } });
    if (value && permission === 'undetermined') {
      requestPermission();
    }
  };

  if (!profile) {
    return error ? (
      <ListRow
        icon="refresh"
        title={t('actions.retry')}
        detail={getErrorMessage(error)}
        trailing={null}
        onPress={refetch}
      />
    ) : (
      <View style={styles.skeleton}>
        <Skeleton>
          <SkeletonLines lineCount={4} />
        </Skeleton>
      </View>
    );
  }

  return (
    <>
      {Object.entries(FIELDS_BY_TOGGLE).map(([name, field]) => (
        <SwitchRow
          key={name}
          title={t(`notificationSettings.${name}.title`)}
          detail={t(`notificationSettings.${name}.detail`)}
          value={profile[field]}
          onChange={(value) => changeField(field, value)}
        />
      ))}
      <CityToggle
        profile={profile}
        onChange={(value) => changeField('notifyCityConcerts', value)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  skeleton: { paddingVertical: SPACING.md },
});

export default NotificationToggles;
