import type { Food, FoodKind } from '../foods/dictionary';
import { dictionaryWords } from '../foods/phrases';
import { maybeIfBought } from '../foods/stocks';
import { sortTags, type Allergen, type Category } from '../recipe/vocabulary';
import { isIn, lookUp, readingsOf } from '../text/stems';
import { wordSet, type Token } from '../text/tokens';
import { FREE_FROM, ordinaryMake } from './claims';
import { readClauses, type Term } from './clauses';
import { HINTS } from './hints';
import { impliedBy, standsForProduct } from './implied';
import { sharingAHead } from './shared-heads';
import { analyse, analyseAsSpelt, nearFoods, type Analysis } from './spelling';

export interface NameReading {
  /** The first food named. Null unless the whole name is recognised. */
  foodId: string | null;
  category: Category;
  /** Every allergen, those of `dependsOnBrand` among them. */
  allergenTags: Allergen[];
  dependsOnBrand: Allergen[];
  recognised: boolean;
}

const HOME_MADE = wordSet('منزلي منزلية بيتي طبيعي طبيعية سلق مسلوق مسلوقة homemade');

/** Lone words that name a mixture as soon as anything qualifies them: صلصة بيضاء is not tomato paste. */
const VAGUE_FOODS = wordSet('صلصة شوربة');
const PLAIN_SAUCES: readonly FoodKind[] = ['sauce', 'fruit', 'dried-fruit'];
const NEVER_IMITATED: readonly FoodKind[] = ['fat', 'spice', 'sweetener', 'additive'];

const IMITATED_WITH: readonly Allergen[] = ['gluten', 'nuts', 'soy'];

const MAX_GUESSES = 4;
const MAX_REMEMBERED = 2000;
const MAX_REMEMBERED_LETTERS = 200;
const remembered = new Map<string, NameReading>();

function isUnderstood(terms: readonly Term[], at: number, tokens: readonly Token[]): boolean {
  const [before, term, after] = [terms[at - 1], terms[at] as Term, terms[at + 1]];
  if (term.bearing === 'absent' || term.bearing === 'purpose' || term.particle === 'لل') return true;
  if (standsForProduct(terms, at, tokens)) return false;
  const isBeside = (kinds: readonly FoodKind[]): boolean =>
    [before, after].some((near) => near?.food && !near.particle && kinds.includes(near.food.kind));
  if (term.role === 'vague') return isBeside(PLAIN_SAUCES);
  if (term.role === 'imitation') return isBeside(NEVER_IMITATED);
  if (term.to === term.from + 1 && isIn(VAGUE_FOODS, tokens[term.from])) {
    return (after?.role !== 'quality' && after?.role !== 'food') || isBeside(PLAIN_SAUCES) || after.particle === 'و';
  }
  return term.role !== 'unknown' && term.role !== 'dish';
}

/** In "حبوب بالعسل" the honey is only an addition to something unnamed. */
function lacksHead(terms: readonly Term[], first: Term): boolean {
  const at = terms.indexOf(first);
  return (
    at > 0 && (!['', 'ل', 'د'].includes(first.particle) || ['with', 'and', 'or'].includes(terms[at - 1]?.role ?? ''))
  );
}

/** What an unknown word may bring: the allergens common to all names that hold it, or those of a near spelling. */
function suspicions(key: string, mayBeFood: boolean): Allergen[] {
  const foods = readingsOf(key)
    .map(({ stem }) => dictionaryWords().get(stem))
    .find((found) => found !== undefined);
  if (!foods) return mayBeFood ? nearFoods(key).flatMap((food) => food.allergens ?? []) : [];
  return (foods[0]?.allergens ?? []).filter((allergen) => foods.every((food) => food.allergens?.includes(allergen)));
}

function maybeIn(food: Food, isHomeMade: boolean): Allergen[] {
  return [...(food.maybe ?? []), ...(isHomeMade ? [] : maybeIfBought(food))];
}

interface Found {
  certain: Allergen[];
  /** With the certain ones. */
  possible: Allergen[];
}

