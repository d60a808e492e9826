import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SCREEN_PADDING, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';

const ImportStepBar = ({ steps, currentStep }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const currentIndex = steps.indexOf(currentStep);
  const label = t('csvImport.stepLabel', {
    number: currentIndex + 1,
    total: steps.length,
    name: t(`csvImport.steps.${currentStep}`),
  });
  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs" style={styles.bar}>
      {steps.map((step, index) => (
        <Column key={step} isFlexible gap="xs">
          <View style={[styles.segment, index <= currentIndex && styles.reachedSegment]} />
          {!isLargeText && (
            <AppText variant="overline" color={step === currentStep ? 'accent' : 'textSecondary'}>
              {t(`csvImport.steps.${step}`)}
            </AppText>
          )}
        </Column>
      ))}
    </Row>
  );
};

const useStyles = createUseStyles((colors) => ({
  bar: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  segment: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.surfaceRaised },
  reachedSegment: { backgroundColor: colors.accentFill },
}));

export default ImportStepBar;
