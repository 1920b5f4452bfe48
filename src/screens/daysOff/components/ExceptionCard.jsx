import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { faUmbrellaBeach } from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  deleteScheduleException,
  stopScheduleException,
} from '../../../commands/scheduleExceptions';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DeleteButton from '../../../components/DeleteButton';
import ListRow from '../../../components/ListRow';
import { useConfirmation } from '../../../components/useConfirmation';
import { useCurrentDate } from '../../../context/ClockProvider';
import { useLocale } from '../../../context/LocaleProvider';
import { useManagedChild } from '../../../context/ManagedChildProvider';
import {
  canDeleteException,
  canStopException,
  getUpcomingRange,
} from '../../../domain/scheduleExceptions';
import { useCommand } from '../../../hooks/useCommand';

const REASON_ICONS = {
  sick: faTemperatureHalf,
  holiday: faUmbrellaBeach,
  away: faHouse,
};

const ExceptionCard = ({ exception }) => {
  const { t } = useTranslation();
  const { today } = useCurrentDate();
  const { formatDate, formatDateRange } = useLocale();
  const { profiles } = useManagedChild();
  const runCommand = useCommand();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const { id, childId, reason, repeatWeeks, stopDate } = exception;
  const { startDate, endDate } = getUpcomingRange(exception, today);

  const name =
    profiles.find(child => child.id === childId)?.name ?? t('daysOff.everyone');
  const detailLines = [
    formatDateRange(startDate, endDate, 'medium'),
    repeatWeeks > 0 && t(`daysOff.repeats.${repeatWeeks}`),
    stopDate && t('daysOff.stopped', { date: formatDate(stopDate, 'medium') }),
  ].filter(Boolean);

  const confirmStop = () =>
    requestConfirmation({
      title: t('daysOff.stopTitle'),
      message: t('daysOff.stopMessage'),
      confirmLabel: t('daysOff.stop'),
      onConfirm: () => runCommand(stopScheduleException, id),
    });

  return (
    <Card className="px-4 pb-3 pt-1">
      <ListRow
        icon={REASON_ICONS[reason]}
        label={`${name} · ${t(`daysOff.reasons.${reason}`)}`}
        detail={detailLines.join('\n')}
      />
      <View className="flex-row flex-wrap justify-end gap-2">
        {canStopException(exception, today) && (
          <Button
            variant="tinted"
            isCompact
            label={t('daysOff.stop')}
            onPress={confirmStop}
          />
        )}
        {canDeleteException(exception, today) && (
          <DeleteButton
            isCompact
            label={t('common.delete')}
            title={t('daysOff.deleteTitle')}
            message={t('daysOff.deleteMessage')}
            onDelete={() => runCommand(deleteScheduleException, id)}
          />
        )}
      </View>
      {confirmationDialog}
    </Card>
  );
};

export default ExceptionCard;
