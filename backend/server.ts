import { availableParallelism } from 'node:os';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { openDatabase, type DatabaseOptions } from './db/database';
import { handleError, handleUnknownRoute } from './http/errors';
import { PAGE_HEADERS, setDataHeaders } from './http/headers';
import { createPainterPool, type Painter } from './media/painter-pool';
import { MediaStore } from './media/store';
import { CatalogReader } from './reading/reader';
import { describeRoutes, docsRouter } from './routers/docs';
import { healthRouter } from './routers/health';
import { mediaRouter } from './routers/media';
import { recipeRouter } from './routers/recipes';
import { webRouter } from './routers/web';

export interface ServerOptions extends DatabaseOptions {
  /** Where clients reach the server. Without it, pictures' addresses take the request's host. */
  publicUrl?: string;
  /** The addresses or ranges of the proxies whose forwarding headers are believed. */
  trustProxy?: string;
  /** Requests a minute from one address. */
  rateLimit?: number;
  /** The web export to serve beside the API. */
  webDir?: string;
  painter?: Painter;
}

/** A carrier puts many phones at one address, and one phone makes a few dozen requests in a busy minute. */
const REQUESTS_A_MINUTE = 6000;
const MAX_PAINTER_THREADS = 4;
const NO_QUOTA_HEADERS = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };

/** The server, ready to listen. Closing it closes its database and its painter. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { dataDir, publicUrl, trustProxy, webDir } = options;
  const app = Fastify({ trustProxy, bodyLimit: 1024, requestTimeout: 30_000, frameworkErrors: handleError });

  const database = await openDatabase(options);
  const painter = options.painter ?? createPainterPool(Math.min(availableParallelism(), MAX_PAINTER_THREADS));
  const reader = new CatalogReader(database);
  const store = new MediaStore(dataDir, database.queries, painter);
  app.addHook('onClose', async () => {
    await painter.close();
    await database.close();
  });

  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(handleError);
  await describeRoutes(app);
  await app.register(cors, { methods: ['GET', 'HEAD'], exposedHeaders: ['etag', 'retry-after'], maxAge: 86_400 });
  await app.register(rateLimit, {
    global: false,
    max: options.rateLimit ?? REQUESTS_A_MINUTE,
    timeWindow: 60_000,
    addHeadersOnExceeding: NO_QUOTA_HEADERS,
  });

  await app.register(async (data) => {
    data.addHook('onRequest', setDataHeaders);
    await data.register(recipeRouter, { reader, publicUrl });
    await data.register(mediaRouter, { store });
    await data.register(healthRouter, { reader });
  });
  await app.register(async (pages) => {
    await pages.register(helmet, PAGE_HEADERS);
    await pages.register(compress, { globalDecompression: false });
    await pages.register(docsRouter);
    if (webDir) await pages.register(webRouter, { webDir });
    else pages.setNotFoundHandler(handleUnknownRoute);
  });
  return app;
}
