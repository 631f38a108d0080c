import { fitIngredients } from '@core/allergens/fit';
import { admit, judge } from '@core/allergens/verdict';
import { summarise } from '@core/recipe/summary';
import { itemFacts, recipePurchases } from '@core/shopping/list';
import type { Snapshot } from '@core/sync/snapshot';
import type { Fault } from '@/testing/memory-api';
import { disk, files, finished, server } from '@/testing/phone';
import { BAKLAVA, FATTOUSH, HUMMUS, MANDI, RECIPES, SOUP, withAllergen } from '@/testing/samples';
import { killAtEveryWrite, startStore, type Store } from '@/testing/store';

const byId = (snapshot?: Snapshot) => [...(snapshot?.summaries ?? [])].sort((a, b) => (a.id < b.id ? -1 : 1));
const published = () => server.catalogue.all().map(summarise);
const library = (store: Store) => store.libraryOf(store.snapshot(), store.saved().recipes, store.saved().downloads);

function onceBetweenPages(event: () => void) {
  server.catalogue.pageSize = 2;
  server.catalogue.betweenPages = () => {
    server.catalogue.betweenPages = () => {};
    event();
  };
}

let store: Store;
beforeEach(async () => {
  store = await startStore();
});

describe('syncing', () => {
  test('the summaries are there after a restart, before any request', async () => {
    await store.sync();
    server.requests = [];
    expect(byId((await startStore()).snapshot())).toEqual(RECIPES.map(summarise));
    expect(server.requests).toEqual([]);
  });

  test('a refresh with no change makes one request and writes nothing', async () => {
    await store.sync();
    server.requests = [];
    disk.writes = 0;
    await store.sync();
    expect(server.requests.map(({ url }) => url.pathname)).toEqual(['/recipes/updated']);
    expect(disk.writes).toBe(0);
  });

  test('a publish and a deletion between two pages of the first sync both arrive', async () => {
    onceBetweenPages(() => server.catalogue.publish([withAllergen(MANDI, 'soy')], [BAKLAVA.id, SOUP.id]));
    expect(byId(await store.sync())).toEqual(published());
    expect(published()).toHaveLength(RECIPES.length - 2);
  });

  test('those between two pages of a refresh arrive at the next', async () => {
    await store.sync();
    server.catalogue.publish(RECIPES);
    onceBetweenPages(() => server.catalogue.publish([withAllergen(MANDI, 'soy')], [BAKLAVA.id]));
    expect(byId(await store.sync())).not.toEqual(published());
    expect(byId(await (await startStore()).sync())).toEqual(published());
  });

  test('another catalogue replaces the saved one whole', async () => {
    await store.sync();
    Object.assign(server.catalogue, { catalogId: 'second-catalogue', all: () => [HUMMUS] });
    expect(await store.sync()).toMatchObject({ catalogId: 'second-catalogue', summaries: [summarise(HUMMUS)] });
  });

  test.each<Fault | number>(['unreachable', 'hang', 500, 404, 'broken-json', 'cut-off'])(
    '%s on a later page spoils neither the list nor its file, and nothing is missed afterwards',
    async (fault) => {
      const before = await store.sync();
      server.catalogue.publish(RECIPES.map((recipe) => withAllergen(recipe, 'fish')));
      server.catalogue.pageSize = 2;
      server.faultFor = (url) => (url.searchParams.has('cursor') ? fault : null);
      await expect(store.sync()).rejects.toThrow();
      expect(store.snapshot()).toEqual(before);

      store = await startStore();
      expect(store.snapshot()).toEqual(before);
      server.faultFor = () => null;
      expect(byId(await store.sync())).toEqual(published());
    },
  );
});

describe('the file of summaries', () => {
  test('is the old one or the new one after a kill at any write', async () => {
    const before = await store.sync();
    server.catalogue.publish([], [BAKLAVA.id]);
    const found = await killAtEveryWrite(
      ({ queryClient, catalogueQuery }) => queryClient.fetchQuery(catalogueQuery),
      ({ snapshot }) => byId(snapshot()),
    );
    expect(found).toEqual([byId(before), published(), published()]);
  });

  test('takes no more room when the disk is full, and is written once there is room', async () => {
    await store.sync();
    const names = files.names();
    server.catalogue.publish([], [BAKLAVA.id]);
    disk.full = true;
    expect(byId(await store.sync())).toEqual(published());
    expect(files.names()).toEqual(names);

    disk.full = false;
    await store.sync();
    expect(byId((await startStore()).snapshot())).toEqual(published());
  });

  test('never puts older summaries in the place of those in memory', async () => {
    await store.sync();
    server.catalogue.publish([withAllergen(HUMMUS, 'eggs')]);
    disk.full = true;
    await store.sync();
    await store.loadCatalogue();
    expect(byId(store.snapshot())).toEqual(published());
  });

  test.each([
    ['cut off', (text: string) => text.slice(0, 500)],
    ['without allergens', (text: string) => text.replace(JSON.stringify(SOUP.allergens), 'null')],
    ['without a title', (text: string) => text.replace(SOUP.title, '')],
    ['stamped with no date', (text: string) => text.replace('"asOf":"', '"asOf":"x')],
  ])('is fetched afresh when it is %s', async (_, damage) => {
    await store.sync();
    const [name = ''] = files.names();
    files.put(name, damage(String(files.get(name))));
    store = await startStore();
    expect(store.snapshot()).toBeUndefined();
    expect(byId(await store.sync())).toEqual(published());
  });
});

