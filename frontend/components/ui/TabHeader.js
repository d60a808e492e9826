import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from './AppText';
import HeaderBar from './HeaderBar';
import Logo from './Logo';

const MIN_WIDTH_WITH_LOGO = 350;

/** The header of a tab's first screen. `children` are its IconButtons. */
const TabHeader = ({ title, hasLogo = false, children }) => {
  const { width } = useWindowDimensions();
  return (
    <HeaderBar>
      {hasLogo && width >= MIN_WIDTH_WITH_LOGO && <Logo size={32} />}
      <AppText variant="display" role="heading" maxFontScale={1.15} style={styles.title}>
        {title}
      </AppText>
      {children}
    </HeaderBar>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
});

export default TabHeader;
