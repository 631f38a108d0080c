import type { Food } from '../foods/dictionary';
import { phrasesAt } from '../foods/phrases';
import { isIn, readingsOf } from '../text/stems';
import { wordSet, type Token } from '../text/tokens';
import { describes, mayHedge, nearby, offersChoice, ORDINARY, ORDINARY_IN_A_CHOICE } from './hedges';
import type { Span } from './spans';
import type { Analysis } from './spelling';

const OF_AMOUNT = wordSet('أكثر أقل حسب قدر more less to as');

const isEnglish = (token: Token | undefined): boolean => (token?.key ?? '') < '\u0250';

/** The general word of a longer name: the حليب of حليب لوز, the milk of almond milk. */
function headOf(tokens: readonly Token[], { from, to }: Span): Token | undefined {
  return to - from < 2 ? undefined : tokens[isEnglish(tokens[from]) ? to - 1 : from];
}

/** In "حليب لوز أو صويا" and "دقيق أرز أو عادي" the second name borrows the first one's head word. */
export function borrowingHead(tokens: readonly Token[], named: Span, span: Span): Food | undefined {
  const head = headOf(tokens, named);
  const [first, ...rest] = tokens.slice(span.from, span.to + 2);
  if (!head || !first) return undefined;
  const bare = span.particle && readingsOf(first.key).find(({ particle }) => particle === span.particle);
  const [phrase] = phrasesAt([head, bare ? { ...first, key: bare.stem } : first, ...rest], 0);
  const isLonger = phrase !== undefined && phrase.length > span.to - span.from;
  return isLonger || isIn(ORDINARY_IN_A_CHOICE, first) ? phrase?.food : undefined;
}

/** The other makes that follow the food, once something has set them apart from it: دقيق ذرة وكوب أبيض. */
function laterMakes(analysis: Analysis, at: number): Food[] {
  const { tokens, spans } = analysis;
  // Which words may name another make: after a mark only عادي, after ممكن also أبيض, and after أو or و any.
  let makes: ReadonlySet<string> | 'any' | undefined;
  return nearby(analysis, at, 1).flatMap((position) => {
    const span = spans[position] as Span;
    const token = tokens[span.from];
    if (['و', 'ب'].includes(span.particle) || ['and', 'with'].includes(span.role) || offersChoice(token)) makes = 'any';
    const isOfAnotherFood = position - 1 > at && spans[position - 1]?.food && span.particle === '';
    const isMake = !isOfAnotherFood && (makes === 'any' || isIn(makes, token));
    if (makes !== 'any' && mayHedge(analysis, position)) makes = ORDINARY_IN_A_CHOICE;
    else if (span.role === 'mark') makes ??= ORDINARY;
    return (isMake && borrowingHead(tokens, spans[at] as Span, span)) || [];
  });
}

/** In "العادي أطيب من حليب اللوز" the ordinary make opens the clause, so it describes no other word. */
function earlierMake(analysis: Analysis, at: number, head: Token): Food | undefined {
  const { tokens, spans } = analysis;
  const opensClause = nearby(analysis, at, -1).some(
    (position) => isIn(ORDINARY, tokens[spans[position]!.from]) && (spans[position - 1]?.role ?? 'mark') === 'mark',
  );
  return opensClause ? phrasesAt([head], 0)[0]?.food : undefined;
}

/** A choice beside the food whose other side names none: "حليب لوز أو غيره", "whole or almond milk". */
function unnamedMake(analysis: Analysis, at: number, head: Token, step: 1 | -1): Food | undefined {
  const { tokens, spans } = analysis;
  const [choice, other, ...beyond] = nearby(analysis, at, step)
    .map((position) => spans[position] as Span)
    .filter(({ role, from }) => role !== 'mark' || offersChoice(tokens[from]));
  if (!choice || !other || !offersChoice(tokens[choice.from])) return undefined;
  if (other.food && step < 0 && isEnglish(head))
    return phrasesAt([...tokens.slice(other.from, other.to), head], 0)[0]?.food;
  const isAmount = step > 0 && (other.role === 'number' || isIn(OF_AMOUNT, tokens[other.from]));
  // In "جوز هند مبشور أو ناعم" the choice is of a cut.
  const isCut = step > 0 && describes(tokens[(spans[at] as Span).to - 1]) && describes(tokens[other.from]);
  return isAmount || isCut || [other, ...beyond].some(({ food }) => food) ? undefined : phrasesAt([head], 0)[0]?.food;
}

/** The foods that a text may mean by a word which it writes only once, each with the name that holds that word. */
export function sharingAHead(analysis: Analysis): { food: Food; name: Span }[] {
  return analysis.spans.flatMap((name, at) => {
    const head = name.food && headOf(analysis.tokens, name);
    if (!head) return [];
    const unnamed = ([1, -1] as const).flatMap((step) => unnamedMake(analysis, at, head, step) ?? []);
    return [earlierMake(analysis, at, head) ?? [], laterMakes(analysis, at), unnamed]
      .flat()
      .map((food) => ({ food, name }));
  });
}
