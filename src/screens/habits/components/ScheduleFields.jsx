import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ChoiceField from '../../../components/ChoiceField';
import RoutinePicture from '../../../components/RoutinePicture';
import { useLocale } from '../../../context/LocaleProvider';
import { ROUTINES } from '../../../domain/habits';
import { SCHEDULE_MODES } from '../../../domain/schedule';

const ScheduleFields = () => {
  const { t } = useTranslation();
  const { weekdays, formatWeekday } = useLocale();
  const mode = useWatch({ name: 'schedule.mode' });

  return (
    <Card>
      <ChoiceField
        name="schedule.mode"
        label={t('editor.schedule')}
        options={SCHEDULE_MODES.map(value => ({
          value,
          label: t(`schedules.${value}`),
          testID: `schedule-mode-${value}`,
        }))}
      />
      {mode === 'custom' && (
        <ChoiceField
          name="schedule.days"
          label={t('editor.days')}
          isMultiple
          options={weekdays.map(value => ({
            value,
            label: formatWeekday(value, 'weekdayShort'),
            'aria-label': formatWeekday(value, 'weekday'),
            testID: `schedule-day-${value}`,
            // Equal widths wrap the week as four and three.
            className: 'min-w-[22%] px-2',
          }))}
        />
      )}
      <ChoiceField
        name="routine"
        label={t('editor.routine')}
        options={ROUTINES.map(value => ({
          value,
          label: t(`routines.${value}`),
          picture: <RoutinePicture routine={value} size={32} />,
        }))}
      />
    </Card>
  );
};

export default ScheduleFields;
