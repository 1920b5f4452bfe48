import { AppError } from '../domain/errors';
import { defineTable } from './table';

const table = defineTable('habits', {
  booleans: ['isWater', 'isDrooping'],
  objects: ['schedule', 'waterInterval'],
});

export const insertHabitRow = table.insert;
export const updateHabitRow = table.update;
export const deleteHabitRow = table.delete;

export const selectHabit = (database, id) => {
  const [habit] = table.select(database, 'SELECT * FROM habits WHERE id = ?', [
    id,
  ]);
  if (habit === undefined) {
    throw new AppError('notFound', `no habit has id ${id}`);
  }
  return habit;
};

export const selectAllHabits = database =>
  table.select(database, 'SELECT * FROM habits ORDER BY childId, sortOrder');

export const selectChildHabits = (database, childId) =>
  table.select(
    database,
    'SELECT * FROM habits WHERE childId = ? ORDER BY sortOrder',
    [childId],
  );

export const countActiveHabits = database =>
  database.execute(
    "SELECT count(*) AS rowCount FROM habits WHERE status = 'active'",
  )[0].rowCount;
