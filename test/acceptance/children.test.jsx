import { screen } from '@testing-library/react-native';
import { selectChildren } from '../../src/db/children';
import {
  confirmDialog,
  pressButton,
  pressRole,
  pressTestId,
  returnToGarden,
  typeText,
} from '../support/actions';
import { relaunchApp } from '../support/app';
import {
  launchDashboard,
  openTab,
  queryHeading,
} from '../support/parentActions';
import { countRowsByTable } from '../support/tableRows';

let services;

const launchChildList = async children => {
  ({ services } = await launchDashboard({ children, isPro: true }));
  await openTab('Children');
};

const deleteProfile = async namePattern => {
  await pressButton(namePattern);
  await pressButton('Delete profile');
  await confirmDialog();
};

describe('with two children', () => {
  beforeEach(() =>
    launchChildList({
      Ada: [{ pastCounts: [1, 1] }, { title: 'Read', todayCount: 1 }],
      Ben: [{ title: 'Tidy toys', todayCount: 1 }],
    }),
  );

  test('an added child appears in the list', async () => {
    await pressButton('Add child');
    await typeText('Name', 'Cleo');
    await pressTestId('child-save');

    expect(screen.getByRole('button', { name: /Cleo/ })).toBeOnTheScreen();
  });

  test('a child can be renamed and given another avatar', async () => {
    await pressButton(/Ben/);
    await typeText('Name', 'Benjamin');
    await pressRole('radio', 'Teal');
    await pressRole('radio', 'Owl');
    await pressTestId('child-save');

    expect(selectChildren(services.database)).toMatchObject([
      { name: 'Ada' },
      { name: 'Benjamin', avatarColor: 'teal', avatarAnimal: 'owl' },
    ]);
  });

  test.each([
    ['Enter a name.', ' '],
    ['Use 20 characters or fewer.', 'a'.repeat(21)],
  ])('an invalid name shows "%s"', async (message, name) => {
    await pressButton('Add child');
    await typeText('Name', name);
    await pressTestId('child-save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('deleting one removes that child, their habits and their entries', async () => {
    await deleteProfile(/Ada/);

    expect(screen.queryByText('Ada')).toBeNull();
    expect(screen.getByText('Ben')).toBeOnTheScreen();
    expect(countRowsByTable(services.database)).toMatchObject({
      children: 1,
      habits: 1,
      entries: 1,
    });
  });

  test('a cancelled deletion removes nothing', async () => {
    await pressButton(/Ada/);
    await pressButton('Delete profile');
    await pressButton('Cancel');

    expect(selectChildren(services.database)).toHaveLength(2);
  });
});

describe('with no child left', () => {
  beforeEach(async () => {
    await launchChildList({ Ada: [{}] });
    await deleteProfile(/Ada/);
  });

  test.each(['Habits', 'Insights', 'Children'])(
    'the %s tab offers to add one',
    async tabName => {
      await openTab(tabName);
      await pressButton('Add a child');

      expect(queryHeading('Add child')).toBeOnTheScreen();
    },
  );

  test('the Garden asks for a grown-up', async () => {
    await returnToGarden();

    expect(
      screen.getByText('Ask a grown-up to start your garden'),
    ).toBeOnTheScreen();
  });

  test('a restart leads to the PIN, not to first run', async () => {
    await relaunchApp(services);
    await pressTestId('parent-lock');

    expect(queryHeading('Grown-ups only')).toBeOnTheScreen();
  });

  test('the next child added gets the Garden', async () => {
    await pressButton('Add a child');
    await typeText('Name', 'Cleo');
    await pressTestId('child-save');
    await returnToGarden();

    expect(screen.getByText("Cleo's garden")).toBeOnTheScreen();
  });
});

test('with 20 children, the limit replaces the Add button', async () => {
  const entries = Array.from({ length: 20 }, (_, index) => [
    `Child ${index}`,
    [],
  ]);
  await launchChildList(Object.fromEntries(entries));

  expect(screen.getByText(/room for 20 children/)).toBeOnTheScreen();
  expect(screen.queryByText('Add child')).toBeNull();
});
