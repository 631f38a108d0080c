import { readName } from './read-name';

/** The tags as the case tables write them, with `?` after one that depends on the brand. */
function tagsOf(name: string): string {
  const { allergenTags, dependsOnBrand } = readName(name);
  return allergenTags.map((tag) => (dependsOnBrand.includes(tag) ? `${tag}?` : tag)).join(' ');
}

describe('readName', () => {
  test.each([
    ['الطحينة', 'sesame'],
    ['أرز بالحليب', 'dairy'],
    ['زيت أو سمن', 'dairy?'],
    ['سمن أو زيت', 'dairy'],
    ['دقيق أرز أو عادي', 'gluten?'],
    ['زيت لقلي السمك', ''],
    ['للتزيين السمسم', 'sesame'],
    ['ملح حسب ملوحة الجبن', ''],
    ['زنجبيل بحجم حبة الجوز', ''],
    ['مسحوق جوزة الطيب', ''],
    ['ذرة بيضا', ''],
    ['كاكاو بدون حليب', ''],
    ['صلصة صويا خالية من الغلوتين', 'soy'],
    ['كسكس خال من الغلوتين', 'gluten?'],
    ['بيكنغ بوردر بدون جلوتين', ''],
    ['بيضة كتان', ''],
    ['بديل البيض', 'eggs? soy?'],
    ['eggs free range', 'eggs'],
    ['مرق دجاج', 'gluten? dairy? soy?'],
    ['مرق دجاج منزلي', ''],
    ['شرائح الفرخ', 'fish?'],
    ['فرخ حمام', ''],
    ['دهنة بلدي', 'dairy?'],
    ['المرجان', 'nuts? dairy? fish soy?'],
    ['فيليه بياض', 'eggs fish?'],
    ['بياض بيض', 'eggs'],
    ['بهارات سمك', ''],
    ['بهارات سمك ومرقته', 'gluten? dairy? fish? soy?'],
    ['توابل السمك ورأسه', 'fish?'],
    ['بهارات جمبري وقشره', 'shellfish?'],
    ['موتزريللا', 'dairy'],
    ['فول سوادني', 'peanuts'],
    ['أرز لا يصلح بدون سمن', 'dairy?'],
    ['تمر ممكن بدون لوز', 'nuts?'],
    ['دجاج مقرمش', 'gluten?'],
    ['فطر كريمي', 'dairy?'],
    ['أصابع دجاج', 'gluten? eggs?'],
    ['دجاج مقطع أصابع', ''],
    ['فلفل حار ورومي', ''],
    ['عصير برتقال المراعي', ''],
    ['فلفل سوداني', 'peanuts?'],
    ['سليط', 'sesame?'],
    ['لحم خروف بعظمه', ''],
    ['رز ماركة خنفشار', ''],
    ['ﺳﻤﺴﻢ', 'sesame'],
  ])('recognises %s', (name, tags) => {
    expect([tagsOf(name), readName(name).recognised]).toEqual([tags, true]);
  });

  test.each([
    ['', ''],
    ['مفروم ناعم', ''],
    ['خنفشار', ''],
    ['ملح خنفشار', ''],
    ['زبدة خنفشار', 'dairy'],
    ['ملح 花生', ''],
    ['صوص البصل', ''],
    ['حبوب بالعسل', ''],
    ['فراولة مغطاة', ''],
    ['حلبب', 'dairy?'],
    ['زبادي كابو', 'dairy'],
    ['تمر بالوز', 'nuts?'],
    ['حليب جوز الهتد', 'nuts dairy'],
    ['جهينة فراولة', 'dairy?'],
    ['زيتون ورومي', 'dairy?'],
    ['بقلاوة', 'gluten? nuts? dairy?'],
    ['لحم نباتي', 'gluten? nuts? soy?'],
  ])('leaves "%s" not checked', (name, tags) => {
    expect(tagsOf(name)).toBe(tags);
    expect(readName(name)).toMatchObject({ recognised: false, foodId: null });
  });

  test('is not changed by what a caller does to an earlier reading', () => {
    readName('حليب').allergenTags.pop();
    expect(tagsOf('حليب')).toBe('dairy');
  });
});
