// Runs the real App. Importing this file turns on Jest's fake timers.
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import App from '../../src/App';
import { SYNC_DEBOUNCE_MS } from '../../src/hooks/useReminderSync';
import { createFamily } from './family';

const appStateListeners = new Set();

export const setFontScale = fontScale =>
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setFontScale(1);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => jest.clearAllTimers());

/** Runs pending promises and the timers due in `durationMs`. The clock stays. */
export const runTimers = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const waitForReminderSync = () => runTimers(SYNC_DEBOUNCE_MS);

/** Advances the clock service and the timers together. */
export const advanceTime = (services, durationMs) => {
  services.clock.advanceMs(durationMs);
  return runTimers(durationMs);
};

export const setAppState = appState =>
  act(async () => {
    AppState.currentState = appState;
    [...appStateListeners].forEach(listener => listener(appState));
  });

/** Sends the app to the background, runs `action`, and brings the app back. */
export const runInBackground = async action => {
  await setAppState('background');
  await action();
  await setAppState('active');
};

/** The App opens its own connection; `database` stays available to the test. */
export const renderApp = async ({ database, ...entryServices }) => {
  render(<App services={entryServices} />);
  await runTimers();
};

export const relaunchApp = async services => {
  screen.unmount();
  await renderApp(services);
};

/** Renders the App on the data of `createFamily(options)`, and returns that. */
export const launchApp = async options => {
  const family = await createFamily(options);
  await renderApp(family.services);
  return family;
};
