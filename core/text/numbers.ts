import { wordMap, wordSet, type Token } from './tokens';

export interface Quantity {
  value: number;
  /** The index of the first token after it. */
  next: number;
  /** 1,500 and 1.500 are this many of a small unit, and one and a half of a large one. */
  asThousands?: number;
}

interface Atom extends Quantity {
  inWords: boolean;
}

const NUMBER_WORDS = wordMap<number>([
  ['واحد واحدة وحدة one un une', 1],
  ['اثنان اثنين اثنتان اثنتين اتنين ثنتين تنتين جوج زوج two couple deux', 2],
  ['ثلاث ثلاثة تلات تلاتة ثلاتة تلاث تلاثة three trois', 3],
  ['أربع أربعة ربعة four quatre', 4],
  ['خمس خمسة five', 5],
  ['ست ستة six', 6],
  ['سبع سبعة seven', 7],
  ['ثمان ثماني ثمانية تمان تمانية تمنية eight', 8],
  ['تسع تسعة nine', 9],
  ['عشر عشرة ten', 10],
  ['eleven', 11],
  ['اثنا اثنتا اثني اثنتي', 2],
  ['twelve', 12],
  ['خمستاشر خمسطعش خمسطاش fifteen', 15],
  ['عشرون عشرين twenty', 20],
  ['ثلاثون ثلاثين تلاتين thirty', 30],
  ['أربعون أربعين forty', 40],
  ['خمسون خمسين fifty', 50],
  ['ستون ستين sixty', 60],
  ['سبعون سبعين', 70],
  ['ثمانون ثمانين', 80],
  ['تسعون تسعين ninety', 90],
  ['مائة', 100],
  ['مائتان مائتين مائتا مئتان مئتين مئتا مئتي', 200],
  ['ثلاثمائة ثلاثمئة', 300],
  ['أربعمائة أربعمئة', 400],
  ['خمسمائة خمسمئة', 500],
  ['ستمائة ستمئة', 600],
  ['سبعمائة سبعمئة', 700],
  ['ثمانمائة ثمانمئة', 800],
  ['تسعمائة تسعمئة', 900],
  ['نصف نص النصف النص half demi ½', 1 / 2],
  ['ثلث تلت الثلث third ⅓', 1 / 3],
  ['ثلثا ثلثي ثلثان ثلثين تلتين ⅔', 2 / 3],
  ['ربع الربع quarter ¼', 1 / 4],
  ['¾', 3 / 4],
  ['ثمن ⅛', 1 / 8],
  ['⅕', 1 / 5],
  ['⅙', 1 / 6],
  ['⅜', 3 / 8],
  ['⅝', 5 / 8],
  ['⅞', 7 / 8],
]);

/** What "three" multiplies in "three quarters". */
const PARTS = wordMap<number>([
  ['أرباع تربع quarters', 1 / 4],
  ['أثلاث thirds', 1 / 3],
]);

/** Folds to the same letters as Egyptian "water", so it is a number only before a weight or another number. */
const HUNDRED = 'ميه';
const AFTER_HUNDRED = wordSet('غرام جرام غ غم جم مل مليلتر ملليلتر');
const SLASHES = new Set(['/', '\\', '⁄', '∕']);
const DASHES = new Set(['-', '–', '—', '~', '_']);
const AND = wordSet('و and & +');
const LESS = wordSet('إلا');
const UP_TO = wordSet('إلى إلي ل لـ أو حتى to or à');
const GROUPED = /^[1-9]\d{0,2}[.,٬،]\d{3}$/;

export function isNumberWord(key: string): boolean {
  return NUMBER_WORDS.has(key) || PARTS.has(key);
}

export function numberWords(): string[] {
  return [...NUMBER_WORDS.keys(), ...PARTS.keys()];
}

function fraction(top: number, bottom: number): number {
  // 11/2 is 1 1/2 with its space lost.
  if (top > 10 && top < 100 && top % 10 > 0 && top % 10 < bottom && bottom <= 4) {
    return Math.floor(top / 10) + (top % 10) / bottom;
  }
  // Typed right to left, 3/4 arrives as 4/3. No cook writes an improper fraction.
  return top > bottom && top <= 8 ? bottom / top : top / bottom;
}

function digitsAt(tokens: readonly Token[], at: number, key: string): Atom | undefined {
  const value = Number(key.replace(/[,٬،]/, '.'));
  if (!Number.isFinite(value)) return undefined;
  const bottom = SLASHES.has(tokens[at + 1]?.key ?? '') ? Number(tokens[at + 2]?.key) : NaN;
  if (bottom > 0 && bottom <= 16) return { value: fraction(value, bottom), next: at + 3, inWords: false };
  const asThousands = GROUPED.test(key) ? Math.round(value * 1000) : undefined;
  return { value, next: at + 1, inWords: false, asThousands };
}

