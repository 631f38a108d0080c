import { BLANK_DRAFT } from '@core/own/form';
import { typedPurchase } from '@core/shopping/list';
import { disk, files, storage } from '@/testing/phone';
import { favorite, lunch, OWN_VALUES, ownRecipe, SOUP } from '@/testing/samples';
import { killAtEveryWrite, settle, startStore, type Store } from '@/testing/store';

const count = (records: object) => Object.keys(records).length;
const stages = <Found>(found: Found[]) => [...new Set(found)];
const DRAFT = { ...BLANK_DRAFT, title: 'مسودة' };

let store: Store;
beforeEach(async () => {
  store = await startStore();
});

describe('a kill at every write', () => {
  const dish = ({ saved }: Store) => `${count(saved().sessions)} open, ${count(saved().history)} cooked`;
  const text = ({ saved }: Store) => `${count(saved().drafts)} draft, ${count(saved().recipes)} recipe`;

  test('of finishing a dish, by ticking its last step, never loses it', async () => {
    store.beginCooking(SOUP, 4);
    const found = await killAtEveryWrite(({ changeSession, finishCooking }) => {
      changeSession(SOUP.id, () => ({ doneSteps: [2] }));
      finishCooking(SOUP.id);
    }, dish);
    expect(stages(found)).toEqual(['1 open, 0 cooked', '1 open, 1 cooked', '0 open, 1 cooked']);
  });

  test('of finishing and undoing it never loses the dish', async () => {
    store.beginCooking(SOUP, 4);
    const found = await killAtEveryWrite(async ({ finishCooking, retrySaves }) => {
      const undo = finishCooking(SOUP.id);
      await retrySaves();
      undo();
    }, dish);
    expect(found).not.toContain('0 open, 0 cooked');
    expect(found.at(-1)).toBe('1 open, 0 cooked');
  });

  test('and finishing again still leaves one History entry', async () => {
    store.beginCooking(SOUP, 4);
    const finish = async (current: Store) => {
      current.finishCooking(SOUP.id);
      await current.retrySaves();
      return dish(current);
    };
    expect(stages(await killAtEveryWrite(finish, finish))).toEqual(['0 open, 1 cooked']);
  });

  test('of saving a draft as a recipe never loses the text', async () => {
    await store.saveDraft('own_a', DRAFT);
    const found = await killAtEveryWrite(({ saveDraft, saveOwnRecipe }) => {
      void saveDraft('own_a', DRAFT);
      return saveOwnRecipe('own_a', OWN_VALUES);
    }, text);
    expect(stages(found)).toEqual(['1 draft, 0 recipe', '1 draft, 1 recipe', '0 draft, 1 recipe']);
  });

  test('of changing a photo leaves the one that the recipe names', async () => {
    for (const name of ['photo-old.jpg', 'photo-new.jpg']) files.put(name, name);
    await store.saveOwnRecipe('own_a', { ...OWN_VALUES, photo: 'photo-old.jpg' });
    const found = await killAtEveryWrite(
      ({ saveDraft, saveOwnRecipe }) => {
        void saveDraft('own_a', { ...DRAFT, photo: 'photo-new.jpg' });
        return saveOwnRecipe('own_a', { ...OWN_VALUES, photo: 'photo-new.jpg' });
      },
      ({ saved }) => String(files.get(saved().recipes.own_a!.photo!)),
    );
    expect(stages(found)).toEqual(['photo-old.jpg', 'photo-new.jpg']);
    expect(files.names()).toEqual(['photo-new.jpg']);
  });

  test('of deleting a recipe leaves nothing that points to a missing one', async () => {
    files.put('photo-a.jpg', 'photo');
    await store.commit({
      recipes: { own_a: ownRecipe('own_a', { photo: 'photo-a.jpg' }) },
      favorites: favorite('own_a'),
      plan: { ...lunch('own_a', 0), ...lunch('own_a', 1) },
    });
    const found = await killAtEveryWrite(
      (killed) => killed.deleteOwnRecipe('own_a'),
      ({ saved }) =>
        saved().recipes.own_a
          ? `kept with ${files.names()}`
          : `gone, ${count(saved().plan) + count(saved().favorites)} pointers`,
    );
    expect(stages(found)).toEqual(['kept with photo-a.jpg', 'gone, 0 pointers']);
    expect(files.names()).toEqual([]);
  });

  test('of merging one shopping item into another never leaves less to buy', async () => {
    store.addToList([
      typedPurchase('طماطم', 2, 'piece', 'produce'),
      typedPurchase('بندورة صغيرة', 3, 'piece', 'produce'),
    ]);
    const renamed = Object.values(store.saved().shopping).find(({ amount }) => amount === 3)!;
    const found = await killAtEveryWrite(
      (killed) => killed.changeList({ [renamed.id]: null }, [{ ...renamed, name: 'طماطم' }]),
      ({ saved }) => Object.values(saved().shopping).reduce((sum, { amount }) => sum + amount!, 0),
    );
    expect(Math.min(...found)).toBe(5);
    expect(storage.records('shopping')).toMatchObject([{ name: 'طماطم', amount: 5 }]);
  });
});

