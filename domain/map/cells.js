import { JOB_STATUSES } from '../jobs/status.js';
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

const NO_JOBS = JOB_STATUSES.map(() => 0);

const emptyCell = (slot, column, row) => ({
  count: 0,
  sumX: 0,
  sumY: 0,
  last: -1,
  // Jobs with one address are counted as they come. The pins of others wait in `repeatable`,
  // since two of them may end in one marker.
  tally: NO_JOBS.slice(),
  repeatable: [],
  host: null,
  slot,
  column,
  row,
});

/**
 * The only pass over all the pins. Gives the `cells` row by row, null where empty. A cell's pins
 * are a chain of indexes, from its `last` through `earlier`, which is cheaper than a list each.
 */
function fillCells(pins, { side, left, top, columns, rows }) {
  const cells = new Array(columns * rows).fill(null);
  const earlier = new Int32Array(pins.length);
  for (let index = 0, { length } = pins; index < length; index += 1) {
    const pin = pins[index];
    const { x, y } = pin;
    const across = ((x / side) | 0) - left;
    const down = ((y / side) | 0) - top;
    if (across < 0 || across >= columns || down < 0 || down >= rows) continue;
    const slot = down * columns + across;
    const cell = (cells[slot] ??= emptyCell(slot, left + across, top + down));
    earlier[index] = cell.last;
    cell.last = index;
    cell.count += 1;
    cell.sumX += x;
    cell.sumY += y;
    if (pin.sole) cell.tally[pin.statusIndex] += 1;
    else cell.repeatable.push(pin);
  }
  return { cells, earlier };
}

const gapBetween = (a, b) =>
  Math.hypot(a.sumX / a.count - b.sumX / b.count, a.sumY / a.count - b.sumY / b.count);

/**
 * Groups the pins of a view, as `{ key, x, y, cells, everyPin(test) }`. No two groups stand closer than
 * MARKER_SPACING_PX.
 */
export function groupPins(pins, grid) {
  const columns = grid.columns + 2 * MARGIN;
  const rows = grid.rows + 2 * MARGIN;
  const { cells, earlier } = fillCells(pins, {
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
    for (let nth = 0; nth < neighbours.length; nth += 1) {
      const other = cells[cell.slot + neighbours[nth]];
      if (!other || rankOf(other) <= rank) continue;
      const gap = gapBetween(cell, other);
      if (gap >= nearest || hostOf(other) !== other) continue;
      nearest = gap;
      host = other;
    }
    cell.host = host;
    return host;
  }

  const everyPinIn = (members) => (passes) =>
    members.every(({ last }) => {
      let index = last;
      while (index >= 0 && passes(pins[index])) index = earlier[index];
      return index < 0;
    });

  const groups = [];
  for (let down = MARGIN; down < rows - MARGIN; down += 1) {
    for (let across = MARGIN; across < columns - MARGIN; across += 1) {
      const cell = cells[down * columns + across];
      if (cell === null || hostOf(cell) !== cell) continue;
      const guests = neighbours
        .map((step) => cells[cell.slot + step])
        .filter((other) => other !== null && hostOf(other) === cell);
      const members = [cell].concat(guests);
      groups.push({
        key: `${grid.level}/${cell.column}/${cell.row}`,
        x: cell.sumX / cell.count,
        y: cell.sumY / cell.count,
        cells: members,
        everyPin: everyPinIn(members),
      });
    }
  }
  return groups;
}
