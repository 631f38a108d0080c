import { asRecipe } from './as-recipe';
import { BLANK_DRAFT, BLANK_INGREDIENT, recipeFormSchema } from './form';
import { unlistedFoods } from './named-foods';

function named(text: string, names = ['ملح'], title = 'طبقي'): string {
  const values = recipeFormSchema.parse({
    ...BLANK_DRAFT,
    title,
    ingredients: names.map((name) => ({ ...BLANK_INGREDIENT, name })),
    steps: [{ text, minutes: '' }],
  });
  return unlistedFoods(asRecipe({ ...values, id: 'own_1', updatedAt: '2027-01-06T00:00:00.000Z' }))
    .filter(({ food }) => food.allergens ?? food.maybe)
    .map(({ food, written }) => `${food.id} ${written}`)
    .join(', ');
}

test.each([
  ['نحط سمنتنا على النار', 'ghee سمنتنا'],
  ['صبي حليبك', 'milk حليبك'],
  ['ورشة السمسمم', 'sesame السمسمم'],
  ['كندهنو الورقة', 'brik-pastry الورقة'],
  ['نقدمه مع البيتزا', 'flour البيتزا, mozzarella البيتزا'],
  ['حطيه فوق البلاليط', 'vermicelli البلاليط'],
  ['نزينها باللوزات', 'almond باللوزات'],
  ['نحط بندقة في كل كورة', 'hazelnut بندقة'],
  ['نحط جوزتين', 'walnut جوزتين'],
  ['نضرب البيضاية', 'egg البيضاية'],
  ['نحشيها نوتيلة', 'chocolate-spread نوتيلة'],
  ['نبقسمط القطع', 'breadcrumb نبقسمط'],
  ['نبانيه ونقليه', 'breadcrumb نبانيه'],
  ['نصبه في قالب مزبّد', 'butter مزبّد'],
  ['نقدمه مع البقلاوة', 'filo البقلاوة, almond البقلاوة'],
  ['نقلي الكبة', 'bulgur الكبة'],
  ['نفرد عجينتنا', 'dough عجينتنا'],
  ['نفرد عجينة رقيقة', 'dough عجينة'],
  ['نضع في الصينية العجينة', 'dough العجينة'],
  ['نسلق المغربية', 'maftoul المغربية'],
  ['نخلط التمر والشامية', 'halva والشامية'],
  ['نقلي الصافي', 'fish الصافي'],
  ['نصب علبة لونا', 'milk لونا'],
])('%s names %s', (text, expected) => {
  expect(named(text)).toBe(expected);
});

test.each([
  'نتركها دقيقة أو دقيقتين',
  'حتى يتساوى سمكها',
  'وتتميز بطعمها',
  'نكورها بحجم البندقة',
  'نحرك حتى يزبد',
  'يجفف ويفرك',
  'نطحنه حتى يصير عجينة',
  'نضيف هريس الطماطم',
  'على الطريقة المغربية',
  'من أكلاتنا الشامية',
  'من الأكلات المصرية والشامية',
  'نرفع البطاطس المحمرة',
  'نقطعها بدقة',
  'يعطي الشعور بالشبع',
  'نعدل الملوحة',
  'بدون فطير ولا كعك',
])('%s names no allergen', (text) => {
  expect(named(text)).toBe('');
});

test.each([
  ['طبقي', 'نفرد العجينة', ['دقيق أرز'], ''],
  ['طبقي', 'نفرد العجينة', ['أرز', 'نشا'], 'dough العجينة'],
  ['فطيرة الحمص', 'نقلب الفطيرة', ['دقيق حمص'], ''],
  ['طبقي', 'نقدمه مع الفطير', ['دقيق حمص'], 'flour الفطير'],
  ['كبة رز', 'نقلي الكبة', ['أرز'], ''],
  ['كبة مقلية', 'نقليها', ['بصل'], 'bulgur كبة'],
  ['طبقي', 'نرمي العظم', ['دجاج'], ''],
  ['طبقي', 'نزيدو العظم', ['دجاج'], 'bones-or-eggs العظم'],
  ['طبقي', 'نقلي الفيليه', ['دجاج'], ''],
  ['طبقي', 'نقلي الفيليه', ['ملح'], 'fish الفيليه'],
  ['طبقي', 'نقدمه مع المتبل', ['دجاج'], 'tahini المتبل'],
])('in %s, %s with %j names "%s"', (title, text, names, expected) => {
  expect(named(text, names, title)).toBe(expected);
});
