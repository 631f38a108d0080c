import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { MAX_IMPORT_BYTES, type ImportedRecipe } from '../own/imported';
import { MAX_LETTERS, PROBLEMS } from './problems';
import { readRecipe } from './read-recipe';

function fixture(file: string): string {
  return readFileSync(join(__dirname, 'fixtures', file), 'utf8');
}

function recipeOf(text: string): ImportedRecipe {
  const result = readRecipe(text);
  if ('errors' in result) throw new Error(JSON.stringify(result.errors));
  return result.recipe;
}

const KABSA = fixture('kabsa.txt');
const RECORD = fixture('record.json');
const GRAPH = fixture('graph.json');
/** Each text follows a line of its title, servings, count of ingredients, and each step's timer in minutes. */
const PASTED = fixture('pasted.txt')
  .split('===== ')
  .slice(1)
  .map((entry) => [entry.slice(0, entry.indexOf('\n')), entry.slice(entry.indexOf('\n'))] as const);

function record(changes: object): string {
  return JSON.stringify({ ...JSON.parse(RECORD), ...changes });
}

function schemaOrg(changes: object): string {
  return JSON.stringify({
    '@type': 'Recipe',
    name: 'شاي',
    recipeIngredient: ['كوب ماء'],
    recipeInstructions: 'نغليه',
    ...changes,
  });
}

describe('pasted text', () => {
  test('fills every field', () => {
    expect(recipeOf(KABSA)).toMatchObject({
      title: 'كبسة الدجاج',
      baseServings: 4,
      prepMinutes: 20,
      cookMinutes: 60,
      about: '',
      ingredients: [
        { amount: 1.5, unit: 'kg' },
        { name: 'أرز بسمتي', amount: 3, unit: 'cup' },
        { name: 'سمن', amount: 2, unit: 'tbsp', allergenTags: ['dairy'] },
        { name: 'ملح', amount: null, unit: 'to_taste' },
        { group: 'للتزيين', amount: 0.5, allergenTags: ['nuts'] },
      ],
      steps: [
        { text: 'نحمر الدجاج في السمن 10 دقائق.', timerSeconds: 600 },
        { timerSeconds: 1800 },
        { timerSeconds: null },
      ],
    });
  });

  test.each(PASTED)('%s', (expected, text) => {
    const { title, baseServings, ingredients, steps } = recipeOf(text);
    const timers = steps.map(({ timerSeconds }) => (timerSeconds ? timerSeconds / 60 : '-'));
    expect([title, baseServings, ingredients.length, timers.join(' ')].join(' | ')).toBe(expected);
  });

  test.each([
    ['a byte-order mark', `\ufeff${KABSA}`],
    ['Windows line ends', KABSA.replace(/\n/g, '\r\n')],
    ['old Mac line ends', KABSA.replace(/\n/g, '\r')],
    ['Arabic digits', KABSA.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)))],
    ['direction marks', KABSA.replace(/^/gm, '\u200f')],
    ['hard spaces', KABSA.replace(/ /g, '\u00a0')],
    ['decomposed letters', KABSA.normalize('NFD')],
    ['HTML', KABSA.replace(/^.+$/gm, '<p>$&</p>')],
  ])('reads the same with %s', (_, text) => {
    expect(readRecipe(text)).toEqual(readRecipe(KABSA));
  });

  test('keeps the lines that are neither ingredient nor step', () => {
    expect(recipeOf(`${KABSA}ملاحظة: تقدم مع السلطة\nبالهناء والشفاء`).about).toBe(
      'ملاحظة: تقدم مع السلطة\nبالهناء والشفاء',
    );
  });

  test('keeps a sentence among the ingredients as one when it names an allergen', () => {
    const { ingredients } = recipeOf(KABSA.replace('للتزيين:', 'نضيف بعض السمسم لمن يحب'));
    expect(ingredients.flatMap(({ allergenTags }) => allergenTags)).toContain('sesame');
  });
});

