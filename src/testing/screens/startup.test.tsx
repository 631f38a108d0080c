import { router } from 'expo-router';
import { screen, within } from 'expo-router/testing-library';

import { t } from '@/i18n';
import { brokenScreen, happen, launch, onboard, pass, pathname, press, visit } from '@/testing/app';
import { disk, storage } from '@/testing/phone';
import { BAKLAVA, favorite, HUMMUS, RECIPES, SETTINGS } from '@/testing/samples';

const anyRecipe = () => RECIPES.flatMap(({ title }) => screen.queryAllByText(title, { includeHiddenElements: true }));

describe('onboarding', () => {
  test('leads to Home, saves what was chosen, and shows only once', async () => {
    await launch();
    expect(anyRecipe()).toEqual([]);
    await press(t('allergen.nuts'), 'checkbox');
    await press(t('mode.hide'), 'radio');
    await press(t('morePeople'));
    await press(t('continue'));
    expect(screen.getByText(t('dailyRecipe'))).toBeOnTheScreen();
    expect(screen.getByText(t('nothingCooked'))).toBeOnTheScreen();
    expect(storage.records('settings')).toEqual([
      { ...SETTINGS, allergens: ['nuts'], allergyMode: 'hide', defaultPeople: 3 },
    ]);

    await launch();
    expect(screen.getByText(t('homeTitle'))).toBeOnTheScreen();
  });

  test('Skip saves no allergens, warn mode and 2 people', async () => {
    await launch();
    await press(t('skip'));
    expect(pathname()).toBe('/');
    expect(storage.records('settings')).toMatchObject([{ allergens: [], allergyMode: 'warn', defaultPeople: 2 }]);
  });

  test('a link to a recipe does not get round it', async () => {
    await launch(`/recipe/${BAKLAVA.id}`);
    expect(screen.getByText(t('welcome'))).toBeOnTheScreen();
    expect(anyRecipe()).toEqual([]);
  });
});

describe('with a catalogue on the phone, nothing is listed', () => {
  beforeEach(async () => {
    onboard({ allergens: ['nuts'], allergyMode: 'hide' });
    await launch();
  });

  test('before the settings have loaded', async () => {
    let open = () => {};
    storage.gate = new Promise((resolve) => (open = resolve));
    await launch('/search');
    await pass(5000);
    expect(anyRecipe()).toEqual([]);

    await happen(open);
    expect(screen.getByText(HUMMUS.title)).toBeOnTheScreen();
    expect(screen.queryByText(BAKLAVA.title)).toBeNull();
  });

  test('while they cannot be read, and a retry brings them back', async () => {
    storage.failsToRead = (key) => key.includes('settings');
    await launch('/search');
    expect(screen.getByText(t('storage.unreadable'))).toBeOnTheScreen();
    expect(anyRecipe()).toEqual([]);

    storage.failsToRead = () => false;
    await press(t('retry'));
    await visit('/search');
    expect(screen.getByText(HUMMUS.title)).toBeOnTheScreen();
    expect(screen.queryByText(BAKLAVA.title)).toBeNull();
  });

  test('when they are corrupt: the cook is asked again, and cannot skip', async () => {
    storage.rows.set('saved/settings/main', '{"version":1,"data":{"allergens":["nu');
    await launch('/search');
    expect(screen.getByText(t('settingsLost'))).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: t('skip') })).toBeNull();
    expect(anyRecipe()).toEqual([]);
  });

  test('when they are from a later release', async () => {
    storage.put('settings', 'main', SETTINGS, 2);
    await launch('/search');
    expect(screen.getByText(t('storage.too-new'))).toBeOnTheScreen();
    expect(anyRecipe()).toEqual([]);
  });
});

describe('trouble', () => {
  beforeEach(() => onboard());

  test('a record that was set aside is mentioned', async () => {
    storage.rows.set('saved/favorites/hummus', '{');
    await launch();
    expect(screen.getByText(t('setAside'))).toBeOnTheScreen();
  });

  test('a full disk is shown until a retry saves the change', async () => {
    await launch(`/recipe/${HUMMUS.id}`);
    disk.full = true;
    await press(t('favorite'), 'switch');
    await press(t('retry'));
    expect(screen.getByText(t('saveFailed'))).toBeOnTheScreen();

    disk.full = false;
    await press(t('retry'));
    expect(screen.queryByText(t('saveFailed'))).toBeNull();
    expect(storage.records('favorites')).toMatchObject([{ recipeId: HUMMUS.id }]);
  });
});

describe('a screen that crashes', () => {
  beforeEach(() => {
    onboard();
    storage.put('favorites', HUMMUS.id, favorite(HUMMUS.id)[HUMMUS.id]);
  });

  async function expectWayHome() {
    expect(screen.getByText('حدث خطأ غير متوقع')).toBeOnTheScreen();
    await press('العودة إلى الرئيسية');
    await pass();
    expect(screen.getByText(t('homeTitle'))).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
    await press(t('tab.me'), 'tab');
    await press(t('favorites'));
    expect(within(screen.getByTestId('recipe-row')).getByText(HUMMUS.title)).toBeOnTheScreen();
  }

  test.each([
    ['recipe/[id]', '/recipe/hummus'],
    ['(tabs)/plan', '/plan'],
    ['(tabs)/me/history', '/me/history'],
  ])('%s offers a way back in Arabic, which works', async (route, path) => {
    await launch('/', brokenScreen(route));
    await press(t('tab.me'), 'tab');
    await visit(path);
    await expectWayHome();
  });

  test('so does one that a link opened on a cold start', async () => {
    await launch('/recipe/hummus', brokenScreen('recipe/[id]'));
    await expectWayHome();
  });
});
