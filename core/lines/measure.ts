import { phrasesAt } from '../foods/phrases';
import type { Unit } from '../recipe/vocabulary';
import { addendAt, adjustmentAt, isNumberWord, isRangeLink, rangeAt } from '../text/numbers';
import { wordSet, type Token } from '../text/tokens';
import { LADLE_SIZES, MEASURE_SIZES, SPOON_SIZES, UNIT_TAILS, UNIT_WORDS, type UnitWord } from './units';

/** An amount with its unit, as it stands in a line. */
export interface Measure {
  from: number;
  to: number;
  amount: number;
  unit: Unit;
  /** A key of COUNTERS. */
  counter?: string;
  hasNumber: boolean;
  hasUnit: boolean;
  /** Whether the amount is not simply what was written (a range, ounces), so that the note should keep the words. */
  isInterpreted: boolean;
  /** Tokens inside it that belong in the note: the "large" of "2 large cans". */
  asides: [from: number, to: number][];
}

interface UnitReading extends UnitWord {
  next: number;
}

const ARTICLES = wordSet('a an');
const TIMES = wordSet('x × * عدد من of a an');
const SIZE_LINKS = wordSet('. / \\ a تاع نتاع متاع');
/** A number before one of these is a size, a time or a grade. */
const NOT_COUNTED = wordSet(`
  % ٪ ° " سم سنتي سنتيمتر مم إنش بوصة دقيقة دقائق دقايق ساعة ساعات درجة أيام دسم الدسم استواء سوا سواء تسوية سلقة نضج مسلوق مطبوخ
  inch inches cm mm minutes minute mins hours hour percent degrees
`);
const DRINKS = wordSet('شاي شاهي جاي قهوة');
const ITEM_BREAKS = wordSet('، , + و');
const SMALL_UNITS: Partial<Record<Unit, Unit>> = { kg: 'g', l: 'ml' };
const FLUID_OUNCE_ML = 29.57;
const MAX_ASIDE_TOKENS = 8;

function bare(token: Token | undefined): string {
  return token?.key.replace(/^ال(?=..)/, '') ?? '';
}

/** In "ملعقة قهوة" with no other food after it or before it, the coffee is the ingredient. */
function isDrink(tokens: readonly Token[], afterSpoon: number, at: number): boolean {
  if (!DRINKS.has(bare(tokens[at]))) return false;
  const [before, next] = [tokens[afterSpoon - 2], tokens[at + 1]];
  const opensItem = !before || before.kind === 'number' || isNumberWord(before.key) || ITEM_BREAKS.has(before.key);
  const endsItem = !next || ITEM_BREAKS.has(next.key) || (phrasesAt(tokens, at)[0]?.length ?? 0) > 1;
  return opensItem && endsItem;
}

function spoonSizeAt(tokens: readonly Token[], at: number): { unit: Unit; next: number } | undefined {
  const from = SIZE_LINKS.has(tokens[at]?.key ?? '') ? at + 1 : at;
  const unit = SPOON_SIZES.get(bare(tokens[from]));
  return unit && !isDrink(tokens, at, from) ? { unit, next: from + 1 } : undefined;
}

function unitAt(tokens: readonly Token[], at: number, key: string): UnitReading | undefined {
  const word = UNIT_WORDS.get(key);
  if (!word) return undefined;
  if (word.counter === 'spoon' || word.counter === 'ladle') {
    const size = spoonSizeAt(tokens, at + 1);
    if (size && (word.counter === 'spoon' || LADLE_SIZES.test(bare(tokens[size.next - 1]))))
      return { ...size, factor: 1, implies: word.implies ?? (key === 'م' ? 1 : undefined) };
  }
  if (word.factor === 28.35 && ['fl', 'fluid'].includes(tokens[at - 1]?.key ?? '')) {
    return { unit: 'ml', factor: FLUID_OUNCE_ML, next: at + 1 };
  }
  return { ...word, next: UNIT_TAILS[word.unit]?.has(tokens[at + 1]?.key ?? '') ? at + 2 : at + 1 };
}

/** Where a size between a number and its unit ends: 2 large cans, 1 (14 oz) can, 2 x 400g tins, 1 2-inch piece. */
function asideEnd(tokens: readonly Token[], at: number): number {
  if (tokens[at]?.key === '(') {
    const length = tokens.slice(at, at + MAX_ASIDE_TOKENS).findIndex((token) => token.key === ')');
    return at + length + 1;
  }
  if (tokens[at]?.kind === 'number' && tokens[at + 1]?.kind === 'word')
    return tokens[at + 2]?.key === '.' ? at + 3 : at + 2;
  let end = at;
  while (end < at + 2 && MEASURE_SIZES.has(tokens[end]?.key ?? '')) end++;
  return end;
}

