// Builds the web app into build/web when it is missing or stale.
import { fromRoot, sourceFiles } from './lib/paths.js';
import { runExpo } from './lib/run.js';
import { whenStale } from './lib/stamp.js';

const isShipped = (file) => !/\.test\.jsx?$|\/(testing|__mocks__)\//.test(file);
const inputs = [
  ...sourceFiles('app', 'domain', 'scripts/assets').filter(isShipped),
  'package-lock.json',
];

await whenStale('build/web.stamp', inputs, () =>
  runExpo(['export', '--platform', 'web', '--output-dir', fromRoot('build/web')]),
);
