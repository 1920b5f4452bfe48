import { screen } from '@testing-library/react-native';
import {
  dispatchEvent,
  enterPin,
  getTile,
  openDashboard,
  openHabitEditor,
  pressTestId,
} from '../support/actions';
import { launchApp } from '../support/app';
import { repeatCount } from '../support/family';

const COUNT_HABIT = { kind: 'count', target: 6, todayCount: 2 };
const MONDAY_HABIT = { schedule: { mode: 'custom', days: [1] } };

const performAction = (element, actionLabel) => {
  const { name } = element.props.accessibilityActions.find(
    ({ label }) => label === actionLabel,
  );
  return dispatchEvent(element, 'accessibilityAction', {
    nativeEvent: { actionName: name },
  });
};

test.each([
  ['To do, 7 days in a row, Sapling', { pastCounts: repeatCount(1, 7) }],
  ['Done, 1 day in a row, Sprout', { todayCount: 1 }],
  ['Thirsty, 0 days in a row, Seed', { pastCounts: [0] }],
  ['Rest day, 0 days in a row, Seed', MONDAY_HABIT],
  ['To do, 2 of 6, 0 days in a row, Seed', COUNT_HABIT],
])('a plant is read as its title and "%s"', async (expectedState, habit) => {
  await launchApp({ habits: [habit] });

  expect(getTile()).toHaveAccessibleName(`Brush teeth, ${expectedState}`);
});

test('a resting plant is disabled', async () => {
  await launchApp({ habits: [MONDAY_HABIT] });

  expect(getTile()).toBeDisabled();
});

test.each([
  ['Add 1', /3 of 6/],
  ['Remove 1', /1 of 6/],
])('the action "%s" changes the count', async (actionLabel, expectedName) => {
  await launchApp({ habits: [COUNT_HABIT] });

  await performAction(getTile(), actionLabel);

  expect(getTile()).toHaveAccessibleName(expectedName);
});

test('a day chip is read as the full weekday and its state', async () => {
  await launchApp({ habits: [MONDAY_HABIT] });
  await openDashboard();

  await openHabitEditor();

  expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Tuesday' })).not.toBeChecked();
});

test('only the current parent tab is selected', async () => {
  await launchApp();

  await openDashboard();

  expect(screen.getByLabelText('Habits')).toBeSelected();
  expect(screen.getByLabelText('Settings')).not.toBeSelected();
});

test('the PIN pad reports how many digits are entered', async () => {
  await launchApp();
  await pressTestId('parent-lock');

  await enterPin('12');

  expect(screen.getByLabelText('2 of 4 digits entered')).toBeOnTheScreen();
});
