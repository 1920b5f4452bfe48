/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  tr: 'Türkçe',
};

export const FALLBACK_LANGUAGE = 'en';

const getLanguage = languageTag => languageTag.split('-')[0];

const getRegionSuffix = (languageTag = '') =>
  languageTag.match(/-([A-Z]{2}|\d{3})\b/)?.[0] ?? '';

/**
 * Returns the `language` of the app's text, which is `preference` or else the
 * device's first supported one, and the `languageTag` for dates and numbers.
 */
export const resolveLocale = (preference, deviceLanguageTags) => {
  const language =
    preference ??
    deviceLanguageTags.map(getLanguage).find(code => code in LANGUAGE_NAMES) ??
    FALLBACK_LANGUAGE;
  const languageTag =
    deviceLanguageTags.find(tag => getLanguage(tag) === language) ??
    language + getRegionSuffix(deviceLanguageTags[0]);
  return { language, languageTag };
};
