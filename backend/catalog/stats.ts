import type { Recipe } from '@core/recipe/schema';
import { ALLERGENS, COURSES, CUISINES, LEVELS } from '@core/recipe/vocabulary';

type Columns = [heading: string, counts: (recipe: Recipe) => boolean][];

const TABLES: Record<string, Columns> = {
  level: [['recipes', () => true], ...LEVELS.map((level): Columns[0] => [level, (r) => r.difficulty === level])],
  course: COURSES.map((course) => [course, (recipe) => recipe.course === course]),
  contains: ALLERGENS.map((allergen) => [allergen, (recipe) => recipe.allergens.includes(allergen)]),
  'kept without': [
    ...ALLERGENS.map((allergen): Columns[0] => [allergen, (recipe) => !recipe.allergens.includes(allergen)]),
    ['all nine', (recipe) => recipe.allergens.length === 0],
  ],
};
const LABEL_WIDTH = 13;
const CELL_WIDTH = 5;

function formatTable(title: string, columns: Columns, recipes: readonly Recipe[]): string {
  const count = (group: readonly Recipe[]): number[] => columns.map(([, counts]) => group.filter(counts).length);
  const line = (label: string, cells: readonly (string | number)[]): string =>
    label.padEnd(LABEL_WIDTH) +
    columns.map(([heading], index) => String(cells[index]).padStart(Math.max(heading.length, CELL_WIDTH))).join(' ');

  const headings = columns.map(([heading]) => heading);
  const byCuisine = CUISINES.flatMap((cuisine) => {
    const group = recipes.filter((recipe) => recipe.cuisine === cuisine);
    return group.length > 0 ? line(cuisine, count(group)) : [];
  });
  const totals = count(recipes);
  const shares = totals.map((total) => `${Math.round((100 * total) / (recipes.length || 1))}%`);
  return [line(title, headings), ...byCuisine, line('all', totals), line('share', shares)].join('\n');
}

/** Tables of the recipes by cuisine against level, course and allergen. */
export function formatStats(recipes: readonly Recipe[]): string {
  return Object.entries(TABLES)
    .map(([title, columns]) => formatTable(title, columns, recipes))
    .join('\n\n');
}
