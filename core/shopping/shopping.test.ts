import fc from 'fast-check';

import { choiceOf, fitIngredients } from '../allergens/fit';
import { asRecipe } from '../own/as-recipe';
import { BLANK_DRAFT, BLANK_INGREDIENT, recipeFormSchema } from '../own/form';
import { slotId, type PlanSlot } from '../plan/week';
import { handyText, showAmount } from '../quantity/show';
import type { Ingredient, Portion, Recipe } from '../recipe/schema';
import type { Unit } from '../recipe/vocabulary';
import { portion, recipe } from '../testing/recipes';
import { clearing, takenOver } from './bought';
import {
  addPurchases,
  itemAmountText,
  itemFacts,
  recipePurchases,
  typedPurchase,
  type Purchase,
  type ShoppingItem,
} from './list';
import { shareText } from './share-text';
import { editedLines, followLines, sharesUnder, surplusOf, type ItemChanges } from './shares';

let ids = 0;
const add = (list: ShoppingItem[], purchases: Purchase[]) => {
  const touched = addPurchases(list, purchases, () => String(++ids), '2027-01-06T00:00:00.000Z');
  return [...list.filter(({ id }) => !touched.some((item) => item.id === id)), ...touched];
};
const oneByOne = (purchases: Purchase[]) =>
  purchases.reduce<ShoppingItem[]>((list, purchase) => add(list, [purchase]), []);
const typed = (name: string, amount: number | null, unit: Unit | null = null) =>
  typedPurchase(name, amount, unit, 'other');
const listing = (people: number, slot?: string) => ({ listingId: String(++ids), people, slot });
const changed = (list: ShoppingItem[], changes: ItemChanges) =>
  list.flatMap((item) => (item.id in changes ? (changes[item.id] ?? []) : item));
const rows = (list: ShoppingItem[]) => list.map(({ foodId, amount }) => `${foodId} ${amount}`).sort();
const bought = (title: string, parts: Portion[], people: number) => {
  const dish = recipe(title, parts);
  return recipePurchases(dish, fitIngredients(dish, [], []), listing(people));
};

test.each<[string, Purchase[], string[]]>([
  ['pieces and a bare number', [typed('ليمون', 2, 'piece'), typed('لَيْمُون', 3)], ['5 ليمونات']],
  [
    'ml and l, but not cups',
    [typed('حليب', 750, 'ml'), typed('حليب', 0.5, 'l'), typed('حليب', 1, 'cup')],
    ['1.25 لتر', 'كوب'],
  ],
  ['spellings', [typed(' أرز  بسمتى', 0.1, 'kg'), typed('\u200fارز بسمـتي', 0.2, 'kg')], ['300 غ']],
  ['ة and ه, and case', [typed('زبدة Lurpak', 1, 'cup'), typed('زبده lurpak', 1, 'cup')], ['كوبان']],
  [
    'no amounts',
    [typed('ملح', null), ...bought('أ', [portion('salt', null, 'pinch'), portion('salt', null, 'to_taste')], 4)],
    ['حسب الحاجة'],
  ],
  [
    'cloves and heads',
    [
      { ...typed('ثوم', 2, 'piece'), countedAs: 'فص' },
      { ...typed('ثوم', 1, 'piece'), countedAs: 'رأس' },
    ],
    ['فصان', 'رأس'],
  ],
  ['a typed amount, unrounded', [typed('جبن', 123, 'g')], ['123 غ']],
  [
    '400 g for 4, planned for 6 and 10',
    [...bought('أ', [portion('rice', 400, 'g')], 6), ...bought('أ', [portion('rice', 400, 'g')], 10)],
    ['1.6 كغ'],
  ],
  ['amounts that only add up unrounded', [1, 2, 3, 4].flatMap(() => bought('أ', [portion('egg', 1)], 1)), ['بيضة']],
  ['tap water', bought('أ', [portion('water', 1, 'l')], 4), []],
])('merging %s', (_, purchases, rows) => {
  expect(oneByOne(purchases).map(itemAmountText)).toEqual(rows);
  expect(add([], purchases).map(itemAmountText)).toEqual(rows);
});

test('a merged item records each source once', () => {
  const flour = [portion('flour', 1, 'cup')];
  expect(oneByOne([...bought('أ', flour, 4), ...bought('ب', flour, 4), ...bought('أ', flour, 4)])).toMatchObject([
    { amount: 3, sourceRecipeIds: ['أ', 'ب'] },
  ]);
});

const blend = (fields: object) => ({ ...portion('rice'), foodId: null, name: 'خلطة جدتي', ...fields });

