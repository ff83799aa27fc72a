import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JOB_STATUSES, statusAfterAttempt } from './status.js';

const after = (outcome) => JOB_STATUSES.map((status) => statusAfterAttempt(status, outcome));

test('an attempt that does not serve starts a pending job and moves no other', () => {
  for (const outcome of ['not_served', 'bad_address', 'other']) {
    assert.deepEqual(after(outcome), [
      'in_progress',
      'in_progress',
      'served',
      'non_served',
      'canceled',
    ]);
  }
});

test('a served attempt makes any job served, except a canceled one', () => {
  assert.deepEqual(after('served'), ['served', 'served', 'served', 'served', 'canceled']);
});
