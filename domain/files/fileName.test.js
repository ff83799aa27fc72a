import assert from 'node:assert/strict';
import { test } from 'node:test';
import { safeFileName } from './fileName.js';

test('an ordinary name is kept as it is', () => {
  assert.equal(safeFileName('Summons (Nguyễn) 2027-0142.pdf'), 'Summons (Nguyễn) 2027-0142.pdf');
});

test('a name cannot leave its folder or hide itself', () => {
  assert.equal(safeFileName('../../Case 24/117.pdf'), '_.._Case 24_117.pdf');
  assert.equal(safeFileName('..'), 'file');
  assert.equal(safeFileName('.pdf'), 'file.pdf');
  assert.equal(safeFileName('scan\u202efdp.exe'), 'scan_fdp.exe');
});

test('a long name fits a file system and keeps its extension', () => {
  const name = safeFileName(`${'𠀋'.repeat(300)}.pdf`);
  assert.ok(Buffer.byteLength(name) <= 255);
  assert.match(name, /𠀋\.pdf$/u);
});
