import { evaluateStaleHabits } from '../../src/commands/evaluation';
import { updateHabit } from '../../src/commands/habits';
import { selectEntries } from '../../src/db/entries';
import { selectRevisions } from '../../src/db/habitRevisions';
import { selectHabit } from '../../src/db/habits';
import { selectChildMilestones } from '../../src/db/milestones';
import { getHabitsForDate } from '../../src/queries/garden';
import { getToday } from '../../src/queries/today';
import { createFamily } from './family';

export const DAILY = { mode: 'daily', days: [] };
export const WEEKDAYS = { mode: 'weekdays', days: [] };
export const WEEKENDS = { mode: 'custom', days: [0, 6] };

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Seeds one habit from `seedHabit` options, and returns accessors for it. */
export const createHabitFixture = async (options = {}, familyOptions = {}) => {
  const { services, childId, habitId } = await createFamily({
    habits: [options],
    ...familyOptions,
  });
  const { database, clock } = services;
  const getHabit = () => selectHabit(database, habitId);

  return {
    services,
    childId,
    habitId,
    getHabit,
    /** Returns the Garden's view of the habit, or undefined if it is hidden. */
    getPlant: () => getHabitsForDate(database, childId, getToday(clock))[0],
    getEntries: () => selectEntries(database, [habitId], ALL_DATES),
    getRevisions: () => selectRevisions(database, [habitId], ALL_DATES),
    getMilestoneDays: () =>
      selectChildMilestones(database, childId)
        .map(milestone => milestone.day)
        .reverse(),
    editHabit: changes =>
      updateHabit(services, habitId, { ...getHabit(), ...changes }),
    /** Sets the clock to 09:00 on `date` and runs the day rollover. */
    setDate: date => {
      clock.setLocalTime(`${date}T09:00`);
      evaluateStaleHabits(services);
    },
  };
};
