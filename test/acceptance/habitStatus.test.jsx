import { screen } from '@testing-library/react-native';
import {
  confirmDialog,
  getDashboardRow,
  getDisplayedStreak,
  openHabitEditor,
  pressButton,
  pressTestId,
  returnToGarden,
  typeText,
} from '../support/actions';
import { launchDashboard } from '../support/parentActions';
import { countRowsByTable } from '../support/tableRows';

describe('the Editor of an active habit', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await launchDashboard({
      habits: [{ pastCounts: [1, 1] }],
    }));
    await openHabitEditor();
  });

  test('Pause returns to the Dashboard, which shows the new status', async () => {
    await pressTestId('habit-pause');

    expect(getDashboardRow()).toHaveTextContent(/Paused/);
  });

  test('Pause also saves the edits in the form', async () => {
    await typeText('Title', 'Floss');
    await pressTestId('habit-pause');

    expect(getDashboardRow('Floss')).toBeOnTheScreen();
  });

  test('Pause shows the error of an invalid form', async () => {
    await typeText('Title', '');
    await pressTestId('habit-pause');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
  });

  test('Delete removes the habit and its history once confirmed', async () => {
    await pressButton('Delete habit');
    await confirmDialog();

    expect(countRowsByTable(services.database)).toMatchObject({
      habits: 0,
      habitRevisions: 0,
      entries: 0,
    });
  });

  test('Delete removes nothing when cancelled', async () => {
    await pressButton('Delete habit');
    await pressButton('Cancel');

    expect(countRowsByTable(services.database).habits).toBe(1);
  });

  test('Delete returns to the Dashboard without asking about unsaved changes', async () => {
    await typeText('Title', '');
    await pressButton('Delete habit');
    await confirmDialog();

    expect(screen.getByText('Nothing planted yet')).toBeOnTheScreen();
  });
});

describe('the Editor of a paused habit', () => {
  beforeEach(async () => {
    await launchDashboard({ habits: [{ pastCounts: [1, 1], isPaused: true }] });
    await openHabitEditor();
  });

  test('Resume returns the plant to the Garden with its streak', async () => {
    await pressTestId('habit-resume');
    await returnToGarden();

    expect(getDisplayedStreak()).toBe(2);
  });

  test('Save leaves it paused', async () => {
    await typeText('Title', 'Floss');
    await pressTestId('habit-save');

    expect(getDashboardRow('Floss')).toHaveTextContent(/Paused/);
  });
});
