import { AnnotationMode, getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import * as pdfjsWorker from 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import { AppFile, receiveBytes } from './appFile.js';
import { BundledData } from './bytes.js';
import { listenToApp, tellApp } from './host.js';
import './page.css';
import { enableZoom } from './zoom.js';

// A page loaded from a file may not start workers, so pdf.js runs on this thread.
globalThis.pdfjsWorker = pdfjsWorker;

// A letter page at a phone's width needs two pixels to the point, whatever the screen reports.
window.devicePixelRatio = Math.max(2, window.devicePixelRatio);

// Eight megapixels a page keeps a long scan within a phone's memory.
const MAX_CANVAS_PIXELS = 2 ** 23;

const container = document.getElementById('pages');
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
linkService.externalLinkEnabled = false;
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  enableAutoLinking: false,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
  removePageBorders: true,
});
linkService.setViewer(viewer);
const zoom = enableZoom(viewer, container);

const reportPage = () =>
  tellApp({ type: 'page', page: viewer.currentPageNumber, pages: viewer.pagesCount });
const reportFailure = (error) =>
  tellApp({ type: 'failed', reason: error.name === 'PasswordException' ? 'locked' : 'unreadable' });

eventBus.on('pagesinit', zoom.fit);
eventBus.on('pagerendered', reportPage, { once: true });
eventBus.on('pagechanging', reportPage);

async function open(size) {
  const pdf = await getDocument({
    range: new AppFile(size),
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: BundledData,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  await viewer.firstPagePromise;
}

listenToApp({
  open: ({ size }) => open(size).catch(reportFailure),
  bytes: receiveBytes,
  zoom: ({ factor }) => zoom.step(factor),
});
window.viewerStarted = true;
tellApp({ type: 'ready' });