describe('JSON', () => {
  test("reads the app's own record", () => {
    expect(recipeOf(RECORD)).toEqual({
      title: 'Chicken Mandi',
      baseServings: 4,
      cuisine: 'yemeni',
      difficulty: 'intermediate',
      prepMinutes: 20,
      cookMinutes: 60,
      about: '',
      ingredients: [{ name: 'Rice', amount: 500, unit: 'g', allergenTags: [], dependsOnBrand: [], recognised: true }],
      steps: [{ text: 'Wash the rice', timerSeconds: null }],
    });
  });

  test("adds a file's tags to those of the name, and takes none away", () => {
    const ingredients = [
      { name: 'طحينة', amount: '٢', unit: 'tbsp', allergenTags: ['soy'] },
      { name: 'ملح', unit: 'to_taste', allergenTags: ['celery'] },
    ];
    expect(recipeOf(record({ ingredients })).ingredients).toMatchObject([
      { amount: 2, allergenTags: ['sesame', 'soy'], dependsOnBrand: [], recognised: true },
      { amount: null, allergenTags: [], recognised: false },
    ]);
  });

  test.each([
    ['a file', GRAPH],
    ['a script tag', `<script type="application/ld+json">${GRAPH}</script>`],
    [
      'a page',
      `<html><script>var a = 1 < 2;</script><script type="application/ld+json">{"@type":"WebSite"}</script><SCRIPT type='application/ld+json'>${GRAPH}</SCRIPT></html>`,
    ],
    ['a code fence', `\`\`\`json\n${GRAPH}\`\`\``],
    ['a list with a trailing comma', `[${GRAPH},]`],
  ])('reads a schema.org graph from %s', (_, text) => {
    expect(recipeOf(text)).toMatchObject({
      title: 'بسبوسة & قطر',
      about: 'حلى سريع',
      baseServings: 8,
      cuisine: 'egyptian',
      prepMinutes: 15,
      cookMinutes: 45,
      ingredients: [{ allergenTags: ['gluten'] }, { amount: 0.5, unit: 'cup' }, { name: 'سكر' }],
      steps: [
        { text: 'العجينة: نخلط السميد والسمن.' },
        { text: 'نخبزها 30 دقيقة.', timerSeconds: 1800 },
        { text: 'نسقيها بالقطر.' },
      ],
    });
  });

  test.each([
    [{ recipeYield: 'تكفي 4-6 أشخاص' }, { baseServings: 4 }],
    [{ recipeYield: 'تكفي ٤ نفرات' }, { baseServings: 4 }],
    [{ recipeYield: '24 cookies' }, { baseServings: null, about: '24 cookies' }],
    [
      { cookTime: 'P0Y0M0DT1H30M0.000S', prepTime: '10 minutes' },
      { cookMinutes: 90, prepMinutes: 10 },
    ],
    [
      { recipeIngredient: 'للعجينة:\nكوب دقيق<br>بيضة' },
      { ingredients: [{ group: 'للعجينة', name: 'دقيق' }, { name: 'بيض' }] },
    ],
    [
      { recipeIngredient: ['Butter', 'Sauce', '2'] },
      { ingredients: [{ name: 'Butter' }, { name: 'Sauce', amount: 2 }] },
    ],
    [
      { recipeIngredient: [{ '@type': 'PropertyValue', name: 'flour', value: 200, unitCode: 'GRM' }] },
      { ingredients: [{ amount: 200, unit: 'g' }] },
    ],
    [
      { recipeIngredient: [{ quantity: 2, unit: { name: 'cups' }, food: { name: 'milk' } }] },
      { ingredients: [{ amount: 2, unit: 'cup' }] },
    ],
    [
      { recipeInstructions: '<ol><li>نغلي الماء</li><li>نصبه</li></ol>' },
      { steps: [{ text: 'نغلي الماء' }, { text: 'نصبه' }] },
    ],
    [{ recipeInstructions: ['1. نغلي الماء', '', '2. نصبه'] }, { steps: [{ text: 'نغلي الماء' }, { text: 'نصبه' }] }],
    [{ recipeInstructions: [{ '@id': '#a' }], hasPart: { '@id': '#a', text: 'نصبه' } }, { steps: [{ text: 'نصبه' }] }],
    [
      {
        recipeInstructions: {
          '@type': 'ItemList',
          itemListElement: [
            { position: 2, text: 'ب' },
            { position: 1, item: { text: 'أ' } },
          ],
        },
      },
      { steps: [{ text: 'أ' }, { text: 'ب' }] },
    ],
  ])('reads %j', (changes, expected) => {
    expect(recipeOf(schemaOrg(changes))).toMatchObject(expected);
  });
});

