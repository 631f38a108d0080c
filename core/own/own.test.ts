import { judge } from '../allergens/verdict';
import { readRecipe } from '../import/read-recipe';
import { summarise } from '../recipe/summary';
import { asRecipe } from './as-recipe';
import { BLANK_DRAFT, BLANK_INGREDIENT, draftOf, draftOfImport, recipeFormSchema, type Draft } from './form';
import { NO_TAG_CHANGES, ownRecipeSchema, type OwnRecipe } from './schema';
import { changesFor, readOwnIngredient } from './tags';

const line = (name: string, fields = {}) => ({ ...BLANK_INGREDIENT, name, ...fields });
const VALID: Draft = {
  ...BLANK_DRAFT,
  title: 'طبقي',
  ingredients: [line('أرز', { amount: '٢' })],
  steps: [{ text: 'نطبخه', minutes: '' }],
};
const saved = (draft: Partial<Draft>) =>
  ownRecipeSchema.parse({
    ...recipeFormSchema.parse({ ...VALID, ...draft }),
    id: 'own_1',
    updatedAt: '2027-01-06T00:00:00.000Z',
  });

test.each<[Partial<Draft>, string]>([
  [{ title: ' ك ' }, 'title'],
  [{ title: 'ك'.repeat(121) }, 'title'],
  [{ baseServings: '' }, 'baseServings'],
  [{ baseServings: '51' }, 'baseServings'],
  [{ baseServings: '2.5' }, 'baseServings'],
  [{ ingredients: [] }, 'ingredients'],
  [{ ingredients: [line(' ')] }, 'ingredients.0.name'],
  [{ ingredients: [line('أرز', { amount: '0' })] }, 'ingredients.0.amount'],
  [{ steps: [] }, 'steps'],
  [{ steps: [{ text: 'ننتظر', minutes: '0' }] }, 'steps.0.minutes'],
  [{ steps: [{ text: 'ننتظر', minutes: '601' }] }, 'steps.0.minutes'],
])('the Editor refuses %j in Arabic, at its field', (draft, path) => {
  const issues = recipeFormSchema.safeParse({ ...VALID, ...draft }).error?.issues ?? [];
  expect(issues.map((issue) => [issue.path.join('.'), /^[^a-z]+$/i.test(issue.message)])).toEqual([[path, true]]);
});

test('opening and saving a recipe changes nothing', () => {
  const first = saved({
    baseServings: '٥٠',
    ingredients: [line('حليب', { amount: '1½', unit: 'cup', note: 'دافئ' })],
    steps: [{ text: 'نغلي', minutes: '600' }],
  });
  expect(first).toMatchObject({ baseServings: 50, ingredients: [{ amount: 1.5 }], steps: [{ timerSeconds: 36_000 }] });
  expect(saved(draftOf(first))).toEqual(first);
});

test.each<[string, Partial<Draft>, string[], boolean]>([
  ['a known name', { ingredients: [line('طحينة')] }, ['sesame'], false],
  ['an unknown name', { ingredients: [line('خلطة جدتي السرية')] }, [], true],
  [
    'an unknown name that the cook confirmed',
    { ingredients: [line('خلطة جدتي السرية', { tags: { added: ['nuts'], removed: [], confirmed: true } })] },
    ['nuts'],
    false,
  ],
  [
    'a tag that the cook removed',
    {
      ingredients: [line('دقيق', { tags: { added: [], removed: ['gluten'], confirmed: false } })],
      steps: [{ text: 'ننخل الدقيق', minutes: '' }],
    },
    [],
    false,
  ],
  ['the note', { ingredients: [line('أرز', { note: 'مع الشعيرية' })] }, ['gluten'], false],
  ['the title alone', { title: 'أرز باللوز' }, ['nuts'], false],
  ['the closing notes alone', { about: 'ملاحظة: يزين باللوز والصنوبر' }, ['nuts'], false],
  ['a step alone', { steps: [{ text: 'ندهن الصينية بالزبدة', minutes: '' }] }, ['dairy'], false],
  ['a dual in a step', { steps: [{ text: 'غمسيها في صفارين', minutes: '' }] }, ['eggs'], false],
  ['a cheese by its adjective', { steps: [{ text: 'رشي الرومي على الوش', minutes: '' }] }, ['dairy'], false],
  ['the same after another food', { steps: [{ text: 'رشي الزيتون والرومي', minutes: '' }] }, ['dairy'], false],
  ['a pepper by that adjective', { steps: [{ text: 'نضيف الفلفل الأخضر الرومي', minutes: '' }] }, [], false],
  [
    'a listed turkey by that adjective',
    { ingredients: [line('ديك رومي')], steps: [{ text: 'نغسل الرومي', minutes: '' }] },
    [],
    false,
  ],
  ['a step that says neither', { steps: [{ text: 'من غير سمنة ولا لبن', minutes: '' }] }, [], false],
  ['a step that says or', { steps: [{ text: 'حطي زيت ولا زبدة', minutes: '' }] }, ['dairy'], false],
  ['a title that says without', { title: 'أرز بدون بيض' }, [], false],
])('allergens from %s', (_, draft, allergens, unchecked) => {
  const read = summarise(asRecipe(saved(draft)));
  expect([read.allergens.filter((tag) => !read.dependsOnBrand.includes(tag)), read.unchecked]).toEqual([
    allergens,
    unchecked,
  ]);
});

