import { useLiveQuery } from '../hooks/useLiveQuery';
import { getSettings } from '../queries/settings';
import AppearanceProvider from './AppearanceProvider';
import LocaleProvider from './LocaleProvider';

/** Applies the stored appearance and language. */
const PreferencesProvider = ({ children }) => {
  const settings = useLiveQuery(getSettings);
  return (
    <AppearanceProvider preference={settings?.appearance}>
      <LocaleProvider preference={settings?.language}>
        {children}
      </LocaleProvider>
    </AppearanceProvider>
  );
};

export default PreferencesProvider;
