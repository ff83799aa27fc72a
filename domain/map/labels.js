import { clamp, project, worldPixels } from './projection.js';

// Lengths here are points on screen. Markers and labels are both treated as rows of discs.

const MOST_LABELS = 60;
const LETTER_WIDTH = 6.6;
const LABEL_RADIUS = 9;
const MARKER_DISCS = { pin: { lift: 22, radius: 20 }, cluster: { lift: 0, radius: 23 } };

// On the place itself, else below or above the marker that stands there.
const DROPS = [0, 14, 34, -34];
// Places of one kind that are this close share the name of the most important.
const ONE_PLACE = 64;

const STREET_STEP = 24;
const NAMESAKE_GAP = 300;
const BEYOND_VIEW = 120;

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function discsOf({ x, y, angle }, width) {
  const count = Math.ceil(width / LABEL_RADIUS / 2);
  return Array.from({ length: count + 1 }, (_, index) => {
    const along = (index / count - 0.5) * width;
    return { x: x + along * Math.cos(angle), y: y + along * Math.sin(angle), radius: LABEL_RADIUS };
  });
}

/** Spots are fixed to the world, so a label stays where it is while the map pans. */
function spotsFor({ ends, x, y }, width, scale) {
  if (!ends) return DROPS.map((drop) => ({ x: x * scale, y: y * scale + drop, angle: 0 }));
  const [from, to] = ends;
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const room = gap(from, to) * scale - width;
  return Array.from({ length: Math.max(0, Math.ceil(room / STREET_STEP)) }, (_, index) => {
    const along = width / 2 + index * STREET_STEP;
    return {
      x: from.x * scale + along * Math.cos(angle),
      y: from.y * scale + along * Math.sin(angle),
      angle,
    };
  });
}

/**
 * Finds room in a view for the names of landmarks, in their order of importance, clear of the
 * markers and of each other. Gives `{ landmark, x, y, angle }`, the angle in radians.
 */
export function placeLabels(landmarks, markers, camera, size) {
  const scale = worldPixels(camera.zoom);
  const centre = project(camera);
  const isNear = ({ x, y }) =>
    Math.abs(x - centre.x * scale) < size.width / 2 + BEYOND_VIEW &&
    Math.abs(y - centre.y * scale) < size.height / 2 + BEYOND_VIEW;
  // A name near the side of the view slides inwards rather than lose its first or last letters.
  const slideIn = (spot, width) => {
    const across = spot.x - centre.x * scale;
    const room = Math.max(0, (size.width - width) / 2 - LABEL_RADIUS);
    if (Math.abs(across) > size.width / 2) return spot;
    return { ...spot, x: spot.x - across + clamp(across, -room, room) };
  };
  const taken = markers.map(({ kind, x, y }) => {
    const { lift, radius } = MARKER_DISCS[kind];
    return { x: x * scale, y: y * scale - lift, radius };
  });
  const isFree = (disc) => taken.every((other) => gap(disc, other) > disc.radius + other.radius);

  const labels = [];
  const hasNamedNeighbour = (place) =>
    labels.some(
      ({ landmark }) =>
        !landmark.ends && landmark.kind === place.kind && gap(landmark, place) * scale < ONE_PLACE,
    );
  for (const landmark of landmarks) {
    if (!landmark.ends && hasNamedNeighbour(landmark)) continue;
    const width = (landmark.name.length - 1) * LETTER_WIDTH * (landmark.stretch ?? 1) + 1;
    for (const wanted of spotsFor(landmark, width, scale).filter(isNear)) {
      const spot = landmark.ends ? wanted : slideIn(wanted, width);
      const repeats = (label) =>
        label.landmark.name === landmark.name && gap(label, spot) < NAMESAKE_GAP;
      const discs = discsOf(spot, width);
      if (labels.some(repeats) || !discs.every(isFree)) continue;
      taken.push(...discs);
      labels.push({ landmark, ...spot });
    }
    if (labels.length >= MOST_LABELS) break;
  }
  return labels.map((label) => ({ ...label, x: label.x / scale, y: label.y / scale }));
}
