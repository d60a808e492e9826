import { MAX_SONG_COUNT, MIN_SONG_COUNT } from '@estruendo/common/schemas/setlist';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONTS, SPACING } from '../../theme';
import AppTextInput from '../ui/AppTextInput';
import Field, { FieldFrame } from '../ui/Field';
import IconButton from '../ui/IconButton';

/** A stepper whose number can also be typed, so `value` is text. */
const SongCountField = ({ value, error, onChange }) => {
  const { t } = useTranslation();
  const label = t('setlistGenerator.songCount');
  const songCount = parseInt(value, 10) || 0;
  const changeSongCount = (step) =>
    onChange(`${Math.min(Math.max(songCount + step, MIN_SONG_COUNT), MAX_SONG_COUNT)}`);

  return (
    <Field
      label={label}
      error={error}
      hint={t('setlistGenerator.songCountHint', { min: MIN_SONG_COUNT, max: MAX_SONG_COUNT })}
    >
      <FieldFrame hasError={Boolean(error)} style={styles.frame}>
        <IconButton
          isScalable
          icon="remove"
          label={t('setlistGenerator.decrease')}
          isDisabled={songCount <= MIN_SONG_COUNT}
          onPress={() => changeSongCount(-1)}
        />
        <AppTextInput
          label={label}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          isScalable
          icon="add"
          label={t('setlistGenerator.increase')}
          isDisabled={songCount >= MAX_SONG_COUNT}
          onPress={() => changeSongCount(1)}
        />
      </FieldFrame>
    </Field>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.xs },
  input: {
    paddingVertical: SPACING.xs,
    fontFamily: FONTS.condensedBold,
    fontSize: 24,
    textAlign: 'center',
  },
});

export default SongCountField;
