import { screen } from '@testing-library/react-native';
import { enableBiometrics } from '../../src/commands/biometrics';
import { issueRecoveryCode } from '../../src/commands/recoveryCode';
import { getSettings } from '../../src/queries/settings';
import {
  confirmDialog,
  enterPin,
  getDashboardRow,
  openDashboard,
  pressButton,
  pressTestId,
  returnToGarden,
  typeText,
} from '../support/actions';
import {
  launchApp,
  relaunchApp,
  renderApp,
  runInBackground,
} from '../support/app';
import { createFamily } from '../support/family';
import { openTab } from '../support/parentActions';
import { NEW_PIN } from '../support/parentData';

const WRONG_CODE = 'AAAA-AAAA-AAAA';

const getDisplayedCode = () =>
  screen.getByTestId('recovery-code').props.children;

const issueCodeFromDashboard = async () => {
  await pressButton('Get a code');
  await enterPin();
  const code = getDisplayedCode();
  await pressButton('I have written it down');
  return code;
};

const openForgotPin = async () => {
  await pressTestId('parent-lock');
  await pressButton('Forgot PIN?');
};

const submitCode = async code => {
  await typeText('Recovery code', code);
  await pressButton('Continue');
};

describe('from the Dashboard', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await launchApp({ habits: [{}] }));
    await openDashboard();
  });

  test('an issued code, typed in lower case with spaces, resets the PIN and keeps the garden', async () => {
    const code = await issueCodeFromDashboard();
    await returnToGarden();

    await openForgotPin();
    await submitCode(code.toLowerCase().replaceAll('-', ' '));
    await enterPin(NEW_PIN);
    await enterPin(NEW_PIN);

    expect(getDashboardRow()).toBeOnTheScreen();
  });

  test('a declined offer does not return', async () => {
    await pressButton('Not now');

    await relaunchApp(services);
    await openDashboard();

    expect(screen.queryByText('Get a code')).toBeNull();
  });

  test('a wrong PIN issues no code', async () => {
    await pressButton('Get a code');
    await enterPin('0000');

    expect(getSettings(services.database).hasRecoveryCode).toBe(false);
  });

  test('Settings issues a new code instead of showing the current one', async () => {
    const firstCode = await issueCodeFromDashboard();

    await openTab('Settings');
    await pressButton(/^Recovery code/);
    await confirmDialog();
    await enterPin();

    expect(getDisplayedCode()).not.toBe(firstCode);
  });
});

test.each([
  ['issues a code when it matches', true],
  ['issues no code when it fails', false],
])('a second biometric check %s', async (_description, isMatch) => {
  const { services } = await createFamily({ habits: [{}] });
  await enableBiometrics(services);
  await renderApp(services);
  await pressTestId('parent-lock');

  services.biometrics.setResult(isMatch);
  await pressButton('Get a code');

  expect(getSettings(services.database).hasRecoveryCode).toBe(isMatch);
});

describe('"Forgot PIN?" with a code', () => {
  let code;

  beforeEach(async () => {
    const { services } = await createFamily({ habits: [{}] });
    code = issueRecoveryCode(services);
    await renderApp(services);
    await openForgotPin();
  });

  test('reports a wrong code and keeps the input', async () => {
    await submitCode(WRONG_CODE);

    expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(WRONG_CODE)).toBeOnTheScreen();
  });

  test('does not submit a wrong code twice', async () => {
    await submitCode(WRONG_CODE);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('says what is left when the code is lost', async () => {
    await pressButton('I do not have the code');

    expect(screen.getByText(/erases every garden/)).toBeOnTheScreen();
  });

  test('reports an incomplete code', async () => {
    await submitCode(code.slice(0, -1));

    expect(
      screen.getByText('The code has 12 letters and digits.'),
    ).toBeOnTheScreen();
  });

  test('shows the lockout after five wrong codes', async () => {
    for (let index = 0; index < 5; index += 1) {
      await submitCode(WRONG_CODE);
    }

    expect(
      screen.getByRole('button', { name: 'Try again in 60 seconds' }),
    ).toBeDisabled();
  });

  test('asks for the code again after the app was in the background', async () => {
    await submitCode(code);

    await runInBackground(() => {});

    expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('');
  });

  test('offers a new code once the code is consumed', async () => {
    await submitCode(code);
    await enterPin(NEW_PIN);
    await enterPin(NEW_PIN);

    expect(screen.getByText('Get a code')).toBeOnTheScreen();
  });
});

describe('"Forgot PIN?" without a code', () => {
  test('says that reinstalling erases every garden', async () => {
    await launchApp();

    await openForgotPin();

    expect(screen.getByText(/erases every garden/)).toBeOnTheScreen();
  });

  test('points to biometric unlock when that is enabled', async () => {
    const { services } = await createFamily();
    await enableBiometrics(services);
    services.biometrics.setResult(false);
    await renderApp(services);

    await openForgotPin();

    expect(
      screen.getByText(/unlock with your face or fingerprint/),
    ).toBeOnTheScreen();
  });
});
