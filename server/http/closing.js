const GRACE_MS = 10_000;
const HANG_UP_EVERY_MS = 50;

/**
 * Makes `app.close()` wait only for requests under way, and not for long. A stalled upload is cut
 * off, and its phone sends it again.
 */
export function closeGracefully(app) {
  const { server } = app;
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  function hangUpIdle() {
    server.closeIdleConnections();
    // A browser opens connections that it may never use, and Node does not count those as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  app.addHook('preClose', async () => {
    const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    const hangUp = setInterval(hangUpIdle, HANG_UP_EVERY_MS);
    server.once('close', () => {
      clearTimeout(cutOff);
      clearInterval(hangUp);
    });
  });
}
