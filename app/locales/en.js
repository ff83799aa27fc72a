import attempts from './parts/attempts.js';
import backend from './parts/backend.js';
import common from './parts/common.js';
import data from './parts/data.js';
import documents from './parts/documents.js';
import jobs from './parts/jobs.js';
import map from './parts/map.js';
import office from './parts/office.js';
import operations from './parts/operations.js';
import shell from './parts/shell.js';

const merge = (into, part) => {
  for (const [key, value] of Object.entries(part)) {
    into[key] = typeof value === 'string' ? value : merge(into[key] ?? {}, value);
  }
  return into;
};

export default [
  common,
  shell,
  backend,
  operations,
  data,
  jobs,
  map,
  attempts,
  documents,
  office,
].reduce(merge, {});
