import { createPlaceholders, defineTable } from './table';

const table = defineTable('habitRevisions', {
  booleans: ['isPaused', 'endsPause'],
  objects: ['schedule'],
});

export const replaceRevisionRow = table.replace;

export const deleteRevisionsAfter = (database, habitId, date) =>
  database.execute(
    'DELETE FROM habitRevisions WHERE habitId = ? AND effectiveDate > ?',
    [habitId, date],
  );

/** Returns null for a deleted habit. */
export const selectLastRevisionDate = (database, habitId) =>
  database.execute(
    'SELECT max(effectiveDate) AS lastDate FROM habitRevisions WHERE habitId = ?',
    [habitId],
  )[0].lastDate;

/** Selects each habit's revisions in the range, and its last one before it. */
export const selectRevisions = (database, habitIds, { startDate, endDate }) =>
  table.select(
    database,
    `SELECT revision.* FROM habits
     CROSS JOIN habitRevisions AS revision ON revision.habitId = habits.id
     WHERE habits.id IN (${createPlaceholders(habitIds)})
       AND revision.effectiveDate BETWEEN (
         SELECT coalesce(max(effectiveDate), '') FROM habitRevisions
         WHERE habitId = habits.id AND effectiveDate < ?
       ) AND ?
     ORDER BY revision.effectiveDate`,
    [...habitIds, startDate, endDate],
  );
