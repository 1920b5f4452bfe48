import * as Keychain from 'react-native-keychain';
import {
  deletePinHash,
  getPinHash,
  setPinHash,
} from '../../src/services/secureStorage';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
  };
});

test('writes the hash to a device-only item without access control', async () => {
  await setPinHash('hash');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('parent', 'hash', {
    service: 'pin-hash',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('reads the hash from the pin-hash item', async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce({ password: 'hash' });

  expect(await getPinHash()).toBe('hash');
  expect(Keychain.getGenericPassword).toHaveBeenCalledWith({
    service: 'pin-hash',
  });
});

test('resolves null when the item is missing', async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce(false);

  expect(await getPinHash()).toBeNull();
});

test('rejects when the write fails', async () => {
  Keychain.setGenericPassword.mockRejectedValueOnce(
    new Error('E_STORAGE_ACCESS_ERROR'),
  );

  await expect(setPinHash('hash')).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
});

test('deletes the pin-hash item', async () => {
  await deletePinHash();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'pin-hash',
  });
});
