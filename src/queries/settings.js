import { selectSettings } from '../db/settings';

/** Returns the settings without their hashes, or null before first run ends. */
export const getSettings = database => {
  const settings = selectSettings(database);
  return (
    settings && {
      appearance: settings.appearance,
      biometricEnabled: settings.biometricEnabled,
      gardenChildId: settings.gardenChildId,
      hasRecoveryCode: settings.recoveryCodeHash !== null,
      language: settings.language,
      lockoutUntil: settings.lockoutUntil,
      recoveryOfferDismissed: settings.recoveryOfferDismissed,
      remindersEnabled: settings.remindersEnabled,
      soundEnabled: settings.soundEnabled,
    }
  );
};
