import { setImmediate as flushPromises } from 'node:timers/promises';
import { toggleEntry } from '../../src/commands/entries';
import { deleteAllData } from '../../src/commands/installation';
import { createReminderSync } from '../../src/commands/reminders';
import { createFamily, TODAY } from '../support/family';
import { getPendingHabitIds, listPendingTimesOn } from '../support/reminders';

let services, reminders, habitIds, syncReminders;

beforeEach(async () => {
  // Weekly habits stay below the pending limit, so neither displaces the other.
  const schedule = { mode: 'custom', days: [5] };
  ({ services, habitIds } = await createFamily({
    habits: [
      { reminderTime: '18:00', schedule },
      { reminderTime: '19:00', schedule },
    ],
  }));
  ({ reminders } = services);
  syncReminders = createReminderSync(services);
});

test('the first run cancels the reminders of an earlier launch', async () => {
  await reminders.schedule('unknown-habit', [new Date('2027-02-01')], 'Body');

  await syncReminders();

  expect(getPendingHabitIds(services)).toEqual(new Set(habitIds));
});

test.each(['schedule', 'cancelForHabit', 'cancelAll'])(
  'an unchanged plan does not call %s',
  async methodName => {
    await syncReminders();
    const method = jest.spyOn(reminders, methodName);

    await syncReminders();

    expect(method).not.toHaveBeenCalled();
  },
);

test.each(['schedule', 'cancelForHabit'])(
  'a completion calls %s for that habit only',
  async methodName => {
    await syncReminders();
    const method = jest.spyOn(reminders, methodName);

    toggleEntry(services, habitIds[0]);
    await syncReminders();

    expect(method.mock.calls.map(([habitId]) => habitId)).toEqual([
      habitIds[0],
    ]);
  },
);

describe('after both reminders were delivered', () => {
  const listDeliveredHabitIds = () =>
    reminders.getDelivered().map(({ habitId }) => habitId);

  beforeEach(async () => {
    await syncReminders();
    services.clock.setLocalTime(`${TODAY}T19:30`);
  });

  test('a launch keeps them', async () => {
    await createReminderSync(services)();

    expect(listDeliveredHabitIds()).toEqual(habitIds);
  });

  test("a completion dismisses only that habit's", async () => {
    toggleEntry(services, habitIds[0]);
    await syncReminders();

    expect(listDeliveredHabitIds()).toEqual([habitIds[1]]);
  });

  test('the run after deleteAllData dismisses both', async () => {
    await deleteAllData(services);
    await syncReminders();

    expect(listDeliveredHabitIds()).toEqual([]);
  });
});

describe('while a schedule call is unfinished', () => {
  let finishScheduleCall;

  beforeEach(async () => {
    const { schedule } = reminders;
    jest
      .spyOn(reminders, 'schedule')
      .mockImplementationOnce(async (...args) => {
        await new Promise(resolve => {
          finishScheduleCall = resolve;
        });
        return schedule(...args);
      });
    syncReminders();
    await flushPromises();
  });

  test('a second run waits', async () => {
    syncReminders();
    await flushPromises();

    expect(reminders.schedule).toHaveBeenCalledTimes(1);
  });

  test('a completion is applied by the next run', async () => {
    toggleEntry(services, habitIds[0]);
    const secondRun = syncReminders();

    finishScheduleCall();
    await secondRun;

    expect(listPendingTimesOn(services, TODAY)).toEqual(['19:00']);
  });

  test('deleting all data leaves no reminder after the next run', async () => {
    await deleteAllData(services);

    finishScheduleCall();
    await syncReminders();

    expect(reminders.getPending()).toEqual([]);
  });
});

describe('failures', () => {
  const error = new Error('native call failed');

  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });

  describe.each(['getPermissionStatus', 'cancelAll', 'schedule'])(
    'a rejected %s',
    methodName => {
      beforeEach(() => {
        jest.spyOn(reminders, methodName).mockRejectedValueOnce(error);
        return syncReminders();
      });

      test('is logged', () => {
        expect(console.warn).toHaveBeenCalledWith(expect.any(String), error);
      });

      test('is retried by the next run', async () => {
        await syncReminders();

        expect(listPendingTimesOn(services, TODAY)).toEqual(['18:00', '19:00']);
      });
    },
  );

  test('a rejected cancelForHabit is retried by the next run', async () => {
    await syncReminders();
    jest.spyOn(reminders, 'cancelForHabit').mockRejectedValueOnce(error);
    toggleEntry(services, habitIds[0]);
    await syncReminders();

    await syncReminders();

    expect(listPendingTimesOn(services, TODAY)).toEqual(['19:00']);
  });

  test('a denied schedule call is retried by the next run', async () => {
    jest
      .spyOn(reminders, 'schedule')
      .mockResolvedValueOnce({ ok: false, reason: 'denied' });
    await syncReminders();

    await syncReminders();

    expect(listPendingTimesOn(services, TODAY)).toEqual(['18:00', '19:00']);
  });

  test('a habit that fails to schedule does not block the others', async () => {
    jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(error);

    await syncReminders();

    expect(getPendingHabitIds(services).size).toBe(1);
  });

  test('retrying a partly scheduled habit adds no duplicate', async () => {
    const { schedule } = reminders;
    jest
      .spyOn(reminders, 'schedule')
      .mockImplementationOnce(async (habitId, fireDates, body) => {
        await schedule(habitId, fireDates.slice(0, 1), body);
        throw error;
      });
    await syncReminders();

    await syncReminders();

    expect(listPendingTimesOn(services, TODAY)).toEqual(['18:00', '19:00']);
  });
});
