import fc from 'fast-check';

import { BLANK_DRAFT } from '@core/own/form';
import { typedPurchase } from '@core/shopping/list';
import { disk, files, newPhone, storage } from '@/testing/phone';
import { favorite, lunch, OWN_VALUES, ownRecipe, SETTINGS, SOUP } from '@/testing/samples';
import { killAtEveryWrite, settle, startStore, type Store } from '@/testing/store';

import type { Saved } from './saved';

const PHOTO = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));

let store: Store;
let oldPhone: Saved;
let backup: string;

const everything = () => ({ memory: store.saved(), rows: new Map(storage.rows), files: new Map(files.byUri) });

function edited(change: (file: any) => unknown) {
  const file = JSON.parse(backup);
  change(file);
  return JSON.stringify(file);
}

beforeEach(async () => {
  store = await startStore();
  for (const name of ['photo-a.jpg', 'photo-b.jpg']) files.put(name, PHOTO);
  store.changeSettings({ ...SETTINGS, allergens: ['nuts'], defaultPeople: 6 });
  store.addToList([typedPurchase('طماطم', 1, 'kg', 'produce')]);
  store.beginCooking(SOUP, 4);
  store.finishCooking(SOUP.id);
  await store.commit({
    recipes: { own_a: ownRecipe('own_a', { photo: 'photo-a.jpg' }) },
    drafts: { own_b: { ...BLANK_DRAFT, photo: 'photo-b.jpg' } },
    choices: { [SOUP.id]: [{ ingredientId: 'i10', foodId: 'vermicelli', swapFoodId: null }] },
    favorites: favorite('own_a'),
    plan: lunch('own_a'),
  });
  oldPhone = store.saved();
  backup = (await store.writeBackup()).text;

  newPhone();
  files.reset('file:///second-phone/Documents/');
  store = await startStore();
});

test('a new phone gets everything back, photos included, and a second restore doubles nothing', async () => {
  expect(await store.restoreBackup(`\ufeff${backup}\r\n`)).toBe('restored');
  expect(await store.restoreBackup(backup)).toBe('restored');
  expect((await startStore()).saved()).toEqual(oldPhone);
  expect(files.names().map(files.get)).toEqual([PHOTO, PHOTO]);
});

test('a backup never outgrows what a restore takes: photos are left out, and counted', async () => {
  await store.restoreBackup(backup);
  const limit = Buffer.byteLength(backup) - 1;
  const { text, photosLeftOut } = await store.writeBackup(limit);
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(limit);
  expect(photosLeftOut).toBe(1);

  newPhone();
  store = await startStore();
  expect(await store.restoreBackup(text)).toBe('restored');
  expect(store.saved()).toEqual(oldPhone);
  expect(files.names()).toHaveLength(1);
});

test('an allergy saved while the photos are being restored is kept', async () => {
  const restoring = store.restoreBackup(backup);
  store.changeSettings({ ...SETTINGS, allergens: ['sesame'] });
  await restoring;
  expect(store.saved().settings.main.allergens).toEqual(['nuts', 'sesame']);
});

test('a restore never weakens the allergy settings', async () => {
  store.changeSettings({ ...SETTINGS, allergens: ['sesame'], allergyMode: 'hide' });
  await store.restoreBackup(backup);
  expect(store.saved().settings.main).toMatchObject({
    allergens: ['nuts', 'sesame'],
    allergyMode: 'hide',
    defaultPeople: 6,
  });
});

test.each([
  ['2026-06-01T00:00:00.000Z', OWN_VALUES.title],
  ['2027-01-05T00:00:00.000Z', 'على هذا الهاتف'],
])('the later edit of a recipe wins (%s here), and a planned meal stays', async (updatedAt, title) => {
  await store.commit({
    recipes: { own_a: ownRecipe('own_a', { title: 'على هذا الهاتف', updatedAt }) },
    plan: lunch('b'),
  });
  await store.restoreBackup(backup);
  expect(store.saved()).toMatchObject({ recipes: { own_a: { title } }, plan: lunch('b') });
});

