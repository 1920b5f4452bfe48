import { screen, within } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import {
  dispatchEvent,
  getTile,
  pressButton,
  pressTile,
} from '../support/actions';
import { launchApp, runTimers, setAppState } from '../support/app';
import { repeatCount } from '../support/family';

// Reanimated reads the system setting once, on import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const SPRING_DURATION_MS = 3000;
const SAMPLE_INTERVAL_MS = 500;
const ROW_HEIGHT = 640;

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
});

/** Merges the transforms of the first animated view in `container`. */
const getTransform = container => {
  const [view] = container.findAll(
    ({ type, props }) => type === 'View' && props.jestAnimatedStyle,
  );
  return Object.assign({}, ...getAnimatedStyle(view).transform);
};

const getPlant = title => within(getTile(title)).getByTestId(/^plant-/);

const getTiltDegrees = plant => parseFloat(getTransform(plant).rotate);

const isSwaying = async plant => {
  const initialDegrees = getTiltDegrees(plant);
  await runTimers(SAMPLE_INTERVAL_MS);
  return getTiltDegrees(plant) !== initialDegrees;
};

const dispatchLayout = (element, y) =>
  dispatchEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y, width: 320, height: ROW_HEIGHT } },
  });

/** Jest has no layout. This reports one in which only the first row is visible. */
const showFirstRow = async () => {
  const grid = screen.getByTestId('plant-grid');
  const rows = grid.findAll(
    ({ type, props }) => type === 'View' && props.onFocusCapture,
  );
  await dispatchLayout(grid, 0);
  await dispatchEvent(grid, 'contentSizeChange', 320, rows.length * ROW_HEIGHT);
  for (const [index, row] of rows.entries()) {
    await dispatchLayout(row, index * ROW_HEIGHT);
  }
  await runTimers(SAMPLE_INTERVAL_MS);
};

describe('a plant', () => {
  test('shrinks while it is pressed', async () => {
    await launchApp({ habits: [{}] });

    await dispatchEvent(getTile(), 'pressIn');
    await runTimers(SPRING_DURATION_MS);

    expect(getTransform(getTile()).scale).toBeLessThan(1);
  });

  test('grows on a completion within its stage', async () => {
    await launchApp({ habits: [{ pastCounts: repeatCount(1, 2) }] });
    const initialScale = getTransform(getPlant()).scale;

    await pressTile();
    await runTimers(SPRING_DURATION_MS);

    expect(getTransform(getPlant()).scale).toBeGreaterThan(initialScale);
  });

  test('tilts after a missed day', async () => {
    await launchApp({ habits: [{ pastCounts: [0] }] });

    await runTimers(SPRING_DURATION_MS);

    expect(getTiltDegrees(getPlant())).toBeGreaterThan(0);
  });

  test('straightens on the next completion', async () => {
    await launchApp({ habits: [{ pastCounts: [0] }] });
    await runTimers(SPRING_DURATION_MS);

    await pressTile();
    await runTimers(SPRING_DURATION_MS);

    expect(getTiltDegrees(getPlant())).toBeCloseTo(0);
  });
});

test('confetti is removed after its animation', async () => {
  await launchApp({ habits: [{}] });
  await pressTile();
  const confetti = screen.getByTestId('confetti');

  await runTimers(SPRING_DURATION_MS);

  expect(confetti).not.toBeOnTheScreen();
});

describe('idle motion', () => {
  const TITLES = ['First', 'Second', 'Third', 'Last'];
  let firstPlant;

  beforeEach(async () => {
    await launchApp({ habits: TITLES.map(title => ({ title })), isPro: true });
    await showFirstRow();
    firstPlant = getPlant('First');
  });

  test('runs in a visible row', async () => {
    expect(await isSwaying(firstPlant)).toBe(true);
  });

  test('does not run in a row outside the viewport', async () => {
    expect(await isSwaying(getPlant('Last'))).toBe(false);
  });

  test('stops while another screen covers the Garden', async () => {
    await pressButton('My badges');

    expect(await isSwaying(firstPlant)).toBe(false);
  });

  test('stops in the background', async () => {
    await setAppState('background');

    expect(await isSwaying(firstPlant)).toBe(false);
  });

  test('resumes in the foreground', async () => {
    await setAppState('background');
    await setAppState('active');

    expect(await isSwaying(firstPlant)).toBe(true);
  });
});

describe('with reduced motion', () => {
  beforeEach(() => {
    useReducedMotion.mockReturnValue(true);
  });

  test('idle motion does not start', async () => {
    await launchApp({ habits: [{}] });

    await showFirstRow();

    expect(await isSwaying(getPlant())).toBe(false);
  });

  test.each([1, 7, 22])('reaching day %i shows no confetti', async day => {
    await launchApp({ habits: [{ pastCounts: repeatCount(1, day - 1) }] });

    await pressTile();

    expect(screen.queryByTestId('confetti')).toBeNull();
  });
});
