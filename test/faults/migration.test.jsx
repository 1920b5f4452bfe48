import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { MIGRATIONS } from '../../src/db/migrations';
import { getDisplayedStreak, pressButton } from '../support/actions';
import { renderApp } from '../support/app';
import { createFamily } from '../support/family';
import { createFamilyOnFile } from './support/databaseFile';
import { freeDiskSpace, preventFileGrowth } from './support/diskSpace';

const CURRENT_VERSION = MIGRATIONS.length;
const FAMILY = { habits: [{ pastCounts: [1, 1, 1] }] };

/** Renders the App as an update that adds the migration `statements`. */
const renderUpdatedApp = (services, statements) => {
  MIGRATIONS.push(statements);
  return renderApp(services);
};

// React logs each error that an error boundary catches.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  MIGRATIONS.splice(CURRENT_VERSION);
});

describe('a migration that fails after deleting rows', () => {
  const statements = ['DELETE FROM entries', 'DROP TABLE missingTable'];

  test('says that nothing has been deleted', async () => {
    const { services } = await createFamilyOnFile(FAMILY);
    await renderUpdatedApp(services, statements);

    expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  });

  test('keeps the bytes of the file', async () => {
    const { services, filePath } = await createFamilyOnFile(FAMILY);
    const expectedBytes = fs.readFileSync(filePath);
    await renderUpdatedApp(services, statements);
    screen.unmount();

    expect(fs.readFileSync(filePath).equals(expectedBytes)).toBe(true);
  });
});

describe('a migration that fills the disk', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await createFamily(FAMILY));
    preventFileGrowth(services.database);
    await renderUpdatedApp(services, [
      'ALTER TABLE entries ADD COLUMN note TEXT',
      'CREATE INDEX entriesByNote ON entries (note)',
    ]);
  });

  test('reports the cause', () => {
    expect(screen.getByText(/This device is out of storage/)).toBeOnTheScreen();
  });

  test('completes on Retry with free space', async () => {
    freeDiskSpace(services.database);
    await pressButton('Retry');

    expect(getDisplayedStreak()).toBe(3);
    expect(services.database.execute('PRAGMA user_version')).toEqual([
      { user_version: CURRENT_VERSION + 1 },
    ]);
  });
});
