import {
  calculateGridLayout,
  listGridRows,
} from '../../../src/screens/garden/gridLayout';

const SCREEN_WIDTHS = [320, 390, 430, 600, 768, 1024, 1366];

const createHabits = (habitCount, routine = 'anytime') =>
  Array.from({ length: habitCount }, (_, index) => ({
    id: `${routine}-${index}`,
    routine,
  }));

describe('calculateGridLayout', () => {
  test.each([
    { screenWidth: 320, isLargeText: false, expectedCount: 2 },
    { screenWidth: 430, isLargeText: false, expectedCount: 2 },
    { screenWidth: 768, isLargeText: false, expectedCount: 3 },
    { screenWidth: 1024, isLargeText: false, expectedCount: 5 },
    { screenWidth: 320, isLargeText: true, expectedCount: 1 },
    { screenWidth: 1024, isLargeText: true, expectedCount: 3 },
  ])(
    'returns $expectedCount columns at $screenWidth points when isLargeText is $isLargeText',
    ({ screenWidth, isLargeText, expectedCount }) => {
      const { columnCount } = calculateGridLayout(screenWidth, isLargeText);

      expect(columnCount).toBe(expectedCount);
    },
  );

  test.each([false, true])(
    'fits a full row on the screen when isLargeText is %s',
    isLargeText => {
      for (const screenWidth of SCREEN_WIDTHS) {
        const layout = calculateGridLayout(screenWidth, isLargeText);

        const rowWidth = layout.columnCount * layout.tileWidth;
        expect(rowWidth).toBeLessThanOrEqual(screenWidth);
      }
    },
  );
});

describe('listGridRows', () => {
  test.each([
    [0, 2, []],
    [5, 2, [2, 2, 1]],
    [5, 5, [5]],
    [6, 5, [3, 3]],
  ])(
    'splits %i habits in %i columns into rows of %j',
    (habitCount, columnCount, expectedLengths) => {
      const rows = listGridRows(createHabits(habitCount), columnCount);

      expect(rows.map(row => row.habits.length)).toEqual(expectedLengths);
    },
  );

  test('has no heading when no habit has a routine', () => {
    const rows = listGridRows(createHabits(3), 2);

    expect(rows.map(row => row.headings)).toEqual([[], []]);
  });

  describe('with two routines', () => {
    const habits = [
      ...createHabits(3, 'morning'),
      ...createHabits(1, 'evening'),
    ];
    const rows = listGridRows(habits, 2);

    test('lists every habit once, in order', () => {
      expect(rows.flatMap(row => row.habits)).toEqual(habits);
    });

    test('sets a heading on the first row of each routine', () => {
      expect(rows.map(row => row.headings)).toEqual([
        [{ routine: 'morning', columnSpan: 2 }],
        [],
        [{ routine: 'evening', columnSpan: 1 }],
      ]);
    });

    test('joins routines that fit in one row of a tablet', () => {
      expect(listGridRows(habits, 4)).toMatchObject([
        {
          habits,
          headings: [
            { routine: 'morning', columnSpan: 3 },
            { routine: 'evening', columnSpan: 1 },
          ],
        },
      ]);
    });

    test('starts a new row for a routine that does not fit', () => {
      expect(listGridRows(habits, 3).map(row => row.habits.length)).toEqual([
        3, 1,
      ]);
    });

    test('gives each row a distinct key', () => {
      expect(new Set(rows.map(row => row.key)).size).toBe(rows.length);
    });
  });
});
