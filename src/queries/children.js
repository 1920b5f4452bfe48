import { selectChildren } from '../db/children';
import { selectChildHabits } from '../db/habits';
import { selectSettings } from '../db/settings';

/**
 * Returns all child `profiles`, and as `child` the one with `childId`, else
 * the one whose garden was shown last, else the first, else null.
 */
export const getChildSelection = (database, childId) => {
  const profiles = selectChildren(database);
  const findChild = id => profiles.find(profile => profile.id === id);
  const child =
    findChild(childId) ??
    findChild(selectSettings(database)?.gardenChildId) ??
    profiles[0] ??
    null;
  return { profiles, child };
};

export const getChildHabits = selectChildHabits;

export const getChildrenWithHabitCounts = database =>
  selectChildren(database).map(child => ({
    ...child,
    habitCount: selectChildHabits(database, child.id).length,
  }));
