// Foreign keys cascade the deletion of children to all other tables.
const ROOT_TABLES = [
  'settings',
  'entitlement',
  'scheduleExceptions',
  'children',
];

export const deleteAllRows = database => {
  for (const table of ROOT_TABLES) {
    database.execute(`DELETE FROM ${table}`);
  }
};

/** Removes deleted text from the database file and its write-ahead log. */
export const purgeDeletedRows = database => {
  try {
    database.execute('VACUUM');
  } finally {
    // Without the space for VACUUM, this still applies the zeros of secure_delete.
    database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  }
};
