import { FOODS } from './dictionary';
import { findFoods } from './mentions';
import { namesOf, stemsOf } from './phrases';

describe('findFoods', () => {
  test.each([
    ['نقلّب البَصل بالزبدة', ['onion البَصل', 'butter بالزبدة']],
    ['نضيف الملح وحليب جوز الهند للبيض', ['salt الملح', 'coconut-milk وحليب جوز الهند', 'egg للبيض']],
    ['نخفق البيضتين ونضيف حليبًا', ['egg البيضتين', 'milk حليبًا']],
    ['زبدة، لوز', ['butter زبدة', 'almond لوز']],
    ['ننظف السمك', ['fish السمك']],
    ['Add the eggplants and peanut butter', ['eggplant eggplants', 'peanut-butter peanut butter']],
    ['نبيّض الخليط حتى يصير لونه أبيض ثم بنيًا', []],
    ['نفردها بسمك 2 سم حتى يتساوى سمك العجينة وسمكها', []],
    ['نشكّل كرات بحجم الجوز ونتركها دقيقتين', []],
    ['نضيف الكمية ونقطعها تقطيعًا دقيقًا', []],
    ['نضيف الحلبب', []],
  ])('%s', (text, expected) => {
    expect(findFoods(text).map(({ food, start, end }) => `${food.id} ${text.slice(start, end)}`)).toEqual(expected);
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
