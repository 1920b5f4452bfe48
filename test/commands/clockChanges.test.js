import { incrementEntryCount, toggleEntry } from '../../src/commands/entries';
import { evaluateStaleHabits } from '../../src/commands/evaluation';
import { applyHabitFromToday, pauseHabit } from '../../src/commands/habits';
import { repeatCount, TODAY, YESTERDAY } from '../support/family';
import { createHabitFixture, DAILY, WEEKDAYS } from '../support/habitFixture';

const TOMORROW = '2027-01-09';
const NEXT_YEAR = '2028-01-08';

test.each(['1970-01-02', '2027-01-05', '2027-01-11', '2037-01-08'])(
  'the habit is unchanged after a wrong date of %s is corrected',
  async wrongDate => {
    const fixture = await createHabitFixture({
      pastCounts: repeatCount(1, 5),
      todayCount: 1,
    });
    const expectedHabit = fixture.getHabit();

    fixture.setDate(wrongDate);
    fixture.setDate(TODAY);

    expect(fixture.getHabit()).toEqual(expectedHabit);
  },
);

test('an entry dated after today counts once its date arrives', async () => {
  const fixture = await createHabitFixture();
  fixture.setDate(TOMORROW);
  toggleEntry(fixture.services, fixture.habitId);
  fixture.setDate(TODAY);
  toggleEntry(fixture.services, fixture.habitId);
  expect(fixture.getHabit().currentStreak).toBe(1);

  fixture.setDate(TOMORROW);

  expect(fixture.getHabit().currentStreak).toBe(2);
});

test('an unfinished entry dated after today follows a new target', async () => {
  const fixture = await createHabitFixture({ kind: 'count', target: 6 });
  fixture.setDate(TOMORROW);
  incrementEntryCount(fixture.services, fixture.habitId, 2);
  fixture.setDate(TODAY);

  fixture.editHabit({ target: 2 });
  fixture.setDate(TOMORROW);

  expect(fixture.getPlant()).toMatchObject({
    count: 2,
    target: 2,
    dayStatus: 'done',
  });
});

test('a pause dated after today does not hide the plant', async () => {
  const fixture = await createHabitFixture();
  fixture.setDate(NEXT_YEAR);
  pauseHabit(fixture.services, fixture.habitId);

  fixture.setDate(TODAY);

  expect(fixture.getPlant().dayStatus).toBe('pending');
});

test('applyHabitFromToday applies a schedule saved while the clock was ahead', async () => {
  const fixture = await createHabitFixture();
  fixture.setDate(NEXT_YEAR);
  fixture.editHabit({ schedule: WEEKDAYS });
  fixture.setDate(TOMORROW);

  applyHabitFromToday(fixture.services, fixture.habitId);

  expect(fixture.getRevisions()).toMatchObject([
    { effectiveDate: TODAY, schedule: DAILY },
    { effectiveDate: TOMORROW, schedule: WEEKDAYS },
  ]);
});

test('saving a habit on a date before its creation adds no missed days', async () => {
  const fixture = await createHabitFixture();
  fixture.setDate('2026-01-08');

  fixture.editHabit({});
  fixture.setDate(TODAY);

  expect(fixture.getPlant().isDrooping).toBe(false);
});

test('renaming a habit while the clock is behind keeps its revisions', async () => {
  const fixture = await createHabitFixture({
    schedule: WEEKDAYS,
    pastCounts: repeatCount(1, 7),
  });
  fixture.editHabit({ schedule: DAILY });
  const expectedRevisions = fixture.getRevisions();
  fixture.setDate('2027-01-02');

  fixture.editHabit({ title: 'Floss' });

  expect(fixture.getRevisions()).toEqual(expectedRevisions);
});

test.each([
  ['09:00', 'Pacific/Honolulu', YESTERDAY],
  ['20:00', 'Asia/Tokyo', TOMORROW],
])('at %s Berlin time, a tap in %s writes %s', async (time, timeZone, date) => {
  const fixture = await createHabitFixture({ pastCounts: [0] });
  fixture.services.clock.setLocalTime(`${TODAY}T${time}`);
  fixture.services.clock.setTimeZone(timeZone);

  toggleEntry(fixture.services, fixture.habitId);

  expect(fixture.getEntries()).toMatchObject([{ date }]);
});

test.each([
  ['23-hour', '2026-03-29', '2026-03-30'],
  ['25-hour', '2026-10-25', '2026-10-26'],
])(
  'a tap in the last minute of a %s day counts for it',
  async (_name, date, nextDate) => {
    const { services, habitId, getPlant } = await createHabitFixture(
      { pastCounts: [1, 1] },
      { localTime: `${date}T23:59` },
    );
    toggleEntry(services, habitId);

    services.clock.setLocalTime(`${nextDate}T00:00`);
    evaluateStaleHabits(services);

    expect(getPlant()).toMatchObject({
      currentStreak: 3,
      dayStatus: 'pending',
    });
  },
);
