import { AppState, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { createBiometrics } from '../../src/services/biometrics';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    getSupportedBiometryType: jest.fn(),
  };
});
jest.useFakeTimers();

const PROMPT = { title: 'Unlock', cancel: 'Use PIN' };

let biometrics;

const setAppState = state => {
  AppState.currentState = state;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
};

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  AppState.currentState = 'active';
  Keychain.getSupportedBiometryType.mockResolvedValue('FaceID');
  Keychain.getGenericPassword.mockResolvedValue({
    password: 'biometrics-enabled',
  });
  biometrics = createBiometrics();
});

test.each([
  ['Fingerprint', true],
  [null, false],
])('isSupported maps biometry type %s to %s', async (type, expected) => {
  Keychain.getSupportedBiometryType.mockResolvedValue(type);

  expect(await biometrics.isSupported()).toBe(expected);
});

test('enable writes a token that requires a biometric', async () => {
  await biometrics.enable();

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'parent',
    'biometrics-enabled',
    {
      service: 'biometric-token',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      accessControl: 'BiometryCurrentSet',
      storage: 'KeystoreRSAECB',
    },
  );
});

test('enable rejects without writing when no biometric is enrolled', async () => {
  Keychain.getSupportedBiometryType.mockResolvedValue(null);

  await expect(biometrics.enable()).rejects.toThrow('enrolled');
  expect(Keychain.setGenericPassword).not.toHaveBeenCalled();
});

test('disable deletes the token', async () => {
  await biometrics.disable();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'biometric-token',
  });
});

describe('authenticate', () => {
  test('requests a prompt without a passcode fallback', async () => {
    await biometrics.authenticate(PROMPT);

    expect(Keychain.getGenericPassword).toHaveBeenCalledWith({
      service: 'biometric-token',
      accessControl: 'BiometryCurrentSet',
      authenticationPrompt: PROMPT,
    });
  });

  test('resolves true for the expected token', async () => {
    expect(await biometrics.authenticate(PROMPT)).toBe(true);
  });

  test.each([
    ['a missing item', false],
    ['another value', { password: 'other' }],
  ])('resolves false for %s', async (_description, credentials) => {
    Keychain.getGenericPassword.mockResolvedValue(credentials);

    expect(await biometrics.authenticate(PROMPT)).toBe(false);
  });

  test('resolves false when the prompt rejects', async () => {
    Keychain.getGenericPassword.mockRejectedValue(new Error('E_AUTH_CANCELED'));

    expect(await biometrics.authenticate(PROMPT)).toBe(false);
  });
});

test('the prompt delay is 0 on iOS', () => {
  expect(biometrics.getPromptDelayMs()).toBe(0);
});

describe('the prompt delay on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test.each([
    [0, 6000],
    [2500, 3500],
    [7000, 0],
  ])('%i ms after launch is %i ms', (elapsedMs, expectedMs) => {
    jest.advanceTimersByTime(elapsedMs);

    expect(biometrics.getPromptDelayMs()).toBe(expectedMs);
  });

  test('does not elapse in the background', () => {
    setAppState('background');
    jest.advanceTimersByTime(60_000);

    expect(biometrics.getPromptDelayMs()).toBe(6000);
  });

  test('restarts on return to active', () => {
    setAppState('background');
    jest.advanceTimersByTime(60_000);
    setAppState('active');

    expect(biometrics.getPromptDelayMs()).toBe(6000);
  });

  test('restarts after a successful prompt', async () => {
    jest.advanceTimersByTime(6000);
    await biometrics.authenticate(PROMPT);

    expect(biometrics.getPromptDelayMs()).toBe(6000);
  });

  test('does not restart after a failed prompt', async () => {
    Keychain.getGenericPassword.mockRejectedValue(new Error('E_AUTH_CANCELED'));
    jest.advanceTimersByTime(6000);
    await biometrics.authenticate(PROMPT);

    expect(biometrics.getPromptDelayMs()).toBe(0);
  });

  test('ignores a change of the system time', () => {
    jest.setSystemTime(Date.now() + 60_000);

    expect(biometrics.getPromptDelayMs()).toBe(6000);
  });

  test('makes authenticate resolve false without reading the token', async () => {
    jest.advanceTimersByTime(5999);

    expect(await biometrics.authenticate(PROMPT)).toBe(false);
    expect(Keychain.getGenericPassword).not.toHaveBeenCalled();
  });
});