test.each<[string, Purchase[], object]>([
  ['a dish', [typed('بقلاوة', null)], { allergens: expect.arrayContaining(['gluten', 'nuts']) }],
  ['two foods', [typed('حليب وبيض', null)], { allergens: ['dairy', 'eggs'] }],
  ['what is no food', [typed('مناديل', 2)], { allergens: [] }],
  ['a tag that only the recipe has', bought('أ', [blend({ allergenTags: ['sesame'] })], 4), { allergens: ['sesame'] }],
  ['what the recipe left unchecked', bought('أ', [blend({ unchecked: true })], 4), { unchecked: true }],
  [
    'all that merged',
    [
      typed('خلطة جدتي', 1),
      ...bought('أ', [blend({ allergenTags: ['nuts'] })], 4),
      ...bought('ب', [blend({ allergenTags: ['soy'] })], 4),
    ],
    { allergens: ['nuts', 'soy'] },
  ],
  [
    'a food that the dictionary has since tagged',
    [{ ...typed('مناديل', 1), foodId: 'butter' }],
    { allergens: ['dairy'] },
  ],
])('an item knows the allergens of %s', (_, purchases, facts) => {
  expect(oneByOne(purchases).map(itemFacts)).toMatchObject([facts]);
});

test('a checked item never merges', () => {
  const [item] = add([], [typed('خبز', 2)]);
  expect(add([{ ...item, checked: true }], [typed('خبز', 3)]).map(({ amount }) => amount)).toEqual([2, 3]);
});

test('swaps are bought in place of the allergen, and omissions not at all', () => {
  const dish = recipe('أ', [
    { ...portion('ghee', 2, 'tbsp'), swaps: [portion('olive-oil', 1, 'tbsp')] },
    { ...portion('almond'), optional: true },
  ]);
  const choices = [choiceOf(dish.ingredients[0], dish.ingredients[0].swaps[0]), choiceOf(dish.ingredients[1], null)];
  expect(recipePurchases(dish, fitIngredients(dish, choices, ['dairy', 'nuts']), listing(8))).toMatchObject([
    { foodId: 'olive-oil', amount: 2 },
  ]);
});

test('an item reads as it does in the recipe', () => {
  const units = fc.constantFrom<Unit>('g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'cup', 'piece');
  const property = fc.property(
    fc.integer({ min: 1, max: 4000 }),
    units,
    fc.integer({ min: 1, max: 50 }),
    (quarters, unit, people) => {
      const part = portion('rice', quarters / 4, unit);
      expect(itemAmountText(add([], bought('أ', [part], people))[0])).toBe(handyText(showAmount(part, 4, people)));
    },
  );
  fc.assert(property, { seed: 5 });
});

test('shared text is grouped, right to left, and without checked items', () => {
  const [milk, ...rest] = add(
    [],
    [
      typedPurchase('حليب', 1, 'l', 'dairy'),
      typedPurchase('سكر', 2.5, 'cup', 'pantry'),
      typedPurchase('نعناع', null, null, 'produce'),
    ],
  );
  const wording = { title: 'قائمة', heading: String, warning: () => '' };
  expect(shareText([{ ...milk, checked: true }, ...rest], wording).split('\n')).toEqual([
    '\u200fقائمة',
    '',
    '\u200fproduce:',
    '\u200f• نعناع',
    '',
    '\u200fpantry:',
    '\u200f• سكر: كوبان ونصف',
  ]);
});

test('an item is marked optional until a dish needs it', () => {
  const garnish = { ...portion('almond', 50, 'g'), optional: true };
  const list = add([], bought('أ', [garnish], 4));
  expect(add(list, bought('ب', [garnish], 4)).map(itemAmountText)).toEqual(['100 غ، اختياري']);
  expect(add(list, bought('ب', [portion('almond', 50, 'g')], 4)).map(itemAmountText)).toEqual(['100 غ']);
});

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

describe('what is bought', () => {
  const dish = recipe('أ', [portion('rice', 400, 'g')]);
  const boughtFor = (slot?: string) =>
    add([], recipePurchases(dish, fitIngredients(dish, [], []), listing(4, slot))).map((item) => ({
      ...item,
      checked: true,
    }));

  test.each([
    [undefined, null],
    ['2026-12-26_6_lunch', null],
    ['2027-01-02_0_lunch', expect.objectContaining({ cleared: true })],
  ])('for the meal %s is cleared to %j', (slot, after) =>
    expect(Object.values(clearing(boughtFor(slot), '2027-01-10'))).toEqual([after]),
  );

  test.each([
    ['2027-01-12', 1],
    ['2027-01-15', 0],
  ])('on 6 January is taken over by a meal moved on %s: %d', (today, count) => {
    const meal = { weekStart: '2027-01-09', day: 6, meal: 'lunch', recipeId: dish.id, people: 4 } as const;
    expect(takenOver(boughtFor('2027-01-09_0_lunch'), {}, meal, listing(4), today)).toHaveLength(count);
  });
});
