import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '../../src/db/database';
import { openSqliteDriver } from '../fakes/sqliteDriver';

const FIRST_MIGRATION = [
  'CREATE TABLE notes (id INTEGER PRIMARY KEY)',
  `CREATE TABLE tags (
    noteId REFERENCES notes ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
  )`,
];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN text TEXT'];

let directory;
let filePath;
let drivers;
let database;

const openFile = (migrations = [FIRST_MIGRATION]) => {
  const driver = openSqliteDriver(filePath);
  drivers.push(driver);
  return openDatabase(() => driver, migrations);
};

const insertNote = () => database.execute('INSERT INTO notes (id) VALUES (1)');
const selectNotes = () => database.execute('SELECT * FROM notes');
const matchErrorCode = code => expect.objectContaining({ code });

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'tendling-'));
  filePath = join(directory, 'test.db');
  drivers = [];
  database = openFile();
});

afterEach(() => {
  drivers.forEach(driver => driver.close());
  rmSync(directory, { recursive: true });
});

describe('runTransaction', () => {
  test('returns the result of the operation', () => {
    expect(database.runTransaction(() => 'result')).toBe('result');
  });

  test('calls a listener once, after the commit', () => {
    const secondConnection = openFile();
    const listener = jest.fn(() =>
      secondConnection.execute('SELECT * FROM notes'),
    );
    database.subscribe(listener);

    database.runTransaction(insertNote);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(listener).toHaveReturnedWith([{ id: 1 }]);
  });

  test('increments the commit count', () => {
    const previousCount = database.getCommitCount();

    database.runTransaction(insertNote);

    expect(database.getCommitCount()).toBe(previousCount + 1);
  });

  test('does not call an unsubscribed listener', () => {
    const listener = jest.fn();
    const unsubscribe = database.subscribe(listener);
    unsubscribe();

    database.runTransaction(insertNote);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe.each([
  ['a statement', 'INSERT INTO notes (id) VALUES (1)'],
  ['the commit', 'INSERT INTO tags VALUES (2)'],
  ['a statement that rolls back', 'INSERT OR ROLLBACK INTO notes VALUES (1)'],
])('a transaction that fails in %s', (_name, failingSql) => {
  let listener;

  beforeEach(() => {
    listener = jest.fn();
    database.subscribe(listener);
    expect(() =>
      database.runTransaction(() => {
        insertNote();
        database.execute(failingSql);
      }),
    ).toThrow('constraint failed');
  });

  test('stores none of its writes', () => {
    expect(selectNotes()).toEqual([]);
  });

  test('calls no listener', () => {
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not block the next transaction', () => {
    database.runTransaction(insertNote);

    expect(selectNotes()).toEqual([{ id: 1 }]);
  });
});

describe('openDatabase on an existing file', () => {
  beforeEach(() => {
    insertNote();
    database.execute('INSERT INTO tags VALUES (1)');
    database.close();
  });

  test.each([
    ['foreign_keys', 1],
    ['journal_mode', 'wal'],
    ['synchronous', 2],
  ])('sets %s to %s', (pragma, expected) => {
    expect(openFile().execute(`PRAGMA ${pragma}`)).toEqual([
      { [pragma]: expected },
    ]);
  });

  test('applies a new migration once and keeps the rows', () => {
    openFile([FIRST_MIGRATION, SECOND_MIGRATION]).close();

    database = openFile([FIRST_MIGRATION, SECOND_MIGRATION]);

    expect(selectNotes()).toEqual([{ id: 1, text: null }]);
  });

  test('applies no migration if a later one fails', () => {
    const migrations = [FIRST_MIGRATION, SECOND_MIGRATION, ['INVALID']];
    expect(() => openFile(migrations)).toThrow('syntax error');

    database = openFile();

    expect(selectNotes()).toEqual([{ id: 1 }]);
  });

  test('keeps dependent rows when a migration rebuilds their parent table', () => {
    const rebuildMigration = [
      'CREATE TABLE newNotes (id INTEGER PRIMARY KEY)',
      'INSERT INTO newNotes SELECT id FROM notes',
      'DROP TABLE notes',
      'ALTER TABLE newNotes RENAME TO notes',
    ];

    database = openFile([FIRST_MIGRATION, rebuildMigration]);

    expect(database.execute('SELECT * FROM tags')).toEqual([{ noteId: 1 }]);
  });

  describe.each([
    [
      'databaseTooNew',
      () => openFile([FIRST_MIGRATION, SECOND_MIGRATION]).close(),
    ],
    ['databaseDamaged', () => writeFileSync(filePath, 'invalid'.repeat(1000))],
  ])('when it fails with %s', (code, prepareFile) => {
    beforeEach(() => {
      prepareFile();
    });

    test('leaves the file unchanged, byte for byte', () => {
      const expectedBytes = readFileSync(filePath);

      expect(() => openFile()).toThrow(matchErrorCode(code));

      expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
    });

    test('closes the connection', () => {
      expect(() => openFile()).toThrow(matchErrorCode(code));

      expect(() => drivers.at(-1).execute('SELECT 1')).toThrow('not open');
    });
  });
});
