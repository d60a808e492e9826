import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import Column from '../ui/Column';
import Row from '../ui/Row';

/** Fields of equal width side by side, or stacked at large text. */
const FieldRow = ({ children }) => (
  <Row isStackable style={styles.row}>
    {Children.map(children, (child) => (
      <Column isFlexible>{child}</Column>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', rowGap: SPACING.lg },
});

export default FieldRow;
