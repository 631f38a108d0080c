import type { Food, FoodKind } from '../foods/dictionary';
import { isIn } from '../text/stems';
import { wordSet } from '../text/tokens';
import type { Amount } from './amount';
import { indexes, type Layout } from './layout';
import type { Part } from './parts';

/** Foods of one row are measured alike, so that one amount may cover several. */
const ALIKE: readonly (readonly FoodKind[])[] = [
  ['vegetable'],
  ['herb'],
  ['fruit'],
  ['nut', 'seed', 'dried-fruit'],
  ['meat', 'minced-meat', 'poultry'],
  ['fish', 'seafood'],
  ['cheese'],
  ['dairy'],
  ['fat'],
  ['grain', 'legume', 'dried-bean'],
  ['flour'],
  ['spice'],
  ['pickle'],
];
/** Vegetables that season the others: the kilo of "كيلو بندورة وثوم" is all tomatoes. */
const SEASONING = /garlic|ginger|chili|jalapeno/;
const AND = wordSet('و and &');
/** These give a food an amount of its own, though no number. */
const BY_EYE = wordSet('حسب رغبة ذوق حاجة اختياري قليل شوية بعض taste needed optional some');
/** Counters that hold any food, where a فص or a رأس is a piece of the first one. */
const VESSELS = 'spoon glass demitasse bowl handful ladle scoop plate uqiyya ratl bunch can sachet pack packet'.split(
  ' ',
);

function foodOf({ spans }: Layout, { from, to }: Part): Food | undefined {
  return spans.slice(from, to).find(({ food }) => food)?.food;
}

function kindsOf({ id, kind }: Food): FoodKind[] {
  if (kind === 'vegetable' && SEASONING.test(id)) return [];
  return id === 'oxtail-or-akkawi' ? [kind, 'cheese'] : [kind];
}

function areAlike(foods: readonly (Food | undefined)[]): boolean {
  return ALIKE.some((kinds) => foods.every((food) => food && kindsOf(food).some((kind) => kinds.includes(kind))));
}

/** One حبة cannot be two foods, and a bare number counts the noun after it. */
function isDivisible({ measure, amount, unit, counter }: Amount): boolean {
  if (!measure?.hasUnit || unit === 'pinch') return false;
  return unit !== 'piece' || (counter ? VESSELS.includes(counter) : (amount ?? 0) > 1);
}

function isJoined({ tokens, spans }: Layout, { from }: Part): boolean {
  const before = tokens[from - 1];
  return AND.has(before?.key ?? '') || (spans[from]?.particle === 'و' && !/^[،,؛;+.]$/.test(before?.key ?? ''));
}

/** "وصنوبر للتزيين" and "وقليل من الصنوبر" stand apart from the amount before them. */
function standsApart({ tokens, spans }: Layout, { from, to }: Part): boolean {
  return indexes(from, to).some(
    (at) => isIn(BY_EYE, tokens[at]) || spans[at]?.role === 'for' || spans[at]?.particle === 'لل',
  );
}

/** The positions of the parts, in runs that share one amount: كيلو كوسا وباذنجان. Most runs are of one part. */
export function sharingRuns(layout: Layout, parts: readonly Part[], amounts: readonly Amount[]): number[][] {
  const runs: number[][] = [];
  parts.forEach((part, index) => {
    const run = runs[runs.length - 1] ?? [];
    const [first, lead] = [parts[run[0] ?? -1], amounts[run[0] ?? -1]];
    const shares =
      first &&
      lead &&
      isDivisible(lead) &&
      !foodOf(layout, { from: first.from, to: lead.measure?.from ?? first.from }) &&
      amounts[index]?.amount === null &&
      isJoined(layout, part) &&
      !standsApart(layout, part) &&
      areAlike([first, part].map((own) => foodOf(layout, own)));
    if (shares) run.push(index);
    else runs.push([index]);
  });
  return runs;
}
