import { getGrowthStage } from '../../../src/domain/growth';
import { getFoliageScale } from '../../../src/screens/garden/plantPresentation';

const getScale = (currentStreak, dayStatus, isGraduated) =>
  getFoliageScale({
    stage: getGrowthStage(currentStreak, isGraduated),
    currentStreak,
    dayStatus,
  });

describe('getFoliageScale', () => {
  test.each([
    ['sprout', 1, 6],
    ['sapling', 7, 13],
    ['young tree', 14, 21],
    ['tree', 22, 30],
  ])('grows a %s on every completion', (_stage, firstStreak, lastStreak) => {
    for (let streak = firstStreak; streak < lastStreak; streak += 1) {
      expect(getScale(streak + 1, 'done')).toBeGreaterThan(
        getScale(streak, 'pending'),
      );
    }
  });

  test('grows a graduated tree whose streak restarts', () => {
    expect(getScale(1, 'done', true)).toBeGreaterThan(
      getScale(0, 'pending', true),
    );
  });

  test.each(['pending', 'unscheduled'])(
    'keeps the growth of a sapling when the next day is %s',
    dayStatus => {
      expect(getScale(9, dayStatus)).toBe(getScale(9, 'done'));
    },
  );
});
