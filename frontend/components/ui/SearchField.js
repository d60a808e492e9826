import { MAX_SEARCH_TEXT_LENGTH } from '@estruendo/common/limits';
import { useTranslation } from 'react-i18next';
import { RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

const SearchField = ({ label, value, onChangeText, ...props }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { iconScale, isLargeText, isExtraLargeText } = useTheme();
  return (
    <Row gap="sm" style={styles.field}>
      {!isExtraLargeText && <Icon name="search" size={22 * iconScale} color="textSecondary" />}
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={isLargeText ? t('actions.search') : label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('actions.clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
};

const useStyles = createUseStyles((colors) => ({
  field: {
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
}));

export default SearchField;
