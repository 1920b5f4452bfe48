import { isOnSchedule } from '../../src/domain/schedule';

const DATES = {
  Sun: '2027-01-03',
  Mon: '2027-01-04',
  Tue: '2027-01-05',
  Wed: '2027-01-06',
  Thu: '2027-01-07',
  Fri: '2027-01-08',
  Sat: '2027-01-09',
};

test.each([
  ['daily', [], ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']],
  ['weekdays', [], ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']],
  ['weekdays', [0], ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']],
  ['custom', [0], ['Sun']],
  ['custom', [1, 3, 6], ['Mon', 'Wed', 'Sat']],
])('mode %s with days %j schedules %j', (mode, days, expectedDayNames) => {
  const dayNames = Object.keys(DATES).filter(dayName =>
    isOnSchedule({ mode, days }, DATES[dayName]),
  );

  expect(dayNames).toEqual(expectedDayNames);
});
