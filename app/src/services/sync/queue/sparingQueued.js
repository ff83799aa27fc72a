import { attemptIdOf } from './items.js';

/**
 * `kept` for everything but the queue: it can't remove a queued attempt's photos. Otherwise,
 * discarding a draft that another browser tab has since saved would.
 */
export function sparingQueued(kept, queue) {
  async function remove(name) {
    const attemptId = attemptIdOf(name);
    if (!attemptId || !(await queue.has(attemptId))) await kept.files.remove(name);
  }
  return { ...kept, files: { ...kept.files, remove } };
}
