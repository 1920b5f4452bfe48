// A reference model of one habit that shares no code with the app. A day is an
// integer, counted from 1970-01-01.
const EPOCH_WEEKDAY = 4;
const MILESTONE_DAYS = [7, 14, 22];

const listWeekdays = ({ mode, days }) =>
  ({ daily: [0, 1, 2, 3, 4, 5, 6], weekdays: [1, 2, 3, 4, 5], custom: days })[
    mode
  ];

const isInException = ({ startDay, dayCount, repeatWeeks }, day) => {
  const period = repeatWeeks === 0 ? Infinity : repeatWeeks * 7;
  for (let firstDay = startDay; firstDay <= day; firstDay += period) {
    if (day < firstDay + dayCount) {
      return true;
    }
  }
  return false;
};

const isDone = entry => entry !== undefined && entry.count >= entry.target;

export class StreakModel {
  entries = new Map();
  exceptions = [];
  bestStreak = 0;

  /** `fields` holds `kind`, `target` and `schedule`. */
  constructor(today, fields) {
    this.today = today;
    this.revisions = [{ ...fields, day: today, isPaused: false }];
  }

  getLatestRevision() {
    return this.revisions.at(-1);
  }

  getRevision(day) {
    return this.revisions.filter(revision => revision.day <= day).at(-1);
  }

  getCount(day) {
    return this.entries.get(day)?.count ?? 0;
  }

  isDone(day) {
    return isDone(this.entries.get(day));
  }

  isScheduled(day) {
    const revision = this.getRevision(day);
    const isDayOff = this.exceptions.some(
      exception => day < exception.stopDay && isInException(exception, day),
    );
    if (revision === undefined || revision.isPaused || isDayOff) {
      return false;
    }
    return listWeekdays(revision.schedule).includes((day + EPOCH_WEEKDAY) % 7);
  }

  isRequired(day) {
    const endsException = this.exceptions.some(
      exception => day === exception.stopDay && isInException(exception, day),
    );
    const endsPause = this.getRevision(day)?.resumeDay === day;
    return this.isScheduled(day) && !endsException && !endsPause;
  }

  setCount(day, requestedCount) {
    if (!this.isScheduled(day)) {
      return;
    }
    const { kind, target } = this.getRevision(day);
    const maxCount = Math.max(
      kind === 'count' ? target * 3 : 1,
      this.getCount(day),
    );
    const count = Math.min(Math.max(requestedCount, 0), maxCount);
    const entry = this.entries.get(day);
    const staysDone = isDone(entry) && count >= entry.target;
    this.entries.set(day, { count, target: staysDone ? entry.target : target });
  }

  addRevision(changes) {
    const current = this.getRevision(this.today);
    const revision = {
      ...this.getLatestRevision(),
      day: this.today,
      resumeDay: current?.isPaused ? this.today : current?.resumeDay,
      ...changes,
    };
    this.revisions = this.revisions.filter(({ day }) => day < this.today);
    this.revisions.push(revision);
    for (const [day, entry] of this.entries) {
      if (day >= this.today && !isDone(entry)) {
        entry.target = revision.target;
      }
    }
  }

  /**
   * Replays every day up to today, and records a new best streak. That is the
   * current one, or one that a miss from `firstChangedDay` on has ended.
   */
  evaluateProgress(firstChangedDay = this.today) {
    let currentStreak = 0;
    let isDrooping = false;
    for (let day = this.revisions[0].day; day <= this.today; day += 1) {
      if (this.isDone(day)) {
        currentStreak += 1;
        isDrooping = false;
      } else if (day < this.today && this.isRequired(day)) {
        if (day >= firstChangedDay) {
          this.bestStreak = Math.max(this.bestStreak, currentStreak);
        }
        currentStreak = 0;
        isDrooping = true;
      }
    }
    this.bestStreak = Math.max(this.bestStreak, currentStreak);
    const unpausedStatus = this.bestStreak >= 22 ? 'graduated' : 'active';

    return {
      currentStreak,
      bestStreak: this.bestStreak,
      isDrooping,
      milestoneDays: MILESTONE_DAYS.filter(day => day <= this.bestStreak),
      status: this.getLatestRevision().isPaused ? 'paused' : unpausedStatus,
    };
  }
}
