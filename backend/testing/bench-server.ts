import Fastify, { type FastifyInstance } from 'fastify';

import { buildServer } from '../server';

/** The real server on a data folder, or the baseline: one bare route that sends `body`. */
export type BenchServer = { dataDir: string } | { body: string };

function bareServer(body: Buffer): FastifyInstance {
  return Fastify().get('/', (_request, reply) => {
    reply.type('application/json; charset=utf-8').send(body);
  });
}

process.once('disconnect', () => process.exit());
process.once('message', async (wanted: BenchServer) => {
  // The limiter still counts every request, but the whole load comes from one address.
  const app =
    'body' in wanted ? bareServer(Buffer.from(wanted.body)) : await buildServer({ ...wanted, rateLimit: 1e9 });
  process.on('message', () => process.send?.(process.cpuUsage()));
  process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
});
