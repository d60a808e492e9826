import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';

const CELL_PADDING = SPACING.md / 2;

/** Two equal columns, or one at large text. */
const Grid = ({ children }) => {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: isLargeText ? '100%' : '50%' }]}>{child}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});

export default Grid;
