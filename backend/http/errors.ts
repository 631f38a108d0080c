import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

export const errorSchema = z
  .object({
    statusCode: z.int(),
    error: z.string(),
    message: z.string(),
    parameters: z.array(z.string()).optional().describe('In a 400, the names of those at fault'),
  })
  .meta({ id: 'Error' });

export function refuse(reply: FastifyReply, statusCode: number, message: string, parameters?: string[]): FastifyReply {
  const body: z.infer<typeof errorSchema> = { statusCode, error: STATUS_CODES[statusCode] ?? '', message, parameters };
  return reply.code(statusCode).header('cache-control', 'no-store').send(body);
}

/** A failure is logged with its route's pattern only: what a cook asks for, and from where, is private. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error.validation) {
    const faults = error.validation.map(({ instancePath, message }) => ({ name: instancePath.slice(1), message }));
    const text = faults.map(({ name, message }) => `${name}: ${message}`).join('; ');
    return refuse(reply, 400, text, [...new Set(faults.map(({ name }) => name))]);
  }
  if (error.statusCode && error.statusCode < 500) return refuse(reply, error.statusCode, error.message);
  console.error(`${request.routeOptions.url} failed: ${error.stack}`);
  return refuse(reply, 500, 'The server failed');
}

export function handleUnknownRoute(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return refuse(reply, 404, 'No such route');
}
