// pdf.js asks for iOS 18 or Chrome 125, and the app installs on older phones. This script runs
// before it, and apart from it, so that it still runs where pdf.js cannot be parsed.
import { tellApp } from './host.js';

// What pdf.js uses and iOS lacks before 17.4.
Promise.withResolvers ??= () => {
  const settlers = {};
  settlers.promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return settlers;
};

AbortSignal.any ??= (signals) => {
  const either = new AbortController();
  for (const signal of signals) {
    if (signal.aborted) either.abort(signal.reason);
    signal.addEventListener('abort', () => either.abort(signal.reason), { signal: either.signal });
  }
  return either.signal;
};

// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

window.addEventListener('load', () => {
  const canSizePages = CSS.supports('width', 'round(down, 1px, 1px)');
  if (!window.viewerStarted || !canSizePages) tellApp({ type: 'failed', reason: 'outdated' });
});
