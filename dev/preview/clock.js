import { addDays } from 'date-fns/addDays';
import { readValue, writeValue } from './storage';

/** The browser's clock plus a persisted number of days. */
export const createOffsetClock = () => {
  let dayOffset = readValue('dayOffset') ?? 0;

  return {
    getNow: () => addDays(new Date(), dayOffset),

    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,

    advanceDays(dayCount) {
      dayOffset += dayCount;
      writeValue('dayOffset', dayOffset);
    },
  };
};
