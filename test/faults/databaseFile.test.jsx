import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { MIGRATIONS } from '../../src/db/migrations';
import { getDisplayedStreak, pressButton } from '../support/actions';
import { renderApp } from '../support/app';
import { createFamilyOnFile, executeOnFile } from './support/databaseFile';

const HEADER_BYTE_COUNT = 100;

let services;
let filePath;

beforeEach(async () => {
  // React logs each error that an error boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  ({ services, filePath } = await createFamilyOnFile({
    habits: [{ pastCounts: [1, 1, 1] }],
  }));
});

const overwriteBytes = (start, end) =>
  fs.writeFileSync(filePath, fs.readFileSync(filePath).fill(0xff, start, end));

const overwriteRootPage = tableName => {
  const [{ end, pageSize }] = executeOnFile(
    filePath,
    `SELECT rootpage * page_size AS end, page_size AS pageSize
     FROM sqlite_schema, pragma_page_size WHERE name = '${tableName}'`,
  );
  overwriteBytes(end - pageSize, end);
};

describe.each([
  {
    fault: 'a damaged header',
    injectFault: () => overwriteBytes(0, HEADER_BYTE_COUNT),
    expectedMessage: /file is damaged and cannot be read/,
  },
  {
    fault: 'a damaged page of entries',
    injectFault: () => overwriteRootPage('entries'),
    expectedMessage: /file is damaged and cannot be read/,
  },
  {
    fault: 'its second half missing',
    injectFault: () =>
      fs.truncateSync(filePath, fs.statSync(filePath).size / 2),
    expectedMessage: /file is damaged and cannot be read/,
  },
  {
    fault: 'a newer format version',
    injectFault: () =>
      executeOnFile(filePath, `PRAGMA user_version = ${MIGRATIONS.length + 1}`),
    expectedMessage: /saved by a newer version of Tendling/,
  },
])('a database file with $fault', ({ injectFault, expectedMessage }) => {
  let intactBytes;
  let faultyBytes;

  beforeEach(async () => {
    intactBytes = fs.readFileSync(filePath);
    injectFault();
    faultyBytes = fs.readFileSync(filePath);
    await renderApp(services);
  });

  test('replaces the splash screen with the cause', () => {
    expect(services.splashScreen.hide).toHaveBeenCalled();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps its bytes through a launch and a Retry', async () => {
    await pressButton('Retry');
    screen.unmount();

    expect(fs.readFileSync(filePath).equals(faultyBytes)).toBe(true);
  });

  test('opens on Retry once it is readable', async () => {
    fs.writeFileSync(filePath, intactBytes);
    await pressButton('Retry');

    expect(getDisplayedStreak()).toBe(3);
  });
});

describe('a database file that cannot be opened', () => {
  // A directory at its path blocks the root user too, unlike a permission.
  beforeEach(async () => {
    fs.renameSync(filePath, `${filePath}.moved`);
    fs.mkdirSync(filePath);
    await renderApp(services);
  });

  test('says that nothing has been deleted', () => {
    expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  });

  test('opens on Retry once it is available', async () => {
    fs.rmdirSync(filePath);
    fs.renameSync(`${filePath}.moved`, filePath);
    await pressButton('Retry');

    expect(getDisplayedStreak()).toBe(3);
  });
});
