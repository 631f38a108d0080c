import { foodById, type Food } from '../foods/dictionary';
import type { Mention } from '../foods/mentions';
import type { Ingredient } from '../recipe/schema';
import { termOf, termsOf } from '../search/terms';
import { shortNamesOf } from './general-words';
import type { Passage, Prose } from './prose';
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
  { title, steps }: Prose,
  ingredients: readonly Ingredient[],
  listed: readonly Food[],
): (mention: Mention) => boolean {
  const known = [...listed, ...homeMade(title, listed), ...settled(ingredients)];
  const short = new Set(ingredients.flatMap((ingredient) => shortNamesOf(ingredient, steps).flat()));
  return (mention) => known.includes(mention.food) || short.has(mention);
}
