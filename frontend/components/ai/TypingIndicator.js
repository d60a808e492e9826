import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, createUseStyles } from '../../theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import { AnswerBubble } from './ChatBubble';

const BAR_HEIGHTS = [8, 16, 11, 18, 7];

const TypingIndicator = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AnswerBubble>
      <Row gap="sm" isStackable>
        <Skeleton>
          <Row style={styles.bars}>
            {BAR_HEIGHTS.map((height) => (
              <View key={height} style={[styles.bar, { height }]} />
            ))}
          </Row>
        </Skeleton>
        <AppText variant="caption" color="textSecondary">
          {t('assistant.typing')}
        </AppText>
      </Row>
    </AnswerBubble>
  );
};

const useStyles = createUseStyles((colors) => ({
  bars: { gap: 3, paddingBottom: 4 },
  bar: { width: 3, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));

export default TypingIndicator;
