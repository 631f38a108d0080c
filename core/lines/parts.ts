import { isIn } from '../text/stems';
import { wordSet, type Token } from '../text/tokens';
import { offersChoice, ORDINARY } from './hedges';
import { indexes, textOf, type Layout } from './layout';
import { readName } from './read-name';
import { borrowingHead } from './shared-heads';
import type { Span } from './spans';
import { MEASURE_LEADS } from './units';

/** The tokens of one ingredient. */
export interface Part {
  from: number;
  to: number;
}

const SEPARATORS = new Set(['،', ',', '؛', ';', '+', '-', '–', '—', '_', '•', '|', '.', '&', 'و', 'and', '\n']);
const TAKES_A_LIST = wordSet('محشو محشي محشوة محشية منقوع منقوعة متبل متبلة مكون مكونة stuffed');
const LINKS = wordSet('/ في فيه فيها عليه عليها به بها مع من إلى ب لكل per in into from');
const SMALL_AMOUNTS = wordSet('قليل شوية بعض of some fresh freshly finely');
/** Foods that are also parts of a dish, whose own ingredients then follow: "العجينة: 3 أكواب دقيق". */
const MADE_AT_HOME = wordSet('العجينة العجين الصلصة القطر الشيرة الشربات');
const UNNAMED = ['unknown', 'vague', 'dish'];
const MAX_LEAD_TOKENS = 4;

/** Whether an ingredient of its own starts here: a food, with at most a measure and a few plain words before it. */
function opening({ spans, measures, tokens }: Layout, from: number): 'measured' | 'bare' | undefined {
  let isMeasured = false;
  for (let at = from, passed = 0; passed <= MAX_LEAD_TOKENS; passed++) {
    const span = spans[at];
    const measure = measures[at];
    if (!span) return undefined;
    if (measure) {
      isMeasured = true;
      at = measure.to;
    } else if (span.food && span.from >= from && !isIn(ORDINARY, tokens[at])) {
      return ['', 'و', 'د'].includes(span.particle) ? (isMeasured ? 'measured' : 'bare') : undefined;
    } else if (
      ['quality', 'measure'].includes(span.role) ||
      isIn(MEASURE_LEADS, tokens[at]) ||
      isIn(SMALL_AMOUNTS, tokens[at]) ||
      (span.role === 'note' && tokens[at]?.key.endsWith('ed'))
    ) {
      at++;
    } else {
      return undefined;
    }
  }
  return undefined;
}

/** Whether a measure of something that is no known food starts here: "3 ملاعق معجون". */
function opensUnnamed({ spans, measures, tokens }: Layout, from: number): boolean {
  const measure = measures[from];
  if (!measure?.hasUnit) return false;
  return UNNAMED.includes(spans[measure.to]?.role ?? '') || tokens[measure.to]?.key === 'معجون';
}

/** Whether the word before a token ties it to what came earlier: مذاب في ربع كوب ماء. */
function endsInLink({ tokens, spans }: Layout, at: number): boolean {
  return ['or', 'for', 'with'].includes(spans[at - 1]?.role ?? '') || LINKS.has(tokens[at - 1]?.key ?? '');
}

function isSlash(tokens: readonly Token[], at: number): boolean {
  return tokens[at]?.key === '/' && tokens[at - 1]?.kind === 'word' && (tokens[at - 1]?.key.length ?? 0) > 1;
}

/** In "حليب لوز، شوفان، أو بقري" the commas part the makes of one food. */
function partsMakes({ tokens, spans }: Layout, comma: number): boolean {
  const [before, after] = [spans[comma - 1], spans[comma + 1]];
  if (!before?.food || !after || !borrowingHead(tokens, before, after)) return false;
  return tokens.some((token, at) => at > comma && isIn(ORDINARY, token) && offersChoice(tokens[at - 1]));
}

