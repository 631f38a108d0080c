import fc from 'fast-check';

import { fitIngredients } from '../allergens/fit';
import { asRecipe } from '../own/as-recipe';
import { BLANK_DRAFT, BLANK_INGREDIENT, recipeFormSchema } from '../own/form';
import { slotId, type PlanSlot } from '../plan/week';
import type { Ingredient, Portion, Recipe } from '../recipe/schema';
import type { Unit } from '../recipe/vocabulary';
import { portion, recipe } from '../testing/recipes';
import { add, bought, changed, listing, rows, typed } from '../testing/shopping';
import { itemAmountText, recipePurchases, type ShoppingItem } from './list';
import { editedLines, followLines, sharesUnder, surplusOf } from './shares';

describe('a swap made after the dish is on the list', () => {
  const dish = recipe('أ', [
    { ...portion('tahini', 0.2, 'kg'), swaps: [portion('olive-oil', 2, 'tbsp')] },
    { ...portion('almond', null, 'to_taste'), optional: true },
    portion('rice', 100, 'g'),
  ]);
  const [tahini, almond] = dish.ingredients;
  const listed = (people: number) => recipePurchases(dish, fitIngredients(dish, [], []), listing(people));
  const choose = (list: ShoppingItem[], original: Ingredient, used: Portion | null) => {
    const { changes, purchases } = followLines(list, dish, [{ original, used, changed: used !== original }]);
    return add(changed(list, changes), purchases);
  };
  const checked = (list: ShoppingItem[], foodId: string) =>
    list.map((item) => ({ ...item, checked: item.foodId === foodId }));

  test.each<[string, ShoppingItem[], string[]]>([
    ['replaces its row', add([], listed(4)), ['olive-oil 2', 'rice 100']],
    ['counts every time that it was added', add([], [...listed(4), ...listed(2)]), ['olive-oil 3', 'rice 150']],
    [
      'leaves what another dish needs',
      add([], [...listed(4), ...bought('ب', [portion('tahini', 50, 'g')], 4)]),
      ['olive-oil 2', 'rice 100', 'tahini 50'],
    ],
    ['leaves what is bought', checked(add([], listed(4)), 'tahini'), ['olive-oil 2', 'rice 100', 'tahini 0.2']],
    ['adds nothing to a list without the dish', add([], bought('ب', [portion('tahini', 50, 'g')], 4)), ['tahini 50']],
  ])('%s', (_, list, after) =>
    expect(rows(choose(list, tahini, tahini.swaps[0]).filter(({ foodId }) => foodId !== 'almond'))).toEqual(after),
  );

  test.each<[string, number, Unit]>([
    ['rounded up', 250, 'g'],
    ['counted in jars', 1, 'piece'],
  ])('takes a row that the cook %s, and its undoing counts the dish once', (_, amount, unit) => {
    const list = add([], listed(4)).map((item) =>
      item.foodId === 'tahini'
        ? { ...item, amount, writtenAmount: amount, unit, shares: sharesUnder(item, { unit }) }
        : item,
    );
    const swapped = choose(list, tahini, tahini.swaps[0]);
    expect(rows(swapped)).toEqual(['almond null', 'olive-oil 2', 'rice 100']);
    expect(rows(choose(swapped, tahini, tahini))).toEqual(rows(add([], listed(4))));
  });

  test('does not buy again what is checked for this cooking, but does what was for an earlier one', () => {
    const thereAndBack = (list: ShoppingItem[]) => choose(choose(list, tahini, tahini.swaps[0]), tahini, tahini);
    const list = checked(add([], listed(4)), 'tahini');
    expect(rows(thereAndBack(list))).toEqual(rows(list));
    const earlier = list.map((item) => ({ ...item, checked: true }));
    expect(rows(thereAndBack(add(earlier, listed(8))))).toEqual(rows(add(earlier, listed(8))));
  });

  test('an omission spares a row that the cook typed', () => {
    expect(rows(choose(add([], listed(4)), almond, null))).not.toContain('almond null');
    expect(rows(choose(add([], [typed(almond.name, null), ...listed(4)]), almond, null))).toContain('almond null');
  });

  test('and its undoing leave the list as it read', () => {
    const property = fc.property(
      fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1, maxLength: 4 }),
      (counts) => {
        const list = add([], [...counts.flatMap(listed), ...bought('ب', [portion('tahini', 70, 'g')], 3)]);
        const adapted = choose(choose(list, tahini, tahini.swaps[0]), almond, null);
        const back = choose(choose(adapted, tahini, tahini), almond, almond);
        const read = (items: ShoppingItem[]) => items.map((item) => item.name + itemAmountText(item)).sort();
        expect(read(back)).toEqual(read(list));
      },
    );
    fc.assert(property, { seed: 9 });
  });
});