/** "ملعقة ونصف كبيرة", "كوب ونصف الكوب", "كيلو و200 غرام", "كوب واحد", "كوب إلى كوبين". */
function extended(tokens: readonly Token[], measure: Measure, factor: number): Measure {
  const sameUnitEnd = (at: number): number | undefined => {
    const again = unitAt(tokens, at, bare(tokens[at]));
    const isSame =
      again && (again.counter === 'spoon' || (again.unit === measure.unit && again.counter === measure.counter));
    return isSame ? again.next : undefined;
  };

  const adjustment = adjustmentAt(tokens, measure.to);
  if (adjustment) {
    const size = measure.counter === 'spoon' ? spoonSizeAt(tokens, adjustment.next) : undefined;
    const sized = size ? { unit: size.unit, counter: undefined } : {};
    const to = size?.next ?? sameUnitEnd(adjustment.next) ?? adjustment.next;
    return { ...measure, ...sized, amount: measure.amount + adjustment.value * factor, to };
  }

  const addend = addendAt(tokens, measure.to);
  const small = addend && UNIT_WORDS.get(bare(tokens[addend.next]));
  if (addend && small && small.unit === SMALL_UNITS[measure.unit]) {
    return { ...measure, amount: measure.amount + addend.value / 1000, to: addend.next + 1 };
  }

  if (!isRangeLink(tokens[measure.to])) return measure;
  const high = rangeAt(tokens, measure.to + 1);
  const at = high?.next ?? measure.to + 1;
  const upper = unitAt(tokens, at, bare(tokens[at]));
  const unit = measure.counter === 'spoon' && upper && !upper.counter ? { unit: upper.unit, counter: undefined } : {};
  const end = 'unit' in unit ? upper?.next : sameUnitEnd(at);
  if (end === undefined) return measure;
  return { ...measure, ...unit, to: adjustmentAt(tokens, end)?.next ?? end, isInterpreted: true };
}

function numberFirst(tokens: readonly Token[], from: number): Measure | undefined {
  const hasArticle = ARTICLES.has(tokens[from]?.key ?? '');
  const written = rangeAt(tokens, hasArticle ? from + 1 : from);
  const count = written ?? (hasArticle ? { value: 1, next: from + 1, isRange: false } : undefined);
  if (!count || !(count.value > 0) || NOT_COUNTED.has(tokens[count.next]?.key ?? '')) return undefined;

  const start =
    TIMES.has(tokens[count.next]?.key ?? '') || tokens[count.next]?.key === '-' ? count.next + 1 : count.next;
  const at = [start, asideEnd(tokens, start)].find((index) => UNIT_WORDS.has(bare(tokens[index])));
  const word = at === undefined ? undefined : unitAt(tokens, at, bare(tokens[at]));
  const base = { from, hasNumber: true, isInterpreted: count.isRange };
  if (at === undefined || !word) {
    return written && { ...base, to: count.next, amount: count.value, unit: 'piece', hasUnit: false, asides: [] };
  }

  const isSmall = word.factor === 1 && (word.unit === 'g' || word.unit === 'ml');
  // Egyptian تلت is a third of a cup, but three of several spoons.
  const isThree = tokens[from]?.key === 'تلت' && word.implies === undefined;
  const value = isThree ? 3 : ((isSmall ? written?.asThousands : undefined) ?? count.value);
  const measure: Measure = {
    ...base,
    to: word.next,
    amount: value * word.factor,
    unit: word.unit,
    counter: word.counter,
    hasUnit: true,
    isInterpreted: count.isRange || !Number.isInteger(word.factor),
    asides: at > start ? [[start, at]] : [],
  };
  return extended(tokens, measure, word.factor);
}

function unitFirst(tokens: readonly Token[], from: number): Measure | undefined {
  const key = tokens[from]?.key ?? '';
  // Alone, كيسان is two sachets; after a number it is the Moroccan plural of a cup.
  const word = unitAt(tokens, from, key === 'كيسان' ? 'كيسين' : key);
  if (!word) return undefined;
  const after = rangeAt(tokens, word.next);
  const isOwnNumber =
    after &&
    after.value > 0 &&
    !NOT_COUNTED.has(tokens[after.next]?.key ?? '') &&
    !UNIT_WORDS.has(bare(tokens[after.next]));
  const count = isOwnNumber ? after : undefined;
  // "كوب 1/2" after a singular is half a cup, and "كوبين 2" says two twice.
  const value = count?.value ?? word.implies ?? (key === 'مك' || key === 'مص' ? 1 : undefined);
  if (value === undefined) return undefined;
  const { unit, counter, factor } = word;
  const to = count?.next ?? word.next;
  const measure = { from, to, amount: value * factor, unit, counter, hasNumber: count !== undefined, hasUnit: true };
  return extended(tokens, { ...measure, isInterpreted: count?.isRange ?? false, asides: [] }, factor);
}

export function measureAt(tokens: readonly Token[], from: number): Measure | undefined {
  const measure = numberFirst(tokens, from) ?? unitFirst(tokens, from);
  return measure && measure.amount > 0 && Number.isFinite(measure.amount) ? measure : undefined;
}
