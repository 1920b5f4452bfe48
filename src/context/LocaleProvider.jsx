import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { useAppState } from '../hooks/useAppState';
import { createFormatters } from '../localization/formatters';
import i18n from '../localization/i18n';
import { resolveLocale } from '../localization/languages';
import { useServices } from './ServicesContext';

const LocaleContext = createContext(null);

/** Returns the language, the clock format and their formatters. */
export const useLocale = () => useContext(LocaleContext);

const LocaleProvider = ({ preference, children }) => {
  const { locale } = useServices();
  // The device's settings are read again on return from the background.
  useAppState();
  const { language, languageTag } = resolveLocale(
    preference,
    locale.getLanguageTags(),
  );
  const is24Hour = locale.uses24HourClock();

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  const value = useMemo(
    () => ({
      language,
      languageTag,
      is24Hour,
      ...createFormatters(languageTag, is24Hour),
    }),
    [language, languageTag, is24Hour],
  );

  return <LocaleContext value={value}>{children}</LocaleContext>;
};

export default LocaleProvider;
