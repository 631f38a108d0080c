import { readLine } from './read-line';
import { readName } from './read-name';

/** As Import reads it, and as the saved row is read again. */
function warnsOf(tag: string, line: string): boolean[] {
  const rows = readLine(line);
  const again = rows.map(({ name, note }) => readName(note ? `${name} ${note}` : name));
  return [rows, again].map((readings) => readings.some(({ allergenTags }) => allergenTags.some((has) => has === tag)));
}

test.each([
  ['gluten', 'ملعقة صغيرة بيكنج باودر غير خالي من الغلوتين'],
  ['gluten', 'مكعب مرق مش خالي من الغلوتين'],
  ['gluten', 'مكعب مرق (يفضل خالي من الغلوتين)'],
  ['gluten', 'مكعب مرق بدون غلوتين أو عادي'],
  ['gluten', 'صلصة صويا خالية من الغلوتين أو عادية'],
  ['gluten', 'صلصة صويا/خالية من الغلوتين'],
  ['gluten', 'كوب دقيق خالي من الغلوتين إن وجد'],
  ['gluten', 'كوبان طحين بدون غلوتين والعادي ينفع'],
  ['gluten', 'كوب دقيق خالي من الغلوتين لأصحاب الحساسية'],
  ['gluten', '1 tsp baking powder, gluten-free if needed'],
  ['gluten', '1 cup gluten-free or plain flour'],
  ['dairy', '100 غ شوكولاتة داكنة غير خالية من الحليب'],
  ['eggs', 'مايونيز نباتي إن أمكن'],
  ['soy', 'شوكولاتة خالية من الصويا قدر الإمكان'],
])('%s stays in «%s», where the ordinary make may be used', (tag, line) =>
  expect(warnsOf(tag, line)).toEqual([true, true]),
);

test.each([
  ['gluten', 'ملعقة صغيرة بيكنج باودر خالي من الغلوتين'],
  ['gluten', 'مكعب مرق (خالي من الغلوتين)'],
  ['gluten', 'كوب من الدقيق الخالي من الغلوتين، منخول'],
  ['gluten', 'دقيق خالي من الغلوتين للرش حسب الحاجة'],
  ['gluten', 'دقيق خالي من الغلوتين أو نشا'],
  ['gluten', '2 cups gluten-free flour, sifted'],
  ['dairy', 'كوب حليب نباتي غير محلى'],
  ['eggs', 'مايونيز نباتي بارد'],
])('%s is not in «%s»', (tag, line) => expect(warnsOf(tag, line)).toEqual([false, false]));

test.each([
  ['dairy', 'قهوة مع/بدون حليب'],
  ['dairy', 'شاي بدون حليب (اختياري)'],
  ['dairy', 'بطاطس بدون زبدة إلا ملعقة'],
  ['gluten', 'رز بدون شعيرية أو معها'],
  ['sesame', 'حمص بدون طحينة كتير'],
  ['nuts', 'زبيب بدون لوز للأطفال'],
  ['dairy', '3 ملاعق زيت أو حتى الزبدة'],
  ['dairy', 'زيت حسب توفر الزبدة'],
  ['fish', 'نصف كوب من الزيت المستخدم لقلي السمك'],
  ['fish', 'كوبان مرق للسمك'],
  ['gluten', 'ماء لسلق المكرونة (نحتفظ بكوب)'],
  ['gluten', 'كوب دقيق ذرة وكوب أبيض'],
  ['gluten', 'دقيق لوز (ينفع الأبيض)'],
  ['gluten', 'دقيق لوز أو غيره'],
  ['dairy', 'كوب حليب لوز / عادي'],
  ['dairy', 'حليب لوز وبقري'],
  ['dairy', '1 cup whole or almond milk'],
  ['nuts', 'فستق سوداني وحلبي'],
  ['nuts', 'تمر ممكن من غير لوز'],
  ['dairy', 'مكعب مرق يفضل من غير ألبان'],
  ['dairy', 'زيت (ليس السمن وحده)'],
  ['dairy', 'حليب لوز، شوفان، أو بقري'],
  ['gluten', 'طبق رز كشري'],
  ['gluten', 'نصف كيلو لحمة حواوشي جاهزة'],
  ['fish', 'زيت قلي الصيادية'],
  ['gluten', 'كوبان مرق سمك'],
])('%s may reach the pot through «%s»', (tag, line) => expect(warnsOf(tag, line)).toEqual([true, true]));

test.each([
  ['dairy', 'كاكاو بدون حليب ولا سكر'],
  ['fish', 'ماء حتى يغطي السمك'],
  ['gluten', 'ملعقة ملح لسلق المكرونة'],
  ['gluten', 'دقيق ذرة (أبيض)'],
  ['gluten', 'كوب دقيق أرز أو أكثر'],
  ['dairy', 'علبة حليب جوز الهند (400 مل) يفضل كامل الدسم'],
  ['dairy', 'كوب حليب لوز أو كوب ماء'],
  ['nuts', 'كوب جوز هند مبشور أو ناعم'],
  ['nuts', 'جوزة الطيب أو حسب الرغبة'],
  ['eggs', 'كيلو لحمة من غير عضم'],
  ['nuts', 'تمر سادة من غير مكسرات'],
  ['fish', 'ملعقة بهارات صيادية'],
  ['gluten', 'زيت لقلي اللقيمات'],
  ['gluten', 'كوبان مرق سمك منزلي'],
])('%s does not through «%s»', (tag, line) => expect(warnsOf(tag, line)).toEqual([false, false]));
