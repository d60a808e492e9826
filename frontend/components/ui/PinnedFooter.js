import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING, createUseStyles } from '../../theme';

/** A screen's main buttons, below its scrolling body. */
const PinnedFooter = ({ children }) => <View style={useStyles().footer}>{children}</View>;

const useStyles = createUseStyles((colors) => ({
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.surfaceRaised,
  },
}));

export default PinnedFooter;
