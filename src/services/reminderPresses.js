import notifee, { EventType } from '@notifee/react-native';

/**
 * Registers Notifee's event handlers. Call it while the entry point loads:
 * Android runs the background handler without mounting the app.
 */
export const createPressEmitter = () => {
  const listeners = new Set();
  const queuedHabitIds = [];
  // A cold start reports one press as an event and as the initial notification.
  const pressedNotificationIds = new Set();

  const flushQueue = () => {
    while (listeners.size > 0 && queuedHabitIds.length > 0) {
      const habitId = queuedHabitIds.shift();
      listeners.forEach(listener => listener(habitId));
    }
  };

  const handlePress = notification => {
    if (!pressedNotificationIds.has(notification.id)) {
      pressedNotificationIds.add(notification.id);
      queuedHabitIds.push(notification.data.habitId);
      flushQueue();
    }
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };

  const readInitialPress = async () => {
    const initial = await notifee.getInitialNotification();
    // Without pressAction, Android is replaying an old launch intent.
    if (initial?.pressAction) {
      handlePress(initial.notification);
    }
  };

  const subscribeToPress = listener => {
    listeners.add(listener);
    flushQueue();
    readInitialPress().catch(console.error);
    return () => {
      listeners.delete(listener);
    };
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return { subscribeToPress };
};
