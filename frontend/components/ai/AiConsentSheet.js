import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowText from '../ui/RowText';
import Sheet from '../ui/Sheet';

const TOPIC_ICONS = {
  sharedData: 'paper-plane-outline',
  privateData: 'lock-closed-outline',
  accuracy: 'flag-outline',
};

/** Open while the result of useAiConsent, `consent`, holds an action. */
const AiConsentSheet = ({ consent }) => {
  const { t } = useTranslation();
  if (!consent.isRequested) {
    return null;
  }
  return (
    <Sheet title={t('ai.consent.title')} onClose={consent.declineConsent}>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Row key={topic} isStackable>
          <Icon name={icon} size={26} color="accent" />
          <RowText title={t(`ai.consent.${topic}Title`)} detail={t(`ai.consent.${topic}`)} />
        </Row>
      ))}
      <Button title={t('ai.consent.accept')} onPress={consent.grantConsent} />
      <Button variant="subtle" title={t('ai.consent.decline')} onPress={consent.declineConsent} />
    </Sheet>
  );
};

export default AiConsentSheet;
