#!/usr/bin/env node
import { explain } from './explain.js';
import { program } from './program.js';

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error) ?? error);
  process.exitCode = 1;
}
