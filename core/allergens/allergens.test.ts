import fc from 'fast-check';

import { foodById } from '../foods/dictionary';
import { summarise } from '../recipe/summary';
import { ALLERGENS, type Allergen } from '../recipe/vocabulary';
import { portion, recipe, step } from '../testing/recipes';
import { findings } from './findings';
import { choiceOf, choicesInForce, fitIngredients, waysRound } from './fit';
import { standingOf } from './standing';
import { isEmptied, markStep } from './step-changes';
import { admit, foodFacts, judge, warnOfBoth } from './verdict';

const EVERY_SET = Array.from({ length: 512 }, (_, bits) => ALLERGENS.filter((__, position) => bits & (1 << position)));
const facts = (allergens: string[], more = {}) => ({ allergens, dependsOnBrand: [] as string[], ...more });
const tags = fc.subarray([...ALLERGENS], { maxLength: 3 });

describe('the rule', () => {
  test.each<[string, ReturnType<typeof facts>, Allergen[], string]>([
    ['a shared allergen', facts(['nuts', 'dairy']), ['dairy'], 'blocked'],
    ['one that depends on the brand', facts(['soy'], { dependsOnBrand: ['soy'] }), ['soy'], 'blocked'],
    ['peanuts are not nuts', facts(['peanuts']), ['nuts'], 'clear'],
    ['an unchecked name', facts([], { unchecked: true }), ['eggs'], 'unchecked'],
    ['blocked comes before unchecked', facts(['eggs'], { unchecked: true }), ['eggs'], 'blocked'],
    ['a tag from a newer catalogue', facts(['wheat']), ['gluten'], 'unchecked'],
    ['no allergies', facts(['eggs'], { unchecked: true }), [], 'clear'],
  ])('%s', (_, item, declared, verdict) => expect(judge(item, declared)).toBe(verdict));

  test('for all 512 sets, hide mode and recommendations hold exactly what is not blocked', () => {
    const dishes = fc
      .sample(fc.tuple(tags, fc.boolean()), { seed: 7, numRuns: 150 })
      .map(([allergens, unchecked]) => facts(allergens, { unchecked })) as (ReturnType<typeof facts> & {
      unchecked: boolean;
    })[];
    for (const allergens of EVERY_SET) {
      const free = dishes.filter((dish) => !dish.allergens.some((tag) => allergens.includes(tag as Allergen)));
      expect(admit(dishes, { allergens, allergyMode: 'hide' }, 'browse')).toEqual(free);
      expect(admit(dishes, { allergens, allergyMode: 'warn' }, 'recommend')).toEqual(
        free.filter((dish) => !dish.unchecked || allergens.length === 0),
      );
      expect(admit(dishes, { allergens, allergyMode: 'warn' }, 'browse')).toHaveLength(dishes.length);
      expect(admit(dishes, { allergens, allergyMode: 'hide' }, 'kept')).toHaveLength(dishes.length);
    }
  });

  test('two copies that disagree warn of both, and certain beats by-brand', () => {
    const merged = warnOfBoth(
      facts(['soy', 'dairy'], { dependsOnBrand: ['soy', 'dairy'] }),
      facts(['gluten', 'dairy']),
    );
    expect(merged).toEqual({ allergens: ['gluten', 'dairy', 'soy'], dependsOnBrand: ['soy'] });
  });
});

