import { screen, within } from 'expo-router/testing-library';

import { choiceOf } from '@core/allergens/fit';
import { t } from '@/i18n';
import { happen, launch, onboard, pass, press, type, visit } from '@/testing/app';
import { network, server, storage, system } from '@/testing/phone';
import { BAKLAVA, favorite, FATTOUSH, HUMMUS, MANDI, ownRecipe, RECIPES, SOUP, withAllergen } from '@/testing/samples';

const CONTAINS_NUTS = t('badgeContains', { names: t('allergen.nuts') });
const banner = () => within(screen.getByTestId('allergy-banner'));
const rowOf = (title: string) =>
  within(screen.getAllByTestId('recipe-row').find((row) => within(row).queryByText(title))!);

async function returnLater() {
  await happen(() => system.moveTo('background'));
  jest.setSystemTime(Date.now() + 120_000);
  await happen(() => system.moveTo('active'));
}

test('a search that بدون leaves with few dishes says that there are others', async () => {
  onboard();
  await launch('/search');
  await type(t('searchField'), 'بدون غلوتين');
  expect(screen.getByTestId('result-count')).toHaveTextContent(new RegExp(t('othersExcluded')));
});

describe('hide mode', () => {
  beforeEach(() => onboard({ allergens: ['nuts'], allergyMode: 'hide' }));

  test('leaves blocked recipes out of Home and Search', async () => {
    await launch();
    expect([BAKLAVA, MANDI].flatMap(({ title }) => screen.queryAllByText(title))).toEqual([]);
    await press(t('tab.search'), 'tab');
    expect(screen.getAllByTestId('recipe-row')).toHaveLength(RECIPES.length - 2);
    await type(t('searchField'), 'baklava');
    expect(screen.getByText(t('noRecipes'))).toBeOnTheScreen();
    expect(screen.getByText(t('hidden', { count: 1 }))).toBeOnTheScreen();
    await type(t('searchField'), 'فتوس');
    expect(screen.getByTestId('result-count')).toHaveTextContent(/^لم نجد «فتوس»/);
  });

  test('says why the dish that was searched for is hidden, and can change to warnings', async () => {
    await launch('/search');
    await type(t('searchField'), 'حلويات');
    expect(screen.getByTestId('result-count')).toHaveTextContent(/أخفينا/);
    expect(screen.queryByText(t('showHidden'))).toBeNull();
    await type(t('searchField'), 'مندي');
    expect(screen.getByText(t('bestHidden', { reason: `${CONTAINS_NUTS} (لوز)` }))).toBeOnTheScreen();
    expect(screen.queryByText(MANDI.title)).toBeNull();
    await press(t('showHidden'));
    expect(storage.records('settings')).toMatchObject([{ allergyMode: 'hide' }]);
    await press(t('mode.warn'));
    expect(rowOf(MANDI.title).getByText(CONTAINS_NUTS)).toBeOnTheScreen();
    expect(storage.records('settings')).toMatchObject([{ allergyMode: 'warn', allergens: ['nuts'] }]);
  });

  test('keeps a favourite, with its warning', async () => {
    storage.put('favorites', BAKLAVA.id, favorite(BAKLAVA.id)[BAKLAVA.id]);
    await launch('/me/favorites');
    expect(rowOf(BAKLAVA.title).getByText(CONTAINS_NUTS)).toBeOnTheScreen();
  });

  test('a recipe leaves the list when its allergens are corrected', async () => {
    await launch('/search');
    expect(screen.getByText(FATTOUSH.title)).toBeOnTheScreen();
    server.catalogue.publish([withAllergen(FATTOUSH, 'nuts')]);
    await returnLater();
    expect(screen.queryByText(FATTOUSH.title)).toBeNull();
  });

  test('an allergen that this release does not know never looks free', async () => {
    server.catalogue.publish([withAllergen(HUMMUS, 'pistachio')]);
    await launch();
    expect(screen.queryByText(HUMMUS.title)).toBeNull();
    await press(t('tab.search'), 'tab');
    expect(rowOf(HUMMUS.title).getByText(t('notChecked'))).toBeOnTheScreen();
    await press(new RegExp(HUMMUS.title));
    expect(banner().getByText(t('uncheckedTags'))).toBeOnTheScreen();
  });
});

