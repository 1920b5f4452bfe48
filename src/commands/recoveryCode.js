import { selectSettings } from '../db/settings';
import { AppError } from '../domain/errors';
import {
  formatRecoveryCode,
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from '../domain/recoveryCode';
import { changePin } from './pin';
import { hashSecret, verifySecret } from './secrets';
import { updateSettings } from './settings';

/** Replaces the recovery code and returns it. Only its hash is stored. */
export const issueRecoveryCode = services => {
  const code = formatRecoveryCode(
    globalThis.crypto.getRandomValues(new Uint8Array(RECOVERY_CODE_LENGTH)),
  );
  updateSettings(services, {
    recoveryCodeHash: hashSecret(normalizeRecoveryCode(code)),
    recoveryOfferDismissed: true,
  });
  return code;
};

export const verifyRecoveryCode = (services, code) => {
  const { recoveryCodeHash } = selectSettings(services.database);
  return (
    recoveryCodeHash !== null &&
    verifySecret(services, normalizeRecoveryCode(code), recoveryCodeHash)
  );
};

/** Sets a new PIN. The code is consumed in the same transaction, not before. */
export const resetPin = async (services, { code, pin }) => {
  if (!verifyRecoveryCode(services, code)) {
    throw new AppError('invalidInput', 'code is not the current recovery code');
  }
  await changePin(services, pin, {
    recoveryCodeHash: null,
    recoveryOfferDismissed: false,
  });
};
