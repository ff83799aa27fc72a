import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { importingCompany } from './testing/company.js';
import { jobRow, toCsv } from './testing/jobsFile.js';

const ROWS = [
  jobRow(),
  jobRow({ address: '7 Birch Lane', address2: 'Apt 2', lat: '', lng: '' }),
  jobRow({ number: '0043', recipient_name: 'Renée O’Connor', status: 'in_progress' }),
];
const CLEAN = toCsv(ROWS);

const withCells = (change) => toCsv(ROWS.map((row) => ({ ...row, ...change(row) })));
const withHeader = (change) => CLEAN.replace(/.*/, change);
const JOB_CELLS = Object.keys(ROWS[0]).slice(1, 14);

const SPELLINGS = {
  'a byte-order mark': `\uFEFF${CLEAN}`,
  'Windows-1252': iconv.encode(CLEAN, 'windows-1252'),
  'Windows-1252, after 300 KB of plain rows': iconv.encode(
    withHeader((header) => header + `\n${','.repeat(20)}`.repeat(15_000)),
    'windows-1252',
  ),
  'UTF-16 with tabs': iconv.encode(toCsv(ROWS, { delimiter: '\t' }), 'utf16le', { addBOM: true }),
  'UTF-16, big-endian': iconv.encode(CLEAN, 'utf16be', { addBOM: true }),
  'Mac Roman': iconv.encode(CLEAN, 'macroman'),
  'semicolons and decimal commas': toCsv(
    ROWS.map((row) => ({ ...row, lat: row.lat.replace('.', ','), lng: row.lng.replace('.', ',') })),
    { delimiter: ';' },
  ),
  'CRLF, inside cells too': CLEAN.replaceAll('\n', '\r\n'),
  'a title and empty rows': `sep=,\n"Open jobs, ""March"""\n\n,,,\n${CLEAN}\n,,,,\n\n`,
  'the header again, as on a second page': CLEAN + CLEAN,
  'other headings': withHeader((header) =>
    header
      .replace('number', 'Job #')
      .replace('due_date', 'Due')
      .replace('postal_code', 'Zip')
      .replace('case_number', 'Case No.')
      .replace('recipient_name', ' RECIPIENT NAME '),
  ),
  'US dates': withCells(() => ({ due_date: '3/14/31' })),
  'ZIP+4': withCells(() => ({ postal_code: '06106-1234' })),
  'a ZIP without its zero': withCells(() => ({ postal_code: '6106' })),
  'states and statuses in words': withCells(({ status }) => ({
    state: 'Connecticut',
    status: status.replace('_', ' ').toUpperCase(),
  })),
  '#N/A for missing coordinates': withCells(({ lat }) => !lat && { lat: '#N/A', lng: '#N/A' }),
  'blank job cells beside a second address': withCells(
    ({ address2 }) => address2 && Object.fromEntries(JOB_CELLS.map((name) => [name, ''])),
  ),
};

test('a file gives the same jobs however it was saved', async (t) => {
  const { load, jobs } = await importingCompany(t);
  await load(CLEAN);
  const clean = await jobs();

  for (const [name, content] of Object.entries(SPELLINGS)) {
    await t.test(name, async () => {
      const { jobs: count, ignored } = await load(content);
      assert.deepEqual({ count, ignored }, { count: 2, ignored: [] });
      assert.deepEqual(await jobs(), clean);
    });
  }
});

test('one accent in a UTF-8 file of English prose survives', async (t) => {
  const { load, jobs } = await importingCompany(t);
  const instructions = 'Serve the defendant at the office in the morning or at home. '.repeat(30);
  await load([jobRow({ recipient_name: 'José Lee', case_title: '', instructions })]);
  assert.equal((await jobs())[0].recipientName, 'José Lee');
});
