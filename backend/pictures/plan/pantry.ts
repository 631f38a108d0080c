import { foodById, lineage, type FoodKind } from '@core/foods/dictionary';
import type { PictureBrief } from '@core/recipe/picture-forms';

export interface Ingredient {
  id: string;
  kind: FoodKind | undefined;
  /** Its id and those of the foods that it is a sort of. */
  lineage: string[];
  color: string;
  grams: number;
  last: boolean;
}

/** Food ids and `@kind`s, separated by spaces. An id also matches its sorts: `chicken` finds `chicken-thigh`. */
export type Query = string;

const UNKNOWN_COLOR = '#cf9f5a';

export function matches(ingredient: Ingredient, query: Query): boolean {
  return query.split(' ').some((term) => term === `@${ingredient.kind}` || ingredient.lineage.includes(term));
}

/** The recipe's foods. Plans can get a food nowhere else, which is what keeps other foods out of the picture. */
export class Pantry {
  /** Each food once, heaviest first. */
  readonly ingredients: Ingredient[];

  constructor(foods: PictureBrief['foods']) {
    const byId = new Map<string, Ingredient>();
    for (const { id, grams, last } of foods) {
      const food = foodById(id);
      if (food?.kind === 'non-food') continue;
      const earlier = byId.get(id);
      byId.set(id, {
        id,
        kind: food?.kind,
        lineage: lineage(id),
        color: food?.color ?? UNKNOWN_COLOR,
        grams: grams + (earlier?.grams ?? 0),
        last: last || (earlier?.last ?? false),
      });
    }
    this.ingredients = [...byId.values()].sort((first, second) => second.grams - first.grams);
  }

  all(query: Query): Ingredient[] {
    return this.ingredients.filter((ingredient) => matches(ingredient, query));
  }

  /** The heaviest food of the first query that finds any. */
  find(...queries: Query[]): Ingredient | undefined {
    return queries.flatMap((query) => this.all(query))[0];
  }

  /** A food that goes in at the last step, and so lies on top. */
  findLast(query: Query): Ingredient | undefined {
    return this.all(query).find((ingredient) => ingredient.last);
  }

  /** What the body of the dish is made of: the first match, or else the heaviest food that is not plain water. */
  body(...queries: Query[]): Ingredient {
    return (
      this.find(...queries) ?? this.ingredients.find((ingredient) => ingredient.id !== 'water') ?? this.ingredients[0]!
    );
  }
}
