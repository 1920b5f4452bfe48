// A history is what is stored about one habit for a date range:
//   startDate, endDate  the range
//   entries             Map from date to entry
//   revisions           oldest first, from the last one before `startDate`
//   exceptions          the schedule exceptions of the habit's child
import { isOnSchedule } from './schedule';
import { coversDate, isStoppedOn } from './scheduleExceptions';

/** Returns the revision in force on `date`, or undefined before the first. */
export const findRevision = (history, date) =>
  history.revisions.findLast(revision => revision.effectiveDate <= date);

export const findException = (history, date) =>
  history.exceptions.find(exception => coversDate(exception, date));

/** True if the habit existed before `history.startDate`. */
export const hasEarlierDays = ({ revisions, startDate }) =>
  revisions.length > 0 && revisions[0].effectiveDate < startDate;

export const isScheduled = (history, date) => {
  const revision = findRevision(history, date);
  return (
    revision !== undefined &&
    !revision.isPaused &&
    isOnSchedule(revision.schedule, date) &&
    findException(history, date) === undefined
  );
};

// A pause or an exception may end in the evening, so that day is never missed.
const isOptional = (history, date) => {
  const revision = findRevision(history, date);
  return (
    (revision.endsPause && revision.effectiveDate === date) ||
    history.exceptions.some(exception => isStoppedOn(exception, date))
  );
};

/** Classifies `date` as 'done', 'missed', 'pending' or 'unscheduled'. */
export const getDayStatus = (history, date, today) => {
  if (date <= today && history.entries.get(date)?.done) {
    return 'done';
  }
  if (!isScheduled(history, date)) {
    return 'unscheduled';
  }
  if (date >= today) {
    return 'pending';
  }
  return isOptional(history, date) ? 'unscheduled' : 'missed';
};
