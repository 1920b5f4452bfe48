// The random input of one step of the walk. A share of it is invalid.
import fc from 'fast-check';
import { selectChildren } from '../../src/db/children';
import { selectChildHabits } from '../../src/db/habits';
import { getDefaultAvatar } from '../../src/domain/avatars';
import { shiftDate } from '../../src/domain/dates';
import { MILESTONE_DAYS } from '../../src/domain/growth';
import { ALL_WEEKDAYS } from '../../src/domain/schedule';
import { getScheduleExceptions } from '../../src/queries/scheduleExceptions';
import { getToday } from '../../src/queries/today';
import { createHabitDraft, PIN } from '../support/family';

/** Generates `rareValue` once in ten times. */
const withRareValue = (arbitrary, rareValue) =>
  fc.option(arbitrary, { nil: rareValue, freq: 10 });

const textArbitrary = withRareValue(fc.constantFrom('Zoë', "'%' 🌱"), ' ');

const habitArbitrary = fc
  .record({
    title: textArbitrary,
    kind: fc.constantFrom('check', 'count'),
    target: withRareValue(fc.integer({ min: 1, max: 4 }), 0),
    schedule: fc.record({
      mode: fc.constantFrom('daily', 'weekdays', 'custom'),
      days: fc.subarray(ALL_WEEKDAYS),
    }),
    reminderTime: fc.constantFrom(null, '19:00'),
  })
  .map(createHabitDraft);

export const inputArbitrary = fc.record({
  rowIndex: withRareValue(fc.nat(999), null),
  text: textArbitrary,
  habit: habitArbitrary,
  count: fc.integer({ min: -1, max: 8 }),
  dayOffset: fc.integer({ min: -16, max: 3 }),
  repeatWeeks: fc.constantFrom(0, 1, 2),
  milestoneDay: fc.constantFrom(...MILESTONE_DAYS),
  pin: withRareValue(fc.constantFrom(PIN, '9876'), '12'),
  isForAllChildren: withRareValue(fc.constant(false), true),
});

/** Adds the stored ids that `rowIndex` selects; null selects unknown ids. */
export const resolveInput = ({ database, clock }, input) => {
  const { rowIndex, isForAllChildren } = input;
  const selectId = (rows, offset = 0) =>
    rowIndex === null || rows.length === 0
      ? 'unknown-id'
      : rows[(rowIndex + offset) % rows.length].id;

  const today = getToday(clock);
  const children = selectChildren(database);
  const childId = selectId(children);
  const habits = selectChildHabits(database, childId);
  const startDate = shiftDate(today, input.dayOffset);
  return {
    ...input,
    childId,
    childIds: isForAllChildren ? children.map(({ id }) => id) : [childId],
    habitId: selectId(habits),
    otherHabitId: selectId(habits, 1),
    exceptionId: selectId(getScheduleExceptions(database, today)),
    yesterday: shiftDate(today, -1),
    child: { name: input.text, ...getDefaultAvatar(children) },
    exception: {
      childId: isForAllChildren ? null : childId,
      reason: 'holiday',
      startDate,
      endDate: shiftDate(startDate, input.count),
      repeatWeeks: input.repeatWeeks,
    },
  };
};
