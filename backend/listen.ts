import type { AddressInfo } from 'node:net';
import { setInterval, setTimeout } from 'node:timers';

import type { FastifyInstance } from 'fastify';

import { buildServer, type ServerOptions } from './server';

export interface ListenOptions extends ServerOptions {
  port: number;
  host: string;
}

/** How long requests under way may take once the server is told to stop. Docker kills after 10 s. */
const GRACE_MS = 8000;
const SWEEP_MS = 100;

function stop(app: FastifyInstance): void {
  // A kept-alive connection that was busy at the signal would otherwise hold the server open after its answer.
  setInterval(() => app.server.closeIdleConnections(), SWEEP_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  app.close().catch(exitWith);
}

export function exitWith(error: NodeJS.ErrnoException): never {
  const hint = error.code === 'EADDRINUSE' ? '\nSet PORT to a free port.' : '';
  console.error((error.message || error.code) + hint);
  process.exit(1);
}

/** Runs the server until SIGINT or SIGTERM. */
export async function listen({ port, host, ...options }: ListenOptions): Promise<void> {
  const app = await buildServer(options);
  await app.listen({ port, host });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop(app));

  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.replace(/.*:.*/, '[$&]');
  const address = `http://${name}:${(app.server.address() as AddressInfo).port}`;
  console.log(`${options.webDir ? 'The app' : 'The API'} is at ${address} (API reference: ${address}/docs)`);
}
