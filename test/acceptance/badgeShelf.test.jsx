import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressElement,
  pressTestId,
  pressTile,
} from '../support/actions';
import { launchApp } from '../support/app';
import { repeatCount } from '../support/family';

const ALL_BADGES = ['7-day badge', '14-day badge', '22-day badge'];

const openBadgeShelf = () => pressButton('My badges');

const listEarnedBadges = () =>
  screen
    .queryAllByRole('img', { name: /-day badge$/ })
    .map(badge => badge.props['aria-label']);

test.each([
  [6, []],
  [7, ['7-day badge']],
  [14, ['7-day badge', '14-day badge']],
  [22, ALL_BADGES],
])('streak %i earns the badges %j', async (streak, expectedBadges) => {
  await launchApp({ habits: [{ pastCounts: repeatCount(1, streak) }] });

  await openBadgeShelf();

  expect(listEarnedBadges()).toEqual(expectedBadges);
});

test('a broken streak keeps its badges', async () => {
  await launchApp({ habits: [{ pastCounts: [...repeatCount(1, 22), 0] }] });

  await openBadgeShelf();

  expect(listEarnedBadges()).toEqual(ALL_BADGES);
});

test('a paused habit keeps its badges', async () => {
  await launchApp({
    habits: [{ pastCounts: repeatCount(1, 7), isPaused: true }],
  });

  await openBadgeShelf();

  expect(listEarnedBadges()).toEqual(['7-day badge']);
});

test('undoing the seventh day keeps its badge', async () => {
  await launchApp({ habits: [{ pastCounts: repeatCount(1, 6) }] });
  await pressTile();
  await pressTestId('celebration-dismiss');

  await pressTile();
  await openBadgeShelf();

  expect(listEarnedBadges()).toEqual(['7-day badge']);
});

test("the shelf omits a sibling's badges", async () => {
  await launchApp({
    children: {
      Ada: [{ pastCounts: repeatCount(1, 22) }],
      Ben: [{ pastCounts: repeatCount(1, 7) }],
    },
  });
  await pressElement(screen.getByLabelText('Ben'));

  await openBadgeShelf();

  expect(listEarnedBadges()).toEqual(['7-day badge']);
});

test('an empty shelf says how to earn the first badge', async () => {
  await launchApp();

  await openBadgeShelf();

  expect(screen.getByText(/7 days in a row to win/)).toBeOnTheScreen();
});
