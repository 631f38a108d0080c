import { foodById, type Food } from '../foods/dictionary';
import { findFoods, type Mention } from '../foods/mentions';
import { withoutClaims } from '../lines/claims';
import type { Ingredient } from '../recipe/schema';
import { termOf, termsOf } from '../search/terms';
import { isInDoubt } from './doubts';
import type { Passage } from './prose';
import { isFlour } from './stand-ins';

const isMince = ({ kind }: Food): boolean => kind === 'minced-meat';
const isBaked = ({ category, allergens }: Food): boolean => category === 'bakery' && !!allergens?.includes('gluten');

/** The title's food when the list makes it: a kofta of its own mince or a cake of its own flour is not one that shops sell. */
function homeMade({ present }: Passage, listed: readonly Food[]): Food[] {
  const kofta = listed.some(isMince) ? present.find(({ food }) => isMince(food)) : undefined;
  const bake = listed.some(isFlour) ? present.find(({ food, start }) => start === 0 && isBaked(food)) : undefined;
  return [kofta, bake].flatMap((mention) => mention?.food ?? []);
}

/** The list's طحينية سائلة says which طحينية the steps mean. */
function settled(ingredients: readonly Ingredient[]): Food[] {
  const isTahini = ingredients.some(
    ({ foodId, name }) => foodId === 'tahini' && termsOf(name).includes(termOf('طحينية')),
  );
  return (isTahini && [foodById('tahini-or-halva')!]) || [];
}

/** Tells whether a mention in the title, notes or steps means something that the list already stands for. */
export function accountedFor(
  title: Passage,
  ingredients: readonly Ingredient[],
  listed: readonly Food[],
): (text: string, mention: Mention) => boolean {
  const known = [...listed, ...homeMade(title, listed), ...settled(ingredients)];
  // With دقيق خال من الغلوتين in the list, a step's plain الدقيق is that one.
  const freed = ingredients.flatMap(({ name }) => findFoods(withoutClaims(name) ?? '')[0]?.food ?? []);
  return (text, { food, start, end }) =>
    known.includes(food) ||
    (freed.includes(food) && /^[وب]?(?:ال|لل)\S+$/.test(text.slice(start, end)) && !isInDoubt(text, start, end));
}
