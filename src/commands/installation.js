import { deleteAllRows, purgeDeletedRows } from '../db/erasure';
import { insertSettingsRow, selectSettings } from '../db/settings';
import { AppError } from '../domain/errors';
import { assertValid, validateChild } from '../domain/validation';
import { insertChild } from './children';
import { throwKeychainError } from './keychain';
import { hashPin } from './pin';

/** Stores the first child and the PIN together. */
export const completeFirstRun = async (services, { child, pin }) => {
  const { database, secureStorage, biometrics } = services;
  if (selectSettings(database) !== null) {
    throw new AppError('invalidInput', 'settings.pinHash is already set');
  }
  assertValid(validateChild(child));
  const pinHash = hashPin(pin);
  // On iOS, the keychain items of an earlier install outlive it.
  await biometrics.disable().catch(throwKeychainError);
  await secureStorage.setPinHash(pinHash).catch(throwKeychainError);
  database.runTransaction(() => {
    const gardenChildId = insertChild(services, child);
    insertSettingsRow(database, { pinHash, gardenChildId });
  });
};

/** The keychain goes first, so that a keychain error leaves the data in place. */
export const deleteAllData = async services => {
  const { database, secureStorage, biometrics, reminders } = services;
  await secureStorage.deletePinHash().catch(throwKeychainError);
  await biometrics.disable().catch(throwKeychainError);
  database.runTransaction(() => deleteAllRows(database));

  // The deletion is committed, so a later failure must not report it as unsaved.
  try {
    purgeDeletedRows(database);
  } catch (error) {
    console.warn('Purging the deleted rows failed', error);
  }
  await reminders
    .cancelAll()
    .catch(error => console.warn('Cancelling the reminders failed', error));
};
