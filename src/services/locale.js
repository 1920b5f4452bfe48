import { getLocales } from 'react-native-localize';

export { uses24HourClock } from 'react-native-localize';

export const getLanguageTags = () =>
  getLocales().map(locale => locale.languageTag);
