import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { OWN_LIMITS } from '@core/own/form';
import storeV1 from '@/testing/fixtures/store-v1.json';
import { disk, files, finished, server, storage } from '@/testing/phone';
import { favorite, lunch, MANDI, OWN_VALUES, ownRecipe, SETTINGS } from '@/testing/samples';
import { settle, startStore } from '@/testing/store';

const ALLERGIC = { ...SETTINGS, allergens: ['nuts'] };
const setAside = () => [...storage.rows].filter(([key]) => key.startsWith('aside/')).map(([, text]) => text);

beforeEach(() => {
  storage.put('settings', 'main', ALLERGIC);
  storage.put('recipes', 'own_a', ownRecipe('own_a'));
  storage.put('recipes', 'own_b', ownRecipe('own_b'));
});

// The fixture is what version 1 wrote. Never edit it: a release that changes a shape converts it, and adds its own.
test('a version 1 store opens whole', async () => {
  storage.rows = new Map(Object.entries(storeV1.rows).map(([key, row]) => [key, JSON.stringify(row)]));
  for (const [name, content] of Object.entries(storeV1.files)) files.put(name, Buffer.from(content, 'base64'));
  const store = await startStore();

  expect(store.status()).toMatchObject({ phase: 'ready', setAside: 0 });
  const collections = new Set<string>();
  for (const [key, { data }] of Object.entries(storeV1.rows)) {
    const [, name = '', id = ''] = key.split('/');
    expect(store.saved()).toMatchObject({ [name]: { [id]: data } });
    collections.add(name);
  }
  expect(collections.size).toBe(12);
  expect(await store.readDownload(store.saved().downloads.hummus!)).toMatchObject({ allergens: ['sesame'] });
});

test('a start writes nothing', async () => {
  await startStore();
  await settle();
  expect(disk.writes).toBe(0);
});

test.each(['{"version":1,"data":{"id":"own_a","ti', '', 'null', '{"version":1,"data":{"id":"own_a"}}'])(
  'one saved record is corrupt (%s): it is set aside and the rest load',
  async (text) => {
    storage.rows.set('saved/recipes/own_a', text);
    const store = await startStore();
    expect(store.status()).toMatchObject({ phase: 'ready', setAside: 1, settingsLost: false });
    expect(Object.keys(store.saved().recipes)).toEqual(['own_b']);
    expect(store.saved().settings.main).toEqual(ALLERGIC);
    expect(setAside()).toEqual([text]);
    expect((await startStore()).status().setAside).toBe(0);
  },
);

test('a corrupt record stays where it is while there is no room to set it aside', async () => {
  storage.rows.set('saved/recipes/own_a', '{');
  disk.full = true;
  expect((await startStore()).status().phase).toBe('ready');
  expect(storage.rows.get('saved/recipes/own_a')).toBe('{');
});

test('a record whose read fails is left in place, and is back at the next start', async () => {
  storage.failsToRead = (key) => key.endsWith('own_a');
  expect(Object.keys((await startStore()).saved().recipes)).toEqual(['own_b']);
  storage.failsToRead = () => false;
  expect(Object.keys((await startStore()).saved().recipes)).toEqual(['own_a', 'own_b']);
});

test.each([
  ['cut off', '{"version":1,"data":{"allergens":["nu'],
  ['an unknown allergen', JSON.stringify({ version: 1, data: { ...SETTINGS, allergens: ['lupin'] } })],
])('corrupt settings (%s) count as lost at every start, until the cook gives them again', async (_, text) => {
  storage.rows.set('saved/settings/main', text);
  expect((await startStore()).status().settingsLost).toBe(true);
  const store = await startStore();
  expect(store.status().settingsLost).toBe(true);
  expect(store.settingsOf(store.saved()).onboarded).toBe(false);

  store.changeSettings({ onboarded: true });
  await settle();
  expect((await startStore()).status().settingsLost).toBe(false);
});

describe.each([
  ['unreadable', () => (storage.failsToRead = (key) => key.includes('settings'))],
  ['too-new', () => storage.put('favorites', 'a', { shape: 'of a later release' }, 2)],
])('a store that is %s', (phase, spoil) => {
  test('is left alone, its corrupt rows included', async () => {
    storage.rows.set('saved/recipes/own_a', '{');
    spoil();
    const before = new Map(storage.rows);
    const store = await startStore();
    expect(store.status().phase).toBe(phase);
    expect(() => store.changeSettings({ onboarded: true })).toThrow('before a good read');
    await settle();
    expect(storage.rows).toEqual(before);
  });
});

