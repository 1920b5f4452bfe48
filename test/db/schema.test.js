import { createScheduleException } from '../../src/commands/scheduleExceptions';
import { createSickDay } from '../../src/domain/scheduleExceptions';
import { createFamily, repeatCount, TODAY } from '../support/family';

const DEPENDENT_TABLES = [
  'habits',
  'habitRevisions',
  'entries',
  'milestones',
  'scheduleExceptions',
];

let database;

// One habit with 14 entries, two milestones and two revisions, and one exception.
beforeEach(async () => {
  const { services, childId } = await createFamily({
    habits: [{ pastCounts: repeatCount(1, 14), isPaused: true }],
  });
  createScheduleException(services, createSickDay(childId, TODAY));
  ({ database } = services);
});

const updateAllRows = (table, column, value) =>
  database.execute(`UPDATE ${table} SET ${column} = ?`, [value]);

const selectAllRows = table => database.execute(`SELECT * FROM ${table}`);

test.each([
  ['children', 'name', ''],
  ['children', 'name', 'a'.repeat(21)],
  ['habits', 'title', ''],
  ['habits', 'title', 'a'.repeat(41)],
  ['habits', 'kind', 'timer'],
  ['habits', 'target', 0],
  ['habits', 'target', 51],
  ['habits', 'status', 'deleted'],
  ['habits', 'currentStreak', -1],
  ['habitRevisions', 'effectiveDate', '2027-1-8'],
  ['habitRevisions', 'target', 0],
  ['entries', 'count', -1],
  ['entries', 'target', 0],
  ['entries', 'date', '2027-02-30'],
  ['entries', 'date', '2027-01-08T09:00'],
  ['milestones', 'day', 21],
  ['scheduleExceptions', 'repeatWeeks', 3],
  ['settings', 'id', 2],
  ['settings', 'failedPinCount', -1],
])('%s.%s rejects %j', (table, column, value) => {
  expect(() => updateAllRows(table, column, value)).toThrow('CHECK');
});

test.each([
  ['a yes/no habit with a unit', 'habits', 'unit', 'pages'],
  ['a count habit without a unit', 'habits', 'kind', 'count'],
  ['bestStreak below currentStreak', 'habits', 'bestStreak', 13],
  ['endDate before startDate', 'scheduleExceptions', 'endDate', '2027-01-07'],
])('rejects %s', (_name, table, column, value) => {
  expect(() => updateAllRows(table, column, value)).toThrow('CHECK');
});

test('entries.count rejects a fraction', () => {
  expect(() => updateAllRows('entries', 'count', 1.5)).toThrow('INTEGER');
});

test.each([
  ['entries', 'date', TODAY],
  ['habitRevisions', 'effectiveDate', TODAY],
  ['milestones', 'day', 7],
])('%s are unique by habit and %s', (table, column, value) => {
  expect(() => updateAllRows(table, column, value)).toThrow('UNIQUE');
});

test.each([
  ['habits', 'childId'],
  ['habitRevisions', 'habitId'],
  ['entries', 'habitId'],
  ['milestones', 'habitId'],
  ['scheduleExceptions', 'childId'],
  ['settings', 'gardenChildId'],
])('%s.%s rejects an unknown id', (table, column) => {
  expect(() => updateAllRows(table, column, 'unknown')).toThrow('FOREIGN KEY');
});

test.each([
  [2, 0],
  [3, 1],
  [4, 1],
])('count %i with target 3 sets entries.done to %i', (count, expectedDone) => {
  updateAllRows('entries', 'target', 3);
  updateAllRows('entries', 'count', count);

  expect(selectAllRows('entries')[0].done).toBe(expectedDone);
});

test.each(DEPENDENT_TABLES)('deleting a child cascades to %s', table => {
  expect(selectAllRows(table)).not.toEqual([]);

  database.execute('DELETE FROM children');

  expect(selectAllRows(table)).toEqual([]);
});

test('deleting the selected child keeps the settings row', () => {
  database.execute('DELETE FROM children');

  expect(selectAllRows('settings')).toMatchObject([{ gardenChildId: null }]);
});
