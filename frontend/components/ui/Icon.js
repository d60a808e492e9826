import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme';

/** Decoration only: the control or text beside an icon carries its meaning. */
const Icon = ({ name, size = 22, color = 'textPrimary' }) => {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;
