import { fromByteArray, toByteArray } from 'base64-js';
import { readValue, writeValue } from './storage';

// The app writes only in transactions, so only these statements change the file.
const DURABLE_STATEMENT_PATTERN = /^\s*(COMMIT|VACUUM)\b/i;

/** The database driver interface on sql.js, persisted in localStorage. */
export const openSqlJsDriver = sqlJs => {
  const connection = new sqlJs.Database(
    toByteArray(readValue('database') ?? ''),
  );

  const runStatement = (sql, params = []) => {
    const statement = connection.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  };

  const persistDatabase = () => {
    // export() reopens the connection, which resets foreign_keys.
    const [pragma] = runStatement('PRAGMA foreign_keys');
    const bytes = connection.export();
    runStatement(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
    writeValue('database', fromByteArray(bytes));
  };

  return {
    execute(sql, params) {
      const rows = runStatement(sql, params);
      if (DURABLE_STATEMENT_PATTERN.test(sql)) {
        persistDatabase();
      }
      return rows;
    },

    close() {
      connection.close();
    },
  };
};
