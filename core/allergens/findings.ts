import type { Allergen } from '../recipe/vocabulary';
import type { FittedIngredient } from './fit';
import { matchedAllergens, type AllergenFacts } from './verdict';

/** Where one of the cook's allergens comes from. With all three lists empty, only a title, a step or a newer copy names it. */
export interface Finding {
  allergen: Allergen;
  contains: string[];
  dependsOnBrand: string[];
  changed: FittedIngredient[];
}

export function findings(
  facts: AllergenFacts,
  fitted: readonly FittedIngredient[],
  declared: readonly Allergen[],
): Finding[] {
  const tags = [...facts.allergens, ...fitted.flatMap(({ original }) => original.allergenTags)];
  return matchedAllergens(tags, declared).map((allergen) => {
    const bringers = fitted.filter(({ original }) => original.allergenTags.includes(allergen));
    const names = (byBrand: boolean): string[] => [
      ...new Set(
        bringers
          .filter(({ original, changed }) => !changed && original.dependsOnBrand.includes(allergen) === byBrand)
          .map(({ original }) => original.name),
      ),
    ];
    return {
      allergen,
      contains: names(false),
      dependsOnBrand: names(true),
      changed: bringers.filter(({ changed }) => changed),
    };
  });
}
