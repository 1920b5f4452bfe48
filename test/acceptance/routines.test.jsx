import { screen } from '@testing-library/react-native';
import {
  openDashboard,
  openHabitEditor,
  pressButton,
  pressRole,
  pressTestId,
  returnToGarden,
} from '../support/actions';
import { launchApp, relaunchApp } from '../support/app';

const HEADING_OR_TITLE =
  /^(Morning|Afternoon|Evening|Any time|Read|Stretch|Tidy)$/;

const listHeadingsAndTitles = () =>
  screen.getAllByText(HEADING_OR_TITLE).map(element => element.props.children);

const openHabitOrder = async () => {
  await openDashboard();
  await pressButton(/^Reorder/);
};

test('the Garden has no headings while no habit has a time of day', async () => {
  await launchApp({ habits: [{ title: 'Tidy' }, { title: 'Read' }] });

  expect(listHeadingsAndTitles()).toEqual(['Tidy', 'Read']);
});

test("a sibling's routine adds no heading", async () => {
  await launchApp({
    children: { Ada: [{ title: 'Read' }], Ben: [{ routine: 'morning' }] },
  });

  expect(listHeadingsAndTitles()).toEqual(['Read']);
});

test('the Garden groups plants in the order of the day', async () => {
  await launchApp({
    habits: [
      { title: 'Read', routine: 'evening' },
      { title: 'Tidy', routine: 'afternoon' },
      { title: 'Stretch', routine: 'morning' },
    ],
  });

  expect(listHeadingsAndTitles()).toEqual([
    'Morning',
    'Stretch',
    'Afternoon',
    'Tidy',
    'Evening',
    'Read',
  ]);
});

test('a time of day chosen in the Editor moves the plant under its heading', async () => {
  await launchApp({ habits: [{ title: 'Tidy' }, { title: 'Read' }] });
  await openDashboard();
  await openHabitEditor('Read');

  await pressRole('radio', 'Evening');
  await pressTestId('habit-save');
  await returnToGarden();

  expect(listHeadingsAndTitles()).toEqual([
    'Evening',
    'Read',
    'Any time',
    'Tidy',
  ]);
});

test('a template suggests its time of day', async () => {
  await launchApp({ isPro: true });
  await openDashboard();
  await pressTestId('add-habit');
  await pressTestId('add-habit-template');

  await pressButton(/^Make my bed/);

  expect(screen.getByRole('radio', { name: 'Morning' })).toBeChecked();
});

test("the parent's order applies to the Garden after a relaunch", async () => {
  const { services } = await launchApp({
    habits: [{ title: 'Read' }, { title: 'Stretch' }, { title: 'Tidy' }],
  });
  await openHabitOrder();

  await pressButton('Move Tidy up');
  await pressButton('Move Read down');
  await relaunchApp(services);

  expect(listHeadingsAndTitles()).toEqual(['Tidy', 'Read', 'Stretch']);
});

test('reordering cannot move a habit out of its routine', async () => {
  await launchApp({
    habits: [
      { title: 'Stretch', routine: 'morning' },
      { title: 'Read', routine: 'evening' },
    ],
  });

  await openHabitOrder();

  expect(screen.getByLabelText('Move Stretch down')).toBeDisabled();
  expect(screen.getByLabelText('Move Read up')).toBeDisabled();
});
