import { StyleSheet } from 'react-native';
import { MIN_HEIGHTS } from '../../theme';
import AppText from './AppText';
import BackButton from './BackButton';
import HeaderBar from './HeaderBar';
import Row from './Row';

/** The header of a pushed screen. `children` are its IconButtons. */
const StackHeader = ({ title, isClose, children }) => (
  <HeaderBar>
    <BackButton isClose={isClose} />
    <AppText
      variant="section"
      role={title ? 'heading' : undefined}
      align="center"
      maxFontScale={1.25}
      style={styles.title}
    >
      {title}
    </AppText>
    <Row gap="sm" style={styles.actions}>
      {children}
    </Row>
  </HeaderBar>
);

const styles = StyleSheet.create({
  title: { flex: 1 },
  actions: { minWidth: MIN_HEIGHTS.touchTarget },
});

export default StackHeader;
