import fc from 'fast-check';

import { recipePageSchema, summaryPageSchema, type Page, type Summary } from '@core/recipe/schema';
import { LEVELS } from '@core/recipe/vocabulary';

import { dish, temporaryFolders } from '../testing/recipes';
import { onEachDatabase } from '../testing/server';
import { decodeCursor, encodeCursor } from './cursor';

const newFolder = temporaryFolders();

const DISHES = [dish('a'), dish('b', { minutes: { prep: 40, cook: 25 } }, 'saudi'), dish('c', {}, 'saudi'), dish('d')];
const IDS = DISHES.map(({ recipe }) => recipe.id);

const junk = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', 'a\0', "'", '%', '-1', '1.5', '1e30', 'NaN', '2147483648', '__proto__', 'a'.repeat(400)),
);
const orJunk = (sound: fc.Arbitrary<unknown>) => fc.oneof({ arbitrary: sound.map(String), weight: 5 }, junk);

const cursors = fc.record(
  {
    catalogId: fc.uuid(),
    asOf: fc.date({ min: new Date(0), max: new Date('9999'), noInvalidDate: true }).map((date) => date.toISOString()),
    afterId: fc.constantFrom(...IDS, 'bb', 'deleted'),
    seen: fc.nat(999_999_999),
  },
  { noNullPrototype: true },
);
const forged = fc
  .tuple(cursors, fc.constantFrom('catalogId', 'asOf', 'afterId', 'seen'), junk)
  .map(([cursor, field, value]) => encodeCursor({ ...cursor, [field]: value }));
const paging = {
  cursor: orJunk(fc.oneof(cursors.map(encodeCursor), forged)),
  view: orJunk(fc.constantFrom('full', 'summary')),
  limit: orJunk(fc.constantFrom(1, 2, 3, 100, 2000)),
};

test('a cursor reads back as it was written', () => {
  fc.assert(
    fc.property(cursors, (cursor) => {
      expect(decodeCursor(encodeCursor(cursor))).toEqual(cursor);
    }),
    { seed: 1 },
  );
});

onEachDatabase((startServer) => {
  /** Gives an asker that returns a well-formed page, or nothing after a 400 that names only what was sent. */
  async function published() {
    const { app, publish } = await startServer({ dataDir: newFolder() });
    const { asOf } = await publish(DISHES);
    const ask = async (path: string, query: Record<string, string>) => {
      const answer = await app.inject(`${path}?${new URLSearchParams(query)}`);
      if (answer.statusCode === 200) {
        const schema = query.view === 'summary' ? summaryPageSchema : recipePageSchema;
        return (schema.parse(answer.json()) as Page<Pick<Summary, 'id'>>).items.map(({ id }) => id);
      }
      expect(answer.statusCode).toBe(400);
      expect(Object.keys(query)).toEqual(expect.arrayContaining(answer.json().parameters));
      return undefined;
    };
    return { ask, asOf };
  }

  const pageOf = (ids: string[], { cursor = '', limit }: Record<string, string>) =>
    ids.filter((id) => id > (decodeCursor(cursor)?.afterId ?? '')).slice(0, Number(limit || 20));

  test('any query gets the page that it asks for, or a 400', async () => {
    const { ask } = await published();
    const filters = {
      cuisine: orJunk(fc.constantFrom('saudi', 'yemeni', 'other')),
      difficulty: orJunk(fc.constantFrom(...LEVELS)),
      q: fc.oneof(fc.constantFrom('حساء', 'soup بدون'), junk),
      maxMinutes: orJunk(fc.nat(100)),
    };
    let found = 0;
    const property = fc.asyncProperty(fc.record({ ...filters, ...paging }, { requiredKeys: [] }), async (query) => {
      const ids = await ask('/recipes', query);
      if (!ids) return;
      const fitting = DISHES.map(({ recipe }) => recipe)
        .filter(({ cuisine }) => cuisine === (query.cuisine || cuisine))
        .filter(({ difficulty }) => difficulty === (query.difficulty || difficulty))
        .filter(({ prepMinutes, cookMinutes }) => prepMinutes + cookMinutes <= Number(query.maxMinutes || Infinity))
        .map(({ id }) => id);
      if (query.q?.trim()) expect(fitting).toEqual(expect.arrayContaining(ids));
      else expect(ids).toEqual(pageOf(fitting, query));
      found += ids.length;
    });
    await fc.assert(property, { seed: 2, numRuns: 500 });
    expect(found).toBeGreaterThan(0);
  });

  test('any time gets what changed after it, or a 400', async () => {
    const { ask, asOf } = await published();
    const times = fc.tuple(
      fc.constantFrom('0000-01-01', '2024-02-29', '2023-02-29', '2999-06-15', '9999-12-31'),
      fc.constantFrom('T00:00:00', 'T23:59:59.9999', 'T24:00:00', 'T23:59:60'),
      fc.constantFrom('Z', '+03:00', '+23:59', '-23:59', '+99:00'),
    );
    const since = orJunk(times.map((parts) => parts.join('')));
    let found = 0;
    const property = fc.asyncProperty(fc.record({ since, ...paging }, { requiredKeys: ['since'] }), async (query) => {
      const ids = await ask('/recipes/updated', query);
      if (!ids) return;
      expect(ids).toEqual(pageOf(Date.parse(asOf) > Date.parse(query.since) ? IDS : [], query));
      found += ids.length;
    });
    await fc.assert(property, { seed: 3, numRuns: 500, examples: [[{ since: '9999-12-31T23:00:00-03:00' }]] });
    expect(found).toBeGreaterThan(0);
  });
});
