import { selectAllHabits } from '../db/habits';
import { updateSettingsRow } from '../db/settings';

export const updateSettings = ({ database }, changes) =>
  database.runTransaction(() => updateSettingsRow(database, changes));

/** Selects the garden that contains `habitId`, unless that habit is deleted. */
export const selectGardenOfHabit = (services, habitId) => {
  const habit = selectAllHabits(services.database).find(
    ({ id }) => id === habitId,
  );
  if (habit !== undefined) {
    updateSettings(services, { gardenChildId: habit.childId });
  }
};
