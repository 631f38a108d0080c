import { MAX_TIMER_MINUTES } from '../recipe/vocabulary';
import { addendAt, adjustmentAt, isRangeLink, quantityAt, rangeAt } from './numbers';
import { tokenize, wordMap, wordSet, type Token } from './tokens';

/** A time stated in a text. A range reads as its lower end, when the cook should first look. */
export interface Duration {
  seconds: number;
  start: number;
  end: number;
}

interface TimeWord {
  seconds: number;
  /** What the word counts with no number before it. */
  implies?: 1 | 2;
}

const MINUTE = 60;
const HOUR = 3600;

const TIME_WORDS = wordMap<TimeWord>([
  ['ثانية ثوان ثواني second seconds sec secs', { seconds: 1 }],
  ['دقيقة minute', { seconds: MINUTE, implies: 1 }],
  ['دقيقتين دقيقتان دقيقيتين', { seconds: MINUTE, implies: 2 }],
  ['دقائق دقايق دقيقات دقيقا د دق minutes min mins mn m', { seconds: MINUTE }],
  ['ساعة hour', { seconds: HOUR, implies: 1 }],
  ['ساعتين ساعتان', { seconds: HOUR, implies: 2 }],
  ['ساعات سوايع س الساعة hours hr hrs h', { seconds: HOUR }],
]);

/** What follows these is a rhythm or a moment, not a wait: كل 5 دقائق، قبل التقديم بساعة. */
const NOT_A_WAIT = wordSet('كل قبل آخر every last before');
/** دقيقة also means "fine". */
const FINE_THINGS = wordSet(
  'شرائح قطع قطعا مكعبات حلقات طبقة مصفاة بصورة بطريقة خيوط أصابع فتحات حبيبات رقائق شبكة مقادير عيدان',
);
const OF = wordSet('- من of a an more additional extra');
const PARTICLE = /^(ول|ل|ب|و)(?=...|نص$)/;

/** Drops the particle from لدقيقتين and لعشر, so that the tables need only bare words. */
function bareTokens(text: string): Token[] {
  return tokenize(text).map((token) => {
    const bare = { ...token, key: token.key.replace(PARTICLE, '') };
    const isNumber = !token.key.startsWith('و') && quantityAt([bare], 0) !== undefined;
    return TIME_WORDS.has(bare.key) || isNumber ? bare : token;
  });
}

interface Stretch {
  seconds: number;
  unit: number;
  next: number;
}

function stretchAt(tokens: readonly Token[], at: number): Stretch | undefined {
  const count = rangeAt(tokens, at);
  let wordAt = count?.next ?? at;
  while (count && wordAt < count.next + 2 && OF.has(tokens[wordAt]?.key ?? '')) wordAt++;
  const word = TIME_WORDS.get(tokens[wordAt]?.key ?? '');
  const value = count?.value ?? word?.implies;
  if (!word || value === undefined) return undefined;
  if (!count && word.seconds === MINUTE && FINE_THINGS.has(tokens[at - 1]?.key ?? '')) return undefined;
  return { seconds: value * word.seconds, unit: word.seconds, next: wordAt + 1 };
}

/** Adds the rest of "ساعة ونصف" and "1 hour 15 minutes", and passes over the far end of "ساعة إلى ساعتين". */
function completed(tokens: readonly Token[], stretch: Stretch): Stretch {
  // As on a clock, "ساعة إلا عشرة" takes off minutes.
  const isLess = stretch.unit === HOUR && tokens[stretch.next]?.key === 'الا';
  const less = isLess ? quantityAt(tokens, stretch.next + 1) : undefined;
  if (less && less.value >= 1) {
    const next = less.next + Number(TIME_WORDS.get(tokens[less.next]?.key ?? '')?.seconds === MINUTE);
    return { ...stretch, seconds: stretch.seconds - less.value * MINUTE, next };
  }
  const adjustment = adjustmentAt(tokens, stretch.next);
  if (adjustment) {
    const next =
      TIME_WORDS.get(tokens[adjustment.next]?.key ?? '')?.seconds === stretch.unit
        ? adjustment.next + 1
        : adjustment.next;
    const isTime = next > adjustment.next || !/^(كوب|ملعق|كاس|كيلو|لتر|كميه)/.test(tokens[next]?.key ?? '');
    return isTime ? { ...stretch, seconds: stretch.seconds + adjustment.value * stretch.unit, next } : stretch;
  }
  const addend = addendAt(tokens, stretch.next) ?? quantityAt(tokens, stretch.next);
  const smaller = addend && TIME_WORDS.get(tokens[addend.next]?.key ?? '');
  if (addend && smaller && smaller.seconds < stretch.unit) {
    return { ...stretch, seconds: stretch.seconds + addend.value * smaller.seconds, next: addend.next + 1 };
  }
  const farEnd = isRangeLink(tokens[stretch.next]) ? stretchAt(tokens, stretch.next + 1) : undefined;
  return farEnd ? { ...stretch, next: farEnd.next } : stretch;
}

export function findDurations(text: string): Duration[] {
  const tokens = bareTokens(text);
  const durations: Duration[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const stretch = stretchAt(tokens, at);
    if (!stretch) continue;
    const { seconds: exact, next } = completed(tokens, stretch);
    const seconds = Math.round(exact);
    const start = tokens[at]?.start ?? 0;
    const isAhead = text.charAt(start) === 'ب' || tokens[at - 1]?.key === 'ب' || tokens[next]?.key === 'before';
    if (!NOT_A_WAIT.has(tokens[at - 1]?.key ?? '') && !isAhead && seconds > 0 && seconds < Infinity) {
      durations.push({ seconds, start, end: tokens[next - 1]?.end ?? start });
    }
    at = next - 1;
  }
  return durations;
}

/** A time as the Editor takes it, in whole minutes from 1 to 600, or null. */
export function asTimer(seconds: number): number | null {
  const minutes = Math.round(seconds / MINUTE);
  return seconds >= MINUTE && minutes <= MAX_TIMER_MINUTES ? minutes * MINUTE : null;
}

/** The timer of a step: the first time in it that can be one. */
export function stepTimer(text: string): number | null {
  const timers = findDurations(text).map(({ seconds }) => asTimer(seconds));
  return timers.find((timer) => timer !== null) ?? null;
}
