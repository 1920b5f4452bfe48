import { selectExceptions } from '../db/scheduleExceptions';
import {
  appliesToChild,
  coversDate,
  getEarliestStartDate,
} from '../domain/scheduleExceptions';

/** Returns the current, upcoming and recently finished exceptions. */
export const getScheduleExceptions = (database, today) =>
  selectExceptions(database, { startDate: getEarliestStartDate(today) });

export const hasExceptionOnDate = (database, childId, date) =>
  selectExceptions(database, { startDate: date, endDate: date }).some(
    exception =>
      appliesToChild(exception, childId) && coversDate(exception, date),
  );
