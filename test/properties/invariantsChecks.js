// Each invariant takes the `tables` after a step and the `previousTables`
// before it, and returns true if it holds.
import { isDeepStrictEqual } from 'node:util';
import { calculateStreak, isDrooping } from '../../src/domain/streak';
import { getHistory } from '../../src/queries/history';
import { getPlan } from '../../src/queries/plan';
import { listIntegrityErrors } from '../support/tableRows';

const findById = (rows, id) => rows.find(row => row.id === id);

const listRowsOfHabit = (rows, habit) =>
  rows.filter(row => row.habitId === habit.id);

const countActiveHabits = ({ habits }) =>
  habits.filter(habit => habit.status === 'active').length;

const areUnique = values => new Set(values).size === values.length;

// Reads the whole history at once, whereas the commands read it in pages.
const recalculateStreak = (database, tables, habit) => {
  const endDate = habit.lastEvaluatedDate;
  const [startDate] = listRowsOfHabit(tables.habitRevisions, habit)
    .map(revision => revision.effectiveDate)
    .concat(endDate)
    .sort();
  const history = getHistory(database, habit, { startDate, endDate });
  return calculateStreak(history, endDate);
};

// A wrong recovery code is refused, and still counts as a failed attempt.
const omitFailedAttempts = tables => ({
  ...tables,
  settings: tables.settings.map(
    ({ failedPinCount, lockoutUntil, ...fields }) => fields,
  ),
});

const INVARIANTS = {
  'the integrity and foreign key checks pass': ({ database }) =>
    listIntegrityErrors(database).length === 0,

  'a refused command changes nothing': ({ error, tables, previousTables }) =>
    error === undefined ||
    isDeepStrictEqual(
      omitFailedAttempts(tables),
      omitFailedAttempts(previousTables),
    ),

  'the cached streak equals a recalculation': ({ database, tables }) =>
    tables.habits.every(habit => {
      const streak = recalculateStreak(database, tables, habit);
      return (
        habit.currentStreak === streak.dayCount &&
        Boolean(habit.isDrooping) === isDrooping(streak)
      );
    }),

  'the best streak never decreases': ({ tables, previousTables }) =>
    tables.habits.every(
      ({ id, bestStreak }) =>
        bestStreak >= (findById(previousTables.habits, id)?.bestStreak ?? 0),
    ),

  'the milestones match the best streak': ({ tables }) =>
    tables.habits.every(habit =>
      isDeepStrictEqual(
        new Set(listRowsOfHabit(tables.milestones, habit).map(row => row.day)),
        new Set([7, 14, 22].filter(day => day <= habit.bestStreak)),
      ),
    ),

  'a milestone stays, and stays celebrated': ({ tables, previousTables }) =>
    previousTables.milestones
      .filter(({ habitId }) => findById(tables.habits, habitId))
      .every(
        ({ id, celebrated }) =>
          findById(tables.milestones, id)?.celebrated >= celebrated,
      ),

  'a habit is graduated from best streak 22 on': ({ tables }) =>
    tables.habits.every(({ bestStreak, graduatedAt, status }) =>
      bestStreak >= 22
        ? graduatedAt !== null && status !== 'active'
        : graduatedAt === null && status !== 'graduated',
    ),

  'a habit equals its latest revision': ({ tables }) =>
    tables.habits.every(habit => {
      const revision = listRowsOfHabit(tables.habitRevisions, habit).at(-1);
      return (
        ['kind', 'target', 'unit', 'schedule'].every(
          column => revision[column] === habit[column],
        ) && Boolean(revision.isPaused) === (habit.status === 'paused')
      );
    }),

  'there are at most 20 children with 100 habits each': ({ tables }) =>
    tables.children.length <= 20 &&
    tables.children.every(
      ({ id }) => tables.habits.filter(row => row.childId === id).length <= 100,
    ),

  'the free plan never grows beyond 3 active habits': state =>
    getPlan(state.database, state.clock.getNow()).isPro ||
    countActiveHabits(state.tables) <=
      Math.max(3, countActiveHabits(state.previousTables)),

  'sort orders are unique': ({ tables }) =>
    areUnique(tables.children.map(child => child.sortOrder)) &&
    areUnique(tables.habits.map(row => `${row.childId} ${row.sortOrder}`)),

  'the keychain has the stored PIN hash': ({ tables, keychainHash }) =>
    keychainHash === (tables.settings[0]?.pinHash ?? null),

  'no row exists without a PIN': ({ tables }) =>
    tables.settings.length === 1 || Object.values(tables).flat().length === 0,
};

export const listViolatedInvariants = state =>
  Object.keys(INVARIANTS).filter(name => !INVARIANTS[name](state));
