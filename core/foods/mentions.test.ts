import { tokenize } from '../text/tokens';
import { FOODS } from './dictionary';
import { findFoods } from './mentions';
import { namesOf, phrasesAt, stemsOf } from './phrases';

describe('findFoods', () => {
  test.each([
    ['نقلّب البَصل بالزبدة', ['onion البَصل', 'butter بالزبدة']],
    ['نضيف الملح وحليب جوز الهند للبيض', ['salt الملح', 'coconut-milk وحليب جوز الهند', 'egg للبيض']],
    ['نخفق البيضتين ونضيف حليبًا', ['egg البيضتين', 'milk حليبًا']],
    ['غمسيها في صفارين مضروبين', ['egg-yolk صفارين']],
    ['اخفقي بياضين وقطعي رغيفين', ['egg-white بياضين', 'bread رغيفين']],
    ['ماركة لوزين، بعد التمرين', []],
    ['كنكبو لابيشاميل وكنرشو الفرماجة', ['bechamel لابيشاميل', 'cheese الفرماجة']],
    ['نضيف الألفريدو', ['alfredo-sauce الألفريدو']],
    ['نفتح علبة تن ونفتت الحلاوة', ['canned-tuna تن', 'halva الحلاوة']],
    ['نضعها في زبدية', []],
    ['زبدة، لوز', ['butter زبدة', 'almond لوز']],
    ['ننظف السمك', ['fish السمك']],
    ['Add the eggplants and peanut butter', ['eggplant eggplants', 'peanut-butter peanut butter']],
    ['نبيّض الخليط حتى يصير لونه أبيض ثم بنيًا', []],
    ['نفردها بسمك 2 سم حتى يتساوى سمك العجينة وسمكها', []],
    ['نشكّل كرات بحجم الجوز ونتركها دقيقتين', []],
    ['نضيف الكمية ونقطعها تقطيعًا دقيقًا', []],
    ['نضيف الحلبب', []],
    ['ندهن كل ورقة بالزبدة', ['butter بالزبدة']],
    ['ندهن كل ورقة زبدة', ['butter زبدة']],
    ['ندهن الورق زبدة', ['butter زبدة']],
    ['نفردها بين ورقتي زبدة', []],
    ['نبطن القالب بورق الزبدة', ['baking-paper بورق الزبدة']],
    ['نخفق بالمضرب البيض', ['egg البيض']],
    ['نخفق بمضرب البيض', []],
    ['نضع في قدر البيض', ['egg البيض']],
    ['نعدّل القوام بالكريمة', ['cooking-cream بالكريمة']],
    ['نبطن الصينية بالخبز', ['bread بالخبز']],
    ['نضع في منخل الدقيق', ['flour الدقيق']],
    ['نصفيه بمنخل دقيق', []],
    ['نقلي السمك نصف ساعة', ['fish السمك']],
    ['نشوي السمك نحو 10 دقائق', ['fish السمك']],
    ['نضيف للسمك الخليط', ['fish للسمك']],
    ['سمك ربع كيلو', ['fish سمك']],
    ['نضيف للدقيق بيضًا', ['flour للدقيق', 'egg بيضًا']],
    ['نضيف إلى الجبنة بيضة', ['cheese الجبنة', 'egg بيضة']],
    ['نضيف للحليب الأرز', ['milk للحليب', 'rice الأرز']],
    ['نخلط مع الدقيق جوز الهند', ['flour الدقيق', 'coconut جوز الهند']],
    ['نضيف الماء أوالحليب', ['water الماء', 'milk أوالحليب']],
    ['نضيف كريمة بيضا', ['cooking-cream كريمة']],
    ['نرش الجوز هند', ['coconut الجوز هند']],
    ['نرش السوداني', ['peanut السوداني']],
    ['من المطبخ السوداني', []],
    ['ندهن الوجه بالبياض', ['egg-white بالبياض']],
    ['نشوي البوري ونضيف ناجل', ['grey-mullet البوري', 'hamour ناجل']],
    ['نضيف بياض ونرش الردة', ['egg-white بياض', 'bran الردة']],
    ['نضيف التن', ['canned-tuna التن']],
    ['ندهنها بالزبد', ['butter بالزبد']],
    ['نزيل الزبد', []],
    ['نرش دقيقًا', ['flour دقيقًا']],
    ['Whip the sugar and cream together', ['sugar sugar', 'cooking-cream cream']],
    ['Cream together well', []],
    ['بسمك 1 سم', []],
    ['بسُمك ١ سم', []],
    ['شرائح بسمك واحد', []],
    ['حتى السمك المطلوب', []],
    ['بقطر 20 سم', []],
    ['أقراص بقطر المقلاة', []],
    ['نسقيها بالقطر', ['sugar-syrup بالقطر']],
    ['وهو قاسٍ', []],
    ['تمرّ الملعقة بسهولة', []],
    ['كي لا تمر', []],
    ['نضيف التمر', ['date التمر']],
    ['نتركه ملفوفًا', []],
    ['نضيف ملفوفًا', ['cabbage ملفوفًا']],
  ])('%s', (text, expected) => {
    expect(findFoods(text).map(({ food, start, end }) => `${food.id} ${text.slice(start, end)}`)).toEqual(expected);
  });

  test.each([
    ['عكاوي', 'dairy'],
    ['لافاش', 'dairy'],
    ['لافاش', 'gluten'],
    ['عظم', 'eggs'],
    ['سكالوب', 'shellfish'],
    ['دهن حيواني', 'dairy'],
    ['قزحة', 'sesame'],
    ['ريحة الكعك', 'sesame'],
  ])('%s, which means two foods, warns of %s', (name, allergen) => {
    const food = phrasesAt(tokenize(name), 0)[0]?.food;
    expect([...(food?.allergens ?? []), ...(food?.maybe ?? [])]).toContain(allergen);
  });

  test('no two entries with different allergens have names that match alike', () => {
    const seen = new Map<string, string>();
    const clashes = FOODS.flatMap((food) => {
      const allergens = String([...(food.allergens ?? []), ...(food.maybe ?? [])].sort());
      return namesOf(food).filter((name) => {
        const key = stemsOf(name).join(' ');
        if (!seen.has(key)) seen.set(key, allergens);
        return seen.get(key) !== allergens;
      });
    });
    expect(clashes).toEqual([]);
  });
});
