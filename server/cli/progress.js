const TERMINAL_EVERY_MS = 100;
const LOG_EVERY_MS = 2000;

export const count = (number, one, many = `${one}s`) =>
  `${number.toLocaleString('en-US')} ${number === 1 ? one : many}`;

/** Runs `work`, which reports through `show`: one changing line on a terminal, else a few lines. */
export async function withProgress(work, stream = process.stderr) {
  const clearLine = stream.isTTY ? '\r\x1b[K' : '';
  const everyMs = stream.isTTY ? TERMINAL_EVERY_MS : LOG_EVERY_MS;
  let shownAt = -Infinity;

  function show(text) {
    if (performance.now() - shownAt < everyMs) return;
    shownAt = performance.now();
    stream.write(stream.isTTY ? clearLine + text : `${text}\n`);
  }

  try {
    return await work(show);
  } finally {
    stream.write(clearLine);
  }
}
