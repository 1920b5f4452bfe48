import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { TAB_ROLE } from '../../src/constants/accessibility';
import { enterPin, openDashboard, pressRole } from './actions';
import { launchApp, runTimers } from './app';
import { WRONG_PIN } from './parentData';

/** Like `launchApp`, and then unlocks the parent area. */
export const launchDashboard = async options => {
  const family = await launchApp(options);
  await openDashboard();
  return family;
};

export const openTab = name => pressRole(TAB_ROLE, name);

export const queryHeading = name => screen.queryByRole('heading', { name });

export const enterWrongPin = async (attemptCount = 1) => {
  for (let index = 0; index < attemptCount; index += 1) {
    await enterPin(WRONG_PIN);
  }
};

const backListeners = new Set();

/** Runs the enclosing tests as Android, for `pressHardwareBack`. */
export const setUpHardwareBack = () => {
  let platformMock;
  let backHandlerMock;

  beforeEach(() => {
    platformMock = jest.replaceProperty(Platform, 'OS', 'android');
    backHandlerMock = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_eventName, listener) => {
        backListeners.add(listener);
        return { remove: () => backListeners.delete(listener) };
      });
  });

  afterEach(() => {
    platformMock.restore();
    backHandlerMock.mockRestore();
  });
};

/** Calls the listeners as Android does: newest first, until one returns true. */
export const pressHardwareBack = async () => {
  await act(async () => {
    [...backListeners].reverse().some(listener => listener());
  });
  await runTimers();
};
