import { findFoods, type Mention } from '../foods/mentions';
import { withoutClaims } from '../lines/claims';
import { sharingAHead } from '../lines/shared-heads';
import { analyseAsSpelt } from '../lines/spelling';
import { isInDoubt } from './doubts';
import type { Passage } from './prose';

/** Letters on each side of a name in which another make of it may be offered. */
const NEAR = 30;

/** What a longer name also stands for in its sentence: the dairy milk of "حليب اللوز أو العادي" or "يفضل حليب نباتي". */
export function otherMakes({ text, mentions }: Passage): Mention[] {
  return mentions.flatMap(({ start, end }) => {
    const name = text.slice(start, end);
    if (!name.includes(' ')) return [];
    const before = text
      .slice(Math.max(0, start - NEAR), start)
      .split(/[.\n]/)
      .at(-1);
    const [after] = text.slice(end, end + NEAR).split(/[.\n]/);
    const ordinary = isInDoubt(text, start, end) ? withoutClaims(name) : undefined;
    const foods = [
      ...sharingAHead(analyseAsSpelt(`${before}${name}${after}`)),
      ...findFoods(ordinary ?? '').map(({ food }) => food),
    ];
    return foods.filter((food) => food.allergens).map((food) => ({ food, start, end }));
  });
}
