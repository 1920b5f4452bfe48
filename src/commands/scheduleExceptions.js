import { v4 as createId } from 'uuid';
import { selectAllHabits } from '../db/habits';
import {
  deleteExceptionRow,
  insertExceptionRow,
  selectException,
  updateExceptionRow,
} from '../db/scheduleExceptions';
import { AppError } from '../domain/errors';
import {
  appliesToChild,
  canDeleteException,
  canStopException,
} from '../domain/scheduleExceptions';
import { assertValid, validateScheduleException } from '../domain/validation';
import { getToday } from '../queries/today';
import { evaluateHabitSince } from './evaluation';

const evaluateAffectedHabits = (services, exception, today) =>
  selectAllHabits(services.database)
    .filter(habit => appliesToChild(exception, habit.childId))
    .forEach(habit =>
      evaluateHabitSince(services, habit, exception.startDate, today),
    );

/** `draft.childId` is null for all children. Returns the new exception's id. */
export const createScheduleException = (services, draft) => {
  const today = getToday(services.clock);
  assertValid(validateScheduleException(draft, today));
  const exception = {
    id: createId(),
    childId: draft.childId,
    reason: draft.reason,
    startDate: draft.startDate,
    endDate: draft.endDate,
    repeatWeeks: draft.repeatWeeks,
  };
  services.database.runTransaction(() => {
    insertExceptionRow(services.database, exception);
    evaluateAffectedHabits(services, exception, today);
  });
  return exception.id;
};

const changeException = (services, exceptionId, isAllowed, writeChange) =>
  services.database.runTransaction(() => {
    const today = getToday(services.clock);
    const exception = selectException(services.database, exceptionId);
    if (!isAllowed(exception, today)) {
      throw new AppError(
        'dateChanged',
        `the exception with startDate ${exception.startDate} does not allow this change on ${today}`,
      );
    }
    writeChange(today);
    evaluateAffectedHabits(services, exception, today);
  });

/** Ends an exception from today on. Its past days stay unscheduled. */
export const stopScheduleException = (services, exceptionId) =>
  changeException(services, exceptionId, canStopException, today =>
    updateExceptionRow(services.database, exceptionId, { stopDate: today }),
  );

/** Deletes an exception. Its past days count as scheduled again. */
export const deleteScheduleException = (services, exceptionId) =>
  changeException(services, exceptionId, canDeleteException, () =>
    deleteExceptionRow(services.database, exceptionId),
  );