describe('warn mode', () => {
  beforeEach(() => onboard({ allergens: ['nuts'] }));

  test('finds a blocked recipe, with a badge, and its banner names the allergen', async () => {
    await launch('/search');
    await type(t('searchField'), 'baklava');
    expect(rowOf(BAKLAVA.title).getByText(CONTAINS_NUTS)).toBeOnTheScreen();
    await press(new RegExp(BAKLAVA.title));
    expect(banner().getByText(t('allergen.nuts'))).toBeOnTheScreen();
    expect(banner().queryByText(t('allergen.dairy'))).toBeNull();
  });

  test('a correction reaches a detail that is open', async () => {
    await launch(`/recipe/${SOUP.id}`);
    expect(banner().getByText(t('noneFound'))).toBeOnTheScreen();
    server.catalogue.publish([withAllergen(SOUP, 'nuts')]);
    await returnLater();
    expect(banner().getByText(t('foundIn', { names: 'بصل' }))).toBeOnTheScreen();
  });

  test('a cached detail that cannot be fetched again still warns of a correction', async () => {
    await launch(`/recipe/${SOUP.id}`);
    await pass(2000);
    server.catalogue.publish([withAllergen(SOUP, 'nuts')]);
    server.faultFor = ({ pathname }) => (pathname.endsWith(SOUP.id) ? 500 : null);
    await launch(`/recipe/${SOUP.id}`);
    expect(banner().getByText(t('allergen.nuts'))).toBeOnTheScreen();
    expect(banner().getByText(t('foundElsewhere'))).toBeOnTheScreen();
  });

  test('a correction reaches a dish being cooked, and its download', async () => {
    await launch(`/recipe/${SOUP.id}`);
    await press(t('download'), 'switch');
    await press(t('startCooking'));
    await press(t('firstStep'));
    await press(t('next'));
    server.catalogue.publish([withAllergen(SOUP, 'nuts')]);
    await returnLater();
    expect(screen.getByText(CONTAINS_NUTS)).toBeOnTheScreen();
    expect(screen.getByText(t('stepOf', { step: 2, total: 3 }))).toBeOnTheScreen();

    network.isConnected = false;
    await launch();
    await visit(`/recipe/${SOUP.id}`);
    expect(banner().getByText(t('foundIn', { names: 'بصل' }))).toBeOnTheScreen();
  });
});

test('a swap chosen after shopping changes the list, and the dish is marked among the favourites', async () => {
  onboard({ allergens: ['sesame'] });
  storage.put('favorites', HUMMUS.id, favorite(HUMMUS.id)[HUMMUS.id]);
  await launch(`/recipe/${HUMMUS.id}`);
  await press(t('addToShopping'));
  const names = () => storage.records('shopping').map(({ name }) => name);
  expect(names()).toContain('طحينة');
  await press('زبدة بذور دوار الشمس', 'radio');
  expect(screen.getByText(t('listFollowed'))).toBeOnTheScreen();
  expect(names()).not.toContain('طحينة');
  expect(names()).toContain('زبدة بذور دوار الشمس');
  await visit('/me/favorites');
  const sesame = { names: t('allergen.sesame') };
  expect(rowOf(HUMMUS.title).getByText(t('originalHas', sesame))).toBeOnTheScreen();
  expect(rowOf(HUMMUS.title).getByText(t('mendedFor', sesame))).toBeOnTheScreen();
});

test('a list marks a swapped dish that the device has no copy of, as after a restore', async () => {
  onboard({ allergens: ['sesame'] });
  const tahini = HUMMUS.ingredients.find(({ foodId }) => foodId === 'tahini')!;
  storage.put('choices', HUMMUS.id, [choiceOf(tahini, tahini.swaps[0])]);
  storage.put('favorites', HUMMUS.id, favorite(HUMMUS.id)[HUMMUS.id]);
  await launch('/me/favorites');
  await pass(500);
  expect(rowOf(HUMMUS.title).getByText(t('mendedFor', { names: t('allergen.sesame') }))).toBeOnTheScreen();
});

test('a swap leaves the list when its allergy is no longer declared', async () => {
  onboard({ allergens: ['sesame'] });
  await launch(`/recipe/${HUMMUS.id}`);
  await press('زبدة بذور دوار الشمس', 'radio');
  await press(t('addToShopping'));
  onboard({ allergens: [] });
  await launch(`/recipe/${HUMMUS.id}`);
  const names = storage.records('shopping').map(({ name }) => name);
  expect(names).toContain('طحينة');
  expect(names).not.toContain('زبدة بذور دوار الشمس');
});

test('a dish with no swap for its allergen says so', async () => {
  onboard({ allergens: ['sesame'] });
  server.catalogue.publish([{ ...HUMMUS, ingredients: HUMMUS.ingredients.map((item) => ({ ...item, swaps: [] })) }]);
  await launch(`/recipe/${HUMMUS.id}`);
  expect(screen.getByText(t('noWayRound', { names: 'طحينة' }))).toBeOnTheScreen();
  expect(screen.queryByText(t('makeItFit'))).toBeNull();
});

