import { foodById, type Food, type FoodKind } from '../foods/dictionary';
import { phrasesAt } from '../foods/phrases';
import type { Allergen } from '../recipe/vocabulary';
import { isIn, lookUp } from '../text/stems';
import { wordMap, wordSet, type Token } from '../text/tokens';
import type { Term } from './clauses';
import { BAKERY_BRANDS, DAIRY_BRANDS } from './quality-words';

/** A word that is harmless on most foods, and on some speaks of a coating, a sauce or a crust. */
interface Dressing {
  words: ReadonlySet<string>;
  on: readonly FoodKind[];
  brings: readonly Allergen[];
  /** Where it must stand: أصابع دجاج are breaded, and دجاج أصابع is only cut. */
  side?: 'before' | 'after';
}

const FLESH: readonly FoodKind[] = ['poultry', 'meat', 'minced-meat', 'fish', 'seafood'];
const SAVOURY: readonly FoodKind[] = [...FLESH, 'vegetable', 'legume'];
const FLAVOURS: readonly FoodKind[] = ['fruit', 'dried-fruit', 'spice', 'sweetener', 'additive'];

const DRESSINGS: readonly Dressing[] = [
  { words: wordSet('مقرمش مقرمشة كرنشي crispy crunchy'), on: SAVOURY, brings: ['gluten'] },
  { words: wordSet('كريمي كريمية creamy'), on: [...SAVOURY, 'pasta', 'grain', 'liquid', 'sauce'], brings: ['dairy'] },
  { words: wordSet('مكرمل مكرملة caramelised caramelized candied'), on: ['nut', 'fruit'], brings: ['dairy'] },
  { words: wordSet('أصابع كرات'), on: FLESH, brings: ['gluten', 'eggs'], side: 'before' },
  { words: wordSet('خليط رول'), on: ['additive', 'sweet'], brings: ['gluten', 'dairy'], side: 'before' },
  { words: wordSet('sandwich tart crumbs'), on: [...SAVOURY, ...FLAVOURS], brings: ['gluten'], side: 'after' },
];

/** Brands and adjectives that name a product when no food comes before them: علبة المراعي، ربع رومي. */
const PRODUCTS = wordMap<readonly Allergen[]>([
  [DAIRY_BRANDS, ['dairy']],
  [BAKERY_BRANDS, ['gluten', 'dairy']],
]);
export const ELLIPSES = wordMap<string>([
  ['رومي', 'roumi'],
  ['حلبي', 'pistachio'],
]);

/** Spellings that are a harmless food here and another somewhere else. Less a ل, almonds are goose and yogurt is coffee. */
const SECOND_SENSES = wordMap<readonly Allergen[]>([
  ['الوز بالوز والوز', ['nuts']],
  ['بالبن', ['dairy']],
  ['خمير', ['gluten']],
  ['سوبيا', ['shellfish']],
  ['بيكون شمندور بقل', ['dairy']],
  ['بوري', ['gluten']],
  ['بياض فريدي', ['fish']],
]);

/** With و before it, each means a part of the food just named, even one that only ended a name: بهارات سمك ومرقته. */
const ITS_PARTS = wordSet('مرقته مرقه ماؤه رأسه رؤوسه عظامه عظمه جلده لحمه قطعه قشره قشوره زيته');

function ownerOfPart({ from }: Term, tokens: readonly Token[]): Food | undefined {
  const [owner, part] = [tokens[from - 1], tokens[from]];
  return owner && part?.key.startsWith('و') && isIn(ITS_PARTS, part) ? phrasesAt([owner], 0)[0]?.food : undefined;
}

function productAt(terms: readonly Term[], at: number, tokens: readonly Token[]): readonly Allergen[] | undefined {
  const term = terms[at] as Term;
  const token = tokens[term.from];
  const product = lookUp(PRODUCTS, token);
  const ellipsis = foodById(lookUp(ELLIPSES, token) ?? null)?.allergens;
  if (term.food || !token || !(product ?? ellipsis)) return undefined;
  const head = terms.slice(0, at).find(({ food }) => food);
  if (!head) {
    // "المراعي حليب" says which product it is, where "جهينة فراولة" gives only its flavour.
    const next = terms.find(({ food }) => food)?.food;
    return next && !FLAVOURS.includes(next.kind) ? undefined : (product ?? ellipsis);
  }
  const isListed = term.particle === 'و' || terms[at - 1]?.role === 'and';
  // In "فلفل حار ورومي" it is a second pepper.
  const [shared] = phrasesAt([tokens[head.from] as Token, { ...token, key: token.key.replace(/^و/, '') }], 0);
  return isListed && shared?.length !== 2 ? ellipsis : undefined;
}

/** Whether a word of the quality tables here stands for a food that the name leaves unsaid. */
export function standsForProduct(terms: readonly Term[], at: number, tokens: readonly Token[]): boolean {
  return productAt(terms, at, tokens) !== undefined;
}

/** What a known word may bring because of where it stands, though it has no allergen of its own. */
export function impliedBy(terms: readonly Term[], at: number, tokens: readonly Token[]): Allergen[] {
  const term = terms[at] as Term;
  const token = tokens[term.from];
  const dressings = DRESSINGS.filter(({ words, on, side }) => {
    if (term.food || !isIn(words, token)) return false;
    const near = side ? [terms[side === 'before' ? at + 1 : at - 1]] : terms;
    return near.some((other) => other?.food && on.includes(other.food.kind));
  });
  return [
    ...dressings.flatMap(({ brings }) => brings),
    ...(productAt(terms, at, tokens) ?? []),
    ...(ownerOfPart(term, tokens)?.allergens ?? []),
    ...((term.to === term.from + 1 && SECOND_SENSES.get(token?.key ?? '')) || []),
  ];
}
