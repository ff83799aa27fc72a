/** Resolves at Ctrl-C or a request to end. It keeps listening, since npm passes Ctrl-C on again. */
export const untilStopped = () =>
  new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
