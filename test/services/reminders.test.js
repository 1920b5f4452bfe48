import { loadReminders } from './loadReminders';

const NOW = new Date('2027-03-01T08:00:00Z');
const FIRST_DATE = new Date('2027-03-01T09:00:00Z');
const SECOND_DATE = new Date('2027-03-02T09:00:00Z');
const BODY_WITH_MARKUP = `<b>Tom's</b> &amp; "100%"`;

jest.useFakeTimers({ now: NOW });

describe.each(['android', 'ios'])('on %s', platform => {
  test('schedules one notification per date', async () => {
    const { reminders, getPending } = loadReminders(platform);

    const result = await reminders.schedule(
      'habit-1',
      [FIRST_DATE, SECOND_DATE],
      'Body',
    );

    expect(result).toEqual({ ok: true });
    expect(getPending()).toMatchObject([
      {
        notification: { body: 'Body' },
        trigger: { timestamp: FIRST_DATE.getTime() },
      },
      {
        notification: { body: 'Body' },
        trigger: { timestamp: SECOND_DATE.getTime() },
      },
    ]);
  });

  test('skips dates at or before the current time', async () => {
    const { reminders, getPending } = loadReminders(platform);

    await reminders.schedule(
      'habit-1',
      [new Date(NOW - 1), NOW, FIRST_DATE],
      'Body',
    );

    expect(getPending()).toMatchObject([
      { trigger: { timestamp: FIRST_DATE.getTime() } },
    ]);
  });

  test('replaces a notification with the same habit and date', async () => {
    const { reminders, getPending } = loadReminders(platform);

    await reminders.schedule('habit-1', [FIRST_DATE], 'Old');
    await reminders.schedule('habit-1', [FIRST_DATE], 'New');

    expect(getPending()).toMatchObject([{ notification: { body: 'New' } }]);
  });

  test('schedules nothing when permission is denied', async () => {
    const { reminders, nativeModule, getPending } = loadReminders(platform);
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 0,
    });

    const result = await reminders.schedule('habit-1', [FIRST_DATE], 'Body');

    expect(result).toEqual({ ok: false, reason: 'denied' });
    expect(getPending()).toEqual([]);
  });

  test.each([
    [-1, 'denied'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])(
    'maps authorization status %i to %s',
    async (authorizationStatus, expected) => {
      const { reminders, nativeModule } = loadReminders(platform);
      nativeModule.getNotificationSettings.mockResolvedValue({
        authorizationStatus,
      });

      expect(await reminders.getPermissionStatus()).toBe(expected);
    },
  );

  test('requests permission from the system', async () => {
    const { reminders, nativeModule } = loadReminders(platform);

    expect(await reminders.requestPermission()).toBe('granted');
    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('cancelForHabit keeps the notifications of other habits', async () => {
    const { reminders, getPending } = loadReminders(platform);
    await reminders.schedule('habit-1', [FIRST_DATE, SECOND_DATE], 'Body');
    await reminders.schedule('habit-10', [FIRST_DATE], 'Body');

    await reminders.cancelForHabit('habit-1');

    expect(getPending()).toMatchObject([
      { notification: { data: { habitId: 'habit-10' } } },
    ]);
  });

  test('cancelAll removes the pending notifications of every habit', async () => {
    const { reminders, getPending } = loadReminders(platform);
    await reminders.schedule('habit-1', [FIRST_DATE], 'Body');
    await reminders.schedule('habit-2', [FIRST_DATE], 'Body');

    await reminders.cancelAll();

    expect(getPending()).toEqual([]);
  });

  test('dismissDelivered removes the notifications of the other habits', async () => {
    const { reminders, nativeModule } = loadReminders(platform);
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { id: 'habit-1:1' },
      { id: 'habit-10:1' },
    ]);
    const cancelByIds = jest.spyOn(
      nativeModule,
      platform === 'ios'
        ? 'cancelDisplayedNotificationsWithIds'
        : 'cancelAllNotificationsWithIds',
    );

    await reminders.dismissDelivered(['habit-1']);

    expect(cancelByIds.mock.lastCall[0]).toEqual(['habit-10:1']);
  });
});

