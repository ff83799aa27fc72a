import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatFee, parseFee } from './fee.js';

test('reads dollars as exact cents', () => {
  const typed = { 75: 7500, 0: 0, 19.99: 1999, 1.1: 110, ' $1,250.5 ': 125_050, '$ 8.07': 807 };
  for (const [text, cents] of Object.entries(typed)) assert.equal(parseFee(text), cents, text);
});

test('refuses what could be misread', () => {
  for (const text of ['', '-5', '75,50', '1.250,00', '1.005', '1e3', 'free', '1234567']) {
    assert.equal(parseFee(text), null, text);
  }
});

test('a printed fee reads back as itself', () => {
  assert.equal(formatFee(125_005), '$1,250.05');
  const readsBack = (fee) => parseFee(formatFee(fee)) === fee;
  fc.assert(fc.property(fc.nat(99_999_999), readsBack), { seed: 1 });
});
