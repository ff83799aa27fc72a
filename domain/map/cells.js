import { MARKER_SPACING_PX } from './grid.js';
import { worldPixels } from './projection.js';

// A cell gives its pins to a close neighbour of higher rank. Rank goes by size, then by a
// pattern in which no two neighbours are equal. As there are few ranks, a cell's fate depends
// only on cells within that many steps: with this margin round the view, it is the same from
// wherever the cell is seen.
const SIZE_CLASSES = 5;
const MARGIN = SIZE_CLASSES * 4;

function rankOf({ count, column, row }) {
  const sizeClass = Math.min((31 - Math.clz32(count)) >> 1, SIZE_CLASSES - 1);
  return sizeClass * 4 + (column & 1) * 2 + (row & 1);
}

/** Returns `cells`, row by row with holes, and `cellOfPin`, with holes for far pins. */
function fillCells(pins, { side, left, top, columns, rows }) {
  const cells = new Array(columns * rows).fill(null);
  const cellOfPin = new Array(pins.length).fill(null);
  for (let index = 0; index < pins.length; index += 1) {
    const { x, y } = pins[index];
    const across = ((x / side) | 0) - left;
    const down = ((y / side) | 0) - top;
    if (across < 0 || across >= columns || down < 0 || down >= rows) continue;
    const slot = down * columns + across;
    let cell = cells[slot];
    if (cell === null) {
      const [column, row] = [left + across, top + down];
      cell = { slot, column, row, count: 0, sumX: 0, sumY: 0, host: null, group: null };
      cells[slot] = cell;
    }
    cell.count += 1;
    cell.sumX += x;
    cell.sumY += y;
    cellOfPin[index] = cell;
  }
  return { cells, cellOfPin };
}

const gapBetween = (a, b) =>
  Math.hypot(a.sumX / a.count - b.sumX / b.count, a.sumY / a.count - b.sumY / b.count);

/**
 * Groups the pins of a view, as `{ key, x, y, pins }`. No two groups stand closer than
 * MARKER_SPACING_PX, and each keeps its pins in their given order.
 */
export function groupPins(pins, grid) {
  const columns = grid.columns + 2 * MARGIN;
  const rows = grid.rows + 2 * MARGIN;
  const { cells, cellOfPin } = fillCells(pins, {
    side: grid.side,
    left: grid.left - MARGIN,
    top: grid.top - MARGIN,
    columns,
    rows,
  });
  const neighbours = [
    -columns - 1,
    -columns,
    -columns + 1,
    -1,
    1,
    columns - 1,
    columns,
    columns + 1,
  ];
  const spacing = MARKER_SPACING_PX / worldPixels(grid.level);

  function hostOf(cell) {
    if (cell.host !== null) return cell.host;
    const rank = rankOf(cell);
    let nearest = spacing;
    let host = cell;
    for (const step of neighbours) {
      const other = cells[cell.slot + step];
      if (!other || rankOf(other) <= rank) continue;
      const gap = gapBetween(cell, other);
      if (gap < nearest && hostOf(other) === other) [nearest, host] = [gap, other];
    }
    cell.host = host;
    return host;
  }

  const groups = [];
  for (let down = MARGIN; down < rows - MARGIN; down += 1) {
    for (let across = MARGIN; across < columns - MARGIN; across += 1) {
      const cell = cells[down * columns + across];
      if (cell === null || hostOf(cell) !== cell) continue;
      const key = `${grid.level}/${cell.column}/${cell.row}`;
      cell.group = { key, x: cell.sumX / cell.count, y: cell.sumY / cell.count, pins: [] };
      groups.push(cell.group);
      for (const step of neighbours) {
        const other = cells[cell.slot + step];
        if (other !== null && hostOf(other) === cell) other.group = cell.group;
      }
    }
  }

  for (let index = 0; index < pins.length; index += 1) {
    cellOfPin[index]?.group?.pins.push(pins[index]);
  }
  return groups;
}
