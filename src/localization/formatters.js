import { shiftDate } from '../domain/dates';
import { memoize } from '../domain/memoize';
import { ALL_WEEKDAYS } from '../domain/schedule';

const DATE_STYLES = {
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  short: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  time12Hour: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
};

const REFERENCE_SUNDAY = '2023-01-01';
const NO_BREAK_SPACE = '\u00A0';

// Neither Hermes nor react-native-localize reports the first day of the week.
const SUNDAY_FIRST_REGION =
  /-(BR|CA|CO|DO|GT|HN|IL|IN|JM|JP|KR|MX|NI|PA|PE|PH|PR|PT|PY|SG|SV|US|VE|ZA)\b/;

const getDateFormat = memoize(
  (languageTag, style) =>
    new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    }),
);

/** Dates and times are wall-clock strings, so they are formatted as UTC. */
export const createFormatters = (languageTag, is24Hour) => {
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 1,
  });
  const percentFormat = new Intl.NumberFormat(languageTag, {
    style: 'percent',
  });
  const firstWeekday = SUNDAY_FIRST_REGION.test(languageTag) ? 0 : 1;

  // On Hermes each Intl call crosses into native code.
  const formatDate = memoize((date, style, time = '12:00') =>
    getDateFormat(languageTag, style).format(new Date(`${date}T${time}:00Z`)),
  );

  return {
    weekdays: ALL_WEEKDAYS.map(index => (firstWeekday + index) % 7),
    formatDate,
    formatDateRange: (startDate, endDate, style) =>
      startDate === endDate
        ? formatDate(startDate, style)
        : `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`,
    formatWeekday: (weekday, style) =>
      formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style),
    formatTime: time =>
      is24Hour
        ? time.replace(/^0/, '')
        : formatDate(REFERENCE_SUNDAY, 'time12Hour', time).replace(
            /\s/g,
            NO_BREAK_SPACE,
          ),
    formatNumber: value => numberFormat.format(value),
    formatPercent: percent => percentFormat.format(percent / 100),
  };
};
