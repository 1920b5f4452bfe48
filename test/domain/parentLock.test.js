import {
  addFailedAttempt,
  getLockoutRemainingMs,
  isValidPin,
  shouldRelock,
} from '../../src/domain/parentLock';

const NOW = new Date('2027-01-08T08:00:00.000Z');

test.each([
  ['0000', true],
  ['9071', true],
  ['123', false],
  ['12345', false],
  ['12a4', false],
  ['123\n', false],
])('isValidPin(%j) is %s', (pin, expected) => {
  expect(isValidPin(pin)).toBe(expected);
});

describe('addFailedAttempt', () => {
  test('only counts the fourth failure', () => {
    expect(addFailedAttempt(3, NOW)).toEqual({
      failedPinCount: 4,
      lockoutUntil: null,
    });
  });

  test('starts a 60-second lockout and a new count at the fifth failure', () => {
    expect(addFailedAttempt(4, NOW)).toEqual({
      failedPinCount: 0,
      lockoutUntil: '2027-01-08T08:01:00.000Z',
    });
  });
});

test.each([
  [null, 0],
  ['2027-01-08T07:59:00.000Z', 0],
  ['2027-01-08T08:00:00.000Z', 0],
  ['2027-01-08T08:00:45.000Z', 45_000],
])('getLockoutRemainingMs(%s) is %i at 08:00', (lockoutUntil, expectedMs) => {
  expect(getLockoutRemainingMs(lockoutUntil, NOW)).toBe(expectedMs);
});

test.each([
  [true, -1],
  [false, 0],
  [false, 119_999],
  [true, 120_000],
])('shouldRelock is %s after the clock moves by %i ms', (expected, deltaMs) => {
  expect(shouldRelock(NOW, new Date(NOW.getTime() + deltaMs))).toBe(expected);
});
