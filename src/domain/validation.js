// Each validator returns a map from field name to `{ code, ...parameters }`,
// empty when the input is valid. Forms show `validation.<code>` beside the
// field, and commands run the same validator before they write.
import { AVATAR_ANIMALS, AVATAR_COLORS } from './avatars';
import { getDayDifference } from './dates';
import { AppError } from './errors';
import { SPECIES } from './growth';
import { HABIT_KINDS, normalizeHabit, ROUTINES, UNITS } from './habits';
import { normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from './recoveryCode';
import { ALL_WEEKDAYS, SCHEDULE_MODES } from './schedule';
import {
  EXCEPTION_REASONS,
  getEarliestStartDate,
  MAX_BACKDATE_DAYS,
  MAX_EXCEPTION_DAYS,
  REPEAT_WEEKS,
} from './scheduleExceptions';
import { countCodePoints, normalizeText } from './text';

const MAX_NAME_LENGTH = 20;
const MAX_TITLE_LENGTH = 40;
export const MAX_TARGET = 50;
export const INTERVAL_HOURS = [1, 2, 3, 4];

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const INVALID = { code: 'invalid' };

const omitValidFields = errors =>
  Object.fromEntries(Object.entries(errors).filter(([, error]) => error));

const validateOption = (value, options) =>
  options.includes(value) ? null : INVALID;

const validateText = (text, maxLength, emptyCode) => {
  const length = countCodePoints(normalizeText(text));
  if (length === 0) {
    return { code: emptyCode };
  }
  return length > maxLength ? { code: 'tooLong', max: maxLength } : null;
};

const validateTarget = target =>
  Number.isInteger(target) && target >= 1 && target <= MAX_TARGET
    ? null
    : INVALID;

const validateDays = ({ mode, days }) => {
  if (mode === 'custom' && days.length === 0) {
    return { code: 'noDays' };
  }
  return days.every(day => ALL_WEEKDAYS.includes(day)) ? null : INVALID;
};

const validateTime = time => (TIME_PATTERN.test(time) ? null : INVALID);

const validateWaterInterval = ({ everyHours, start, end }) =>
  validateOption(everyHours, INTERVAL_HOURS) ??
  validateTime(start) ??
  validateTime(end) ??
  (end > start ? null : { code: 'endBeforeStart' });

export const validateChild = ({ name, avatarColor, avatarAnimal }) =>
  omitValidFields({
    name: validateText(name, MAX_NAME_LENGTH, 'nameRequired'),
    avatarColor: validateOption(avatarColor, AVATAR_COLORS),
    avatarAnimal: validateOption(avatarAnimal, AVATAR_ANIMALS),
  });

export const validateHabit = draft => {
  const habit = normalizeHabit(draft);
  return omitValidFields({
    title: validateText(habit.title, MAX_TITLE_LENGTH, 'titleRequired'),
    species: validateOption(habit.species, SPECIES),
    routine: validateOption(habit.routine, ROUTINES),
    kind: validateOption(habit.kind, HABIT_KINDS),
    target: validateTarget(habit.target),
    unit: habit.kind === 'count' && validateOption(habit.unit, UNITS),
    'schedule.mode': validateOption(habit.schedule.mode, SCHEDULE_MODES),
    'schedule.days': validateDays(habit.schedule),
    reminderTime:
      habit.reminderTime !== null && validateTime(habit.reminderTime),
    waterInterval:
      habit.waterInterval !== null &&
      validateWaterInterval(habit.waterInterval),
  });
};

export const validateNewHabit = draft =>
  omitValidFields({
    ...validateHabit(draft),
    childIds: draft.childIds.length === 0 && { code: 'noChildren' },
  });

const validateRange = ({ startDate, endDate, repeatWeeks }, today) => {
  const dayCount = getDayDifference(endDate, startDate) + 1;
  const isWellFormed =
    DATE_PATTERN.test(startDate) && DATE_PATTERN.test(endDate) && dayCount >= 1;
  if (!isWellFormed) {
    return { code: 'noDays' };
  }
  if (startDate < getEarliestStartDate(today)) {
    return { code: 'tooFarBack', max: MAX_BACKDATE_DAYS };
  }
  // A repeating range leaves at least one day of each period scheduled.
  const max = repeatWeeks === 0 ? MAX_EXCEPTION_DAYS : repeatWeeks * 7 - 1;
  return dayCount > max ? { code: 'tooManyDays', max } : null;
};

export const validateScheduleException = (draft, today) =>
  omitValidFields({
    reason: validateOption(draft.reason, EXCEPTION_REASONS),
    repeatWeeks: validateOption(draft.repeatWeeks, REPEAT_WEEKS),
    endDate: validateRange(draft, today),
  });

export const validateRecoveryCode = ({ code }) =>
  normalizeRecoveryCode(code).length === RECOVERY_CODE_LENGTH
    ? {}
    : { code: { code: 'codeLength', max: RECOVERY_CODE_LENGTH } };

export const assertValid = errors => {
  if (Object.keys(errors).length > 0) {
    throw new AppError(
      'invalidInput',
      `invalid fields: ${JSON.stringify(errors)}`,
    );
  }
};
