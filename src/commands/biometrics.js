import { selectSettings } from '../db/settings';
import { throwKeychainError } from './keychain';
import { refreshLockout } from './secrets';
import { updateSettings } from './settings';

export const enableBiometrics = async services => {
  await services.biometrics.enable().catch(throwKeychainError);
  updateSettings(services, { biometricEnabled: true });
};

export const disableBiometrics = async services => {
  updateSettings(services, { biometricEnabled: false });
  await services.biometrics.disable().catch(throwKeychainError);
};

/** Resolves false without a prompt while biometrics are off or locked out. */
export const verifyBiometrics = async (services, prompt) =>
  selectSettings(services.database).biometricEnabled &&
  refreshLockout(services) === 0 &&
  services.biometrics.authenticate(prompt);
