import { shiftDate } from '../../src/domain/dates';
import { calculateStreak, isDrooping } from '../../src/domain/streak';

const TODAY = '2027-01-08';

/** Returns a history whose days have `statuses`, the last one today. */
const createHistory = statuses => {
  const days = statuses.map((status, index) => ({
    status,
    date: shiftDate(TODAY, index + 1 - statuses.length),
  }));
  return {
    startDate: days[0].date,
    endDate: TODAY,
    entries: new Map(
      days.map(({ date, status }) => [date, { done: status === 'done' }]),
    ),
    revisions: days.map(({ date, status }) => ({
      effectiveDate: date,
      schedule: { mode: 'daily', days: [] },
      isPaused: status === 'unscheduled',
    })),
    exceptions: [],
  };
};

const getStreak = statuses => calculateStreak(createHistory(statuses), TODAY);

test.each([
  [['pending'], 0],
  [['done'], 1],
  [['done', 'done', 'pending'], 2],
  [['done', 'done', 'done'], 3],
  [['done', 'missed', 'pending'], 0],
  [['done', 'missed', 'done'], 1],
  [['done', 'unscheduled', 'unscheduled', 'done'], 2],
  [['done', 'unscheduled'], 1],
  [['done', 'missed', 'unscheduled', 'pending'], 0],
])('the streak of %j is %i', (statuses, expectedDayCount) => {
  expect(getStreak(statuses).dayCount).toBe(expectedDayCount);
});

test.each([
  [['pending'], false],
  [['unscheduled', 'pending'], false],
  [['missed', 'pending'], true],
  [['missed', 'unscheduled', 'pending'], true],
  [['missed', 'done'], false],
  [['missed', 'done', 'pending'], false],
])('isDrooping for %j is %s', (statuses, expected) => {
  expect(isDrooping(getStreak(statuses))).toBe(expected);
});
