import { updateUnfinishedEntryTargets } from '../db/entries';
import { deleteRevisionsAfter, replaceRevisionRow } from '../db/habitRevisions';
import { findRevision } from '../domain/dayStatus';
import { getRevisionFields } from '../domain/habits';
import { getHistory } from '../queries/history';

const wasPausedOn = (database, habit, date) => {
  const range = { startDate: date, endDate: date };
  const revision = findRevision(getHistory(database, habit, range), date);
  return (
    revision !== undefined &&
    (revision.isPaused ||
      (revision.endsPause && revision.effectiveDate === date))
  );
};

/** Judges `habit` by its present fields from `today` on. */
export const saveRevision = (database, habit, today) => {
  const fields = getRevisionFields(habit);
  deleteRevisionsAfter(database, habit.id, today);
  replaceRevisionRow(database, {
    habitId: habit.id,
    effectiveDate: today,
    ...fields,
    endsPause: !fields.isPaused && wasPausedOn(database, habit, today),
  });
  updateUnfinishedEntryTargets(database, habit.id, today, habit.target);
};
