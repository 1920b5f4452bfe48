import { AppError } from '../../src/domain/errors';
import { getErrorMessage } from '../../src/localization/errorMessage';
import i18n from '../../src/localization/i18n';

test.each([
  ['freeLimitReached', '3 active habits'],
  ['tooManyChildren', '20 children'],
  ['tooManyHabits', '100 habits'],
])('the message for %s names the limit of %s', (code, expected) => {
  expect(getErrorMessage(i18n.t, new AppError(code))).toContain(expected);
});

test("the message for a failed purchase includes the store's reason", () => {
  const error = new AppError('purchaseFailed', 'Card declined');

  expect(getErrorMessage(i18n.t, error)).toContain('Card declined');
});

test('an error that is not an AppError gets the general message', () => {
  expect(getErrorMessage(i18n.t, new TypeError('habit is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
