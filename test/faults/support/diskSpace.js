const UNLIMITED_PAGE_COUNT = 1_000_000;

/** SQLite raises a `max_page_count` below the current size to that size. */
export const preventFileGrowth = database =>
  database.execute('PRAGMA max_page_count = 1');

export const freeDiskSpace = database =>
  database.execute(`PRAGMA max_page_count = ${UNLIMITED_PAGE_COUNT}`);

/**
 * Makes SQLite fail with SQLITE_FULL on `triggerEvent`, for example
 * 'UPDATE ON habits'. A small write fits into an existing page, so a trigger
 * makes it need new ones.
 */
export const fillDiskOn = (database, triggerEvent) => {
  database.execute('CREATE TABLE padding (bytes BLOB)');
  database.execute(
    `CREATE TRIGGER addPadding AFTER ${triggerEvent}
     BEGIN INSERT INTO padding VALUES (zeroblob(100000)); END`,
  );
  preventFileGrowth(database);
};
