import { ZOOM_STEP, zoomLevel } from './camera.js';
import { project, worldPixels } from './projection.js';

export const MAX_MARKERS = 150;

/** The least distance between two markers, and so the smallest cell. */
export const MARKER_SPACING_PX = 56;

// Between two levels a cell is drawn up to this much smaller than its nominal size.
const SHRINK = 2 ** (ZOOM_STEP / 2);

// One more for a view that straddles cells, and one on each side, where the marker of a pin
// at the edge may stand.
const cellsAcross = (pixels, cellPx) => Math.ceil((pixels * SHRINK) / cellPx) + 3;

/**
 * The block of square cells that covers a view. Cells are fixed to the world, so panning never
 * regroups pins, and each holds at most one marker, so a larger map gets larger cells.
 */
export function gridFor(camera, { width, height }) {
  let cellPx = MARKER_SPACING_PX;
  while (cellsAcross(width, cellPx) * cellsAcross(height, cellPx) > MAX_MARKERS) cellPx += 4;

  const level = zoomLevel(camera.zoom);
  const side = cellPx / worldPixels(level);
  const centre = project(camera);
  const firstCell = (middle, pixels) =>
    Math.floor(middle / side - (pixels * SHRINK) / cellPx / 2) - 1;
  return {
    level,
    side,
    left: firstCell(centre.x, width),
    top: firstCell(centre.y, height),
    columns: cellsAcross(width, cellPx),
    rows: cellsAcross(height, cellPx),
  };
}

export const sameGrid = (a, b) => Object.keys(a).every((key) => a[key] === b[key]);
