import type { FoodKind } from '@core/foods/dictionary';

import { stepField, type Fault } from '../problem';
import type { RecipeFile } from '../recipe-file';
import { isHeated } from './timing';
import { plain } from './wording';

const COOKED_THROUGH = /(ناضج|نضج)[^.]*(داخل|قلب|وسط)|(داخل|قلب|وسط)[^.]*(ناضج|نضج)/;
const MEAT_SIGNS = {
  patterns: [
    /(?<!\d)(7[1-9]|[89]\d) ?(درج|°)/,
    /(لا|دون|بلا|[يت]ختف|اختف|[يت]زول|زال|[يت]فقد|[يت]ذهب|غير)[^.]*وردي/,
    /عصار[^.]*(صافي|صفو)|صفو[^.]*عصار/,
    /(عن|من) (ال)?عظ/,
    COOKED_THROUGH,
  ],
  examples: '74 درجة, لا أثر للون الوردي, عصارة صافية, ينفصل عن العظم, ناضج من الداخل',
};
const SAFE_SIGNS: Partial<Record<FoodKind, typeof MEAT_SIGNS>> = {
  poultry: MEAT_SIGNS,
  'minced-meat': MEAT_SIGNS,
  'dried-bean': { patterns: [/هرس/, COOKED_THROUGH], examples: 'تُهرس الحبة بسهولة, ناضج من الداخل' },
};
/** Simmered for stock and thrown away. */
const NOT_EATEN = ['chicken-bones'];

export function checkCues({ steps }: RecipeFile): Fault[] {
  return steps.flatMap((step, index) =>
    isHeated(step) && !step.cue ? { field: stepField(index, 'cue'), message: 'a heated step needs a cue' } : [],
  );
}

export function checkSafeSigns({ steps }: RecipeFile): Fault[] {
  return steps.flatMap(({ add }, index) =>
    add.flatMap(({ food }) => {
      const signs = SAFE_SIGNS[food.kind];
      if (!signs || NOT_EATEN.includes(food.id)) return [];
      const cues = steps.slice(index).map(({ cue = '' }) => plain(cue));
      if (cues.some((cue) => signs.patterns.some((pattern) => pattern.test(cue)))) return [];
      const message = `${food.id} needs a safe sign in this or a later cue: ${signs.examples}`;
      return { field: stepField(index, 'add'), message };
    }),
  );
}

export function checkExcluded({ steps }: RecipeFile): Fault[] {
  return steps.flatMap(({ add }, index) =>
    add
      .flatMap((line) => [line, ...line.swaps])
      .filter(({ food }) => food.kind === 'excluded')
      .map(({ food }) => ({ field: stepField(index, 'add'), message: `${food.id}: no pork and no alcohol` })),
  );
}
