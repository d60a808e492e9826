import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';

/** A titled block. `action` holds the props of a text Button beside the title. */
const Section = ({ title, action, accessory, children }) => (
  <Column gap={action ? undefined : 'sm'}>
    <View style={styles.header}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {action ? <Button variant="text" align="left" isCompact {...action} /> : accessory}
    </View>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export default Section;
