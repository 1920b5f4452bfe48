import { useEffect } from 'react';
import { evaluateStaleHabits } from '../commands/evaluation';
import { useCurrentDate } from '../context/ClockProvider';
import { useCommand } from './useCommand';

/** Evaluates the habits at launch and whenever the date changes. */
export const useDayRollover = () => {
  const runCommand = useCommand();
  const { today } = useCurrentDate();

  useEffect(() => {
    runCommand(evaluateStaleHabits);
  }, [runCommand, today]);
};
