import { openContext } from './context.js';
import { buildApp } from './http/app.js';
import { startOutbox } from './mail/outbox.js';

const SHUTDOWN_GRACE_MS = 10_000;
const HANG_UP_EVERY_MS = 50;

/** Serves a data folder. `extend(app, context)` may add routes. */
export async function startBackend(settings, { extend, ...options } = {}) {
  const context = await openContext(settings, options);
  let app;

  async function shutDown() {
    // Requests under way may finish. A stalled upload is cut off, and its phone sends it again.
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    const hangUp = setInterval(() => app.server.closeIdleConnections(), HANG_UP_EVERY_MS);
    await app?.close();
    clearInterval(hangUp);
    clearTimeout(cutOff);
    await context.outbox?.stop();
    await context.close();
  }

  try {
    await context.files.sweep();
    app = await buildApp(context, extend);
    const url = await app.listen({ port: settings.port, host: settings.host });
    context.publicUrl ??= url;
    context.outbox = startOutbox(context);
    let stopping;
    return { url, context, stop: () => (stopping ??= shutDown()) };
  } catch (error) {
    await shutDown();
    throw error;
  }
}
