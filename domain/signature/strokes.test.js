import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fitToImage, isBlank, SIGNATURE_IMAGE } from './strokes.js';

const dot = (x, y) => [[x, y]];
const line = (x, y, length) => [...dot(x, y), ...dot(x + length, y)];

test('an empty pad, taps and a slip are blank, and a stroke is not', () => {
  assert.equal(isBlank([]), true);
  assert.equal(isBlank([dot(10, 10), dot(200, 90), line(50, 50, 6)]), true);
  assert.equal(isBlank([line(50, 50, 80)]), false);
});

test('any drawing lands inside the image, even one that ran off the pad', () => {
  const coordinate = fc.integer({ min: -500, max: 2000 });
  const stroke = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });
  const inside = ([x, y]) =>
    x > 0 && x < SIGNATURE_IMAGE.width && y > 0 && y < SIGNATURE_IMAGE.height;
  fc.assert(
    fc.property(fc.array(stroke, { minLength: 1 }), (strokes) =>
      fitToImage(strokes).flat().every(inside),
    ),
    { seed: 1 },
  );
});
