import { compareSync, getRounds } from 'bcryptjs';
import { changePin, hashPin, verifyPin } from '../../src/commands/pin';
import { selectSettings } from '../../src/db/settings';
import { createFamily, PIN } from '../support/family';
import { NEW_PIN, WRONG_PIN } from '../support/parentData';

let services;

beforeEach(async () => {
  ({ services } = await createFamily());
});

const submitWrongPin = async attemptCount => {
  for (let index = 0; index < attemptCount; index += 1) {
    await verifyPin(services, WRONG_PIN);
  }
};

const setReadOnly = isReadOnly =>
  services.database.execute(`PRAGMA query_only = ${isReadOnly}`);

describe('hashPin', () => {
  test('salts each hash', () => {
    expect(hashPin(PIN)).not.toBe(hashPin(PIN));
  });

  test('uses bcrypt cost 6', () => {
    expect(getRounds(hashPin(PIN))).toBe(6);
  });

  test('rejects a PIN that is not four digits', () => {
    expect(() => hashPin('123')).toThrow('pin must be 4 digits');
  });
});

describe('verifyPin', () => {
  test('prefers the keychain hash to the database copy', async () => {
    await services.secureStorage.setPinHash(hashPin(NEW_PIN));

    expect(await verifyPin(services, PIN)).toBe(false);
    expect(await verifyPin(services, NEW_PIN)).toBe(true);
  });

  test('uses the database copy when the keychain item is missing', async () => {
    await services.secureStorage.deletePinHash();

    expect(await verifyPin(services, WRONG_PIN)).toBe(false);
    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('uses the database copy when the keychain read fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest
      .spyOn(services.secureStorage, 'getPinHash')
      .mockRejectedValue(new Error('keychain unavailable'));

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test.each([PIN, WRONG_PIN])(
    'gives no result for %s when the attempt cannot be stored',
    async pin => {
      setReadOnly(true);

      await expect(verifyPin(services, pin)).rejects.toMatchObject({
        code: 'storageFailed',
      });
    },
  );
});

describe('the lockout', () => {
  test('does not start when the fifth attempt is correct', async () => {
    await submitWrongPin(4);

    expect(await verifyPin(services, PIN)).toBe(true);
    expect(selectSettings(services.database).lockoutUntil).toBeNull();
  });

  test('counts only the failures since the last correct PIN', async () => {
    await submitWrongPin(3);
    await verifyPin(services, PIN);
    await submitWrongPin(4);

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('refuses the correct PIN for exactly 60 seconds', async () => {
    await submitWrongPin(5);

    services.clock.advanceMs(59_999);
    expect(await verifyPin(services, PIN)).toBe(false);
    services.clock.advanceMs(1);
    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('starts again after five more failures', async () => {
    await submitWrongPin(5);
    services.clock.advanceMs(60_000);
    await submitWrongPin(5);

    expect(await verifyPin(services, PIN)).toBe(false);
  });

  test('has 60 seconds left after the clock moves back a year', async () => {
    await submitWrongPin(5);
    services.clock.advanceDays(-365);

    expect(await verifyPin(services, PIN)).toBe(false);
    services.clock.advanceMs(60_000);
    expect(await verifyPin(services, PIN)).toBe(true);
  });
});

describe('changePin', () => {
  test('writes the new hash to the keychain and the database', async () => {
    await changePin(services, NEW_PIN);

    const { pinHash } = selectSettings(services.database);
    expect(compareSync(NEW_PIN, pinHash)).toBe(true);
    expect(await services.secureStorage.getPinHash()).toBe(pinHash);
  });

  test('keeps the old PIN when the keychain write fails', async () => {
    const { secureStorage } = services;
    // iOS deletes the old item before it writes the new one.
    jest.spyOn(secureStorage, 'setPinHash').mockImplementation(async () => {
      await secureStorage.deletePinHash();
      throw new Error('keychain unavailable');
    });

    await expect(changePin(services, NEW_PIN)).rejects.toMatchObject({
      code: 'keychainFailed',
    });

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('keeps the old PIN when the database write fails', async () => {
    setReadOnly(true);
    await expect(changePin(services, NEW_PIN)).rejects.toMatchObject({
      code: 'storageFailed',
    });
    setReadOnly(false);

    expect(await verifyPin(services, PIN)).toBe(true);
  });
});
