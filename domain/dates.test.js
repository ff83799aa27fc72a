import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  daysBetween,
  formatDay,
  formatOffset,
  formatStamp,
  isDay,
  isStamp,
  localDay,
  localStamp,
} from './dates.js';

const ZONES = { 'America/Los_Angeles': '-08:00', 'Pacific/Auckland': '+13:00' };

for (const [zone, offset] of Object.entries(ZONES)) {
  for (const clock of ['00:30', '23:30']) {
    test(`days and stamps hold in ${zone} at ${clock}`, () => {
      process.env.TZ = zone;
      const stamp = `2027-01-06T${clock}:00.000${offset}`;
      assert.equal(localDay(Date.parse(stamp)), '2027-01-06');
      assert.equal(localStamp(Date.parse(stamp)), stamp);
      assert.equal(formatDay('2027-01-06', 'EEE, MMM d'), 'Wed, Jan 6');
      assert.equal(formatStamp(`2027-01-06T${clock}:00+05:30`, 'MMM d HH:mm'), `Jan 6 ${clock}`);
    });
  }
}

test("a stamp prints its own time even inside the reader's daylight-saving gap", () => {
  process.env.TZ = 'America/Los_Angeles';
  assert.equal(formatStamp('2027-03-14T02:30:00-07:00', 'h:mm a'), '2:30 AM');
  assert.equal(formatOffset('2027-03-14T02:30:00-07:00'), 'UTC-07:00');
  assert.equal(addDays('2027-03-13', 2), '2027-03-15');
  assert.equal(daysBetween('2027-03-13', '2027-03-15'), 2);
});

test('only real days, and times with an offset, are accepted', () => {
  assert.deepEqual(['2028-02-29', '2027-02-29', '2027-13-01', '1/6/2027'].map(isDay), [
    true,
    false,
    false,
    false,
  ]);
  assert.deepEqual(
    ['2027-01-06T09:00:00Z', '2027-01-06T09:00:00', '2027-02-30T09:00:00Z'].map(isStamp),
    [true, false, false],
  );
});
