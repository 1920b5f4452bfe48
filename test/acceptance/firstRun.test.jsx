import { screen } from '@testing-library/react-native';
import { selectChildren } from '../../src/db/children';
import { selectSettings } from '../../src/db/settings';
import {
  enterPin,
  openDashboard,
  pressButton,
  pressRole,
  pressTestId,
  typeText,
} from '../support/actions';
import { relaunchApp, renderApp } from '../support/app';
import { createTestServices } from '../support/family';

const EMPTY_PROMPT = 'Ask a grown-up to plant the first habit';

let services;

beforeEach(() => {
  services = createTestServices();
});

const enterChildName = async () => {
  await renderApp(services);
  await pressTestId('welcome-continue');
  await typeText('Name', 'Ada');
};

const saveChildAndPin = async () => {
  await pressTestId('child-save');
  await enterPin();
  await enterPin();
};

test('stores the name and avatar that were chosen', async () => {
  await enterChildName();
  await pressRole('radio', 'Owl');
  await pressRole('radio', 'Teal');

  await saveChildAndPin();

  expect(selectChildren(services.database)).toMatchObject([
    { name: 'Ada', avatarAnimal: 'owl', avatarColor: 'teal' },
  ]);
});

test('keeps the name when the parent goes back from the PIN', async () => {
  await enterChildName();
  await pressTestId('child-save');

  await pressButton('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
});

describe('after the first entry of the PIN', () => {
  beforeEach(async () => {
    await enterChildName();
    await pressTestId('child-save');
    await enterPin();
  });

  test('nothing is stored', () => {
    expect(selectChildren(services.database)).toEqual([]);
    expect(selectSettings(services.database)).toBeNull();
  });

  test('a relaunch starts at the welcome screen', async () => {
    await relaunchApp(services);

    expect(screen.getByTestId('welcome-continue')).toBeOnTheScreen();
  });

  test('a different second entry restarts the choice of PIN', async () => {
    await enterPin('9999');

    expect(screen.getByText(/did not match/)).toBeOnTheScreen();
    expect(screen.getByText('Choose a parent PIN')).toBeOnTheScreen();
  });
});

describe('at the biometric offer', () => {
  beforeEach(async () => {
    await enterChildName();
    await saveChildAndPin();
  });

  test.each([
    ['Turn on', true],
    ['Not now', false],
  ])(
    '"%s" opens the Garden with biometricEnabled %s',
    async (label, expected) => {
      await pressButton(label);

      expect(screen.getByText(EMPTY_PROMPT)).toBeOnTheScreen();
      expect(selectSettings(services.database).biometricEnabled).toBe(expected);
    },
  );

  test('a relaunch keeps the PIN, which opens the Dashboard', async () => {
    await relaunchApp(services);

    await openDashboard();

    expect(screen.getByTestId('dashboard-exit')).toBeOnTheScreen();
  });
});

test('omits the biometric offer when no biometric is enrolled', async () => {
  services.biometrics.setSupported(false);
  await enterChildName();

  await saveChildAndPin();

  expect(screen.getByText(EMPTY_PROMPT)).toBeOnTheScreen();
});
