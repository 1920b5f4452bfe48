import { act, screen } from '@testing-library/react-native';
import { enableBiometrics } from '../../src/commands/biometrics';
import {
  enterPin,
  openDashboard,
  pressButton,
  pressTestId,
  typeText,
} from '../support/actions';
import { advanceTime, launchApp, renderApp, setAppState } from '../support/app';
import { createFamily, createTestServices } from '../support/family';
import { enterWrongPin, queryHeading } from '../support/parentActions';

const BIOMETRIC_BUTTON = 'Use face or fingerprint';

test('no prompt appears while biometrics are off', async () => {
  const { services } = await launchApp();
  const authenticate = jest.spyOn(services.biometrics, 'authenticate');

  await pressTestId('parent-lock');

  expect(authenticate).not.toHaveBeenCalled();
});

test('biometrics turned on in first run open the Dashboard without a PIN', async () => {
  await renderApp(createTestServices());
  await pressTestId('welcome-continue');
  await typeText('Name', 'Ada');
  await pressTestId('child-save');
  await enterPin();
  await enterPin();
  await pressButton('Turn on');

  await pressTestId('parent-lock');

  expect(queryHeading('Dashboard')).toBeOnTheScreen();
});

describe('with biometrics on', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await createFamily());
    await enableBiometrics(services);
    await renderApp(services);
  });

  /** Keeps the prompt open until the returned `resolvePrompt(isMatch)` runs. */
  const deferPrompt = () => {
    let resolveResult;
    const result = new Promise(resolve => {
      resolveResult = resolve;
    });
    jest.spyOn(services.biometrics, 'authenticate').mockReturnValue(result);
    return isMatch => act(async () => resolveResult(isMatch));
  };

  test('after a failed prompt, five wrong PINs lock the pad for 60 seconds', async () => {
    services.biometrics.setResult(false);
    await pressTestId('parent-lock');

    await enterWrongPin(5);
    expect(screen.getByText('Try again in 60 seconds')).toBeOnTheScreen();

    await advanceTime(services, 60_000);
    await enterPin();
    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });

  test.each([
    [true, 'Dashboard'],
    [false, 'Grown-ups only'],
  ])(
    'a prompt that makes the app inactive and resolves %s ends on "%s" without a second prompt',
    async (isMatch, expectedHeading) => {
      const resolvePrompt = deferPrompt();
      await pressTestId('parent-lock');

      await setAppState('inactive');
      await resolvePrompt(isMatch);
      await setAppState('active');

      expect(queryHeading(expectedHeading)).toBeOnTheScreen();
      expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
    },
  );

  test('the button starts no second prompt while one is pending', async () => {
    deferPrompt();
    await pressTestId('parent-lock');

    await pressButton(BIOMETRIC_BUTTON);

    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test('a match that arrives after leaving the PIN pad does not unlock', async () => {
    const resolvePrompt = deferPrompt();
    await pressTestId('parent-lock');
    await pressButton('Back');

    await resolvePrompt(true);

    expect(screen.getByTestId('parent-lock')).toBeOnTheScreen();
  });

  test('a match does not unlock during a lockout', async () => {
    services.biometrics.setResult(false);
    await pressTestId('parent-lock');
    await enterWrongPin(5);
    await pressButton('Back');

    services.biometrics.setResult(true);
    await pressTestId('parent-lock');

    expect(queryHeading('Too many tries')).toBeOnTheScreen();
  });

  describe('and none enrolled any more', () => {
    beforeEach(() => services.biometrics.setSupported(false));

    test('the PIN unlocks', async () => {
      await openDashboard();

      expect(queryHeading('Dashboard')).toBeOnTheScreen();
    });

    test('the biometric button is not offered', async () => {
      await pressTestId('parent-lock');

      expect(screen.queryByText(BIOMETRIC_BUTTON)).not.toBeOnTheScreen();
    });
  });

  describe('while the key would accept the device passcode', () => {
    const PROMPT_DELAY_MS = 6000;

    beforeEach(async () => {
      services.biometrics.setPromptDelayMs(PROMPT_DELAY_MS);
      await pressTestId('parent-lock');
    });

    test('only the PIN is available', () => {
      expect(
        screen.getByRole('button', { name: BIOMETRIC_BUTTON }),
      ).toBeDisabled();
      expect(screen.getByTestId('pin-key-1')).toBeEnabled();
    });

    test('the button unlocks once that delay has passed', async () => {
      services.biometrics.setPromptDelayMs(0);
      await advanceTime(services, PROMPT_DELAY_MS);

      await pressButton(BIOMETRIC_BUTTON);

      expect(queryHeading('Dashboard')).toBeOnTheScreen();
    });
  });
});
