import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectAllHabits } from '../../src/db/habits';
import {
  dispatchEvent,
  getDashboardRow,
  openHabitEditor,
  openNewHabitEditor,
  pressButton,
  pressRole,
  pressTestId,
  typeText,
} from '../support/actions';
import {
  launchDashboard,
  openTab,
  queryHeading,
} from '../support/parentActions';

let services;

const listHabits = () => selectAllHabits(services.database);

const pressSave = () => pressTestId('habit-save');

const pickTime = async (buttonName, time) => {
  await pressButton(buttonName);
  await dispatchEvent(screen.getByTestId('time-picker'), 'changeText', time);
};

describe('a new habit with a title', () => {
  beforeEach(async () => {
    ({ services } = await launchDashboard());
    await openNewHabitEditor();
    await typeText('Title', ' Read ');
  });

  test('is saved as a daily yes/no habit with the title trimmed', async () => {
    await pressSave();

    expect(getDashboardRow('Read')).toBeOnTheScreen();
    expect(listHabits()).toMatchObject([
      { title: 'Read', kind: 'check', target: 1, schedule: { mode: 'daily' } },
    ]);
  });

  test('stores the icon, the plant and the time of day', async () => {
    await pressButton('Icon: Star');
    await pressRole('radio', 'Books');
    await pressRole('radio', 'Palm tree');
    await pressRole('radio', 'Evening');
    await pressSave();

    expect(listHabits()).toMatchObject([
      { icon: 'books', species: 'palm', routine: 'evening' },
    ]);
  });

  test('has at least 48 icons to choose from', async () => {
    const formRadioCount = screen.getAllByRole('radio').length;

    await pressButton('Icon: Star');

    const iconCount = screen.getAllByRole('radio').length - formRadioCount;
    expect(iconCount).toBeGreaterThanOrEqual(48);
  });

  test('stores the target and the unit of a count', async () => {
    await pressRole('radio', 'Count');
    await pressButton('Add 5');
    await pressButton('Remove 1');
    await pressRole('radio', 'Pages');
    await pressSave();

    expect(listHabits()).toMatchObject([
      { kind: 'count', target: 9, unit: 'pages' },
    ]);
  });

  test('stores specific days', async () => {
    await pressRole('radio', 'Specific days');
    await pressRole('checkbox', 'Wednesday');
    await pressRole('checkbox', 'Sunday');
    await pressSave();

    expect(listHabits()[0].schedule).toEqual({ mode: 'custom', days: [0, 3] });
  });

  test('stores the reminder time', async () => {
    await pressRole('switch', 'Daily reminder');
    await pickTime(/^Time:/, '19:45');
    await pressSave();

    expect(listHabits()[0].reminderTime).toBe('19:45');
  });

  test('stores the water flag and its interval', async () => {
    await pressRole('switch', 'Water habit');
    await pressRole('switch', 'Remind through the day');
    await pressRole('radio', '3 hours');
    await pickTime(/^From:/, '08:30');
    await pickTime(/^Until:/, '18:00');
    await pressSave();

    expect(listHabits()[0]).toMatchObject({
      isWater: true,
      waterInterval: { everyHours: 3, start: '08:30', end: '18:00' },
    });
  });

  test.each([
    ['Enter a title.', '   '],
    ['Use 40 characters or fewer.', 'a'.repeat(41)],
  ])('shows "%s" and keeps the typed text', async (message, title) => {
    await typeText('Title', title);
    await pressSave();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Title')).toHaveProp('value', title);
  });

  test('asks for a specific day until one is chosen', async () => {
    await pressTestId('schedule-mode-custom');
    await pressSave();
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();

    await pressTestId('schedule-day-1');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is created once by a double tap on Save', async () => {
    const saveButton = screen.getByTestId('habit-save');

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listHabits()).toHaveLength(1);
  });

  test('keeps its text after Back and "Keep editing"', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveProp('value', ' Read ');
  });

  test('is not saved after Back and "Discard"', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(queryHeading('Add habit')).toBeOnTheScreen();
    expect(listHabits()).toEqual([]);
  });
});

describe('an existing habit', () => {
  const FIELDS = {
    icon: 'water',
    species: 'pine',
    routine: 'morning',
    kind: 'count',
    target: 6,
    unit: 'glasses',
    isWater: true,
    schedule: { mode: 'custom', days: [1, 5] },
    reminderTime: '07:15',
    waterInterval: { everyHours: 4, start: '10:00', end: '18:00' },
  };

  beforeEach(async () => {
    ({ services } = await launchDashboard({ habits: [FIELDS] }));
    await openHabitEditor();
  });

  test('keeps its other fields when it is renamed', async () => {
    await typeText('Title', 'Drink water');
    await pressSave();

    expect(listHabits()).toMatchObject([{ ...FIELDS, title: 'Drink water' }]);
  });

  test('loses the fields that no longer apply', async () => {
    await pressRole('radio', 'Yes or no');
    await pressRole('switch', 'Water habit');
    await pressSave();

    expect(listHabits()).toMatchObject([
      { target: 1, unit: null, waterInterval: null },
    ]);
  });

  test('closes without a question when nothing has changed', async () => {
    await pressButton('Back');

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });
});

test('a new habit belongs to the child whose tab is open', async () => {
  const family = await launchDashboard({ children: { Ada: [], Ben: [] } });
  ({ services } = family);

  await openTab('Ben');
  await openNewHabitEditor();
  await typeText('Title', 'Read');
  await pressSave();

  expect(listHabits()).toMatchObject([{ childId: family.childIds[1] }]);
});

test('Save returns to the Dashboard each time a habit is added from another tab', async () => {
  await launchDashboard();

  for (const title of ['Read', 'Tidy toys']) {
    await openTab('Children');
    await openNewHabitEditor();
    await typeText('Title', title);
    await pressSave();
  }

  expect(queryHeading('Dashboard')).toBeOnTheScreen();
});
