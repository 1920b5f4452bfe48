import { createPlaceholders, defineTable } from './table';

const table = defineTable('entries', { booleans: ['done'] });

export const replaceEntryRow = table.replace;

export const selectEntries = (database, habitIds, { startDate, endDate }) =>
  table.select(
    database,
    `SELECT id, habitId, date, count, target, done FROM entries
     WHERE habitId IN (${createPlaceholders(habitIds)}) AND date BETWEEN ? AND ?`,
    [...habitIds, startDate, endDate],
  );

export const updateUnfinishedEntryTargets = (
  database,
  habitId,
  startDate,
  target,
) =>
  database.execute(
    'UPDATE entries SET target = ? WHERE habitId = ? AND date >= ? AND NOT done',
    [target, habitId, startDate],
  );

export const countDoneEntries = (database, habitId, endDate) =>
  database.execute(
    `SELECT count(*) AS rowCount FROM entries
     WHERE habitId = ? AND date <= ? AND done`,
    [habitId, endDate],
  )[0].rowCount;
