import { screen } from '@testing-library/react-native';
import { createReminderSync } from '../../src/commands/reminders';
import {
  confirmDialog,
  enterPin,
  getDisplayedStreak,
  openDashboard,
  openNewHabitEditor,
  pressButton,
  pressTestId,
  pressTile,
  typeText,
} from '../support/actions';
import { launchApp, relaunchApp, renderApp } from '../support/app';
import { createFamily, PIN, repeatCount } from '../support/family';
import { openTab } from '../support/parentActions';
import { readTables } from '../support/tableRows';
import { fillDiskOn, freeDiskSpace } from './support/diskSpace';

const MESSAGE = /this device is out of storage/;

let services;
let tablesBeforeFault;

const injectFullDisk = triggerEvent => {
  fillDiskOn(services.database, triggerEvent);
  tablesBeforeFault = readTables(services.database);
};

describe('a tap that fills the disk after its entry is written', () => {
  beforeEach(async () => {
    ({ services } = await launchApp({ habits: [{ pastCounts: [1, 1] }] }));
    injectFullDisk('UPDATE ON habits');
    await pressTile();
  });

  test('reports the cause and stores nothing', () => {
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(readTables(services.database)).toEqual(tablesBeforeFault);
  });

  test('is not celebrated', () => {
    expect(screen.getByTestId('plant-sprout-pending')).toBeOnTheScreen();
    expect(services.sound.play).not.toHaveBeenCalled();
  });

  test('succeeds when repeated with free space', async () => {
    freeDiskSpace(services.database);
    await pressTile();

    expect(getDisplayedStreak()).toBe(3);
  });
});

describe('a save that fills the disk after its habit is written', () => {
  beforeEach(async () => {
    ({ services } = await launchApp());
    await openDashboard();
    await openNewHabitEditor();
    await typeText('Title', 'Feed the cat');
    injectFullDisk('INSERT ON habitRevisions');
    await pressTestId('habit-save');
  });

  test('reports the cause and stores nothing', () => {
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(readTables(services.database)).toEqual(tablesBeforeFault);
  });

  test('stores the typed habit when repeated with free space', async () => {
    freeDiskSpace(services.database);
    await pressTestId('habit-save');

    expect(screen.getByTestId('habit-row')).toHaveTextContent(/Feed the cat/);
  });
});

describe('a launch on a full disk after a missed day', () => {
  beforeEach(async () => {
    ({ services } = await createFamily({ habits: [{ pastCounts: [1, 1] }] }));
    injectFullDisk('UPDATE ON habits');
    services.clock.advanceDays(1);
    await renderApp(services);
  });

  test('reports the cause and keeps the stored habits', () => {
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(readTables(services.database).habits).toEqual(
      tablesBeforeFault.habits,
    );
  });

  test('shows the streak of the new day', () => {
    expect(getDisplayedStreak()).toBe(0);
    expect(screen.getByTestId('plant-seed-drooping')).toBeOnTheScreen();
  });
});

describe('a PIN attempt that cannot be counted', () => {
  beforeEach(async () => {
    ({ services } = await launchApp());
    injectFullDisk('UPDATE ON settings');
    await pressTestId('parent-lock');
  });

  test.each([
    ['correct', PIN],
    ['wrong', '0000'],
  ])('reports the cause, and not that the PIN is %s', async (_, pin) => {
    await enterPin(pin);

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Enter your parent PIN.')).toBeOnTheScreen();
  });

  test('unlocks when repeated with free space', async () => {
    await enterPin();
    freeDiskSpace(services.database);
    await enterPin();

    expect(screen.getByTestId('dashboard-exit')).toBeOnTheScreen();
  });
});

describe('a milestone dismissed on a full disk', () => {
  beforeEach(async () => {
    ({ services } = await launchApp({
      habits: [{ pastCounts: repeatCount(1, 6) }],
    }));
    await pressTile();
    injectFullDisk('UPDATE ON milestones');
    await pressTestId('celebration-dismiss');
  });

  test('closes and reports the cause', () => {
    expect(screen.queryByText('7 days in a row!')).not.toBeOnTheScreen();
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('plays again at the next launch', async () => {
    await relaunchApp(services);

    expect(screen.getByText('7 days in a row!')).toBeOnTheScreen();
  });
});

describe('Delete all data without the space for VACUUM', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    ({ services } = await createFamily({
      habits: [{ reminderTime: '19:00' }],
    }));
    await createReminderSync(services)();
    // VACUUM needs space in the write-ahead log, which has no page limit.
    const driver = services.openDriver();
    const execute = (sql, params) => {
      if (sql === 'VACUUM') {
        throw new Error('database or disk is full');
      }
      return driver.execute(sql, params);
    };
    await renderApp({
      ...services,
      openDriver: () => ({ ...driver, execute }),
    });
    await openDashboard();
    await openTab('Settings');
    await pressButton('Delete all data');
    await confirmDialog();
  });

  test('does not report the committed deletion as unsaved', () => {
    expect(screen.getByTestId('welcome-continue')).toBeOnTheScreen();
    expect(screen.queryByText(/That was not saved/)).not.toBeOnTheScreen();
  });

  test('still cancels the reminders', () => {
    expect(services.reminders.getPending()).toEqual([]);
  });
});
