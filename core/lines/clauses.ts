import type { Food, FoodKind } from '../foods/dictionary';
import { phrasesAt } from '../foods/phrases';
import { isIn } from '../text/stems';
import { wordSet, type Token } from '../text/tokens';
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
const SLASHES = new Set(['/', '\\']);
const FILLERS = wordSet('من أي إضافة added any');
const COMPARING = wordSet('حسب حتى حجم size');
const MAX_CLAUSE_WORDS = 3;
const HEDGES = wordSet('لا ما مش مو ولا أو ممكن يمكن يمكنك ينفع تنفع حتى or not never');
const MAX_HEDGE_WORDS = 4;
const ORIGINS = wordSet('نابلسي نابلسية سوداني سودانية صول');
const HAS_ORIGIN: readonly FoodKind[] = ['spice', 'herb', 'meat', 'vegetable', 'fat', 'additive'];
const FREE_RANGE = wordSet('range run');
export const ORDINARY = wordSet('عادي عادية أبيض بقري حيواني حيوانية regular normal plain ordinary dairy');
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

function isDefinite(token: Token | undefined): boolean {
  return token?.key.startsWith('ال') === true;
}

/** "لا يصلح بدون سمن" and "ممكن بدون لوز" both leave the food in. */
function isHedged(tokens: readonly Token[], at: number): boolean {
  const before = tokens.slice(Math.max(0, at - MAX_HEDGE_WORDS), at);
  const start = before.map(({ kind }) => kind).lastIndexOf('mark') + 1;
  return before.slice(start).some(({ key }) => HEDGES.has(key));
}

/** The adjective in "زعتر نابلسي" is spelt as a cheese, which it is only by an outside chance. */
function isOrigin({ tokens, spans }: Analysis, at: number, { from, to, particle }: Span): boolean {
  const kind = spans[at - 1]?.food?.kind;
  return to === from + 1 && particle === '' && isIn(ORIGINS, tokens[from]) && !!kind && HAS_ORIGIN.includes(kind);
}

function isAbsent({ tokens, spans }: Analysis, at: number): boolean {
  const [before, twoBefore] = [spans[at - 1], spans[at - 2]];
  const after = spans[at + 1];
  const isFree = after?.role === 'free' && !isIn(FREE_RANGE, tokens[after.to]);
  if (isFree || before?.role === 'without') return true;
  return twoBefore?.role === 'without' && isIn(FILLERS, before && tokens[before.from]);
}

/** "حسب ملوحة الجبن", "بحجم حبة الجوز": a definite noun that closes an unbroken clause of comparison. */
function isCompared(tokens: readonly Token[], span: Span): boolean {
  const clause = tokens.slice(Math.max(0, span.from - MAX_CLAUSE_WORDS), span.from);
  const start = clause.map((token) => isIn(COMPARING, token)).lastIndexOf(true);
  const between = clause.slice(start + 1);
  const isUnbroken = between.every((token) => token.kind === 'word' && !/^(و|او$|مع$|ال)/.test(token.key));
  const token = tokens[span.from];
  return (
    start >= 0 && isUnbroken && (isDefinite(token) || token?.key === 'حلاوه' || tokens[span.from - 1]?.key === 'a')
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

/** In "حليب لوز أو صويا" and "دقيق أرز أو عادي" the second name borrows the first one's head word. */
function borrowingHead(tokens: readonly Token[], named: Span, span: Span): Food | undefined {
  const isEnglish = (tokens[named.from]?.key ?? '') < '\u0250';
  const head = tokens[isEnglish ? named.to - 1 : named.from];
  if (!head || named.to - named.from < 2) return undefined;
  const [phrase] = phrasesAt([head, ...tokens.slice(span.from, span.to + 2)], 0);
  const isLonger = phrase !== undefined && phrase.length > span.to - span.from;
  return isLonger || isIn(ORDINARY, tokens[span.from]) ? phrase?.food : undefined;
}

export function readClauses(analysis: Analysis): Term[] {
  const { tokens, spans } = analysis;
  let named: Span | undefined;
  let isAlternative = false;
  return spans.flatMap((span, at): Term[] => {
    const key = tokens[span.from]?.key ?? '';
    const before = spans[at - 1];
    if (span.role === 'or' || (SLASHES.has(key) && before?.role !== 'number')) isAlternative = named !== undefined;
    else if (CLAUSE_ENDS.has(key)) isAlternative = false;

    if (isAbsent(analysis, at)) {
      const isLeftIn = span.food?.allergens && before?.role === 'without' && isHedged(tokens, before.from);
      return [{ ...span, bearing: isLeftIn ? 'alternative' : 'absent' }];
    }
    if (named?.food && isPurpose(analysis, at, span, named.food)) return [{ ...span, bearing: 'purpose' }];

    const bearing = isAlternative || isOrigin(analysis, at, span) ? 'alternative' : 'present';
    const borrowed = isAlternative && named && before?.role === 'or' ? borrowingHead(tokens, named, span) : undefined;
    if (span.food && !isAlternative) named = span;
    // The word's own food stays beside the borrowed one, as "دقيق أرز أو لوز" may mean either.
    const terms: Term[] = borrowed ? [{ ...span, role: 'food', food: borrowed, bearing }] : [];
    const hasOwnAllergen = span.food?.allergens?.some((allergen) => !borrowed?.allergens?.includes(allergen));
    return borrowed && !hasOwnAllergen ? terms : [...terms, { ...span, bearing }];
  });
}