describe('a corrected allergen', () => {
  const downloaded = () => store.readDownload(store.saved().downloads[SOUP.id]!);

  beforeEach(async () => {
    await store.sync();
    await finished(store.queryClient.fetchQuery(store.recipeQuery(SOUP.id)));
    await finished(store.downloadRecipe(SOUP));
    store.beginCooking(SOUP, 4);
    store.changeTimer(SOUP.id, 1, 'start');
  });

  test('reaches the list, the cached detail, the download and the dish being cooked', async () => {
    const { timers } = store.saved().sessions[SOUP.id]!;
    server.catalogue.publish([withAllergen(SOUP, 'eggs')]);
    await store.sync();
    expect((await finished(store.queryClient.fetchQuery(store.recipeQuery(SOUP.id))))?.allergens).toContain('eggs');

    store = await startStore();
    expect(library(store).byId.get(SOUP.id)?.allergens).toContain('eggs');
    expect((await downloaded()).ingredients[0]?.allergenTags).toEqual(['eggs']);
    expect(store.saved().sessions[SOUP.id]).toMatchObject({ recipe: { allergens: ['gluten', 'eggs'] }, timers });
    expect(files.names('download-')).toHaveLength(2);
  });

  test('reaches the shopping list, at a later sync if need be, and is fetched once', async () => {
    store.addToList(recipePurchases(HUMMUS, fitIngredients(HUMMUS, [], []), { listingId: 'a', people: 4 }));
    const warned = () =>
      Object.values(store.saved().shopping).flatMap((item) =>
        judge(itemFacts(item), ['fish']) === 'blocked' ? item.name : [],
      );
    server.catalogue.publish([withAllergen(HUMMUS, 'fish')]);
    server.faultFor = ({ pathname }) => (pathname.endsWith(HUMMUS.id) ? 404 : null);
    await store.sync();
    expect(warned()).toEqual([]);

    server.faultFor = () => null;
    await store.sync();
    store = await startStore();
    expect(warned()).toEqual([HUMMUS.ingredients[0]!.name]);
    server.requests = [];
    await store.sync();
    expect(server.requests.map(({ url }) => url.pathname)).toEqual(['/recipes/updated']);
  });

  test('reaches a dish whose steps have changed, without moving them', async () => {
    server.catalogue.publish([{ ...withAllergen(SOUP, 'eggs'), steps: SOUP.steps.slice(0, 1) }]);
    await store.sync();
    expect(store.saved().sessions[SOUP.id]?.recipe).toMatchObject({ allergens: ['gluten', 'eggs'], steps: SOUP.steps });
  });

  test('is warned of offline while its recipe cannot be fetched, and arrives at a later sync', async () => {
    server.catalogue.publish([withAllergen(SOUP, 'eggs')]);
    server.faultFor = ({ pathname }) => (pathname.endsWith(SOUP.id) ? 500 : null);
    await store.sync();
    expect(library(store).onDevice.map((dish) => judge(dish, ['eggs']))).toEqual(['blocked']);

    server.faultFor = () => null;
    await store.sync();
    expect((await downloaded()).allergens).toContain('eggs');
  });

  test('reaches a download while no picture can be fetched', async () => {
    server.catalogue.publish([withAllergen(SOUP, 'eggs')]);
    server.faultFor = ({ pathname }) => (pathname.startsWith('/media/') ? 503 : null);
    await store.sync();
    const recipe = await downloaded();
    expect(recipe.allergens).toContain('eggs');
    expect(files.names('download-')).toContain(recipe.localImagePath);
  });

  test('does not bring back a download that the cook deletes meanwhile', async () => {
    server.catalogue.publish([{ ...withAllergen(SOUP, 'eggs'), imageUrl: FATTOUSH.imageUrl }]);
    server.faultFor = ({ pathname }) => {
      if (pathname.startsWith('/media/')) void store.deleteAllDownloads();
      return null;
    };
    await store.sync();
    expect(store.saved().downloads).toEqual({});
    expect(files.names('download-')).toEqual([]);
  });
});

test('an unknown allergen never looks free, in the list or in a download, after a restart too', async () => {
  server.catalogue.publish([withAllergen(HUMMUS, 'pistachio')]);
  await store.sync();
  await finished(store.downloadRecipe(server.catalogue.recipe(HUMMUS.id)!));
  store = await startStore();
  const copies = [library(store).byId.get(HUMMUS.id)!, await store.readDownload(store.saved().downloads[HUMMUS.id]!)];
  expect(copies.map((copy) => judge(copy, ['nuts']))).toEqual(['unchecked', 'unchecked']);
  const recommended = admit(library(store).all, { allergens: ['nuts'], allergyMode: 'warn' }, 'recommend');
  expect(recommended.map(({ id }) => id).sort()).toEqual([FATTOUSH.id, SOUP.id, 'yemeni-muhallabia']);
});
