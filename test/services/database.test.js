import { open } from '@op-engineering/op-sqlite';
import { openDriver } from '../../src/services/database';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

let connection;

beforeEach(() => {
  connection = {
    executeSync: jest.fn(() => ({ rowsAffected: 0, rows: [] })),
    close: jest.fn(),
  };
  open.mockReturnValue(connection);
});

test('opens tendling.db in the Database directory', () => {
  openDriver();

  expect(open).toHaveBeenCalledWith({
    name: 'tendling.db',
    location: 'Database',
  });
});

test('executes only the given statement, with its parameters', () => {
  openDriver().execute('SELECT ?, ?', ['text', null]);

  expect(connection.executeSync.mock.calls).toEqual([
    ['SELECT ?, ?', ['text', null]],
  ]);
});

test('returns the result rows', () => {
  connection.executeSync.mockReturnValue({
    rowsAffected: 0,
    rows: [{ user_version: 1 }],
  });

  expect(openDriver().execute('PRAGMA user_version')).toEqual([
    { user_version: 1 },
  ]);
});

test('propagates an SQLite error', () => {
  connection.executeSync.mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  expect(() => openDriver().execute('COMMIT')).toThrow(
    'database or disk is full',
  );
});

test('closes the connection', () => {
  openDriver().close();

  expect(connection.close).toHaveBeenCalledTimes(1);
});
