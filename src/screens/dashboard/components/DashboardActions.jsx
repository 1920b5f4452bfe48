import { faArrowsUpDown } from '@fortawesome/free-solid-svg-icons/faArrowsUpDown';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createScheduleException } from '../../../commands/scheduleExceptions';
import Notice from '../../../components/Notice';
import { useConfirmation } from '../../../components/useConfirmation';
import { useCurrentDate } from '../../../context/ClockProvider';
import { createSickDay } from '../../../domain/scheduleExceptions';
import { useCommand } from '../../../hooks/useCommand';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { hasExceptionOnDate } from '../../../queries/scheduleExceptions';
import ActionButton from './ActionButton';

const DashboardActions = ({ child, canReorder }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const { today } = useCurrentDate();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const hasException = useLiveQuery(hasExceptionOnDate, child.id, today);

  const confirmSickDay = () =>
    requestConfirmation({
      title: t('daysOff.sickTitle', { name: child.name }),
      message: t('daysOff.sickMessage'),
      confirmLabel: t('daysOff.sickConfirm'),
      onConfirm: () =>
        runCommand(createScheduleException, createSickDay(child.id, today)),
    });

  return (
    <>
      {hasException && (
        <Notice
          tone="water"
          icon={faMoon}
          text={t('daysOff.today', { name: child.name })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {!hasException && (
          <ActionButton
            icon={faTemperatureHalf}
            label={t('daysOff.sickToday')}
            onPress={confirmSickDay}
          />
        )}
        <ActionButton
          icon={faMoon}
          label={t('daysOff.title')}
          onPress={() => navigation.navigate('ExceptionList')}
        />
        {canReorder && (
          <ActionButton
            icon={faArrowsUpDown}
            label={t('order.title')}
            onPress={() => navigation.navigate('HabitOrder')}
          />
        )}
        {confirmationDialog}
      </View>
    </>
  );
};

export default DashboardActions;
