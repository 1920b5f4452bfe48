// Each function takes day summaries from `getDaySummary`, which may be null.

// A completion on a day off is left out too, or that day would always be 100%.
const isCounted = day =>
  day !== null && day.status !== 'unscheduled' && day.exceptionReason === null;

/** `percent` is null when nothing was scheduled. */
export const calculateCompletion = days => {
  const countedDays = days.filter(isCounted);
  const scheduledCount = countedDays.length;
  const doneCount = countedDays.filter(day => day.status === 'done').length;
  const percent =
    scheduledCount === 0
      ? null
      : Math.round((100 * doneCount) / scheduledCount);
  return { doneCount, scheduledCount, percent };
};

/**
 * Returns one habit's average count per scheduled day in its latest unit, or
 * null if it has no such day. A pending day is left out.
 */
export const calculateAverage = days => {
  const countDays = days.filter(
    day => isCounted(day) && day.status !== 'pending' && day.kind === 'count',
  );
  if (countDays.length === 0) {
    return null;
  }
  const { unit } = countDays.at(-1);
  const counts = countDays
    .filter(day => day.unit === unit)
    .map(day => day.count);
  const total = counts.reduce((sum, count) => sum + count, 0);
  return { value: total / counts.length, unit };
};

/** Returns 'done', 'partial', 'missed', 'pending', 'rest' or 'dayOff'. */
export const getDayMark = ({ status, count, exceptionReason }) => {
  if (status === 'unscheduled') {
    return exceptionReason === null ? 'rest' : 'dayOff';
  }
  return status !== 'done' && count > 0 ? 'partial' : status;
};
