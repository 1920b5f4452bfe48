import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DayMark from '../../../components/DayMark';
import { useLocale } from '../../../context/LocaleProvider';

/** A `dayComponent`. Days before the habit or after today have no `marking`. */
const HistoryDay = ({ date, marking }) => {
  const { t } = useTranslation();
  const dateText = useLocale().formatDate(date.dateString, 'long');

  return (
    <View
      accessible
      aria-label={
        marking ? `${dateText}: ${t(`marks.${marking.mark}`)}` : dateText
      }
      className="min-h-[52px] items-center gap-0.5 py-1"
    >
      <AppText variant="small" tone={marking ? 'primary' : 'secondary'}>
        {date.day}
      </AppText>
      {marking && <DayMark mark={marking.mark} size={26} />}
    </View>
  );
};

export default HistoryDay;
