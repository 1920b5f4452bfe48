// A schedule exception ("days off") is a date range, repeated every
// `repeatWeeks` weeks unless that is 0, until a parent ends it on `stopDate`.
import { getDayDifference, shiftDate } from './dates';

export const EXCEPTION_REASONS = ['sick', 'holiday', 'away'];
export const REPEAT_WEEKS = [0, 1, 2];
export const MAX_BACKDATE_DAYS = 14;
export const MAX_EXCEPTION_DAYS = 365;

export const getEarliestStartDate = today =>
  shiftDate(today, -MAX_BACKDATE_DAYS);

const isInRange = ({ startDate, endDate, repeatWeeks }, date) => {
  if (date < startDate) {
    return false;
  }
  if (repeatWeeks === 0) {
    return date <= endDate;
  }
  const dayIndex = getDayDifference(date, startDate) % (repeatWeeks * 7);
  return dayIndex <= getDayDifference(endDate, startDate);
};

export const coversDate = (exception, date) =>
  (exception.stopDate === null || date < exception.stopDate) &&
  isInRange(exception, date);

/** True if `exception` would have covered `date` but was stopped that day. */
export const isStoppedOn = (exception, date) =>
  exception.stopDate === date && isInRange(exception, date);

export const isFinished = ({ endDate, repeatWeeks, stopDate }, today) =>
  (stopDate !== null && stopDate <= today) ||
  (repeatWeeks === 0 && endDate < today);

/** Returns the current or next repetition, or the first of a finished exception. */
export const getUpcomingRange = (exception, today) => {
  const { startDate, endDate, repeatWeeks } = exception;
  if (endDate >= today || isFinished(exception, today)) {
    return { startDate, endDate };
  }
  const periodDays = repeatWeeks * 7;
  const dayCount =
    Math.ceil(getDayDifference(today, endDate) / periodDays) * periodDays;
  return {
    startDate: shiftDate(startDate, dayCount),
    endDate: shiftDate(endDate, dayCount),
  };
};

export const canStopException = (exception, today) =>
  exception.startDate < today && !isFinished(exception, today);

/** Deletion rewrites past days, so it has the same limit as creation. */
export const canDeleteException = (exception, today) =>
  exception.startDate >= getEarliestStartDate(today);

/** An exception whose `childId` is null applies to every child. */
export const appliesToChild = (exception, childId) =>
  exception.childId === null || exception.childId === childId;

/** Returns the draft of a one-day exception with the reason 'sick'. */
export const createSickDay = (childId, date) => ({
  childId,
  reason: 'sick',
  startDate: date,
  endDate: date,
  repeatWeeks: 0,
});
