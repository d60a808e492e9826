import { useTranslation } from 'react-i18next';
import { RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

const COUNT_COLORS = { created: 'success', existing: 'textPrimary', problems: 'danger' };

/** Shows the size of each of the preview's `groups`, and selects the one that is listed. */
const ImportGroupTabs = ({ groups, value, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Row isStackable role="tablist" gap="sm">
      {Object.entries(groups).map(([name, { length: count }]) => {
        const title = t(`csvImport.preview.${name}.tab`, { count });
        return (
          <Column key={name} isFlexible>
            <Touchable
              role="tab"
              label={`${count} ${title}`}
              aria-selected={name === value}
              onPress={() => onChange(name)}
              style={[
                styles.tab,
                isLargeText && styles.inlineTab,
                name === value && styles.selectedTab,
              ]}
            >
              <AppText variant="headline" color={count > 0 ? COUNT_COLORS[name] : 'textSecondary'}>
                {count}
              </AppText>
              <AppText variant="label">{title}</AppText>
            </Touchable>
          </Column>
        );
      })}
    </Row>
  );
};

const useStyles = createUseStyles((colors) => ({
  tab: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  inlineTab: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  selectedTab: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
}));

export default ImportGroupTabs;
