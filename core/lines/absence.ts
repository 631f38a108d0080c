import { isIn } from '../text/stems';
import { wordSet } from '../text/tokens';
import { mayHedge, nearby, offersChoice } from './hedges';
import type { Span } from './spans';
import type { Analysis } from './spelling';

const FILLERS = wordSet('من أي إضافة added any');
const FREE_RANGE = wordSet('range run');

export function isAbsent({ tokens, spans }: Analysis, at: number): boolean {
  const [before, twoBefore] = [spans[at - 1], spans[at - 2]];
  const after = spans[at + 1];
  const isFree = after?.role === 'free' && !isIn(FREE_RANGE, tokens[after.to]);
  if (isFree || before?.role === 'without') return true;
  return twoBefore?.role === 'without' && isIn(FILLERS, before && tokens[before.from]);
}

/** Whether a food that is said to be absent may be there after all: ممكن بدون لوز, مع/بدون حليب, بدون سمن كثير. */
export function isAbsenceInDoubt(analysis: Analysis, absent: number): boolean {
  const { tokens, spans } = analysis;
  return [...nearby(analysis, absent, -1), ...nearby(analysis, absent, 1)].some((at) => {
    const { role, from, particle } = spans[at] as Span;
    // An unknown word is either mended and read again, or leaves the name not checked.
    if (role === 'unknown' && particle === '') return false;
    if (role === 'without' || isAbsent(analysis, at)) return false;
    return offersChoice(tokens[from]) ? !spans[at + 1]?.food || !spans[at - 1]?.food : mayHedge(analysis, at);
  });
}
