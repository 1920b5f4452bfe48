import fs from 'node:fs';
import path from 'node:path';
import { verifyPin } from '../../src/commands/pin';
import { verifyRecoveryCode } from '../../src/commands/recoveryCode';
import { MIGRATIONS } from '../../src/db/migrations';
import { getChildHabits, getChildSelection } from '../../src/queries/children';
import { getDashboardHabits } from '../../src/queries/dashboard';
import {
  getBadges,
  getHabitsForDate,
  getPendingMilestone,
} from '../../src/queries/garden';
import {
  getMonthlyHistory,
  getWeeklyInsights,
} from '../../src/queries/insights';
import { getPlan } from '../../src/queries/plan';
import { getReminderPlan } from '../../src/queries/reminders';
import { getScheduleExceptions } from '../../src/queries/scheduleExceptions';
import { getSettings } from '../../src/queries/settings';
import { openSqliteDriver } from '../fakes/sqliteDriver';
import { createTestServices, TODAY } from '../support/family';
import { listIntegrityErrors, readTables } from '../support/tableRows';
import { createTemporaryPath } from '../support/temporaryPath';

const openFixtureCopy = version => {
  const filePath = createTemporaryPath('tendling.db');
  fs.copyFileSync(
    path.join(__dirname, `../fixtures/version${version}.db`),
    filePath,
  );
  return openSqliteDriver(filePath);
};

const readUnmigratedTables = version => {
  const driver = openFixtureCopy(version);
  const tables = readTables(driver);
  driver.close();
  return tables;
};

// After adding a migration, run `node scripts/writeFixture.js`.
test('the current format version has a fixture with no empty table', () => {
  const tables = readUnmigratedTables(MIGRATIONS.length);

  expect(Object.values(tables)).not.toContainEqual([]);
});

describe('the version 1 fixture', () => {
  let services;
  let database;
  let ada;
  let zoe;

  beforeEach(() => {
    services = createTestServices({ openDriver: () => openFixtureCopy(1) });
    ({ database } = services);
    [ada, zoe] = getChildSelection(database).profiles;
  });

  afterEach(() => database.close());

  test('passes the integrity checks', () => {
    expect(listIntegrityErrors(database)).toEqual([]);
  });

  test('has the schema of a new database', () => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

    expect(database.execute(sql)).toEqual(
      createTestServices().database.execute(sql),
    );
  });

  test.each([
    ['children', 2],
    ['habits', 4],
    ['habitRevisions', 6],
    ['entries', 37],
    ['milestones', 4],
    ['scheduleExceptions', 2],
    ['settings', 1],
    ['entitlement', 1],
  ])('keeps every row of %s', (tableName, expectedRowCount) => {
    const rows = readTables(database)[tableName];

    expect(rows).toHaveLength(expectedRowCount);
    expect(rows).toMatchObject(readUnmigratedTables(1)[tableName]);
  });

  test('selects the garden that was shown last', () => {
    expect(getChildSelection(database)).toMatchObject({
      profiles: [{ name: 'Ada' }, { name: 'Zoë' }],
      child: { name: 'Zoë' },
    });
  });

  test('gives the Garden its plants', () => {
    expect(getHabitsForDate(database, ada.id, TODAY)).toMatchObject([
      { title: 'Brush teeth', dayStatus: 'done', currentStreak: 24 },
      { title: 'Drink water', count: 2, target: 6, isDrooping: true },
    ]);
  });

  test('carries a streak over the days off that follow', () => {
    const [habit] = getHabitsForDate(database, ada.id, '2027-01-11');

    expect(habit).toMatchObject({ dayStatus: 'pending', currentStreak: 24 });
  });

  test('has one milestone left to celebrate', () => {
    expect(getPendingMilestone(database, ada.id)).toBeNull();
    expect(getPendingMilestone(database, zoe.id)).toMatchObject({
      title: 'Read 📚',
      day: 7,
    });
  });

  test('gives the badge shelf its badges', () => {
    expect(getBadges(database, ada.id)).toMatchObject([
      { status: 'graduated', reachedDays: [22, 14, 7] },
      { status: 'active', reachedDays: [] },
    ]);
  });

  test('gives the Dashboard its habits', () => {
    expect(getDashboardHabits(database, zoe.id, TODAY)).toMatchObject([
      { title: 'Read 📚', status: 'active', bestStreak: 7 },
      {
        title: 'Piano',
        status: 'paused',
        bestStreak: 2,
        schedule: { mode: 'custom', days: [1, 3] },
      },
    ]);
  });

  test('gives Insights its week, judged by the earlier target', () => {
    expect(getWeeklyInsights(database, ada.id, TODAY, 0).habits).toMatchObject([
      { doneCount: 7, scheduledCount: 7 },
      { doneCount: 2, scheduledCount: 4, average: { value: 4 } },
    ]);
  });

  test('gives the history its totals', () => {
    const [habit] = getChildHabits(database, ada.id);

    expect(getMonthlyHistory(database, habit.id, TODAY, TODAY)).toMatchObject({
      completionCount: 24,
      habit: { graduatedAt: '2027-01-06' },
    });
  });

  test('lists the days off', () => {
    expect(getScheduleExceptions(database, TODAY)).toMatchObject([
      { childId: zoe.id, reason: 'sick', startDate: '2027-01-05' },
      { childId: null, reason: 'away', repeatWeeks: 2 },
    ]);
  });

  test('plans the next reminder of each habit', () => {
    const { clock } = services;
    const plan = getReminderPlan(database, clock.getNow(), clock.getTimeZone());

    expect(plan.map(({ fireDates }) => fireDates[0])).toEqual([
      new Date('2027-01-11T19:00:00+01:00'),
      new Date('2027-01-08T10:00:00+01:00'),
    ]);
  });

  test('keeps the trial', () => {
    expect(getPlan(database, services.clock.getNow())).toMatchObject({
      isPro: true,
      trialEndsAt: '2027-01-15T08:00:00.000Z',
    });
  });

  test('keeps the settings', () => {
    expect(getSettings(database)).toMatchObject({
      appearance: 'dark',
      biometricEnabled: true,
      language: 'en',
      remindersEnabled: true,
      soundEnabled: false,
    });
  });

  test('accepts its PIN', async () => {
    expect(await verifyPin(services, '1234')).toBe(true);
  });

  test('accepts its recovery code', () => {
    expect(verifyRecoveryCode(services, 'TUXW-6FZ5-SMA7')).toBe(true);
  });
});
