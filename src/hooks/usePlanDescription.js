import { useTranslation } from 'react-i18next';
import { useCurrentDate } from '../context/ClockProvider';
import { useLocale } from '../context/LocaleProvider';
import { FREE_HABIT_LIMIT } from '../domain/limits';
import { toLocalDate } from '../domain/time';

/** Describes a result of `usePlan` in one line. */
export const usePlanDescription = ({
  isPro,
  trialEndsAt,
  activeHabitCount,
}) => {
  const { t } = useTranslation();
  const { timeZone } = useCurrentDate();
  const { formatDate } = useLocale();

  if (trialEndsAt !== null) {
    const endDate = toLocalDate(new Date(trialEndsAt), timeZone);
    return t('plan.trial', { date: formatDate(endDate, 'long') });
  }
  if (isPro) {
    return t('plan.active');
  }
  return t(
    activeHabitCount > FREE_HABIT_LIMIT ? 'plan.overLimit' : 'plan.usage',
    {
      used: activeHabitCount,
      max: FREE_HABIT_LIMIT,
    },
  );
};
