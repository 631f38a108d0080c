import { findFoods } from '../foods/mentions';
import { layOut } from '../lines/layout';
import { tokenize, wordSet } from '../text/tokens';
import { headingIn } from './headings';
import { isVerb, opensWithUnlistedVerb } from './verbs';

/** Marks that cooks put after a heading in place of a colon. */
const HEADING_MARK = /^([^:/=.…]{4,24}?) ?(?:\/{1,3}|={1,3}|\.{2,6}|…|-{1,3} )(?: ?:)?(?= ?[^\s/]|$)/;
const MAX_HEADING_WORDS = 3;
const MAX_LINE_LETTERS = 2000;

/** Words that lead from one step to the next. */
const SEQUENCERS = wordSet(`
  ثم بعدين وبعدين بعدها وبعدها بعد وبعد وبعدا عقب وعقب عقبها تالي ومن أخيرا وأخيرا وبالآخر بالآخر ولما لما وعندما then next finally
`);
const SENTENCE_END = /([^\d\s.][.!؟]|\d\.) (?=\D)/g;
const ELLIPSIS = / ?(?:\.{2,}|…+|،{2,}|,{2,}) ?/g;
const PAUSE = /[،,؛;] ?| [-/] /g;
const THEN = / (?=(?:ثم|و?بعدين|و?بعدها|و?بعد (?:ذلك|كده|كدا|كذا|هيك|داك)|ومن بعد|وعقب|then) )/g;
/** A shorter paragraph is one step, however many clauses it has. */
const LONG_PARAGRAPH_LETTERS = 70;
const MAX_PARAGRAPH_LETTERS = 5000;
const SHORTEST_STEP_WORDS = 2;

function opensStep(text: string): boolean {
  const words = tokenize(text.slice(0, 80)).filter(({ kind }) => kind === 'word');
  return isVerb(words[0]) || opensWithUnlistedVerb(words) || SEQUENCERS.has(words[0]?.key ?? '');
}

/** Gives a heading its colon where the list simply runs on from it: "تحتاجي كوبين ماء"، "الطريقة // نغسل الرز". */
export function withHeadingColon(line: string): string {
  const marked = HEADING_MARK.exec(line);
  if (marked && headingIn(`${marked[1]}:`)?.subject === '' && !headingIn(line.slice(marked[0].length).trim()))
    return `${marked[1]}:${line.slice(marked[0].length)}`;
  if (line.includes(':') || line.length > MAX_LINE_LETTERS) return line;

  const words = line.split(' ');
  for (let length = Math.min(MAX_HEADING_WORDS, words.length - 3); length > 0; length--) {
    const [head, rest] = [words.slice(0, length).join(' '), words.slice(length).join(' ')];
    const heading = headingIn(head);
    if (heading?.subject !== '') continue;
    const isList =
      heading.section === 'ingredients' && findFoods(rest).length > 1 && layOut(rest).measures.some(Boolean);
    if (isList || (heading.section === 'steps' && /^و?(ال)?طريق/.test(head) && opensStep(rest)))
      return `${head}: ${rest}`;
  }
  return line;
}

/** Cuts at each match that `isCut` accepts, outside brackets, and leaves no piece too short to be a step. */
function cutAt(text: string, pattern: RegExp, isCut: (rest: string) => boolean): string[] {
  if (text.length > MAX_PARAGRAPH_LETTERS) return [text];
  const pieces: string[] = [];
  let from = 0;
  for (const { 0: mark, index } of text.matchAll(pattern)) {
    const [piece, rest] = [text.slice(from, index), text.slice(index + mark.length)];
    const isWhole = [piece, rest].every((part) => part.split(' ', SHORTEST_STEP_WORDS).length === SHORTEST_STEP_WORDS);
    if (!isWhole || piece.lastIndexOf('(') > piece.lastIndexOf(')') || !isCut(rest)) continue;
    pieces.push(piece);
    from = index + mark.length;
  }
  return [...pieces, text.slice(from)];
}

export function sentencesOf(paragraph: string): string[] {
  if (paragraph.length < LONG_PARAGRAPH_LETTERS) return [paragraph];
  return cutAt(paragraph, ELLIPSIS, () => true).flatMap((part) => part.replace(SENTENCE_END, '$1\n').split('\n'));
}

/** The steps of a method written as one paragraph, cut at the strongest kind of break that it has. */
export function stepsOf(paragraph: string): string[] {
  const sentences = sentencesOf(paragraph);
  if (sentences.length > 1 || paragraph.length < LONG_PARAGRAPH_LETTERS) return sentences;
  const clauses = cutAt(paragraph, PAUSE, opensStep);
  return clauses.length > 2 ? clauses : clauses.flatMap((clause) => cutAt(clause, THEN, () => true));
}
