import { screen } from '@testing-library/react-native';
import { selectAllHabits } from '../../src/db/habits';
import {
  getDashboardRow,
  openDashboard,
  openNewHabitEditor,
  pressRole,
  pressTestId,
  typeText,
} from '../support/actions';
import { launchApp } from '../support/app';

const TITLE = 'Read';

/** Opens the Editor on a new habit named TITLE, for the first of `children`. */
const launchEditor = async children => {
  const family = await launchApp({ children });
  await openDashboard();
  await openNewHabitEditor();
  await typeText('Title', TITLE);
  return family;
};

const listOwnerIds = ({ database }) =>
  selectAllHabits(database)
    .filter(habit => habit.title === TITLE)
    .map(habit => habit.childId);

test('one save plants the habit for each selected child', async () => {
  const { services, childIds } = await launchEditor({ Ada: [], Ben: [] });

  await pressRole('checkbox', 'Ben');
  await pressTestId('habit-save');

  expect(listOwnerIds(services).sort()).toEqual(childIds.sort());
});

test('a habit saved for a sibling only is shown on the Dashboard', async () => {
  const { services, childIds } = await launchEditor({ Ada: [], Ben: [] });

  await pressRole('checkbox', 'Ben');
  await pressRole('checkbox', 'Ada');
  await pressTestId('habit-save');

  expect(listOwnerIds(services)).toEqual([childIds[1]]);
  expect(getDashboardRow(TITLE)).toBeOnTheScreen();
});

test('a save over the free limit opens the Paywall and plants nothing', async () => {
  const { services } = await launchEditor({ Ada: [{}], Ben: [{}] });

  await pressRole('checkbox', 'Ben');
  await pressTestId('habit-save');

  expect(screen.getByText('Unlimited active habits')).toBeOnTheScreen();
  expect(listOwnerIds(services)).toEqual([]);
});

test('a save with no child selected shows the cause', async () => {
  await launchEditor({ Ada: [], Ben: [] });

  await pressRole('checkbox', 'Ada');
  await pressTestId('habit-save');

  expect(screen.getByText('Choose at least one child.')).toBeOnTheScreen();
});

test('the Editor offers no choice of children to a family with one', async () => {
  await launchEditor({ Ada: [] });

  expect(screen.queryByText('Who is it for?')).toBeNull();
});
