import type { Food } from '../foods/dictionary';
import { namesOf } from '../foods/phrases';
import { isNumberWord } from '../text/numbers';
import { foldWord, wordSet } from '../text/tokens';
import { agreeWith } from './agreement';
import { ownCount, type Amount } from './amount';
import { indexes, textOf, type Layout } from './layout';
import type { Part } from './parts';
import { MEASURE_LEADS, MEASURE_LINKS, MEASURE_SIZES, UNIT_WORDS } from './units';

export interface Wording {
  name: string;
  note: string;
}

const EDGE_MARKS = new Set([...' :،,؛;.-–—_=/\\*•|+~!…']);
const BRACKETS = /[()[\]{}]/g;
const EACH = wordSet('كل لكل each');
/** What a glass or a cup is the size of, when another food follows: كأس شاي زيت. */
const VESSEL_KINDS = wordSet('شاي الشاي قهوة القهوة عنبة العنبة أتاي تاي جاي شاهي');
const STARTS_NOTE = ['note', 'or', 'for', 'and', 'without', 'mark', 'number'];

function trimMarks(text: string): string {
  let [start, end] = [0, text.length];
  while (start < end && EDGE_MARKS.has(text.charAt(start))) start++;
  while (end > start && EDGE_MARKS.has(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

/** The text of some tokens, with the spacing that they had where they were neighbours. */
function written(layout: Layout, kept: readonly number[]): string {
  const pieces = kept.map((at, index) => {
    const isTouching = kept[index - 1] === at - 1;
    const gap = isTouching ? layout.text.slice(layout.tokens[at - 1]?.end, layout.tokens[at]?.start) : ' ';
    const isUnglued = gap === '' && layout.tokens[at - 1]?.kind === 'word' && layout.tokens[at]?.kind === 'word';
    const text = textOf(layout, at, at + 1);
    return (isUnglued ? ' ' : gap) + (index === 0 && layout.spans[at]?.particle === 'و' ? text.slice(1) : text);
  });
  return trimMarks(
    pieces
      .join('')
      .replace(/\(\s?\)/g, '')
      .replace(/\s+/g, ' '),
  );
}

/** The part's tokens without the amount and the words that only lead to it or from it. */
function unspent({ tokens, spans }: Layout, part: Part, { spent, measure }: Amount): number[] {
  const dropped = new Set(spent);
  const drop = (from: number, step: number, words: ReadonlySet<string>): void => {
    const isLink = (at: number): boolean =>
      !spans[at]?.food && (words.has(tokens[at]?.key ?? '') || tokens[at]?.key === '.');
    for (let at = from; isLink(at); at += step) dropped.add(at);
  };
  if (measure) {
    drop(measure.from - 1, -1, MEASURE_LEADS);
    drop(Math.max(measure.to, ...spent.filter((at) => at === measure.to).map((at) => at + 1)), 1, MEASURE_LINKS);
  }
  return indexes(part.from, part.to).filter((at) => !dropped.has(at));
}

/** All that the part says but its amount, in the order written. */
export function wholeWording(layout: Layout, part: Part, amount: Amount): Wording {
  return { name: written(layout, unspent(layout, part, amount)), note: '' };
}

/** The food of a noun that counted itself. It takes a name from the dictionary: "بيضتان" would be wrong beside another amount. */
function selfCounted(layout: Layout, name: readonly number[]): Food | undefined {
  const span = layout.spans[name[0] ?? -1];
  if (!span?.food || !name.every((at) => layout.spans[at] === span)) return undefined;
  const plural = foldWord(span.food.count?.[2] ?? '');
  const isCounted = (at: number): boolean => {
    const written = foldWord(textOf(layout, at, at + 1));
    const count = UNIT_WORDS.has(written) ? undefined : ownCount(layout, at);
    return written === plural || count === 2 || (count === 1 && name.length === 1);
  };
  return name.some(isCounted) ? span.food : undefined;
}

/** A food with no counted forms keeps the cook's word where that is one of its names: زهرة, and بندورة for بندوراية. */
function nameOfCounted(food: Food, word: string): string {
  const singular = foldWord(word).replace(/ت[يا]ن$/, 'ه');
  const forms = [singular.replace(/(اي)?ه$/, ''), singular.replace(/ايه$/, 'ه')];
  const own = food.count ? undefined : namesOf(food).find((name) => forms.includes(foldWord(name)));
  return own ?? food.name;
}

/** Divides what the amount leaves into a name, fit for a shopping list, and a note. */
export function splitWording(layout: Layout, part: Part, amount: Amount): Wording {
  const { tokens, spans, measures, bracketed } = layout;
  const kept = unspent(layout, part, amount);
  const inMeasure = new Set(kept.flatMap((at) => indexes(at, measures[at]?.hasNumber ? measures[at].to : at)));
  const afterMeasure = kept.find((at) => at >= (amount.measure?.to ?? 0));
  const isAside = (at: number): boolean => {
    const key = tokens[at]?.key ?? '';
    const isVessel =
      amount.measure?.hasUnit && at === afterMeasure && VESSEL_KINDS.has(key) && spans[at]?.to === at + 1;
    if (isVessel && kept.some((later) => later > at && spans[later]?.food && spans[later].particle !== 'ب'))
      return true;
    if (bracketed[at] || inMeasure.has(at)) return true;
    return (
      !spans[at]?.food &&
      (STARTS_NOTE.includes(spans[at]?.role ?? '') || MEASURE_SIZES.has(key) || isNumberWord(key) || EACH.has(key))
    );
  };

  const start = kept.findIndex((at) => !isAside(at));
  if (start < 0) return wholeWording(layout, part, amount);
  const head = kept.findIndex((at, index) => index >= start && spans[at]?.food && !bracketed[at]);
  const isClause = (at: number): boolean => ['لل', 'ولل'].includes(spans[at]?.particle ?? '') && spans[at]?.from === at;
  const end = kept.findIndex((at, index) => index > Math.max(start, head) && (isAside(at) || isClause(at)));
  const name = kept.slice(start, end < 0 ? undefined : end);

  const { measure } = amount;
  const lead = kept
    .slice(0, start)
    .filter((at) => !MEASURE_LINKS.has(tokens[at]?.key ?? '') && !EACH.has(tokens[at]?.key ?? ''));
  const notes = [
    written(layout, end < 0 ? [] : kept.slice(end)),
    written(layout, lead),
    ...(measure?.isInterpreted
      ? [textOf(layout, measure.from, measure.to)]
      : (measure?.asides ?? []).map(([from, to]) => textOf(layout, from, to))),
  ];
  const note = notes.map((text) => trimMarks(text.replace(BRACKETS, ' ').replace(/\s+/g, ' '))).filter(Boolean);
  const food = selfCounted(layout, name);
  return food
    ? { name: nameOfCounted(food, written(layout, name)), note: agreeWith(food, note.join('، ')) }
    : { name: written(layout, name), note: note.join('، ') };
}
