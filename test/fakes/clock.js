import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

/** A stopped clock, by default at 09:00 on Friday 2027-01-08 in Berlin. */
export const createFakeClock = ({
  now = '2027-01-08T09:00:00+01:00',
  timeZone = 'Europe/Berlin',
} = {}) => {
  let timestampMs = new Date(now).getTime();
  let currentTimeZone = timeZone;

  const formatLocalTime = pattern =>
    formatInTimeZone(timestampMs, currentTimeZone, pattern);

  /** `localDateTime` has no offset, for example '2027-01-08T09:00'. */
  const setLocalTime = localDateTime => {
    timestampMs = fromZonedTime(localDateTime, currentTimeZone).getTime();
  };

  return {
    getNow: () => new Date(timestampMs),

    getTimeZone: () => currentTimeZone,

    setNow(instant) {
      timestampMs = new Date(instant).getTime();
    },

    setLocalTime,

    setTimeZone(nextTimeZone) {
      currentTimeZone = nextTimeZone;
    },

    advanceMs(durationMs) {
      timestampMs += durationMs;
    },

    /** Keeps the wall-clock time across daylight saving transitions. */
    advanceDays(dayCount) {
      const utcDate = new Date(formatLocalTime('yyyy-MM-dd'));
      utcDate.setUTCDate(utcDate.getUTCDate() + dayCount);
      const [date] = utcDate.toISOString().split('T');
      setLocalTime(`${date}T${formatLocalTime('HH:mm:ss.SSS')}`);
    },
  };
};
