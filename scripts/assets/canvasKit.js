import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fromRoot } from '../lib/paths.js';

const ENGINE = createRequire(import.meta.url).resolve('canvaskit-wasm/bin/full/canvaskit.wasm');

/** Skia's engine for the browser, served by us. Its address changes with it, so it can be cached. */
export default async function copyCanvasKit() {
  const engine = await readFile(ENGINE);
  const version = createHash('sha256').update(engine).digest('hex').slice(0, 12);
  await writeFile(fromRoot('app/public/generated/canvaskit.wasm'), engine);
  await writeFile(
    fromRoot('app/generated/canvasKit.json'),
    JSON.stringify({ url: `/generated/canvaskit.wasm?v=${version}` }),
  );
}
