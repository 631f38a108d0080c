import type { FoodKind } from '@core/foods/dictionary';

import { stepField, type Fault } from '../problem';
import type { RecipeFile } from '../recipe-file';
import { NUMBER, plain, WORD_END, WORD_START } from './wording';

const MEASURE =
  'غ|غم|جم|[غج]رام(?:ا|ات)?|كغ|كجم|كيلو(?:[غج]رام)?|مل|مليلتر|لتر(?:ا|ات)?|كوبا?|اكواب|ملعقه|ملاعق|فنجان|فناجين';
const PIECES = 'بيضات|بصلات|فصوص';
const PAIRS = 'كوبين|كوبان|ملعقتين|ملعقتان|لترين|بيضتين|بصلتين';
const AMOUNT = new RegExp(
  `${WORD_START}(?<!بين )[وب]{0,2}((?:${NUMBER}|[½¼¾]|نصف|ربع|ثلث) ?(?:${MEASURE}|${PIECES})|${PAIRS})${WORD_END}`,
);
/** What goes into each piece or bowl is the same for any number of people. */
const PER_PIECE = new RegExp(`${WORD_START}[وبل]?(?:كل|لكل|الواحده?)${WORD_END}`);

const SPOONED_KINDS: FoodKind[] = ['salt', 'leavening', 'spice'];
/** Grams are shown to the nearest 5, which would distort less than this. */
const LEAST_GRAMS = 10;

function amountIn(text: string): string | undefined {
  return plain(text)
    .split(/\.(?!\d)|؛/)
    .filter((sentence) => !PER_PIECE.test(sentence))
    .map((sentence) => AMOUNT.exec(sentence)?.[1])
    .find(Boolean);
}

export function checkAmountsInText({ steps }: RecipeFile): Fault[] {
  return steps.flatMap((step, index) => {
    const texts = [
      { field: 'do', text: step.do },
      { field: 'cue', text: step.cue },
      ...step.add.map(({ note }, position) => ({ field: `add ${position + 1}`, text: note })),
    ];
    return texts.flatMap(({ field, text }) => {
      const amount = text && amountIn(text);
      return amount ? { field: stepField(index, field), message: `the amount "${amount}" would not scale` } : [];
    });
  });
}

export function checkSpoons({ steps }: RecipeFile): Fault[] {
  return steps.flatMap(({ add }, index) =>
    add
      .filter(({ food, unit, amount }) => SPOONED_KINDS.includes(food.kind) && unit === 'g' && Number(amount) < LEAST_GRAMS)
      .map(({ food }) => ({ field: stepField(index, 'add'), message: `give so little ${food.id} in spoons` })),
  );
}
