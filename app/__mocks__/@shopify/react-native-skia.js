import { Buffer } from 'node:buffer';

const SMALL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAwAAAAECAYAAAC6Jt6KAAAACXBIWXMAAAsTAAALEwEAmpwYAAAAP0lEQVQImZXOsQnAIAAEwKstksmcIOBwThBwLsERgqAQCAq55puHf/YOXLjRRn4ERGRUFCScv0vTe67P9xtLD1PvC3/OEvLiAAAAAElFTkSuQmCC';

/** The surfaces made so far, each `{ width, height, paths }`. Set `failing` to make none. */
export const fakeSkia = { surfaces: [], failing: false };

export const PaintStyle = { Stroke: 1 };
export const StrokeCap = { Round: 1 };
export const StrokeJoin = { Round: 1 };

export function Canvas({ onLayout, children }) {
  if (onLayout) throw new Error('<Canvas onLayout> is not supported on the new architecture');
  return children;
}

export const Path = () => null;

function makeSurface(width, height) {
  if (fakeSkia.failing) return null;
  const paths = [];
  fakeSkia.surfaces.push({ width, height, paths });
  return {
    getCanvas: () => ({ clear() {}, drawPath: (path) => paths.push(path.svg) }),
    flush() {},
    dispose() {},
    makeImageSnapshot: () => ({
      encodeToBytes: () => new Uint8Array(Buffer.from(SMALL_PNG, 'base64')),
    }),
  };
}

export const Skia = {
  Color: (color) => color,
  Paint: () => ({
    setColor() {},
    setStyle() {},
    setStrokeWidth() {},
    setStrokeCap() {},
    setStrokeJoin() {},
  }),
  Path: { MakeFromSVGString: (svg) => (/^M[-\d. QL]+$/.test(svg) ? { svg } : null) },
  Surface: { Make: makeSurface },
};
