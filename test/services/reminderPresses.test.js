import { setImmediate as flushPromises } from 'node:timers/promises';
import { loadReminders } from './loadReminders';

const EventType = { DISMISSED: 0, PRESS: 1, DELIVERED: 3 };

const buildPressEvent = (id = 'habit-1:1000') => ({
  type: EventType.PRESS,
  detail: {
    notification: { id, data: { habitId: 'habit-1' } },
    pressAction: { id: 'default' },
  },
});

const listener = jest.fn();

beforeEach(() => {
  listener.mockClear();
});

test('delivers a foreground press', () => {
  const { reminders, emitForegroundEvent } = loadReminders('ios');
  reminders.subscribeToPress(listener);

  emitForegroundEvent(buildPressEvent());

  expect(listener.mock.calls).toEqual([['habit-1']]);
});

test('delivers a background press', async () => {
  const { reminders, emitBackgroundEvent } = loadReminders('android');
  reminders.subscribeToPress(listener);

  await emitBackgroundEvent(buildPressEvent());

  expect(listener.mock.calls).toEqual([['habit-1']]);
});

test('delivers the press that launched the app', async () => {
  const { reminders, nativeModule } = loadReminders('android');
  nativeModule.getInitialNotification.mockResolvedValue(
    buildPressEvent().detail,
  );

  reminders.subscribeToPress(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['habit-1']]);
});

test('delivers a press once when it is also the initial notification', async () => {
  const { reminders, nativeModule, emitBackgroundEvent } =
    loadReminders('android');
  nativeModule.getInitialNotification.mockResolvedValue(
    buildPressEvent().detail,
  );
  await emitBackgroundEvent(buildPressEvent());

  reminders.subscribeToPress(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores an initial notification without a press action', async () => {
  const { reminders, nativeModule } = loadReminders('android');
  const { notification } = buildPressEvent().detail;
  nativeModule.getInitialNotification.mockResolvedValue({ notification });

  reminders.subscribeToPress(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test('queues a press until a listener subscribes', () => {
  const { reminders, emitForegroundEvent } = loadReminders('ios');
  emitForegroundEvent(buildPressEvent());

  reminders.subscribeToPress(listener);

  expect(listener.mock.calls).toEqual([['habit-1']]);
});

test('does not repeat a delivered press to a later listener', () => {
  const { reminders, emitForegroundEvent } = loadReminders('ios');
  const unsubscribe = reminders.subscribeToPress(jest.fn());
  emitForegroundEvent(buildPressEvent());
  unsubscribe();

  reminders.subscribeToPress(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers presses on two notifications of the same habit', () => {
  const { reminders, emitForegroundEvent } = loadReminders('ios');
  reminders.subscribeToPress(listener);

  emitForegroundEvent(buildPressEvent('habit-1:1000'));
  emitForegroundEvent(buildPressEvent('habit-1:2000'));

  expect(listener).toHaveBeenCalledTimes(2);
});

test.each(['DISMISSED', 'DELIVERED'])('ignores a %s event', typeName => {
  const { reminders, emitForegroundEvent } = loadReminders('android');
  reminders.subscribeToPress(listener);

  emitForegroundEvent({ ...buildPressEvent(), type: EventType[typeName] });

  expect(listener).not.toHaveBeenCalled();
});

test('stops delivering after unsubscribe', () => {
  const { reminders, emitForegroundEvent } = loadReminders('ios');
  const unsubscribe = reminders.subscribeToPress(listener);

  unsubscribe();
  emitForegroundEvent(buildPressEvent());

  expect(listener).not.toHaveBeenCalled();
});
