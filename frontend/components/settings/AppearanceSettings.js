import { LANGUAGES } from '@estruendo/common/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { THEMES } from '../../store/preferencesSlice';
import { SPACING, useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import OptionSheet from '../ui/OptionSheet';
import Row from '../ui/Row';
import SettingsGroup from './SettingsGroup';

const ThemeRow = () => {
  const { t } = useTranslation();
  const [selectedTheme, setTheme] = usePreference('theme');
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.themeRow}>
      <AppText variant="title">{t('settings.theme')}</AppText>
      <ChipRow>
        {THEMES.map((theme) => (
          <Chip
            key={theme}
            role="radio"
            title={t(`settings.themes.${theme}`)}
            isSelected={theme === selectedTheme}
            onPress={() => setTheme(theme)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

const LanguageRow = () => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [language, setLanguage] = usePreference('language');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.language');
  const languageName = t('settings.languageName');
  const trailing = (
    <Row gap="sm">
      <AppText variant="caption" color="textSecondary">
        {languageName}
      </AppText>
      <Icon name="chevron-forward" size={20} color="textSecondary" />
    </Row>
  );

  return (
    <>
      <ListRow
        title={title}
        label={`${title}, ${languageName}`}
        onPress={() => setIsOpen(true)}
        {...(isLargeText ? { detail: languageName } : { trailing })}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={LANGUAGES.map((value) => ({
            value,
            title: t('settings.languageName', { lng: value }),
          }))}
          value={language}
          onChange={setLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const AppearanceSettings = () => {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('settings.appearance')}>
      <ThemeRow />
      <LanguageRow />
    </SettingsGroup>
  );
};

const styles = StyleSheet.create({
  themeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
});

export default AppearanceSettings;
