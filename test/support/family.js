import { seedFamily } from '../../dev/scenarios/seed';
import { openDatabase } from '../../src/db/database';
import { createFakeServices } from '../fakes/services';

export {
  createHabitDraft,
  repeatCount,
  SCENARIO_PIN as PIN,
  seedHabit,
  withDate,
} from '../../dev/scenarios/seed';

/** The date of the default fake clock, a Friday. */
export const TODAY = '2027-01-08';
export const YESTERDAY = '2027-01-07';

/** Returns the fake services with an open, empty database. */
export const createTestServices = overrides => {
  const services = createFakeServices(overrides);
  return { ...services, database: openDatabase(services.openDriver) };
};

/**
 * Completes first run and seeds habits through the real commands. `habits`
 * lists `seedHabit` options for Ada; `children` maps several names to such
 * lists. `localTime` sets the clock first. Other options replace services.
 */
export const createFamily = async ({
  habits = [],
  children = { Ada: habits },
  isPro = false,
  localTime,
  ...overrides
} = {}) => {
  const services = createTestServices(overrides);
  if (localTime) {
    services.clock.setLocalTime(localTime);
  }
  const { childIds, habitIds } = await seedFamily(services, {
    children,
    isPro,
  });
  return {
    services,
    childIds,
    habitIds,
    childId: childIds[0],
    habitId: habitIds[0],
  };
};
