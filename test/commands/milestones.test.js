import { setYesterdayCount, toggleEntry } from '../../src/commands/entries';
import { pauseHabit } from '../../src/commands/habits';
import { dismissMilestone } from '../../src/commands/milestones';
import { getPendingMilestone } from '../../src/queries/garden';
import { createFamily, repeatCount, TODAY, YESTERDAY } from '../support/family';
import { createHabitFixture } from '../support/habitFixture';

const completeStreak = async dayCount => {
  const fixture = await createHabitFixture({
    pastCounts: repeatCount(1, dayCount - 1),
  });
  toggleEntry(fixture.services, fixture.habitId);
  return fixture;
};

const completeYesterday = ({ services, habitId }) =>
  setYesterdayCount(services, { habitId, date: YESTERDAY, count: 1 });

const getNextCeremony = ({ services, childId }) =>
  getPendingMilestone(services.database, childId);

test.each([7, 14, 22])('streak %i creates a pending milestone', async day => {
  const fixture = await completeStreak(day);

  expect(getNextCeremony(fixture)).toMatchObject({ day });
});

test('undoing today keeps the milestone', async () => {
  const fixture = await completeStreak(7);

  toggleEntry(fixture.services, fixture.habitId);

  expect(fixture.getMilestoneDays()).toEqual([7]);
});

test('a second streak of 7 has no ceremony', async () => {
  const fixture = await createHabitFixture({
    pastCounts: [...repeatCount(1, 7), 0, ...repeatCount(1, 6)],
  });

  toggleEntry(fixture.services, fixture.habitId);

  expect(getNextCeremony(fixture)).toBeNull();
});

test('a streak that passes from 6 to 8 creates the milestone of day 7', async () => {
  const fixture = await createHabitFixture({
    pastCounts: [...repeatCount(1, 6), 0],
    todayCount: 1,
  });

  completeYesterday(fixture);

  expect(fixture.getMilestoneDays()).toEqual([7]);
});

describe('with days 7 and 14 pending for one habit', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await completeStreak(7);
    for (let day = 8; day <= 14; day += 1) {
      fixture.services.clock.advanceDays(1);
      toggleEntry(fixture.services, fixture.habitId);
    }
  });

  test('the ceremony is that of day 14', () => {
    expect(getNextCeremony(fixture).day).toBe(14);
  });

  test('one dismissal covers both', () => {
    dismissMilestone(fixture.services, getNextCeremony(fixture));

    expect(getNextCeremony(fixture)).toBeNull();
  });
});

test('a dismissal leaves the milestone of another habit pending', async () => {
  const habit = { pastCounts: repeatCount(1, 6) };
  const family = await createFamily({ habits: [habit, habit] });
  family.habitIds.forEach(habitId => toggleEntry(family.services, habitId));

  dismissMilestone(family.services, { habitId: family.habitIds[0], day: 7 });

  expect(getNextCeremony(family).habitId).toBe(family.habitIds[1]);
});

describe('graduation', () => {
  const GRADUATED = { status: 'graduated', graduatedAt: TODAY };

  test.each([
    [21, { status: 'active', graduatedAt: null }],
    [22, GRADUATED],
  ])('at streak %i stores %j', async (dayCount, expectedHabit) => {
    const fixture = await completeStreak(dayCount);

    expect(fixture.getHabit()).toMatchObject(expectedHabit);
  });

  test('stays when today is undone', async () => {
    const fixture = await completeStreak(22);

    toggleEntry(fixture.services, fixture.habitId);

    expect(fixture.getHabit()).toMatchObject({
      ...GRADUATED,
      currentStreak: 21,
    });
  });

  test('keeps its date when the habit is completed again', async () => {
    const fixture = await completeStreak(22);
    fixture.setDate('2027-01-09');

    toggleEntry(fixture.services, fixture.habitId);

    expect(fixture.getHabit()).toMatchObject({
      ...GRADUATED,
      currentStreak: 23,
    });
  });

  test('stays when the streak breaks', async () => {
    const fixture = await completeStreak(22);

    fixture.setDate('2027-01-10');

    expect(fixture.getHabit()).toMatchObject({
      ...GRADUATED,
      currentStreak: 0,
    });
  });

  test('does not resume a paused habit', async () => {
    const fixture = await createHabitFixture({
      pastCounts: [...repeatCount(1, 21), 0],
    });
    pauseHabit(fixture.services, fixture.habitId);

    completeYesterday(fixture);

    expect(fixture.getHabit()).toMatchObject({
      status: 'paused',
      graduatedAt: TODAY,
    });
  });
});
