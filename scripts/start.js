import { pathToFileURL } from 'node:url';
import { fromRoot } from './lib/paths.js';
import { setUp } from './lib/setUp.js';

await setUp();

// The command runs in this process, so that Ctrl-C and a kill reach it directly.
const command = fromRoot('server/cli/psj.js');
process.argv.splice(1, 1, command, 'demo');
await import(pathToFileURL(command));
