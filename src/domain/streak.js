import { listDates } from './dates';
import { getDayStatus } from './dayStatus';

/**
 * Counts the done days that follow the last missed day of `history`.
 * `hasMissedDay` is false if there is none, so the streak may begin earlier.
 */
export const calculateStreak = (history, today) => {
  let dayCount = 0;
  for (const date of listDates(history.startDate, history.endDate).reverse()) {
    const status = getDayStatus(history, date, today);
    if (status === 'missed') {
      return { dayCount, hasMissedDay: true };
    }
    if (status === 'done') {
      dayCount += 1;
    }
  }
  return { dayCount, hasMissedDay: false };
};

/** True if the last past scheduled day was missed and today is not done. */
export const isDrooping = ({ dayCount, hasMissedDay }) =>
  hasMissedDay && dayCount === 0;
