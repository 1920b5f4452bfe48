import initSqlJs from 'sql.js';
import { createFakeReminders } from '../../test/fakes/reminders';
import { createFakeBilling } from '../fakes/billing';
import { createFakeBiometrics } from '../fakes/biometrics';
import { createFakeConnectivity } from '../fakes/connectivity';
import { createFakeSecureStorage } from '../fakes/secureStorage';
import { createOffsetClock } from './clock';
import CssGradient from './components/CssGradient';
import HtmlTimePicker from './components/HtmlTimePicker';
import { openSqlJsDriver } from './sqlJsDriver';
import { readValue, writeValue } from './storage';

// Long enough for the Paywall's loading state to be visible.
const BILLING_DELAY_MS = 400;

const browserLocale = {
  getLanguageTags: () => [...navigator.languages],
  uses24HourClock: () =>
    !Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
};

export const createPreviewServices = async () => {
  const sqlJs = await initSqlJs({ locateFile: () => '/sql.wasm' });
  const clock = createOffsetClock();

  return {
    openDriver: () => openSqlJsDriver(sqlJs),
    clock,
    locale: browserLocale,
    secureStorage: createFakeSecureStorage({
      pinHash: readValue('pinHash'),
      onChange: pinHash => writeValue('pinHash', pinHash),
    }),
    biometrics: createFakeBiometrics({
      isEnabled: readValue('hasBiometricToken'),
      onChange: isEnabled => writeValue('hasBiometricToken', isEnabled),
    }),
    reminders: createFakeReminders({ clock }),
    billing: createFakeBilling({
      clock,
      delayMs: BILLING_DELAY_MS,
      entitlement: readValue('entitlement'),
      onChange: entitlement => writeValue('entitlement', entitlement),
    }),
    connectivity: createFakeConnectivity(),
    systemSettings: { open: async () => {} },
    sound: { play: () => {} },
    haptics: { trigger: () => {} },
    splashScreen: { hide: async () => {} },
    Gradient: CssGradient,
    TimePicker: HtmlTimePicker,
  };
};
