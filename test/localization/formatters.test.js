import { createFormatters } from '../../src/localization/formatters';

// ICU versions differ in which no-break space they use.
const normalizeSpaces = text => text.replace(/\s/g, ' ');

describe('dates', () => {
  test.each([
    ['en-US', 'Friday, January 8'],
    ['es-ES', 'viernes, 8 de enero'],
    ['fr-FR', 'vendredi 8 janvier'],
    ['de-DE', 'Freitag, 8. Januar'],
    ['pt-BR', 'sexta-feira, 8 de janeiro'],
    ['tr-TR', '8 Ocak Cuma'],
  ])('%s writes 2027-01-08 as "%s"', (languageTag, expected) => {
    const { formatDate } = createFormatters(languageTag, true);

    expect(formatDate('2027-01-08', 'long')).toBe(expected);
  });

  test.each([
    ['2027-01-08', 'Jan 8'],
    ['2027-02-01', 'Jan 8 – Feb 1'],
  ])('the range from 2027-01-08 to %s is "%s"', (endDate, expected) => {
    const { formatDateRange } = createFormatters('en-US', false);

    expect(formatDateRange('2027-01-08', endDate, 'short')).toBe(expected);
  });
});

describe('weekdays', () => {
  test('weekday 0 is Sunday', () => {
    expect(createFormatters('de-DE', true).formatWeekday(0, 'weekday')).toBe(
      'Sonntag',
    );
  });

  test.each(['en-US', 'es-MX', 'fr-CA', 'pt-BR'])(
    'the week starts on Sunday in %s',
    languageTag => {
      const { weekdays } = createFormatters(languageTag, true);

      expect(weekdays).toEqual([0, 1, 2, 3, 4, 5, 6]);
    },
  );

  test.each(['en-GB', 'es-ES', 'fr-FR', 'de-DE', 'tr-TR'])(
    'the week starts on Monday in %s',
    languageTag => {
      const { weekdays } = createFormatters(languageTag, true);

      expect(weekdays).toEqual([1, 2, 3, 4, 5, 6, 0]);
    },
  );
});

describe('times', () => {
  test('the 24-hour setting overrides the custom of the region', () => {
    expect(createFormatters('en-US', true).formatTime('19:30')).toBe('19:30');
  });

  test.each([
    ['00:05', '12:05 AM'],
    ['07:30', '7:30 AM'],
    ['19:30', '7:30 PM'],
  ])('the 12-hour clock writes %s as %s', (time, expected) => {
    const { formatTime } = createFormatters('en-US', false);

    expect(normalizeSpaces(formatTime(time))).toBe(expected);
  });

  test.each(['en-US', 'en-GB', 'es'])(
    'the 12-hour clock numbers the noon hour 12 in %s',
    languageTag => {
      const { formatTime } = createFormatters(languageTag, false);

      expect(formatTime('12:30')).toContain('12:30');
    },
  );
});

describe('numbers', () => {
  test.each([
    ['en-US', '4.3'],
    ['de-DE', '4,3'],
  ])('%s rounds 30 / 7 to %s', (languageTag, expected) => {
    expect(createFormatters(languageTag, true).formatNumber(30 / 7)).toBe(
      expected,
    );
  });

  test.each([
    ['en-US', '67%'],
    ['fr-FR', '67 %'],
    ['tr-TR', '%67'],
  ])(
    '%s positions the percent sign by its own rule',
    (languageTag, expected) => {
      const { formatPercent } = createFormatters(languageTag, true);

      expect(normalizeSpaces(formatPercent(67))).toBe(expected);
    },
  );
});
