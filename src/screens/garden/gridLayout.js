import { groupByRoutine, hasRoutines } from '../../domain/habits';

const GRID_PADDING = 8;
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
    2,
    Math.floor(gridWidth / MIN_TABLET_TILE_WIDTH),
  );
  const tileWidth = Math.min(
    MAX_TILE_WIDTH,
    Math.floor(gridWidth / columnCount),
  );
  return { columnCount, tileWidth };
};

/** Returns `[{ key, habits, routine }]`. `routine` is set on a row with a heading. */
export const listGridRows = (habits, columnCount) => {
  const hasHeadings = hasRoutines(habits);
  return groupByRoutine(habits).flatMap(group => {
    const rowCount = Math.ceil(group.habits.length / columnCount);
    // Six plants in five columns make two rows of three.
    const rowLength = Math.ceil(group.habits.length / rowCount);
    return Array.from({ length: rowCount }, (_, index) => ({
      key: `${group.routine}-${index}`,
      routine: hasHeadings && index === 0 ? group.routine : null,
      habits: group.habits.slice(index * rowLength, (index + 1) * rowLength),
    }));
  });
};
