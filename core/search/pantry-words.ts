import type { Food } from '../foods/dictionary';
import { readName } from '../lines/read-name';
import { analyse } from '../lines/spelling';
import { sortsOf, type SearchIndex } from './index';
import { foodLexicon } from './lexicon';
import { foodsAtHand } from './loose-names';
import { foodsBeginning, foodsOneTypoFrom } from './match';
import type { PantryItem } from './pantry';
import { termsOf, withoutParticle } from './terms';

export const itemOfFood = ({ id, name }: Food): PantryItem => ({ name, foodId: id });

/** Those that some recipe uses, the most used first. */
function byUse(foods: Iterable<Food>, index: SearchIndex): Food[] {
  return [...new Set(foods)]
    .map((food) => ({ food, uses: sortsOf(food.id).reduce((sum, id) => sum + (index.foods.get(id)?.length ?? 0), 0) }))
    .filter(({ uses }) => uses > 0)
    .sort((a, b) => b.uses - a.uses)
    .map(({ food }) => food);
}

/** Foods whose name begins as typed: the one of that very name, then the most used. */
export function suggestFoods(typed: string, index: SearchIndex): Food[] {
  const prefix = termsOf(typed).join(' ');
  if (prefix === '') return [];
  const { byName } = foodLexicon();
  const found: Food[] = [];
  for (const [name, food] of byName) if (name.startsWith(prefix) && !food.staple) found.push(food);
  const exact = byName.get(prefix);
  return byUse(found, index).sort((a, b) => Number(b === exact) - Number(a === exact));
}

/** A word that the dictionary lacks may be unfinished or mistyped. Its chip then names the guess. */
function guessed(word: string, index: SearchIndex): PantryItem {
  const [term = ''] = termsOf(word);
  const guesses = [term, withoutParticle(term) ?? ''].flatMap((each) => {
    const begun = foodsBeginning(each);
    return begun.length > 0 ? begun : foodsOneTypoFrom(each);
  });
  const [food] = byUse(guesses, index);
  return food ? itemOfFood(food) : { name: word, foodId: null, unknown: true };
}

function itemsIn(name: string, index: SearchIndex): PantryItem[] {
  const { tokens, spans } = analyse(name);
  const things = spans.filter(({ food, role }) => food ?? role === 'unknown');
  const foodId = readName(name).foodId ?? foodsAtHand(name)?.[0];
  if (foodId && things.length <= 1) return [{ name, foodId }];
  const terms = termsOf(name);
  if (terms.length > 0 && terms.every((term) => index.otherFoods.has(term))) return [{ name, foodId: null }];
  const items = things.map(({ food, from, to }) => {
    const written = name.slice(tokens[from]?.start, tokens[to - 1]?.end);
    if (!food) return guessed(written, index);
    return foodsAtHand(written) ? { name: written.replace(/^و/, ''), foodId: food.id } : itemOfFood(food);
  });
  return items.every(({ unknown }) => unknown) ? [{ name, foodId: null, unknown: true }] : items;
}

/** What the cook typed, one item for each food, whether commas, و or spaces part them. */
export function pantryItems(typed: string, index: SearchIndex): PantryItem[] {
  const names = typed.split(/[,،]/).map((name) => name.trim());
  return names.filter(Boolean).flatMap((name) => itemsIn(name, index));
}
