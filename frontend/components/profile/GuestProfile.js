import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import OfflineBanner from '../ui/OfflineBanner';
import Poster from '../ui/Poster';
import PosterText from '../ui/PosterText';
import RowText from '../ui/RowText';
import ScrollContent from '../ui/ScrollContent';
import IconHeading from './IconHeading';

const BENEFIT_ICONS = {
  favourites: 'heart',
  notifications: 'notifications',
  games: 'trophy',
  assistant: 'chatbubbles',
};

const GuestProfile = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent gap="lg">
      <OfflineBanner />
      <Poster image={{ artwork: 'crowd-violet' }} minHeight={320}>
        <PosterText
          isHeading
          title={t('profile.guest.title')}
          titleVariant="display"
          detail={t('profile.guest.message')}
        />
      </Poster>
      <Button title={t('actions.signIn')} onPress={() => navigation.navigate('SignIn')} />
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <IconHeading key={name} icon={icon}>
          <RowText
            title={t(`profile.guest.${name}.title`)}
            detail={t(`profile.guest.${name}.message`)}
          />
        </IconHeading>
      ))}
    </ScrollContent>
  );
};

export default GuestProfile;
