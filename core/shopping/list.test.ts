import fc from 'fast-check';

import { choiceOf, fitIngredients } from '../allergens/fit';
import { handyText, showAmount } from '../quantity/show';
import type { Unit } from '../recipe/vocabulary';
import { portion, recipe } from '../testing/recipes';
import { add, bought, listing, typed } from '../testing/shopping';
import { itemAmountText, itemFacts, recipePurchases, typedPurchase, type Purchase, type ShoppingItem } from './list';
import { shareText } from './share-text';

const oneByOne = (purchases: Purchase[]) =>
  purchases.reduce<ShoppingItem[]>((list, purchase) => add(list, [purchase]), []);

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
  ['one of a food that its own name counts', [typed('بيضة', 1, 'piece')], ['1']],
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
