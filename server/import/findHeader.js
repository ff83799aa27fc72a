import { parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 30;

export const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
  // Both keep memory flat when a file is one endless row.
  ignore_last_delimiters: 1000,
  max_record_size: 1_000_000,
};

/** "Job #", "job_no" and "JOB NUMBER" are one heading. */
const headingKey = (heading) =>
  heading
    .toLowerCase()
    .replace(/#|(?<![a-z])(no|num|nbr)(?![a-z])/g, 'number')
    .replace(/[^a-z0-9]/g, '');

/** Gives each field the cell whose heading comes first in its list of names. */
function placeFields(cells, columns) {
  const keys = cells.map(headingKey);
  const places = Object.entries(columns).map(([field, names]) => [
    field,
    names.map((name) => keys.indexOf(headingKey(name))).find((index) => index >= 0),
  ]);
  return places.filter(([, index]) => index !== undefined);
}

const firstRows = (text, delimiter) =>
  parse(text, {
    ...CSV_OPTIONS,
    delimiter,
    to: ROWS_SEARCHED,
    info: true,
    skip_records_with_error: true,
  });

/**
 * Finds the row, under any title, and the delimiter that together name the most columns.
 * `columns` lists the accepted headings of each field. Null when no row names two.
 */
export function findHeader(text, columns) {
  const [best] = DELIMITERS.flatMap((delimiter) =>
    firstRows(text, delimiter).map(({ record, info }) => ({
      delimiter,
      headings: record.map((heading) => heading.trim()),
      places: placeFields(record, columns),
      row: info.records + info.empty_lines,
      // With the header as its first record, the parser knows how wide a row should be.
      fromLine: info.lines - record.join('').split(/\r\n|\n|\r/).length + 1,
    })),
  ).sort((a, b) => b.places.length - a.places.length);
  if (!best || best.places.length < 2) return null;

  const used = new Set(best.places.map(([, index]) => index));
  const usedKeys = new Set([...used].map((index) => headingKey(best.headings[index])));
  const ignored = best.headings.filter((heading, index) => heading && !used.has(index));
  const repeated = ignored.filter((heading) => usedKeys.has(headingKey(heading)));
  return { ...best, ignored, repeated };
}