describe('a dish with its tahini swapped', () => {
  const MENDED = t('mendedFor', { names: t('allergen.sesame') });
  async function swap(recipe = HUMMUS) {
    onboard({ allergens: ['sesame', 'soy'] });
    server.catalogue.publish([recipe]);
    await launch(`/recipe/${HUMMUS.id}`);
    expect(banner().getByText(t('allergyWarning'))).toBeOnTheScreen();
    await press('زبدة بذور دوار الشمس', 'radio');
  }
  const byBrand = {
    ...withAllergen(HUMMUS, 'sesame'),
    ingredients: withAllergen(HUMMUS, 'sesame').ingredients.map((item, at) =>
      at === 0 ? { ...item, dependsOnBrand: ['sesame'] } : item,
    ),
  };

  test('says that no source is left', async () => {
    await swap();
    expect(banner().getByText(MENDED)).toBeOnTheScreen();
    expect(banner().getByText(new RegExp(t('noSourceLeft')))).toBeOnTheScreen();
  });

  test.each([
    ['another source of sesame', withAllergen(HUMMUS, 'sesame'), t('stillWarned'), 'يحتوي على السمسم'],
    ['a source in some brands', byBrand, t('stillWarned'), 'قد يحتوي على السمسم'],
    ['another allergen', withAllergen(HUMMUS, 'soy'), t('noSourceLeft'), 'يحتوي على الصويا'],
    ['a tag that this release does not know', withAllergen(HUMMUS, 'seeds'), t('noSourceLeft'), t('notChecked')],
  ])('still warns with %s', async (_, recipe, line, badge) => {
    await swap(recipe);
    expect(banner().getByText(t('allergyWarning'))).toBeOnTheScreen();
    expect(banner().getByText(new RegExp(line))).toBeOnTheScreen();
    await press(t('startCooking'));
    await press(t('firstStep'));
    await press(t('next'));
    expect(screen.getAllByText(badge)).not.toHaveLength(0);
    await visit('/search');
    expect(rowOf(HUMMUS.title).getByText(badge)).toBeOnTheScreen();
  });

  test('with a source in some brands left, lists also say what the original has', async () => {
    await swap(byBrand);
    await visit('/search');
    expect(rowOf(HUMMUS.title).getByText(t('originalHas', { names: t('allergen.sesame') }))).toBeOnTheScreen();
  });

  test('warns again while a correction of it cannot be fetched', async () => {
    await swap();
    await press(t('startCooking'));
    await press(t('firstStep'));
    expect(screen.getByText(MENDED)).toBeOnTheScreen();
    server.catalogue.publish([withAllergen(HUMMUS, 'sesame')]);
    server.faultFor = ({ pathname }) => (pathname.endsWith(HUMMUS.id) ? 500 : null);
    await returnLater();
    expect(screen.queryByText(MENDED)).toBeNull();
    expect(screen.getByText('يحتوي على السمسم')).toBeOnTheScreen();
  });

  test.each([
    ['a new allergy rules the swap out', () => onboard({ allergens: ['sesame', 'nuts'] })],
    ['the catalogue has a newer version', () => server.catalogue.publish([withAllergen(HUMMUS, 'sesame')])],
  ])('has its plain warning in lists once %s', async (_, change) => {
    const ingredients = HUMMUS.ingredients.map((item) => ({
      ...item,
      swaps: item.swaps.map((way) => ({ ...way, allergenTags: ['nuts'] })),
    }));
    await swap({ ...HUMMUS, ingredients });
    await pass(2000);
    await launch('/search');
    expect(rowOf(HUMMUS.title).getByText(MENDED)).toBeOnTheScreen();
    change();
    await launch('/search');
    expect(screen.queryByText(MENDED)).toBeNull();
    expect(rowOf(HUMMUS.title).getByText('يحتوي على السمسم')).toBeOnTheScreen();
  });
});

test('an own recipe whose step puts in something unknown is not checked, and the word is named', async () => {
  onboard({ allergens: ['sesame'] });
  storage.put('recipes', 'own_a', ownRecipe('own_a', { steps: [{ text: 'نصب علبة خنفشار', timerSeconds: null }] }));
  await launch('/me/recipes');
  expect(screen.getByText(t('notChecked'))).toBeOnTheScreen();
  await visit('/recipe/own_a');
  expect(screen.getByText(t('uncheckedWords', { names: '«خنفشار»' }))).toBeOnTheScreen();
  expect(screen.queryByText(t('noneFound'))).toBeNull();
});
