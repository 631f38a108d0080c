import type { AddressInfo, Socket } from 'node:net';
import { setInterval, setTimeout } from 'node:timers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { buildServer, type ServerOptions } from './server';

export interface ListenOptions extends ServerOptions {
  port: number;
  host: string;
}

/** How long requests under way may take once the server is told to stop. Docker kills after 10 s. */
const GRACE_MS = 8000;
const SWEEP_MS = 100;

/** Gives the function that stops the server. Call it before the server listens. */
function prepareStop(app: FastifyInstance): () => void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  // Node takes a connection for idle, and cuts it, while a slow client is still reading the end of its answer.
  const isSending = (): boolean => [...sockets].some(({ writableLength }) => writableLength > 0);
  app.addHook('preClose', async () => {
    while (isSending()) await sleep(SWEEP_MS);
  });

  return () => {
    // A kept-alive connection that was busy at the signal would otherwise hold the server open after its answer.
    setInterval(() => isSending() || app.server.closeIdleConnections(), SWEEP_MS).unref();
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    app.close().catch(exitWith);
  };
}

export function exitWith(error: NodeJS.ErrnoException): never {
  const hint = error.code === 'EADDRINUSE' ? '\nSet PORT to a free port.' : '';
  console.error((error.message || error.code) + hint);
  process.exit(1);
}

/** Runs the server until SIGINT or SIGTERM. */
export async function listen({ port, host, ...options }: ListenOptions): Promise<void> {
  const app = await buildServer(options);
  const stop = prepareStop(app);
  await app.listen({ port, host });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);

  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.replace(/.*:.*/, '[$&]');
  const address = `http://${name}:${(app.server.address() as AddressInfo).port}`;
  console.log(`${options.webDir ? 'The app' : 'The API'} is at ${address} (API reference: ${address}/docs)`);
}
