import sharp from 'sharp';

import { recipePageSchema, recipeSchema, summaryPageSchema, type ChangePage, type Recipe } from '@core/recipe/schema';

import { dish, temporaryFolders, writeFiles } from '../testing/recipes';
import { onEachDatabase, type TestServer } from '../testing/server';

type Listing = ChangePage<Recipe>;

const newFolder = temporaryFolders();
const EVER = '/recipes/updated?since=2000-01-01';

const a = dish('a', { title: 'مندي الدجاج', aliases: ['Chicken Mandi'] });
const b = dish('b', { title: 'مندي', minutes: { prep: 40, cook: 25 } }, 'saudi');
const c = dish('c', { minutes: { prep: 10, cook: 25, wait: 60 } });
const d = dish('d', {}, 'saudi');

function idsOf({ items }: Listing): string[] {
  return items.map(({ id }) => id);
}

onEachDatabase((startServer) => {
  async function published(): Promise<TestServer & { asOf: string }> {
    const server = await startServer({ dataDir: newFolder() });
    return { ...server, asOf: (await server.publish([a, b, c, d])).asOf };
  }

  test("answers in the app's shapes, with absolute picture addresses", async () => {
    const { json, asOf } = await published();
    const recipe = recipeSchema.parse(await json('/recipes/a'));
    expect(recipe).toMatchObject({ title: 'مندي الدجاج', updatedAt: asOf, ingredients: a.recipe.ingredients });
    expect(recipe.imageUrl).toMatch(/^http:\/\/localhost:80\/media\/full\/a\.\w+\.webp$/);
    expect(recipePageSchema.parse(await json('/recipes?limit=1'))).toMatchObject({ items: [recipe], asOf });
    expect(summaryPageSchema.parse(await json('/recipes?view=summary&limit=2000')).items[0]).toMatchObject({
      totalMinutes: 35,
      thumbUrl: recipe.thumbUrl,
    });
  });

  test('filters and searches, page by page', async () => {
    const { json } = await published();
    const cases: Record<string, string[]> = {
      'cuisine=&difficulty=&maxMinutes=&q=&view=': ['a', 'b', 'c', 'd'],
      'cuisine=saudi': ['b', 'd'],
      'difficulty=intermediate': ['b'],
      'maxMinutes=65': ['a', 'b', 'd'],
      'maxMinutes=0': [],
      'q=mandi': ['a'],
      [`q=${encodeURIComponent('مندي')}`]: ['b', 'a'],
      [`q=${encodeURIComponent('مندي')}&cuisine=yemeni`]: ['a'],
      'q=zzzzzz': [],
    };
    for (const [query, expected] of Object.entries(cases)) {
      const ids: string[] = [];
      for (let cursor: string | null = ''; cursor !== null;) {
        const page: Listing = await json(`/recipes?${query}&limit=1&cursor=${cursor}`);
        ids.push(...idsOf(page));
        cursor = page.nextCursor;
      }
      expect({ query, ids }).toEqual({ query, ids: expected });
    }
  });

  test('a publish moves only what changed, and no remembered answer outlives it', async () => {
    const { app, json, publish, asOf } = await published();
    const changes = `/recipes/updated?since=${asOf}`;
    expect(await json(changes)).toMatchObject({ items: [], deletedIds: [], asOf });
    for (const url of ['/recipes/a', '/recipes/b', '/recipes/e', '/recipes?q=saltah']) await json(url);

    const corrected = dish('a', { steps: [{ do: 'نخلط.', add: ['tahini 2 tbsp'] }] });
    const report = await publish([corrected, c, d, dish('e', { aliases: ['Saltah'] })]);

    expect(report).toMatchObject({ added: 1, changed: 1, deleted: 1, unchanged: 2 });
    expect(await json('/recipes/a')).toMatchObject({ allergens: ['sesame'], updatedAt: report.asOf });
    expect((await app.inject('/recipes/b')).statusCode).toBe(404);
    expect(await json('/recipes/c')).toMatchObject({ updatedAt: asOf });
    expect(await json('/recipes/e')).toMatchObject({ id: 'e' });
    expect(idsOf(await json('/recipes?q=saltah'))).toEqual(['e']);
    expect(await json(changes)).toMatchObject({
      items: [{ id: 'a' }, { id: 'e' }],
      deletedIds: ['b'],
      asOf: report.asOf,
    });
  });

  test('a publish with a deletion between two pages reaches the next refresh', async () => {
    const { json, publish, asOf } = await published();
    const first = await json<Listing>('/recipes?view=summary&limit=2');
    await publish([dish('b', { title: 'مظبي' }), c, d]);
    const second = await json<Listing>(`/recipes?view=summary&limit=2&cursor=${first.nextCursor}`);

    expect([idsOf(first), idsOf(second)]).toEqual([
      ['a', 'b'],
      ['c', 'd'],
    ]);
    expect(second).toMatchObject({ asOf, nextCursor: null, catalogId: first.catalogId });
    expect(await json(`/recipes/updated?view=summary&since=${second.asOf}`)).toMatchObject({
      items: [{ id: 'b', title: 'مظبي' }],
      deletedIds: ['a'],
    });
  });

  test('an id that comes back between two pages is not also reported as deleted', async () => {
    const { json, publish } = await published();
    await publish([b, c]);
    const first = await json<Listing>(`${EVER}&limit=1`);
    await publish([b, c, d]);
    const second = await json<Listing>(`${EVER}&cursor=${first.nextCursor}`);
    expect([first.deletedIds, second.deletedIds, idsOf(second)]).toEqual([['a'], [], ['c', 'd']]);
  });

  test('stamps rise when the clock goes back, and stand when nothing changed', async () => {
    const { publish, asOf } = await published();
    expect((await publish([a, b, c, d])).asOf).toBe(asOf);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(asOf) - 60_000);
    const report = await publish([a]).finally(() => clock.mockRestore());
    expect(Date.parse(report.asOf)).toBe(Date.parse(asOf) + 1);
  });

  test('a publish that fails halfway changes nothing', async () => {
    const { json, publish, asOf } = await published();
    const photo = `${writeFiles(newFolder(), { 'e.jpg': 'not a picture' })}/e.jpg`;
    await expect(publish([dish('a'), { ...dish('e'), photo }])).rejects.toThrow('e.jpg: cannot be read');
    expect(await json(`/recipes/updated?since=${asOf}`)).toMatchObject({ items: [], deletedIds: [], asOf });
  });

  test('a photo takes the place of the painting, cropped and without its metadata', async () => {
    const { app, json, publish } = await published();
    const jpeg = await sharp({ create: { width: 300, height: 300, channels: 3, background: 'red' } })
      .withExif({ IFD0: { Artist: 'Salma' } })
      .jpeg()
      .toBuffer();
    await publish([{ ...dish('a', { credit: 'سلمى' }), photo: `${writeFiles(newFolder(), { 'a.jpg': jpeg })}/a.jpg` }]);

    const recipe = await json<Recipe>('/recipes/a');
    expect(recipe).toMatchObject({ imageKind: 'photo', imageCredit: 'سلمى' });
    const { width, height, format, exif } = await sharp((await app.inject(recipe.imageUrl!)).rawPayload).metadata();
    expect([width, height, format, exif]).toEqual([1200, 900, 'webp', undefined]);
  });
});
