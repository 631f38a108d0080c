import type { Food, FoodKind } from '../foods/dictionary';
import { foodCalled } from '../foods/phrases';
import type { Unit } from '../recipe/vocabulary';
import { adjustmentAt } from '../text/numbers';
import { stemOf } from '../text/stems';
import { foldWord, wordMap, wordSet } from '../text/tokens';
import { indexes, textOf, type Layout } from './layout';
import type { Measure } from './measure';
import type { Part } from './parts';
import { SPOON_SIZES, UNIT_WORDS } from './units';

export interface Amount {
  amount: number | null;
  unit: Unit;
  /** A key of COUNTERS. */
  counter?: string;
  measure?: Measure;
  /** The tokens that said it, which the name leaves out. */
  spent: number[];
}

const DUAL = /ت[يا]ن$/;
const NOT_DUAL = wordSet('غلوتين جلوتين قلوتين جيلاتين جلاتين بروتين بكتين تين سيتان');
const SINGULATIVE = /ه$/;
const EGYPTIAN_ONE = /..ايه$/;
/** The number after one of these is the size of a piece: دجاجة وزن 1 كيلو. */
const SIZING = wordSet('وزن بوزن وزنها وزنه تزن يزن زنة بحجم حجم سعة weighing');
const POURED: readonly FoodKind[] = ['liquid', 'dairy', 'sauce', 'sweetener'];
/** A bare fraction of one of these is of a kilo: ربع لحمة مفرومة. */
const SOLD_BY_WEIGHT: readonly FoodKind[] = ['minced-meat', 'cheese'];
const PRODUCE: readonly FoodKind[] = ['vegetable', 'fruit'];
const CUTS = wordMap<1 | 2>([
  ['صدر فخذ فخذة فخدة ورك كتف', 1],
  ['صدرين صدران صدرا فخذين فخذان فخدتين وركين كتفين رغيفين رغيفان صفارين صفاران بياضين', 2],
]);
const SIZED = wordSet('كبيرة صغيرة متوسطة وسط');

/** What a noun counts by itself: بصلة is one and ليمونتين two. */
export function ownCount(layout: Layout, at: number): 1 | 2 | undefined {
  const span = layout.spans[at];
  const food = span?.food;

  const written = foldWord(textOf(layout, at, at + 1)).replace(/^و(?=...)/, '');
  if (CUTS.has(written)) return CUTS.get(written);
  if (!span || !food || written.startsWith('ال') || written < '\u0250') return undefined;
  if (DUAL.test(written)) return NOT_DUAL.has(written) ? undefined : 2;
  const isProduce = PRODUCE.includes(food.kind) && !UNIT_WORDS.has(written);
  if (isProduce && EGYPTIAN_ONE.test(written) && written !== foldWord(food.name)) return 1;
  const isCountable = food.grams !== undefined || food.count !== undefined;
  const counter = UNIT_WORDS.get(written);
  if (counter?.unit === 'piece') return isCountable || span.to - span.from === 1 ? counter.implies : undefined;
  if (counter || !isCountable || food.kind === 'spice' || !SINGULATIVE.test(written)) return undefined;
  const collective = written.replace(/(اي)?ه$/, '');
  const names = [food.name, ...(food.names ?? [])].flatMap((name) => foldWord(name).split(' ', 2));
  const isWhole = !food.counter || (food.counter === 'head' && isProduce);
  const isOne =
    (span.from === at && foodCalled(written)?.count !== undefined) || (isWhole && names.includes(collective));
  return isOne || (isWhole && SIZED.has(layout.tokens[span.to]?.key ?? '')) ? 1 : undefined;
}

/** A unit with no number, after the food, is an amount only at the end: دقيق كوب, but not بصل قطعة قطعة. */
function isStated(layout: Layout, measure: Measure, firstFood: number): boolean {
  if (SIZING.has(layout.tokens[measure.from - 1]?.key ?? '')) return false;
  if (measure.hasNumber || measure.from < firstFood || measure.unit !== 'piece') return true;
  return (layout.tokens[measure.from]?.key ?? '') > '\u0250' && layout.spans[measure.from - 1]?.role !== 'note';
}

