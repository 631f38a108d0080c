import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { errorSchema, refuse } from '../http/errors';
import type { CatalogReader } from '../reading/reader';

const schema = {
  summary: 'Whether the server can read its database, and which publish it serves',
  response: { 200: z.object({ status: z.literal('ok'), asOf: z.string(), catalogId: z.string() }), 503: errorSchema },
};

export async function healthRouter(app: FastifyInstance, { reader }: { reader: CatalogReader }): Promise<void> {
  app.get('/health', { schema }, async (_request, reply) => {
    const stamp = await reader.latestStamp().catch(() => undefined);
    if (!stamp) return refuse(reply, 503, 'The database does not answer');
    return reply.header('cache-control', 'no-store').send({ status: 'ok', ...stamp });
  });
}
