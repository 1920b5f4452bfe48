import { AppError } from '../domain/errors';
import { defineTable } from './table';

const table = defineTable('scheduleExceptions');

export const insertExceptionRow = table.insert;
export const updateExceptionRow = table.update;
export const deleteExceptionRow = table.delete;

export const selectException = (database, id) => {
  const [exception] = table.select(
    database,
    'SELECT * FROM scheduleExceptions WHERE id = ?',
    [id],
  );
  if (exception === undefined) {
    throw new AppError('notFound', `no schedule exception has id ${id}`);
  }
  return exception;
};

/** Selects the exceptions of all children that can affect the range. */
export const selectExceptions = (
  database,
  { startDate, endDate = '9999-12-31' },
) =>
  table.select(
    database,
    `SELECT * FROM scheduleExceptions
     WHERE startDate <= ?
       AND (repeatWeeks > 0 OR endDate >= ?)
       AND (stopDate IS NULL OR stopDate >= ?)
     ORDER BY startDate`,
    [endDate, startDate, startDate],
  );
