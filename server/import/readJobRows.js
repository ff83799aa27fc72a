import fs from 'node:fs/promises';
import { LIMITS } from '../../domain/limits.js';
import { CommandError } from '../cli/CommandError.js';
import { count } from '../cli/progress.js';
import { tooLarge } from '../http/refusal.js';
import { JOB_COLUMNS } from './jobColumns.js';
import { openTable } from './openTable.js';

const REQUIRED = ['number', 'recipientName', 'serviceType', 'dueDate', 'line1'];

/** A jobs file's rows as text, once it is known to be within the limits. */
export async function readJobRows(path, show) {
  const { size } = await fs.stat(path);
  if (size > LIMITS.importBytes) throw tooLarge('A jobs file', LIMITS.importBytes);

  const table = await openTable(path, { columns: JOB_COLUMNS, required: REQUIRED });
  const rows = [];
  for await (const row of table.rows) {
    if (rows.push(row) > LIMITS.importRows) {
      throw new CommandError(
        `A jobs file may have at most ${count(LIMITS.importRows, 'row')}. Split it into several.`,
      );
    }
    if (rows.length % 1000 === 1) show(`Reading row ${row.row.toLocaleString('en-US')}`);
  }
  if (rows.length === 0) throw new CommandError(`${path} has a header, but no jobs below it.`);
  return { rows, headings: table.headings, ignored: table.ignored };
}
