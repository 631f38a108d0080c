import { DISHES } from '../testing/dishes';
import { summary } from '../testing/recipes';
import { buildIndex } from './index';
import { pantryScorer, searchPantry } from './pantry';
import { pantryItems, suggestFoods } from './pantry-words';

const index = buildIndex(DISHES);

describe('search by ingredients', () => {
  const have = pantryItems('بندورة، بيض', index);

  test.each([
    ['بندورة', ['بندورة tomato']],
    ['طماطم وبصل وبيض', ['طماطم tomato', 'بصل onion', 'بيض egg']],
    ['طماطم بصل, بيض', ['طماطم tomato', 'بصل onion', 'بيض egg']],
    ['بصل مفروم و زيت زيتون', ['بصل onion', 'زيت زيتون olive-oil']],
    ['بيض وطماط', ['بيض egg', 'طماطم tomato']],
    ['دجاح', ['دجاج chicken']],
    ['بيض وشسشسش', ['بيض egg', 'وشسشسش ?']],
    ['خلطة جدتي', ['خلطة جدتي ?']],
    [' ، ', []],
  ])('"%s" is read as %j', (typed, expected) => {
    const read = pantryItems(typed, index).map(({ name, foodId, unknown }) => `${name} ${unknown ? '?' : foodId}`);
    expect(read).toEqual(expected);
  });

  test('a name that only an own recipe has stays whole, and finds it', () => {
    const own = [{ ...summary('طبقي', 'rice'), otherFoods: ['خلطة جدتي'] }];
    const items = pantryItems('خلطة جدتي', buildIndex(own));
    expect(items).toEqual([{ name: 'خلطة جدتي', foodId: null }]);
    expect(searchPantry(own, items)).toEqual(own);
  });

  test('chicken covers its cuts but not its liver, nor the liver chicken', () => {
    const dish = summary('طبق', 'chicken chicken-thigh chicken-liver');
    expect(['دجاج', 'كبد دجاج'].map((typed) => pantryScorer(pantryItems(typed, index))(dish).matched)).toEqual([2, 1]);
  });

  test.each([
    ['بسباس', 'green-chili'],
    ['بصل وبسباس', 'fennel'],
    ['لبن', 'milk'],
    ['عيش', 'rice'],
    ['معجون', 'tomato-paste'],
  ])('%s covers %s, as it does in some country', (typed, foodId) =>
    expect(pantryScorer(pantryItems(typed, index))(summary('طبق', foodId)).matched).toBe(1),
  );

  test('synonyms match, staples leave both sides, and the missing are named', () => {
    expect(pantryScorer([...have, ...pantryItems('ملح', index)])(DISHES[8])).toEqual({
      matched: 2,
      total: 3,
      missing: ['بصل'],
    });
  });

  test('bell pepper and sesame oil are not staples', () =>
    expect(pantryScorer(have)(DISHES[9])).toMatchObject({ matched: 1, total: 3 }));

  test('sorts by score and then by fewest missing, without those that match nothing', () => {
    const dishes = [
      summary('أربعة', 'tomato egg onion milk'),
      summary('لا شيء', 'rice'),
      summary('اثنان', 'tomato onion'),
      summary('كامل', 'egg salt'),
    ];
    expect(searchPantry(dishes, have).map(({ title }) => title)).toEqual(['كامل', 'اثنان', 'أربعة']);
  });

  test('suggests foods that recipes use, by any of their names', () => {
    expect(suggestFoods('بندو', index).map(({ id }) => id)).toEqual(['tomato']);
  });
});
