import type { Food } from '../foods/dictionary';
import { isAllergen, sortTags, type Allergen } from '../recipe/vocabulary';

export interface AllergyProfile {
  allergens: readonly Allergen[];
  allergyMode: 'hide' | 'warn';
}

/** What the rule reads from a summary, a recipe or any stored copy of one. */
export interface AllergenFacts {
  allergens: readonly string[];
  dependsOnBrand: readonly string[];
  unchecked?: boolean;
}

export type Verdict = 'clear' | 'unchecked' | 'blocked';

/**
 * `browse`: search, pickers and rows, where hide mode leaves blocked recipes out.
 * `recommend`: what the app itself puts forward, which is only ever clear.
 * `kept`: the cook's own records and direct links, which always show, with their warning.
 */
export type Place = 'browse' | 'recommend' | 'kept';

export function foodFacts({ allergens = [], maybe = [] }: Food): AllergenFacts {
  return { allergens: [...allergens, ...maybe], dependsOnBrand: maybe };
}

export function matchedAllergens(tags: readonly string[], declared: readonly Allergen[]): Allergen[] {
  return sortTags(declared.filter((allergen) => tags.includes(allergen)));
}

/** The one rule. A tag that this version does not know might be a finer name for a declared allergen. */
export function judge(facts: AllergenFacts, declared: readonly Allergen[]): Verdict {
  if (declared.length === 0) return 'clear';
  for (const allergen of declared) if (facts.allergens.includes(allergen)) return 'blocked';
  return facts.unchecked || !facts.allergens.every(isAllergen) ? 'unchecked' : 'clear';
}

export function admit<Item extends AllergenFacts>(
  items: readonly Item[],
  profile: AllergyProfile,
  place: Place,
): readonly Item[] {
  const { allergens, allergyMode } = profile;
  if (allergens.length === 0 || place === 'kept') return items;
  if (place === 'recommend') return items.filter((item) => judge(item, allergens) === 'clear');
  return allergyMode === 'hide' ? items.filter((item) => judge(item, allergens) !== 'blocked') : items;
}

/** Where two copies of a recipe disagree, warn of what either says. */
export function warnOfBoth<Item extends AllergenFacts>(item: Item, other: AllergenFacts | undefined): Item {
  if (!other) return item;
  const certain = [item, other].flatMap((copy) => copy.allergens.filter((tag) => !copy.dependsOnBrand.includes(tag)));
  const allergens = sortTags([...item.allergens, ...other.allergens]);
  return {
    ...item,
    allergens,
    dependsOnBrand: allergens.filter((tag) => !certain.includes(tag)),
    ...(other.unchecked ? { unchecked: true } : {}),
  };
}
