import * as Keychain from 'react-native-keychain';

const SERVICE = 'pin-hash';

export const getPinHash = async () => {
  const credentials = await Keychain.getGenericPassword({ service: SERVICE });
  return credentials ? credentials.password : null;
};

export const setPinHash = hash =>
  Keychain.setGenericPassword('parent', hash, {
    service: SERVICE,
    accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });

export const deletePinHash = () =>
  Keychain.resetGenericPassword({ service: SERVICE });
