import type { Food, FoodKind } from '../foods/dictionary';
import { isStock } from '../foods/stocks';
import { isIn, lookUp } from '../text/stems';
import { wordSet, type Token } from '../text/tokens';
import { isAbsenceInDoubt, isAbsent } from './absence';
import { offersChoice } from './hedges';
import { HINTS } from './hints';
import { borrowingHead } from './shared-heads';
import type { Span } from './spans';
import type { Analysis } from './spelling';

/**
 * How a word bears on the ingredient: part of it, offered in its place (أو سمن), said to be absent (بدون سكر), or only
 * what it is meant for (لقلي السمك).
 */
export type Bearing = 'present' | 'alternative' | 'absent' | 'purpose';

export interface Term extends Span {
  bearing: Bearing;
}

const CLAUSE_ENDS = new Set([')', ']', '،', ',', '؛', ';', '+', '\n']);
const COMPARING = wordSet('حسب حتى حجم size');
const AT_HAND = wordSet('توفر وجود استخدام استعمال');
/** What was used for a food, or is left of it, has it. */
const SECOND_HAND = wordSet(
  'مستخدم مستعمل استخدم استعمل استخدمناه استعملناه استخدمته استعملته نفس متبقي باقي نحتفظ بايت بائت أمس used same leftover reserved',
);
const MAX_CLAUSE_WORDS = 3;
const ORIGINS = wordSet('نابلسي نابلسية سوداني سودانية صول');
const HAS_ORIGIN: readonly FoodKind[] = ['spice', 'herb', 'meat', 'vegetable', 'fat', 'additive'];
const SEASONINGS = wordSet('بهارات بهار توابل seasoning spice');
const SEASONED: readonly FoodKind[] = ['meat', 'poultry', 'minced-meat', 'fish', 'seafood', 'pasta', 'grain', 'legume'];
const NAMED_FOR_DISHES: readonly FoodKind[] = [
  'spice',
  'grain',
  'cheese',
  'flour',
  'bread',
  'dough',
  'dairy',
  'fat',
  'meat',
  'sweetener',
];

const TAKEN_FROM_DISHES: readonly FoodKind[] = ['grain', 'meat', 'fat'];

function isDefinite(token: Token | undefined): boolean {
  return token?.key.startsWith('ال') === true;
}

/** The adjective in "زعتر نابلسي" is spelt as a cheese, which it is only by an outside chance. */
function isOrigin({ tokens, spans }: Analysis, at: number, { from, to, particle }: Span): boolean {
  const kind = spans[at - 1]?.food?.kind;
  return to === from + 1 && particle === '' && isIn(ORIGINS, tokens[from]) && !!kind && HAS_ORIGIN.includes(kind);
}

/** "حسب ملوحة الجبن", "بحجم حبة الجوز": a definite noun that closes an unbroken clause of comparison. */
function isCompared(tokens: readonly Token[], span: Span): boolean {
  const clause = tokens.slice(Math.max(0, span.from - MAX_CLAUSE_WORDS), span.from);
  const start = clause.map((token) => isIn(COMPARING, token)).lastIndexOf(true);
  const between = clause.slice(start + 1);
  const isUnbroken = between.every((token) => token.kind === 'word' && !/^(و|او$|مع$|ال)/.test(token.key));
  const token = tokens[span.from];
  // "أو حتى الزبدة" and "حسب توفر الزبدة" offer it.
  const offersIt =
    between.some((word) => isIn(AT_HAND, word)) || (between.length === 0 && clause[start]?.key.endsWith('حتي'));
  return (
    start >= 0 &&
    isUnbroken &&
    !offersIt &&
    (isDefinite(token) || token?.key === 'حلاوه' || tokens[span.from - 1]?.key === 'a')
  );
}

/** Asked only once a food has been named, so that للتزيين الفستق and Maghrebi لبيض keep their allergens. */
function isPurpose({ tokens, spans }: Analysis, at: number, span: Span, head: Food): boolean {
  const [before, twoBefore, threeBefore] = [spans[at - 1], spans[at - 2], spans[at - 3]];
  const previous = before && tokens[before.from];
  if (span.particle === 'لل' || before?.role === 'for') return true;
  if (before?.role === 'note' && before.particle === 'ل' && isDefinite(tokens[span.from])) return true;
  if (previous?.key === 'the' && (twoBefore?.role === 'for' || threeBefore?.role === 'for')) return true;
  if (isCompared(tokens, span)) return true;
  if (span.role === 'dish')
    return before?.food !== undefined && span.particle === '' && NAMED_FOR_DISHES.includes(head.kind);
  const isSeasoned = span.food !== undefined && span.particle === '' && SEASONED.includes(span.food.kind);
  return isSeasoned && before?.to === (before?.from ?? 0) + 1 && isIn(SEASONINGS, previous);
}

/** Stock may be made of what it is for. Rice, meat or oil called after a dish may come from it: رز كشري، زيت قلي اللقيمات. */
function mayHoldItsPurpose({ tokens, spans }: Analysis, at: number, head: Food): boolean {
  const { role, particle, from } = spans[at] as Span;
  const isCalledAfter = role === 'dish' && particle === '' && spans[at - 1]?.food && lookUp(HINTS, tokens[from]);
  return isStock(head) || (!!isCalledAfter && TAKEN_FROM_DISHES.includes(head.kind) && !head.allergens);
}

export function readClauses(analysis: Analysis): Term[] {
  const { tokens, spans } = analysis;
  const isSecondHand = tokens.some((token) => isIn(SECOND_HAND, token));
  let named: Span | undefined;
  let isAlternative = false;
  return spans.flatMap((span, at): Term[] => {
    const key = tokens[span.from]?.key ?? '';
    const before = spans[at - 1];
    if (span.role === 'or' || (offersChoice(tokens[span.from]) && before?.role !== 'number'))
      isAlternative = named !== undefined;
    else if (CLAUSE_ENDS.has(key)) isAlternative = false;

    if (isAbsent(analysis, at)) {
      const isLeftIn = span.food?.allergens && isAbsenceInDoubt(analysis, at);
      return [{ ...span, bearing: isLeftIn ? 'alternative' : 'absent' }];
    }
    if (named?.food && isPurpose(analysis, at, span, named.food)) {
      const mayHoldIt = isSecondHand || mayHoldItsPurpose(analysis, at, named.food);
      return [{ ...span, bearing: mayHoldIt && (span.food || span.role === 'dish') ? 'alternative' : 'purpose' }];
    }

    const bearing = isAlternative || isOrigin(analysis, at, span) ? 'alternative' : 'present';
    const borrowed = isAlternative && named && before?.role === 'or' ? borrowingHead(tokens, named, span) : undefined;
    if (span.food && !isAlternative) named = span;
    // The word's own food stays beside the borrowed one, as "دقيق أرز أو لوز" may mean either.
    const terms: Term[] = borrowed ? [{ ...span, role: 'food', food: borrowed, bearing }] : [];
    const hasOwnAllergen = span.food?.allergens?.some((allergen) => !borrowed?.allergens?.includes(allergen));
    return borrowed && !hasOwnAllergen ? terms : [...terms, { ...span, bearing }];
  });
}
