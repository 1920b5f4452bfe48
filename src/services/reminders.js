import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { createPressEmitter } from './reminderPresses';

const CHANNEL_ID = 'reminders';
const MAX_POLL_COUNT = 500;
const GRANTED_STATUSES = [
  AuthorizationStatus.AUTHORIZED,
  AuthorizationStatus.PROVISIONAL,
];

const getIdPrefix = habitId => `${habitId}:`;

const escapeHtml = text =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

const buildNotification = (habitId, timestamp, body) => {
  // Notifee parses notification text as HTML on Android only.
  const text = Platform.OS === 'android' ? escapeHtml(body) : body;

  return {
    id: `${getIdPrefix(habitId)}${timestamp}`,
    body: text,
    data: { habitId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text },
      sound: 'default',
    },
    ios: { sound: 'default' },
  };
};

const buildTrigger = timestamp => ({
  type: TriggerType.TIMESTAMP,
  timestamp,
  // Inexact, so it needs no SCHEDULE_EXACT_ALARM permission.
  alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
});

const getPermissionStatus = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = GRANTED_STATUSES.includes(authorizationStatus);
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return isAuthorized && !isChannelBlocked ? 'granted' : 'denied';
};

const requestPermission = async () => {
  await notifee.requestPermission();
  return getPermissionStatus();
};

const schedule = async (habitId, fireDates, body) => {
  if ((await getPermissionStatus()) === 'denied') {
    return { ok: false, reason: 'denied' };
  }
  // For an existing channel, this updates the name to the current language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18next.t('reminders.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  for (const fireDate of fireDates) {
    const timestamp = fireDate.getTime();
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(
        buildNotification(habitId, timestamp, body),
        buildTrigger(timestamp),
      );
    }
  }
  return { ok: true };
};

const listPendingIds = async idPrefix => {
  const pendingIds = await notifee.getTriggerNotificationIds();
  return pendingIds.filter(id => id.startsWith(idPrefix));
};

// On Android, Notifee resolves a cancellation before it deletes the stored
// notifications. That late delete would silence one scheduled under the same id.
// No timer separates the polls, because timers stop in the background.
const waitForDeletion = async idPrefix => {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if ((await listPendingIds(idPrefix)).length === 0) {
      return;
    }
  }
  throw new Error(
    `ids with prefix "${idPrefix}" are pending after ${MAX_POLL_COUNT} polls`,
  );
};

const cancelByIdPrefix = async idPrefix => {
  await notifee.cancelTriggerNotifications(await listPendingIds(idPrefix));
  await waitForDeletion(idPrefix);
};

const cancelForHabit = habitId => cancelByIdPrefix(getIdPrefix(habitId));

const cancelAll = () => cancelByIdPrefix('');

const dismissDelivered = async keptHabitIds => {
  const keptPrefixes = keptHabitIds.map(getIdPrefix);
  const delivered = await notifee.getDisplayedNotifications();
  await notifee.cancelDisplayedNotifications(
    delivered
      .map(({ id }) => id)
      .filter(id => !keptPrefixes.some(prefix => id.startsWith(prefix))),
  );
};

export const createReminders = () => ({
  requestPermission,
  getPermissionStatus,
  schedule,
  cancelForHabit,
  cancelAll,
  dismissDelivered,
  subscribeToPress: createPressEmitter().subscribeToPress,
});