describe('making it fit', () => {
  const dish = recipe(
    'أرز',
    [
      { ...portion('ghee', 2, 'tbsp'), swaps: [portion('sesame-oil', 2, 'tbsp'), portion('olive-oil', 1.5, 'tbsp')] },
      { ...portion('almond', 40, 'g'), optional: true },
      portion('soy-sauce', 1, 'tbsp'),
    ],
    {
      steps: [
        step('نسخن السمن ونضيف صلصة الصويا', { ingredientIds: ['i1', 'i3'] }),
        step('ندهن الوجه بباقي السمن وننثر المكسرات', { ingredientIds: ['i2'] }),
      ],
    },
  );
  const [ghee, almond] = dish.ingredients;
  const choices = [choiceOf(ghee, ghee.swaps[0]), choiceOf(almond, null)];

  test('offers only what is free of all the allergens, and only for what is blocked', () => {
    expect(waysRound(ghee, ['dairy', 'sesame']).map((way) => way?.foodId)).toEqual(['olive-oil']);
    expect(waysRound(almond, ['nuts'])).toEqual([null]);
    expect(waysRound(ghee, ['nuts'])).toEqual([]);
  });

  test.each<[string, Allergen[], string, object]>([
    ['every source is changed', ['dairy', 'nuts'], dish.updatedAt, { mended: ['nuts', 'dairy'], nothingLeft: true }],
    ['another allergen stays', ['dairy', 'soy'], dish.updatedAt, { mended: ['dairy'], nothingLeft: false }],
    ['the copy is old', ['dairy'], '2028', { mended: [], nothingLeft: false }],
  ])('the standing when %s', (_, declared, updatedAt, standing) =>
    expect(standingOf(dish, { ...summarise(dish), updatedAt }, choices, declared)).toMatchObject({
      verdict: 'blocked',
      ...standing,
    }),
  );

  test('a choice lapses with a new allergy, or when the line becomes another food', () => {
    expect(choicesInForce(fitIngredients(dish, choices, ['dairy', 'nuts']))).toEqual(choices);
    expect(choicesInForce(fitIngredients(dish, choices, ['dairy', 'nuts', 'sesame']))).toEqual([choices[1]]);
    const rewritten = recipe('أرز', [{ ...portion('butter'), swaps: ghee.swaps }, portion('almond')]);
    expect(choicesInForce(fitIngredients(rewritten, choices, ['dairy', 'nuts']))).toEqual([]);
  });

  test('for all 512 sets, no stored choice brings in a declared allergen', () => {
    const lines = fc.sample(fc.tuple(tags, tags), { seed: 11, numRuns: 60 });
    const random = recipe(
      'طبق',
      lines.map(([own, swap]) => ({
        ...portion('rice'),
        allergenTags: own,
        swaps: [{ ...portion('water'), allergenTags: swap }],
      })),
    );
    const all = random.ingredients.map((ingredient) => choiceOf(ingredient, ingredient.swaps[0]));
    let taken = 0;
    for (const declared of EVERY_SET) {
      const changed = fitIngredients(random, all, declared).filter((item) => item.changed);
      taken += changed.length;
      expect(
        changed.flatMap(({ used }) => used!.allergenTags).filter((tag) => declared.includes(tag as Allergen)),
      ).toEqual([]);
    }
    expect(taken).toBeGreaterThan(0);
  });

  test('the banner tells contains from by-brand, and still names what was replaced', () => {
    const declared: Allergen[] = ['gluten', 'dairy', 'soy', 'fish'];
    const found = findings(
      dish,
      { ...dish, allergens: [...dish.allergens, 'fish'] },
      fitIngredients(dish, choices, declared),
      declared,
    );
    expect(found).toMatchObject([
      { allergen: 'gluten', contains: [], dependsOnBrand: ['صلصة صويا'] },
      { allergen: 'dairy', contains: [], changed: [{ original: ghee }] },
      { allergen: 'fish', contains: [], dependsOnBrand: [], changed: [] },
      { allergen: 'soy', contains: ['صلصة صويا'] },
    ]);
  });

  test('the banner names a food of a step beside the ingredients with the same allergen, but none twice', () => {
    const soup = recipe('شوربة', [portion('vermicelli'), portion('mozzarella')], {
      source: 'user',
      steps: [step('نضيف الشعيرية والجبن'), step('يقدم مع البرغل')],
    });
    expect(findings(soup, soup, fitIngredients(soup, [], []), ['gluten', 'dairy'])).toMatchObject([
      { contains: ['شعيرية'], mentioned: ['البرغل'] },
      { allergen: 'dairy', mentioned: [] },
    ]);
  });

  test('the banner names a note or a step when the allergen is only there', () => {
    const salad = recipe('سلطة', [{ ...portion('lettuce'), note: 'مع رشة سمسم', allergenTags: ['sesame'] }], {
      source: 'user',
      steps: [step('ننثر اللوز')],
      allergens: ['nuts', 'sesame'],
    });
    expect(findings(salad, salad, fitIngredients(salad, [], []), ['nuts', 'sesame'])).toMatchObject([
      { mentioned: ['اللوز'] },
      { contains: ['خس (مع رشة سمسم)'] },
    ]);
  });

  test('every step that adds or names a changed ingredient is marked', () => {
    const fitted = fitIngredients(dish, choices, ['dairy', 'nuts']);
    const [first, second] = dish.steps.map((each) => markStep(each, fitted));
    expect(first.runs.filter(({ change }) => change).map(({ text }) => text)).toEqual(['السمن']);
    expect(second.runs.filter(({ change }) => change).map(({ text }) => text)).toEqual(['السمن', 'المكسرات']);
    expect(second.runs.map(({ text }) => text).join('')).toBe(dish.steps[1].text);
    expect(second.changes.map(({ original }) => original.foodId).sort()).toEqual(['almond', 'ghee']);
  });
});

test.each([
  ['gluten-free-breadcrumb', 'breadcrumb'],
  ['gluten-free-breadcrumb', 'panko'],
  ['gluten-free-bread', 'toast'],
  ['gluten-free-pasta', 'spaghetti'],
  ['gluten-free-biscuit', 'tea-biscuit'],
])('%s keeps every allergen of %s but gluten', (make, ordinary) => {
  const tagsOf = (id: string) => foodFacts(foodById(id)!).allergens;
  expect(tagsOf(ordinary).filter((tag) => !tagsOf(make).includes(tag))).toEqual(['gluten']);
});

test.each([
  ['نسلق البيض 8 دقائق.', ['egg'], true],
  ['نقلي البيض في الزيت.', ['egg', 'vegetable-oil'], true],
  ['نقلّب البيض في السمن.', ['egg', 'ghee'], true],
  ['نقلي البيض والطماطم.', ['egg', 'tomato'], false],
  ['ندهنها بالبيض ونخبزها 20 دقيقة.', ['egg'], false],
  ['نبرّده ساعة ونزينه بالبيض.', ['egg'], false],
  ['نسخّن الزيت.', ['vegetable-oil'], false],
])('with the egg left out, "%s" of %j has nothing left to wait for: %s', (text, foodIds, expected) => {
  const dish = recipe(
    'طبق',
    foodIds.map((id) => ({ ...portion(id), optional: true })),
  );
  const fitted = fitIngredients(dish, [choiceOf(dish.ingredients[0], null)], ['eggs']);
  expect(isEmptied(step(text, { ingredientIds: dish.ingredients.map(({ id }) => id) }), fitted)).toBe(expected);
});
