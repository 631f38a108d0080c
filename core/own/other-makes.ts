import { findFoods, type Mention } from '../foods/mentions';
import { foodCalled } from '../foods/phrases';
import { withoutClaims } from '../lines/claims';
import { sharingAHead } from '../lines/shared-heads';
import { segment } from '../lines/spans';
import { readingsOf } from '../text/stems';
import { keysOf } from '../text/tokens';
import { isInDoubt } from './doubts';
import type { Passage } from './prose';

function hasAllergenWord(name: string): boolean {
  return keysOf(name).some((key) => readingsOf(key).some(({ stem }) => foodCalled(stem)?.allergens));
}

/** What a longer name also stands for in its sentence: the dairy milk of "حليب اللوز أو العادي" or "يفضل حليب نباتي". */
export function otherMakes({ text, tokens, mentions }: Passage): Mention[] {
  const names = mentions
    .map(({ start, end }) => ({ name: text.slice(start, end), start, end }))
    .filter(({ name }) => name.includes(' ') && hasAllergenWord(name));
  if (names.length === 0) return [];
  const shared = sharingAHead({ tokens, spans: segment(tokens) }).map(({ food, name: { from, to } }) => ({
    food,
    start: tokens[from]!.start,
    end: tokens[to - 1]!.end,
  }));
  const ordinary = names.flatMap(({ name, start, end }) => {
    const plain = withoutClaims(name);
    return plain && isInDoubt(text, start, end) ? findFoods(plain).map(({ food }) => ({ food, start, end })) : [];
  });
  return [...shared, ...ordinary].filter(({ food }) => food.allergens);
}
