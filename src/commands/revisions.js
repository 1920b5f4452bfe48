import { updateUnfinishedEntryTargets } from '../db/entries';
import { deleteRevisionsAfter, replaceRevisionRow } from '../db/habitRevisions';
import { findRevision } from '../domain/dayStatus';
import { getRevisionFields } from '../domain/habits';
import { getHistory } from '../queries/history';

export const saveFirstRevision = (database, habit, today) =>
  replaceRevisionRow(database, {
    habitId: habit.id,
    effectiveDate: today,
    ...getRevisionFields(habit),
    endsPause: false,
  });

/** Records the change from `previousHabit` to `habit`, effective `today`. */
export const saveRevision = (database, previousHabit, habit, today) => {
  const history = getHistory(database, habit, {
    startDate: today,
    endDate: today,
  });
  const current = findRevision(history, today);
  const fields = getRevisionFields(habit);

  if (
    JSON.stringify(fields) === JSON.stringify(getRevisionFields(previousHabit))
  ) {
    // A habit created while the clock was ahead has no revision in force yet.
    if (current === undefined) {
      saveFirstRevision(database, habit, today);
    }
    return;
  }

  const hasResumedToday = current?.effectiveDate === today && current.endsPause;
  deleteRevisionsAfter(database, habit.id, today);
  replaceRevisionRow(database, {
    habitId: habit.id,
    effectiveDate: today,
    ...fields,
    endsPause:
      !fields.isPaused &&
      (previousHabit.status === 'paused' || hasResumedToday),
  });
  updateUnfinishedEntryTargets(database, habit.id, today, habit.target);
};
