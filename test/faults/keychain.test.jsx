import { screen } from '@testing-library/react-native';
import { verifyPin } from '../../src/commands/pin';
import {
  confirmDialog,
  enterPin,
  openDashboard,
  pressButton,
  pressTestId,
  typeText,
} from '../support/actions';
import { launchApp, renderApp } from '../support/app';
import { createTestServices, PIN } from '../support/family';
import { openTab } from '../support/parentActions';
import { readTables } from '../support/tableRows';
import { NEW_PIN } from '../support/parentData';

const MESSAGE = /secure storage did not respond/;
const KEYCHAIN_ERROR = new Error('The keystore operation failed');

const enterPinTwice = async pin => {
  await enterPin(pin);
  await enterPin(pin);
};

const openSettings = async () => {
  await openDashboard();
  await openTab('Settings');
};

describe('a keychain error at first run', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    jest
      .spyOn(services.secureStorage, 'setPinHash')
      .mockRejectedValueOnce(KEYCHAIN_ERROR);
    await renderApp(services);
    await pressTestId('welcome-continue');
    await typeText('Name', 'Ada');
    await pressTestId('child-save');
    await enterPinTwice(PIN);
  });

  test('is reported and stores nothing', () => {
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(Object.values(readTables(services.database)).flat()).toEqual([]);
  });

  test('keeps the typed name for the next attempt', async () => {
    await enterPinTwice(PIN);
    await pressTestId('biometric-skip');

    expect(screen.getByText(/Ada.s garden/)).toBeOnTheScreen();
  });
});

describe('a keychain error at unlock', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { services } = await launchApp();
    jest
      .spyOn(services.secureStorage, 'getPinHash')
      .mockRejectedValue(KEYCHAIN_ERROR);
    await pressTestId('parent-lock');
  });

  test('still accepts the correct PIN', async () => {
    await enterPin(PIN);

    expect(screen.getByTestId('dashboard-exit')).toBeOnTheScreen();
  });

  test('still refuses a wrong PIN', async () => {
    await enterPin('0000');

    expect(screen.getByText(/That PIN is not right/)).toBeOnTheScreen();
  });
});

test('a keychain error in Change PIN is reported and keeps the old PIN', async () => {
  const { services } = await launchApp();
  jest
    .spyOn(services.secureStorage, 'setPinHash')
    .mockRejectedValue(KEYCHAIN_ERROR);
  await openSettings();
  await pressButton('Change PIN');
  await enterPin(PIN);
  await enterPinTwice(NEW_PIN);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

  screen.unmount();
  expect(await verifyPin(services, NEW_PIN)).toBe(false);
  expect(await verifyPin(services, PIN)).toBe(true);
});

test.each([
  ['secureStorage', 'deletePinHash'],
  ['biometrics', 'disable'],
])(
  'an error of %s.%s in Delete all data is reported and keeps the data and the PIN',
  async (serviceName, methodName) => {
    const { services } = await launchApp({ habits: [{ pastCounts: [1, 1] }] });
    jest
      .spyOn(services[serviceName], methodName)
      .mockRejectedValue(KEYCHAIN_ERROR);
    await openSettings();
    const expectedTables = readTables(services.database);
    await pressButton('Delete all data');
    await confirmDialog();
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

    screen.unmount();
    expect(readTables(services.database)).toEqual(expectedTables);
    expect(await verifyPin(services, PIN)).toBe(true);
  },
);
