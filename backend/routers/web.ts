import { existsSync } from 'node:fs';
import path from 'node:path';

import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { handleUnknownRoute } from '../http/errors';

const NOT_THE_APP = /^\/(recipes|media|health|docs)([/?]|$)/;
/** A missing script or font must be a 404, or the browser would keep the page under its name. */
const FILE = /^[^?]*\.\w+(\?|$)/;
const HASHED = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** Serves the Expo web export, and its one page for every route of the app. */
export async function webRouter(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
  if (!existsSync(path.join(webDir, 'index.html'))) throw new Error(`There is no built web app in ${webDir}.`);

  await app.register(files, {
    root: path.resolve(webDir),
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header('cache-control', HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      ['GET', 'HEAD'].includes(request.method) && !NOT_THE_APP.test(request.url) && !FILE.test(request.url);
    return isPage ? reply.sendFile('index.html') : handleUnknownRoute(request, reply);
  });
}
