import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fromRoot } from './paths.js';

function fingerprint(files) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const file of files) hash.update(file).update(readFileSync(fromRoot(file)));
  return hash.digest('hex');
}

/** Runs `make` unless `stampFile` shows that it last ran on these very inputs. */
export async function whenStale(stampFile, inputs, make) {
  const stamp = fromRoot(stampFile);
  const current = fingerprint(inputs);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  await make();
  writeFileSync(stamp, current);
}
