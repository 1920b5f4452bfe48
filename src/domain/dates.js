// A date is a local 'YYYY-MM-DD' string, so `<` and `===` compare dates.
// No `Date` is cached here: its day would change with the device's time zone.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDay } from 'date-fns/getDay';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { memoize } from './memoize';

const DAY_SUFFIXES = Array.from(
  { length: 31 },
  (_, index) => `-${String(index + 1).padStart(2, '0')}`,
);

// Noon is a valid local time on every daylight-saving day.
const parseDate = date => new Date(`${date}T12:00:00`);

const toDateString = day => formatISO(day, { representation: 'date' });

const toMonth = date => date.slice(0, 7);

export const shiftDate = memoize((date, dayCount) =>
  toDateString(addDays(parseDate(date), dayCount)),
);

export const shiftMonth = memoize((date, monthCount) =>
  toDateString(addMonths(parseDate(date), monthCount)),
);

export const getDayDifference = memoize((laterDate, earlierDate) =>
  differenceInCalendarDays(parseDate(laterDate), parseDate(earlierDate)),
);

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = memoize(date => getDay(parseDate(date)));

const listMonthDates = memoize(month =>
  DAY_SUFFIXES.slice(0, getDaysInMonth(parseDate(`${month}-01`))).map(
    suffix => month + suffix,
  ),
);

/**
 * Lists the dates from `startDate` to `endDate`, both included. It steps by
 * month, because a `Date` for each day would dominate the cost of a streak.
 */
export const listDates = (startDate, endDate) => {
  const dates = [];
  let firstDate = `${toMonth(startDate)}-01`;
  while (firstDate <= endDate) {
    dates.push(...listMonthDates(toMonth(firstDate)));
    firstDate = shiftMonth(firstDate, 1);
  }
  return dates.slice(dates.indexOf(startDate), dates.lastIndexOf(endDate) + 1);
};

/** Returns the first and last date of the month that contains `date`. */
export const getMonthRange = date => {
  const dates = listMonthDates(toMonth(date));
  return { startDate: dates[0], endDate: dates.at(-1) };
};

/** Returns the range of `dayCount` days that ends on `endDate`. */
export const getRangeEndingOn = (endDate, dayCount) => ({
  startDate: shiftDate(endDate, 1 - dayCount),
  endDate,
});
