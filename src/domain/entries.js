import { listDates } from './dates';
import {
  findException,
  findRevision,
  getDayStatus,
  isScheduled,
} from './dayStatus';

const MAX_TARGET_MULTIPLE = 3;

/** A done entry keeps its target. Any other follows the revision's. */
export const getEntryTarget = (entry, revision, count) =>
  entry?.done && count >= entry.target ? entry.target : revision.target;

/** Never below the stored count, which a lowered target does not change. */
const getMaxCount = (entry, revision) => {
  const multiple = revision.kind === 'count' ? MAX_TARGET_MULTIPLE : 1;
  return Math.max(revision.target * multiple, entry?.count ?? 0);
};

/** Describes a habit on `date`. Returns null before its first revision. */
export const getDaySummary = (history, date, today) => {
  const revision = findRevision(history, date);
  if (revision === undefined) {
    return null;
  }
  const entry = date <= today ? history.entries.get(date) : undefined;
  const count = entry?.count ?? 0;
  return {
    date,
    status: getDayStatus(history, date, today),
    isScheduled: isScheduled(history, date),
    exceptionReason: findException(history, date)?.reason ?? null,
    kind: revision.kind,
    unit: revision.unit,
    count,
    target: getEntryTarget(entry, revision, count),
    maxCount: getMaxCount(entry, revision),
  };
};

/** Returns `getDaySummary` for each date in the range of `history`. */
export const listDaySummaries = (history, today) =>
  listDates(history.startDate, history.endDate).map(date =>
    getDaySummary(history, date, today),
  );
