import { encode } from '../../storage/format.js';

const JOBS_PER_SHARD = 50;

// At three bytes a character, still well under the 2 MB that Android can read back from one key.
const MAX_SHARD_CHARACTERS = 400_000;

/** Jobs in small groups. A shard's `key` says where it is stored, and is null once it changes. */
export function createShards() {
  const shardOf = new Map();
  let shards = [];

  function add(jobs, key = null) {
    const shard = { key, jobs };
    shards.push(shard);
    for (let index = 0; index < jobs.length; index++) shardOf.set(jobs[index].id, shard);
    return shard;
  }

  function shardWithRoom() {
    const last = shards[shards.length - 1];
    return last?.jobs.length < JOBS_PER_SHARD ? last : add([]);
  }

  const get = (id) => shardOf.get(id)?.jobs.find((job) => job.id === id);

  return {
    add,
    get,
    all: () => shards,
    ids: () => shardOf.keys(),

    /** Says whether the job differs from the one held. */
    put(job) {
      const held = get(job.id);
      if (held && JSON.stringify(held) === JSON.stringify(job)) return false;
      const shard = shardOf.get(job.id) ?? shardWithRoom();
      shard.jobs[held ? shard.jobs.indexOf(held) : shard.jobs.length] = job;
      shard.key = null;
      shardOf.set(job.id, shard);
      return true;
    },

    remove(id) {
      const shard = shardOf.get(id);
      if (!shard) return false;
      shardOf.delete(id);
      shard.jobs = shard.jobs.filter((job) => job.id !== id);
      shard.key = null;
      if (shard.jobs.length === 0) shards = shards.filter((other) => other !== shard);
      return true;
    },

    /** The text to store. A shard that has grown too long first sheds jobs to new ones. */
    textOf(shard) {
      let text = encode(shard.jobs);
      while (text.length > MAX_SHARD_CHARACTERS && shard.jobs.length > 1) {
        add(shard.jobs.splice(Math.floor(shard.jobs.length / 2)));
        text = encode(shard.jobs);
      }
      return text;
    },
  };
}
