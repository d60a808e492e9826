import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/catalogueText';
import { formatInstant } from '../../utils/dates';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';

const REASON_COLORS = { offensive: 'danger', incorrect: 'warning' };

const AiReportCard = ({ report, onDismiss }) => {
  const { t } = useTranslation();
  const { kind, reason, text, createdAt } = report;
  const time = joinDetails(formatInstant(createdAt, 'shortDate'), formatInstant(createdAt, 'time'));
  return (
    <Card style={styles.card}>
      <Row isStackable gap="xs" style={styles.line}>
        <AppText variant="overline" color="accent">
          {t(`editor.reports.kinds.${kind}`)}
        </AppText>
        {reason && (
          <Badge title={t(`editor.reports.reasons.${reason}`)} color={REASON_COLORS[reason]} />
        )}
      </Row>
      <AppText selectable>{text}</AppText>
      <Row isStackable style={styles.line}>
        <AppText variant="caption" color="textSecondary">
          {time}
        </AppText>
        <Button
          variant="subtle"
          isCompact
          title={t('editor.reports.dismiss')}
          label={t('editor.reports.dismissLabel', { time })}
          onPress={onDismiss}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  line: { justifyContent: 'space-between' },
});

export default AiReportCard;
