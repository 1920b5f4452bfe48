export const SPECIES = ['apple', 'cherry', 'pine', 'palm', 'maple'];
export const GRADUATION_DAY = 22;
export const MILESTONE_DAYS = [7, 14, GRADUATION_DAY];

const STAGES = [
  { name: 'seed', minStreak: 0 },
  { name: 'sprout', minStreak: 1 },
  { name: 'sapling', minStreak: 7 },
  { name: 'youngTree', minStreak: 14 },
  { name: 'tree', minStreak: GRADUATION_DAY },
];

export const getGrowthStage = (streak, isGraduated = false) =>
  isGraduated
    ? 'tree'
    : STAGES.findLast(stage => streak >= stage.minStreak).name;

/**
 * Returns the days done and the days in all between the previous milestone and
 * the next, or null from the last milestone on.
 */
export const getMilestoneProgress = streak => {
  const nextDay = MILESTONE_DAYS.find(day => day > streak);
  if (nextDay === undefined) {
    return null;
  }
  const previousDay = MILESTONE_DAYS.findLast(day => day <= streak) ?? 0;
  return { doneCount: streak - previousDay, totalCount: nextDay - previousDay };
};

/** Lists the milestone days that `streak` reaches for the first time. */
export const listNewMilestoneDays = (streak, previousBestStreak) =>
  MILESTONE_DAYS.filter(day => previousBestStreak < day && day <= streak);

/** `dayStatuses` are those of the habits scheduled today. */
export const isInBloom = dayStatuses =>
  dayStatuses.length > 0 && dayStatuses.every(status => status === 'done');

/** Returns the first species that occurs least often in `plantedSpecies`. */
export const getDefaultSpecies = plantedSpecies => {
  const counts = SPECIES.map(
    species => plantedSpecies.filter(planted => planted === species).length,
  );
  return SPECIES[counts.indexOf(Math.min(...counts))];
};
