import { useRef, useState } from 'react';
import { firstView, frame, zoomLevel } from '../../../../../domain/map/camera.js';
import { gridFor, sameGrid } from '../../../../../domain/map/grid.js';

const NEVER = Symbol('never framed');

/**
 * Where the map is and where it should go. It frames the pins when it first has some, and for
 * each new `resultKey`; a sync never moves it. `narrowed` says that a search or filter is on.
 */
export function useMapCamera({ pins, resultKey, narrowed, size }) {
  function framing(isFirst) {
    const camera = (isFirst && !narrowed ? firstView : frame)(pins, size);
    return {
      destination: camera,
      clusteredAt: camera,
      framed: pins.length > 0 ? resultKey : NEVER,
    };
  }

  // `clusteredAt` follows the map only when that changes the markers, not on every frame.
  const [stored, setView] = useState(() => framing(true));
  const lastReport = useRef(null);

  const awaitsFrame = pins.length > 0 && stored.framed !== resultKey;
  const view = awaitsFrame ? framing(stored.framed === NEVER) : stored;
  if (awaitsFrame) setView(view);

  function onMove(camera, atRest) {
    lastReport.current = { camera, since: view.destination };
    // Regrouping at each level of a pinch would flicker.
    if (!atRest && zoomLevel(camera.zoom) !== zoomLevel(view.clusteredAt.zoom)) return;
    const grid = gridFor(camera, size);
    setView((current) =>
      sameGrid(grid, gridFor(current.clusteredAt, size))
        ? current
        : { ...current, clusteredAt: camera },
    );
  }

  /** `aim` turns the present camera into the next. */
  const move = (aim) =>
    setView((current) => {
      const report = lastReport.current;
      const present = report?.since === current.destination ? report.camera : current.destination;
      const camera = aim(present);
      return { ...current, destination: camera, clusteredAt: camera };
    });

  return { destination: view.destination, clusteredAt: view.clusteredAt, onMove, move };
}
