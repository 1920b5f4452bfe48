import { screen } from '@testing-library/react-native';
import { selectChildren } from '../../src/db/children';
import { selectSettings } from '../../src/db/settings';
import {
  enterPin,
  openDashboard,
  openNewHabitEditor,
  pressButton,
  pressTestId,
  returnToGarden,
  typeText,
} from '../support/actions';
import {
  advanceTime,
  launchApp,
  relaunchApp,
  renderApp,
  runInBackground,
} from '../support/app';
import { createTestServices } from '../support/family';
import {
  enterWrongPin,
  launchDashboard,
  openTab,
  pressHardwareBack,
  queryHeading,
  setUpHardwareBack,
} from '../support/parentActions';

let services;

const expectLockedGarden = () => {
  expect(screen.getByTestId('parent-lock')).toBeOnTheScreen();
  expect(
    screen.queryByTestId('add-habit', { includeHiddenElements: true }),
  ).toBeNull();
};

describe('first run, after the first entry of the PIN', () => {
  beforeEach(async () => {
    services = createTestServices();
    await renderApp(services);
    await pressTestId('welcome-continue');
    await typeText('Name', 'Ada');
    await pressTestId('child-save');
    await enterPin();
  });

  test('has stored nothing', () => {
    expect(selectChildren(services.database)).toEqual([]);
    expect(selectSettings(services.database)).toBeNull();
  });

  test('starts again if the second entry differs', async () => {
    await enterWrongPin();

    expect(screen.getByText(/did not match/)).toBeOnTheScreen();
    expect(queryHeading('Choose a parent PIN')).toBeOnTheScreen();
  });
});

describe('the PIN pad', () => {
  beforeEach(async () => {
    ({ services } = await launchApp());
    await pressTestId('parent-lock');
  });

  test('reports a wrong PIN and clears its digits', async () => {
    await enterWrongPin();

    expect(screen.getByText(/That PIN is not right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  test('lets a mistyped digit be deleted', async () => {
    await enterPin('129');
    await pressButton('Delete last digit');
    await enterPin('34');

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });

  test('counts failed attempts across a restart', async () => {
    await enterWrongPin(4);
    await relaunchApp(services);
    await pressTestId('parent-lock');
    await enterWrongPin();

    expect(queryHeading('Too many tries')).toBeOnTheScreen();
  });

  describe('after five wrong PINs', () => {
    beforeEach(() => enterWrongPin(5));

    test('counts down', async () => {
      await advanceTime(services, 59_000);

      expect(screen.getByText('Try again in 1 second')).toBeOnTheScreen();
    });

    test('refuses the correct PIN, even after a restart', async () => {
      services.clock.advanceMs(20_000);
      await relaunchApp(services);
      await openDashboard();

      expect(screen.getByText('Try again in 40 seconds')).toBeOnTheScreen();
    });

    test('counts down from 60 when the clock moves backward', async () => {
      await runInBackground(() => services.clock.advanceDays(-1));
      await advanceTime(services, 1000);

      expect(screen.getByText('Try again in 59 seconds')).toBeOnTheScreen();
    });
  });
});

describe('the open parent area', () => {
  beforeEach(async () => {
    ({ services } = await launchDashboard());
  });

  test('asks for the PIN again after a return to the Garden', async () => {
    await returnToGarden();
    await pressTestId('parent-lock');

    expect(queryHeading('Grown-ups only')).toBeOnTheScreen();
  });

  test('is locked after a restart', async () => {
    await relaunchApp(services);

    expectLockedGarden();
  });

  test('asks for the existing PIN after a restart without the keychain item', async () => {
    await services.secureStorage.deletePinHash();
    await relaunchApp(services);
    await pressTestId('parent-lock');

    expect(queryHeading('Grown-ups only')).toBeOnTheScreen();
  });

  test.each([
    ['2 minutes pass', 120_000],
    ['the clock moves backward', -1000],
  ])('locks when %s in the background', async (_description, durationMs) => {
    await runInBackground(() => services.clock.advanceMs(durationMs));

    expectLockedGarden();
  });

  test('stays open across two background periods of under 2 minutes', async () => {
    await runInBackground(() => services.clock.advanceMs(119_000));
    await runInBackground(() => services.clock.advanceMs(119_000));

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });

  test('closes an open confirmation when it locks', async () => {
    await openTab('Settings');
    await pressButton('Delete all data');

    await runInBackground(() => services.clock.advanceMs(120_000));

    expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  });
});

describe("Android's back button", () => {
  setUpHardwareBack();
  beforeEach(() => launchDashboard());

  test('locks from the Dashboard', async () => {
    await pressHardwareBack();

    expectLockedGarden();
  });

  test('does not re-enter the parent area from the Garden', async () => {
    await returnToGarden();
    await pressHardwareBack();

    expectLockedGarden();
  });

  test('leads from the PIN pad to the Garden', async () => {
    await returnToGarden();
    await pressTestId('parent-lock');
    await pressHardwareBack();

    expectLockedGarden();
  });

  test('leads from another tab to the Dashboard', async () => {
    await openTab('Settings');
    await pressHardwareBack();

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });

  test('asks before it leaves a form with unsaved changes', async () => {
    await openNewHabitEditor();
    await typeText('Title', 'Read');
    await pressHardwareBack();

    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
