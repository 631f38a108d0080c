import { ownCount } from '../lines/amount';
import { indexes, layOut, type Layout } from '../lines/layout';
import { measureAt, type Measure } from '../lines/measure';
import { counted } from '../quantity/words';
import { isIn } from '../text/stems';
import { wordSet } from '../text/tokens';
import type { OwnIngredient } from './schema';

type Noted = Pick<OwnIngredient, 'name' | 'amount' | 'unit' | 'countedAs' | 'note'>;

/** With one of these, an amount is a size or a rate, and holds for any number of people: وزن كيلو، لكل كوب رز. */
const RATES = wordSet('كل لكل للحبة للقطعة للعلبة للشخص وزن بوزن وزنها وزنه تزن يزن زنة بحجم سعة each per weighing');
const WITHIN = wordSet('في إلى in into');
const WEIGHED = ['g', 'kg', 'ml', 'l'];
const CLAUSE_END = /(?=[،؛] |[,;] )/;

/** Not the grade of طحين 000, the قطعة قطعة of cutting, nor a pinch. */
function isAmount(
  { tokens, spans }: Layout,
  { from, to, hasNumber, hasUnit, isInterpreted, unit, amount, counter }: Measure,
): boolean {
  const before = spans[from - 1]?.role;
  if (!hasUnit) return isInterpreted || before === 'or' || !!spans[to]?.food || spans[to]?.particle === 'لل';
  if (hasNumber || amount !== 1) return true;
  if (unit !== 'piece') return unit !== 'pinch';
  return (
    !!spans[to]?.food || (counter !== undefined && to === tokens.length && before !== 'note' && before !== 'measure')
  );
}

/** A line's layout passes over what follows في, which is as often an amount as a cut: مذابة في ربع كوب ماء. */
function amountAt({ tokens, spans, measures }: Layout, at: number): Measure | undefined {
  if (!WITHIN.has(tokens[at - 1]?.key ?? '')) return measures[at];
  const measure = measureAt(tokens, at);
  return measure && (measure.unit !== 'piece' || spans[measure.to]?.food) ? measure : undefined;
}

const people = (count: number): string => counted(count, ['شخص', 'شخصين', 'أشخاص', 'شخصًا']);

function basisOf(clause: string, { name, amount, unit, countedAs }: Noted, servings: number): string | undefined {
  // The name may end in the word that makes the number a cut: دجاجة مقطعة (8 قطع).
  const layout = layOut(`${name} ${clause}`);
  const start = layout.tokens.length - layOut(clause).tokens.length;
  const own = indexes(start, layout.tokens.length);
  const found = own.flatMap((at) => amountAt(layout, at) ?? []).filter((measure) => isAmount(layout, measure));
  const hasDual = own.some((at) => ownCount(layout, at) === 2);
  const isRate = own.some((at) => !layout.spans[at]?.food && isIn(RATES, layout.tokens[at]));
  if (isRate || (found.length === 0 && !hasDual)) return undefined;

  const weighsPieces = unit === 'piece' && found.some((measure) => WEIGHED.includes(measure.unit));
  if (!weighsPieces) return `لكل ${people(servings)}`;
  // "علبتان (400 غ)" does not say whether that is one can or both.
  return amount === 1 ? `لكل ${countedAs ?? 'حبة'}` : `في مقادير ${people(servings)}`;
}

/** A note is not scaled, so each amount in it says what it is for: "2-3 حبات لكل 4 أشخاص" is true beside any amount. */
export function noteAtAnyScale(item: Noted, servings: number): string | undefined {
  return item.note
    ?.split(CLAUSE_END)
    .map((clause) => [clause, basisOf(clause, item, servings)].filter(Boolean).join(' '))
    .join('');
}
