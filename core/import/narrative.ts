import { findFoods } from '../foods/mentions';
import { layOut } from '../lines/layout';
import type { Line, Outline } from './outline';

const MAX_LINE_LETTERS = 600;
/** With fewer amounts than this, the text is a method whose list was left out, and nothing can stand in for that. */
const FEWEST_AMOUNTS = 2;

interface Named {
  id: string;
  text: string;
  isMeasured: boolean;
}

/** Each food of a sentence, with the amount that stands straight before it. */
function namedIn({ text: line }: Line): Named[] {
  const { text, tokens, measures } = layOut(line.slice(0, MAX_LINE_LETTERS));
  return findFoods(text + line.slice(MAX_LINE_LETTERS)).map(({ food, start, end }) => {
    const measure = measures.find((own) => own && tokens[own.to]?.start === start);
    const from = measure && tokens[measure.from]?.start;
    return {
      id: food.id,
      text: from === undefined ? food.name : text.slice(from, end),
      isMeasured: from !== undefined,
    };
  });
}

/** A recipe told as a story has no list, and gives each amount where the food is first used. */
export function withListFromMethod(parts: Outline): Outline {
  const start = parts.opening.findIndex(({ kind }) => kind === 'instruction');
  const told = parts.steps.length === 0 && start >= 0 ? parts.opening.slice(start) : [];
  const steps = [...told.filter(({ kind }) => kind !== 'chatter'), ...parts.steps];
  const named = steps.flatMap(namedIn);
  const measured = new Set(named.filter(({ isMeasured }) => isMeasured).map(({ id }) => id));
  if (measured.size < FEWEST_AMOUNTS) return parts;

  const seen = new Set(measured);
  const listed = named.filter(({ id, isMeasured }) => isMeasured || (!seen.has(id) && seen.add(id)));
  return {
    ...parts,
    opening: parts.opening.filter((line) => !steps.includes(line)),
    ingredients: listed.map(({ text }) => ({ text, kind: 'food', number: null, isItem: true, isAfterGap: false })),
    steps,
  };
}
