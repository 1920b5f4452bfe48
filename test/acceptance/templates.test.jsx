import { screen } from '@testing-library/react-native';
import { selectAllHabits } from '../../src/db/habits';
import {
  enterPin,
  getDashboardRow,
  pressButton,
  pressRole,
  pressTestId,
  typeText,
} from '../support/actions';
import { launchApp } from '../support/app';
import { launchDashboard, queryHeading } from '../support/parentActions';

test('five taps and the PIN lead from the Garden to a saved template habit', async () => {
  await launchApp({ isPro: true });

  await pressTestId('parent-lock');
  await enterPin();
  await pressButton('Add habit');
  await pressButton(/From template/);
  await pressButton(/Make my bed/);
  await pressButton('Save');

  expect(getDashboardRow('Make my bed')).toBeOnTheScreen();
});

test('"From template" opens the Paywall on the free tier', async () => {
  await launchDashboard();

  await pressTestId('add-habit');
  await pressTestId('add-habit-template');

  expect(queryHeading('Tendling Pro')).toBeOnTheScreen();
});

describe('the Template Library', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await launchDashboard({ isPro: true }));
    await pressTestId('add-habit');
    await pressTestId('add-habit-template');
  });

  test('lists only the chosen category', async () => {
    await pressRole('radio', 'Sleep');

    expect(screen.getByText('In bed on time')).toBeOnTheScreen();
    expect(screen.queryByText('Drink water')).toBeNull();
  });

  test("fills the Editor with the template's values", async () => {
    await pressButton(/Play my instrument/);
    await pressTestId('habit-save');

    expect(selectAllHabits(services.database)).toMatchObject([
      {
        templateId: 'practiceMusic',
        title: 'Play my instrument',
        icon: 'piano',
        kind: 'count',
        target: 10,
        unit: 'minutes',
        schedule: { mode: 'custom', days: [1, 3, 5] },
      },
    ]);
  });

  test('lets a template be changed before it is saved', async () => {
    await pressButton(/Feed our pet/);
    await typeText('Title', 'Feed Rex');
    await pressTestId('habit-save');

    expect(getDashboardRow('Feed Rex')).toBeOnTheScreen();
  });

  test('shows the second choice after going back from the first', async () => {
    await pressButton(/Drink water/);
    await pressButton('Back');
    await pressButton(/Tidy toys/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tidy toys');
  });
});
