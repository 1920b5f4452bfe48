// An endless, deterministic sequence of commands, one a day. Each changes the
// stored rows, so the rows show whether it was committed.
import { createHabitDraft } from '../../../dev/scenarios/seed';
import { createChild, deleteChild } from '../../../src/commands/children';
import {
  incrementEntryCount,
  setYesterdayCount,
  toggleEntry,
} from '../../../src/commands/entries';
import { evaluateStaleHabits } from '../../../src/commands/evaluation';
import {
  createHabit,
  deleteHabit,
  pauseHabit,
  resumeHabit,
  updateHabit,
} from '../../../src/commands/habits';
import { dismissMilestone } from '../../../src/commands/milestones';
import { createScheduleException } from '../../../src/commands/scheduleExceptions';
import { selectChildren } from '../../../src/db/children';
import { selectChildHabits } from '../../../src/db/habits';
import { getDefaultAvatar } from '../../../src/domain/avatars';
import { shiftDate } from '../../../src/domain/dates';
import { GRADUATION_DAY } from '../../../src/domain/growth';
import { createSickDay } from '../../../src/domain/scheduleExceptions';
import { DAY_MS } from '../../../src/domain/time';
import { getToday } from '../../../src/queries/today';
import { createFakeClock } from '../../fakes/clock';

const COUNT_DRAFT = createHabitDraft({ kind: 'count', target: 3 });

const COMMANDS = [
  services => createChild(services, { name: 'Ben', ...getDefaultAvatar([]) }),
  (services, { childIds }) =>
    createHabit(services, createHabitDraft({ childIds })),
  ...Array(GRADUATION_DAY).fill((services, { habitId }) =>
    toggleEntry(services, habitId),
  ),
  (services, { habitId }) =>
    dismissMilestone(services, { habitId, day: GRADUATION_DAY }),
  (services, { habitId, today }) =>
    setYesterdayCount(services, {
      habitId,
      date: shiftDate(today, -1),
      count: 1,
    }),
  services => evaluateStaleHabits(services),
  (services, { habitId }) => updateHabit(services, habitId, COUNT_DRAFT),
  (services, { habitId }) => incrementEntryCount(services, habitId),
  (services, { habitId }) => pauseHabit(services, habitId),
  (services, { habitId }) => resumeHabit(services, habitId),
  (services, { childIds, today }) =>
    createScheduleException(services, createSickDay(childIds[1], today)),
  (services, { childIds }) => deleteChild(services, childIds[1]),
  (services, { habitId }) => deleteHabit(services, habitId),
];

/** Before command 0, `database` must have one child and no habit. */
export const runWorkloadCommand = (database, commandIndex) => {
  const clock = createFakeClock();
  clock.advanceMs(commandIndex * DAY_MS);
  const childIds = selectChildren(database).map(child => child.id);
  const [habit] = selectChildHabits(database, childIds[0]);
  COMMANDS[commandIndex % COMMANDS.length](
    { database, clock },
    { childIds, habitId: habit?.id, today: getToday(clock) },
  );
};
