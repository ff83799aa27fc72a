import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callUrl, mailUrl } from './contactUrls.js';

test('a phone number is dialled as digits, with its extension after a pause', () => {
  assert.equal(callUrl('+1 (415) 555-0101'), 'tel:+14155550101');
  assert.equal(callUrl('555-0101 ext. 22'), 'tel:5550101,22');
  assert.equal(callUrl('*21*5550101#'), 'tel:215550101');
});

test('typed text cannot add recipients or headers to a mail link', () => {
  const url = new URL(mailUrl('a?bcc=x@firm.example', 'Job 1&cc=y@other.example'));
  assert.equal(decodeURIComponent(url.pathname), 'a?bcc=x@firm.example');
  assert.deepEqual([...url.searchParams], [['subject', 'Job 1&cc=y@other.example']]);
});
