// Generates families and bursts of commands, and runs them beside a model that
// records the expected habits, counts and days off.
import fc from 'fast-check';
import { deleteChild } from '../../src/commands/children';
import { incrementEntryCount } from '../../src/commands/entries';
import {
  deleteHabit,
  pauseHabit,
  resumeHabit,
  updateHabit,
} from '../../src/commands/habits';
import { createReminderSync } from '../../src/commands/reminders';
import { createScheduleException } from '../../src/commands/scheduleExceptions';
import { updateSettings } from '../../src/commands/settings';
import { shiftDate } from '../../src/domain/dates';
import { MINUTE_MS } from '../../src/domain/time';
import { getToday } from '../../src/queries/today';
import { createFakeClock } from '../fakes/clock';
import { createFamily, createHabitDraft } from '../support/family';

const timeZoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Auckland',
);

const timeArbitrary = fc
  .nat({ max: 95 })
  .map(quarterHour =>
    new Date(quarterHour * 15 * MINUTE_MS).toISOString().slice(11, 16),
  );

const waterIntervalArbitrary = fc
  .record({
    everyHours: fc.integer({ min: 1, max: 4 }),
    start: timeArbitrary,
    end: timeArbitrary,
  })
  .filter(({ start, end }) => start < end);

const habitArbitrary = fc.record({
  isWater: fc.constant(true),
  reminderTime: fc.option(timeArbitrary),
  waterInterval: fc.option(waterIntervalArbitrary, { freq: 2 }),
  schedule: fc.record({
    mode: fc.constantFrom('daily', 'weekdays', 'custom'),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
});

const daysOffArbitrary = fc.constantFrom(0, 1, 2).chain(repeatWeeks =>
  fc.record({
    repeatWeeks: fc.constant(repeatWeeks),
    isForAllChildren: fc.boolean(),
    startOffset: fc.integer({ min: -14, max: 10 }),
    dayCount: fc.integer({
      min: 1,
      max: repeatWeeks === 0 ? 60 : repeatWeeks * 7 - 1,
    }),
  }),
);

/** Each `run` receives the context, a habit of the model and a generated value. */
const COMMANDS = {
  changeCount: {
    weight: 6,
    valueArbitrary: fc.constantFrom(1, 1, -1),
    run({ services }, habit, amount) {
      const change = incrementEntryCount(services, habit.id, amount);
      if (change !== null) {
        habit.counts.set(getToday(services.clock), change.count);
      }
    },
  },
  editHabit: {
    weight: 2,
    valueArbitrary: habitArbitrary,
    run({ services }, habit, fields) {
      updateHabit(services, habit.id, createHabitDraft(fields));
      Object.assign(habit, fields);
    },
  },
  setPaused: {
    weight: 3,
    valueArbitrary: fc.boolean(),
    run({ services }, habit, isPaused) {
      const command = isPaused ? pauseHabit : resumeHabit;
      command(services, habit.id);
      habit.isPaused = isPaused;
    },
  },
  deleteHabit: {
    run({ services, model }, { id }) {
      deleteHabit(services, id);
      model.habits = model.habits.filter(habit => habit.id !== id);
    },
  },
  deleteChild: {
    run({ services, model }, { childId }) {
      deleteChild(services, childId);
      model.habits = model.habits.filter(habit => habit.childId !== childId);
    },
  },
  addDaysOff: {
    weight: 3,
    valueArbitrary: daysOffArbitrary,
    run({ services, model }, habit, daysOff) {
      const startDate = shiftDate(
        getToday(services.clock),
        daysOff.startOffset,
      );
      const exception = {
        childId: daysOff.isForAllChildren ? null : habit.childId,
        reason: 'holiday',
        startDate,
        endDate: shiftDate(startDate, daysOff.dayCount - 1),
        repeatWeeks: daysOff.repeatWeeks,
      };
      createScheduleException(services, exception);
      model.exceptions.push({ ...exception, dayCount: daysOff.dayCount });
    },
  },
  setMasterSwitch: {
    valueArbitrary: fc.constantFrom(true, true, false),
    run: ({ services }, _habit, remindersEnabled) =>
      updateSettings(services, { remindersEnabled }),
  },
  advanceMinutes: {
    weight: 2,
    valueArbitrary: fc.nat({ max: 48 * 60 }),
    run: ({ services }, _habit, minuteCount) =>
      services.clock.advanceMs(minuteCount * MINUTE_MS),
  },
  setTimeZone: {
    valueArbitrary: timeZoneArbitrary,
    run: ({ services }, _habit, timeZone) =>
      services.clock.setTimeZone(timeZone),
  },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(
    ([name, { weight = 1, valueArbitrary = fc.constant(null) }]) => ({
      weight,
      arbitrary: fc.record({
        name: fc.constant(name),
        value: valueArbitrary,
        habitIndex: fc.nat(),
        // How far the synchronisation proceeds before the next command runs.
        microtaskCount: fc.nat({ max: 40 }),
      }),
    }),
  ),
);

export const scenarioArbitrary = fc.record({
  // Each of the zones that has daylight saving changes it in this period.
  now: fc.date({
    min: new Date('2027-03-01'),
    max: new Date('2027-04-10'),
    noInvalidDate: true,
  }),
  timeZone: timeZoneArbitrary,
  children: fc.dictionary(
    fc.constantFrom('Ada', 'Ben', 'Cleo'),
    fc.array(habitArbitrary, { minLength: 1, maxLength: 5 }),
    { minKeys: 1 },
  ),
  steps: fc.array(stepArbitrary, { maxLength: 15, size: 'max' }),
});

const waitForMicrotasks = async microtaskCount => {
  for (let index = 0; index < microtaskCount; index += 1) {
    await Promise.resolve();
  }
};

/** `pendingCounts` of the result has the pending count after each `schedule`. */
export const runScenario = async ({ now, timeZone, children, steps }) => {
  const clock = createFakeClock({ now, timeZone });
  const { services, childIds, habitIds } = await createFamily({
    children,
    clock,
    isPro: true,
  });
  const habits = Object.values(children)
    .flatMap((childHabits, index) =>
      childHabits.map(habit => ({ ...habit, childId: childIds[index] })),
    )
    .map((habit, index) => ({
      ...habit,
      id: habitIds[index],
      isPaused: false,
      counts: new Map(),
    }));
  const model = { habits, exceptions: [] };

  const pendingCounts = [];
  const syncReminders = createReminderSync({
    ...services,
    reminders: {
      ...services.reminders,
      async schedule(...args) {
        const result = await services.reminders.schedule(...args);
        pendingCounts.push(services.reminders.getPending().length);
        return result;
      },
    },
  });

  await syncReminders();
  let lastSync;
  for (const { name, value, habitIndex, microtaskCount } of steps) {
    if (model.habits.length > 0) {
      const habit = model.habits[habitIndex % model.habits.length];
      COMMANDS[name].run({ services, model }, habit, value);
      lastSync = syncReminders();
      await waitForMicrotasks(microtaskCount);
    }
  }
  await lastSync;
  return { services, model, pendingCounts };
};
