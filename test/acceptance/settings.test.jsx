import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { version } from '../../package.json';
import { selectSettings } from '../../src/db/settings';
import {
  confirmDialog,
  enterPin,
  pressButton,
  pressRole,
  pressTestId,
  returnToGarden,
  typeText,
} from '../support/actions';
import { runInBackground } from '../support/app';
import {
  enterWrongPin,
  launchDashboard,
  openTab,
  queryHeading,
} from '../support/parentActions';
import { NEW_PIN, PRO_ENTITLEMENT } from '../support/parentData';

let services;

beforeEach(async () => {
  ({ services } = await launchDashboard({ habits: [{}] }));
  await openTab('Settings');
});

const reopenUnlockScreen = async () => {
  await returnToGarden();
  await pressTestId('parent-lock');
};

test('shows the version', () => {
  expect(screen.getByText(`Tendling ${version}`)).toBeOnTheScreen();
});

test('the note that the garden lives only on this device opens the privacy page', async () => {
  await pressButton(/The garden lives only on this device/);

  expect(queryHeading('We collect nothing')).toBeOnTheScreen();
});

test.each([
  ['Reminders', 'remindersEnabled'],
  ['Sounds and vibration', 'soundEnabled'],
])('the "%s" switch turns off %s', async (name, field) => {
  await pressRole('switch', name);

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
  expect(selectSettings(services.database)[field]).toBe(false);
});

test('the dark appearance applies at once', async () => {
  await pressButton(/Appearance/);
  await pressRole('radio', 'Dark');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

describe('the biometric switch', () => {
  const SWITCH_NAME = 'Face or fingerprint unlock';

  test('first says that every enrolled face or finger will pass', async () => {
    await pressRole('switch', SWITCH_NAME);

    expect(screen.getByText(/Every face or finger saved/)).toBeOnTheScreen();
    expect(selectSettings(services.database).biometricEnabled).toBe(false);
  });

  test('stays off after a wrong PIN', async () => {
    await pressRole('switch', SWITCH_NAME);
    await confirmDialog();

    await enterWrongPin();

    expect(selectSettings(services.database).biometricEnabled).toBe(false);
  });

  test('turned on, unlocks without the PIN', async () => {
    await pressRole('switch', SWITCH_NAME);
    await confirmDialog();
    await enterPin();

    await reopenUnlockScreen();

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });

  test('turned off again, leaves only the PIN', async () => {
    await pressRole('switch', SWITCH_NAME);
    await confirmDialog();
    await enterPin();
    await pressRole('switch', SWITCH_NAME);

    await reopenUnlockScreen();

    expect(queryHeading('Grown-ups only')).toBeOnTheScreen();
  });

  test('is replaced by a note when no biometric is enrolled', async () => {
    await runInBackground(() => services.biometrics.setSupported(false));

    expect(screen.getByText('Not set up on this device')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: SWITCH_NAME })).toBeNull();
  });
});

describe('Change PIN', () => {
  beforeEach(() => pressButton('Change PIN'));

  test('requires the current PIN', async () => {
    await enterWrongPin();

    expect(screen.getByText(/That PIN is not right/)).toBeOnTheScreen();
  });

  test('makes the new PIN unlock once it is entered twice', async () => {
    await enterPin();
    await enterPin(NEW_PIN);
    await enterPin(NEW_PIN);

    await reopenUnlockScreen();
    await enterPin(NEW_PIN);

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });

  test('keeps the old PIN when the two entries differ', async () => {
    await enterPin();
    await enterPin(NEW_PIN);
    await enterWrongPin();
    await pressButton('Back');

    await reopenUnlockScreen();
    await enterPin();

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  test('activates a subscription that the store has', async () => {
    services.billing.setEntitlement(PRO_ENTITLEMENT);

    await pressButton('Restore purchases');

    expect(screen.getByText('Your subscription is active.')).toBeOnTheScreen();
  });

  test.each([
    ['succeed', /no active subscription/],
    ['unreachable', /could not be reached/],
  ])('in store mode %s reports %s', async (mode, expectedMessage) => {
    services.billing.setMode(mode);

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('Delete all data', () => {
  beforeEach(() => pressButton('Delete all data'));

  test('deletes nothing when cancelled', async () => {
    await pressButton('Cancel');

    expect(selectSettings(services.database)).not.toBeNull();
  });

  test('leads to a first run that ends on a locked, empty Garden', async () => {
    await confirmDialog();

    await pressTestId('welcome-continue');
    await typeText('Name', 'Cleo');
    await pressTestId('child-save');
    await enterPin(NEW_PIN);
    await enterPin(NEW_PIN);
    await pressTestId('biometric-skip');

    expect(
      screen.getByText('Ask a grown-up to plant the first habit'),
    ).toBeOnTheScreen();
  });
});
