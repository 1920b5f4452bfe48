import { getDefaultSpecies } from '../../domain/growth';
import { normalizeHabit } from '../../domain/habits';

// What the Editor offers when a yes/no habit becomes a count habit.
const COUNT_DEFAULTS = { target: 5, unit: 'times' };

const BLANK_HABIT = {
  title: '',
  icon: 'star',
  routine: 'anytime',
  kind: 'check',
  isWater: false,
  schedule: { mode: 'daily', days: [] },
  reminderTime: null,
  waterInterval: null,
};

export const createDraftFromHabit = habit => ({
  ...normalizeHabit(habit),
  ...(habit.kind === 'check' && COUNT_DEFAULTS),
});

/** `template` is optional. `existingHabits` are those of the child `childId`. */
export const createNewDraft = (t, { template, childId, existingHabits }) => ({
  ...createDraftFromHabit({
    ...BLANK_HABIT,
    ...(template && {
      ...template,
      title: t(template.title),
      schedule: template.defaultSchedule,
    }),
    species: getDefaultSpecies(existingHabits.map(habit => habit.species)),
  }),
  templateId: template?.id ?? null,
  childIds: [childId],
});
