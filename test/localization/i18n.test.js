import i18n from '../../src/localization/i18n';

test.each([
  ['en', 0, '0 habits'],
  ['en', 1, '1 habit'],
  ['de', 1, '1 Gewohnheit'],
  ['de', 2, '2 Gewohnheiten'],
  ['es', 1, '1 hábito'],
  ['es', 2, '2 hábitos'],
  ['es', 1_000_000, '1000000 de hábitos'],
  ['fr', 0, '0 habitude'],
  ['fr', 2, '2 habitudes'],
  ['pt', 0, '0 hábitos'],
  ['pt', 1, '1 hábito'],
  ['tr', 2, '2 alışkanlık'],
])('%s pluralises the count %i as "%s"', (language, count, expected) => {
  const t = i18n.getFixedT(language);

  expect(t('children.habitCount', { count })).toBe(expected);
});

describe.each(['<b>&"', '$t(common.save)', '$&', '{{name}}', '{{title}}'])(
  'the user text %s',
  text => {
    test('stays literal as the first value of a message', () => {
      expect(
        i18n.t('reminders.bodyWithName', { name: text, title: 'Read' }),
      ).toBe(`${text}, time to water your 'Read' plant!`);
    });

    test('stays literal as the last value of a message', () => {
      expect(
        i18n.t('reminders.bodyWithName', { name: 'Ada', title: text }),
      ).toBe(`Ada, time to water your '${text}' plant!`);
    });
  },
);
