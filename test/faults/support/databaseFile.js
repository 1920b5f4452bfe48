import { openSqliteDriver } from '../../fakes/sqliteDriver';
import { createFamily } from '../../support/family';
import { createTemporaryPath } from '../../support/temporaryPath';

/** Runs `createFamily(options)` on a new file, and closes `services.database`. */
export const createFamilyOnFile = async options => {
  const filePath = createTemporaryPath('tendling.db');
  const family = await createFamily({
    ...options,
    openDriver: () => openSqliteDriver(filePath),
  });
  family.services.database.close();
  return { ...family, filePath };
};

/** Runs one statement on a connection of its own, and returns the rows. */
export const executeOnFile = (filePath, sql) => {
  const driver = openSqliteDriver(filePath);
  const rows = driver.execute(sql);
  driver.close();
  return rows;
};
