import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import NoHabitsCard from '../../../components/NoHabitsCard';
import PeriodPicker from '../../../components/PeriodPicker';
import { useCurrentDate } from '../../../context/ClockProvider';
import { useLocale } from '../../../context/LocaleProvider';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { getWeeklyInsights } from '../../../queries/insights';
import CompletionBar from './CompletionBar';
import CompletionTable from './CompletionTable';

const getYear = date => date.slice(0, 4);

const WeekReport = ({ childId }) => {
  const { t } = useTranslation();
  const { today } = useCurrentDate();
  const { formatDateRange, formatPercent } = useLocale();
  const [weekOffset, setWeekOffset] = useState(0);
  const week = useLiveQuery(getWeeklyInsights, childId, today, weekOffset);
  const { percent, doneCount, scheduledCount } = week.total;
  const dateStyle =
    getYear(week.endDate) === getYear(today) ? 'short' : 'withYear';

  if (week.habits.length === 0 && weekOffset === 0) {
    return <NoHabitsCard />;
  }
  return (
    <>
      <Card>
        <PeriodPicker
          period="week"
          label={formatDateRange(week.startDate, week.endDate, dateStyle)}
          hasPrevious={week.hasEarlierWeek}
          hasNext={weekOffset > 0}
          onStep={step => setWeekOffset(weekOffset - step)}
        />
        <View className="items-center">
          {percent !== null && (
            <AppText variant="title">{formatPercent(percent)}</AppText>
          )}
          <AppText variant="caption" tone="secondary" className="text-center">
            {percent === null
              ? t('insights.nothingScheduled')
              : t('insights.total', { done: doneCount, total: scheduledCount })}
          </AppText>
        </View>
        <View className="-mx-2 flex-row">
          {week.days.map(day => (
            <CompletionBar
              key={day.date}
              date={day.date}
              percent={day.percent}
              isToday={day.date === today}
            />
          ))}
        </View>
        {weekOffset === 0 && week.days.at(-1).percent !== null && (
          <AppText variant="small" tone="secondary" className="text-center">
            {t('insights.todayInProgress')}
          </AppText>
        )}
      </Card>
      <CompletionTable habits={week.habits} />
    </>
  );
};

export default WeekReport;
