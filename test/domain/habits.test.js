import {
  getHabitStatus,
  groupByRoutine,
  hasRoutines,
  normalizeHabit,
  sortByRoutine,
} from '../../src/domain/habits';
import { createHabitDraft } from '../support/family';

test.each([
  [false, null, 'active'],
  [false, '2027-01-08', 'graduated'],
  [true, null, 'paused'],
  [true, '2027-01-08', 'paused'],
])(
  'isPaused %s with graduatedAt %s is %s',
  (isPaused, graduatedAt, expected) => {
    expect(getHabitStatus({ isPaused, graduatedAt })).toBe(expected);
  },
);

describe('normalizeHabit', () => {
  const waterInterval = { everyHours: 2, start: '08:00', end: '18:00' };
  const normalizeFields = fields => normalizeHabit(createHabitDraft(fields));

  test.each([
    ['check', { target: 1, unit: null }],
    ['count', { target: 5, unit: 'pages' }],
  ])('gives a %s habit of 5 pages %j', (kind, expectedFields) => {
    expect(normalizeFields({ kind, target: 5, unit: 'pages' })).toMatchObject(
      expectedFields,
    );
  });

  test('sorts custom days and removes duplicates', () => {
    const schedule = { mode: 'custom', days: [5, 0, 5, 3] };

    expect(normalizeFields({ schedule }).schedule.days).toEqual([0, 3, 5]);
  });

  test.each(['daily', 'weekdays'])('clears the days of mode %s', mode => {
    const schedule = { mode, days: [1] };

    expect(normalizeFields({ schedule }).schedule.days).toEqual([]);
  });

  test.each([
    [true, waterInterval],
    [false, null],
  ])('with isWater %s returns waterInterval %j', (isWater, expected) => {
    const habit = normalizeFields({ isWater, waterInterval });

    expect(habit.waterInterval).toEqual(expected);
  });

  test('omits a field that is not editable', () => {
    expect(normalizeFields({ bestStreak: 9 })).not.toHaveProperty('bestStreak');
  });
});

describe('routines', () => {
  const water = { title: 'Water', routine: 'anytime' };
  const story = { title: 'Story', routine: 'evening' };
  const teeth = { title: 'Teeth', routine: 'morning' };
  const bath = { title: 'Bath', routine: 'evening' };
  const habits = [water, story, teeth, bath];

  test('groupByRoutine lists the non-empty groups in the order of the day', () => {
    expect(groupByRoutine(habits)).toEqual([
      { routine: 'morning', habits: [teeth] },
      { routine: 'evening', habits: [story, bath] },
      { routine: 'anytime', habits: [water] },
    ]);
  });

  test('sortByRoutine keeps the order within a routine', () => {
    expect(sortByRoutine(habits)).toEqual([teeth, story, bath, water]);
  });

  test('hasRoutines needs a routine other than anytime', () => {
    expect(hasRoutines([water])).toBe(false);
    expect(hasRoutines([water, story])).toBe(true);
  });
});
