import type { Food } from '@core/foods/dictionary';

import { stepField, type Fault } from '../problem';
import type { FileStep, RecipeFile } from '../recipe-file';
import { namedFoods } from './named-foods';
import { plain, WORD_END, WORD_START } from './wording';

const VERB = new RegExp(`${WORD_START}[وف]?ن(?:دهن|رش|عفر)(?:ه|ها|هما)?${WORD_END}`);
const PARTICIPLE = `${WORD_START}و?(?:ب?ال|ب)?(?:مدهون|مرشوش|معفر)(?:ه|ا|ين|تين|تان|ان)?${WORD_END}`;
/** A participle that is not followed by what it is done with, as "مدهونة بالزبدة" and "مرشوش بقليل من الدقيق" are. */
const BARE_PARTICIPLE = new RegExp(`${PARTICIPLE}(?!(?: (?:جيدا|قليلا|خفيفا))? ب(?:ال|ه${WORD_END}|ها${WORD_END}|قليل|باقي|بقيه|بعض|زيت|دقيق))`);
/** Water, and what the recipe has made by then. */
const MIXTURE = /خليط|تتبيل|صلص|مرق|قطر|شراب|شيره|حشو|توابل|بهارات|معجون|مزيج|ماء/;

function foodsOf({ do: text, add }: FileStep): Food[] {
  return [...add, ...namedFoods(text)].map(({ food }) => food);
}

function unexplainedWord(step: FileStep): string | undefined {
  const text = plain(step.do);
  const foods = foodsOf(step);
  const participle = BARE_PARTICIPLE.exec(text)?.[0];
  if (participle) {
    const kind = participle.includes('مدهون') ? 'fat' : 'flour';
    if (!foods.some((food) => food.kind === kind)) return participle;
  }
  return foods.length === 0 && !MIXTURE.test(text) ? VERB.exec(text)?.[0] : undefined;
}

/** A tin that is just "مدهونة" is how butter or flour stays off the ingredient list. */
export function checkGreasing({ steps }: RecipeFile): Fault[] {
  return steps.flatMap((step, index) => {
    const word = unexplainedWord(step);
    return word ? { field: stepField(index, 'do'), message: `says "${word}", but not with what` } : [];
  });
}
