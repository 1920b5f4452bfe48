// A date is a local 'YYYY-MM-DD' string, so `<` and `===` compare dates.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from './memoize';

// Noon is a valid time on every daylight-saving day.
const parseDate = memoize(date => parseISO(`${date}T12:00`));

const toDateString = day => formatISO(day, { representation: 'date' });

export const shiftDate = (date, dayCount) =>
  toDateString(addDays(parseDate(date), dayCount));

export const shiftMonth = (date, monthCount) =>
  toDateString(addMonths(parseDate(date), monthCount));

export const getDayDifference = (laterDate, earlierDate) =>
  differenceInCalendarDays(parseDate(laterDate), parseDate(earlierDate));

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = date => getDay(parseDate(date));

/** Lists the dates from `startDate` to `endDate`, both included. */
export const listDates = (startDate, endDate) => {
  const start = parseDate(startDate);
  const length = getDayDifference(endDate, startDate) + 1;
  return Array.from({ length }, (_, index) =>
    toDateString(addDays(start, index)),
  );
};

/** Returns the first and last date of the month that contains `date`. */
export const getMonthRange = date => ({
  startDate: `${date.slice(0, 7)}-01`,
  endDate: toDateString(endOfMonth(parseDate(date))),
});

/** Returns the range of `dayCount` days that ends on `endDate`. */
export const getRangeEndingOn = (endDate, dayCount) => ({
  startDate: shiftDate(endDate, 1 - dayCount),
  endDate,
});
