import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { runTimers } from './app';
import { PIN } from './family';

/** Fires an event, then runs the promises and immediate timers that it starts. */
export const dispatchEvent = async (element, eventName, ...args) => {
  await act(async () => {
    fireEvent(element, eventName, ...args);
  });
  await runTimers();
};

export const pressElement = element => dispatchEvent(element, 'press');

export const pressTestId = testID => pressElement(screen.getByTestId(testID));

export const pressRole = (role, name) =>
  pressElement(screen.getByRole(role, { name }));

export const pressButton = name => pressRole('button', name);

export const typeText = (label, text) =>
  dispatchEvent(screen.getByLabelText(label), 'changeText', text);

export const confirmDialog = () => pressTestId('dialog-confirm');

export const enterPin = async (pin = PIN) => {
  for (const digit of pin) {
    await pressTestId(`pin-key-${digit}`);
  }
};

export const openDashboard = async () => {
  await pressTestId('parent-lock');
  await enterPin();
};

export const returnToGarden = () => pressTestId('dashboard-exit');

const getContainerOfText = (testID, text) => {
  const container = screen
    .getAllByTestId(testID)
    .find(element => within(element).queryByText(text));
  if (container === undefined) {
    throw new Error(`no element with testID ${testID} contains "${text}"`);
  }
  return container;
};

export const getTile = (title = 'Brush teeth') =>
  getContainerOfText('habit-tile', title);

export const getDashboardRow = (title = 'Brush teeth') =>
  getContainerOfText('habit-row', title);

export const getDisplayedStreak = title =>
  Number(within(getTile(title)).getByTestId('current-streak').props.children);

export const pressTile = async (title, pressCount = 1) => {
  for (let index = 0; index < pressCount; index += 1) {
    await pressElement(getTile(title));
  }
};

/** From the Dashboard. */
export const openNewHabitEditor = async () => {
  await pressTestId('add-habit');
  await pressTestId('add-habit-custom');
};

/** From the Dashboard. */
export const openHabitEditor = title => pressElement(getDashboardRow(title));
