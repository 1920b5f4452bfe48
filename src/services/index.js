import { Platform } from 'react-native';
import AndroidTimePicker from './AndroidTimePicker';
import * as billing from './billing';
import { createBiometrics } from './biometrics';
import * as clock from './clock';
import { createConnectivity } from './connectivity';
import { openDriver } from './database';
import Gradient from './Gradient';
import * as haptics from './haptics';
import IosTimePicker from './IosTimePicker';
import * as locale from './locale';
import { createReminders } from './reminders';
import * as secureStorage from './secureStorage';
import { createSound } from './sound';
import * as splashScreen from './splashScreen';
import * as systemSettings from './systemSettings';

/** Call once, at the top level of an entry point: it registers event handlers. */
export const createDeviceServices = () => ({
  openDriver,
  clock,
  locale,
  secureStorage,
  biometrics: createBiometrics(),
  reminders: createReminders(),
  billing,
  connectivity: createConnectivity(),
  systemSettings,
  sound: createSound(),
  haptics,
  splashScreen,
  Gradient,
  TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
});
