import { groupByRoutine, hasRoutines } from '../../domain/habits';

const GRID_PADDING = 8;
const PHONE_COLUMN_COUNT = 2;
const MIN_TABLET_TILE_WIDTH = 200;
const MAX_TILE_WIDTH = 240;
const LARGE_TEXT_TILE_WIDTH = 300;

/** Two columns on a phone and more on a tablet; fewer with large text. */
export const calculateGridLayout = (screenWidth, isLargeText) => {
  const gridWidth = screenWidth - 2 * GRID_PADDING;
  if (isLargeText) {
    const columnCount = Math.max(
      1,
      Math.floor(gridWidth / LARGE_TEXT_TILE_WIDTH),
    );
    return { columnCount, tileWidth: LARGE_TEXT_TILE_WIDTH };
  }
  const columnCount = Math.max(
    PHONE_COLUMN_COUNT,
    Math.floor(gridWidth / MIN_TABLET_TILE_WIDTH),
  );
  const tileWidth = Math.min(
    MAX_TILE_WIDTH,
    Math.floor(gridWidth / columnCount),
  );
  return { columnCount, tileWidth };
};

const splitIntoRows = ({ routine, habits }, columnCount, hasHeading) => {
  const rowCount = Math.ceil(habits.length / columnCount);
  // Six plants in five columns make two rows of three.
  const rowLength = Math.ceil(habits.length / rowCount);
  return Array.from({ length: rowCount }, (_, index) => ({
    key: `${routine}-${index}`,
    headings:
      hasHeading && index === 0 ? [{ routine, columnSpan: rowLength }] : [],
    habits: habits.slice(index * rowLength, (index + 1) * rowLength),
  }));
};

/**
 * Returns `[{ key, habits, headings }]`; a heading is `{ routine, columnSpan }`.
 * On a tablet, routines that fit side by side share a row.
 */
export const listGridRows = (habits, columnCount) => {
  const rows = [];
  for (const group of groupByRoutine(habits)) {
    const groupRows = splitIntoRows(group, columnCount, hasRoutines(habits));
    const lastRow = rows.at(-1);
    const fitsInLastRow =
      columnCount > PHONE_COLUMN_COUNT &&
      lastRow?.headings.length > 0 &&
      lastRow.habits.length + group.habits.length <= columnCount;
    if (fitsInLastRow) {
      lastRow.headings.push(...groupRows[0].headings);
      lastRow.habits.push(...group.habits);
    } else {
      rows.push(...groupRows);
    }
  }
  return rows;
};
