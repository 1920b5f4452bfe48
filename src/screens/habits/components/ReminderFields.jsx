import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import PermissionNotice from '../../../components/PermissionNotice';
import SwitchRow from '../../../components/SwitchRow';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useReminderPermission } from '../../../hooks/useReminderPermission';
import { getSettings } from '../../../queries/settings';
import TimeRow from './TimeRow';
import WaterIntervalFields from './WaterIntervalFields';

const DEFAULT_REMINDER_TIMES = {
  morning: '07:30',
  afternoon: '16:00',
  evening: '19:00',
  anytime: '18:00',
};
const DEFAULT_WATER_INTERVAL = { everyHours: 2, start: '09:00', end: '17:00' };

const ReminderFields = () => {
  const { t } = useTranslation();
  const { remindersEnabled } = useLiveQuery(getSettings);
  const permission = useReminderPermission();
  const routine = useWatch({ name: 'routine' });
  const { field: reminderTime } = useController({ name: 'reminderTime' });
  const { field: isWater } = useController({ name: 'isWater' });
  const { field: interval, fieldState: intervalState } = useController({
    name: 'waterInterval',
  });
  const hasDailyReminder = reminderTime.value !== null;
  const hasInterval = isWater.value && interval.value !== null;

  const switchReminder = (field, value) => {
    field.onChange(value);
    if (value !== null) {
      permission.requestPermission();
    }
  };

  return (
    <>
      <Card className="px-4 py-1">
        <SwitchRow
          icon={faBell}
          label={t('editor.dailyReminder')}
          isOn={hasDailyReminder}
          onChange={isOn =>
            switchReminder(
              reminderTime,
              isOn ? DEFAULT_REMINDER_TIMES[routine] : null,
            )
          }
        />
        {hasDailyReminder && (
          <TimeRow
            label={t('editor.time')}
            value={reminderTime.value}
            onChange={reminderTime.onChange}
          />
        )}
        <SwitchRow
          icon={faDroplet}
          label={t('editor.water')}
          detail={t('editor.waterDetail')}
          isOn={isWater.value}
          onChange={isWater.onChange}
        />
        {isWater.value && (
          <SwitchRow
            icon={faRepeat}
            label={t('editor.interval')}
            isOn={hasInterval}
            onChange={isOn =>
              switchReminder(interval, isOn ? DEFAULT_WATER_INTERVAL : null)
            }
          />
        )}
        {hasInterval && (
          <WaterIntervalFields
            interval={interval.value}
            reminderTime={reminderTime.value}
            error={intervalState.error?.message}
            onChange={interval.onChange}
          />
        )}
      </Card>
      {(hasDailyReminder || hasInterval) && (
        <>
          {permission.isDenied && (
            <PermissionNotice onOpenSettings={permission.openSettings} />
          )}
          {!remindersEnabled && (
            <Notice
              tone="warning"
              icon={faBellSlash}
              text={t('reminders.switchedOff')}
            />
          )}
        </>
      )}
    </>
  );
};

export default ReminderFields;
