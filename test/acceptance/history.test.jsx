import { screen } from '@testing-library/react-native';
import { createScheduleException } from '../../src/commands/scheduleExceptions';
import { createSickDay } from '../../src/domain/scheduleExceptions';
import { openDashboard, pressButton } from '../support/actions';
import { launchApp, renderApp } from '../support/app';
import { createFamily, repeatCount, YESTERDAY } from '../support/family';
import { openTab } from '../support/parentActions';

const openInsights = async () => {
  await openDashboard();
  await openTab('Insights');
};

const openHistory = async () => {
  await openInsights();
  await pressButton(/Brush teeth/);
};

const listMarkedDays = () =>
  screen
    .getAllByLabelText(/^\w+, \w+ \d+: /)
    .map(element => element.props['aria-label']);

test('the calendar marks each day up to today', async () => {
  const { services, childId } = await createFamily({
    isPro: true,
    habits: [
      {
        kind: 'count',
        target: 2,
        schedule: { mode: 'weekdays', days: [] },
        pastCounts: [2, 0, 0, 1, 0, 2, 0],
      },
    ],
  });
  createScheduleException(services, createSickDay(childId, YESTERDAY));
  await renderApp(services);

  await openHistory();

  expect(listMarkedDays()).toEqual([
    'Friday, January 1: Done',
    'Saturday, January 2: Rest day',
    'Sunday, January 3: Rest day',
    'Monday, January 4: Partly done',
    'Tuesday, January 5: Missed',
    'Wednesday, January 6: Done',
    'Thursday, January 7: Day off',
    'Friday, January 8: To do',
  ]);
});

describe('the history of a habit created on 29 December', () => {
  beforeEach(async () => {
    await launchApp({
      isPro: true,
      habits: [{ pastCounts: [...repeatCount(1, 7), 0, 1, 1] }],
    });
    await openHistory();
  });

  test('shows the total completions and both streaks', () => {
    expect(screen.getByLabelText('Days done: 9')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best streak: 7')).toBeOnTheScreen();
  });

  test('dates the milestone that was reached', () => {
    expect(screen.getByText('Jan 4, 2027')).toBeOnTheScreen();
    expect(screen.getAllByText('Not yet')).toHaveLength(2);
  });

  test('does not go past the current month', () => {
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  test('goes back as far as December', async () => {
    await pressButton('Previous month');

    expect(listMarkedDays()[0]).toBe('Tuesday, December 29: Done');
    expect(screen.getByLabelText('Previous month')).toBeDisabled();
  });
});

test('the free plan has no link to a history', async () => {
  await launchApp({ habits: [{ pastCounts: [1] }] });

  await openInsights();

  expect(screen.getByText('See Tendling Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Brush teeth/ })).toBeNull();
});
