import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { FRAMED_POLICY, webAppPolicy } from './policies.js';

const HASHED_NAME = /[.-][0-9a-f]{8,}(@\dx)?\.[\w.]+$/;
const FRAMED_PAGE = /^(?!index\.).*\.html(\.br|\.gz)?$/;

/** Serves the built web app at `/`, and at `/auth`, where the sign-in popup lands. */
export async function serveWebApp(app, { settings }) {
  const appPolicy = webAppPolicy(settings);
  await app.register(fastifyStatic, {
    root: settings.webFolder,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const name = path.basename(file);
      const caching = HASHED_NAME.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache';
      reply.header('cache-control', caching);
      reply.header('content-security-policy', FRAMED_PAGE.test(name) ? FRAMED_POLICY : appPolicy);
    },
  });
  app.get('/auth', (_request, reply) => reply.sendFile('index.html'));
}