test.each([
  [['لحم مفروم', 'بصل'], false],
  [['بطاطس'], true],
])('a kofta of %j is taken for a bought one: %s', (names, isBought) => {
  const dish = asRecipe(saved({ title: 'كفتة مشوية', ingredients: names.map((name) => line(name)) }));
  expect(dish.dependsOnBrand.includes('eggs')).toBe(isBought);
});

test('only the cook’s changes are stored', () => {
  expect(changesFor(line('طحينة'), ['sesame', 'peanuts'])).toEqual({
    added: ['peanuts'],
    removed: [],
    confirmed: false,
  });
  expect(changesFor(line('طحينة'), [])).toEqual({ added: [], removed: ['sesame'], confirmed: false });
});

test.each([
  [
    ['أرز', 'بصل'],
    ['نقلي البصل', 'نضيف الأرز إلى البصل'],
    [[2], [1]],
  ],
  [['بطاطس', 'زيت زيتون'], ['نقلي البطاطس في الزيت'], [[1, 2]]],
  [
    ['مي', 'خلطة جدتي'],
    ['نضيف العدس والمي', 'ثم الخلطة'],
    [[1], [2]],
  ],
  [['زهرة', 'عدس'], ['اسلقي العدس والزهرة'], [[1, 2]]],
  [['قرنبيط'], ['اسلقي العدس والزهرة'], [[1]]],
  [['كوسا وباذنجان'], ['نقلي الباذنجان', 'نضيف الكوسا'], [[1], []]],
  [
    ['هيل', 'حليب جوز الهند'],
    ['نطحن الهيل', 'نضيف الحليب'],
    [[1], [2]],
  ],
  [['ماء', 'ماء ورد'], ['نغلي الماء'], [[1]]],
  [['ماء ورد'], ['نغلي السكر مع الماء'], [[]]],
  [['صلصة صويا'], ['نضيف صلصة الطماطم'], [[]]],
  [['زبدة فول سوداني'], ['ندهن القالب بالزبدة'], [[]]],
])('each of %j shows at the first step that names it', (names, texts, expected) => {
  const steps = texts.map((text) => ({ text, minutes: '' }));
  const dish = asRecipe(saved({ ingredients: names.map((name) => line(name)), steps }));
  const numberOf = (id: string) => dish.ingredients.findIndex((ingredient) => ingredient.id === id) + 1;
  expect(dish.steps.map(({ ingredientIds }) => ingredientIds.map(numberOf))).toEqual(expected);
});

