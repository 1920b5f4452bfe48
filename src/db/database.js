import { AppError } from '../domain/errors';
import { MIGRATIONS } from './migrations';

const getErrorCode = ({ message }) => {
  if (/disk is full/.test(message)) {
    return 'storageFull';
  }
  return /malformed|not a database/.test(message)
    ? 'databaseDamaged'
    : 'storageFailed';
};

const createDatabase = driver => {
  const listeners = new Set();
  let commitCount = 0;

  const execute = (sql, params = []) => {
    try {
      return driver.execute(sql, params);
    } catch (error) {
      throw new AppError(getErrorCode(error), error.message, { cause: error });
    }
  };

  const rollBack = () => {
    try {
      execute('ROLLBACK');
    } catch {
      // After a full disk or an I/O error, SQLite has already rolled back.
    }
  };

  /** Runs the synchronous `operation` atomically and returns its result. */
  const runTransaction = operation => {
    let result;
    execute('BEGIN IMMEDIATE');
    try {
      result = operation();
      execute('COMMIT');
    } catch (error) {
      rollBack();
      throw error;
    }
    commitCount += 1;
    listeners.forEach(listener => listener());
    return result;
  };

  return {
    execute,
    runTransaction,
    getCommitCount: () => commitCount,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => driver.close(),
  };
};

const initializeDatabase = (database, migrations) => {
  const [{ user_version: version }] = database.execute('PRAGMA user_version');
  if (version > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version is ${version}, expected at most ${migrations.length}`,
    );
  }

  database.execute('PRAGMA journal_mode = WAL');
  database.execute('PRAGMA synchronous = FULL');
  database.execute('PRAGMA secure_delete = ON');
  // Android gives SQLite no directory for the temporary files of VACUUM.
  database.execute('PRAGMA temp_store = MEMORY');

  if (version < migrations.length) {
    // With foreign keys on, rebuilding a table would cascade its deletion.
    database.execute('PRAGMA foreign_keys = OFF');
    database.runTransaction(() => {
      for (const statement of migrations.slice(version).flat()) {
        database.execute(statement);
      }
      database.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  database.execute('PRAGMA foreign_keys = ON');
};

/** Opens and migrates the database. A failure leaves its data as it was. */
export const openDatabase = (openDriver, migrations = MIGRATIONS) => {
  const database = createDatabase(openDriver());
  try {
    initializeDatabase(database, migrations);
  } catch (error) {
    database.close();
    throw error;
  }
  return database;
};
