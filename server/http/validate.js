import { ValidationError } from 'yup';
import { t } from '../wording.js';
import { invalid } from './refusal.js';

const MAX_LIST_ITEMS = 1000;
const MAX_FAULTS = 20;

// yup checks every item of a list before its length, which takes seconds for a huge one.
function findHugeList(value, path = '', depth = 0) {
  if (value === null || typeof value !== 'object' || depth > 4) return null;
  if (Array.isArray(value) && value.length > MAX_LIST_ITEMS) return path;
  for (const key of Object.keys(value)) {
    const found = findHugeList(value[key], path ? `${path}.${key}` : key, depth + 1);
    if (found !== null) return found;
  }
  return null;
}

function faultsOf(error) {
  const fields = {};
  for (const { path, message } of error.inner.slice(0, MAX_FAULTS)) {
    fields[path ?? ''] ??= message.startsWith('validation.') ? t(message) : message;
  }
  return fields;
}

/** Gives the input cast by a yup schema, or refuses it with a 400 that names each bad field. */
export function validate(schema, input) {
  const hugeList = findHugeList(input);
  if (hugeList !== null) throw invalid({ [hugeList]: 'No list may hold more than 1,000 items' });
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    throw ValidationError.isError(error) ? invalid(faultsOf(error)) : error;
  }
}