test('an old draft does not come back over the recipe that was saved from it', async () => {
  await store.saveOwnRecipe('own_b', OWN_VALUES);
  await store.restoreBackup(backup);
  expect(store.saved().drafts).toEqual({});
});

test('a photo that has gone missing comes back', async () => {
  await store.commit({ recipes: oldPhone.recipes });
  await store.restoreBackup(backup);
  expect(files.get('photo-a.jpg')).toEqual(PHOTO);
});

test('a full disk changes nothing, and spoils no photo that is in use', async () => {
  files.put('photo-a.jpg', PHOTO);
  await store.commit({
    recipes: { own_a: ownRecipe('own_a', { photo: 'photo-a.jpg', updatedAt: '2026-06-01T00:00:00.000Z' }) },
  });
  const before = everything();
  disk.full = true;
  expect(await store.restoreBackup(backup)).toBe('not-saved');
  expect(everything()).toEqual(before);
});

test('after a kill at any write, restoring again completes it', async () => {
  const found = await killAtEveryWrite(
    (killed) => killed.restoreBackup(backup),
    async (restarted) => {
      await restarted.restoreBackup(backup);
      return { saved: restarted.saved(), photos: files.names().map(files.get) };
    },
  );
  expect(found.length).toBeGreaterThan(3);
  for (const state of found) expect(state).toEqual({ saved: oldPhone, photos: [PHOTO, PHOTO] });
});

describe('a bad file changes nothing', () => {
  test.each<[string, string, (file: any) => unknown]>([
    ['a later format', 'too-new', (file) => (file.version = 2)],
    ["another app's file", 'not-a-backup', (file) => (file.format = 'other')],
    ['a missing collection', 'not-a-backup', (file) => delete file.data.plan],
    ['an unknown allergen', 'not-a-backup', (file) => file.data.settings.main.allergens.push('lupin')],
    ['a photo named by a path', 'not-a-backup', (file) => (file.photos['../photo-a.jpg'] = 'AAAA')],
    ['a photo that is not base64', 'not-a-backup', (file) => (file.photos['photo-a.jpg'] = 'ليست صورة')],
    ['a recipe under the id of another', 'not-a-backup', (file) => (file.data.recipes.own_a.id = 'own_c')],
    ['a slot under the day of another', 'not-a-backup', (file) => (file.data.plan['2027-01-09_0_lunch'].day = 3)],
    ['a favourite under another id', 'not-a-backup', (file) => (file.data.favorites.own_a.recipeId = 'hummus')],
  ])('%s', async (_, result, change) => {
    const before = everything();
    expect(await store.restoreBackup(edited(change))).toBe(result);
    await settle();
    expect(everything()).toEqual(before);
  });

  test('any text, any JSON, or a backup that is cut off', async () => {
    const before = everything();
    const cutOff = fc.nat(backup.length - 1).map((end) => backup.slice(0, end));
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.json(), cutOff), async (text) => {
        expect(await store.restoreBackup(text)).toBe('not-a-backup');
      }),
      { seed: 1, numRuns: 500 },
    );
    await settle();
    expect(everything()).toEqual(before);
  });

  test('with any one value replaced, it is refused whole or gives a store that opens whole', async () => {
    const pathsIn = (value: unknown): string[][] =>
      Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ]);
    const results = new Set<string>();
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...pathsIn(JSON.parse(backup))), fc.jsonValue(), async (path, value) => {
        newPhone();
        store = await startStore();
        const before = everything();
        const result = await store.restoreBackup(
          edited((file) => (path.slice(0, -1).reduce((inner, key) => inner[key], file)[path.at(-1)!] = value)),
        );
        results.add(result);
        if (result === 'restored') expect((await startStore()).saved()).toEqual(store.saved());
        else expect(everything()).toEqual(before);
      }),
      { seed: 2, numRuns: 150 },
    );
    expect([...results]).toEqual(expect.arrayContaining(['restored', 'not-a-backup']));
  });
});
