import { phrasesAt } from '../foods/phrases';
import { isNumberWord } from '../text/numbers';
import { isIn } from '../text/stems';
import { wordSet, type Token } from '../text/tokens';
import { saysAlone } from './hedges';
import { measureAt, type Measure } from './measure';
import type { Span } from './spans';
import { analyse } from './spelling';
import { UNIT_WORDS } from './units';

/** A line with its foods and measures located. The arrays run parallel to `tokens`. */
export interface Layout {
  text: string;
  tokens: Token[];
  /** The span that covers each token. */
  spans: Span[];
  /** The measure that starts at each token. */
  measures: (Measure | undefined)[];
  /** Whether each token is in brackets, which count as inside. */
  bracketed: boolean[];
}

const OPENING = new Set(['(', '[', '{']);
const CLOSING = new Set([')', ']', '}']);
/** The number after one of these counts cuts or gives a size: مقطعة 8 قطع. */
const DESCRIBING = wordSet(
  'مقطع مقطعة متقطع متقطعة تقطع يقطع مقسم مقسمة مقسوم مقسومة إلى رقم مقاس سمك بسمك بطول لمدة نسبة بنسبة أبو في into in no size',
);
const PINCHED = wordSet('ملح فلفل قرفة فانيليا بهارات كمون من');

/** Whether a unit or number word is here part of a food's name: حبة البركة، سبع بهارات، مكعب مرق دجاج، رغيف. */
function isPartOfName(tokens: readonly Token[], at: number, span: Span): boolean {
  const key = tokens[at]?.key ?? '';
  if (!span.food) return false;
  if (span.from < at) return true;
  if (key === 'ذره') return !isIn(PINCHED, tokens[at + 1]);
  const word = UNIT_WORDS.get(key);
  if (word && word.unit !== 'piece' && span.to === at + 1) return false;
  const rest = phrasesAt(tokens, at + 1)[0];
  if (span.to - at > 1) return !word || rest?.food !== span.food;
  const isBrought = span.food.allergens?.every((allergen) => rest?.food.allergens?.includes(allergen)) ?? true;
  return !isBrought;
}

/** Parts an attached و from the measure that it leads into (وملعقة), so that the measure reads as any other. */
function withLooseAnd(text: string, tokens: readonly Token[]): string {
  const starts = tokens.filter(({ key }) => {
    const rest = key.slice(1);
    return (
      key.startsWith('و') &&
      rest.length > 1 &&
      !UNIT_WORDS.has(key) &&
      !isNumberWord(key) &&
      (UNIT_WORDS.has(rest) || isNumberWord(rest))
    );
  });
  return starts.reduceRight((spaced, { start }) => `${spaced.slice(0, start + 1)} ${spaced.slice(start + 1)}`, text);
}

export function layOut(line: string): Layout {
  const first = analyse(line);
  const text = withLooseAnd(line, first.tokens);
  const { tokens, spans: runs } = text === line ? first : analyse(text);
  const spans = runs.flatMap((span) => new Array<Span>(span.to - span.from).fill(span));

  let depth = 0;
  const bracketed = tokens.map(({ key }) => {
    if (OPENING.has(key)) depth++;
    const isInside = depth > 0;
    if (CLOSING.has(key)) depth = Math.max(0, depth - 1);
    return isInside;
  });

  const outsideNames = tokens.map((token, at): Token =>
    isPartOfName(tokens, at, spans[at] as Span) ? { ...token, kind: 'word', key: '' } : token,
  );
  const measures = new Array<Measure | undefined>(tokens.length).fill(undefined);
  for (let at = 0; at < tokens.length;) {
    const measure = measureAt(outsideNames, at);
    if (!DESCRIBING.has(tokens[at - 1]?.key ?? '') && !saysAlone(tokens, at)) measures[at] = measure;
    at = measure?.to ?? at + 1;
  }
  return { text, tokens, spans, measures, bracketed };
}

/** The text of a run of tokens, as it was written. */
export function textOf({ text, tokens }: Layout, from: number, to: number): string {
  return to > from ? text.slice(tokens[from]?.start, tokens[to - 1]?.end) : '';
}

/** The indexes from `from` up to `to`. */
export function indexes(from: number, to: number): number[] {
  return Array.from({ length: Math.max(0, to - from) }, (_, offset) => from + offset);
}
