// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import { FALLBACK_LANGUAGE } from './languages';
import pt from './pt.json';
import tr from './tr.json';

i18n.use(initReactI18next).init({
  resources: {
    de: { translation: de },
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    pt: { translation: pt },
    tr: { translation: tr },
  },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  // React Native renders no HTML, so escaping would alter the users' text.
  interpolation: { escapeValue: false },
});

export default i18n;