function wordAfterAnd(tokens: readonly Token[], at: number): number | undefined {
  const key = tokens[at]?.key ?? '';
  return key.startsWith('و') ? NUMBER_WORDS.get(key.slice(1) || (tokens[at + 1]?.key ?? '')) : undefined;
}

function atomAt(tokens: readonly Token[], at: number, key: string = tokens[at]?.key ?? ''): Atom | undefined {
  const token = tokens[at];
  if (!token) return undefined;
  const isHundred =
    key === HUNDRED && (AFTER_HUNDRED.has(tokens[at + 1]?.key ?? '') || (wordAfterAnd(tokens, at + 1) ?? 0) >= 5);
  const named = isHundred ? 100 : NUMBER_WORDS.get(key);
  const atom =
    named !== undefined
      ? { value: named, next: at + 1, inWords: token.kind === 'word' }
      : token.kind === 'number'
        ? digitsAt(tokens, at, key)
        : undefined;
  const part = atom && atom.value <= 3 ? PARTS.get(tokens[atom.next]?.key ?? '') : undefined;
  return atom && part ? { value: atom.value * part, next: atom.next + 1, inWords: true } : atom;
}

/** The number after "and", whether the و stands alone or is attached. */
export function addendAt(tokens: readonly Token[], at: number): Quantity | undefined {
  const key = tokens[at]?.key ?? '';
  if (AND.has(key)) return atomAt(tokens, tokens[at + 1]?.key === 'a' ? at + 2 : at + 1);
  return key.startsWith('و') ? atomAt(tokens, at, key.slice(1)) : undefined;
}

/** The signed fraction in "ونصف" or "إلا ربع", which may come after the unit. */
export function adjustmentAt(tokens: readonly Token[], at: number): Quantity | undefined {
  const isLess = LESS.has(tokens[at]?.key ?? '');
  const part = isLess ? atomAt(tokens, at + 1) : addendAt(tokens, at);
  return part && part.value < 1 ? { value: isLess ? -part.value : part.value, next: part.next } : undefined;
}

/** Two numbers side by side: a mixed number in either order, a teen, or one number said twice (¼ ربع). */
function joined(first: Atom, second: Atom): number | undefined {
  const isWhole = (atom: Atom): boolean => Number.isInteger(atom.value);
  if (first.inWords !== second.inWords && Math.abs(first.value - second.value) < 0.01) return first.value;
  if (first.inWords && second.inWords) {
    if (isWhole(first) && first.value < 10 && (second.value === 10 || second.value === 1 / 3)) {
      return second.value === 10 ? first.value + 10 : first.value / 3;
    }
    return first.value >= 20 && second.value < 10 ? first.value + second.value : undefined;
  }
  if (first.value === 1 && second.inWords && second.value < 1) return second.value;
  if (isWhole(first) && second.value < 1) return first.value + second.value;
  return first.value < 1 && isWhole(second) && second.value < 10 && !second.inWords
    ? first.value + second.value
    : undefined;
}

/** One number, in digits or words, with its fraction. */
export function quantityAt(tokens: readonly Token[], at: number): Quantity | undefined {
  const first = atomAt(tokens, at);
  if (!first) return undefined;

  const isDashed = DASHES.has(tokens[first.next]?.key ?? '');
  const second = atomAt(tokens, isDashed ? first.next + 1 : first.next);
  const sum = second && (!isDashed || (first.value >= 1 && second.value < 1)) ? joined(first, second) : undefined;
  if (second && sum !== undefined) return { value: sum, next: second.next };

  const addend = addendAt(tokens, first.next);
  const isCompound = first.inWords && addend && (addend.value >= 20 || first.value >= 100);
  const rest = isCompound ? addend : first.value >= 1 ? adjustmentAt(tokens, first.next) : undefined;
  if (!rest) return first;
  // مئة وخمسة وعشرون
  const tens =
    isCompound && rest.value < 10 && (wordAfterAnd(tokens, rest.next) ?? 0) >= 20
      ? addendAt(tokens, rest.next)
      : undefined;
  return { value: first.value + rest.value + (tens?.value ?? 0), next: (tens ?? rest).next };
}

/** Whether a token can stand between the two ends of a range. */
export function isRangeLink(token: Token | undefined): boolean {
  return token !== undefined && (DASHES.has(token.key) || UP_TO.has(token.key));
}

/** A number or a range, which reads as its lower end. */
export function rangeAt(tokens: readonly Token[], at: number): (Quantity & { isRange: boolean }) | undefined {
  const low = quantityAt(tokens, at);
  if (!low) return undefined;
  const high = isRangeLink(tokens[low.next]) ? quantityAt(tokens, low.next + 1) : undefined;
  if (!high) return { ...low, isRange: false };
  return { value: Math.min(low.value, high.value), next: high.next, isRange: true };
}
