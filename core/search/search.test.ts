import fc from 'fast-check';

import { foodById } from '../foods/dictionary';
import { DISHES } from '../testing/dishes';
import { summary } from '../testing/recipes';
import { DIETS } from './left-out';
import { filterBy } from './filters';
import { buildIndex } from './index';
import { parseQuery } from './parse';
import { searchText } from './query';

const index = buildIndex(DISHES);
const titles = (query: string) => searchText(index, query).dishes.map(({ title }) => title);

describe('search by words', () => {
  test.each([
    ['ارز', 'أَرُزّ بالحليب'],
    ['رز بحليب', 'أَرُزّ بالحليب'],
    ['كبسه', 'كبسة لحم'],
    ['الكبـــسة', 'كبسة لحم'],
    ['كبسة سعودية', 'كبسة لحم'],
    ['طريقة عمل كبسة سهلة', 'كبسة لحم'],
    ['دجاج مندي', 'مندي الدجاج'],
    ['مندي فراخ', 'مندي الدجاج'],
    ['MANDI', 'مندي الدجاج'],
    ['baklava', 'بقلاوة'],
    ['baklawa', 'بقلاوة'],
    ['بقلاوا', 'بقلاوة'],
    ['شكش', 'شكشوكة'],
    ['البق', 'بقلاوة'],
    ['كبسة لحمة بقدر الضغط', 'كبسة لحم'],
    ['فطيرة جبنة', 'فطيرة جبن'],
    ['خيار لبم', 'خيار باللبن'],
    ['ba9lava', 'بقلاوة'],
    ['شكشوقة', 'شكشوكة'],
    ['ششكوكة', 'شكشوكة'],
    ['سلطة بندورة', 'سلطة طماطم بزيت الزيتون'],
    ['حساء خضار', 'شوربة الخضار'],
    ['سلطة بلزيتون', 'سلطة طماطم بزيت الزيتون'],
    ['سلطة ديال الطماطم', 'سلطة طماطم بزيت الزيتون'],
    ['باباغنوج', 'بابا غنوج'],
    ['باذنجان', 'بابا غنوج'],
    ['كفتا', 'كفتة مشوية'],
  ])('%s finds %s first', (query, title) => expect(titles(query)[0]).toBe(title));

  test('a dish named for the word ranks above one that only contains it', () => {
    expect(titles('دجاج').slice(0, 3).sort()).toEqual(['دجاج مقرمش', 'سلطة دجاج', 'مندي الدجاج']);
    expect(titles('دجاج')[3]).toBe('شوربة الخضار');
  });

  test.each([
    ['م', ['مندي الدجاج']],
    ['الش', ['شكشوكة', 'شوربة الخضار']],
    ['b', ['بقلاوة']],
    ['غ', ['بابا غنوج']],
    ['من', ['مندي الدجاج']],
    ['كفتة م', ['كفتة مشوية']],
    ['سلطة ا', ['سلطة دجاج', 'سلطة طماطم بزيت الزيتون']],
  ])('the letter in %s finds %j', (query, found) => expect(titles(query).sort()).toEqual(found));

  describe('words for a meal or a wish', () => {
    const meals = buildIndex([
      summary('عشار', 'lime', { course: 'sauce', waitMinutes: 9000 }),
      summary('بهار الكبسة', 'cumin', { course: 'sauce', prepMinutes: 5, cookMinutes: 0 }),
      summary('كبسة دجاج', 'chicken', { difficulty: 'intermediate', prepMinutes: 30, cookMinutes: 90 }),
      summary('دجاج مشوي', 'chicken', { difficulty: 'intermediate', prepMinutes: 10, cookMinutes: 60 }),
      summary('دجاج مقلي', 'chicken', { difficulty: 'intermediate', prepMinutes: 10, cookMinutes: 15 }),
      summary('الخليع السريع', 'beef', { course: 'side', waitMinutes: 780 }),
      summary('بطاطا حلوة', 'sweet-potato', { course: 'side', cookMinutes: 60 }),
      summary('بسبوسة', 'sugar', { course: 'sweet', cookMinutes: 60 }),
      summary('فول', 'onion', { course: 'breakfast', prepMinutes: 10, cookMinutes: 30 }),
    ]);
    test.each([
      ['غداء', ['كبسة دجاج', 'دجاج مشوي', 'دجاج مقلي']],
      ['عشاء', ['دجاج مشوي', 'دجاج مقلي', 'فول']],
      ['عشاء خفيف', ['فول', 'دجاج مشوي', 'دجاج مقلي']],
      ['عشا سريع', ['دجاج مقلي', 'دجاج مشوي', 'فول']],
      ['دجاج سريع', ['دجاج مقلي', 'دجاج مشوي', 'كبسة دجاج']],
      ['كبسة سريعة', ['كبسة دجاج', 'بهار الكبسة']],
      ['أكل سريع', ['دجاج مقلي', 'بهار الكبسة', 'الخليع السريع']],
      ['الخليع السريع', ['الخليع السريع']],
      ['حاجة حلوة', ['بسبوسة', 'بطاطا حلوة']],
      ['بطاطا حلوة', ['بطاطا حلوة']],
      ['ابغى شي سريع للعشا', ['دجاج مقلي', 'دجاج مشوي', 'فول']],
      ['سحور', ['فول']],
      ['صبوح', ['فول']],
      ['فطور للعيال', ['فول']],
      ['فطور للضيوف', ['فول']],
    ])('%s finds %j', (query, found) =>
      expect(searchText(meals, query).dishes.map(({ title }) => title)).toEqual(found),
    );
  });

  test.each([
    ['سلطة طحينة', 'طحينة الكبابجي'],
    ['حمص', 'حمص بطحينة'],
  ])('%s, word for word one of its names, finds %s before a likelier kind of dish', (query, title) => {
    const dishes = buildIndex([
      summary('سلطة رنجة بالطحينة', 'tahini', { course: 'salad' }),
      summary('طحينة الكبابجي', 'tahini', { aliases: ['سلطة طحينة'], course: 'sauce' }),
      summary('حمصية', 'sugar', { aliases: ['حلاوة حمص'] }),
      summary('حمص بطحينة', 'tahini', { aliases: ['حمص'], course: 'sauce' }),
    ]);
    expect(searchText(dishes, query).dishes[0]?.title).toBe(title);
  });

  test.each([
    ['الشكشوقة', ['الشكشوقة']],
    ['كبسة لذيذة', ['لذيذة']],
    ['كبسة مشوية', ['كبسة مشوية']],
    ['كبسة بالبيت', []],
    ['شكش', []],
    ['باذن', []],
    ['مندي فراخ', []],
    ['عشاء سريع', []],
    ['م', []],
  ])('of %s, the words not found are %j', (query, words) => expect(searchText(index, query).notFound).toEqual(words));

  test.each([
    ['مرق', 'مرق يمني'],
    ['صالونة', 'صالونة دجاج إماراتية'],
  ])('%s finds %s before a short name that is only like it', (query, title) => {
    const dishes = ['مرقوق', 'يخنة', 'مرق يمني', 'صالونة دجاج إماراتية'].map((name) => summary(name, 'onion'));
    expect(searchText(buildIndex(dishes), query).dishes[0]?.title).toBe(title);
  });

  test('a word that others follow is not taken for the start of a longer one', () => {
    const dishes = buildIndex([summary('بطاطس محمرة', 'potato'), summary('بط مشوي', 'duck')]);
    expect(searchText(dishes, 'بط محمر').dishes.map(({ title }) => title)).toEqual(['بط مشوي']);
  });

  test('لبن does not find جبن', () => expect(titles('لبن')).toEqual(['خيار باللبن']));

  test.each([
    ['اكل دجاج بدون بيض', ['شوربة الخضار', 'مندي الدجاج']],
    ['دجاج بدون بيض', ['شوربة الخضار', 'مندي الدجاج']],
    ['دجاج من غير بصل وبيض', ['مندي الدجاج']],
    ['دجاج خالي من الجلوتين والألبان والبيض', ['شوربة الخضار']],
    ['مقرمش بدون جلوتين', []],
    ['مقرمش بدون جلوتن', []],
    ['egg-free chicken', ['شوربة الخضار', 'مندي الدجاج']],
    ['chicken without eggs', ['شوربة الخضار', 'مندي الدجاج']],
  ])('%s leaves the food out, hidden sources included', (query, expected) =>
    expect(titles(query).sort()).toEqual(expected),
  );

  test('a word after بدون that is no food is reported', () =>
    expect(parseQuery('دجاج بدون خلاط وبيض', index)).toMatchObject({
      notExcluded: ['خلاط'],
      leftOut: [{ allergens: ['eggs'] }],
    }));

  test('nonsense finds nothing, and no words find everything', () => {
    expect(titles('ظغظغظغ')).toEqual([]);
    expect(titles(' ، ')).toHaveLength(DISHES.length);
  });

  test('any text gives distinct recipes of the index', () => {
    const word = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('بدون', 'ال', 'و', 'دجاج', '__proto__', 'constructor', '('),
    );
    const property = fc.property(fc.array(word, { maxLength: 14 }), (words) => {
      const found = searchText(index, words.join(' ')).dishes;
      expect(new Set(found).size).toBe(found.length);
      expect(DISHES).toEqual(expect.arrayContaining(found));
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });

  test('filters combine, and waiting counts in the time', () => {
    const kept = (filters: Parameters<typeof filterBy>[1]) => filterBy(DISHES, filters).map(({ title }) => title);
    expect(kept({ cuisine: 'saudi', maxMinutes: 90 })).toEqual(['كبسة لحم']);
    expect(kept({ cuisine: 'saudi', maxMinutes: 60 })).toEqual([]);
    expect(kept({ difficulty: 'intermediate', course: 'main' })).toEqual(['دجاج مقرمش']);
  });
});

test('a title with the word as typed comes before an alias with it', () => {
  const index = buildIndex([
    summary('دجاج ترياكي', 'chicken', { aliases: ['فراخ ترياكي'] }),
    summary('فراخ مخلية مشوية', 'chicken'),
  ]);
  expect(searchText(index, 'فراخ').dishes.map(({ title }) => title)).toEqual(['فراخ مخلية مشوية', 'دجاج ترياكي']);
});

describe('labels and diets', () => {
  const labelled = buildIndex([
    summary('شوربة حمام', 'pigeon', { course: 'soup' }),
    summary('شوربة عدس', 'red-lentil', { course: 'soup', labels: ['classic'] }),
    summary('شوربة فطر', 'mushroom chicken-stock-cube', { course: 'soup', labels: ['ramadan'] }),
    summary('شوربة ذرة', 'corn milk', { course: 'soup' }),
    summary('قشطة للحلويات', 'milk', { course: 'sauce' }),
    summary('كيكة برتقال', 'flour egg', {
      course: 'sweet',
      labels: ['oven', 'kids', 'classic'],
      aliases: ['Orange Cake'],
    }),
    summary('تشيز كيك', 'cheese', { course: 'sweet', aliases: ['كيك بدون فرن', 'No-Bake Cheesecake'] }),
  ]);
  test.each([
    ['شوربة', ['شوربة عدس', 'شوربة حمام', 'شوربة فطر', 'شوربة ذرة']],
    ['شوربة رمضان', ['شوربة فطر', 'شوربة عدس', 'شوربة حمام', 'شوربة ذرة']],
    ['فطور رمضان', ['شوربة فطر']],
    ['شوربة نباتية', ['شوربة عدس', 'شوربة ذرة']],
    ['شوربة صيامي', ['شوربة عدس']],
    ['حلويات للأطفال', ['كيكة برتقال', 'تشيز كيك', 'قشطة للحلويات']],
    ['كيك', ['كيكة برتقال', 'تشيز كيك']],
    ['كيك بالفرن', ['كيكة برتقال']],
    ['كيكة بدون فرن', ['تشيز كيك']],
    ['شوربة بدون ذرة لرمضان', ['شوربة فطر', 'شوربة عدس', 'شوربة حمام']],
    ['كيك للسيلياك', ['تشيز كيك']],
    ['no-bake cheesecake', ['تشيز كيك']],
  ])('%s finds %j', (query, found) =>
    expect(searchText(labelled, query).dishes.map(({ title }) => title)).toEqual(found),
  );

  test('what an exclusion took away is counted', () =>
    expect(searchText(labelled, 'كيكة برتقال بدون بيض')).toMatchObject({ dishes: [], excludedCount: 1 }));

  test('every food that a vegan leaves out is in the dictionary', () =>
    expect(DIETS.vegan.foods.filter((id) => !foodById(id))).toEqual([]));
});

test.each([
  ['مأكولات بحرية', ['جمبري مقلي']],
  ['مقلي بدون مأكولات بحرية', ['دجاج مقلي']],
])('%s finds %j', (query, found) => {
  const dishes = buildIndex([summary('جمبري مقلي', 'shrimp'), summary('دجاج مقلي', 'chicken')]);
  expect(searchText(dishes, query).dishes.map(({ title }) => title)).toEqual(found);
});

test.each([
  ['فستق', 'pistachio'],
  ['مرجان', 'sea-bream'],
])('%s, which has two meanings, finds the dishes with %s', (query, foodId) => {
  const dishes = buildIndex([summary('طبق أول', foodId), summary('طبق ثان', 'chicken')]);
  expect(searchText(dishes, query).dishes.map(({ title }) => title)).toEqual(['طبق أول']);
});
