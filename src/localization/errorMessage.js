import { AppError } from '../domain/errors';
import {
  FREE_HABIT_LIMIT,
  MAX_CHILDREN,
  MAX_HABITS_PER_CHILD,
} from '../domain/limits';

const LIMITS_BY_CODE = {
  freeLimitReached: FREE_HABIT_LIMIT,
  tooManyChildren: MAX_CHILDREN,
  tooManyHabits: MAX_HABITS_PER_CHILD,
};

export const getErrorMessage = (t, error) =>
  error instanceof AppError
    ? t(`errors.${error.code}`, {
        max: LIMITS_BY_CODE[error.code],
        reason: error.message,
      })
    : t('errors.unexpected');