describe.each(['cancelForHabit', 'cancelAll'])('%s on android', methodName => {
  /** The native cancellation resolves at once, and deletes after `pollCount` polls. */
  const loadWithLateDelete = pollCount => {
    const loaded = loadReminders('android');
    const { nativeModule } = loaded;
    const { cancelAllNotificationsWithIds, getTriggerNotificationIds } =
      nativeModule;
    let cancelledIds = [];
    let remainingPollCount = Infinity;
    const runDelete = () =>
      cancelAllNotificationsWithIds(cancelledIds.splice(0));
    nativeModule.cancelAllNotificationsWithIds = async ids => {
      cancelledIds = ids;
      remainingPollCount = pollCount;
    };
    nativeModule.getTriggerNotificationIds = async () => {
      remainingPollCount -= 1;
      if (remainingPollCount < 0) {
        await runDelete();
      }
      return getTriggerNotificationIds();
    };
    return { ...loaded, runDelete };
  };

  test('keeps a rescheduled notification when the delete is late', async () => {
    const { reminders, getPending, runDelete } = loadWithLateDelete(3);
    await reminders.schedule('habit-1', [FIRST_DATE], 'Old');

    await reminders[methodName]('habit-1');
    await reminders.schedule('habit-1', [FIRST_DATE], 'New');
    await runDelete();

    expect(getPending()).toMatchObject([{ notification: { body: 'New' } }]);
  });

  test('rejects when the delete never runs', async () => {
    const { reminders } = loadWithLateDelete(Infinity);
    await reminders.schedule('habit-1', [FIRST_DATE], 'Body');

    await expect(reminders[methodName]('habit-1')).rejects.toThrow(
      'pending after',
    );
  });
});

describe('on android only', () => {
  test('creates the channel with a translated name and a sound', async () => {
    const { reminders, nativeModule } = loadReminders('android');

    await reminders.schedule('habit-1', [FIRST_DATE], 'Body');

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'reminders',
        name: 'Reminders',
        sound: 'default',
      }),
    );
  });

  test('sets the channel, the small icon and a press action that opens the app', async () => {
    const { reminders, getPending } = loadReminders('android');

    await reminders.schedule('habit-1', [FIRST_DATE], 'Body');

    expect(getPending()[0].notification.android).toMatchObject({
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test('uses an inexact alarm that is allowed while idle', async () => {
    const { reminders, getPending } = loadReminders('android');
    const { AlarmType } = require('@notifee/react-native');

    await reminders.schedule('habit-1', [FIRST_DATE], 'Body');

    expect(getPending()[0].trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test.each(['getPermissionStatus', 'requestPermission'])(
    '%s resolves denied when the channel is blocked',
    async methodName => {
      const { reminders, nativeModule } = loadReminders('android');
      nativeModule.isChannelBlocked.mockResolvedValue(true);

      expect(await reminders[methodName]()).toBe('denied');
    },
  );

  test('escapes HTML in the body', async () => {
    const { reminders, getPending } = loadReminders('android');
    const expectedText = `&lt;b&gt;Tom's&lt;/b&gt; &amp;amp; "100%"`;

    await reminders.schedule('habit-1', [FIRST_DATE], BODY_WITH_MARKUP);

    expect(getPending()[0].notification).toMatchObject({
      body: expectedText,
      android: { style: { text: expectedText } },
    });
  });
});

test('leaves the body unescaped on ios', async () => {
  const { reminders, getPending } = loadReminders('ios');

  await reminders.schedule('habit-1', [FIRST_DATE], BODY_WITH_MARKUP);

  expect(getPending()[0].notification.body).toBe(BODY_WITH_MARKUP);
});
