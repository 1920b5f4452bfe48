import { screen } from '@testing-library/react-native';
import { replaceEntryRow } from '../../src/db/entries';
import { updateHabitRow } from '../../src/db/habits';
import { listDates } from '../../src/domain/dates';
import * as historyQueries from '../../src/queries/history';
import * as emptyGardenModule from '../../src/screens/garden/components/EmptyGarden';
import * as plantPresentation from '../../src/screens/garden/plantPresentation';
import {
  dispatchEvent,
  getDisplayedStreak,
  pressTile,
} from '../support/actions';
import { renderApp, runTimers } from '../support/app';
import {
  createFamily,
  seedHabit,
  withDate,
  YESTERDAY,
} from '../support/family';

const HABIT_COUNT = 30;
const FIRST_DATE = '2022-01-08';
const PAST_DATES = listDates(FIRST_DATE, YESTERDAY);
const LIST_BATCH_DURATION_MS = 100;

// Writes rows directly, because a command per entry would take minutes.
const seedDailyHistory = (services, childId, title) => {
  const { database } = services;
  const habitId = seedHabit(withDate(services, FIRST_DATE), childId, { title });
  database.runTransaction(() => {
    for (const date of PAST_DATES) {
      replaceEntryRow(database, {
        id: `${habitId} ${date}`,
        habitId,
        date,
        count: 1,
        target: 1,
        updatedAt: `${date}T12:00:00.000Z`,
      });
    }
    updateHabitRow(database, habitId, { bestStreak: PAST_DATES.length });
  });
};

/** Reports a viewport that is tall enough for the list to mount every row. */
const mountAllRows = async () => {
  const grid = screen.getByTestId('plant-grid');
  const layout = { x: 0, y: 0, width: 320, height: 10_000 };
  await dispatchEvent(grid, 'layout', { nativeEvent: { layout } });
  await dispatchEvent(grid, 'contentSizeChange', layout.width, layout.height);
  await runTimers(LIST_BATCH_DURATION_MS);
  expect(screen.getAllByTestId('habit-tile')).toHaveLength(HABIT_COUNT);
};

describe('a garden of 30 habits with five years of entries', () => {
  let services;

  beforeEach(async () => {
    const family = await createFamily({ isPro: true });
    services = family.services;
    for (let number = 1; number <= HABIT_COUNT; number += 1) {
      seedDailyHistory(services, family.childId, `Habit ${number}`);
    }
  });

  test('never renders the empty prompt at launch', async () => {
    const renderEmptyGarden = jest.spyOn(emptyGardenModule, 'default');

    await renderApp(services);

    expect(renderEmptyGarden).not.toHaveBeenCalled();
  });

  test('adds a tap to the five-year streak', async () => {
    await renderApp(services);

    await pressTile('Habit 3');

    expect(getDisplayedStreak('Habit 3')).toBe(1827);
  });

  test('recalculates only the tapped habit', async () => {
    await renderApp(services);
    // Every streak calculation reads its entries through this query.
    const getHistory = jest.spyOn(historyQueries, 'getHistory');

    await pressTile('Habit 3');

    const titles = getHistory.mock.calls.map(([, habit]) => habit.title);
    expect(new Set(titles)).toEqual(new Set(['Habit 3']));
  });

  test('re-renders only the tapped plant', async () => {
    await renderApp(services);
    await mountAllRows();
    // A tile calls this on every render.
    const getLabel = jest.spyOn(plantPresentation, 'getAccessibilityLabel');

    await pressTile('Habit 3');

    const titles = getLabel.mock.calls.map(([, habit]) => habit.title);
    expect(new Set(titles)).toEqual(new Set(['Habit 3']));
  });
});
