import type { Food } from '@core/foods/dictionary';

import type { IngredientLine } from '../ingredient-line';
import type { Fault } from '../problem';
import type { FileStep, RecipeFile } from '../recipe-file';
import { roughGrams } from '../weight';
import { plain } from './wording';

/** A dish is refused only when it passes both bounds. */
interface Limit {
  what: string;
  covers: (food: Food) => boolean;
  gramsEach: number;
  shareOfDish: number;
}

const among =
  (...ids: string[]) =>
  (food: Food): boolean =>
    ids.includes(food.id);

/** Spices by kind, but brewed or spread by the spoonful. */
const isUsedInBulk = among(
  ...['zaatar', 'dukkah', 'sumac', 'dried-lime', 'dried-chili', 'gochugaru', 'moghat', 'hibiscus', 'carob'],
  ...['coffee', 'arabic-coffee', 'instant-coffee', 'coffee-husk', 'tea', 'licorice', 'doum', 'fenugreek', 'fenugreek-seed', 'nigella'],
);

const LIMITS: Limit[] = [
  { what: 'salt', covers: ({ kind }) => kind === 'salt', gramsEach: 5, shareOfDish: 0.025 },
  { what: 'baking soda', covers: among('baking-soda'), gramsEach: 1.5, shareOfDish: 0.012 },
  { what: 'baking powder', covers: among('baking-powder', 'gluten-free-baking-powder'), gramsEach: 3, shareOfDish: 0.035 },
  { what: 'yeast', covers: among('yeast'), gramsEach: 3, shareOfDish: 0.03 },
  { what: 'spice', covers: (food) => food.kind === 'spice' && !isUsedInBulk(food), gramsEach: 20, shareOfDish: 0.07 },
  { what: 'clove, nutmeg or saffron', covers: among('ground-clove', 'nutmeg', 'saffron'), gramsEach: 1.5, shareOfDish: 0.005 },
  { what: 'liquid', covers: ({ kind }) => kind === 'liquid', gramsEach: 1200, shareOfDish: 0.6 },
  { what: 'food', covers: ({ kind }) => kind !== 'liquid', gramsEach: 1500, shareOfDish: 0 },
];
const LEAST_MAIN_GRAMS = 90;

/** Brine, boiling water and a salt crust are mostly thrown away. */
const DISCARDING_SKILLS = ['soak', 'drain', 'blanch', 'boil-pasta', 'ferment', 'quick-pickle', 'clear-stock', 'steam'];
const DISCARDING_WORDS = /نسلق|ننقع|نصفي|نغسل|نشطف|محلول|نفرك|ندفن|رمل|قشره (من )?(ال)?ملح/;

function isDiscarded({ do: text, skill }: FileStep): boolean {
  return skill.some((id) => DISCARDING_SKILLS.includes(id)) || DISCARDING_WORDS.test(plain(text));
}

/** A line noted "للقشرة" is a crust that is cracked off, when its food is salt. */
function isSaltCrust({ food, note = '' }: IngredientLine): boolean {
  return food.kind === 'salt' && plain(note).includes('للقشره');
}

function weigh(steps: readonly FileStep[], covers: Limit['covers'] = () => true): number {
  return steps
    .flatMap(({ add }) => add)
    .filter((line) => covers(line.food) && !isSaltCrust(line))
    .reduce((sum, line) => sum + roughGrams(line), 0);
}

/** Catches slips such as tbsp for tsp or kg for g. Pickles, sauces and spice mixes are extreme by nature. */
export function checkProportions({ serves, course, picture, steps }: RecipeFile): Fault[] {
  if (course === 'sauce' || picture.form === 'pickles' || picture.form === 'sauce') return [];
  const dish = weigh(steps);
  const eaten = steps.filter((step) => !isDiscarded(step));

  const faults = LIMITS.flatMap(({ what, covers, gramsEach, shareOfDish }) => {
    const grams = weigh(what === 'food' ? steps : eaten, covers);
    if (grams <= gramsEach * serves || grams <= shareOfDish * dish) return [];
    return `about ${Math.round(grams / serves)} g of ${what} a person is out of proportion`;
  });
  if (course === 'main' && dish < LEAST_MAIN_GRAMS * serves) {
    faults.push(`about ${Math.round(dish / serves)} g a person is too little for a main dish`);
  }
  return faults.map((message) => ({ field: 'serves', message }));
}
