import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setYesterdayCount } from '../../../commands/entries';
import AppText from '../../../components/AppText';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Stepper from '../../../components/Stepper';
import { useLocale } from '../../../context/LocaleProvider';
import { useCommand } from '../../../hooks/useCommand';

const FixYesterdayDialog = ({ habit, day, onClose }) => {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const runCommand = useCommand();
  const isCount = day.kind === 'count';
  const wasDone = day.status === 'done';
  const toggledCount = wasDone ? 0 : day.target;
  const [count, setCount] = useState(isCount ? day.count : toggledCount);
  const toggleLabel = t(wasDone ? 'fix.markNotDone' : 'fix.markDone');

  return (
    <ConfirmDialog
      title={habit.title}
      message={t('fix.date', { date: formatDate(day.date, 'long') })}
      confirmLabel={isCount ? t('common.save') : toggleLabel}
      onConfirm={() =>
        runCommand(setYesterdayCount, {
          habitId: habit.id,
          date: day.date,
          count,
        })
      }
      onClose={onClose}
    >
      {isCount && (
        <View className="items-center gap-2">
          <Stepper
            value={count}
            min={0}
            max={day.maxCount}
            onChange={setCount}
          />
          <AppText variant="caption" tone="secondary">
            {t('fix.target', {
              amount: t(`amounts.${day.unit}`, { count: day.target }),
            })}
          </AppText>
        </View>
      )}
    </ConfirmDialog>
  );
};

export default FixYesterdayDialog;
