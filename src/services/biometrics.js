/* global performance */
import { AppState, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

const SERVICE = 'biometric-token';
const TOKEN = 'biometrics-enabled';

// Android's key decrypts without a prompt for 5 seconds after any device
// authentication, including a passcode unlock.
const ANDROID_PROMPT_DELAY_MS = 6000;

const isSupported = async () =>
  Boolean(await Keychain.getSupportedBiometryType());

const enable = async () => {
  if (!(await isSupported())) {
    throw new Error('enable requires an enrolled strong biometric');
  }
  await Keychain.setGenericPassword('parent', TOKEN, {
    service: SERVICE,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    // RSA encrypts with the public key, so Android does not prompt on write.
    storage: Keychain.STORAGE_TYPE.RSA,
  });
};

const disable = () => Keychain.resetGenericPassword({ service: SERVICE });

/** Resolves null if the item is missing or the prompt fails for any reason. */
const readToken = async authenticationPrompt => {
  try {
    const credentials = await Keychain.getGenericPassword({
      service: SERVICE,
      accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      authenticationPrompt,
    });
    return credentials ? credentials.password : null;
  } catch {
    return null;
  }
};

export const createBiometrics = () => {
  // performance.now() is monotonic: setting the clock cannot shorten the delay.
  let delayStartMs = performance.now();

  const restartDelay = () => {
    delayStartMs = performance.now();
  };

  const getPromptDelayMs = () => {
    if (Platform.OS !== 'android') {
      return 0;
    }
    // On resume, a timer can fire before the 'active' event arrives.
    if (AppState.currentState !== 'active') {
      return ANDROID_PROMPT_DELAY_MS;
    }
    const elapsedMs = performance.now() - delayStartMs;
    return Math.max(0, Math.ceil(ANDROID_PROMPT_DELAY_MS - elapsedMs));
  };

  const authenticate = async ({ title, cancel }) => {
    if (getPromptDelayMs() > 0) {
      return false;
    }
    const isMatch = (await readToken({ title, cancel })) === TOKEN;
    if (isMatch) {
      restartDelay();
    }
    return isMatch;
  };

  AppState.addEventListener('change', restartDelay);

  return { isSupported, enable, disable, authenticate, getPromptDelayMs };
};
