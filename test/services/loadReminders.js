const AUTHORIZED = { authorizationStatus: 1 };

const createNativeModule = pending => {
  const cancelByIds = async ids => ids.forEach(id => pending.delete(id));

  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn().mockResolvedValue(AUTHORIZED),
    requestPermission: jest.fn().mockResolvedValue(AUTHORIZED),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    createChannel: jest.fn().mockResolvedValue(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getDisplayedNotifications: jest.fn().mockResolvedValue([]),
    createTriggerNotification: async (notification, trigger) => {
      pending.set(notification.id, { notification, trigger });
    },
    getTriggerNotificationIds: async () => [...pending.keys()],
    cancelAllNotificationsWithIds: cancelByIds, // Android
    cancelTriggerNotificationsWithIds: cancelByIds, // iOS
    cancelDisplayedNotificationsWithIds: jest.fn(), // iOS
  };
};

/**
 * Loads the adapter on Notifee's real JavaScript, including its validators, with
 * a fake native module. Notifee reads Platform.OS on import, hence the reset.
 */
export const loadReminders = platform => {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const pending = new Map();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = createNativeModule(pending);

  require('i18next').init({
    lng: 'en',
    resources: {
      en: { translation: { reminders: { channelName: 'Reminders' } } },
    },
  });
  const notifee = require('@notifee/react-native').default;
  jest.spyOn(notifee, 'onForegroundEvent');
  jest.spyOn(notifee, 'onBackgroundEvent');

  return {
    reminders: require('../../src/services/reminders').createReminders(),
    nativeModule: NativeModules.NotifeeApiModule,
    getPending: () => [...pending.values()],
    emitForegroundEvent: notifee.onForegroundEvent.mock.lastCall[0],
    emitBackgroundEvent: notifee.onBackgroundEvent.mock.lastCall[0],
  };
};