/** Splits a line that lists several ingredients. Brackets, alternatives and the objects of a clause stay whole. */
export function splitParts(layout: Layout, start: number): Part[] {
  const { tokens, spans, measures, bracketed } = layout;
  const parts: Part[] = [];
  // One slash offers an alternative, and several make a list.
  const isSlashed = tokens.filter((_, at) => isSlash(tokens, at)).length > 1 && measures.filter(Boolean).length > 1;
  let from = start;
  let hasFood = false;
  let leadsWithMeasure = false;
  let isInClause = false;

  for (let at = start; at < tokens.length; at++) {
    const span = spans[at];
    if (!span || bracketed[at] || span.from < at) continue;
    const isSeparator = SEPARATORS.has(tokens[at]?.key ?? '') || (isSlashed && isSlash(tokens, at));
    const isAttachedAnd = span.particle === 'و';
    const isNextMeasure = leadsWithMeasure && measures[at] !== undefined && !endsInLink(layout, at);
    const next = isSeparator ? at + 1 : at;
    const starts =
      hasFood && (isSeparator || isAttachedAnd || (isNextMeasure && !isInClause)) ? opening(layout, next) : undefined;
    const isStrong = isSeparator && span.role === 'mark';
    const isUnnamedItem = hasFood && leadsWithMeasure && isStrong && opensUnnamed(layout, next);
    const isBareItem = starts === 'bare' && (!isInClause || isStrong) && !partsMakes(layout, at);
    if (isUnnamedItem || starts === 'measured' || isBareItem) {
      parts.push({ from, to: at });
      from = next;
      hasFood = leadsWithMeasure = isInClause = false;
      if (isSeparator) continue;
    }

    const measure = measures[at];
    if (measure) {
      leadsWithMeasure ||= !hasFood;
      at = measure.to - 1;
      // In "مكعب ماجي" the name takes in the unit.
      hasFood ||= (spans[at]?.to ?? 0) > measure.to;
      continue;
    }
    const opensClause =
      ['or', 'without', 'for'].includes(span.role) ||
      ['ل', 'ب'].includes(span.particle) ||
      isIn(TAKES_A_LIST, tokens[at]);
    isInClause ||= hasFood && opensClause;
    hasFood ||= span.food !== undefined || (from > start && leadsWithMeasure && span.role !== 'mark');
  }
  return [...parts, { from, to: tokens.length }];
}

/** The label in "للتزيين: فستق، لوز". It is set aside only when it can hide no allergen. */
export function groupLabel(layout: Layout): { group: string; next: number } | undefined {
  const { tokens, spans, measures } = layout;
  const colon = tokens.findIndex(({ key }) => key === ':');
  if (colon < 1 || !spans.slice(colon).some((span) => span.food)) return undefined;
  const label = indexes(0, colon);
  if (label.some((at) => measures[at])) return undefined;

  const group = textOf(layout, 0, colon);
  const isMadeOf = colon === 1 && MADE_AT_HOME.has(tokens[0]?.key ?? '') && opening(layout, 2) === 'measured';
  if (isMadeOf) return { group, next: colon + 1 };
  const opensWithFor =
    spans[0]?.role === 'for' || spans[0]?.particle === 'لل' || (spans[0]?.particle === 'ل' && !spans[0].food);
  // "لصوص الطحينة" says what the foods are for, but "للتزيين فستق" and "للدهن بالزبدة" name one of them.
  const isAim = ({ food, particle, to }: Span): boolean =>
    !food?.allergens ||
    (!particle.endsWith('ب') && (/^(ال|لل)/.test(tokens[to - 1]?.key ?? '') || tokens[0]?.key === 'for'));
  const isPurpose = opensWithFor && spans.slice(0, colon).every(isAim);
  const isPlain = label.every(
    (at) => spans[at]?.role !== 'unknown' && (!spans[at]?.food || spans[at].food.id === 'mixed-spice'),
  );
  return isPurpose || (isPlain && readName(group).allergenTags.length === 0) ? { group, next: colon + 1 } : undefined;
}
