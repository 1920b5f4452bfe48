import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DayMark from '../../components/DayMark';
import MonthCalendar from '../../components/MonthCalendar';
import Screen from '../../components/Screen';
import { useCurrentDate } from '../../context/ClockProvider';
import { getMonthRange } from '../../domain/dates';
import { getDayMark } from '../../domain/insights';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getMonthlyHistory } from '../../queries/insights';
import HistoryDay from './components/HistoryDay';
import MilestoneList from './components/MilestoneList';

const LEGEND_MARKS = ['done', 'partial', 'missed', 'rest', 'dayOff'];

const MonthlyHistory = ({ route }) => {
  const { t } = useTranslation();
  const { today } = useCurrentDate();
  const [monthDate, setMonthDate] = useState(today);
  const history = useLiveQuery(
    getMonthlyHistory,
    route.params.habitId,
    today,
    monthDate,
  );

  const totals = [
    { label: t('history.completions'), value: history.completionCount },
    { label: t('history.streak'), value: history.habit.currentStreak },
    { label: t('history.bestStreak'), value: history.habit.bestStreak },
  ];
  const markings = history.days.map(day => [
    day.date,
    { mark: getDayMark(day) },
  ]);

  return (
    <Screen title={history.habit.title}>
      <Card className="flex-row flex-wrap gap-3 p-4">
        {totals.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            className="grow items-center"
          >
            <AppText variant="title">{value}</AppText>
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
          </View>
        ))}
      </Card>
      <Card>
        <MonthCalendar
          date={monthDate}
          hasPrevious={history.hasEarlierMonth}
          hasNext={getMonthRange(monthDate).endDate < today}
          onDateChange={setMonthDate}
          markedDates={Object.fromEntries(markings)}
          dayComponent={HistoryDay}
        />
        <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-2">
          {LEGEND_MARKS.map(mark => (
            <View key={mark} className="flex-row items-center gap-1.5">
              <DayMark mark={mark} size={18} />
              <AppText variant="small" tone="secondary">
                {t(`marks.${mark}`)}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
      <MilestoneList milestones={history.milestones} />
    </Screen>
  );
};

export default MonthlyHistory;
