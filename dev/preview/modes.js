import { BILLING_MODES } from '../fakes/billing';
import { readValue, writeValue } from './storage';

// The first of each control's modes is its default.
export const MODE_CONTROLS = [
  {
    storageKey: 'biometricsMode',
    label: 'Biometric prompt',
    modes: ['fail', 'match', 'unsupported'],
    applyMode: ({ biometrics }, mode) => {
      biometrics.setSupported(mode !== 'unsupported');
      biometrics.setResult(mode === 'match');
    },
  },
  {
    storageKey: 'billingMode',
    label: 'Store',
    modes: BILLING_MODES,
    applyMode: ({ billing }, mode) => billing.setMode(mode),
  },
  {
    storageKey: 'remindersMode',
    label: 'Notification permission',
    modes: ['granted', 'denied'],
    applyMode: ({ reminders }, mode) => reminders.setPermission(mode),
  },
  {
    storageKey: 'connectivityMode',
    label: 'Network',
    modes: ['online', 'offline'],
    applyMode: ({ connectivity }, mode) =>
      connectivity.setConnected(mode === 'online'),
  },
];

export const getMode = control =>
  readValue(control.storageKey) ?? control.modes[0];

export const setMode = (services, control, mode) => {
  control.applyMode(services, mode);
  writeValue(control.storageKey, mode);
};

export const restoreModes = services => {
  MODE_CONTROLS.forEach(control =>
    control.applyMode(services, getMode(control)),
  );
};
