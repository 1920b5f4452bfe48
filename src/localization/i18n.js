// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import de from './de.json';
import en from './en.json';
import { FALLBACK_LANGUAGE } from './languages';

i18n.use(initReactI18next).init({
  resources: {
    de: { translation: de },
    en: { translation: en },
  },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  // React Native renders no HTML, so escaping would alter the users' text.
  interpolation: { escapeValue: false },
});

export default i18n;
