import {
  canActivateHabits,
  canResumeAfterPause,
  hasProAccess,
} from '../../src/domain/limits';

describe('hasProAccess', () => {
  const ENTITLEMENT = {
    isPro: true,
    expiresAt: '2027-01-10T12:00:00.000Z',
    lastCheckedAt: '2027-01-01T12:00:00.000Z',
  };
  const BEFORE_EXPIRY = new Date('2027-01-02T12:00:00.000Z');

  test('is false before the first answer of the store', () => {
    expect(hasProAccess(null, BEFORE_EXPIRY)).toBe(false);
  });

  test('is false after a reported lapse, even before expiresAt', () => {
    const entitlement = { ...ENTITLEMENT, isPro: false };

    expect(hasProAccess(entitlement, BEFORE_EXPIRY)).toBe(false);
  });

  test.each([
    ['2027-01-17T12:00:00.000Z', true],
    ['2027-01-17T12:00:00.001Z', false],
  ])('lasts 7 days past expiresAt: at %s it is %s', (now, expected) => {
    expect(hasProAccess(ENTITLEMENT, new Date(now))).toBe(expected);
  });

  test.each([
    ['2027-01-08T12:00:00.000Z', true],
    ['2027-01-08T12:00:00.001Z', false],
  ])(
    'lasts 7 days past lastCheckedAt when expiresAt is null: at %s it is %s',
    (now, expected) => {
      const entitlement = { ...ENTITLEMENT, expiresAt: null };

      expect(hasProAccess(entitlement, new Date(now))).toBe(expected);
    },
  );
});

test.each`
  isPro    | activeHabitCount | habitCount | expected
  ${false} | ${2}             | ${1}       | ${true}
  ${false} | ${3}             | ${1}       | ${false}
  ${false} | ${1}             | ${2}       | ${true}
  ${false} | ${2}             | ${2}       | ${false}
  ${true}  | ${50}            | ${20}      | ${true}
`(
  'canActivateHabits is $expected for $activeHabitCount active habits plus $habitCount when isPro is $isPro',
  ({ habitCount, expected, ...plan }) => {
    expect(canActivateHabits(plan, habitCount)).toBe(expected);
  },
);

test.each`
  isPro    | activeHabitCount | status         | expected
  ${false} | ${3}             | ${'active'}    | ${true}
  ${false} | ${4}             | ${'active'}    | ${false}
  ${false} | ${2}             | ${'graduated'} | ${true}
  ${false} | ${3}             | ${'graduated'} | ${false}
  ${true}  | ${10}            | ${'active'}    | ${true}
`(
  'canResumeAfterPause is $expected for status $status with $activeHabitCount active habits when isPro is $isPro',
  ({ status, expected, ...plan }) => {
    expect(canResumeAfterPause(plan, { status })).toBe(expected);
  },
);
