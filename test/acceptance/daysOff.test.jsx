import { screen, within } from '@testing-library/react-native';
import { toggleEntry } from '../../src/commands/entries';
import { createScheduleException } from '../../src/commands/scheduleExceptions';
import { listDates } from '../../src/domain/dates';
import { createSickDay } from '../../src/domain/scheduleExceptions';
import {
  confirmDialog,
  getDisplayedStreak,
  getTile,
  openDashboard,
  pressButton,
  pressRole,
  pressTile,
  returnToGarden,
} from '../support/actions';
import {
  launchApp,
  renderApp,
  runInBackground,
  waitForReminderSync,
} from '../support/app';
import {
  createFamily,
  repeatCount,
  TODAY,
  withDate,
  YESTERDAY,
} from '../support/family';
import { listPendingDateTimes } from '../support/reminders';

const GRADUATION_TITLE = 'Brush teeth is part of you now!';

const markSickToday = async () => {
  await openDashboard();
  await pressButton('Sick today');
  await confirmDialog();
};

const openExceptionList = async () => {
  await openDashboard();
  await pressButton('Days off');
};

const openExceptionEditor = async () => {
  await openExceptionList();
  await pressButton('Add days off');
};

const selectRange = async (firstLabel, secondLabel) => {
  await pressRole('checkbox', firstLabel);
  await pressRole('checkbox', secondLabel);
};

const returnFromListToGarden = async () => {
  await pressButton('Back');
  await returnToGarden();
};

describe('"Sick today"', () => {
  test('rests the plants in two taps from the Dashboard', async () => {
    await launchApp({ habits: [{ pastCounts: [1] }] });

    await markSickToday();
    await returnToGarden();

    expect(
      within(getTile()).getByTestId('plant-sprout-resting'),
    ).toBeOnTheScreen();
  });

  test("cancels today's reminder and keeps tomorrow's", async () => {
    const { services } = await launchApp({
      habits: [{ reminderTime: '19:00' }],
    });
    await waitForReminderSync();

    await markSickToday();
    await waitForReminderSync();

    expect(listPendingDateTimes(services)[0]).toBe('2027-01-09 19:00');
  });
});

describe('graduation', () => {
  test('follows two completions after a 20-day streak and four sick days marked afterwards', async () => {
    const { services } = await launchApp({
      habits: [{ pastCounts: [...repeatCount(1, 20), ...repeatCount(0, 4)] }],
    });
    await openExceptionEditor();
    await selectRange('Monday, January 4', 'Thursday, January 7');
    await pressButton('Save');
    await returnFromListToGarden();

    await pressTile();
    expect(getDisplayedStreak()).toBe(21);
    await runInBackground(() => services.clock.advanceDays(1));
    await pressTile();

    expect(await screen.findByText(GRADUATION_TITLE)).toBeOnTheScreen();
  });

  test('is reached on a daily habit by a child away every second weekend', async () => {
    const { services, habitId } = await launchApp({
      habits: [{ todayCount: 1 }],
    });
    await openExceptionEditor();
    await pressRole('radio', 'Away');
    await selectRange('Saturday, January 9', 'Sunday, January 10');
    await pressRole('radio', 'Every two weeks');
    await pressButton('Save');
    screen.unmount();

    const scheduledDates = [
      ...listDates('2027-01-11', '2027-01-22'),
      ...listDates('2027-01-25', '2027-02-01'),
    ];
    scheduledDates.forEach(date =>
      toggleEntry(withDate(services, date), habitId),
    );
    services.clock.setLocalTime('2027-02-02T09:00');
    await renderApp(services);
    expect(getDisplayedStreak()).toBe(21);
    await pressTile();

    expect(await screen.findByText(GRADUATION_TITLE)).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await launchApp({ children: { Ada: [{}], Ben: [] } });
    await openExceptionEditor();
  });

  test('saves a holiday for all children', async () => {
    await pressRole('radio', 'All children');
    await pressRole('radio', 'Holiday');
    await pressButton('Save');

    expect(screen.getByText('All children · Holiday')).toBeOnTheScreen();
  });

  test('saves a range selected backward across two months', async () => {
    await pressRole('checkbox', 'Saturday, January 2');
    await pressButton('Previous month');
    await pressRole('checkbox', 'Wednesday, December 30');
    await pressButton('Save');

    expect(screen.getByText('Ada · Sick')).toBeOnTheScreen();
    expect(screen.getByText('Wed, Dec 30 – Sat, Jan 2')).toBeOnTheScreen();
  });

  test('disables the days more than 14 days back', async () => {
    await pressButton('Previous month');

    expect(screen.getByLabelText('Thursday, December 24')).toBeDisabled();
    expect(screen.getByLabelText('Friday, December 25')).toBeEnabled();
  });

  test('explains why seven days cannot repeat every week', async () => {
    await selectRange('Monday, January 11', 'Sunday, January 17');
    await pressRole('radio', 'Every week');
    await pressButton('Save');

    expect(screen.getByText(/6 days or fewer/)).toBeOnTheScreen();
  });
});

test.each([
  ['End now', 'keeps the past day off', 3],
  ['Delete', 'counts the past day as missed', 1],
])(
  '"%s" schedules today and %s',
  async (buttonName, _description, expectedStreak) => {
    const { services, childId } = await createFamily({
      habits: [{ pastCounts: [1, 1, 0] }],
    });
    createScheduleException(services, {
      ...createSickDay(childId, YESTERDAY),
      endDate: TODAY,
    });
    await renderApp(services);
    await openExceptionList();

    await pressButton(buttonName);
    await confirmDialog();
    await returnFromListToGarden();
    await pressTile();

    expect(getDisplayedStreak()).toBe(expectedStreak);
  },
);
