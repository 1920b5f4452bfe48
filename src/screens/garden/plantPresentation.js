// Derives what a tile shows and says from a habit of `getHabitsForDate`.
import { getMilestoneProgress } from '../../domain/growth';

// The scale on a stage's first and last day. Each stage ends a little shorter
// than the next one begins.
const STAGE_SCALES = {
  sprout: [0.8, 1.16],
  sapling: [0.88, 1.12],
  youngTree: [0.9, 1.1],
};

export const getPlantState = ({ dayStatus, isDrooping }) => {
  if (dayStatus === 'unscheduled') {
    return 'resting';
  }
  return isDrooping ? 'drooping' : dayStatus;
};

export const getFoliageScale = ({ stage, currentStreak, dayStatus }) => {
  if (stage === 'seed') {
    return 1;
  }
  if (stage === 'tree') {
    return dayStatus === 'done' ? 1.02 : 0.94;
  }
  const [firstScale, lastScale] = STAGE_SCALES[stage];
  const { doneCount, totalCount } = getMilestoneProgress(currentStreak);
  return firstScale + ((lastScale - firstScale) * doneCount) / (totalCount - 1);
};

/** Returns the text beside the streak, or null. */
export const getStatusText = (t, { dayStatus, kind, count, target }) => {
  if (dayStatus === 'unscheduled') {
    return t('garden.states.resting');
  }
  return kind === 'count'
    ? t('common.fraction', { done: count, total: target })
    : null;
};

export const getAccessibilityLabel = (t, habit) => {
  const state = getPlantState(habit);
  return [
    habit.title,
    t(`garden.states.${state}`),
    state !== 'resting' && getStatusText(t, habit),
    t('common.streak', { count: habit.currentStreak }),
    t(`stages.${habit.stage}`),
  ]
    .filter(Boolean)
    .join(', ');
};
