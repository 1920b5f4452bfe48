import { View } from 'react-native';
import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeBiometrics } from '../../dev/fakes/biometrics';
import { createFakeConnectivity } from '../../dev/fakes/connectivity';
import { createFakeSecureStorage } from '../../dev/fakes/secureStorage';
import { createFakeClock } from './clock';
import FakeTimePicker from './FakeTimePicker';
import { createFakeReminders } from './reminders';
import { openSqliteDriver } from './sqliteDriver';

// Closing an in-memory database discards it, so every driver shares one
// connection that stays open. A test can then relaunch the app on the same data.
const createDriverFactory = () => {
  const { execute } = openSqliteDriver();
  return () => ({ execute, close: () => {} });
};

/** The services object for Jest. Billing and reminders use `overrides.clock` if given. */
export const createFakeServices = (overrides = {}) => {
  const clock = overrides.clock ?? createFakeClock();

  return {
    openDriver: createDriverFactory(),
    clock,
    locale: { getLanguageTags: () => ['en-US'], uses24HourClock: () => false },
    secureStorage: createFakeSecureStorage(),
    biometrics: createFakeBiometrics(),
    reminders: createFakeReminders({ clock }),
    billing: createFakeBilling({ clock }),
    connectivity: createFakeConnectivity(),
    systemSettings: { open: jest.fn() },
    sound: { play: jest.fn() },
    haptics: { trigger: jest.fn() },
    splashScreen: { hide: jest.fn() },
    Gradient: View,
    TimePicker: FakeTimePicker,
    ...overrides,
  };
};
