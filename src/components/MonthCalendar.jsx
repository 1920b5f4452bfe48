import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { useLocale } from '../context/LocaleProvider';
import { shiftMonth } from '../domain/dates';
import AppText from './AppText';
import PeriodPicker from './PeriodPicker';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

const WeekdayHeader = () => {
  const { weekdays, formatWeekday } = useLocale();
  return (
    <View aria-hidden className="flex-row pb-1 pt-3">
      {weekdays.map(weekday => (
        <AppText
          key={weekday}
          variant="small"
          tone="secondary"
          className="flex-1 text-center"
        >
          {formatWeekday(weekday, 'weekdayNarrow')}
        </AppText>
      ))}
    </View>
  );
};

/** The month that contains `date`. Other props go to react-native-calendars. */
const MonthCalendar = ({
  date,
  hasPrevious,
  hasNext,
  onDateChange,
  ...calendarProps
}) => {
  const { weekdays, formatDate } = useLocale();
  return (
    <View>
      <PeriodPicker
        period="month"
        label={formatDate(date, 'month')}
        hasPrevious={hasPrevious}
        hasNext={hasNext}
        onStep={step => onDateChange(shiftMonth(date, step))}
      />
      <View className="-mx-4">
        {/* Remounting avoids the library's English announcement of a new month. */}
        <Calendar
          key={date}
          initialDate={date}
          firstDay={weekdays[0]}
          hideExtraDays
          customHeader={WeekdayHeader}
          theme={CALENDAR_THEME}
          {...calendarProps}
        />
      </View>
    </View>
  );
};

export default MonthCalendar;
