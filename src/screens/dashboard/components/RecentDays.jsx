import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DayMark from '../../../components/DayMark';
import { useCurrentDate } from '../../../context/ClockProvider';
import { useLocale } from '../../../context/LocaleProvider';
import { shiftDate } from '../../../domain/dates';
import { getDayMark } from '../../../domain/insights';

/** `days` end today. A day before the habit existed is null. */
const RecentDays = ({ days }) => {
  const { t } = useTranslation();
  const { today } = useCurrentDate();
  const { formatDate } = useLocale();

  const marks = days.map((day, index) => ({
    date: shiftDate(today, index + 1 - days.length),
    mark: day === null ? 'rest' : getDayMark(day),
  }));
  const accessibilityLabel = marks
    .map(
      ({ date, mark }) =>
        `${formatDate(date, 'weekday')}: ${t(`marks.${mark}`)}`,
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="ml-4 w-[53%] flex-row py-2"
    >
      {marks.map(({ date, mark }) => (
        <View key={date} className="max-w-7 grow items-center gap-0.5">
          <AppText
            variant="small"
            tone={date === today ? 'primary' : 'secondary'}
            maxFontSizeMultiplier={1.5}
          >
            {formatDate(date, 'weekdayNarrow')}
          </AppText>
          <DayMark mark={mark} size={20} />
        </View>
      ))}
    </View>
  );
};

export default RecentDays;