/** ك is a kilo of a solid and a cup of a liquid. Sugar, and several of flour, are cups too: a cake takes no kilos. */
function unitOfKaf(food: Food | undefined, amount: number): Unit {
  if (!food || POURED.includes(food.kind) || food.id.endsWith('-oil')) return 'cup';
  return food.kind === 'flour' && amount >= 2 ? 'cup' : 'kg';
}

/** Finishes a measure with what stands after the food: ملعقة سكر كبيرة، كوب ماء ونصف، 2 ك لحم. */
function completed(layout: Layout, part: Part, measure: Measure, food: Food | undefined): Amount {
  const { tokens } = layout;
  const amount: Amount = { ...measure, measure, spent: indexes(measure.from, measure.to) };
  const rest = indexes(measure.to, part.to);

  if (!measure.hasUnit && tokens[measure.to]?.key === 'ك') {
    return { ...amount, unit: unitOfKaf(food, measure.amount), spent: [...amount.spent, measure.to] };
  }
  const isWeighed = !measure.hasUnit && measure.amount < 1 && food && SOLD_BY_WEIGHT.includes(food.kind);
  if (isWeighed && layout.spans[measure.to]?.food === food) return { ...amount, unit: 'kg' };
  const size = rest.find((at) => /^(ال)?(كبير|صغير|كبار|صغار)/.test(tokens[at]?.key ?? ''));
  const unit = size === undefined ? undefined : SPOON_SIZES.get(stemOf(tokens[size]?.key ?? ''));
  if (measure.counter === 'spoon' && size !== undefined && unit) {
    return { ...amount, unit, counter: undefined, spent: [...amount.spent, size] };
  }
  return amount;
}

function withTrailingHalf(layout: Layout, part: Part, amount: Amount): Amount {
  const at = part.to - 2;
  const half = amount.spent.includes(at) || layout.spans[at]?.food ? undefined : adjustmentAt(layout.tokens, at);
  if (half?.next !== part.to || amount.amount === null || amount.amount < 1) return amount;
  return { ...amount, amount: amount.amount + half.value, spent: [...amount.spent, at, at + 1] };
}

export function readAmount(layout: Layout, part: Part): Amount {
  const { spans, measures, bracketed } = layout;
  const all = indexes(part.from, part.to);
  const found = all.flatMap((at) => measures[at] ?? []).filter((measure) => measure.to <= part.to);
  const isMeasure = (at: number): boolean => found.some(({ from, to }) => at >= from && at < to);
  const firstFood = all.find((at) => spans[at]?.food && !isMeasure(at)) ?? part.to;
  const food = spans[firstFood]?.food;
  const alternative = all.find((at) => at > firstFood && spans[at]?.role === 'or' && !isMeasure(at)) ?? part.to;

  const stated = found.filter((measure) => isStated(layout, measure, firstFood));
  const open = stated.find(({ from }) => !bracketed[from]);
  const counts = indexes(
    Math.max(part.from, firstFood - 1),
    Math.min(alternative, (spans[firstFood]?.to ?? 0) + 1),
  ).map((at) => ownCount(layout, at));
  const count = counts.find((value) => value !== undefined);
  // "دجاجة 1200 غرام" is weighed, but "بيضة أو 2 صفار" and "دجاجة (1200 غرام)" are one.
  const main =
    count === undefined
      ? (open ?? stated[0])
      : open && open.from < alternative && !isTrailingHalf(layout, open)
        ? open
        : undefined;

  if (main) return withTrailingHalf(layout, part, completed(layout, part, main, food));
  if (count !== undefined) return withTrailingHalf(layout, part, { amount: count, unit: 'piece', spent: [] });
  return { amount: null, unit: 'to_taste', spent: [] };
}

function isTrailingHalf({ tokens }: Layout, measure: Measure): boolean {
  return !measure.hasUnit && adjustmentAt(tokens, measure.from - 1) !== undefined;
}
