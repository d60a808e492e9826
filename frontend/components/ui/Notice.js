import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FONTS, RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

/** An announced, inline message. `color` tints its icon or bar; `action` is a text Button's props. */
const Notice = ({ icon, color = 'warning', title, message, action }) => {
  const styles = useStyles();
  const { colors, isLargeText, isExtraLargeText } = useTheme();
  useAnnouncement(useIsFocused() && [title, message].filter(Boolean).join('. '));
  return (
    <Row
      isStackable
      gap="sm"
      style={[
        styles.notice,
        isLargeText && [styles.colorBar, { borderColor: colors[color] }],
        isExtraLargeText && styles.wide,
      ]}
    >
      {!isLargeText && <Icon name={icon} size={20} color={color} />}
      <Column isFlexible>
        <View accessible role="alert" style={styles.text}>
          <AppText variant="caption">
            {Boolean(title) && (
              <AppText variant="caption" style={styles.title}>
                {message ? `${title}. ` : title}
              </AppText>
            )}
            {message}
          </AppText>
        </View>
      </Column>
      {action && (
        <Button
          variant="text"
          align="left"
          isCompact
          style={isLargeText && styles.stackedAction}
          {...action}
        />
      )}
    </Row>
  );
};

const useStyles = createUseStyles((colors) => ({
  notice: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
  colorBar: { borderLeftWidth: SPACING.xs, paddingLeft: SPACING.sm },
  wide: { marginHorizontal: -SPACING.md },
  stackedAction: { alignSelf: 'flex-start', marginTop: -SPACING.lg, marginBottom: SPACING.xs },
  text: { paddingVertical: SPACING.md },
  title: { fontFamily: FONTS.bold },
}));

export default Notice;
