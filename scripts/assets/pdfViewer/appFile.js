import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { fromBase64 } from './bytes.js';
import { tellApp } from './host.js';

// A WebView runs each message as a script, so a long range comes in parts.
const PART_BYTES = 2 ** 19;

const waiting = new Map();
let reads = 0;

const read = (begin, end) =>
  new Promise((resolve) => {
    reads += 1;
    waiting.set(reads, resolve);
    tellApp({ type: 'read', id: reads, begin, end });
  });

export function receiveBytes({ id, base64 }) {
  waiting.get(id)(fromBase64(base64));
  waiting.delete(id);
}

/** The app's PDF, of which pdf.js asks for only what the pages in view need. */
export class AppFile extends PDFDataRangeTransport {
  async requestDataRange(begin, end) {
    const bytes = new Uint8Array(end - begin);
    for (let from = begin; from < end; from += PART_BYTES) {
      bytes.set(await read(from, Math.min(from + PART_BYTES, end)), from - begin);
    }
    this.onDataRange(begin, bytes);
  }
}
