import { selectSettings } from '../db/settings';
import { AppError } from '../domain/errors';
import {
  isValidPin,
  NO_FAILED_ATTEMPTS,
  PIN_LENGTH,
} from '../domain/parentLock';
import { throwKeychainError } from './keychain';
import { hashSecret, verifySecret } from './secrets';
import { updateSettings } from './settings';

export const hashPin = pin => {
  if (!isValidPin(pin)) {
    throw new AppError('invalidInput', `pin must be ${PIN_LENGTH} digits`);
  }
  return hashSecret(pin);
};

// The database copy serves when the keychain item is missing, as it is after
// a transfer to a new phone, or unreadable.
const readPinHash = async ({ database, secureStorage }) => {
  const keychainHash = await secureStorage.getPinHash().catch(error => {
    console.warn('Reading the PIN hash from the keychain failed', error);
    return null;
  });
  return keychainHash ?? selectSettings(database).pinHash;
};

export const verifyPin = async (services, pin) =>
  verifySecret(services, pin, await readPinHash(services));

/**
 * Stores `pin` in the keychain, then in the database with `settingsChanges`.
 * If either write fails, the previous PIN stays in force.
 */
export const changePin = async (services, pin, settingsChanges = {}) => {
  const pinHash = hashPin(pin);
  await services.secureStorage.setPinHash(pinHash).catch(throwKeychainError);
  try {
    updateSettings(services, {
      pinHash,
      ...NO_FAILED_ATTEMPTS,
      ...settingsChanges,
    });
  } catch (error) {
    await services.secureStorage.deletePinHash().catch(throwKeychainError);
    throw error;
  }
};
