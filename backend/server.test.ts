import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import type { ServerOptions } from './server';
import { readSettings } from './settings';
import { dish, temporaryFolders, writeFiles } from './testing/recipes';
import { onEachDatabase, testServers, type TestServer } from './testing/server';

const newFolder = temporaryFolders();

onEachDatabase((startServer) => {
  async function serve(options: Partial<ServerOptions> = {}): Promise<TestServer> {
    const server = await startServer({ dataDir: newFolder(), ...options });
    await server.publish([dish('soup')]);
    return server;
  }

  test('a bad parameter gets a 400 that names it', async () => {
    const { json } = await serve();
    const cases = {
      '/recipes?cuisine=french': ['cuisine'],
      '/recipes?cuisine=saudi&cuisine=yemeni': ['cuisine'],
      '/recipes?difficulty=easy&maxMinutes=soon': ['difficulty', 'maxMinutes'],
      '/recipes?maxMinutes=1e30': ['maxMinutes'],
      '/recipes?limit=0': ['limit'],
      '/recipes?limit=101': ['limit'],
      '/recipes?view=summary&limit=2001': ['limit'],
      '/recipes?view=short': ['view'],
      '/recipes?cursor=abc': ['cursor'],
      [`/recipes?q=${'a'.repeat(201)}`]: ['q'],
      '/recipes/updated': ['since'],
      '/recipes/updated?since=2024-02-30': ['since'],
      '/recipes/a%00b': ['id'],
    };
    for (const [url, parameters] of Object.entries(cases)) {
      expect([url, await json(url)]).toMatchObject([url, { statusCode: 400, parameters }]);
    }
  });

  test('nothing can be written', async () => {
    const { app } = await serve();
    for (const method of ['POST', 'PUT', 'DELETE'] as const) {
      expect((await app.inject({ method, url: '/recipes/soup' })).statusCode).toBe(404);
    }
  });

  test('an ETag holds until the answer changes', async () => {
    const { app, publish } = await serve();
    const request = {
      url: '/recipes/soup',
      headers: { 'if-none-match': String((await app.inject('/recipes/soup')).headers.etag) },
    };
    await publish([dish('soup'), dish('stew')]);
    expect(await app.inject(request)).toMatchObject({ statusCode: 304, body: '' });
    await publish([dish('soup', { serves: 6 })]);
    expect((await app.inject(request)).json()).toMatchObject({ baseServings: 6 });
  });

  test.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['gzip', 'gzip', gunzipSync],
    ['br;q=0, gzip;q=0.5', 'gzip', gunzipSync],
    ['identity', undefined, (body: Buffer): Buffer => body],
  ])('compresses for "%s"', async (accepted, encoding, expand) => {
    const { app } = await serve();
    const { headers, rawPayload } = await app.inject({ url: '/recipes', headers: { 'accept-encoding': accepted } });
    expect([headers['content-encoding'], headers.vary]).toEqual([encoding, 'accept-encoding']);
    expect(expand(rawPayload).toString()).toBe((await app.inject('/recipes')).body);
  });

  test('any origin may read, and no cache may answer unasked', async () => {
    const { app } = await serve();
    expect((await app.inject({ url: '/recipes', headers: { origin: 'http://localhost:8081' } })).headers).toMatchObject(
      {
        'access-control-allow-origin': '*',
        'cache-control': 'no-cache',
        'x-content-type-options': 'nosniff',
      },
    );
  });

  test("pictures' addresses take the public address, or else a well-formed host", async () => {
    const thumbUrl = async ({ app }: TestServer, host: string): Promise<string | number> => {
      const answer = await app.inject({ url: '/recipes/soup', headers: { host, 'x-forwarded-host': 'other.test' } });
      return answer.json().thumbUrl?.split('/media/')[0] ?? answer.statusCode;
    };
    const open = await serve();
    expect(await thumbUrl(open, 'kitchen.test:4000')).toBe('http://kitchen.test:4000');
    expect(await thumbUrl(open, '[::1]:4000')).toBe('http://[::1]:4000');
    expect(await thumbUrl(open, 'a"b')).toBe(400);
    expect(await thumbUrl(await serve({ publicUrl: 'https://cdn.test/' }), 'kitchen.test')).toBe('https://cdn.test');
  });

  test.each([
    ['a trusted proxy', '127.0.0.1', [200, 200, 429]],
    ['anyone else', undefined, [200, 429, 429]],
  ])('the rate limit and a forwarded address from %s', async (_name, trustProxy, expected) => {
    const { app } = await serve({ rateLimit: 1, trustProxy });
    const statuses: number[] = [];
    for (const client of ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1']) {
      statuses.push((await app.inject({ url: '/recipes', headers: { 'x-forwarded-for': client } })).statusCode);
    }
    expect(statuses).toEqual(expected);
    expect((await app.inject('/health')).json()).toMatchObject({ status: 'ok' });
  });
});

describe('pages', () => {
  const startServer = testServers();

  test('the OpenAPI page describes every route', async () => {
    const { app, json } = await startServer({ dataDir: newFolder() });
    const { paths } = await json<{
      paths: Record<string, { get: { parameters?: { name: string; required?: boolean }[] } }>;
    }>('/docs/json');
    expect(Object.keys(paths)).toEqual([
      '/recipes',
      '/recipes/updated',
      '/recipes/{id}',
      '/media/{size}/{file}',
      '/health',
    ]);
    expect(paths['/recipes/updated']?.get.parameters?.filter(({ required }) => required)).toMatchObject([
      { name: 'since' },
    ]);
    expect((await app.inject('/docs')).body).toContain('swagger-ui');
  });

  test('the web app has its page at every route of its own, and only there', async () => {
    const script = `/_expo/entry-${'0a'.repeat(16)}.js`;
    const folder = writeFiles(newFolder(), {
      'web/index.html': 'page',
      'web/sw.js': 'worker',
      [`web${script}`]: 'app',
      'private.txt': 'no',
    });
    const { app } = await startServer({ dataDir: newFolder(), webDir: `${folder}/web` });

    for (const url of ['/', '/recipe/soup', '/search?q=a.b']) {
      const { statusCode, body, headers } = await app.inject(url);
      expect([url, statusCode, body, headers['cache-control']]).toEqual([url, 200, 'page', 'no-cache']);
      expect(headers['content-security-policy']).toContain("img-src 'self' blob: data:");
      expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    }
    expect((await app.inject('/sw.js')).headers['cache-control']).toBe('no-cache');
    expect((await app.inject(script)).headers['cache-control']).toContain('immutable');
    for (const url of ['/recipes/a/b', '/media/a', '/missing.js', '/..%2Fprivate.txt']) {
      expect(`${url} ${(await app.inject(url)).statusCode}`).toMatch(/ 40[34]$/);
    }
  });
});

test('settings take empty variables as unset, and name a bad one', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    port: 4000,
    dataDir: '.data',
    databaseUrl: undefined,
  });
  expect(() => readSettings({ PORT: 'http' })).toThrow(/^PORT/);
  expect(() => readSettings({ TRUST_PROXY: 'true' })).toThrow(/^TRUST_PROXY/);
});
