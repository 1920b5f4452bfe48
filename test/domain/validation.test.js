import { createHabitDraft } from '../../dev/scenarios/seed';
import {
  validateChild,
  validateHabit,
  validateNewHabit,
} from '../../src/domain/validation';

const INVALID = { code: 'invalid' };

describe('validateChild', () => {
  const CHILD = { name: 'Ada', avatarColor: 'teal', avatarAnimal: 'owl' };

  test.each([
    ['one letter', 'A'],
    ['20 letters', 'a'.repeat(20)],
    ['20 letters between spaces', `  ${'a'.repeat(20)}  `],
    ['20 emoji of two UTF-16 units each', '🌱'.repeat(20)],
    ['Arabic letters', 'ليلى'],
    ['Chinese characters', '小明'],
  ])('accepts a name of %s', (_description, name) => {
    expect(validateChild({ ...CHILD, name })).toEqual({});
  });

  test.each([
    ['no characters', ''],
    ['spaces', '   '],
    ['a tab and a line break', '\t\n'],
    ['no-break and ideographic spaces', '\u00A0\u3000'],
    ['a zero-width space', '\u200B'],
  ])('treats a name of %s as empty', (_description, name) => {
    expect(validateChild({ ...CHILD, name })).toEqual({
      name: { code: 'nameRequired' },
    });
  });

  test.each(['a', '🌱'])('rejects a name of 21 times %s', character => {
    expect(validateChild({ ...CHILD, name: character.repeat(21) })).toEqual({
      name: { code: 'tooLong', max: 20 },
    });
  });

  test.each(['avatarColor', 'avatarAnimal'])('rejects an unknown %s', field => {
    expect(validateChild({ ...CHILD, [field]: 'unknown' })).toEqual({
      [field]: INVALID,
    });
  });
});

describe('validateHabit', () => {
  const validateFields = fields => validateHabit(createHabitDraft(fields));

  const validateInterval = (fields, isWater = true) =>
    validateFields({
      isWater,
      waterInterval: { everyHours: 2, start: '09:00', end: '17:00', ...fields },
    });

  test.each([
    { title: 'A' },
    { title: '🌱'.repeat(40) },
    { kind: 'count', target: 1, unit: 'glasses' },
    { kind: 'count', target: 50, unit: 'minutes' },
    { kind: 'check', target: 0, unit: null },
    { schedule: { mode: 'weekdays', days: [] } },
    { schedule: { mode: 'custom', days: [0, 6] } },
    { reminderTime: '00:00' },
    { reminderTime: '23:59' },
  ])('accepts %j', fields => {
    expect(validateFields(fields)).toEqual({});
  });

  test.each([
    [{ title: '  ' }, 'title', { code: 'titleRequired' }],
    [{ title: 'a'.repeat(41) }, 'title', { code: 'tooLong', max: 40 }],
    [{ species: 'cactus' }, 'species', INVALID],
    [{ routine: 'night' }, 'routine', INVALID],
    [{ kind: 'timer' }, 'kind', INVALID],
    [{ kind: 'count', target: 0 }, 'target', INVALID],
    [{ kind: 'count', target: 51 }, 'target', INVALID],
    [{ kind: 'count', target: 2.5 }, 'target', INVALID],
    [{ kind: 'count', unit: null }, 'unit', INVALID],
    [{ schedule: { mode: 'monthly', days: [] } }, 'schedule.mode', INVALID],
    [{ schedule: { mode: 'custom', days: [7] } }, 'schedule.days', INVALID],
    [
      { schedule: { mode: 'custom', days: [] } },
      'schedule.days',
      { code: 'noDays' },
    ],
    [{ reminderTime: '24:00' }, 'reminderTime', INVALID],
    [{ reminderTime: '7:30' }, 'reminderTime', INVALID],
  ])('rejects %j at %s', (fields, fieldName, expectedError) => {
    expect(validateFields(fields)).toEqual({ [fieldName]: expectedError });
  });

  test('reports every invalid field at once', () => {
    const errors = validateFields({ title: '', kind: 'count', target: 0 });

    expect(Object.keys(errors)).toEqual(['title', 'target']);
  });

  test.each([{ everyHours: 1 }, { everyHours: 4 }, { end: '09:01' }])(
    'accepts a water interval with %j',
    fields => {
      expect(validateInterval(fields)).toEqual({});
    },
  );

  test.each([
    [{ everyHours: 0 }, 'invalid'],
    [{ everyHours: 5 }, 'invalid'],
    [{ end: '09:00' }, 'endBeforeStart'],
    [{ end: '08:59' }, 'endBeforeStart'],
  ])('rejects a water interval with %j as %s', (fields, code) => {
    expect(validateInterval(fields)).toEqual({ waterInterval: { code } });
  });

  test('ignores the interval of a habit without the water flag', () => {
    expect(validateInterval({ end: '08:00' }, false)).toEqual({});
  });
});

test('validateNewHabit requires at least one child', () => {
  expect(validateNewHabit(createHabitDraft({ childIds: [] }))).toEqual({
    childIds: { code: 'noChildren' },
  });
});
