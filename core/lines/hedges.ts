import { isIn, readingsOf } from '../text/stems';
import { wordSet, type Token } from '../text/tokens';
import { DESCRIBING_WORDS, NOTE_WORDS } from './note-words';
import { basesOf, roleOf } from './roles';
import type { Span } from './spans';
import type { Analysis } from './spelling';

const PLAIN_WORDS = wordSet(
  `من في على مع حوالي تقريبا حسب حاجة ذوق قليل كمية جدا جيدا مرة نوع ماركة
  of at in into to the a an about plus as taste`,
);
const NEGATIONS = wordSet('غير ليس ليست مش مو موش ماشي not non no');
const ALONE = wordSet('وحده وحدها لوحده لوحدها');
const REACH = 8;
const SLASHES = ['/', '\\'];

/** Words for the ordinary make wherever they stand, and then with those that are so only in a choice. */
export const ORDINARY = wordSet('عادي عادية بقري حيواني حيوانية regular normal ordinary');
export const ORDINARY_IN_A_CHOICE = new Set([...ORDINARY, ...wordSet('أبيض plain dairy')]);

export function offersChoice(token: Token | undefined): boolean {
  return !!token && (SLASHES.includes(token.key) || roleOf(token.key)?.role === 'or');
}

/** In "ليس السمن وحده" there is ghee and more, and the last word is no count. */
export function saysAlone(tokens: readonly Token[], at: number): boolean {
  return ALONE.has(tokens[at]?.key ?? '') && tokens[at - 1]?.key.startsWith('ال') === true;
}

/** Built at first use, so that starting the app does not pay for them. */
const tables = new Map<string, ReadonlySet<string>>();

function hasFormOf(words: string, token: Token | undefined): boolean {
  const table = tables.get(words) ?? wordSet(words);
  tables.set(words, table);
  return readingsOf(token?.key ?? '').some(({ stem }) => [stem, ...basesOf(stem)].some((base) => table.has(base)));
}

/** Whether it tells how a food is cut, sized or kept. */
export function describes(token: Token | undefined): boolean {
  return hasFormOf(DESCRIBING_WORDS, token);
}

/** Cooks have countless ways to say "if you like", so it is the words which say no such thing that are listed. */
export function mayHedge({ tokens, spans }: Analysis, at: number): boolean {
  const [before, { role, from, particle }] = [spans[at - 1], spans[at] as Span];
  const [token, next] = [tokens[from] as Token, tokens[from + 1]];
  if (role === 'food') return false;
  if (isIn(ORDINARY, token) || saysAlone(tokens, from)) return true;
  if (isIn(NEGATIONS, token)) return !describes(next);
  if (role !== 'note' && role !== 'unknown') return false;
  const isFor = particle.endsWith('ل') || before?.role === 'for' || before?.particle === 'ل';
  const isUse = isFor && hasFormOf(NOTE_WORDS, token);
  return !isUse && !describes(token) && !isIn(PLAIN_WORDS, token);
}

/** The places of the next few spans in one direction, as far as the sentence goes. */
export function nearby({ tokens, spans }: Analysis, at: number, step: 1 | -1): number[] {
  const places: number[] = [];
  for (let place = at + step; places.length < REACH && spans[place]; place += step) {
    if (['.', '\n'].includes(tokens[spans[place]!.from]!.key)) break;
    places.push(place);
  }
  return places;
}
