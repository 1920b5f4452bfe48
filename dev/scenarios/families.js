import { SPECIES } from '../../src/domain/growth';
import { ALL_WEEKDAYS } from '../../src/domain/schedule';
import { repeatCount } from './seed';

const TEETH = {
  title: 'Brush teeth',
  icon: 'toothbrush',
  species: 'cherry',
  reminderTime: '19:00',
};
const WATER = {
  title: 'Drink water',
  icon: 'water',
  species: 'palm',
  kind: 'count',
  target: 6,
  unit: 'glasses',
  isWater: true,
  waterInterval: { everyHours: 2, start: '09:00', end: '17:00' },
  pastCounts: [6, 6, 3, 0, ...repeatCount(6, 9)],
  todayCount: 4,
};
const TOYS = {
  title: 'Tidy toys',
  icon: 'toys',
  species: 'maple',
  pastCounts: [...repeatCount(1, 5), 0],
};
const STORY = {
  title: 'Story time',
  icon: 'books',
  species: 'apple',
  pastCounts: repeatCount(1, 31),
};
const BED = {
  title: 'Make my bed',
  icon: 'bed',
  species: 'apple',
  pastCounts: repeatCount(1, 4),
};
const PIANO = {
  title: 'Piano',
  icon: 'piano',
  species: 'pine',
  pastCounts: repeatCount(1, 9),
};
const OUTSIDE = {
  title: 'Play outside',
  icon: 'ball',
  species: 'maple',
  kind: 'count',
  target: 30,
  unit: 'minutes',
  pastCounts: repeatCount(30, 13),
  todayCount: 20,
};

const createRestingSchedule = weekday => ({
  mode: 'custom',
  days: ALL_WEEKDAYS.filter(day => day !== weekday),
});

export const createTwoChildFamily = weekday => ({
  isPro: true,
  children: {
    Ada: [
      { ...TEETH, pastCounts: repeatCount(1, 15), todayCount: 1 },
      WATER,
      TOYS,
      STORY,
      BED,
      { ...PIANO, schedule: createRestingSchedule(weekday) },
    ],
    Leo: [
      { ...TEETH, routine: 'morning', pastCounts: repeatCount(1, 6) },
      {
        title: 'Feed our pet',
        icon: 'dog',
        species: 'pine',
        routine: 'morning',
      },
      { ...OUTSIDE, routine: 'afternoon' },
      { ...STORY, routine: 'evening', pastCounts: [...repeatCount(1, 24), 0] },
      { ...PIANO, isPaused: true },
    ],
  },
});

export const createGraduatingFamily = () => ({
  children: { Ada: [{ ...TEETH, pastCounts: repeatCount(1, 21) }, WATER, BED] },
});

/** One child per species, each with every stage and state. */
export const createSpeciesCatalog = weekday => {
  const habits = [
    ...[0, 3, 9, 16, 23].map(streak => ({
      title: `Streak ${streak}`,
      pastCounts: repeatCount(1, streak),
    })),
    { title: 'Done', pastCounts: repeatCount(1, 23), todayCount: 1 },
    { title: 'Thirsty seed', pastCounts: [0] },
    { title: 'Thirsty tree', pastCounts: [...repeatCount(1, 22), 0] },
    {
      title: 'Resting',
      pastCounts: repeatCount(1, 20),
      schedule: createRestingSchedule(weekday),
    },
    { ...OUTSIDE, title: 'A title that uses up all forty character' },
  ];
  const children = SPECIES.map(species => [
    species,
    habits.map(habit => ({ ...habit, species })),
  ]);
  return { isPro: true, children: Object.fromEntries(children) };
};