describe('an own recipe that is edited after it is on the list', () => {
  const own = (lines: Record<string, number>, baseServings = 4) =>
    asRecipe({
      ...recipeFormSchema.parse({
        ...BLANK_DRAFT,
        title: 'داوود باشا',
        ingredients: Object.entries(lines).map(([name, amount]) => ({
          ...BLANK_INGREDIENT,
          name,
          amount: String(amount),
          unit: 'g',
        })),
        steps: [{ text: 'نطبخه', minutes: '' }],
      }),
      baseServings,
      id: 'own_1',
      updatedAt: '2027-01-06T00:00:00.000Z',
    });
  const first = own({ صنوبر: 50, سمنة: 30, أرز: 400 });
  const listed = (dish = first) => add([], recipePurchases(dish, fitIngredients(dish, [], []), listing(8)));
  const edit = (list: ShoppingItem[], before: Recipe, now: Recipe) => {
    const { changes, purchases } = followLines(list, now, editedLines(before, now));
    return add(changed(list, changes), purchases);
  };

  test.each<[string, ShoppingItem[], Recipe, string[]]>([
    ['a line deleted and one replaced', listed(), own({ 'زيت زيتون': 30, أرز: 400 }), ['olive-oil 60', 'rice 800']],
    ['every line replaced', listed(), own({ برغل: 100 }), ['bulgur 200']],
    [
      'written for more people',
      listed(),
      own({ صنوبر: 50, سمنة: 30, أرز: 400 }, 8),
      ['ghee 30', 'pine-nut 50', 'rice 400'],
    ],
    [
      'a row that the cook deleted stays away',
      listed().filter(({ foodId }) => foodId !== 'rice'),
      own({ سمنة: 40, أرز: 400 }),
      ['ghee 80'],
    ],
    ['a list without the dish', [], own({ برغل: 100 }), []],
  ])('%s', (_, list, now, after) => expect(rows(edit(list, first, now))).toEqual(after));

  describe('with the rice checked', () => {
    const check = (list: ShoppingItem[]) => list.map((item) => ({ ...item, checked: item.foodId === 'rice' }));
    const withRice = (grams: number) => own({ صنوبر: 50, سمنة: 30, أرز: grams });
    const riceIn = (list: ShoppingItem[]) => rows(list.filter(({ foodId }) => foodId === 'rice'));

    test.each([
      [[500], ['rice 200', 'rice 800']],
      [[300], ['rice 800']],
      [
        [500, 600],
        ['rice 400', 'rice 800'],
      ],
      [[500, 400], ['rice 800']],
    ])('400 g changed to %j leaves %j', (amounts, after) => {
      const versions = [first, ...amounts.map(withRice)];
      const list = versions.slice(1).reduce((items, now, at) => edit(items, versions[at], now), check(listed()));
      expect(riceIn(list)).toEqual(after);
    });

    test('a list that is all checked follows only for a meal that is still to come', () => {
      const meal = { weekStart: '2027-01-09', day: 0, meal: 'lunch', recipeId: first.id, people: 4 } as const;
      const purchases = recipePurchases(first, fitIngredients(first, [], []), listing(4, slotId(meal)));
      const list = add([], purchases).map((item) => ({ ...item, checked: true }));
      const now = withRice(500);
      const toBuy = (awaited: PlanSlot[]) => followLines(list, now, editedLines(first, now), awaited).purchases;
      expect([toBuy([meal]), toBuy([])]).toMatchObject([[{ foodId: 'rice', amount: 100 }], []]);
    });
  });

  test('any run of edits leaves the list as adding the last version would', () => {
    const lines = fc.dictionary(fc.constantFrom('صنوبر', 'سمنة', 'أرز', 'برغل'), fc.integer({ min: 1, max: 4 }), {
      minKeys: 1,
    });
    const property = fc.property(fc.array(lines, { minLength: 1, maxLength: 4 }), (edits) => {
      const versions = [first, ...edits.map((each) => own(each))];
      const list = versions.slice(1).reduce((items, now, at) => edit(items, versions[at], now), listed());
      expect(rows(list)).toEqual(rows(listed(versions.at(-1))));
    });
    fc.assert(property, { seed: 10, numRuns: 50 });
  });
});

describe('a week that changes after it is on the list', () => {
  const dish = recipe('أ', [portion('rice', 400, 'g'), portion('salt', null, 'to_taste')]);
  const meal = { weekStart: '2027-01-09', day: 0, meal: 'lunch', recipeId: dish.id, people: 8, shoppedFor: 8 } as const;
  const listed = (people: number, slot?: string) =>
    recipePurchases(dish, fitIngredients(dish, [], []), listing(people, slot));
  const list = add([], [...listed(6, slotId(meal)), ...listed(2, slotId(meal))]);

  test.each<[string, ShoppingItem[], PlanSlot[], string[]]>([
    ['the same', list, [meal], ['rice 800', 'salt null']],
    ['for more', list, [{ ...meal, people: 10 }], ['rice 800', 'salt null']],
    ['for fewer', list, [{ ...meal, people: 1 }], ['rice 100', 'salt null']],
    ['removed', list, [], []],
    ['replaced', list, [{ ...meal, recipeId: 'other' }], []],
    ['removed, but bought', list.map((item) => ({ ...item, checked: true })), [], ['rice 800', 'salt null']],
    ['removed, but added from its page too', add(list, listed(3)), [], ['rice 300', 'salt null']],
    [
      'removed, but planned for next week too',
      add(list, listed(2, '2027-01-16_0_lunch')),
      [],
      ['rice 200', 'salt null'],
    ],
  ])('%s', (_, before, slots, after) =>
    expect(rows(changed(before, surplusOf(before, meal.weekStart, slots).changes))).toEqual(after),
  );
});
