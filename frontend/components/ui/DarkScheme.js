import { useMemo } from 'react';
import { COLORS } from '../../theme/colors';
import { ThemeContext, useTheme } from '../../theme/useTheme';

/** Gives `children` the dark colours in both themes, for content that lies on artwork. */
const DarkScheme = ({ children }) => {
  const theme = useTheme();
  const darkTheme = useMemo(() => ({ ...theme, scheme: 'dark', colors: COLORS.dark }), [theme]);
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
};

export default DarkScheme;
