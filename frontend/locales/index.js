import { DEFAULT_LANGUAGE } from '@estruendo/common/languages';
import i18n from 'i18next';
import lowerFirst from 'lodash/lowerFirst';
import { initReactI18next } from 'react-i18next';
import en from './en';
import es from './es';

// Texts go into Text components, never into HTML, so they need no escaping.
i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {},
  interpolation: { escapeValue: false },
});

// `{{date, lowerFirst}}` is for a value in the middle of a sentence.
i18n.services.formatter.add('lowerFirst', (value) => lowerFirst(value));

// A language's files merge into one tree, so each feature adds its own `errors` and `fieldErrors`.
for (const [language, files] of Object.entries({ es, en })) {
  files.forEach((texts) => i18n.addResourceBundle(language, 'translation', texts, true));
}

export default i18n;
