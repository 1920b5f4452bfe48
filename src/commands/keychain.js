import { AppError } from '../domain/errors';

/** A rejection handler that gives a keychain failure its user message. */
export const throwKeychainError = error => {
  throw new AppError('keychainFailed', error.message, { cause: error });
};
