// Jest has no layout, so these tests check the props that allow text to grow,
// wrap and scroll.
import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import PlantRow from '../../src/screens/garden/components/PlantRow';
import {
  getDashboardRow,
  getTile,
  openDashboard,
  openHabitEditor,
  pressTestId,
  pressTile,
} from '../support/actions';
import { launchApp, setFontScale } from '../support/app';
import { repeatCount } from '../support/family';

const LONGEST_TITLE = 'Put all of my clothes in the laundry bin';

const getScrollViewOf = element =>
  screen
    .UNSAFE_getAllByType(ScrollView)
    .find(
      scrollView => scrollView.findAll(node => node === element).length > 0,
    );

const isScrollable = element => getScrollViewOf(element) !== undefined;

const expectFullText = text => {
  expect(text).not.toHaveProp('numberOfLines');
  expect(text).not.toHaveProp('allowFontScaling', false);
  expect(text.props.maxFontSizeMultiplier).toBeGreaterThanOrEqual(2);
};

describe('at 320 points with 200% text and a 40-character title', () => {
  beforeEach(() => {
    setFontScale(2);
    return launchApp({
      habits: [
        { title: LONGEST_TITLE, pastCounts: repeatCount(1, 21) },
        { title: 'Read' },
      ],
    });
  });

  test('the Garden gives each plant its own row', () => {
    expect(screen.UNSAFE_getAllByType(PlantRow)).toHaveLength(2);
  });

  test('a plant shows the whole title at full size', () => {
    expectFullText(within(getTile(LONGEST_TITLE)).getByText(LONGEST_TITLE));
  });

  test('the Dashboard shows the whole title at full size', async () => {
    await openDashboard();

    const row = getDashboardRow(LONGEST_TITLE);
    expectFullText(within(row).getByText(LONGEST_TITLE));
  });

  test('every digit of the PIN pad can be scrolled to', async () => {
    await pressTestId('parent-lock');

    const keys = screen.getAllByTestId(/^pin-key-/);
    expect(keys.filter(isScrollable)).toHaveLength(10);
  });

  test('the Editor scrolls from its first field to its last button', async () => {
    await openDashboard();
    await openHabitEditor(LONGEST_TITLE);

    expect(isScrollable(screen.getByDisplayValue(LONGEST_TITLE))).toBe(true);
    expect(isScrollable(screen.getByLabelText('Delete habit'))).toBe(true);
  });

  test('the Editor keeps Save in view', async () => {
    await openDashboard();
    await openHabitEditor(LONGEST_TITLE);

    expect(isScrollable(screen.getByTestId('habit-save'))).toBe(false);
  });

  test('Graduation scrolls its text and keeps its button in view', async () => {
    await pressTile(LONGEST_TITLE);

    expect(isScrollable(screen.getByText(/is part of you now!/))).toBe(true);
    expect(isScrollable(screen.getByTestId('celebration-dismiss'))).toBe(false);
  });
});
