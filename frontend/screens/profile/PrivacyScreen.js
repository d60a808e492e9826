import { PRIVACY_POLICY } from '@estruendo/common/privacyPolicy';
import { useTranslation } from 'react-i18next';
import IconHeading from '../../components/profile/IconHeading';
import SupportContact from '../../components/settings/SupportContact';
import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import Poster from '../../components/ui/Poster';
import PosterText from '../../components/ui/PosterText';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import StackHeader from '../../components/ui/StackHeader';

const SECTION_ICONS = {
  account: 'person-outline',
  guests: 'finger-print-outline',
  ai: 'sparkles-outline',
  processors: 'git-network-outline',
  phone: 'phone-portrait-outline',
  deletion: 'trash-outline',
  contact: 'shield-checkmark-outline',
};

const PrivacyScreen = () => {
  const { t, i18n } = useTranslation();
  const { summary, sections } = PRIVACY_POLICY[i18n.language];
  return (
    <Screen>
      <StackHeader title={t('settings.privacy')} />
      <ScrollContent>
        <Poster image={{ artwork: 'cathedral-cobalt' }} minHeight={180}>
          <PosterText isHeading title={t('privacy.title')} />
        </Poster>
        <AppText variant="title">{summary}</AppText>
        {Object.entries(sections).map(([name, { title, paragraphs }]) => (
          <Column key={name} gap="md">
            <IconHeading icon={SECTION_ICONS[name]}>
              <AppText variant="section" role="heading">
                {title}
              </AppText>
            </IconHeading>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="textSecondary" selectable>
                {paragraph}
              </AppText>
            ))}
            {name === 'contact' && <SupportContact />}
          </Column>
        ))}
      </ScrollContent>
    </Screen>
  );
};

export default PrivacyScreen;
