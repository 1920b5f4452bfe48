import { resolveLocale } from '../../src/localization/languages';

describe('with no preference', () => {
  test.each([
    ['en-GB', 'en'],
    ['es-419', 'es'],
    ['fr-CA', 'fr'],
    ['de-AT', 'de'],
    ['pt-BR', 'pt'],
    ['tr-TR', 'tr'],
  ])('a device in %s gets %s', (languageTag, language) => {
    expect(resolveLocale(null, [languageTag])).toEqual({
      language,
      languageTag,
    });
  });

  test('the first supported device language is chosen', () => {
    expect(resolveLocale(null, ['nl-BE', 'fr-BE', 'en-US']).language).toBe(
      'fr',
    );
  });

  test.each([[['ja-JP']], [[]]])(
    'the device languages %j fall back to English',
    languageTags => {
      expect(resolveLocale(null, languageTags).language).toBe('en');
    },
  );
});

describe('a preference', () => {
  test('overrides the device language for text and dates', () => {
    expect(resolveLocale('tr', ['de-DE'])).toEqual({
      language: 'tr',
      languageTag: expect.stringMatching(/^tr\b/),
    });
  });

  test("takes the device's region for that language", () => {
    expect(resolveLocale('en', ['de-DE', 'en-GB']).languageTag).toBe('en-GB');
  });

  test.each([
    ['es', 'en-US', 'es-US'],
    ['en', 'zh-Hant-TW', 'en-TW'],
    ['de', 'fr', 'de'],
  ])(
    'of %s on a device in %s keeps the region: %s',
    (preference, deviceTag, expectedTag) => {
      expect(resolveLocale(preference, [deviceTag]).languageTag).toBe(
        expectedTag,
      );
    },
  );
});