function allergensOf(used: readonly Term[], tokens: readonly Token[]): Found {
  const isHomeMade = tokens.some((token) => isIn(HOME_MADE, token));
  const isImitation = used.some(({ role }, at) => role === 'imitation' && !isUnderstood(used, at, tokens));
  const hasNoFood = !used.some(({ food }) => food);
  return {
    certain: used.flatMap(({ food, bearing }) => (bearing === 'present' ? (food?.allergens ?? []) : [])),
    possible: [
      ...used.flatMap(({ food }) => (food ? [...(food.allergens ?? []), ...maybeIn(food, isHomeMade)] : [])),
      ...(isImitation ? IMITATED_WITH : []),
      ...used.flatMap((_, at) => impliedBy(used, at, tokens)),
      ...used.flatMap(({ role, from }) => (role === 'dish' || hasNoFood ? (lookUp(HINTS, tokens[from]) ?? []) : [])),
    ],
  };
}

/** What the unknown words may bring. A short one straight after a food is more likely its make than a second food. */
function suspected({ tokens, spans }: Analysis): Allergen[] {
  const terms = readClauses({ tokens, spans });
  return terms
    .flatMap(({ role, bearing, from }, at) => {
      const key = tokens[from]?.key ?? '';
      const isUsed = role === 'unknown' && (bearing === 'present' || bearing === 'alternative');
      return isUsed ? [{ key, mayBeFood: key.length > 4 || !terms[at - 1]?.food }] : [];
    })
    .slice(0, MAX_GUESSES)
    .flatMap(({ key, mayBeFood }) => suspicions(key, mayBeFood));
}

/** "Free from" settles a doubt, and turns a certainty into one: that make's label has the last word. */
function freedFrom(absent: readonly Allergen[], { certain, possible }: Found): Found {
  return {
    certain: certain.filter((allergen) => !absent.includes(allergen)),
    possible: possible.filter((allergen) => !absent.includes(allergen) || certain.includes(allergen)),
  };
}

interface Verdict extends Found {
  first: Food | undefined;
  recognised: boolean;
}

function judge(analysis: Analysis): Verdict {
  const { tokens } = analysis;
  const terms = readClauses(analysis);
  const used = terms.filter(({ bearing }) => bearing === 'present' || bearing === 'alternative');
  const [first, second] = used.filter(({ food }) => food);
  const recognised =
    first !== undefined && !lacksHead(terms, first) && terms.every((_, at) => isUnderstood(terms, at, tokens));

  // With two foods or an unknown word, there is no telling which of them is free of the allergen.
  const absent = terms.flatMap(({ bearing, from }) =>
    bearing === 'absent' && recognised && !second ? (lookUp(FREE_FROM, tokens[from]) ?? []) : [],
  );
  return { ...freedFrom(absent, allergensOf(used, tokens)), first: first?.food, recognised };
}

/** A guessed spelling may add allergens. One that would take an allergen away only raises a doubt: زبادي كابو. */
function read(name: string): NameReading {
  const [asSpelt, mended] = [analyseAsSpelt(name), analyse(name)];
  const exact = judge(asSpelt);
  const guessed = asSpelt.spans.some(({ role }) => role === 'unknown') ? judge(mended) : exact;
  const isSafe = exact.certain.every((allergen) => guessed.certain.includes(allergen));
  const { certain, first } = isSafe ? guessed : exact;
  const recognised = isSafe && guessed.recognised && !mended.isLoose;
  const ordinary = ordinaryMake(name, mended);
  const possible = [
    ...exact.possible,
    ...guessed.possible,
    ...(recognised ? [] : suspected(mended)),
    ...sharingAHead(mended).flatMap(({ food }) => food.allergens ?? []),
    ...(ordinary ? judge(analyse(ordinary)).possible : []),
  ];
  return {
    foodId: recognised ? (first?.id ?? null) : null,
    category: first?.category ?? 'other',
    allergenTags: sortTags(possible),
    dependsOnBrand: sortTags(possible.filter((allergen) => !certain.includes(allergen))),
    recognised,
  };
}

/** Reads an ingredient's name, with its note after it. A word it does not know leaves the name not recognised. */
export function readName(name: string): NameReading {
  const reading = remembered.get(name) ?? read(name);
  if (remembered.size >= MAX_REMEMBERED) remembered.clear();
  if (name.length <= MAX_REMEMBERED_LETTERS) remembered.set(name, reading);
  return { ...reading, allergenTags: [...reading.allergenTags], dependsOnBrand: [...reading.dependsOnBrand] };
}
