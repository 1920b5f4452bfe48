import { deleteChild } from '../../src/commands/children';
import {
  decrementEntryCount,
  setYesterdayCount,
} from '../../src/commands/entries';
import {
  deleteHabit,
  pauseHabit,
  resumeHabit,
  updateHabit,
} from '../../src/commands/habits';
import { createReminderSync } from '../../src/commands/reminders';
import { createScheduleException } from '../../src/commands/scheduleExceptions';
import { createSickDay } from '../../src/domain/scheduleExceptions';
import {
  createHabitDraft,
  repeatCount,
  TODAY,
  YESTERDAY,
} from '../support/family';
import {
  createSyncedFamily,
  createWaterHabit,
  getPendingHabitIds,
  listPendingDateTimes,
  listPendingTimesOn,
} from '../support/reminders';

const TWO_CHILDREN = {
  Ada: [{ reminderTime: '18:00' }],
  Ben: [{ reminderTime: '19:00' }],
};

describe('a habit with a reminder at 18:00', () => {
  let services, habitId, syncReminders;

  beforeEach(async () => {
    ({ services, habitId, syncReminders } = await createSyncedFamily({
      habits: [{ reminderTime: '18:00', pastCounts: [0] }],
    }));
  });

  test("keeps today's reminder when yesterday is fixed", async () => {
    setYesterdayCount(services, { habitId, date: YESTERDAY, count: 1 });
    await syncReminders();

    expect(listPendingTimesOn(services, TODAY)).toEqual(['18:00']);
  });

  test('reminds only at 19:00 once the reminder is moved there', async () => {
    updateHabit(services, habitId, createHabitDraft({ reminderTime: '19:00' }));
    await syncReminders();

    expect(listPendingTimesOn(services, TODAY)).toEqual(['19:00']);
  });

  test('has none pending once the reminder is removed', async () => {
    updateHabit(services, habitId, createHabitDraft({ reminderTime: null }));
    await syncReminders();

    expect(listPendingDateTimes(services)).toEqual([]);
  });

  test.each([
    ['paused', pauseHabit],
    ['deleted', deleteHabit],
  ])('has none pending once it is %s', async (_state, command) => {
    command(services, habitId);
    await syncReminders();

    expect(listPendingDateTimes(services)).toEqual([]);
  });

  test('reminds on the day that it is resumed', async () => {
    pauseHabit(services, habitId);
    await syncReminders();

    resumeHabit(services, habitId);
    await syncReminders();

    expect(listPendingTimesOn(services, TODAY)).toEqual(['18:00']);
  });

  test.each(['10:00', '09:59'])('refuses an interval from 10:00 to %s', end => {
    const draft = createHabitDraft(createWaterHabit(1, '10:00', end));

    expect(() => updateHabit(services, habitId, draft)).toThrow(
      'endBeforeStart',
    );
  });
});

test("an undo restores only today's remaining reminders", async () => {
  const { services, habitId, syncReminders } = await createSyncedFamily({
    habits: [{ ...createWaterHabit(2, '10:00', '14:00'), todayCount: 6 }],
  });
  const schedule = jest.spyOn(services.reminders, 'schedule');
  services.clock.setLocalTime(`${TODAY}T11:00`);

  decrementEntryCount(services, habitId);
  await syncReminders();

  const [, fireDates] = schedule.mock.lastCall;
  expect(fireDates[0]).toEqual(new Date(`${TODAY}T12:00+01:00`));
});

test('a graduated habit keeps its reminders', async () => {
  const { services } = await createSyncedFamily({
    habits: [{ reminderTime: '18:00', pastCounts: repeatCount(1, 22) }],
  });

  expect(listPendingTimesOn(services, TODAY)).toEqual(['18:00']);
});

test("deleting a child leaves only the sibling's reminders", async () => {
  const { services, childIds, habitIds, syncReminders } =
    await createSyncedFamily({ children: TWO_CHILDREN });

  deleteChild(services, childIds[0]);
  await syncReminders();

  expect(getPendingHabitIds(services)).toEqual(new Set([habitIds[1]]));
});

test("a child's day off leaves only the sibling's reminder that day", async () => {
  const { services, childIds, syncReminders } = await createSyncedFamily({
    children: TWO_CHILDREN,
  });

  createScheduleException(services, createSickDay(childIds[0], TODAY));
  await syncReminders();

  expect(listPendingTimesOn(services, TODAY)).toEqual(['19:00']);
});

test('a daily and an interval reminder at 10:00 stay one after two saves and a relaunch', async () => {
  const habit = {
    ...createWaterHabit(2, '10:00', '12:00'),
    reminderTime: '10:00',
  };
  const { services, habitId, syncReminders } = await createSyncedFamily({
    habits: [habit],
  });
  const syncAfterRelaunch = createReminderSync(services);

  updateHabit(services, habitId, createHabitDraft(habit));
  await syncReminders();
  updateHabit(services, habitId, createHabitDraft(habit));
  await syncReminders();
  await syncAfterRelaunch();

  expect(listPendingTimesOn(services, TODAY)).toEqual(['10:00', '12:00']);
});

test('beside two hourly habits, a daily reminder outlasts five days with the app closed', async () => {
  const hourlyHabit = createWaterHabit(1, '08:00', '20:00');

  const { services } = await createSyncedFamily({
    habits: [hourlyHabit, hourlyHabit, { reminderTime: '19:30' }],
  });

  expect(services.reminders.getPending()).toHaveLength(50);
  expect(listPendingTimesOn(services, '2027-01-13')).toContain('19:30');
});
