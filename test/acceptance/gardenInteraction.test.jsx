import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { PLANT_IMAGES } from '../../src/constants/plantImages';
import {
  dispatchEvent,
  getDisplayedStreak,
  getTile,
  openDashboard,
  openNewHabitEditor,
  pressButton,
  pressRole,
  pressTestId,
  pressTile,
  returnToGarden,
  typeText,
} from '../support/actions';
import { launchApp } from '../support/app';
import { repeatCount } from '../support/family';

const READING = { title: 'Read', kind: 'count', target: 10, unit: 'pages' };
const MONDAYS = { mode: 'custom', days: [1] };

const launchWithReading = fields =>
  launchApp({ habits: [{ ...READING, ...fields }] });

const getCountText = () => within(getTile('Read')).getByText(/^\d+ of \d+$/);

/** One `act` batches the presses, so that nothing renders between them. */
const pressRapidly = (element, pressCount) =>
  act(async () => {
    for (let index = 0; index < pressCount; index += 1) {
      fireEvent.press(element);
    }
  });

describe('rapid taps', () => {
  test('are all counted on a count habit', async () => {
    await launchWithReading();

    await pressRapidly(getTile('Read'), 12);

    expect(getCountText()).toHaveTextContent('12 of 10');
  });

  test('each toggle a yes/no habit', async () => {
    await launchApp({ habits: [{}] });

    await pressRapidly(getTile(), 4);

    expect(screen.getByTestId('plant-seed-pending')).toBeOnTheScreen();
  });
});

describe('a long-press on a count habit', () => {
  test('removes 1', async () => {
    await launchWithReading({ todayCount: 3 });

    await dispatchEvent(getTile('Read'), 'longPress');

    expect(getCountText()).toHaveTextContent('2 of 10');
  });

  test('leaves a count of 0', async () => {
    await launchWithReading();

    await dispatchEvent(getTile('Read'), 'longPress');

    expect(getCountText()).toHaveTextContent('0 of 10');
  });

  test('undoes the completion when the count falls below the target', async () => {
    await launchWithReading({ todayCount: 10 });

    await dispatchEvent(getTile('Read'), 'longPress');

    expect(getDisplayedStreak('Read')).toBe(0);
  });
});

describe('the +5 button', () => {
  test('adds 5', async () => {
    await launchWithReading({ todayCount: 1 });

    await pressButton('Add 5 to Read');

    expect(getCountText()).toHaveTextContent('6 of 10');
  });

  test('shows confetti when the count passes the target', async () => {
    await launchWithReading({ todayCount: 8 });

    await pressButton('Add 5 to Read');

    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  test('stops at three times the target', async () => {
    await launchWithReading({ todayCount: 28 });

    await pressButton('Add 5 to Read');

    expect(getCountText()).toHaveTextContent('30 of 10');
  });

  test.each([
    ['with a target of 9', { target: 9 }],
    ['on a rest day', { schedule: MONDAYS }],
  ])('is absent %s', async (_description, fields) => {
    await launchWithReading(fields);

    expect(screen.queryByRole('button', { name: 'Add 5 to Read' })).toBeNull();
  });
});

test.each([
  [4, 0.4],
  [10, 1],
  [25, 1],
])(
  'a count of %i out of 10 fills %d of the progress ring',
  async (todayCount, expectedFraction) => {
    await launchWithReading({ todayCount });

    const { strokeDasharray, strokeDashoffset } =
      screen.getByTestId('progress-ring').props;
    const [circumference] = strokeDasharray;
    expect(1 - strokeDashoffset / circumference).toBeCloseTo(expectedFraction);
  },
);

test.each([
  { streak: 0, doneCount: 0, openCount: 7 },
  { streak: 6, doneCount: 6, openCount: 1 },
  { streak: 9, doneCount: 2, openCount: 5 },
  { streak: 21, doneCount: 7, openCount: 1 },
  { streak: 22, doneCount: 0, openCount: 0 },
])(
  'streak $streak shows $doneCount filled and $openCount open stage dots',
  async ({ streak, doneCount, openCount }) => {
    await launchApp({ habits: [{ pastCounts: repeatCount(1, streak) }] });

    expect(screen.queryAllByTestId('stage-dot-done')).toHaveLength(doneCount);
    expect(screen.queryAllByTestId('stage-dot-open')).toHaveLength(openCount);
  },
);

test('a completed plant keeps its position', async () => {
  await launchApp({ habits: [{ title: 'Read' }, {}, { title: 'Tidy' }] });

  await pressTile();

  expect(screen.getAllByTestId('habit-tile').indexOf(getTile())).toBe(1);
});

describe('a garden with a done, a pending and a resting habit', () => {
  const getDayProgress = () => screen.getByRole('progressbar');

  beforeEach(() =>
    launchApp({
      habits: [
        { title: 'Read', todayCount: 1 },
        { title: 'Brush teeth' },
        { title: 'Tidy', schedule: MONDAYS },
      ],
    }),
  );

  test('counts only the scheduled habits in its progress', () => {
    expect(getDayProgress()).toHaveAccessibleName('1 of 2 done today');
  });

  test('blooms when the pending habit is completed', async () => {
    await pressTile('Brush teeth');

    expect(getDayProgress()).toHaveTextContent('All in bloom!');
  });

  test('stops blooming when that completion is undone', async () => {
    await pressTile('Brush teeth', 2);

    expect(getDayProgress()).toHaveTextContent('1 of 2');
  });
});

describe('the species of a new habit', () => {
  beforeEach(async () => {
    await launchApp({
      habits: [{ species: 'apple' }, { title: 'Tidy', species: 'cherry' }],
    });
    await openDashboard();
    await openNewHabitEditor();
  });

  test('defaults to one that the garden lacks', () => {
    expect(screen.getByRole('radio', { name: 'Pine tree' })).toBeChecked();
  });

  test('is drawn in the Garden as chosen', async () => {
    await typeText('Title', 'Read');
    await pressRole('radio', 'Palm tree');
    await pressTestId('habit-save');
    await returnToGarden();

    const seedImages = getTile('Read').findAllByType(
      PLANT_IMAGES.palm.seed.type,
    );
    expect(seedImages).toHaveLength(1);
  });
});
