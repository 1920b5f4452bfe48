import Database from 'better-sqlite3';

/** The database driver interface on better-sqlite3. */
export const openSqliteDriver = (filePath = ':memory:') => {
  const connection = new Database(filePath);
  // better-sqlite3 enables foreign keys by default; op-sqlite does not.
  connection.pragma('foreign_keys = OFF');

  return {
    execute(sql, params = []) {
      try {
        // Prepared on every call, as op-sqlite's executeSync does.
        const statement = connection.prepare(sql);
        if (statement.reader) {
          // Copied because the native rows have another realm's prototype.
          return Array.from(statement.all(...params), row => ({ ...row }));
        }
        statement.run(...params);
        return [];
      } catch (error) {
        // SqliteError belongs to the first test file that loaded the addon, so
        // Jest does not recognise it as an Error in later files.
        throw new Error(error.message, { cause: error });
      }
    },

    close() {
      connection.close();
    },
  };
};
