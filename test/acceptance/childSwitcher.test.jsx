import { screen } from '@testing-library/react-native';
import { deleteChild } from '../../src/commands/children';
import Avatar from '../../src/components/Avatar';
import {
  getDisplayedStreak,
  pressElement,
  pressTile,
} from '../support/actions';
import { launchApp, relaunchApp, renderApp } from '../support/app';

const getChip = name => screen.getByLabelText(name);

const selectChild = name => pressElement(getChip(name));

test('is absent with one child', async () => {
  await launchApp();

  expect(screen.queryByLabelText('Ada')).toBeNull();
});

describe('with two children', () => {
  let services;
  let childIds;

  beforeEach(async () => {
    ({ services, childIds } = await launchApp({
      children: { Ada: [{}], Ben: [{}, { title: 'Feed the cat' }] },
    }));
  });

  test('starts on the garden of the first child', () => {
    expect(getChip('Ada')).toBeSelected();
    expect(screen.queryByText('Feed the cat')).toBeNull();
  });

  test('shows a different animal for each child', () => {
    const getAnimal = name =>
      getChip(name).findByType(Avatar.type).props.animal;

    expect(getAnimal('Ada')).not.toBe(getAnimal('Ben'));
  });

  test('opens the garden of the tapped child', async () => {
    await selectChild('Ben');

    expect(screen.getByText("Ben's garden")).toBeOnTheScreen();
    expect(screen.getByText('Feed the cat')).toBeOnTheScreen();
  });

  test("keeps a completion out of the sibling's garden", async () => {
    await pressTile('Brush teeth');

    await selectChild('Ben');

    expect(getDisplayedStreak('Brush teeth')).toBe(0);
    expect(screen.queryByText('All in bloom!')).toBeNull();
  });

  test('remembers the last garden after a relaunch', async () => {
    await selectChild('Ben');

    await relaunchApp(services);

    expect(getChip('Ben')).toBeSelected();
  });

  test('opens the first garden when the remembered child is deleted', async () => {
    await selectChild('Ben');
    screen.unmount();

    deleteChild(services, childIds[1]);
    await renderApp(services);

    expect(screen.getByText("Ada's garden")).toBeOnTheScreen();
  });
});
