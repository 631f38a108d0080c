import fc from 'fast-check';

import type { Unit } from '../recipe/vocabulary';
import { isFarFromBase } from './scale';
import { handyText, showAmount } from './show';
import { amountField, amountForField, MAX_AMOUNT, typedNumber } from './typed';
import { amountInWords } from './words';

describe('scaling', () => {
  test.each<[number | null, Unit, number, number, number | null, Unit]>([
    [500, 'g', 4, 6, 750, 'g'],
    [500, 'g', 4, 10, 1.25, 'kg'],
    [0.25, 'tsp', 4, 1, 0.125, 'tsp'],
    [4, 'g', 4, 1, 1, 'g'],
    [1, 'g', 10, 1, 0.5, 'g'],
    [1.1, 'kg', 2, 6, 3.3, 'kg'],
    [0.25, 'kg', 4, 4, 250, 'g'],
    [200, 'g', 2, 6, 600, 'g'],
    [499, 'g', 2, 4, 1, 'kg'],
    [1, 'l', 4, 1, 250, 'ml'],
    [123, 'g', 4, 4, 123, 'g'],
    [1500, 'ml', 4, 4, 1.5, 'l'],
    [4, 'g', 4, 3, 4, 'g'],
    [6, 'g', 8, 9, 6, 'g'],
    [0.25, 'cup', 4, 1, 1, 'tbsp'],
    [0.25, 'tbsp', 6, 1, 0.125, 'tsp'],
    [1, 'cup', 3, 4, 1.25, 'cup'],
    [1, 'piece', 8, 1, 0.5, 'piece'],
    [3, 'piece', 4, 5, 4, 'piece'],
    [2, 'tbsp', 4, 8, 4, 'tbsp'],
    [2, 'pinch', 2, 8, 2, 'pinch'],
    [null, 'to_taste', 2, 8, null, 'to_taste'],
  ])('%s %s for %i, shown for %i, is %s %s', (amount, unit, from, to, shownAmount, shownUnit) => {
    expect(showAmount({ amount, unit }, from, to)).toMatchObject({ amount: shownAmount, unit: shownUnit });
  });

  test.each([
    [0.5, 'كأس', 'ربع كأس'],
    [1.5, 'كأس', 'ثلاثة أرباع كأس'],
    [0.2, 'ملعقة', 'ثُمن ملعقة'],
    [1.5, 'فص', 'فص'],
  ])('half of %s %s is %s', (amount, countedAs, text) =>
    expect(showAmount({ amount, unit: 'piece', countedAs }, 8, 4).text).toBe(text),
  );

  test.each<[number, Unit, string]>([
    [11, 'tbsp', '11 ملعقة كبيرة'],
    [12, 'tbsp', '12 ملعقة كبيرة (ثلاثة أرباع كوب تقريبًا)'],
    [16, 'tbsp', '16 ملعقة كبيرة (كوب تقريبًا)'],
    [50, 'tbsp', '50 ملعقة كبيرة (3 أكواب وربع تقريبًا)'],
    [11, 'tsp', '11 ملعقة صغيرة'],
    [12, 'tsp', '12 ملعقة صغيرة (4 ملاعق كبيرة تقريبًا)'],
    [20, 'tsp', '20 ملعقة صغيرة (6 ملاعق كبيرة ونصف تقريبًا)'],
    [96, 'tsp', '96 ملعقة صغيرة (كوبان تقريبًا)'],
    [50, 'g', '50 غ'],
  ])('%i %s reads %s', (amount, unit, text) => {
    expect(handyText(showAmount({ amount, unit }, 4, 4))).toBe(text);
  });

  test('stepping up and back down does not drift', () => {
    expect([5, 6, 7, 6, 5, 4].map((people) => showAmount({ amount: 500, unit: 'g' }, 4, people).amount)).toEqual([
      625, 750, 875, 750, 625, 500,
    ]);
  });

  test('no amount shows as zero or shrinks as people grow', () => {
    const size = { g: 1, kg: 1000, ml: 1, l: 1000, tsp: 1, tbsp: 3, cup: 48, piece: 1 };
    const units = fc.constantFrom(...(Object.keys(size) as (keyof typeof size)[]));
    const amounts = fc.oneof(
      fc.integer({ min: 1, max: 300 }).map((n) => n / 100),
      fc.integer({ min: 1, max: 3000 }),
    );
    const property = fc.property(amounts, units, fc.integer({ min: 1, max: 50 }), (amount, unit, base) => {
      let before = 0;
      for (let people = 1; people <= 50; people++) {
        const shown = showAmount({ amount, unit }, base, people);
        const measure = shown.amount! * size[shown.unit as keyof typeof size];
        expect(measure).toBeGreaterThan(0);
        expect(measure).toBeGreaterThanOrEqual(before - 1e-6);
        expect(shown.text).not.toMatch(/^0 /);
        before = measure;
      }
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });

  test.each([
    [4, 7, false],
    [4, 8, true],
    [4, 2, false],
    [6, 2, true],
  ])('from %i to %i is far: %s', (base, people, far) => {
    expect(isFarFromBase(base, people)).toBe(far);
  });
});

describe('amounts in words', () => {
  test.each<[number | null, Unit, object, string]>([
    [1, 'cup', {}, 'كوب'],
    [2, 'cup', {}, 'كوبان'],
    [3, 'cup', {}, '3 أكواب'],
    [11, 'cup', {}, '11 كوبًا'],
    [100, 'cup', {}, '100 كوب'],
    [103, 'cup', {}, '103 أكواب'],
    [1.5, 'cup', {}, 'كوب ونصف'],
    [2.5, 'cup', {}, 'كوبان ونصف'],
    [0.33, 'cup', {}, 'ثلث كوب'],
    [0.125, 'tsp', {}, 'ثُمن ملعقة صغيرة'],
    [0.4, 'tbsp', {}, '0.4 ملعقة كبيرة'],
    [2, 'tbsp', {}, 'ملعقتان كبيرتان'],
    [1.25, 'kg', {}, '1.25 كغ'],
    [2, 'piece', { foodId: 'egg' }, 'بيضتان'],
    [4, 'piece', { countedAs: 'فص' }, '4 فصوص'],
    [0.5, 'piece', {}, 'نصف حبة'],
    [null, 'pinch', {}, 'رشة'],
    [null, 'to_taste', { foodId: 'salt' }, 'حسب الرغبة'],
    [null, 'to_taste', { foodId: 'vegetable-oil' }, 'حسب الحاجة'],
  ])('%s %s %j', (amount, unit, counting, words) => {
    expect(amountInWords({ amount, unit }, counting)).toBe(words);
  });
});

describe('typed numbers', () => {
  test.each([
    ['١٢', 12],
    ['۲۵', 25],
    ['1٫5', 1.5],
    ['0,250', 0.25],
    ['1,5', 1.5],
    [' 1/2 ', 0.5],
    ['1½', 1.5],
    ['2 3/4', 2.75],
    ['\u200f3', 3],
  ])('%j is %s', (text, value) => {
    expect(typedNumber(text)).toBe(value);
  });

  test.each([
    ['نص', 0.5],
    ['ربع', 0.25],
    ['واحد ونصف', 1.5],
    ['ثلاثة أرباع', 0.75],
    ['خمسة وعشرون', 25],
  ])('%s is %d', (text, value) => {
    expect(amountField.parse(text)).toBe(value);
  });

  test.each(['0', '-2', 'كثير', 'نص كيلو', 'اثنين أو ثلاثة', '1e3', '4/3', '1,500', '1/0', '1.2.3', '9999999'])(
    '%j is refused as an amount, in Arabic',
    (text) => {
      expect(amountField.safeParse(text).error?.issues[0].message).toMatch(/^الكمية/);
    },
  );

  test('an empty amount is no amount', () => expect(amountField.parse('  ')).toBeNull());

  test('a decimal or a mixed number reads the same from any keyboard', () => {
    const decimals = fc
      .tuple(fc.nat(9999), fc.constantFrom('.', ',', '،', '٫'), fc.nat(99))
      .map(([whole, sign, part]) => [`${whole}${sign}${part}`, Number(`${whole}.${part}`)] as const);
    const mixed = fc
      .tuple(fc.nat(99), fc.integer({ min: 1, max: 7 }), fc.integer({ min: 1, max: 9 }))
      .map(([whole, top, more]) => [`${whole} ${top}/${top + more}`, whole + top / (top + more)] as const);
    const digits = fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹');
    const around = fc.constantFrom('', ' ', '\u200f', '\u202b ');
    const property = fc.property(fc.oneof(decimals, mixed), digits, around, ([text, value], keys, unseen) => {
      expect(typedNumber(unseen + text.replace(/\d/g, (digit) => keys[Number(digit)]) + unseen)).toBe(value);
    });
    fc.assert(property, { seed: 5, numRuns: 1000 });
  });

  test('any text is refused in Arabic, or is an amount that its field shows and takes again', () => {
    const pieces = fc.constantFrom(...'0159٣.,/½- e', '00000', '0.000000', 'نص', 'واحد', ' و', ' إلا ربع', 'مائة');
    const texts = fc.oneof(fc.string({ unit: pieces, maxLength: 5 }), fc.string({ unit: 'binary' }));
    const property = fc.property(texts, (text) => {
      const { data, error } = amountField.safeParse(text);
      if (error) return expect(error.issues[0].message).toMatch(/^الكمية/);
      if (data === null) return expect(text.trim()).toBe('');
      expect(data > 0 && data <= MAX_AMOUNT).toBe(true);
      expect(amountField.parse(amountForField(data))! / data).toBeCloseTo(1, 4);
    });
    fc.assert(property, { seed: 6, numRuns: 5000 });
  });
});
