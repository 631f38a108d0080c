import type { Allergen } from '../recipe/vocabulary';
import { isIn, lookUp, readingsOf } from '../text/stems';
import { wordMap, wordSet, type Token } from '../text/tokens';
import { ORDINARY } from './clauses';
import { DESCRIBING_WORDS } from './note-words';
import { basesOf, roleOf } from './roles';
import type { Analysis } from './spelling';

/** What "free from" rules out. */
export const FREE_FROM = wordMap<Allergen>([
  ['غلوتين جلوتين قلوتين gluten', 'gluten'],
  ['ألبان حليب dairy', 'dairy'],
  ['بيض egg', 'eggs'],
  ['مكسرات nut', 'nuts'],
  ['صويا soy', 'soy'],
  ['سمسم sesame', 'sesame'],
]);

const DESCRIBING = wordSet(DESCRIBING_WORDS);
const PLAIN_WORDS = wordSet(
  `من في على مع حوالي تقريبا حسب حاجة ذوق قليل كمية جدا جيدا مرة نوع ماركة
  of at in into to the a an about plus more extra as taste`,
);
const UNDOING = wordSet('عادي عادية regular normal ordinary');
const NEGATIONS = wordSet('غير ليس ليست مش مو موش ماشي not non no');

/** The tokens that say which make is meant: خالي من الغلوتين, egg-free, نباتي. */
interface Claim {
  from: number;
  to: number;
}

const isWithin = (claims: readonly Claim[], at: number): boolean =>
  claims.some(({ from, to }) => from <= at && at < to);

function claimAt(tokens: readonly Token[], from: number): Claim | undefined {
  const role = (at: number): string | undefined => tokens[at] && roleOf(tokens[at].key)?.role;
  if (role(from) === 'imitation') return { from, to: from + 1 };
  if (lookUp(FREE_FROM, tokens[from]) && role(from + 1) === 'free') return { from, to: from + 2 };
  const named = tokens[from + 1]?.key === 'من' ? from + 2 : from + 1;
  return role(from) === 'without' && lookUp(FREE_FROM, tokens[named]) ? { from, to: named + 1 } : undefined;
}

function describes({ key }: Token): boolean {
  return readingsOf(key).some(({ stem }) => [stem, ...basesOf(stem)].some((base) => DESCRIBING.has(base)));
}

/** Cooks have countless ways to say "if you like", so it is the words which say no such thing that are listed. */
function mayHedge({ tokens, spans }: Analysis, at: number): boolean {
  const [before, { role, from, particle }] = [spans[at - 1], spans[at]!];
  const [token, next] = [tokens[from]!, tokens[from + 1]];
  if (role === 'food') return false;
  if (isIn(UNDOING, token)) return true;
  if (isIn(NEGATIONS, token)) return !next || !describes(next);
  if (role !== 'note' && role !== 'unknown') return false;
  const isUse = role === 'note' && (particle.endsWith('ل') || before?.role === 'for' || before?.particle === 'ل');
  return !isUse && !describes(token) && !isIn(PLAIN_WORDS, token);
}

function isOneOfTwo({ tokens }: Analysis, claims: readonly Claim[]): boolean {
  const isChoice = (token?: Token): boolean => !!token && (token.key === '/' || roleOf(token.key)?.role === 'or');
  const isOrdinary = (token: Token, at: number): boolean => isIn(ORDINARY, token) && !isWithin(claims, at);
  return claims.some(({ from }) => isChoice(tokens[from - 1])) || (tokens.some(isChoice) && tokens.some(isOrdinary));
}

/** The name as of the ordinary make, if it asks for a free-from one in words that leave the ordinary one possible. */
export function ordinaryMake(name: string, analysis: Analysis): string | undefined {
  const { tokens, spans } = analysis;
  const claims = tokens.flatMap((_, at) => claimAt(tokens, at) ?? []);
  if (claims.length === 0) return undefined;
  const isHedged = spans.some(({ from }, at) => !isWithin(claims, from) && mayHedge(analysis, at));
  if (!isHedged && !isOneOfTwo(analysis, claims)) return undefined;
  return tokens.flatMap(({ start, end }, at) => (isWithin(claims, at) ? [] : name.slice(start, end))).join(' ');
}
