import type { Allergen } from '../recipe/vocabulary';
import { isIn, lookUp } from '../text/stems';
import { tokenize, wordMap, type Token } from '../text/tokens';
import { mayHedge, offersChoice, ORDINARY_IN_A_CHOICE } from './hedges';
import { roleOf } from './roles';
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

function isOneOfTwo({ tokens }: Analysis, claims: readonly Claim[]): boolean {
  const isOrdinary = (token: Token, at: number): boolean => isIn(ORDINARY_IN_A_CHOICE, token) && !isWithin(claims, at);
  return (
    claims.some(({ from }) => offersChoice(tokens[from - 1])) || (tokens.some(offersChoice) && tokens.some(isOrdinary))
  );
}

function claimsIn(tokens: readonly Token[]): Claim[] {
  return tokens.flatMap((_, at) => claimAt(tokens, at) ?? []);
}

/** The name as of the ordinary make. Nothing if it speaks of no other. */
export function withoutClaims(name: string, tokens: readonly Token[] = tokenize(name)): string | undefined {
  const claims = claimsIn(tokens);
  if (claims.length === 0) return undefined;
  return tokens.flatMap(({ start, end }, at) => (isWithin(claims, at) ? [] : name.slice(start, end))).join(' ');
}

/** The same, if the name asks for a free-from make in words that leave the ordinary one possible. */
export function ordinaryMake(name: string, analysis: Analysis): string | undefined {
  const claims = claimsIn(analysis.tokens);
  if (claims.length === 0) return undefined;
  const isHedged = analysis.spans.some(({ from }, at) => !isWithin(claims, from) && mayHedge(analysis, at));
  return isHedged || isOneOfTwo(analysis, claims) ? withoutClaims(name, analysis.tokens) : undefined;
}
