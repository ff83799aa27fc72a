import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

export const fromRoot = (...parts) => path.join(ROOT, ...parts);

const NOT_SOURCE = new Set(['node_modules', 'generated', '.expo', 'android', 'ios']);

/** The source files under some of the project's folders, relative to its root and in order. */
export function sourceFiles(...folders) {
  return folders
    .filter((folder) => existsSync(fromRoot(folder)))
    .flatMap((folder) =>
      readdirSync(fromRoot(folder), { withFileTypes: true })
        .filter((entry) => !NOT_SOURCE.has(entry.name))
        .flatMap((entry) => {
          const name = `${folder}/${entry.name}`;
          return entry.isDirectory() ? sourceFiles(name) : [name];
        }),
    )
    .sort();
}
