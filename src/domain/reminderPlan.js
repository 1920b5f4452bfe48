import { listDates, shiftDate } from './dates';
import { getDayStatus } from './dayStatus';
import { MAX_EXCEPTION_DAYS } from './scheduleExceptions';
import { HOUR_MS, toLocalDate, toTimestamp } from './time';

const MAX_PENDING_REMINDERS = 50;
const NEAR_TERM_MS = 12 * HOUR_MS;
const HORIZON_DAYS = 30;

/** Lists a habit's 'HH:mm' reminder times in order, each once. */
export const listReminderTimes = ({ reminderTime, waterInterval }) => {
  const times = new Set(reminderTime === null ? [] : [reminderTime]);
  if (waterInterval !== null) {
    const { everyHours, start, end } = waterInterval;
    const [startHour, minute] = start.split(':');
    for (let hour = Number(startHour); hour < 24; hour += everyHours) {
      const time = `${String(hour).padStart(2, '0')}:${minute}`;
      if (time <= end) {
        times.add(time);
      }
    }
  }
  return [...times].sort();
};

export const hasReminder = ({ reminderTime, waterInterval }) =>
  reminderTime !== null || waterInterval !== null;

/** The range of history that `planReminders` reads. */
export const getPlanningRange = today => ({
  startDate: today,
  endDate: shiftDate(today, HORIZON_DAYS + MAX_EXCEPTION_DAYS),
});

// Long days off can cover the whole horizon. The first due date after them is
// then listed alone, so that reminders resume while the app stays closed.
const listDueDates = (history, horizonDates, today) => {
  const isDue = date => getDayStatus(history, date, today) === 'pending';
  const dueDates = horizonDates.filter(isDue);
  if (dueDates.some(date => date > today)) {
    return dueDates;
  }
  const laterDate = listDates(horizonDates.at(-1), history.endDate).find(isDue);
  return laterDate === undefined ? dueDates : [...dueDates, laterDate];
};

const compareTimestamps = (first, second) => first.timestamp - second.timestamp;

/** Yields `{ habitId, timestamp }` by priority. A reminder may recur. */
function* generateReminders(habits, now, timeZone) {
  const today = toLocalDate(now, timeZone);
  const horizonDates = listDates(today, shiftDate(today, HORIZON_DAYS));
  const schedules = habits.map(habit => ({
    habitId: habit.id,
    times: listReminderTimes(habit),
    dueDates: listDueDates(habit.history, horizonDates, today),
  }));

  const listUpcoming = (selectedSchedules, dates) =>
    dates
      .flatMap(date =>
        selectedSchedules
          .filter(({ dueDates }) => dueDates.includes(date))
          .flatMap(({ habitId, times }) =>
            times.map(time => ({
              habitId,
              timestamp: toTimestamp(date, time, timeZone),
            })),
          ),
      )
      .filter(({ timestamp }) => timestamp > now.getTime())
      .sort(compareTimestamps);

  // 1. Each habit's next reminder, which is on one of its first two due dates.
  yield* schedules
    .flatMap(schedule =>
      listUpcoming([schedule], schedule.dueDates.slice(0, 2)).slice(0, 1),
    )
    .sort(compareTimestamps);

  // 2. Everything in the next 12 hours.
  yield* listUpcoming(schedules, horizonDates.slice(0, 2)).filter(
    ({ timestamp }) => timestamp <= now.getTime() + NEAR_TERM_MS,
  );

  // 3. Each habit's first reminder of each later day.
  const firstTimeSchedules = schedules.map(schedule => ({
    ...schedule,
    times: schedule.times.slice(0, 1),
  }));
  for (const date of horizonDates.slice(1)) {
    yield* listUpcoming(firstTimeSchedules, [date]);
  }

  // 4. The rest.
  const allDueDates = new Set(schedules.flatMap(({ dueDates }) => dueDates));
  for (const date of [...allDueDates].sort()) {
    yield* listUpcoming(schedules, [date]);
  }
}

/**
 * Chooses the reminders to keep pending. Each of `habits` has a `history` for
 * `getPlanningRange`. Returns a Map from habit id to its fire dates, in order.
 */
export const planReminders = (habits, now, timeZone) => {
  const selected = new Map();
  for (const reminder of generateReminders(habits, now, timeZone)) {
    selected.set(`${reminder.habitId} ${reminder.timestamp}`, reminder);
    if (selected.size === MAX_PENDING_REMINDERS) {
      break;
    }
  }

  const plan = new Map();
  for (const reminder of [...selected.values()].sort(compareTimestamps)) {
    const fireDates = plan.get(reminder.habitId) ?? [];
    plan.set(reminder.habitId, [...fireDates, new Date(reminder.timestamp)]);
  }
  return plan;
};
