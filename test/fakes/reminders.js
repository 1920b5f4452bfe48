/** In-memory notifications. Permission is granted until set otherwise. */
export const createFakeReminders = ({ clock }) => {
  const pressListeners = new Set();
  const queuedHabitIds = [];
  let notifications = [];
  let permission = 'granted';
  let permissionRequestCount = 0;

  const isDelivered = ({ fireDate }) => fireDate <= clock.getNow();

  return {
    async requestPermission() {
      permissionRequestCount += 1;
      return permission;
    },

    getPermissionStatus: async () => permission,

    // Appends without deduplicating, so that a test can detect duplicates.
    async schedule(habitId, fireDates, body) {
      if (permission === 'denied') {
        return { ok: false, reason: 'denied' };
      }
      notifications.push(
        ...fireDates.map(fireDate => ({ habitId, fireDate, body })),
      );
      return { ok: true };
    },

    async cancelForHabit(habitId) {
      notifications = notifications.filter(
        notification =>
          isDelivered(notification) || notification.habitId !== habitId,
      );
    },

    async cancelAll() {
      notifications = notifications.filter(isDelivered);
    },

    async dismissDelivered(keptHabitIds) {
      notifications = notifications.filter(
        notification =>
          !isDelivered(notification) ||
          keptHabitIds.includes(notification.habitId),
      );
    },

    subscribeToPress(listener) {
      pressListeners.add(listener);
      queuedHabitIds.splice(0).forEach(habitId => listener(habitId));
      return () => {
        pressListeners.delete(listener);
      };
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    getPermissionRequestCount: () => permissionRequestCount,

    getDelivered: () => notifications.filter(isDelivered),

    getPending() {
      return notifications
        .filter(notification => !isDelivered(notification))
        .sort((first, second) => first.fireDate - second.fireDate);
    },

    // A press with no listener simulates the one that launches the app.
    pressReminder(habitId) {
      if (pressListeners.size === 0) {
        queuedHabitIds.push(habitId);
      }
      pressListeners.forEach(listener => listener(habitId));
    },
  };
};
