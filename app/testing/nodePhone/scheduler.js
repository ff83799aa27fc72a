import { setImmediate as tick } from 'node:timers/promises';

/**
 * Holds every storage call and request until a test lets it go. So a test waits on no timer, can
 * stop at any await, and sets the order itself. `pick(count)` chooses among those that wait.
 */
export function createScheduler(pick = () => 0) {
  const waiting = [];

  const gate = (run) => new Promise((resolve, reject) => waiting.push({ run, resolve, reject }));

  /** Runs one call, and says whether there was one. */
  async function step() {
    await tick();
    if (waiting.length === 0) return false;
    const [{ run, resolve, reject }] = waiting.splice(pick(waiting.length), 1);
    await Promise.resolve().then(run).then(resolve, reject);
    return true;
  }

  async function settle() {
    for (let steps = 0; await step(); steps++) {
      if (steps > 100_000) throw new Error('The phone never comes to rest.');
    }
  }

  return {
    gate,
    settle,

    /** Runs up to `count` calls, and says whether there were that many. */
    async steps(count) {
      for (let done = 0; done < count; done++) if (!(await step())) return false;
      await tick();
      return true;
    },

    /** Runs everything, and gives the promise's result. */
    async finish(promise) {
      const outcome = Promise.allSettled([promise]);
      await settle();
      if (!(await Promise.race([outcome, tick()]))) throw new Error('It is still waiting.');
      return promise;
    },
  };
}
