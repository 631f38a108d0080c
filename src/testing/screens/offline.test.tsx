import { screen } from 'expo-router/testing-library';

import { t } from '@/i18n';
import { happen, launch, onboard, pass, pictures, press, visit } from '@/testing/app';
import { PICTURE } from '@/testing/http-transport';
import { files, network, server, storage } from '@/testing/phone';
import { favorite, HUMMUS, MANDI, RECIPES } from '@/testing/samples';

async function downloadHummus() {
  await launch(`/recipe/${HUMMUS.id}`);
  await press(t('download'), 'switch');
}

beforeEach(() => onboard());

test('check 9, offline browsing: a download opens with its image, and another recipe is not available', async () => {
  await downloadHummus();
  network.isConnected = false;
  server.requests = [];
  await launch();

  await visit(`/recipe/${HUMMUS.id}`);
  expect(screen.getByRole('button', { name: t('startCooking') })).toBeOnTheScreen();
  expect(pictures()).not.toContain(HUMMUS.imageUrl);
  expect(pictures().map((uri) => files.byUri.get(uri))).toContainEqual(PICTURE);

  await visit(`/recipe/${MANDI.id}`);
  expect(screen.getByText('غير متاحة دون اتصال')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('offline, a favourite that is not on the phone says so in its row', async () => {
  for (const { id } of [HUMMUS, MANDI]) storage.put('favorites', id, favorite(id)[id]);
  await downloadHummus();
  await visit('/me/favorites');
  expect(screen.queryByText(t('notAvailableOffline'))).toBeNull();
  await happen(() => network.setConnected(false));
  expect(screen.getByRole('button', { name: new RegExp(t('notAvailableOffline')) })).toHaveTextContent(
    new RegExp(MANDI.title),
  );
});

test('offline, Search says that it holds only what is on the phone, until the connection returns', async () => {
  await downloadHummus();
  network.isConnected = false;
  await launch('/search');
  expect(screen.getByText(t('offlineSearch'))).toBeOnTheScreen();
  expect(screen.getAllByTestId('recipe-row')).toHaveLength(1);

  await happen(() => network.setConnected(true));
  expect(screen.getAllByTestId('recipe-row')).toHaveLength(RECIPES.length);
});

test('connected but requests hang: Shopping and downloads open at once, Home shows its cache and the banner', async () => {
  await downloadHummus();
  await press(t('addToShopping'));
  server.catalogue.fault = 'hang';

  await launch('/shopping');
  expect(screen.getByText('طحينة')).toBeOnTheScreen();
  await launch(`/recipe/${HUMMUS.id}`);
  expect(screen.getByRole('button', { name: t('startCooking') })).toBeOnTheScreen();
  await launch();
  expect(screen.getByText(t('dailyRecipe'))).toBeOnTheScreen();
  await pass(5000);
  expect(screen.getByText(t('fetchTrouble'))).toBeOnTheScreen();

  server.catalogue.fault = null;
  await press(t('retry'));
  expect(screen.queryByText(t('fetchTrouble'))).toBeNull();
  expect(screen.getByText(t('dailyRecipe'))).toBeOnTheScreen();
});

test('a first start against a failing backend says so, and a retry fills Home', async () => {
  server.catalogue.fault = 500;
  await launch();
  await pass(3000);
  expect(screen.getByText(t('fetchFailed'))).toBeOnTheScreen();

  server.catalogue.fault = null;
  await press(t('retry'));
  expect(screen.getByText(t('dailyRecipe'))).toBeOnTheScreen();
});

test('a recipe that was read before outlives a failing backend, through two restarts', async () => {
  await launch(`/recipe/${MANDI.id}`);
  await pass(2000);
  server.catalogue.fault = 'cut-off';
  for (const days of [2, 30]) {
    jest.setSystemTime(Date.now() + days * 86_400_000);
    await launch(`/recipe/${MANDI.id}`);
    await pass(4000);
    expect(screen.getByRole('button', { name: t('startCooking') })).toBeOnTheScreen();
    expect(screen.getByText(t('fetchTrouble'))).toBeOnTheScreen();
  }
});

test('a 404 shows "Not available offline", unless the recipe is downloaded', async () => {
  await downloadHummus();
  server.catalogue.publish([], [HUMMUS.id, MANDI.id]);
  await launch(`/recipe/${HUMMUS.id}`);
  expect(screen.getByRole('button', { name: t('startCooking') })).toBeOnTheScreen();
  await visit(`/recipe/${MANDI.id}`);
  expect(screen.getByText(t('notAvailableOffline'))).toBeOnTheScreen();
});

test('Home keeps a cooked dish that is out of reach, and says so', async () => {
  storage.put('history', 'h1', { id: 'h1', recipeId: MANDI.id, people: 2, cookedAt: '2027-01-02T00:00:00.000Z' });
  await launch();
  expect(screen.queryByText(t('notAvailableOffline'))).toBeNull();
  await happen(() => network.setConnected(false));
  expect(screen.getByTestId('dish-card')).toHaveTextContent(MANDI.title + t('notAvailableOffline'));
});

test.each([
  ['warn', 1],
  ['hide', 0],
] as const)('offline in %s mode, Home shows a blocked download %i times', async (allergyMode, times) => {
  await downloadHummus();
  onboard({ allergens: ['sesame'], allergyMode });
  await launch();
  expect(screen.queryByText(HUMMUS.title)).toBeNull();
  await happen(() => network.setConnected(false));
  expect(screen.queryAllByText(HUMMUS.title)).toHaveLength(times);
});

test('a recipe’s page has the list’s small picture under the large one, which may be slow', async () => {
  await launch(`/recipe/${MANDI.id}`);
  expect(pictures().slice(-2)).toEqual([MANDI.thumbUrl, MANDI.imageUrl].map((url) => expect.stringContaining(url!)));
});
