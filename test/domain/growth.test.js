import {
  getDefaultSpecies,
  getGrowthStage,
  getMilestoneProgress,
  isInBloom,
  listNewMilestoneDays,
  SPECIES,
} from '../../src/domain/growth';

test.each([
  [0, 'seed'],
  [1, 'sprout'],
  [6, 'sprout'],
  [7, 'sapling'],
  [13, 'sapling'],
  [14, 'youngTree'],
  [21, 'youngTree'],
  [22, 'tree'],
  [1000, 'tree'],
])('streak %i has the stage %s', (streak, expectedStage) => {
  expect(getGrowthStage(streak, false)).toBe(expectedStage);
});

test('a graduated habit is a tree at streak 0', () => {
  expect(getGrowthStage(0, true)).toBe('tree');
});

test.each([
  [0, 0, 7],
  [6, 6, 7],
  [7, 0, 7],
  [14, 0, 8],
  [21, 7, 8],
])(
  'streak %i is %i of %i days toward the next milestone',
  (streak, doneCount, totalCount) => {
    expect(getMilestoneProgress(streak)).toEqual({ doneCount, totalCount });
  },
);

test('streak 22 has no next milestone', () => {
  expect(getMilestoneProgress(22)).toBeNull();
});

test.each([
  [6, 5, []],
  [7, 6, [7]],
  [7, 7, []],
  [14, 13, [14]],
  [21, 20, []],
  [22, 21, [22]],
  [23, 22, []],
  [25, 6, [7, 14, 22]],
])(
  'streak %i after a best of %i reaches milestones %j',
  (streak, bestStreak, expectedDays) => {
    expect(listNewMilestoneDays(streak, bestStreak)).toEqual(expectedDays);
  },
);

test.each([
  [['done', 'done'], true],
  [['done', 'pending'], false],
  [[], false],
])('isInBloom(%j) is %s', (dayStatuses, expected) => {
  expect(isInBloom(dayStatuses)).toBe(expected);
});

test.each([
  [[], 'apple'],
  [['apple', 'pine'], 'cherry'],
  [[...SPECIES, 'apple', 'cherry'], 'pine'],
])('the default species after %j is %s', (plantedSpecies, expected) => {
  expect(getDefaultSpecies(plantedSpecies)).toBe(expected);
});
