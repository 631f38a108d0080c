import { stripMarker, tidyLine } from '../text/tidy';
import { factsIn, isFactLabel } from './facts';
import { breakAtHeadings, headingIn } from './headings';
import { withHeadingColon } from './run-on';

export interface TextLine {
  text: string;
  /** Its number in a numbered list. */
  number: number | null;
  /** Whether a bullet or a number led it. */
  isItem: boolean;
  isAfterGap: boolean;
}

export const LINE_END = /\r\n|[\n\r\u0085\u2028\u2029\v\f]/;

const WRAPPED_LINE_LETTERS = 55;
const MAX_VALUE_LETTERS = 24;
const INLINE_BULLET = /[•●▪◾🔸🔹]/u;
const STEP_LABEL = /^(?:ال)?(?:خطو[ةه]|مرحل[ةه]|step) ?(?:رقم )?(\d{1,2}|ال[ء-ي]{4,6})(?: ?[:.)-] ?| |$)/i;
const ORDINAL = /^(?:[أا]ولا|ثانيا|ثالثا|رابعا|خامسا|سادسا|سابعا|ثامنا)(?: ?[:،/-] ?| )/;
/** What a chat app puts before a copied message: "[12/3, 4:15 م] سمر: " or "12/3/24, 16:15 - سمر: ". */
const CHAT_STAMP =
  /^(?:\[(?=[^\]]*\d:\d\d)[\d/.,،: صمapAPMm-]{4,32}\]|[\d/.]{6,10}[,،]? \d\d?:\d\d[ صمapAPMm]{0,4} -) [^:]{1,40}: ?/;
const HAS_CONTENT = /[0-9a-zA-Z¼-¾⅐-⅞\u00c0-\u05ea\u0621-\u064a\u0671-\u06d3\u0900-\u0e7f\u3040-\ud7a3]/;
const INLINE_NUMBER = /(?:^|[ .:،])(\d{1,2}) ?[-.)] ?(?=[^\d\s])/g;

/** Whether a line ends in mid-sentence at about the width where hard-wrapped text breaks. */
export function isCutShort({ text }: TextLine): boolean {
  return text.length >= WRAPPED_LINE_LETTERS && !/[.!؟:]$/.test(text);
}

/** "1- نغسل الأرز 2- نسلق الدجاج" on one line. Only a count that starts at the line's head and goes up by one cuts it. */
function breakAtNumbers(line: string): string[] {
  const cuts: number[] = [];
  let expected: number | undefined;
  for (const { 0: found, 1: digits = '', index } of line.matchAll(INLINE_NUMBER)) {
    if (Number(digits) !== (expected ?? (index === 0 ? Number(digits) : 1))) continue;
    cuts.push(index + found.indexOf(digits));
    expected = Number(digits) + 1;
  }
  return cuts.length < 2 ? [line] : [0, ...cuts].map((cut, at) => line.slice(cut, cuts[at]));
}

/** Puts what follows "المقادير:" on a line of its own. */
function breakAfterHeading(line: string): string[] {
  const heading = headingIn(stripMarker(line).text);
  const isList =
    heading?.rest && heading.section !== 'notes' && !/^\d+ ?(دقيق[ةه]|دقائق|ساع|min|hour)/.test(heading.rest);
  return heading && isList ? [line.slice(0, line.indexOf(':') + 1), heading.rest] : [line];
}

function isValueOf(label: string, line: string): boolean {
  return (
    line.length <= MAX_VALUE_LETTERS &&
    isFactLabel(label) &&
    !isFactLabel(line) &&
    factsIn(`${label} ${line}`) !== undefined
  );
}

function marked(line: string): Omit<TextLine, 'isAfterGap'> {
  const { text, number } = stripMarker(line);
  const label = STEP_LABEL.exec(text) ?? ORDINAL.exec(text);
  if (label) return { text: text.slice(label[0].length), number: Number(label[1]) || 1, isItem: true };
  // A hash with a word against it is a tag, and with a space a Markdown heading.
  return /^#[^\s#]/.test(line) ? { text: line, number, isItem: false } : { text, number, isItem: text !== line };
}

/** The lines of a pasted text, tidy, without their markers, and with those that a site split in two joined again. */
export function textLines(text: string): TextLine[] {
  const pieces = text
    .split(LINE_END)
    .flatMap((line) =>
      line
        .split(INLINE_BULLET)
        .map((piece, at) => (at > 0 ? `- ${piece}` : piece))
        .filter((piece, at, all) => all.length === 1 || at > 0 || piece.trim()),
    )
    .map((line) => tidyLine(line).replace(CHAT_STAMP, ''))
    .map(withHeadingColon)
    .flatMap(breakAtHeadings)
    .flatMap(breakAfterHeading)
    .flatMap(breakAtNumbers);

  const lines: TextLine[] = [];
  let isAfterGap = false;
  let pending: number | null = null;
  for (const piece of pieces) {
    const line = marked(piece.trim());
    const last = lines[lines.length - 1];
    if (!HAS_CONTENT.test(line.text)) {
      isAfterGap = true;
      pending = line.number ?? pending;
    } else if (last && isValueOf(last.text, line.text)) {
      last.text += ` ${line.text}`;
    } else {
      lines.push({ ...line, number: line.number ?? pending, isItem: line.isItem || pending !== null, isAfterGap });
      isAfterGap = false;
      pending = null;
    }
  }
  return lines;
}
