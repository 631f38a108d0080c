import { summary } from '../testing/recipes';
import { buildIndex } from './index';
import { searchText } from './query';

const CAKES = {
  egg: 'كيكة بالبيض',
  butter: 'كيكة بالزبدة',
  flour: 'كيكة بالدقيق',
  pistachio: 'كيكة بالفستق',
  walnut: 'كيكة بالجوز',
  tahini: 'كيكة بالطحينة',
  cocoa: 'كيكة بالكاكاو',
};
const index = buildIndex([
  ...Object.entries(CAKES).map(([foodId, title]) => summary(title, foodId, { aliases: ['Cake'] })),
  summary('خبز بلدي', 'flour'),
  summary('خبز الأرز', 'rice-flour'),
  summary('سون بابري', 'sugar'),
  summary('فريكة', 'freekeh'),
]);

const titles = (query: string) => searchText(index, query).dishes.map(({ title }) => title);

test.each([
  ['كيكة ما فيها بيض', 'egg'],
  ['كيكة مفيهاش بيض', 'egg'],
  ['كيك مابي بيض', 'egg'],
  ['كيكة لا تحتوي على بيض', 'egg'],
  ['كيكة مش محتاجة بيض', 'egg'],
  ['كيكة من غير ما احط بيض', 'egg'],
  ['كيك بدونبيض نهائيًا', 'egg'],
  ['كيك بدون دحي', 'egg'],
  ['كيك لطفل عنده حساسية من البيض', 'egg'],
  ['بدون بيض كيك', 'egg'],
  ['egg allergy cake', 'egg'],
  ['eggless cake', 'egg'],
  ['كيك لحساسية بروتين حليب البقر', 'butter'],
  ['كيك بدون الحليب ومشتقاته', 'butter'],
  ['كيك لابني بيتحسس من الحليب', 'butter'],
  ['كيك منزوع الجلوتين', 'flour'],
  ['gâteau sans œufs ni lait', 'egg butter'],
  ['non dairy cake', 'butter'],
  ['كيك جلوتين فري', 'flour'],
  ['كيك فري جلوتين', 'flour'],
  ['كيك لمرضى الداء الزلاقي', 'flour'],
  ['كيك بدون حنطة', 'flour'],
  ['كيكة sans gluten', 'flour'],
  ['كيك بلا زنجلان', 'tahini'],
  ['كيك بدون فستق', 'pistachio'],
  ['كيك لحساسية الفستق', 'pistachio walnut'],
  ['كيكة لا بيض ولا حليب', 'egg butter'],
  ['كيك بدون بيض وزبدة', 'egg butter'],
  ['كيك بدون بيض حليب مكسرات', 'egg butter pistachio walnut'],
  ['كيك لحساسية القمح والجوز', 'flour pistachio walnut'],
  ['gluten, egg and dairy free cake', 'egg butter flour'],
  ['cake no eggs or milk', 'egg butter'],
  ['no eggs or milk cake', 'egg butter'],
])('%s finds every cake but those with %s, and no word is reported', (query, foodIds) => {
  const { dishes, notFound, notExcluded } = searchText(index, query);
  const left = Object.keys(CAKES).filter((foodId) => !foodIds.split(' ').includes(foodId));
  expect(dishes.flatMap((dish) => dish.foodIds).sort()).toEqual(left.sort());
  expect([...notFound, ...notExcluded]).toEqual([]);
});

test.each([
  ['خبز بدون غلوتين', ['خبز الأرز']],
  ['خبز خالي من الجلوتين', ['خبز الأرز']],
  ['كيك بدون بيض بالكاكاو', [CAKES.cocoa]],
  ['كيك بدون بيض فيه كاكاو', [CAKES.cocoa]],
  ['ما عندي غير كاكاو', [CAKES.cocoa]],
  ['مفيش أحلى من الفريكة', ['فريكة']],
  ['سون بابري', ['سون بابري']],
])('%s finds %j', (query, found) => expect(titles(query)).toEqual(found));

test('فري beside no allergen begins a word', () => expect(titles('فري')[0]).toBe('فريكة'));

test('a word that is like nothing is reported, and the rest is still answered', () => {
  const { dishes, notFound } = searchText(index, 'ظغظغظغ لحساسية البيض');
  expect({ dishes, notFound }).toEqual({ dishes: searchText(index, 'بدون بيض').dishes, notFound: ['ظغظغظغ'] });
});
