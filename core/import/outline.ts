import { readLine } from '../lines/read-line';
import { isAfterword, leadsElsewhere, splitWish } from './chatter';
import { factsIn, servingsIn, type Facts } from './facts';
import { headingIn, type Heading, type Section } from './headings';
import { kindOf, type LineKind } from './line-kinds';
import { withListFromMethod } from './narrative';
import { isCutShort, type TextLine } from './text-lines';

export interface Line extends TextLine {
  kind: LineKind | 'heading' | 'facts';
  heading?: Heading;
  facts?: Facts;
}

/** A pasted recipe's lines, each given to one part of it. */
export interface Outline {
  /** Whatever comes before the ingredients, the title among it. */
  opening: Line[];
  /** With their headings and subheadings, as are the steps. */
  ingredients: Line[];
  steps: Line[];
  notes: Line[];
  facts: Facts;
}

type Place = Section | 'opening';

export function classify(line: TextLine): Line {
  const facts = factsIn(line.text);
  const heading = headingIn(line.text);
  if (heading && !(facts && heading.rest)) {
    const baseServings = heading.section === 'ingredients' ? servingsIn(line.text) : undefined;
    return baseServings
      ? {
          ...line,
          kind: 'heading',
          heading: { ...heading, subject: heading.subject.replace(/(^| )[(ل\d].*| ?تكفي.*/, '') },
          facts: { baseServings },
        }
      : { ...line, kind: 'heading', heading };
  }
  const kind = kindOf(line.text);
  // "2 كوب أرز لشخصين" is an ingredient first. In "ل 6 د الناس" the ل is no litre.
  const isIngredient = kind === 'measured' && !/^ل ?\d/.test(line.text);
  return facts && !isIngredient ? { ...line, kind: 'facts', facts } : { ...line, kind };
}

function wordCount({ text }: Line): number {
  return text.split(' ').length;
}

function isListed(line: Line | undefined): boolean {
  return line?.kind === 'measured' || line?.kind === 'food' || line?.kind === 'amount';
}

/** Whether it has a real unit, which a numbered line in a table of contents has not. */
function isWeighed({ kind, text }: Line): boolean {
  const [first] = kind === 'measured' ? readLine(text) : [];
  return first !== undefined && (first.unit !== 'piece' || first.countedAs === 'كأس');
}

/** The section of the next heading below each line. */
function sectionsAhead(lines: readonly Line[]): (Section | undefined)[] {
  const ahead = new Array<Section | undefined>(lines.length).fill(undefined);
  for (let at = lines.length - 2; at >= 0; at--) ahead[at] = lines[at + 1]?.heading?.section ?? ahead[at + 1];
  return ahead;
}

/** "طريقة عمل الكبسة" is the title when the ingredients are still to come. */
function isTitle(lines: readonly Line[], at: number, ahead: Section | undefined): boolean {
  const { heading } = lines[at] as Line;
  if (heading?.section !== 'steps' || !heading.subject) return false;
  return ahead !== undefined || lines.slice(at + 1, at + 5).some(isListed);
}

function startsIngredients(lines: readonly Line[], at: number): boolean {
  const [line, next] = [lines[at] as Line, lines[at + 1]];
  if (lines.some(({ heading }, later) => later > at && heading?.section === 'ingredients')) {
    return isWeighed(line) ? isListed(next) : at > 0 && isListed(line) && next !== undefined && isWeighed(next);
  }
  if (line.kind === 'subheading') return at > 0 && isListed(next);
  // A first line that names a food is the dish, unless it is measured.
  if (at === 0) return isWeighed(line) || (line.kind === 'measured' && /^\d/.test(line.text));
  if (line.kind === 'food')
    return (
      lines.slice(0, at).some(({ kind, text }) => kind !== 'chatter' && !/[?؟]$/.test(text)) &&
      (isListed(next) || next?.kind !== 'other')
    );
  return isListed(line);
}

function startsSteps(lines: readonly Line[], at: number, ahead: Section | undefined): boolean {
  const [previous, line, next] = [lines[at - 1], lines[at] as Line, lines[at + 1]];
  if (ahead === 'steps') return false;
  if (line.kind === 'subheading') return next?.kind === 'instruction';
  const isNewList =
    line.number === 1 && previous?.number === null && previous.kind !== 'heading' && previous.kind !== 'subheading';
  const isProse = wordCount(line) > 6 && !isListed(next);
  return line.kind === 'instruction' || (line.kind !== 'measured' && (isNewList || (line.kind === 'other' && isProse)));
}

/** A recipe in parts lists more ingredients after some of its steps. */
function resumesIngredients(lines: readonly Line[], at: number): boolean {
  const [line, next, third] = [lines[at] as Line, lines[at + 1], lines[at + 2]];
  const isEntry = (entry: Line | undefined): boolean =>
    entry?.kind === 'measured' ? wordCount(entry) <= 8 : entry?.kind === 'food' && wordCount(entry) <= 3;
  const isMeasuredEntry = (entry: Line | undefined): boolean => entry?.kind === 'measured' && isEntry(entry);
  if (line.kind === 'subheading') return isMeasuredEntry(next) || (isEntry(next) && isEntry(third));
  if (line.kind === 'measured') return line.number === null && isEntry(line) && isEntry(next);
  return line.kind !== 'instruction' && wordCount(line) <= 3 && isMeasuredEntry(next) && isEntry(third);
}

function placeOf(lines: readonly Line[], at: number, place: Place, ahead: Section | undefined): Place {
  const line = lines[at] as Line;
  if (line.heading) {
    if (place === 'opening' && (isTitle(lines, at, ahead) || line.heading.section === 'notes')) return place;
    // "طريقة عمل الصوص" is often followed by the sauce's own ingredients.
    return line.heading.section === 'steps' && lines[at + 1]?.kind === 'measured' && lines[at + 2]?.kind === 'measured'
      ? 'ingredients'
      : line.heading.section;
  }
  if (place === 'opening') return startsIngredients(lines, at) ? 'ingredients' : place;
  if (place === 'ingredients') return startsSteps(lines, at, ahead) ? 'steps' : place;
  return place === 'steps' && resumesIngredients(lines, at) ? 'ingredients' : place;
}

/** A method in words that no table knows is still the prose after the last short or measured line. */
function withClosingProseAsSteps(parts: Outline): Outline {
  const end = parts.ingredients.map((line) => wordCount(line) <= 3 || isWeighed(line)).lastIndexOf(true) + 1;
  return end === 0
    ? parts
    : { ...parts, ingredients: parts.ingredients.slice(0, end), steps: parts.ingredients.slice(end) };
}

/** Moves what follows the method to the notes: wishes, credits, requests to share. */
function withoutAfterwords(parts: Outline): Outline {
  const { steps } = parts;
  const isStep = ({ kind }: Line): boolean => kind !== 'heading' && kind !== 'subheading';
  const items = steps.filter((line) => isStep(line) && line.isItem);
  const first = steps.findIndex(isStep);
  let end = steps.length;
  for (; first >= 0 && end > first + 1; end--) {
    const [previous, line] = [steps[end - 2] as Line, steps[end - 1] as Line];
    const isWrapped = !line.isAfterGap && previous.isItem && isCutShort(previous);
    if (line.isItem || isWrapped || !(line.heading || isAfterword(line.text, items.length > 1))) break;
  }
  const last = steps[end - 1];
  const [text, wish] = (last && splitWish(last.text)) ?? [];
  const closing = last && text && wish ? { step: [{ ...last, text }], wish: [{ ...last, text: wish }] } : undefined;
  return {
    ...parts,
    steps: closing ? [...steps.slice(0, end - 1), ...closing.step] : steps.slice(0, end),
    notes: [...(closing?.wish ?? []), ...steps.slice(end), ...parts.notes],
  };
}

export function outline(textLines: readonly TextLine[]): Outline {
  const lines = textLines.map(classify);
  const ahead = sectionsAhead(lines);
  const parts: Outline = { opening: [], ingredients: [], steps: [], notes: [], facts: {} };
  let place: Place = 'opening';
  let isPastEnd = false;

  lines.forEach((line, at) => {
    parts.facts = { ...line.facts, ...parts.facts };
    if (line.kind === 'facts') return;
    const isRemark = line.heading?.section === 'notes' && line.heading.rest !== '';
    isPastEnd ||=
      parts.steps.length > 1 &&
      leadsElsewhere(line.text) &&
      ahead[at] !== 'ingredients' &&
      place === 'steps' &&
      !line.text.includes(':');
    if (line.kind === 'chatter' || isRemark || isPastEnd) {
      parts[place === 'opening' ? 'opening' : 'notes'].push(line);
      return;
    }
    place = placeOf(lines, at, place, ahead[at]);
    parts[place].push(line);
  });
  if (parts.ingredients.length === 0) return withoutAfterwords(withListFromMethod(parts));
  return withoutAfterwords(parts.steps.length > 0 ? parts : withClosingProseAsSteps(parts));
}
