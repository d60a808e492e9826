import { useTheme } from '../../theme';
import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow with a check mark. Its role is `radio`, or `checkbox` where several can be chosen. */
const OptionRow = ({ isSelected, role = 'radio', ...props }) => {
  const { iconScale, isExtraLargeText } = useTheme();
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      isStacked={isExtraLargeText}
      color={isSelected ? 'accent' : 'textPrimary'}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={isExtraLargeText ? 44 : 24 * iconScale}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      }
      {...props}
    />
  );
};

export default OptionRow;
