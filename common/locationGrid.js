// 10,000 rows from pole to pole make each row 2 km high.
const ROW_COUNT = 10_000;

/** Splits the range from `-limit` to `limit` into `cellCount` cells, and centres `value` in its cell. */
function getCellCenter(value, limit, cellCount) {
  const cellSize = (2 * limit) / cellCount;
  const cellIndex = Math.min(Math.floor((value + limit) / cellSize), cellCount - 1);
  return Number(((cellIndex + 0.5) * cellSize - limit).toFixed(4));
}

/**
 * Returns the centre of the grid cell, about 2 km square, that holds the position. Rows have fewer
 * columns towards the poles, so that a cell is as wide in Oslo as in Dakar.
 */
export function snapToGrid({ lat, lng }) {
  const rowLat = getCellCenter(lat, 90, ROW_COUNT);
  const columnCount = Math.floor(2 * ROW_COUNT * Math.cos((rowLat * Math.PI) / 180));
  return { lat: rowLat, lng: getCellCenter(lng, 180, columnCount) };
}
