import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { Client } from 'pg';
import sharp from 'sharp';

import type { Recipe } from '@core/recipe/schema';

import { describePostgres, startPostgres, type Postgres } from './testing/postgres';
import { runCatalog, serverProcesses } from './testing/processes';
import { recipeYaml, temporaryFolders, writeFiles } from './testing/recipes';

const newFolder = temporaryFolders();
const startServer = serverProcesses();

function newCatalog(): string {
  return writeFiles(newFolder(), {
    'recipes/yemeni/soup.yaml': recipeYaml(),
  });
}

test('a first start publishes the sound recipes, paints on request, logs no request and stops cleanly', async () => {
  const CATALOG_DIR = writeFiles(newCatalog(), { 'recipes/yemeni/draft.yaml': 'title: [' });
  const server = await startServer({ CATALOG_DIR, DATA_DIR: newFolder() });
  const startup = server.output();
  expect(startup).toContain('draft.yaml');

  const recipe = (await (await fetch(`${server.url}/recipes/soup`)).json()) as Recipe;
  const picture = await (await fetch(recipe.thumbUrl!)).arrayBuffer();
  expect(await sharp(Buffer.from(picture)).metadata()).toMatchObject({ width: 480, height: 360 });
  await fetch(`${server.url}/recipes?q=private&limit=0`);

  expect(await server.stop()).toBe(0);
  expect(server.output()).toBe(startup);
});

describe('at a shutdown', () => {
  async function serving() {
    const DATA_DIR = newFolder();
    const server = await startServer({ CATALOG_DIR: newCatalog(), DATA_DIR });
    const { imageUrl } = (await (await fetch(`${server.url}/recipes/soup`)).json()) as Recipe;
    return { ...server, DATA_DIR, picture: new URL(imageUrl!) };
  }

  test('a picture that is being painted still arrives whole', async () => {
    const { picture, stop } = await serving();
    // The server's "100 Continue" tells that it has taken the request.
    const request = get(picture, { headers: { expect: '100-continue' } });
    await once(request, 'continue');
    const stopped = stop();

    const [answer] = await once(request, 'response');
    expect(answer.statusCode).toBe(200);
    expect(
      (
        await sharp(await buffer(answer))
          .raw()
          .toBuffer({ resolveWithObject: true })
      ).info,
    ).toMatchObject({ width: 1200, height: 900 });
    expect(await stopped).toBe(0);
  });

  test('an answer that a slow phone is still reading arrives whole', async () => {
    const { url, picture, DATA_DIR, stop } = await serving();
    // More than the system's buffers take, as any long answer is on a slow link.
    const stored = Buffer.alloc(32_000_000, 'picture');
    writeFiles(DATA_DIR, { [picture.pathname]: stored });
    const [answer] = await once(get(picture), 'response');
    const stopped = stop();
    const isServing = () =>
      fetch(`${url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    while (await isServing());

    expect((await buffer(answer)).equals(stored)).toBe(true);
    expect(await stopped).toBe(0);
  });
});

describePostgres('two servers on one PostgreSQL', () => {
  let postgres: Postgres;
  beforeAll(() => {
    postgres = startPostgres();
  });
  afterAll(() => postgres.stop());

  test('start together, answer alike across a publish, and outlive lost connections', async () => {
    const shared = {
      CATALOG_DIR: newCatalog(),
      DATABASE_URL: await postgres.createDatabase(),
      PUBLIC_URL: 'https://cdn.test',
    };
    const servers = await Promise.all([1, 2].map(() => startServer({ ...shared, DATA_DIR: newFolder() })));
    const ask = (): Promise<string[]> =>
      Promise.all(
        servers.map(async ({ url }) => {
          const answer = await fetch(`${url}/recipes`);
          return `${answer.headers.get('etag')} ${await answer.text()}`;
        }),
      );

    const before = await ask();
    expect(before[0]).toContain('"baseServings":4');
    expect(before[1]).toBe(before[0]);

    const client = new Client(shared.DATABASE_URL);
    await client.connect();
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
    await client.end();

    writeFiles(shared.CATALOG_DIR, { 'recipes/yemeni/soup.yaml': recipeYaml({ serves: 6 }) });
    expect(runCatalog(['publish', '--no-paint'], { ...shared, DATA_DIR: newFolder() }).stdout).toContain('1 changed');
    const after = await ask();
    expect(after[0]).toContain('"baseServings":6');
    expect(after[1]).toBe(after[0]);
  });
});