describe('a full disk', () => {
  test('keeps the change in memory, says so, and saves it on a retry', async () => {
    disk.full = true;
    expect(await store.saveOwnRecipe('own_a', OWN_VALUES)).toBe(false);
    await store.retrySaves();
    expect(store.status().saveFailed).toBe(true);
    expect(store.saved().recipes).toHaveProperty('own_a');

    disk.full = false;
    await store.retrySaves();
    expect(store.status().saveFailed).toBe(false);
    expect((await startStore()).saved().recipes).toHaveProperty('own_a');
  });

  test('the next save that works brings the failed ones with it, in their latest form', async () => {
    disk.full = true;
    await store.commit({ favorites: favorite('a'), plan: lunch('a') });
    disk.full = false;
    await store.commit({ plan: lunch('b') });
    expect((await startStore()).saved()).toMatchObject({ favorites: favorite('a'), plan: lunch('b') });
  });

  test('the recipe cache goes to make room', async () => {
    storage.rows.set(store.QUERY_CACHE_KEY, '{}');
    storage.failsToWrite = () => storage.rows.has(store.QUERY_CACHE_KEY);
    expect(await store.commit({ favorites: favorite('a') })).toBe(true);
  });

  test('a recipe that does not fit holds back neither the allergies nor its own draft', async () => {
    await store.saveDraft('own_a', DRAFT);
    disk.full = true;
    await store.saveDraft('own_a', { ...DRAFT, about: 'المزيد' });
    await store.saveOwnRecipe('own_a', OWN_VALUES);
    disk.full = false;
    storage.failsToWrite = (key) => key.startsWith('saved/recipes/');
    store.changeSettings({ allergens: ['nuts'] });
    await settle();
    expect(store.status().saveFailed).toBe(true);
    expect((await startStore()).saved()).toMatchObject({
      settings: { main: { allergens: ['nuts'] } },
      drafts: { own_a: { title: DRAFT.title } },
    });
  });

  test('an unsaved change outlives a second start of the screens, as after a crash', async () => {
    disk.full = true;
    await store.commit({ favorites: favorite('a') });
    await store.loadKitchen();
    expect(store.saved().favorites).toEqual(favorite('a'));
  });
});

test('a row that Android could not read back is refused, and the last good one stays', async () => {
  await store.saveDraft('own_a', DRAFT);
  expect(await store.saveDraft('own_a', { ...DRAFT, about: 'ن'.repeat(1_100_000) })).toBe(false);
  expect(store.status().saveFailed).toBe(true);
  expect((await startStore()).saved().drafts).toEqual({ own_a: DRAFT });
});
