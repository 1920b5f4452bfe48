// Builds sample data by running the app's own commands on earlier dates.
import { createChild } from '../../src/commands/children';
import { incrementEntryCount } from '../../src/commands/entries';
import { createHabit, pauseHabit } from '../../src/commands/habits';
import { completeFirstRun } from '../../src/commands/installation';
import { dismissMilestone } from '../../src/commands/milestones';
import { refreshEntitlement } from '../../src/commands/billing';
import { getDefaultAvatar } from '../../src/domain/avatars';
import { shiftDate } from '../../src/domain/dates';
import { GRADUATION_DAY } from '../../src/domain/growth';
import { toTimestamp } from '../../src/domain/time';
import { getChildSelection } from '../../src/queries/children';
import { getToday } from '../../src/queries/today';

export const SCENARIO_PIN = '1234';

export const createHabitDraft = (fields = {}) => ({
  title: 'Brush teeth',
  icon: 'toothbrush',
  species: 'apple',
  routine: 'anytime',
  kind: 'check',
  target: 1,
  unit: 'times',
  isWater: false,
  schedule: { mode: 'daily', days: [] },
  reminderTime: null,
  waterInterval: null,
  ...fields,
});

/** Returns `services` with a clock that stands at noon on `date`. */
export const withDate = (services, date) => {
  const timeZone = services.clock.getTimeZone();
  const now = new Date(toTimestamp(date, '12:00', timeZone));
  return {
    ...services,
    clock: { getNow: () => now, getTimeZone: () => timeZone },
  };
};

/** Adds a child, through first run if it is the first. Resolves the child's id. */
export const seedChild = async (services, name) => {
  const { profiles } = getChildSelection(services.database);
  const child = { name, ...getDefaultAvatar(profiles) };
  if (profiles.length > 0) {
    return createChild(services, child);
  }
  await completeFirstRun(services, { child, pin: SCENARIO_PIN });
  return getChildSelection(services.database).child.id;
};

const seedSubscription = async services => {
  services.billing.setEntitlement({
    isPro: true,
    inTrial: false,
    expiresAt: '2099-01-01T00:00:00.000Z',
  });
  await refreshEntitlement(services);
};

/**
 * Creates a habit `pastCounts.length` days ago and records those counts, the
 * last one yesterday. Its milestones are already celebrated. Returns its id.
 */
export const seedHabit = (
  services,
  childId,
  { pastCounts = [], todayCount = 0, isPaused = false, ...fields } = {},
) => {
  const firstDate = shiftDate(getToday(services.clock), -pastCounts.length);
  const [habitId] = createHabit(withDate(services, firstDate), {
    ...createHabitDraft(fields),
    childIds: [childId],
  });
  [...pastCounts, todayCount].forEach((count, index) =>
    incrementEntryCount(
      withDate(services, shiftDate(firstDate, index)),
      habitId,
      count,
    ),
  );
  dismissMilestone(services, { habitId, day: GRADUATION_DAY });
  if (isPaused) {
    pauseHabit(services, habitId);
  }
  return habitId;
};

/**
 * `children` maps each name to a list of `seedHabit` options. Resolves
 * `{ childIds, habitIds }` in that order.
 */
export const seedFamily = async (services, { children, isPro = false }) => {
  const childIds = [];
  for (const name of Object.keys(children)) {
    childIds.push(await seedChild(services, name));
  }
  if (isPro) {
    await seedSubscription(services);
  }
  const habitIds = Object.values(children).flatMap((habits, index) =>
    habits.map(habit => seedHabit(services, childIds[index], habit)),
  );
  return { childIds, habitIds };
};

/** Returns `pastCounts` for `dayCount` days with the same count. */
export const repeatCount = (count, dayCount) => Array(dayCount).fill(count);
