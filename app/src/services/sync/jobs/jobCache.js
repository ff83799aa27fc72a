import { ignoreFailure } from '../../storage/accountStorage.js';
import { createShards } from './shards.js';

const MANIFEST = 'jobs/manifest';
const SHARD_PREFIX = 'jobs/shard/';
const READS_AT_ONCE = 8;

/**
 * The backend's copy of each job, in memory and in storage. A changed shard is written under a new
 * key, and then one manifest names the shards and the cursor together. So wherever the app is
 * killed, the stored cursor matches the stored jobs.
 */
export function createJobCache({ cache, newId }) {
  const shards = createShards();
  const read = (key) => cache.getJson(key).catch(ignoreFailure);

  /** Gives the jobs and the `position` last stored, without its cursor if a shard was lost. */
  async function load() {
    const { shardKeys = [], position = {} } = (await read(MANIFEST)) ?? {};
    const jobs = [];
    let whole = true;
    // Each read answers in a task of its own, so the screen stays responsive between shards.
    for (let start = 0; start < shardKeys.length; start += READS_AT_ONCE) {
      const keys = shardKeys.slice(start, start + READS_AT_ONCE);
      const contents = await Promise.all(keys.map((key) => read(SHARD_PREFIX + key)));
      contents.forEach((content, index) => {
        if (content) jobs.push(...shards.add(content, keys[index]).jobs);
        else whole = false;
      });
    }
    return { jobs, position: whole ? position : { ...position, cursor: null } };
  }

  // Going by what storage holds also repairs an eviction, and another browser tab's writes.
  async function store(position) {
    const storedKeys = await cache.keys(SHARD_PREFIX);
    const unused = new Set(storedKeys);
    for (const shard of shards.all()) {
      if (unused.delete(SHARD_PREFIX + shard.key)) continue;
      const key = newId().slice(-12);
      await cache.setText(SHARD_PREFIX + key, shards.textOf(shard));
      shard.key = key;
    }
    await cache.setJson(MANIFEST, { position, shardKeys: shards.all().map(({ key }) => key) });
    await cache.remove([...unused]);
  }

  /** Applies a page in memory, and gives the ids of the jobs that it changed. */
  const apply = ({ jobs, removedIds }) => [
    ...removedIds.filter(shards.remove),
    ...jobs.filter(shards.put).map((job) => job.id),
  ];

  async function removeOrphanedFiles() {
    for (const jobId of await cache.files.list('jobs')) {
      if (!shards.get(jobId)) await cache.files.remove(`jobs/${jobId}`);
    }
  }

  return { load, store, apply, removeOrphanedFiles, get: shards.get, ids: shards.ids };
}
