import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for a condition, however slow the machine is, within reason. */
export async function until(holds, { timeoutMs = 60_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  while (!(await holds())) {
    if (performance.now() > deadline) throw new Error(`Never held: ${holds}`);
    await sleep(10);
  }
}
