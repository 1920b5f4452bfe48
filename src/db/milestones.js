import { defineTable } from './table';

const table = defineTable('milestones', { booleans: ['celebrated'] });

export const insertMilestoneRow = table.insert;

/** Selects a child's milestones, highest day first. */
export const selectChildMilestones = (database, childId) =>
  table.select(
    database,
    `SELECT milestones.* FROM milestones
     JOIN habits ON habits.id = milestones.habitId
     WHERE habits.childId = ?
     ORDER BY milestones.day DESC, habits.sortOrder`,
    [childId],
  );

export const markMilestonesCelebrated = (database, habitId, maxDay) =>
  database.execute(
    'UPDATE milestones SET celebrated = 1 WHERE habitId = ? AND day <= ?',
    [habitId, maxDay],
  );
