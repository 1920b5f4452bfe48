/** Returns the stored rows of every table, by table name. */
export const readTables = database => {
  const tables = database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.execute(`SELECT * FROM ${name}`)]),
  );
};

export const countRowsByTable = database =>
  Object.fromEntries(
    Object.entries(readTables(database)).map(([name, rows]) => [
      name,
      rows.length,
    ]),
  );

/** Returns the findings of SQLite's integrity and foreign key checks. */
export const listIntegrityErrors = database => [
  ...database
    .execute('PRAGMA integrity_check')
    .filter(row => row.integrity_check !== 'ok'),
  ...database.execute('PRAGMA foreign_key_check'),
];
