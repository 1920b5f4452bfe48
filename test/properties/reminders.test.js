import fc from 'fast-check';
import { listDates, shiftDate } from '../../src/domain/dates';
import { DAY_MS } from '../../src/domain/time';
import { getReminderPlan } from '../../src/queries/reminders';
import { getSettings } from '../../src/queries/settings';
import { getToday } from '../../src/queries/today';
import { formatLocalTime, getPendingHabitIds } from '../support/reminders';
import { runScenario, scenarioArbitrary } from './reminderScenarios';
import { SEED } from './seed';

const PARAMETERS = { seed: SEED, numRuns: 40 };

const assertAfterAnyScenario = checkResult =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      checkResult(await runScenario(scenario));
    }),
    PARAMETERS,
  );

const listPlannedReminders = ({ database, clock }) =>
  getReminderPlan(database, clock.getNow(), clock.getTimeZone()).flatMap(
    ({ habit, fireDates }) =>
      fireDates.map(fireDate => ({ habitId: habit.id, fireDate })),
  );

const listKeys = reminders =>
  reminders
    .map(({ habitId, fireDate }) => `${habitId} ${fireDate.toISOString()}`)
    .sort();

/** Returns the model's habit and the local date of each pending reminder. */
const listPendingDays = ({ services: { reminders, clock }, model }) =>
  reminders.getPending().map(({ habitId, fireDate }) => ({
    habit: model.habits.find(({ id }) => id === habitId),
    date: formatLocalTime(fireDate, clock.getTimeZone()).split(' ')[0],
  }));

const isScheduledWeekday = ({ mode, days }, date) => {
  const weekdaysByMode = {
    daily: [0, 1, 2, 3, 4, 5, 6],
    weekdays: [1, 2, 3, 4, 5],
    custom: days,
  };
  return weekdaysByMode[mode].includes(new Date(date).getUTCDay());
};

const isInException = ({ startDate, dayCount, repeatWeeks }, date) => {
  const offset = (Date.parse(date) - Date.parse(startDate)) / DAY_MS;
  const dayIndex = repeatWeeks === 0 ? offset : offset % (repeatWeeks * 7);
  return offset >= 0 && dayIndex < dayCount;
};

const isDayOff = ({ exceptions }, habit, date) =>
  exceptions
    .filter(({ childId }) => childId === null || childId === habit.childId)
    .some(exception => isInException(exception, date));

const listRemindingHabits = ({ services, model }) =>
  model.habits.filter(
    habit =>
      getSettings(services.database).remindersEnabled &&
      !habit.isPaused &&
      (habit.reminderTime !== null || habit.waterInterval !== null),
  );

test('at most 50 reminders are pending at every moment', () =>
  assertAfterAnyScenario(({ pendingCounts }) => {
    expect(Math.max(...pendingCounts)).toBeLessThanOrEqual(50);
  }));

test('the pending reminders equal the plan', () =>
  assertAfterAnyScenario(({ services }) => {
    expect(listKeys(services.reminders.getPending())).toEqual(
      listKeys(listPlannedReminders(services)),
    );
  }));

test('no planned reminder is in the past', () =>
  assertAfterAnyScenario(({ services }) => {
    const pastReminders = listPlannedReminders(services).filter(
      ({ fireDate }) => fireDate <= services.clock.getNow(),
    );

    expect(pastReminders).toEqual([]);
  }));

test('no reminder is pending twice', () =>
  assertAfterAnyScenario(({ services }) => {
    const keys = listKeys(services.reminders.getPending());

    expect(keys).toEqual([...new Set(keys)]);
  }));

test('no reminder is pending for a paused or deleted habit', () =>
  assertAfterAnyScenario(result => {
    expect(listRemindingHabits(result).map(({ id }) => id)).toEqual(
      expect.arrayContaining([...getPendingHabitIds(result.services)]),
    );
  }));

test('every habit with a reminder and a due day ahead has one pending', () =>
  assertAfterAnyScenario(result => {
    const today = getToday(result.services.clock);
    const laterDates = listDates(shiftDate(today, 1), shiftDate(today, 365));
    const dueHabits = listRemindingHabits(result).filter(habit =>
      laterDates.some(
        date =>
          isScheduledWeekday(habit.schedule, date) &&
          !isDayOff(result.model, habit, date),
      ),
    );

    expect([...getPendingHabitIds(result.services)]).toEqual(
      expect.arrayContaining(dueHabits.map(({ id }) => id)),
    );
  }));

test("no reminder is pending outside its habit's schedule", () =>
  assertAfterAnyScenario(result => {
    const unscheduledDays = listPendingDays(result).filter(
      ({ habit, date }) => !isScheduledWeekday(habit.schedule, date),
    );

    expect(unscheduledDays).toEqual([]);
  }));

test('no reminder is pending on a day off', () =>
  assertAfterAnyScenario(result => {
    const daysOff = listPendingDays(result).filter(({ habit, date }) =>
      isDayOff(result.model, habit, date),
    );

    expect(daysOff).toEqual([]);
  }));

test('no reminder is pending today for a habit that is done', () =>
  assertAfterAnyScenario(result => {
    const today = getToday(result.services.clock);
    const doneDays = listPendingDays(result).filter(
      ({ habit, date }) => date === today && habit.counts.get(date) === 1,
    );

    expect(doneDays).toEqual([]);
  }));