test('storage refuses reads over 2 MB: 1,000 own recipes and the allergens are intact after a restart', async () => {
  const store = await startStore();
  const about = 'وصفة من دفتر العائلة. '.repeat(100).trim();
  for (let n = 0; n < 1000; n++) void store.commit({ recipes: { [`own_${n}`]: ownRecipe(`own_${n}`, { about }) } });
  await store.retrySaves();
  expect(Buffer.byteLength([...storage.rows.values()].join())).toBeGreaterThan(4_000_000);

  const { recipes, settings } = (await startStore()).saved();
  expect(Object.values(recipes).filter((recipe) => recipe.about === about)).toHaveLength(1000);
  expect(settings.main).toEqual(ALLERGIC);
});

test('the largest recipe that the Editor accepts can be saved, cooked and read back', async () => {
  const store = await startStore();
  const name = 'ن'.repeat(OWN_LIMITS.name);
  const saved = await store.saveOwnRecipe('own_a', {
    ...OWN_VALUES,
    about: 'ن'.repeat(OWN_LIMITS.about),
    ingredients: Array(OWN_LIMITS.ingredients).fill({ ...OWN_VALUES.ingredients[0], name, note: name }),
    steps: Array(OWN_LIMITS.steps).fill({ text: 'ن'.repeat(OWN_LIMITS.step), timerSeconds: 60 }),
  });
  store.beginCooking(store.ownAsRecipe(store.saved().recipes.own_a!), 2);
  await settle();
  expect(saved).toBe(true);
  expect((await startStore()).saved().sessions.own_a?.recipe.steps).toHaveLength(OWN_LIMITS.steps);
});

test('the recipe cache stays small enough to read back, and keeps the latest for good', async () => {
  let store = await startStore();
  server.catalogue.publish(Array.from({ length: 400 }, (_, n) => ({ ...MANDI, id: `dish-${n}` })));
  for (let n = 0; n < 400; n++)
    store.queryClient.setQueryData(['recipe', `dish-${n}`], server.catalogue.recipe(`dish-${n}`), { updatedAt: n + 1 });
  await finished(persistQueryClientSave({ queryClient: store.queryClient, ...store.persistOptions }));

  jest.setSystemTime(new Date(2028, 0, 1));
  store = await startStore();
  await persistQueryClientRestore({ queryClient: store.queryClient, ...store.persistOptions });
  expect(store.queryClient.getQueryData(['recipe', 'dish-399'])).toMatchObject({ title: MANDI.title });
  expect(store.queryClient.getQueryData(['recipe', 'dish-0'])).toBeUndefined();
});

test('cook a recipe twice, favourite and plan it, then rename it: the id, history, favourite and slot stay', async () => {
  const store = await startStore();
  for (const people of [2, 4]) {
    store.beginCooking(store.ownAsRecipe(store.saved().recipes.own_a!), people);
    store.finishCooking('own_a');
  }
  await store.commit({ favorites: favorite('own_a'), plan: lunch('own_a') });
  await store.saveOwnRecipe('own_a', { ...OWN_VALUES, title: 'عجة أمي' });

  const { recipes, history, favorites, plan } = (await startStore()).saved();
  expect(recipes.own_a).toMatchObject({ id: 'own_a', title: 'عجة أمي' });
  expect(Object.values(history).map(({ recipeId }) => recipeId)).toEqual(['own_a', 'own_a']);
  expect({ favorites, plan }).toEqual({ favorites: favorite('own_a'), plan: lunch('own_a') });
});

test('an id from a link finds no record that every object inherits', async () => {
  const store = await startStore();
  await store.commit({ favorites: favorite('a') });
  expect([store.saved().sessions['constructor'], store.saved().favorites['toString']]).toEqual([undefined, undefined]);
});

test('a row from another browser tab is taken in, and a newer format stops all writing', async () => {
  const store = await startStore();
  store.takeForeignRow('saved/recipes/own_a', null);
  store.takeForeignRow('saved/settings/main', JSON.stringify({ version: 1, data: SETTINGS }));
  expect(Object.keys(store.saved().recipes)).toEqual(['own_b']);
  expect(store.saved().settings.main).toEqual(SETTINGS);

  storage.put('settings', 'main', {}, 2);
  store.takeForeignRow('saved/settings/main', storage.rows.get('saved/settings/main')!);
  await settle();
  expect(store.status().phase).toBe('too-new');
});
