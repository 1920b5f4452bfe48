/** In-memory notifications. Permission is granted until set otherwise. */
export const createFakeReminders = ({ clock }) => {
  const pressListeners = new Set();
  const undeliveredHabitIds = [];
  let notifications = [];
  let permission = 'granted';
  let permissionRequestCount = 0;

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
        notification => notification.habitId !== habitId,
      );
    },

    async cancelAll() {
      notifications = [];
    },

    subscribeToPress(listener) {
      pressListeners.add(listener);
      undeliveredHabitIds.splice(0).forEach(habitId => listener(habitId));
      return () => {
        pressListeners.delete(listener);
      };
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    getPermissionRequestCount: () => permissionRequestCount,

    getPending() {
      const now = clock.getNow();
      return notifications
        .filter(({ fireDate }) => fireDate > now)
        .sort((first, second) => first.fireDate - second.fireDate);
    },

    // A press with no listener simulates the one that launches the app.
    pressReminder(habitId) {
      if (pressListeners.size === 0) {
        undeliveredHabitIds.push(habitId);
      }
      pressListeners.forEach(listener => listener(habitId));
    },
  };
};
