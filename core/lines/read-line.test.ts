import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { FOODS } from '../foods/dictionary';
import { namesOf } from '../foods/phrases';
import { readLine } from './read-line';
import { readName } from './read-name';

/** Rows of line, amount, unit and allergens. `?` marks one that depends on the brand, `-` none, and `*` not judged. */
function table(file: string): [string, string, string, string][] {
  const rows = readFileSync(join(__dirname, 'fixtures', file), 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  return rows.map((row) => row.split('\t') as [string, string, string, string]);
}

const CASES = [...table('ingredient-lines.tsv'), ...table('more-lines.tsv')];

function expectSameAsItsName(line: string): void {
  for (const { name, note, allergenTags, dependsOnBrand, recognised, foodId } of readLine(line)) {
    expect(readName(note ? `${name} ${note}` : name)).toMatchObject({
      allergenTags,
      dependsOnBrand,
      recognised,
      foodId,
    });
  }
}

describe('readLine', () => {
  test.each(CASES)('%s', (line, amount, unit, allergens) => {
    const read = readLine(line);
    if (amount === '') expect(read[0]?.amount).toBeNull();
    else if (amount !== '*') expect(read[0]?.amount).toBeCloseTo(Number(amount), 1.9);
    if (unit !== '*') expect(read[0]?.unit).toBe(unit || 'to_taste');
    expectSameAsItsName(line);
    if (allergens === '*') return;

    const listed = allergens === '-' ? [] : allergens.split(' ');
    const found = read.flatMap(({ allergenTags }) => allergenTags);
    const certain = read.flatMap(({ allergenTags, dependsOnBrand }) =>
      allergenTags.filter((tag) => !dependsOnBrand.includes(tag)),
    );
    expect(found).toEqual(expect.arrayContaining(listed.map((tag) => tag.replace('?', ''))));
    expect(listed).toEqual(expect.arrayContaining(certain));
  });

  test.each([
    ['- الكمون : نصف ملعقة صغيرة (مطحون)', { name: 'الكمون', note: 'مطحون', foodId: 'cumin', category: 'spices' }],
    ['بيضتان مخفوقتان', { name: 'بيض', note: 'مخفوق' }],
    ['بصلة كبيرة ومفرومة مكعبات صغيرة', { name: 'بصل', note: 'كبير ومفروم مكعبات صغيرة' }],
    ['حبة طماطم كبيرة', { name: 'طماطم', note: 'كبيرة' }],
    ['كوب زيت (أو سمن)', { name: 'زيت', note: 'أو سمن', dependsOnBrand: ['dairy'] }],
    ['فصين ثوم', { name: 'ثوم', countedAs: 'فص' }],
    ['كاس د العنبة ديال الحليب', { name: 'الحليب', unit: 'piece', countedAs: 'كأس' }],
    ['معلقتين سمنة', { amount: 2, unit: 'piece', countedAs: 'ملعقة' }],
    ['كيسان فانيليا', { amount: 2, countedAs: 'كيس' }],
    ['2-3 أكواب ماء', { amount: 2, note: '2-3 أكواب' }],
    ['8 oz cream cheese', { amount: 227, unit: 'g', note: '8 oz' }],
    ['للتزيين: فستق حلبي', { name: 'فستق حلبي', group: 'للتزيين' }],
    ['كيلو كوسا وباذنجان', { name: 'كوسا وباذنجان', amount: 1, unit: 'kg', recognised: true }],
    ['وقية لوز و صنوبر', { name: 'لوز وصنوبر', amount: 1, countedAs: 'أوقية' }],
    ['كوب جوز ولوز وسمسم', { name: 'جوز ولوز وسمسم', allergenTags: ['nuts', 'sesame'] }],
    ['نصف كوب بقدونس مفروم ونعنع', { name: 'بقدونس مفروم ونعنع', amount: 0.5 }],
    ['3-4 حبات بصل وبندورة', { name: 'بصل وبندورة', countedAs: 'حبة', note: '3-4 حبات' }],
    ['كيلو عكاوي ونابلسية', { name: 'عكاوي ونابلسية', allergenTags: ['dairy'], dependsOnBrand: [] }],
    ['كوب ماء لكل كوب رز', { name: 'ماء', note: 'لكل كوب رز' }],
    ['كوب طحينية سائلة', { foodId: 'tahini', allergenTags: ['sesame'] }],
    ['200 غ عكاوي محلاة', { foodId: 'akkawi', dependsOnBrand: [] }],
    ['زهرة صغيرة', { name: 'زهرة', amount: 1, foodId: 'cauliflower' }],
    ['بندوراية', { name: 'بندورة', amount: 1 }],
    ['3 cloves', { name: 'cloves', amount: 3, foodId: 'clove' }],
    ['كوب خنفشار', { name: 'خنفشار', amount: 1, recognised: false, category: 'other' }],
  ])('words %s', (line, expected) => {
    expect(readLine(line)).toMatchObject([expected]);
  });

  test.each([
    ['2 بيض ، كأس حليب ، كيس فانيليا', ['egg', 'milk', 'vanilla']],
    ['ملح وفلفل أسود', ['salt', 'black-pepper']],
    ['2 كوب دقيق 1 كوب سكر', ['flour', 'sugar']],
    ['كوب ماء وملعقة خميرة', ['water', 'yeast']],
    ['ملعقة نشا مذابة في ربع كوب ماء', ['cornstarch']],
    ['كوب زيت أو نصف كوب سمن', ['vegetable-oil']],
    ['مكسرات (لوز، كاجو)', ['mixed-nut']],
    ['كوب ماء / ملعقة خل / بيضة', ['water', 'vinegar', 'egg']],
    ['ملعقتين شاي، كوب حليب', ['tea', 'milk']],
    ['العجينة: 3 أكواب دقيق، كوب ماء', ['flour', 'water']],
    ['كوب رز، ملعقة خنفشار، ملح', ['rice', null, 'salt']],
    ['كوب رز وملح', ['rice', 'salt']],
    ['كيلو بندورة وثوم', ['tomato', 'garlic']],
    ['كيلو كوسا، باذنجان', ['zucchini', 'eggplant']],
    ['حبة بصل وبندورة', ['onion', 'tomato']],
    ['كوب لوز وصنوبر للتزيين', ['almond', 'pine-nut']],
    ['كوب لوز وقليل من الصنوبر', ['almond', 'pine-nut']],
    ['كوب من كل من اللوز والصنوبر', ['almond', 'pine-nut']],
    [' - ', []],
  ])('splits %s', (line, foodIds) => {
    expect(readLine(line).map(({ foodId }) => foodId)).toEqual(foodIds);
  });

  test('finds the allergens of every name in the dictionary, with and without an amount', () => {
    const missed = FOODS.flatMap((food) =>
      namesOf(food)
        .flatMap((name) => [name, `200 غ ${name}`])
        .filter((line) => {
          const found = readLine(line).flatMap(({ allergenTags }) => allergenTags);
          return [...(food.allergens ?? []), ...(food.maybe ?? [])].some((allergen) => !found.includes(allergen));
        }),
    );
    expect(missed).toEqual([]);
  });

  test('keeps an overlong line whole and still finds its allergens', () => {
    expect(readLine(`${'كوب خنفشار، '.repeat(2000)}سمسم`)).toMatchObject([
      { allergenTags: ['sesame'], recognised: false },
    ]);
  });

  test('reads any jumble into a positive amount or none, with the tags that its name gives', () => {
    const pieces = [
      ...new Set(CASES.flatMap(([line]) => line.split(' '))),
      '(',
      ')',
      '/',
      '0',
      '1/0',
      '1e9',
      '9'.repeat(400),
    ];
    const jumble = fc.array(
      fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...pieces) }, fc.string({ unit: 'binary' })),
    );
    fc.assert(
      fc.property(jumble, (words) => {
        const line = words.join(' ');
        for (const { name, amount, unit } of readLine(line)) {
          expect(name).not.toBe('');
          expect(amount === null ? unit === 'to_taste' : amount > 0 && amount < Infinity).toBe(true);
        }
        expectSameAsItsName(line);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  test('loses no allergen of a food listed after any other line', () => {
    fc.assert(
      fc.property(fc.constantFrom(...CASES), fc.constantFrom('، ', ' + ', ' و', ' مع ', ' أو '), ([line], link) => {
        expect(readLine(`${line}${link}سمسم`).flatMap(({ allergenTags }) => allergenTags)).toContain('sesame');
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

test.each([
  ['ملح حسب الرغبة', undefined],
  ['ملعقة سكر حسب الرغبة', 'حسب الرغبة'],
])('%s keeps its note only beside an amount', (line, note) => expect(readLine(line)[0]?.note).toBe(note));
