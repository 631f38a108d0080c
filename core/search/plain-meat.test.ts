import { summary } from '../testing/recipes';
import { buildIndex } from './index';
import { searchPantry } from './pantry';
import { pantryItems } from './pantry-words';
import { searchText } from './query';

describe('plain لحم', () => {
  const dishes = ['beef', 'bone-in-lamb', 'minced-lamb', 'trotters', 'minced-chicken'].map((id) =>
    summary(`كبسة ${id}`, id),
  );
  const meats = buildIndex(dishes);
  const foodsOf = (found: typeof dishes) => found.flatMap(({ foodIds }) => foodIds).sort();

  test.each([
    ['طبخة بدون لحمة', ['minced-chicken']],
    ['كبسة بدون بصل ولحم', ['minced-chicken']],
    ['كبسة بدون لحم مفروم', ['beef', 'bone-in-lamb', 'minced-chicken', 'trotters']],
    ['كبسة بدون لحم بقري', ['bone-in-lamb', 'minced-chicken', 'minced-lamb', 'trotters']],
  ])('"%s" leaves %j', (query, left) => expect(foodsOf(searchText(meats, query).dishes)).toEqual(left));

  test.each([
    ['بصل ولحمة', ['beef', 'bone-in-lamb', 'minced-lamb']],
    ['لحمة مفرومة', ['minced-lamb']],
    ['كفتة', ['minced-lamb']],
    ['لحم بقري', ['beef']],
  ])('having "%s" finds %j', (typed, found) =>
    expect(foodsOf(searchPantry(dishes, pantryItems(typed, meats)))).toEqual(found),
  );
});
