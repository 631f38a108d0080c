import { summarise } from '@core/recipe/summary';
import type { RecipeApi } from '@core/sync/api';
import { PICTURE } from '@/testing/http-transport';
import type { Fault } from '@/testing/memory-api';
import { finished, NOON, server } from '@/testing/phone';
import { BAKLAVA, HUMMUS, MANDI, RECIPES, withAllergen } from '@/testing/samples';

import { fetchPicture } from './http';
import { recipeApi } from './recipe-api';

const FAULTS: Fault[] = ['unreachable', 'hang', 500, 'broken-json', 'cut-off'];

describe.each<[string, () => RecipeApi]>([
  ['in-memory', () => server.catalogue],
  ['HTTP', () => recipeApi],
])('the contract of RecipeApi, %s version', (_, api) => {
  test('lists every summary once, page by page', async () => {
    server.catalogue.pageSize = 4;
    const first = await finished(api().list(null));
    const second = await finished(api().list(first.nextCursor));
    expect([...first.items, ...second.items]).toEqual(RECIPES.map(summarise));
    expect(second).toMatchObject({ nextCursor: null, asOf: first.asOf, catalogId: first.catalogId });
  });

  test('tells only what changed or was deleted after a stamp', async () => {
    const { asOf } = await finished(api().list(null));
    server.catalogue.publish([withAllergen(HUMMUS, 'eggs')], [BAKLAVA.id]);
    const changes = await finished(api().updatedSince(asOf, null));
    expect(changes).toMatchObject({
      items: [{ id: HUMMUS.id, allergens: ['eggs', 'sesame'] }],
      deletedIds: ['baklava'],
    });
    expect(await finished(api().updatedSince(changes.asOf, null))).toMatchObject({ items: [], deletedIds: [] });
  });

  test('gives a whole recipe, and null for one that is not there', async () => {
    expect(await finished(api().get(MANDI.id))).toEqual(MANDI);
    expect(await finished(api().get('no-such-dish'))).toBeNull();
  });

  test('passes on an allergen that this release does not know', async () => {
    server.catalogue.publish([withAllergen(HUMMUS, 'lupin')]);
    expect((await finished(api().get(HUMMUS.id)))?.allergens).toContain('lupin');
    expect((await finished(api().list(null))).items.flatMap(({ allergens }) => allergens)).toContain('lupin');
  });

  test('waits 10 seconds for an answer, and no longer', async () => {
    server.catalogue.delayMs = 9_999;
    expect(await finished(api().get(MANDI.id))).toEqual(MANDI);
    server.catalogue.delayMs = 10_001;
    await expect(finished(api().get(MANDI.id))).rejects.toThrow(/timed out|timeout/);
  });

  test.each(FAULTS)('rejects on %s, which is never taken for "no such recipe" or "no change"', async (fault) => {
    server.catalogue.fault = fault;
    const calls = [api().list(null), api().updatedSince(MANDI.updatedAt, null), api().get(MANDI.id)];
    const outcomes = await finished(Promise.allSettled(calls));
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  });
});

describe('over HTTP', () => {
  const sentAt = () => server.requests.map(({ at }) => at - NOON);

  test.each([...FAULTS, 429, 503])('%s is tried twice more, each time after a longer wait', async (fault) => {
    server.faultFor = () => fault;
    await expect(finished(recipeApi.get(MANDI.id))).rejects.toThrow();
    const [first = 0, second = 0, third = 0, ...more] = sentAt();
    expect(more).toEqual([]);
    expect(second - first).toBeGreaterThan(fault === 'hang' ? 10_100 : 100);
    expect(third - second).toBeGreaterThan(second - first);
  });

  test('a request that works on its last try succeeds', async () => {
    server.faultFor = () => (server.requests.length < 3 ? 500 : null);
    expect(await finished(recipeApi.get(MANDI.id))).toEqual(MANDI);
  });

  test.each([400, 404])('a %i for the list is an error, and is not tried again', async (status) => {
    server.faultFor = () => status;
    await expect(finished(recipeApi.list(null))).rejects.toThrow(String(status));
    expect(server.requests).toHaveLength(1);
  });

  test.each(['../health', 'a/b', 'a?q=b', ''])('the id "%s" makes no request', async (id) => {
    expect(await finished(recipeApi.get(id))).toBeNull();
    expect(server.requests).toEqual([]);
  });

  test('sends no cookies, which would tell one phone from another', async () => {
    await finished(recipeApi.list(null));
    expect(server.requests).toMatchObject([{ method: 'GET', withCredentials: false }]);
  });

  test('a picture comes from our own backend, whatever host its record names', async () => {
    expect(Buffer.from(await finished(fetchPicture('https://old.example/media/full/a.webp')))).toEqual(PICTURE);
    expect(server.requests.map(({ url }) => url.href)).toEqual(['http://localhost:4000/media/full/a.webp']);
  });
});
