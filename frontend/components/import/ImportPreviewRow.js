import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { formatProblem, formatRowLocation } from '../../utils/editor/importProblems';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import RowText from '../ui/RowText';

/** `item` is an entry of the `errors` or `rows` of importRecords. */
const ImportPreviewRow = ({ item }) => (
  <Card accessible style={styles.card}>
    <AppText variant="overline" color={item.code ? 'danger' : 'accent'}>
      {formatRowLocation(item)}
    </AppText>
    {item.code ? (
      <AppText>{formatProblem(item)}</AppText>
    ) : (
      <RowText title={item.label} detail={item.detail} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 2, marginTop: SPACING.sm, paddingVertical: SPACING.md },
});

export default memo(ImportPreviewRow);
