import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { openDatabase } from '../../src/db/database';
import { createFamily } from '../support/family';
import { listIntegrityErrors, readTables } from '../support/tableRows';
import { compileWorkload } from './support/compileWorkload';
import { createFamilyOnFile } from './support/databaseFile';
import { runWorkloadCommand } from './support/workload';

const KILL_COUNT = 50;
const RANDOM_COLUMNS = ['id', 'pinHash'];

jest.setTimeout(300_000);

let scriptPath;

beforeAll(() => {
  scriptPath = compileWorkload();
});

/** Lists all rows as sorted JSON, with names in place of foreign keys. */
const listComparableRows = database => {
  const tables = readTables(database);
  const namesById = new Map(tables.children.map(({ id, name }) => [id, name]));
  for (const { id, childId, title } of tables.habits) {
    namesById.set(id, `${namesById.get(childId)}: ${title}`);
  }
  const replaceRandomValue = (column, value) =>
    RANDOM_COLUMNS.includes(column)
      ? undefined
      : (namesById.get(value) ?? value);
  return Object.values(tables)
    .flat()
    .map(row => JSON.stringify(row, replaceRandomValue))
    .sort();
};

const readRecoveredRows = ({ openDriver }) => {
  const database = openDatabase(openDriver);
  expect(listIntegrityErrors(database)).toEqual([]);
  const rows = listComparableRows(database);
  database.close();
  return rows;
};

/** An in-memory database that runs the same workload and is never killed. */
const createReference = async () => {
  const { database } = (await createFamily()).services;
  let commandCount = 0;
  return {
    getCommandCount: () => commandCount,
    listRows: () => listComparableRows(database),
    runCommands(count) {
      for (let index = 0; index < count; index += 1) {
        runWorkloadCommand(database, commandCount);
        commandCount += 1;
      }
    },
  };
};

/**
 * Resolves the number of commands that the process acknowledged before its
 * SIGKILL. `killDelayMs` counts from the first acknowledgement.
 */
const runUntilKilled = async ({ killDelayMs, ...options }) => {
  const child = spawn(process.execPath, [scriptPath, JSON.stringify(options)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', chunk => {
    output += chunk;
  });
  if (killDelayMs !== undefined) {
    child.stdout.once('data', () =>
      setTimeout(() => child.kill('SIGKILL'), killDelayMs),
    );
  }
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return output.split('\n').length - 1;
};

test(`${KILL_COUNT} SIGKILLs between a write and its commit leave exactly the acknowledged commands`, async () => {
  const { services, filePath } = await createFamilyOnFile();
  const reference = await createReference();

  for (let killAtWrite = 1; killAtWrite <= KILL_COUNT; killAtWrite += 1) {
    const startIndex = reference.getCommandCount();
    reference.runCommands(
      await runUntilKilled({ filePath, startIndex, killAtWrite }),
    );

    expect(readRecoveredRows(services)).toEqual(reference.listRows());
  }
});

test(`${KILL_COUNT} SIGKILLs at arbitrary times lose no acknowledged command and leave none partial`, async () => {
  const { services, filePath } = await createFamilyOnFile();
  const reference = await createReference();

  for (let killDelayMs = 1; killDelayMs <= KILL_COUNT; killDelayMs += 1) {
    const startIndex = reference.getCommandCount();
    reference.runCommands(
      await runUntilKilled({ filePath, startIndex, killDelayMs }),
    );

    const rows = readRecoveredRows(services);
    // The signal can arrive between a commit and its acknowledgement.
    if (!isDeepStrictEqual(rows, reference.listRows())) {
      reference.runCommands(1);
    }
    expect(rows).toEqual(reference.listRows());
  }
});
