export const createPlaceholders = values => values.map(() => '?').join(', ');

// The drivers agree only on strings, finite numbers and null.
const encodeValue = value => {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return value !== null && typeof value === 'object'
    ? JSON.stringify(value)
    : value;
};

/**
 * Returns the statements that all tables share. Column names are the records'
 * field names and come from code; values are always bound.
 */
export const defineTable = (name, { booleans = [], objects = [] } = {}) => {
  const decodeRow = row => {
    for (const column of booleans) {
      row[column] = row[column] === 1;
    }
    for (const column of objects) {
      row[column] = JSON.parse(row[column]);
    }
    return row;
  };

  const writeRow = (verb, database, record) => {
    const columns = Object.keys(record);
    database.execute(
      `${verb} INTO ${name} (${columns.join(', ')})
       VALUES (${createPlaceholders(columns)})`,
      Object.values(record).map(encodeValue),
    );
  };

  return {
    select: (database, sql, params) =>
      database.execute(sql, params).map(decodeRow),
    insert: (database, record) => writeRow('INSERT', database, record),
    replace: (database, record) => writeRow('REPLACE', database, record),
    update: (database, id, changes) => {
      const assignments = Object.keys(changes).map(column => `${column} = ?`);
      database.execute(
        `UPDATE ${name} SET ${assignments.join(', ')} WHERE id = ?`,
        [...Object.values(changes).map(encodeValue), id],
      );
    },
    delete: (database, id) => {
      database.execute(`DELETE FROM ${name} WHERE id = ?`, [id]);
    },
  };
};
