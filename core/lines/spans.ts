import type { Food } from '../foods/dictionary';
import { isFigurative } from '../foods/false-friends';
import { phrasesAt, type Phrase } from '../foods/phrases';
import { wordSet, type Token } from '../text/tokens';
import { roleAt, type Role, type RoleReading } from './roles';

/** A run of tokens that means one thing. Only a food takes more than one. */
export interface Span {
  from: number;
  to: number;
  role: Role | 'food' | 'number' | 'mark' | 'unknown';
  food?: Food;
  particle: string;
}

/** One name beats two, and any known reading beats an unknown word. */
const COST = { food: 10, known: 11, unknown: 100 };
const GRAMMAR: readonly Role[] = ['and', 'with', 'or', 'without', 'free', 'for'];
/** After a food, the word that follows one of these is its maker's name: رز ماركة الوادي. */
const NAMES_A_MAKE = wordSet('ماركة شركة');

/** بدون is not ب + a food, and لوز is not ل + وز: the reading that strips less wins. */
function outranks(role: RoleReading | undefined, phrase: Phrase, key: string): boolean {
  if (!role) return false;
  if (role.isPlain && GRAMMAR.includes(role.role)) return true;
  // لسلق is "for boiling" before it is "for chard".
  if (role.role === 'note' && role.particle.endsWith('ل') && phrase.particle !== '' && !phrase.food.allergens)
    return true;
  const isDeclined = !key.endsWith(phrase.stem) && key > '\u024f';
  return role.particle === '' && (phrase.particle !== '' || (isDeclined && !phrase.food.allergens));
}

function choicesAt(tokens: readonly Token[], from: number, token: Token): Span[] {
  const role = roleAt(tokens, from);
  const choices: Span[] = [];
  let isFigure = false;
  for (const phrase of token.kind === 'mark' ? [] : phrasesAt(tokens, from)) {
    if (phrase.length === 1) {
      isFigure = isFigurative(tokens, from, phrase);
      if (isFigure || outranks(role, phrase, token.key)) continue;
    }
    choices.push({ from, to: from + phrase.length, role: 'food', food: phrase.food, particle: phrase.particle });
  }
  const isMake = NAMES_A_MAKE.has(tokens[from - 1]?.key ?? '') && from > 1;
  const otherwise = token.kind !== 'word' ? token.kind : isFigure ? 'note' : isMake ? 'quality' : 'unknown';
  const known = token.kind === 'number' ? undefined : role;
  const particle = known?.particle ?? (token.key.startsWith('لل') ? 'لل' : '');
  return [...choices, { from, to: from + 1, role: known?.role ?? otherwise, particle }];
}

/** The cheapest way to cover the tokens, so that مسحوق جوز الطيب is not walnut powder and a stray word. */
export function segment(tokens: readonly Token[]): Span[] {
  const best: { cost: number; span: Span }[] = new Array(tokens.length);
  for (let from = tokens.length - 1; from >= 0; from--) {
    for (const span of choicesAt(tokens, from, tokens[from] as Token)) {
      const own = span.food ? COST.food : span.role === 'unknown' ? COST.unknown : COST.known;
      const cost = own + (best[span.to]?.cost ?? 0);
      if (cost < (best[from]?.cost ?? Infinity)) best[from] = { cost, span };
    }
  }
  const spans: Span[] = [];
  for (let step = best[0]; step; step = best[step.span.to]) spans.push(step.span);
  return spans;
}
