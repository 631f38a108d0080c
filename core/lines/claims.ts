import type { Allergen } from '../recipe/vocabulary';
import { isIn, lookUp } from '../text/stems';
import { tokenize, wordMap, type Token } from '../text/tokens';
import { mayHedge, offersChoice, ORDINARY_IN_A_CHOICE } from './hedges';
import { roleAt } from './roles';
import type { Analysis } from './spelling';

/** What "free from" rules out. Narrower than what a search takes: free of wheat or lactose settles nothing. */
export const FREE_FROM = wordMap<Allergen>([
  ['غلوتين جلوتين قلوتين gluten', 'gluten'],
  ['ألبان حليب dairy', 'dairy'],
  ['بيض egg', 'eggs'],
  ['مكسرات nut', 'nuts'],
  ['صويا soy', 'soy'],
  ['سمسم sesame', 'sesame'],
]);

/** How many tokens from here on say which make is meant: خالي من الغلوتين, egg-free, نباتي. */
function claimLength(tokens: readonly Token[], from: number): number {
  const role = (at: number): string | undefined => roleAt(tokens, at)?.role;
  const first = role(from);
  if (first === 'imitation') return 1;
  if (lookUp(FREE_FROM, tokens[from]) && role(from + 1) === 'free') return 2;
  const length = tokens[from + 1]?.key === 'من' ? 3 : 2;
  return first === 'without' && lookUp(FREE_FROM, tokens[from + length - 1]) ? length : 0;
}

function claimsIn(tokens: readonly Token[]): Set<Token> {
  return new Set(tokens.flatMap((_, at) => tokens.slice(at, at + claimLength(tokens, at))));
}

function isOneOfTwo(tokens: readonly Token[], claims: Set<Token>): boolean {
  if (tokens.some((token, at) => claims.has(token) && offersChoice(tokens[at - 1]))) return true;
  return tokens.some(offersChoice) && tokens.some((token) => !claims.has(token) && isIn(ORDINARY_IN_A_CHOICE, token));
}

/** The name as of the ordinary make. Nothing if it speaks of no other. */
export function withoutClaims(name: string, tokens: readonly Token[] = tokenize(name)): string | undefined {
  const claims = claimsIn(tokens);
  if (claims.size === 0) return undefined;
  return tokens.flatMap((token) => (claims.has(token) ? [] : name.slice(token.start, token.end))).join(' ');
}

/** The same, if the name asks for a free-from make in words that leave the ordinary one possible. */
export function ordinaryMake(name: string, analysis: Analysis): string | undefined {
  const { tokens, spans } = analysis;
  const claims = claimsIn(tokens);
  if (claims.size === 0) return undefined;
  const isHedged = spans.some(({ from }, at) => !claims.has(tokens[from] as Token) && mayHedge(analysis, at));
  return isHedged || isOneOfTwo(tokens, claims) ? withoutClaims(name, tokens) : undefined;
}
