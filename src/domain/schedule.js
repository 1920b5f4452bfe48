import { getWeekday } from './dates';

export const SCHEDULE_MODES = ['daily', 'weekdays', 'custom'];
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const isOnSchedule = ({ mode, days }, date) => {
  if (mode === 'daily') {
    return true;
  }
  const weekdays = mode === 'weekdays' ? MONDAY_TO_FRIDAY : days;
  return weekdays.includes(getWeekday(date));
};
