import { SECOND_MS } from '@estruendo/common/durations';
import { ROUND_QUESTION_COUNT } from '@estruendo/common/trivia';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { formatRoundTitle } from '../../utils/triviaText';
import Card from '../ui/Card';
import HeroScreen from '../ui/HeroScreen';
import Icon from '../ui/Icon';
import OfflineBanner from '../ui/OfflineBanner';
import PosterText from '../ui/PosterText';
import Row from '../ui/Row';
import RowText from '../ui/RowText';

const MODE_ARTWORK = { daily: 'guitar-violet', random: 'lightning-violet' };
const RULE_ICONS = { questions: 'help-circle', timer: 'timer', streak: 'flame' };

/** The rules, shown before the first question's timer starts. */
const TriviaIntro = ({ mode, date, isReplay, timeLimitMs, footer }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const values = { questionCount: ROUND_QUESTION_COUNT, secondCount: timeLimitMs / SECOND_MS };
  const heroContent = (
    <PosterText
      isHeading
      overline={t(`trivia.modes.${mode}.name`)}
      title={formatRoundTitle(date)}
      titleVariant="display"
      detail={t(isReplay ? 'trivia.alreadyPlayed' : `trivia.modes.${mode}.description`)}
    />
  );
  return (
    <HeroScreen
      image={{ artwork: MODE_ARTWORK[mode] }}
      heroContent={heroContent}
      gap="md"
      footer={footer}
    >
      <OfflineBanner />
      <Card>
        {Object.entries(RULE_ICONS).map(([rule, icon]) => (
          <Row key={rule}>
            {!isLargeText && <Icon name={icon} size={26} color="accent" />}
            <RowText
              title={t(`trivia.rules.${rule}.title`, values)}
              detail={t(`trivia.rules.${rule}.detail`)}
            />
          </Row>
        ))}
      </Card>
    </HeroScreen>
  );
};

export default TriviaIntro;
