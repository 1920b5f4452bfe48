import { openDatabase } from '../../src/db/database';
import { getWeekday } from '../../src/domain/dates';
import { getToday } from '../../src/queries/today';
import {
  createGraduatingFamily,
  createSpeciesCatalog,
  createTwoChildFamily,
} from './families';
import { seedFamily } from './seed';

export { SCENARIO_PIN } from './seed';

const createLoader = createFamily => async services => {
  const database = openDatabase(services.openDriver);
  const weekday = getWeekday(getToday(services.clock));
  await seedFamily({ ...services, database }, createFamily(weekday));
  database.close();
};

export const SCENARIOS = [
  {
    id: 'family',
    label: 'Two children, every plant state',
    load: createLoader(createTwoChildFamily),
  },
  {
    id: 'graduation',
    label: 'The day before graduation',
    load: createLoader(createGraduatingFamily),
  },
  {
    id: 'species',
    label: 'Every species and stage',
    load: createLoader(createSpeciesCatalog),
  },
];
