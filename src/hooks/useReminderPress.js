import { useEffect, useState } from 'react';
import { selectGardenOfHabit } from '../commands/settings';
import { useParentLock } from '../context/ParentLockProvider';
import { useServices } from '../context/ServicesContext';
import { useCommand } from './useCommand';

/**
 * On a tapped reminder, locks the parent area and selects that child's garden.
 * Returns the number of taps so far.
 */
export const useReminderPress = () => {
  const { reminders } = useServices();
  const { setIsUnlocked } = useParentLock();
  const runCommand = useCommand();
  const [pressCount, setPressCount] = useState(0);

  useEffect(
    () =>
      reminders.subscribeToPress(habitId => {
        setIsUnlocked(false);
        setPressCount(count => count + 1);
        runCommand(selectGardenOfHabit, habitId);
      }),
    [reminders, runCommand, setIsUnlocked],
  );

  return pressCount;
};
