import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Field from '../../../components/Field';
import MonthCalendar from '../../../components/MonthCalendar';
import { useCurrentDate } from '../../../context/ClockProvider';
import { useLocale } from '../../../context/LocaleProvider';
import { getMonthRange, listDates } from '../../../domain/dates';
import { getEarliestStartDate } from '../../../domain/scheduleExceptions';
import RangeDay from './RangeDay';

/** One tap selects a day. The next extends it to a range, in either direction. */
const DateRangeField = () => {
  const { t } = useTranslation();
  const { today } = useCurrentDate();
  const { formatDateRange } = useLocale();
  const { field: start } = useController({ name: 'startDate' });
  const { field: end, fieldState } = useController({ name: 'endDate' });
  const [anchorDate, setAnchorDate] = useState(null);
  const [monthDate, setMonthDate] = useState(today);
  const month = getMonthRange(monthDate);
  const earliestDate = getEarliestStartDate(today);

  const selectDay = ({ dateString }) => {
    const [startDate, endDate] = [anchorDate ?? dateString, dateString].sort();
    start.onChange(startDate);
    end.onChange(endDate);
    setAnchorDate(anchorDate === null ? dateString : null);
  };

  const markings = listDates(month.startDate, month.endDate).map(date => [
    date,
    {
      isSelected: date >= start.value && date <= end.value,
      isStart: date === start.value,
      isEnd: date === end.value,
      isToday: date === today,
      isDisabled: date < earliestDate,
    },
  ]);

  return (
    <Field label={t('daysOff.dates')} error={fieldState.error?.message}>
      <MonthCalendar
        date={monthDate}
        hasPrevious={month.startDate > earliestDate}
        hasNext
        onDateChange={setMonthDate}
        markedDates={Object.fromEntries(markings)}
        dayComponent={RangeDay}
        onDayPress={selectDay}
      />
      <AppText variant="strong" tone="accent" className="text-center">
        {formatDateRange(start.value, end.value, 'medium')}
      </AppText>
    </Field>
  );
};

export default DateRangeField;
