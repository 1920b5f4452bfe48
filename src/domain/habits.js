import { normalizeText } from './text';

export const HABIT_KINDS = ['check', 'count'];
export const UNITS = ['glasses', 'pages', 'minutes', 'times'];
export const ROUTINES = ['morning', 'afternoon', 'evening', 'anytime'];

export const getHabitStatus = ({ isPaused, graduatedAt }) => {
  if (isPaused) {
    return 'paused';
  }
  return graduatedAt === null ? 'active' : 'graduated';
};

/** Keeps the editable fields of `draft`, and clears those that do not apply. */
export const normalizeHabit = draft => {
  const isCount = draft.kind === 'count';
  const { mode, days } = draft.schedule;
  return {
    title: normalizeText(draft.title),
    icon: draft.icon,
    species: draft.species,
    routine: draft.routine,
    kind: draft.kind,
    target: isCount ? draft.target : 1,
    unit: isCount ? draft.unit : null,
    isWater: draft.isWater,
    schedule: {
      mode,
      days: mode === 'custom' ? [...new Set(days)].sort() : [],
    },
    reminderTime: draft.reminderTime,
    waterInterval: draft.isWater ? draft.waterInterval : null,
  };
};

/** Returns the fields of `habit` by which a day is judged. */
export const getRevisionFields = ({
  kind,
  target,
  unit,
  schedule,
  status,
}) => ({
  kind,
  target,
  unit,
  schedule,
  isPaused: status === 'paused',
});

export const needsRevision = (previousHabit, habit) =>
  JSON.stringify(getRevisionFields(previousHabit)) !==
  JSON.stringify(getRevisionFields(habit));

export const hasRoutines = habits =>
  habits.some(habit => habit.routine !== 'anytime');

/** Returns `[{ routine, habits }]` in the order of the day, none empty. */
export const groupByRoutine = habits =>
  ROUTINES.map(routine => ({
    routine,
    habits: habits.filter(habit => habit.routine === routine),
  })).filter(group => group.habits.length > 0);

export const sortByRoutine = habits =>
  groupByRoutine(habits).flatMap(group => group.habits);
