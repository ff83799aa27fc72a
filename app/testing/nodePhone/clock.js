/** A clock that moves only when told. Like a phone's, its timers ignore a change of the time. */
export function createClock() {
  const timers = new Set();
  let offset = Date.now();
  let elapsed = 0;

  return {
    now: () => offset + elapsed,
    after(delayMs, task) {
      const timer = { at: elapsed + delayMs, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    jump(milliseconds) {
      offset += milliseconds;
    },
    /** Fires the timers that fall due, in order, and awaits `between` after each. */
    async pass(milliseconds, between) {
      const end = elapsed + milliseconds;
      for (;;) {
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        elapsed = next.at;
        next.task();
        await between?.();
      }
      elapsed = end;
    },
  };
}