describe('refusals', () => {
  test.each([
    ['nothing', ' \n', [PROBLEMS.empty]],
    ['a link', 'https://example.com/kabsa', [PROBLEMS.link]],
    ['another encoding', '\ufffd\ufffd\ufffd \ufffd\ufffd', [PROBLEMS.notText]],
    ['prose', 'مرحبا بكم', [PROBLEMS.noIngredients, PROBLEMS.noSteps]],
    ['a list alone', 'كوب أرز\nملح', [PROBLEMS.noSteps]],
    ['cut-off JSON', RECORD.slice(0, 99), [PROBLEMS.brokenJson]],
    ['other JSON', '{"a":1}', [PROBLEMS.noRecipe]],
    ['no steps', record({ steps: [] }), [PROBLEMS.emptySteps]],
    [
      'several faults',
      record({ title: true, baseServings: 51, ingredients: [] }),
      [PROBLEMS.title, PROBLEMS.servings, PROBLEMS.emptyIngredients],
    ],
    [
      'bad entries',
      record({ ingredients: [{ amount: 1 }, { name: 'ملح', amount: -1 }], steps: [{ index: 0 }] }),
      [PROBLEMS.namelessIngredient(1), PROBLEMS.badAmount(2), PROBLEMS.textlessStep(1)],
    ],
    ['over 1 MB in bytes', 'ع'.repeat(MAX_IMPORT_BYTES / 2 + 1), [PROBLEMS.tooLarge]],
    ['overlong text', '('.repeat(MAX_LETTERS + 1), [PROBLEMS.tooLong]],
    ['an overlong step', record({ steps: ['!'.repeat(MAX_LETTERS)] }), [PROBLEMS.tooLong]],
    ['too many lines', 'ملح\n'.repeat(2001), [PROBLEMS.tooManyLines]],
    ['too many ingredients', record({ ingredients: new Array(201).fill('ملح') }), [PROBLEMS.tooManyIngredients]],
    ['too many steps', record({ steps: new Array(201).fill('نقلب') }), [PROBLEMS.tooManySteps]],
    ['deep nesting', '['.repeat(2000) + ']'.repeat(2000), [PROBLEMS.tooDeep]],
  ])('%s', (_, text, errors) => {
    expect(readRecipe(text)).toEqual({ errors });
  });
});

describe('any input', () => {
  function expectUsable(text: string): void {
    const result = readRecipe(text);
    if ('errors' in result) return expect(result.errors).not.toEqual([]);
    const { ingredients, steps, prepMinutes, cookMinutes } = result.recipe;
    expect(ingredients.length * steps.length).toBeGreaterThan(0);
    expect([prepMinutes, cookMinutes].every(Number.isInteger)).toBe(true);
    for (const { timerSeconds } of steps)
      expect(timerSeconds === null || (timerSeconds % 60 === 0 && timerSeconds <= 36000)).toBe(true);
  }

  test('shuffled lines open or are refused', () => {
    const line = fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom(...fixture('pasted.txt').split('\n')) },
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(fc.array(line, { maxLength: 20, size: 'max' }), (lines) => expectUsable(lines.join('\n'))),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('any value in any field opens or is refused', () => {
    const key = fc.constantFrom(
      ...Object.keys(JSON.parse(RECORD)),
      'name',
      'amount',
      'unit',
      'text',
      'timerSeconds',
      '@type',
      'itemListElement',
    );
    const fields = fc.dictionary(key, fc.jsonValue());
    const changes = fc.dictionary(key, fc.oneof(fc.jsonValue(), fc.array(fields)));
    fc.assert(
      fc.property(changes, (changed) => expectUsable(record(changed))),
      { seed: 1, numRuns: 1000 },
    );
  });

  test.each([
    ' ',
    '1/',
    '(',
    '<a ',
    '<script>',
    ' ـ',
    '• ',
    'المقادير: ',
    '1- ',
    'دقيق أو ',
    'حليب لوز أو ',
    'بدون بيض ',
  ])('ends on a long run of "%s"', (piece) => {
    expectUsable(KABSA.replace('للتزيين:', piece.repeat(MAX_LETTERS / 2 / piece.length)));
  });
});
