import { foodById, type Food, type FoodKind } from '../foods/dictionary';
import { dictionaryWords, foodCalled } from '../foods/phrases';
import { sortTags, type Allergen, type Category } from '../recipe/vocabulary';
import { isIn, lookUp, readingsOf } from '../text/stems';
import { wordMap, wordSet, type Token } from '../text/tokens';
import { readClauses, type Term } from './clauses';
import { HINTS } from './hints';
import { analyse, nearFoods } from './spelling';

export interface NameReading {
  /** The first food named. Null unless the whole name is recognised. */
  foodId: string | null;
  category: Category;
  /** Every allergen, those of `dependsOnBrand` among them. */
  allergenTags: Allergen[];
  dependsOnBrand: Allergen[];
  recognised: boolean;
}

/** What "free from" rules out. */
const FREE_FROM = wordMap<Allergen>([
  ['غلوتين جلوتين قلوتين gluten', 'gluten'],
  ['ألبان حليب dairy', 'dairy'],
  ['بيض egg', 'eggs'],
  ['مكسرات nut', 'nuts'],
  ['صويا soy', 'soy'],
  ['سمسم sesame', 'sesame'],
]);

/** The catalogue makes its own stock, but in a cook's recipe مرق دجاج is as often a cube. */
const STOCKS = ['chicken-stock', 'meat-stock', 'vegetable-stock'];
const HOME_MADE = wordSet('منزلي منزلية بيتي طبيعي طبيعية سلق مسلوق مسلوقة homemade');

/** Lone words that name a mixture as soon as anything qualifies them: صلصة بيضاء is not tomato paste. */
const VAGUE_FOODS = wordSet('صلصة شوربة');
const PLAIN_SAUCES: readonly FoodKind[] = ['sauce', 'fruit', 'dried-fruit'];
const NEVER_IMITATED: readonly FoodKind[] = ['fat', 'spice', 'sweetener', 'additive'];

const MAX_GUESSES = 4;
const MAX_REMEMBERED = 2000;
const remembered = new Map<string, NameReading>();

function isUnderstood(terms: readonly Term[], at: number, tokens: readonly Token[]): boolean {
  const [before, term, after] = [terms[at - 1], terms[at] as Term, terms[at + 1]];
  if (term.bearing === 'absent' || term.bearing === 'purpose' || term.particle === 'لل') return true;
  const isBeside = (kinds: readonly FoodKind[]): boolean =>
    [before, after].some((near) => near?.food && !near.particle && kinds.includes(near.food.kind));
  if (term.role === 'vague') return isBeside(PLAIN_SAUCES);
  if (term.role === 'imitation') return isBeside(NEVER_IMITATED);
  if (term.to === term.from + 1 && isIn(VAGUE_FOODS, tokens[term.from])) {
    return (after?.role !== 'quality' && after?.role !== 'food') || isBeside(PLAIN_SAUCES) || after.particle === 'و';
  }
  return term.role !== 'unknown' && term.role !== 'dish';
}

/** In "كرات بالعسل" the honey is only an addition to something unnamed. */
function lacksHead(terms: readonly Term[], first: Term): boolean {
  const at = terms.indexOf(first);
  return at > 0 && (first.particle === 'ب' || terms[at - 1]?.role === 'with');
}

/** What an unknown word may bring: the allergens common to all names that hold it, or those of a near spelling. */
function suspicions(key: string, isAlone: boolean): Allergen[] {
  const foods = readingsOf(key)
    .map(({ stem }) => dictionaryWords().get(stem))
    .find((found) => found !== undefined);
  if (!foods) return isAlone ? nearFoods(key).flatMap((stem) => foodCalled(stem)?.allergens ?? []) : [];
  return (foods[0]?.allergens ?? []).filter((allergen) => foods.every((food) => food.allergens?.includes(allergen)));
}

function maybeIn(food: Food, isHomeMade: boolean): Allergen[] {
  const bought = STOCKS.includes(food.id) && !isHomeMade ? foodById('ready-stock') : food;
  return bought?.maybe ?? [];
}

function read(name: string): NameReading {
  const analysis = analyse(name);
  const { tokens } = analysis;
  const terms = readClauses(analysis);
  const used = terms.filter(({ bearing }) => bearing === 'present' || bearing === 'alternative');
  const first = used.find((term) => term.food);
  const isHomeMade = tokens.some((token) => isIn(HOME_MADE, token));

  const certain = new Set<Allergen>();
  const possible = new Set<Allergen>();
  let latest: Food | undefined;
  for (const term of terms) {
    const isUsed = term.bearing === 'present' || term.bearing === 'alternative';
    if (term.food && isUsed) {
      latest = term.food;
      for (const allergen of latest.allergens ?? []) (term.bearing === 'present' ? certain : possible).add(allergen);
      for (const allergen of maybeIn(latest, isHomeMade)) possible.add(allergen);
    }
  }
  for (const { from } of used.filter(({ role }) => role === 'unknown').slice(0, MAX_GUESSES)) {
    for (const allergen of suspicions(tokens[from]?.key ?? '', !first)) possible.add(allergen);
  }
  for (const { from } of used.filter(({ role }) => role === 'dish' || !first)) {
    for (const allergen of lookUp(HINTS, tokens[from]) ?? []) possible.add(allergen);
  }
  // "Free from" speaks for one food only. It settles a doubt, and turns a certainty into one: read the label.
  if (used.filter((term) => term.food).length === 1) {
    for (const { from } of terms.filter(({ bearing }) => bearing === 'absent')) {
      const allergen = lookUp(FREE_FROM, tokens[from]);
      if (!allergen) continue;
      if (certain.delete(allergen)) possible.add(allergen);
      else if (!first?.food?.allergens?.includes(allergen)) possible.delete(allergen);
    }
  }

  const recognised =
    first !== undefined && !lacksHead(terms, first) && terms.every((_, at) => isUnderstood(terms, at, tokens));
  return {
    foodId: recognised ? (first.food?.id ?? null) : null,
    category: first?.food?.category ?? 'other',
    allergenTags: sortTags([...certain, ...possible]),
    dependsOnBrand: sortTags([...possible].filter((allergen) => !certain.has(allergen))),
    recognised,
  };
}

/** Reads an ingredient's name, with its note after it. A word it does not know leaves the name not recognised. */
export function readName(name: string): NameReading {
  const reading = remembered.get(name) ?? read(name);
  if (remembered.size >= MAX_REMEMBERED) remembered.clear();
  remembered.set(name, reading);
  return { ...reading, allergenTags: [...reading.allergenTags], dependsOnBrand: [...reading.dependsOnBrand] };
}
