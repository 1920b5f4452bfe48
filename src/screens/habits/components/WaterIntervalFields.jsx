import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import Field from '../../../components/Field';
import FieldError from '../../../components/FieldError';
import { useLocale } from '../../../context/LocaleProvider';
import { listReminderTimes } from '../../../domain/reminderPlan';
import { INTERVAL_HOURS } from '../../../domain/validation';
import TimeRow from './TimeRow';

const WaterIntervalFields = ({ interval, reminderTime, error, onChange }) => {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const times = listReminderTimes({ reminderTime, waterInterval: interval });

  return (
    <View className="gap-3 pb-3">
      <Field label={t('editor.every')}>
        <View className="flex-row flex-wrap gap-2">
          {INTERVAL_HOURS.map(everyHours => (
            <Chip
              key={everyHours}
              className="min-w-[22%] px-2"
              label={t('editor.hoursShort', { hours: everyHours })}
              aria-label={t('editor.hours', { count: everyHours })}
              isSelected={everyHours === interval.everyHours}
              onPress={() => onChange({ ...interval, everyHours })}
            />
          ))}
        </View>
      </Field>
      <TimeRow
        label={t('editor.start')}
        value={interval.start}
        onChange={start => onChange({ ...interval, start })}
      />
      <TimeRow
        label={t('editor.end')}
        value={interval.end}
        onChange={end => onChange({ ...interval, end })}
      />
      <FieldError message={error} />
      {times.length > 0 && (
        <Field label={t('editor.reminderTimes')}>
          <AppText>{times.map(formatTime).join(', ')}</AppText>
        </Field>
      )}
    </View>
  );
};

export default WaterIntervalFields;
