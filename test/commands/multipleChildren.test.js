import { toggleEntry } from '../../src/commands/entries';
import { createHabit } from '../../src/commands/habits';
import { selectChildHabits, selectHabit } from '../../src/db/habits';
import { createFamily, createHabitDraft } from '../support/family';

const createHabitForAll = ({ services, childIds }) =>
  createHabit(services, createHabitDraft({ title: 'Read', childIds }));

const listTitlesByChild = ({ services, childIds }) =>
  childIds.map(childId =>
    selectChildHabits(services.database, childId).map(habit => habit.title),
  );

test('creates the habit for the selected children only', async () => {
  const family = await createFamily({
    children: { Ada: [], Ben: [], Cleo: [] },
  });
  const [adaId, , cleoId] = family.childIds;

  createHabit(
    family.services,
    createHabitDraft({ title: 'Read', childIds: [adaId, cleoId] }),
  );

  expect(listTitlesByChild(family)).toEqual([['Read'], [], ['Read']]);
});

test('gives each child a separate streak', async () => {
  const family = await createFamily({ children: { Ada: [], Ben: [] } });
  const habitIds = createHabitForAll(family);

  toggleEntry(family.services, habitIds[0]);

  const streaks = habitIds.map(
    habitId => selectHabit(family.services.database, habitId).currentStreak,
  );
  expect(streaks).toEqual([1, 0]);
});

test('accepts a save that reaches the free limit exactly', async () => {
  const family = await createFamily({ children: { Ada: [{}], Ben: [] } });

  createHabitForAll(family);

  expect(listTitlesByChild(family)).toEqual([
    ['Brush teeth', 'Read'],
    ['Read'],
  ]);
});

test('creates nothing when the save would exceed the free limit', async () => {
  const family = await createFamily({ children: { Ada: [{}], Ben: [{}] } });

  expect(() => createHabitForAll(family)).toThrow(
    expect.objectContaining({ code: 'freeLimitReached' }),
  );
  expect(listTitlesByChild(family).flat()).not.toContain('Read');
});

test('exceeds the free limit with a subscription', async () => {
  const family = await createFamily({
    children: { Ada: [{}], Ben: [{}] },
    isPro: true,
  });

  expect(createHabitForAll(family)).toHaveLength(2);
});

test('creates nothing when the last child already has 100 habits', async () => {
  const family = await createFamily({
    children: { Ada: [], Ben: Array(100).fill({}) },
    isPro: true,
  });

  expect(() => createHabitForAll(family)).toThrow(
    expect.objectContaining({ code: 'tooManyHabits' }),
  );
  expect(listTitlesByChild(family).flat()).not.toContain('Read');
});