test.each([
  ['2-3 حبات بندورة', '2-3 حبات لكل 4 أشخاص'],
  ['2-3 بيضات مخفوقة', 'مخفوقة، 2-3 لكل 4 أشخاص'],
  ['كوب إلى كوبين ماء', 'كوب إلى كوبين لكل 4 أشخاص'],
  ['بصلة أو بصلتين', 'أو بصلتين لكل 4 أشخاص'],
  ['كوب (200 غ) سكر', '200 غ لكل 4 أشخاص'],
  ['200 غ سكر (كوب)', 'كوب لكل 4 أشخاص'],
  ['200 غ زبدة (قالب)', 'قالب لكل 4 أشخاص'],
  ['8 oz cream cheese', '8 oz لكل 4 أشخاص'],
  ['كوب زيت أو نصف كوب سمن', 'أو نصف كوب سمن لكل 4 أشخاص'],
  ['ملعقة نشا مذابة في ربع كوب ماء', 'مذابة في ربع كوب ماء لكل 4 أشخاص'],
  ['3 بيضات (2 للعجين و1 للدهن)', '2 للعجين و1 للدهن لكل 4 أشخاص'],
  ['علبة (400 غ) حمص', '400 غ لكل علبة'],
  ['دجاجة (1200 غرام)', '1200 غرام لكل حبة'],
  ['2 علبة حمص (400 غ)', '400 غ في مقادير 4 أشخاص'],
  ['دجاجة وزن 1 كيلو', 'وزن 1 كيلو'],
  ['4 قطع سمك كل قطعة 200 غ', 'كل قطعة 200 غ'],
  ['دجاجة مقطعة 8 قطع', '8 قطع'],
  ['كيلو بطاطا مقطعة شرائح بسمك 1 سم', 'مقطعة شرائح بسمك 1 سم'],
  ['كيلو بطاطا (حبة كبيرة)', 'حبة كبيرة'],
])('the note of %s holds for any number of people', (text, note) => {
  const result = readRecipe(JSON.stringify({ title: 'طبقي', baseServings: 4, ingredients: [text], steps: ['نطبخه'] }));
  if ('errors' in result) throw new Error(result.errors[0].message);
  expect(asRecipe(saved(draftOfImport(result.recipe))).ingredients[0]?.note).toBe(note);
});

test('an imported tag that the name does not give is kept, and missing servings are asked for', () => {
  const result = readRecipe(
    JSON.stringify({
      title: 'Rice',
      ingredients: [{ name: 'Rice', amount: 1, unit: 'cup', allergenTags: ['soy'] }],
      steps: [{ text: 'Cook' }],
    }),
  );
  const draft = 'recipe' in result && draftOfImport(result.recipe);
  expect(draft).toMatchObject({ source: 'external', baseServings: '', ingredients: [{ tags: { added: ['soy'] } }] });
});

describe('an imported tag outside the nine', () => {
  const imported = (tag: string) => {
    const ingredients = [{ name: 'أرز', amount: 1, unit: 'cup', allergenTags: [tag] }];
    const result = readRecipe(JSON.stringify({ title: 'طبقي', baseServings: 2, ingredients, steps: ['نطبخه'] }));
    if ('errors' in result) throw new Error(result.errors[0].message);
    return saved(draftOfImport(result.recipe));
  };
  const verdict = (own: OwnRecipe) => judge(summarise(asRecipe(own)), ['nuts', 'dairy', 'gluten']);

  test.each([
    ['pistachio', 'blocked'],
    ['tree_nuts', 'blocked'],
    ['Milk', 'blocked'],
    ['قمح', 'blocked'],
    ['celery', 'unchecked'],
    ['E-22', 'unchecked'],
  ])('%s leaves the saved recipe %s, also after an edit', (tag, expected) => {
    expect(verdict(imported(tag))).toBe(expected);
    expect(verdict(saved(draftOf(imported(tag))))).toBe(expected);
  });

  test('stays not checked when other tags change, until the cook confirms it', () => {
    const own = imported('celery');
    const [rice] = own.ingredients;
    rice.tags = changesFor(rice, ['soy']);
    expect(verdict(own)).toBe('unchecked');
    rice.tags.confirmed = true;
    expect(verdict(own)).toBe('clear');
  });
});

test.each([
  ['cup', ['gluten']],
  ['piece', []],
  ['kg', []],
] as const)('فرخة by the %s has %j', (unit, tags) =>
  expect(readOwnIngredient({ name: 'فرخة', unit, tags: NO_TAG_CHANGES }).allergenTags).toEqual(tags),
);
