// Installs the last commit outside the checkout as a company would, from a tarball and from a git
// URL, and runs each. It takes minutes, so npm test has a quicker form: install.test.js.
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { temporaryFolder } from '../server/testing/backend.js';
import { ROOT } from './lib/paths.js';
import { run } from './lib/run.js';
import { assertInstalledPsjRuns, npm } from './testing/installed.js';

const INSTALLS = {
  async 'a tarball, packed in a fresh clone and installed with -g'(folder) {
    const clone = path.join(folder, 'clone');
    await run('git', ['clone', '--quiet', ROOT, clone]);
    const tarball = path.join(
      folder,
      (await npm(clone, 'pack', '--pack-destination', folder)).trim().split('\n').at(-1),
    );
    await fs.rm(clone, { recursive: true });
    await npm(folder, 'install', '--global', '--prefix', folder, tarball);
    return path.join(folder, 'bin/psj');
  },
  async 'a git URL'(folder) {
    await npm(folder, 'install', '--prefix', folder, `git+${pathToFileURL(ROOT)}`);
    return path.join(folder, 'node_modules/.bin/psj');
  },
};

for (const [source, install] of Object.entries(INSTALLS)) {
  console.log(`Installing from ${source}…`);
  const folder = await temporaryFolder();
  try {
    await assertInstalledPsjRuns(await install(folder), folder);
    console.log('psj demo and psj serve both run, with the web app.');
  } finally {
    await fs.rm(folder, { recursive: true, force: true });
  }
}
