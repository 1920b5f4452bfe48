import { screen } from '@testing-library/react-native';
import {
  confirmDialog,
  getDashboardRow,
  pressButton,
} from '../support/actions';
import { advanceTime } from '../support/app';
import { repeatCount } from '../support/family';
import {
  launchDashboard,
  openTab,
  queryHeading,
} from '../support/parentActions';

const READING = { kind: 'count', target: 4, unit: 'pages' };

const selectEntries = ({ database }) =>
  database.execute('SELECT date, count FROM entries');

test('an empty Dashboard leads to Add habit', async () => {
  await launchDashboard();

  await pressButton('Plant the first habit');

  expect(queryHeading('Add habit')).toBeOnTheScreen();
});

test.each([
  [
    '2 days in a row, Best 3, Sprout, Active',
    { pastCounts: [1, 1, 1, 0, 1, 1] },
  ],
  [
    '7 days in a row, Best 7, Sapling, Paused',
    { pastCounts: repeatCount(1, 7), isPaused: true },
  ],
  [
    '0 days in a row, Best 22, Tree, Graduated',
    { pastCounts: [...repeatCount(1, 22), 0] },
  ],
])('a habit row reads "%s"', async (expectedText, habit) => {
  await launchDashboard({ habits: [habit] });

  expect(getDashboardRow()).toHaveAccessibleName(
    `Brush teeth, ${expectedText}`,
  );
});

test('a habit row marks the last seven days', async () => {
  const schedule = { mode: 'weekdays', days: [] };
  await launchDashboard({
    habits: [{ ...READING, schedule, pastCounts: [0, 0, 4, 0, 2, 4] }],
  });

  expect(
    screen.getByLabelText(
      'Saturday: Rest day, Sunday: Rest day, Monday: Done, Tuesday: Missed, Wednesday: Partly done, Thursday: Done, Friday: To do',
    ),
  ).toBeOnTheScreen();
});

test("a child's tab lists only that child's habits", async () => {
  await launchDashboard({ children: { Ada: [{}], Ben: [{ title: 'Read' }] } });

  await openTab('Ben');

  expect(screen.getByTestId('habit-row')).toHaveTextContent(/Read/);
});

describe('Fix yesterday', () => {
  test.each([
    ['Mark as done', [1, 1, 0], /, 3 days in a row/],
    ['Mark as not done', [1, 1, 1], /, 0 days in a row/],
  ])(
    'updates the streak of a yes/no habit with "%s"',
    async (label, pastCounts, expectedName) => {
      await launchDashboard({ habits: [{ pastCounts }] });

      await pressButton('Fix yesterday');
      await pressButton(label);

      expect(getDashboardRow()).toHaveAccessibleName(expectedName);
    },
  );

  test('stores the stepped count of a count habit', async () => {
    const { services } = await launchDashboard({
      habits: [{ ...READING, pastCounts: [1] }],
    });

    await pressButton('Fix yesterday');
    await pressButton('Add 5');
    await pressButton('Remove 1');
    await confirmDialog();

    expect(selectEntries(services)).toEqual([{ date: '2027-01-07', count: 5 }]);
  });

  test.each([
    ['Remove 1', 0],
    ['Add 1', 12],
  ])('disables "%s" at count %i of target 4', async (name, count) => {
    await launchDashboard({ habits: [{ ...READING, pastCounts: [count] }] });

    await pressButton('Fix yesterday');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('stores nothing when cancelled', async () => {
    const { services } = await launchDashboard({
      habits: [{ pastCounts: [0] }],
    });

    await pressButton('Fix yesterday');
    await pressButton('Cancel');

    expect(selectEntries(services)).toEqual([]);
  });

  test('stores nothing, and says why, when midnight passes first', async () => {
    const { services } = await launchDashboard({
      habits: [{ pastCounts: [0] }],
      localTime: '2027-01-08T23:59',
    });
    await pressButton('Fix yesterday');

    await advanceTime(services, 60_000);
    await confirmDialog();

    expect(screen.getByText(/The date has changed/)).toBeOnTheScreen();
    expect(selectEntries(services)).toEqual([]);
  });

  test('writes 29 March at 00:30 after the change to summer time', async () => {
    const { services } = await launchDashboard({
      habits: [{ pastCounts: [0, 0] }],
      localTime: '2026-03-30T00:30',
    });

    await pressButton('Fix yesterday');
    await confirmDialog();

    expect(selectEntries(services)).toEqual([{ date: '2026-03-29', count: 1 }]);
  });

  test.each([
    ['was created today', {}],
    [
      'rested yesterday',
      { pastCounts: [0, 0], schedule: { mode: 'custom', days: [5] } },
    ],
  ])('is not offered for a habit that %s', async (_description, habit) => {
    await launchDashboard({ habits: [habit] });

    expect(screen.queryByText('Fix yesterday')).toBeNull();
  });
});
