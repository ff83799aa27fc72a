// Builds the web app into build/web when it is missing or stale.
import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { fromRoot, sourceFiles } from './lib/paths.js';
import { runExpo } from './lib/run.js';
import { whenStale } from './lib/stamp.js';

const OUTPUT = fromRoot('build/web');

const isShipped = (file) => !/\.test\.jsx?$|\/(testing|__mocks__)\//.test(file);
const inputs = [
  ...sourceFiles('app', 'domain', 'scripts/assets').filter(isShipped),
  'scripts/buildWeb.js',
  'package-lock.json',
];

// The backend sends this copy as it is, so a first visit costs it no compressing.
async function addBrotliCopy(name) {
  const file = path.join(OUTPUT, name);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 6 };
  await writeFile(
    `${file}.br`,
    await promisify(zlib.brotliCompress)(await readFile(file), { params }),
  );
}

await whenStale('build/web.stamp', inputs, async () => {
  await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT]);
  const names = await readdir(OUTPUT, { recursive: true });
  await Promise.all(
    names.filter((name) => /\.(js|html|json|ttf|wasm)$/.test(name)).map(addBrotliCopy),
  );
});
