import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Unreadable, readDate, readDegrees, readJobNumber, readStatus } from './cells.js';

test('US spellings of a date all give the same day', () => {
  for (const spelling of [
    '2031-03-04',
    '3/4/2031',
    '03/04/31',
    '3-4-2031',
    '2031/03/04',
    '20310304',
    'Mar 4, 2031',
    'March 4th 2031',
    'Tuesday, March 4, 2031',
    '4-Mar-31',
    '04 March 2031',
    '3/4/2031 0:00',
    '3/4/2031 11:30:00 PM',
    '2031-03-04T23:30:00-08:00',
    '47911',
  ]) {
    assert.equal(readDate(spelling), '2031-03-04', spelling);
  }
});

test('a date that is doubtful or impossible says why', () => {
  assert.match(readDate('25/03/2031').cause, /day first/);
  assert.match(readDate('04.03.2031').cause, /day or the month first/);
  for (const text of ['2/30/2031', '4-Mar', '3/4', 'March 2031', '3/4/203', 'ASAP', '2031']) {
    assert.match(readDate(text).cause, /not a date/, text);
  }
});

test('statuses are read as the app shows them', () => {
  assert.deepEqual(['In Progress', 'Non-served', 'CANCELLED', 'served'].map(readStatus), [
    'in_progress',
    'non_served',
    'canceled',
    'served',
  ]);
  assert.ok(readStatus('not served') instanceof Unreadable, 'an outcome, not a status');
});

test('degrees may have a decimal comma or a typographic minus', () => {
  assert.equal(readDegrees('−122,4194'), -122.4194);
  assert.ok(readDegrees('122.4194 W') instanceof Unreadable);
});

test('a job number that a spreadsheet rounded is refused', () => {
  assert.ok(readJobNumber('2.03101E+11') instanceof Unreadable);
  assert.equal(readJobNumber('007'), '007');
});
