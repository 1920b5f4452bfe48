import { changePin, verifyPin } from '../../src/commands/pin';
import {
  issueRecoveryCode,
  resetPin,
  verifyRecoveryCode,
} from '../../src/commands/recoveryCode';
import { selectSettings } from '../../src/db/settings';
import { createFamily, PIN } from '../support/family';
import { NEW_PIN } from '../support/parentData';

const WRONG_CODE = 'AAAA-AAAA-AAAA';

let services;
let code;

const submitWrongCodes = attemptCount => {
  for (let index = 0; index < attemptCount; index += 1) {
    verifyRecoveryCode(services, WRONG_CODE);
  }
};

beforeEach(async () => {
  ({ services } = await createFamily());
  code = issueRecoveryCode(services);
});

describe('issueRecoveryCode', () => {
  test('stores a bcrypt hash and not the code', () => {
    const settings = selectSettings(services.database);

    expect(settings.recoveryCodeHash).toMatch(/^\$2[ab]\$/);
    expect(JSON.stringify(settings)).not.toMatch(
      new RegExp(code.replaceAll('-', '-?')),
    );
  });

  test('invalidates the previous code', () => {
    const nextCode = issueRecoveryCode(services);

    expect(verifyRecoveryCode(services, code)).toBe(false);
    expect(verifyRecoveryCode(services, nextCode)).toBe(true);
  });
});

describe('verifyRecoveryCode', () => {
  test('rejects any code when none was issued', async () => {
    const otherFamily = await createFamily();

    expect(verifyRecoveryCode(otherFamily.services, code)).toBe(false);
  });

  test('accepts the code after an ordinary PIN change', async () => {
    await changePin(services, NEW_PIN);

    expect(verifyRecoveryCode(services, code)).toBe(true);
  });
});

describe('the lockout', () => {
  test('does not start after four wrong codes', () => {
    submitWrongCodes(4);

    expect(verifyRecoveryCode(services, code)).toBe(true);
  });

  test('counts wrong codes and wrong PINs together', async () => {
    submitWrongCodes(4);
    await verifyPin(services, '0000');

    expect(verifyRecoveryCode(services, code)).toBe(false);
  });

  test('refuses the correct PIN after five wrong codes', async () => {
    submitWrongCodes(5);

    expect(await verifyPin(services, PIN)).toBe(false);
  });

  test('ends after 60 seconds', () => {
    submitWrongCodes(5);
    services.clock.advanceMs(60_000);

    expect(verifyRecoveryCode(services, code)).toBe(true);
  });
});

describe('resetPin', () => {
  test('replaces the PIN', async () => {
    await resetPin(services, { code, pin: NEW_PIN });

    expect(await verifyPin(services, PIN)).toBe(false);
    expect(await verifyPin(services, NEW_PIN)).toBe(true);
  });

  test('consumes the code', async () => {
    await resetPin(services, { code, pin: NEW_PIN });

    expect(verifyRecoveryCode(services, code)).toBe(false);
  });

  test('keeps the PIN when the code is wrong', async () => {
    await expect(
      resetPin(services, { code: WRONG_CODE, pin: NEW_PIN }),
    ).rejects.toMatchObject({ code: 'invalidInput' });

    expect(await verifyPin(services, PIN)).toBe(true);
  });

  test('keeps the code when the keychain write fails', async () => {
    jest
      .spyOn(services.secureStorage, 'setPinHash')
      .mockRejectedValue(new Error('keychain is unavailable'));

    await expect(
      resetPin(services, { code, pin: NEW_PIN }),
    ).rejects.toMatchObject({ code: 'keychainFailed' });

    expect(verifyRecoveryCode(services, code)).toBe(true);
  });
});
