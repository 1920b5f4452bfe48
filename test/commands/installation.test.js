import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { enableBiometrics } from '../../src/commands/biometrics';
import { deleteChild, updateChild } from '../../src/commands/children';
import {
  completeFirstRun,
  deleteAllData,
} from '../../src/commands/installation';
import { hashPin, verifyPin } from '../../src/commands/pin';
import { createScheduleException } from '../../src/commands/scheduleExceptions';
import { selectSettings } from '../../src/db/settings';
import { createSickDay } from '../../src/domain/scheduleExceptions';
import { openSqliteDriver } from '../fakes/sqliteDriver';
import {
  createFamily,
  createTestServices,
  PIN,
  repeatCount,
  TODAY,
} from '../support/family';
import { createChildDraft, NEW_PIN } from '../support/parentData';
import { countRowsByTable } from '../support/tableRows';

const KEYCHAIN_ERROR = new Error('keychain unavailable');

let services;

const listNonEmptyTables = () =>
  Object.entries(countRowsByTable(services.database))
    .filter(([, rowCount]) => rowCount > 0)
    .map(([table]) => table);

describe('completeFirstRun', () => {
  const completeWithPin = pin =>
    completeFirstRun(services, { child: createChildDraft(), pin });

  beforeEach(() => {
    services = createTestServices();
  });

  test('writes one bcrypt hash to the keychain and the database', async () => {
    await completeWithPin(PIN);

    const { pinHash } = selectSettings(services.database);
    expect(pinHash).toMatch(/^\$2b\$/);
    expect(await services.secureStorage.getPinHash()).toBe(pinHash);
  });

  test('overwrites the PIN of an earlier install', async () => {
    await services.secureStorage.setPinHash(hashPin(PIN));

    await completeWithPin(NEW_PIN);

    expect(await verifyPin(services, NEW_PIN)).toBe(true);
  });

  test('deletes the biometric token of an earlier install', async () => {
    await services.biometrics.enable();

    await completeWithPin(PIN);

    expect(await services.biometrics.authenticate()).toBe(false);
  });

  test('refuses to set a PIN over existing data', async () => {
    await completeWithPin(PIN);

    await expect(completeWithPin(NEW_PIN)).rejects.toThrow('already set');

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('writes no keychain item for an invalid child', async () => {
    const child = createChildDraft(' ');

    await expect(
      completeFirstRun(services, { child, pin: PIN }),
    ).rejects.toThrow('nameRequired');

    expect(await services.secureStorage.getPinHash()).toBeNull();
  });

  test('stores no row when the keychain write fails', async () => {
    jest
      .spyOn(services.secureStorage, 'setPinHash')
      .mockRejectedValue(KEYCHAIN_ERROR);

    await expect(completeWithPin(PIN)).rejects.toThrow(KEYCHAIN_ERROR.message);

    expect(listNonEmptyTables()).toEqual([]);
  });
});

describe('deleteAllData', () => {
  beforeEach(async () => {
    ({ services } = await createFamily({
      habits: [{ pastCounts: repeatCount(1, 7) }],
      isPro: true,
    }));
  });

  test('empties every table', async () => {
    createScheduleException(services, createSickDay(null, TODAY));
    expect(Object.values(countRowsByTable(services.database))).not.toContain(0);

    await deleteAllData(services);

    expect(listNonEmptyTables()).toEqual([]);
  });

  test('deletes both keychain items', async () => {
    await enableBiometrics(services);

    await deleteAllData(services);

    expect(await services.secureStorage.getPinHash()).toBeNull();
    expect(await services.biometrics.authenticate()).toBe(false);
  });

  test('cancels every reminder', async () => {
    const fireDates = [new Date('2027-01-09T18:00:00Z')];
    await services.reminders.schedule('habit-id', fireDates, 'Reminder');

    await deleteAllData(services);

    expect(services.reminders.getPending()).toEqual([]);
  });

  test('keeps the data and the PIN when the keychain fails', async () => {
    const expectedRowCounts = countRowsByTable(services.database);
    jest
      .spyOn(services.biometrics, 'disable')
      .mockRejectedValue(KEYCHAIN_ERROR);

    await expect(deleteAllData(services)).rejects.toMatchObject({
      code: 'keychainFailed',
    });

    expect(countRowsByTable(services.database)).toEqual(expectedRowCounts);
    expect(await verifyPin(services, PIN)).toBe(true);
  });
});

describe('deleteAllData on a database file', () => {
  let directory;

  const listFilesContaining = text =>
    readdirSync(directory).filter(fileName =>
      readFileSync(join(directory, fileName)).includes(text),
    );

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'tendling-'));
    const family = await createFamily({
      children: {
        Wilhelmina: [{ title: 'Feed the tortoise', pastCounts: [1, 1] }],
        Bartholomew: [],
        Perpetua: [],
      },
      openDriver: () => openSqliteDriver(join(directory, 'tendling.db')),
    });
    ({ services } = family);
    // The rows so far go to the main file, and later ones to the write-ahead log.
    services.database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
    deleteChild(services, family.childIds[1]);
    updateChild(services, family.childIds[2], createChildDraft('Clementine'));
  });

  afterEach(() => {
    services.database.close();
    rmSync(directory, { recursive: true });
  });

  test.each([
    ["a child's name", 'Wilhelmina', 'tendling.db'],
    ["a deleted child's name", 'Bartholomew', 'tendling.db'],
    ["a child's former name", 'Perpetua', 'tendling.db'],
    ['a name in the write-ahead log', 'Clementine', 'tendling.db-wal'],
    ["a habit's title", 'Feed the tortoise', 'tendling.db'],
  ])('erases %s from every file', async (_description, text, fileName) => {
    expect(listFilesContaining(text)).toContain(fileName);

    await deleteAllData(services);

    expect(listFilesContaining(text)).toEqual([]);
  });
});
