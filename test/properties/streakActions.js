// Each action applies one user operation to both the app and the model.
import {
  decrementEntryCount,
  incrementEntryCount,
  setYesterdayCount,
  toggleEntry,
} from '../../src/commands/entries';
import { evaluateStaleHabits } from '../../src/commands/evaluation';
import { pauseHabit, resumeHabit } from '../../src/commands/habits';
import {
  createScheduleException,
  deleteScheduleException,
  stopScheduleException,
} from '../../src/commands/scheduleExceptions';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const toDate = day => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const getLocalDay = clock => {
  // The Swedish locale formats a date as YYYY-MM-DD.
  const date = clock
    .getNow()
    .toLocaleDateString('sv-SE', { timeZone: clock.getTimeZone() });
  return Date.parse(date) / DAY_MS;
};

const runRollover = ({ services, model }) => {
  evaluateStaleHabits(services);
  model.today = getLocalDay(services.clock);
};

const shiftClock = (context, hourCount) => {
  context.services.clock.advanceMs(hourCount * HOUR_MS);
  runRollover(context);
};

const setTimeZone = (context, timeZone) => {
  context.services.clock.setTimeZone(timeZone);
  runRollover(context);
};

const isCountDay = (model, day) => model.getRevision(day)?.kind === 'count';

const tapPlant = ({ services, habitId, model }) => {
  const { today } = model;
  if (isCountDay(model, today)) {
    incrementEntryCount(services, habitId);
    model.setCount(today, model.getCount(today) + 1);
  } else {
    toggleEntry(services, habitId);
    model.setCount(today, model.isDone(today) ? 0 : 1);
  }
};

const longPressPlant = ({ services, habitId, model }) => {
  if (isCountDay(model, model.today)) {
    decrementEntryCount(services, habitId);
    model.setCount(model.today, model.getCount(model.today) - 1);
  }
};

const completeToday = context => {
  const { model } = context;
  while (model.isScheduled(model.today) && !model.isDone(model.today)) {
    tapPlant(context);
  }
};

const fixYesterday = ({ services, habitId, model }, count) => {
  const day = model.today - 1;
  setYesterdayCount(services, { habitId, date: toDate(day), count });
  model.setCount(day, count);
};

const editFields = ({ editHabit, model }, changes) => {
  const latest = model.getLatestRevision();
  if (JSON.stringify({ ...latest, ...changes }) !== JSON.stringify(latest)) {
    editHabit({ unit: 'times', ...changes });
    model.addRevision(changes);
  }
};

const setPaused = ({ services, habitId, model }, isPaused) => {
  if (isPaused === model.getLatestRevision().isPaused) {
    return;
  }
  const command = isPaused ? pauseHabit : resumeHabit;
  command(services, habitId);
  model.addRevision({ isPaused });
};

const addException = (
  { services, childId, model },
  { startOffset, dayCount, repeatWeeks, isForAllChildren },
) => {
  const startDay = model.today + startOffset;
  const id = createScheduleException(services, {
    childId: isForAllChildren ? null : childId,
    reason: 'away',
    startDate: toDate(startDay),
    endDate: toDate(startDay + dayCount - 1),
    repeatWeeks,
  });
  model.exceptions.push({
    id,
    startDay,
    dayCount,
    repeatWeeks,
    stopDay: Infinity,
  });
  model.evaluateProgress(startDay);
};

const stopException = ({ services, model }) => {
  const { today } = model;
  const exception = model.exceptions.find(
    ({ startDay, dayCount, repeatWeeks, stopDay }) =>
      startDay < today &&
      today < stopDay &&
      (repeatWeeks > 0 || today < startDay + dayCount),
  );
  if (exception) {
    stopScheduleException(services, exception.id);
    exception.stopDay = today;
    model.evaluateProgress(exception.startDay);
  }
};

const deleteException = ({ services, model }) => {
  const exception = model.exceptions.find(
    ({ startDay }) => startDay >= model.today - 14,
  );
  if (exception) {
    deleteScheduleException(services, exception.id);
    model.exceptions = model.exceptions.filter(other => other !== exception);
    model.evaluateProgress(exception.startDay);
  }
};

export const ACTIONS = {
  shiftClock,
  setTimeZone,
  tapPlant,
  longPressPlant,
  completeToday,
  fixYesterday,
  editFields,
  setPaused,
  addException,
  stopException,
  deleteException,
};
