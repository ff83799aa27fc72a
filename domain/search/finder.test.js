import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { NO_FILTERS } from '../filters/filters.js';
import { JOB_STATUSES } from '../jobs/status.js';
import { createCatalog } from './catalog.js';
import { createFinder } from './finder.js';
import * as any from './testing/arbitraries.js';
import * as reference from './testing/reference.js';

const today = any.TODAY;
const holds = (...property) => fc.assert(fc.property(...property), { seed: 3, numRuns: 300 });
const ids = (jobs) => jobs.map((job) => job.id);

const expectedJobs = (jobs, text, filters) =>
  reference
    .inDueOrder(jobs)
    .filter((job) => reference.matches(job, text) && reference.passes(job, filters, today));

/** Runs `check(result, jobs, text, filters)` after each keystroke, with one finder throughout. */
function afterEachKeystroke(check) {
  holds(
    any.jobs,
    fc.array(any.filters, { minLength: 1, maxLength: 2 }),
    any.typing,
    (jobs, sets, texts) => {
      const entries = createCatalog()(jobs);
      const find = createFinder();
      for (const filters of sets) {
        for (const text of ['', ...texts]) {
          check(find(entries, { text, filters, today }), jobs, text, filters);
        }
      }
    },
  );
}

test('search and filters give the jobs of the reference, in its order', () => {
  afterEachKeystroke((result, jobs, text, filters) => {
    const expected = expectedJobs(jobs, text, filters);
    assert.deepEqual(ids(result.jobs), ids(expected));
    assert.deepEqual([result.count, result.total], [expected.length, jobs.length]);
  });
});

test('a status chip counts what that status alone would list', () => {
  afterEachKeystroke((result, jobs, text, filters) => {
    const ofAnyStatus = expectedJobs(jobs, text, { ...filters, statuses: [] });
    for (const status of JOB_STATUSES) {
      const count = ofAnyStatus.filter((job) => job.status === status).length;
      assert.equal(result.statusCounts[status], count);
    }
  });
});

test('sections cover the jobs, each once', () => {
  afterEachKeystroke(({ jobs, sections }) => {
    assert.deepEqual(
      sections.flatMap(({ name, count }) => Array(count).fill(name)),
      jobs.map((job) => reference.sectionOf(job, today)),
    );
    assert.equal(new Set(sections.map(({ name }) => name)).size, sections.length);
  });
});

test('a suggestion counts what its filter would list', () => {
  afterEachKeystroke((result, jobs, text, filters) => {
    const longEnough = [...new Set(reference.wordsOf(text))].join('').length >= 3;
    const expected = ['street', 'client']
      .filter((filter) => longEnough && !filters[filter])
      .map((filter) => ({
        filter,
        count: expectedJobs(jobs, '', { ...filters, [filter]: text }).length,
      }));
    assert.deepEqual(
      result.suggestions,
      expected.filter(({ count }) => count > 0),
    );
  });
});

test('a catalog that follows syncs equals one made afresh', () => {
  const change = fc.record({
    at: fc.nat(),
    removed: fc.nat(2),
    added: fc.oneof(
      fc.array(any.job, { maxLength: 2 }),
      fc.array(any.job, { minLength: 201, maxLength: 201 }),
    ),
  });
  const property = fc.property(any.jobs, fc.array(change, { maxLength: 4 }), (first, changes) => {
    const catalog = createCatalog();
    let jobs = first;
    catalog(jobs);
    changes.forEach(({ at, removed, added }, round) => {
      jobs = [...jobs];
      jobs.splice(at % (jobs.length + 1), removed, ...any.numbered(added, 1000 * (round + 1)));
      assert.deepEqual(catalog(jobs), createCatalog()(jobs));
    });
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test('by distance, open located jobs come first, by their nearest address', () => {
  const nearestTo = { lat: 30, lng: -122 };
  const northOfHere = (job) => Math.min(...job.addresses.map(({ lat }) => lat ?? Infinity));
  holds(any.jobs, (jobs) => {
    const byDue = reference.inDueOrder(jobs);
    const isRanked = (job) =>
      reference.sectionOf(job, today) !== 'closed' && northOfHere(job) < Infinity;
    const ranked = byDue.filter(isRanked).sort((a, b) => northOfHere(a) - northOfHere(b));
    const query = { text: '', filters: NO_FILTERS, today, nearestTo };
    const result = createFinder()(createCatalog()(jobs), query);
    assert.deepEqual(ids(result.jobs), ids([...ranked, ...byDue.filter((job) => !isRanked(job))]));
    assert.equal(result.sections.find(({ name }) => name === 'nearest')?.count ?? 0, ranked.length);
  });
});
