export const clock = {
  now: () => Date.now(),
  /** Runs `task` after `delayMs`, and returns a function that cancels it. */
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
