import { setTimeout as sleep } from 'node:timers/promises';

import type { Page, Recipe } from '@core/recipe/schema';

import type { Painter } from '../media/painter-pool';
import { dish, temporaryFolders } from '../testing/recipes';
import { onEachDatabase, type TestServer } from '../testing/server';

const newFolder = temporaryFolders();

const paint = jest.fn<ReturnType<Painter['paint']>, Parameters<Painter['paint']>>();
const painter: Painter = { threads: 1, paint, close: async () => undefined };

beforeEach(() => {
  paint.mockReset().mockImplementation(async ({ brief, size }) => Buffer.from(`${size} ${brief.recipeId}`));
});

onEachDatabase((startServer) => {
  async function gallery(count: number, rateLimit?: number): Promise<TestServer & { urls: string[] }> {
    const server = await startServer({ dataDir: newFolder(), painter, rateLimit });
    await server.publish(Array.from({ length: count }, (_, n) => dish(`dish-${n}`)));
    const { items } = await server.json<Page<Recipe>>('/recipes?limit=100');
    return { ...server, urls: items.map(({ thumbUrl }) => thumbUrl!) };
  }

  test('a picture is painted on request, once, and may be kept for ever', async () => {
    const { app, urls } = await gallery(1);
    const url = urls[0]!;
    const answers = [...(await Promise.all([app.inject(url), app.inject(url)])), await app.inject(url)];

    expect(answers.map(({ body }) => body)).toEqual(Array(3).fill('card dish-0'));
    expect(paint).toHaveBeenCalledTimes(1);
    expect(answers[2]?.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  test('the address moves with the picture, and not with the words', async () => {
    const { json, publish, urls } = await gallery(1);
    await publish([dish('dish-0', { about: 'وصف آخر.' })]);
    expect((await json<Recipe>('/recipes/dish-0')).thumbUrl).toBe(urls[0]);
    await publish([dish('dish-0', { picture: 'soup red' })]);
    expect((await json<Recipe>('/recipes/dish-0')).thumbUrl).not.toBe(urls[0]);
  });

  test('a full queue answers 503 while the API keeps answering, and takes the picture later', async () => {
    const { app, urls } = await gallery(13);
    let finish = (_picture: Buffer): void => undefined;
    paint.mockReturnValue(new Promise((resolve) => (finish = resolve)));
    const waiting = Promise.all(urls.slice(1).map((url) => app.inject(url)));
    while (paint.mock.calls.length < 12) await sleep(5);

    const refused = await app.inject(urls[0]!);
    expect([refused.statusCode, refused.headers['retry-after'], refused.headers['cache-control']]).toEqual([
      503,
      '2',
      'no-store',
    ]);
    expect((await app.inject('/recipes/dish-0')).statusCode).toBe(200);

    finish(Buffer.from('picture'));
    await waiting;
    expect((await app.inject(urls[0]!)).statusCode).toBe(200);
  });

  test('a painting that fails is logged without the request, and is tried again', async () => {
    const { app, urls } = await gallery(1);
    const log = jest.spyOn(console, 'error').mockImplementation();
    paint.mockRejectedValueOnce(new Error('out of paint'));

    expect((await app.inject(urls[0]!)).json()).toMatchObject({ statusCode: 500, message: 'The server failed' });
    expect(log.mock.calls).toEqual([[expect.stringMatching(/^\/media\/:size\/:file failed: Error: out of paint/)]]);
    log.mockRestore();
    expect((await app.inject(urls[0]!)).statusCode).toBe(200);
  });

  test('the rate limit counts pictures to be painted, and leaves stored ones alone', async () => {
    const { app, urls } = await gallery(3, 1);
    const statuses: number[] = [];
    for (const n of [0, 0, 0, 1, 0]) statuses.push((await app.inject(urls[n]!)).statusCode);
    expect(statuses).toEqual([200, 200, 200, 429, 200]);
  });

  test('twenty phones at one address start, shop for a week and scroll fast, and the default limit refuses none', async () => {
    const { app, json, urls } = await gallery(100);
    for (const url of urls) await app.inject(url);
    const { items, asOf } = await json<Page<Recipe>>('/recipes?limit=21');
    const start = ['/recipes?view=summary&limit=2000', `/recipes/updated?view=summary&limit=2000&since=${asOf}`];
    const week = items.map(({ id }) => `/recipes/${id}`);
    // Together the phones ask for more pictures than the limit, so counting them would show.
    const scroll = [...urls, ...urls, ...urls, ...urls];

    const statuses = new Set<number>();
    const phone = async () => {
      for (const url of [...start, ...scroll, ...week])
        statuses.add((await app.inject({ url, remoteAddress: '192.0.2.1' })).statusCode);
    };
    await Promise.all(Array.from({ length: 20 }, phone));
    expect([...statuses]).toEqual([200]);
  });

  test.each([
    ['/media/card/dish-0.00000.webp', 404],
    ['/media/card/other.00000.webp', 404],
    ['/media/huge/dish-0.00000.webp', 400],
    ['/media/card/..%2F..%2Fcatalog.db', 400],
    ['/media/card/dish-0.00000.webp%00', 400],
  ])('%s is a %d', async (url, status) => {
    const { app } = await gallery(1);
    expect((await app.inject(url)).statusCode).toBe(status);
    expect(paint).not.toHaveBeenCalled();
  });
});
