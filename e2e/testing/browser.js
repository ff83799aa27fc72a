import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/chromium.js';

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  });
