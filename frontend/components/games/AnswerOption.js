import { OPTION_LETTERS } from '@estruendo/common/trivia';
import { View } from 'react-native';
import { RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowText from '../ui/RowText';
import Touchable from '../ui/Touchable';

/** One option of a question. `mark` is `{ icon, color }` for an option that is highlighted. */
const AnswerOption = ({ index, text, mark, ...props }) => {
  const styles = useStyles();
  const { colors, iconScale, isLargeText, isExtraLargeText } = useTheme();
  const markSize = 24 * iconScale;
  return (
    <Touchable
      label={text}
      style={[styles.option, mark && { borderColor: colors[mark.color] }]}
      {...props}
    >
      <Row isStackable={isExtraLargeText} gap={isLargeText ? 'xs' : 'md'}>
        {!isLargeText && (
          <View style={styles.letter}>
            <AppText variant="button">{OPTION_LETTERS[index]}</AppText>
          </View>
        )}
        <RowText title={text} />
        {/* The width is reserved so that the text does not wrap again when the mark appears. */}
        <View style={{ minWidth: markSize }}>
          {mark && <Icon name={mark.icon} color={mark.color} size={markSize} />}
        </View>
      </Row>
    </Touchable>
  );
};

const useStyles = createUseStyles((colors) => ({
  option: {
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 34,
    minHeight: 34,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));

export default AnswerOption;
