import { screen } from '@testing-library/react-native';
import {
  openDashboard,
  pressElement,
  pressRole,
  pressTile,
  returnToGarden,
} from '../support/actions';
import { launchApp, relaunchApp } from '../support/app';
import { repeatCount } from '../support/family';
import { openTab } from '../support/parentActions';

// Keeps the garden from blooming.
const PENDING_HABIT = { title: 'Tidy' };
const COUNT_HABIT = { kind: 'count', target: 3 };

const expectFeedback = ({ sound, haptics }, expectedNames) => {
  expect(sound.play.mock.calls.flat()).toEqual(expectedNames);
  expect(haptics.trigger.mock.calls.flat()).toEqual(expectedNames);
};

const toggleSoundSetting = async () => {
  await openDashboard();
  await openTab('Settings');
  await pressRole('switch', 'Sounds and vibration');
  await returnToGarden();
};

test.each([
  ['completes a yes/no habit', 'complete', {}],
  ['undoes a yes/no habit', 'undo', { todayCount: 1 }],
  ['stays below the target', 'increment', COUNT_HABIT],
  ['reaches the target', 'complete', { ...COUNT_HABIT, todayCount: 2 }],
  ['exceeds the target', 'increment', { ...COUNT_HABIT, todayCount: 3 }],
])(
  'a tap that %s plays the %s sound and haptic',
  async (_description, expectedName, habit) => {
    const { services } = await launchApp({ habits: [habit, PENDING_HABIT] });

    await pressTile();

    expectFeedback(services, [expectedName]);
  },
);

test.each([
  ['on a resting plant', { schedule: { mode: 'custom', days: [1] } }],
  ['at the maximum count', { ...COUNT_HABIT, todayCount: 9 }],
])('a tap %s plays nothing', async (_description, habit) => {
  const { services } = await launchApp({ habits: [habit, PENDING_HABIT] });

  await pressTile();

  expectFeedback(services, []);
});

test.each([
  [7, 'milestone'],
  [14, 'milestone'],
  [22, 'graduation'],
])('reaching day %i plays the %s sound', async (day, expectedName) => {
  const { services } = await launchApp({
    habits: [{ pastCounts: repeatCount(1, day - 1) }, PENDING_HABIT],
  });

  await pressTile();

  expect(services.sound.play).toHaveBeenCalledWith(expectedName);
});

test('completing the last habit plays the bloom sound', async () => {
  const { services } = await launchApp({ habits: [{}] });

  await pressTile();

  expect(services.sound.play).toHaveBeenCalledWith('bloom');
});

test('launching into a garden in bloom plays nothing', async () => {
  const { services } = await launchApp({ habits: [{ todayCount: 1 }] });

  expectFeedback(services, []);
});

test('switching to a garden in bloom plays nothing', async () => {
  const { services } = await launchApp({
    children: { Ada: [PENDING_HABIT], Ben: [{ todayCount: 1 }] },
  });

  await pressElement(screen.getByLabelText('Ben'));

  expectFeedback(services, []);
});

describe('with sounds and vibration switched off', () => {
  let services;
  beforeEach(async () => {
    ({ services } = await launchApp({
      habits: [{}, { title: 'Read', pastCounts: repeatCount(1, 6) }],
    }));
    await toggleSoundSetting();
  });

  test('a completion, a milestone and bloom play nothing', async () => {
    await pressTile('Brush teeth');
    await pressTile('Read');

    expectFeedback(services, []);
  });

  test('a completion after a relaunch plays nothing', async () => {
    await relaunchApp(services);

    await pressTile();

    expectFeedback(services, []);
  });

  test('switching them on restores both', async () => {
    await toggleSoundSetting();

    await pressTile();

    expectFeedback(services, ['complete']);
  });
});
