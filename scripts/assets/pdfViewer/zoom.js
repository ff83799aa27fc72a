import { TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;
const REDRAW_DELAY_MS = 250;

/** Pinch and double-tap, from the page's width up. Pages are drawn again, so text stays sharp. */
export function enableZoom(viewer, container) {
  let fitted = 1;

  function fit() {
    viewer.currentScaleValue = 'page-width';
    fitted = viewer.currentScale;
  }

  function zoomBy(factor, origin) {
    const scale = Math.min(viewer.currentScale * factor, fitted * MAX_ZOOM);
    if (factor < 1 && scale <= fitted * 1.05) return fit();
    const scaleFactor = scale / viewer.currentScale;
    viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
  }

  new TouchManager({
    container,
    signal: new AbortController().signal,
    onPinching: (origin, before, after) => zoomBy(after / before, origin),
  });
  container.addEventListener('dblclick', ({ clientX, clientY }) => {
    if (viewer.currentScaleValue === 'page-width') zoomBy(DOUBLE_TAP_ZOOM, [clientX, clientY]);
    else fit();
  });
  window.addEventListener('resize', () => {
    if (viewer.currentScaleValue === 'page-width') fit();
  });

  return { fit, step: (factor) => zoomBy(factor, [container.clientWidth / 2, 0]) };
}
