import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { applyHabitFromToday } from '../../../commands/habits';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useCurrentDate } from '../../../context/ClockProvider';
import { useLocale } from '../../../context/LocaleProvider';
import { useCommand } from '../../../hooks/useCommand';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { getLastRevisionDate } from '../../../queries/history';

/** Only the parent knows whether the clock was ahead then or is behind now. */
const FutureRevisionNotice = ({ habitId }) => {
  const { t } = useTranslation();
  const { today } = useCurrentDate();
  const { formatDate } = useLocale();
  const runCommand = useCommand();
  const revisionDate = useLiveQuery(getLastRevisionDate, habitId);

  if (revisionDate === null || revisionDate <= today) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={faClock}
      text={t('editor.futureRevision', {
        date: formatDate(revisionDate, 'withYear'),
        today: formatDate(today, 'withYear'),
      })}
    >
      <Button
        variant="ghost"
        isCompact
        label={t('editor.applyFromToday')}
        onPress={() => runCommand(applyHabitFromToday, habitId)}
      />
    </Notice>
  );
};

export default FutureRevisionNotice;
