import * as locale from '../../src/services/locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
  uses24HourClock: () => true,
}));

test('returns the language tags in order of preference', () => {
  expect(locale.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});

test('returns the clock format', () => {
  expect(locale.uses24HourClock()).toBe(true);
});
