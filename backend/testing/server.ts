import type { FastifyInstance } from 'fastify';

import { openDatabase } from '../db/database';
import { publish, type PublishReport } from '../publish/publish';
import type { Publishable } from '../publish/rows';
import { buildServer, type ServerOptions } from '../server';
import { describePostgres, startPostgres, type Postgres } from './postgres';

/** Fastify's parts require two ES modules, which Node can do and Jest cannot. These are the real ones. */
function mockWithNodesOwn(name: string): unknown {
  return process.getBuiltinModule('module').createRequire(__filename)(name);
}
jest.mock('content-disposition', () => mockWithNodesOwn('content-disposition'));
jest.mock('cookie', () => mockWithNodesOwn('cookie'));

export interface TestServer {
  app: FastifyInstance;
  /** Publishes over a connection of its own, as the editor's tool does. */
  publish: (recipes: Publishable[]) => Promise<PublishReport>;
  json: <Body>(url: string) => Promise<Body>;
}

export type StartServer = (options: ServerOptions) => Promise<TestServer>;

/** Call in a `describe` or at the top of a file. Gives a starter of servers, which are closed after each test. */
export function testServers(): StartServer {
  const closers: (() => Promise<void>)[] = [];
  afterEach(() => Promise.all(closers.splice(0).map((close) => close())));

  return async (options) => {
    const app = await buildServer(options);
    const database = await openDatabase(options);
    closers.push(() => app.close(), database.close);
    return {
      app,
      publish: (recipes) => publish(database, recipes),
      json: async (url) => (await app.inject(url)).json(),
    };
  };
}

/** Defines the same tests on SQLite and on PostgreSQL. Each server that they start has an empty database of its own. */
export function onEachDatabase(defineTests: (startServer: StartServer) => void): void {
  describe('on SQLite', () => defineTests(testServers()));

  describePostgres('on PostgreSQL', () => {
    let postgres: Postgres;
    beforeAll(() => {
      postgres = startPostgres();
    });
    afterAll(() => postgres.stop());
    const startServer = testServers();
    defineTests(async (options) => startServer({ ...options, databaseUrl: await postgres.createDatabase() }));
  });
}
