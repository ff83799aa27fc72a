// Web Mercator, as both map libraries draw it. A "point" is `{ x, y }` on a world of side 1,
// with y growing southwards.

const WORLD_PX_AT_ZOOM_0 = 256;
const EQUATOR_M = 40_075_017;
const MAX_LATITUDE = 85.0511;
const RADIANS = Math.PI / 180;

export const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

export function project({ lat, lng }) {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI) };
}

export const unproject = ({ x, y }) => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: (x - 0.5) * 360,
});

/** The side of the world on screen. */
export const worldPixels = (zoom) => WORLD_PX_AT_ZOOM_0 * 2 ** zoom;

/** The zoom at which `span` of the world fills `pixels`. */
export const zoomToShow = (span, pixels) => Math.log2(pixels / (span * WORLD_PX_AT_ZOOM_0));

/** The side of the world on the ground, at a latitude. */
export const worldMetres = (lat) => EQUATOR_M * Math.cos(lat * RADIANS);

export function boundsOf(points) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < points.length; index += 1) {
    const { x, y } = points[index];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { left, top, right, bottom };
}
