import type { ImportError, ImportResult } from '../own/imported';
import { findDurations } from '../text/durations';
import { rangeAt } from '../text/numbers';
import { tokenize } from '../text/tokens';
import { asServings, cuisineIn, levelIn, servingsIn, settleFacts } from './facts';
import { jsonIngredients, jsonSteps } from './json-lists';
import { field, isDeeperThan, isObject, linesOf, listOf, textOf, type JsonObject } from './json-values';
import { MAX_LETTERS, MAX_NESTING, PROBLEMS } from './problems';

const INGREDIENT_KEYS = [
  'recipeIngredient',
  'ingredients',
  'recipeIngredients',
  'recipe_ingredient',
  'المكونات',
  'المقادير',
];
const STEP_KEYS = [
  'recipeInstructions',
  'steps',
  'instructions',
  'directions',
  'recipe_instructions',
  'method',
  'الخطوات',
  'الطريقة',
];
const RECIPE_TYPE = /(^|[/: ])Recipe( |$)/i;
const ISO_PART = /(\d{1,6}(?:\.\d{1,3})?)([DHMS])/g;
const ISO_MINUTES: Record<string, number> = { D: 1440, H: 60, M: 1, S: 1 / 60 };

/** Every object in the data, the outermost first, which reaches into @graph, mainEntity and any other wrapper. */
function objectsIn(data: unknown): JsonObject[] {
  const objects = listOf(data).filter(isObject);
  return objects.length === 0 ? [] : objects.concat(objectsIn(objects.flatMap((object) => Object.values(object))));
}

function findRecipe(objects: readonly JsonObject[]): JsonObject | undefined {
  const typed = objects.filter((object) => RECIPE_TYPE.test(textOf(object['@type'])));
  const hasLists = (object: JsonObject): boolean => [...INGREDIENT_KEYS, ...STEP_KEYS].some((key) => key in object);
  return (
    typed.find(hasLists) ??
    objects.find(hasLists) ??
    typed[0] ??
    objects.slice(0, 1).find((object) => 'title' in object)
  );
}

/** In a @graph, a list may hold only the ids of its entries. */
function resolved(value: unknown, objects: readonly JsonObject[]): unknown[] {
  const isReference = (item: unknown): item is JsonObject =>
    isObject(item) && '@id' in item && Object.keys(item).length === 1;
  const byId = new Map(
    objects.filter((object) => Object.keys(object).length > 1).map((object) => [object['@id'], object]),
  );
  const entries = listOf(value).map((item) => (isReference(item) ? (byId.get(item['@id']) ?? item) : item));
  // Each entry is read once, or a small file could name one large entry many times.
  const seen = new Set<unknown>();
  return entries.filter((entry) => !isObject(entry) || (!seen.has(entry) && seen.add(entry)));
}

/** Minutes from an ISO 8601 duration, a number of minutes, or words. */
function minutesOf(value: unknown): number | undefined {
  const text = textOf(value);
  if (/^\d{1,5}(\.\d+)?$/.test(text)) return Math.round(Number(text));
  if (!/^P[T\d]/i.test(text)) return findDurations(text).map(({ seconds }) => Math.round(seconds / 60))[0];
  // Before the T, an M counts months, which sites write only as 0.
  const parts = [...text.toUpperCase().matchAll(ISO_PART)];
  return Math.round(parts.reduce((sum, [, count, unit = '']) => sum + Number(count) * (ISO_MINUTES[unit] ?? 0), 0));
}

/** People, where the yield counts them or is a bare number. "24 cookies" says nothing of people. */
function servingsOf(value: unknown): number | undefined {
  const counts = linesOf(value).map((text) => {
    const tokens = tokenize(text);
    const bare = rangeAt(tokens, 0);
    return bare?.next === tokens.length ? asServings(bare.value) : servingsIn(text);
  });
  return counts.find((count) => count !== undefined);
}

/** A step may carry its picture as a long data URL, which is never read. */
function withoutPictures(key: string, value: unknown): unknown {
  return key === 'image' ? undefined : value;
}

function readRecord(record: JsonObject, objects: readonly JsonObject[]): ImportResult {
  const name = field(record, 'title', 'name', 'headline', 'العنوان', 'الاسم');
  const title = linesOf(name)[0] ?? '';
  const yielded = field(
    record,
    'baseServings',
    'recipeYield',
    'servings',
    'yield',
    'yields',
    'serves',
    'recipeServings',
  );
  const baseServings = servingsOf(yielded);
  const lists = [INGREDIENT_KEYS, STEP_KEYS].map((keys) => resolved(field(record, ...keys), objects));
  if (JSON.stringify(lists, withoutPictures).length > MAX_LETTERS) return { errors: [PROBLEMS.tooLong] };
  const ingredients = jsonIngredients(lists[0]);
  const steps = jsonSteps(lists[1]);

  const faults: [isAtFault: boolean, error: ImportError][] = [
    [name !== undefined && title === '' && typeof name !== 'string', PROBLEMS.title],
    [field(record, 'baseServings') !== undefined && baseServings === undefined, PROBLEMS.servings],
    [ingredients.items.length + ingredients.errors.length === 0, PROBLEMS.emptyIngredients],
    [steps.items.length + steps.errors.length === 0, PROBLEMS.emptySteps],
  ];
  const errors = [
    ...faults.flatMap(([isAtFault, error]) => (isAtFault ? [error] : [])),
    ...ingredients.errors,
    ...steps.errors,
  ];
  if (errors.length > 0) return { errors };

  const facts = settleFacts({
    baseServings,
    cuisine: cuisineIn(textOf(field(record, 'cuisine', 'recipeCuisine'))),
    difficulty: levelIn(textOf(record.difficulty)),
    prepMinutes: minutesOf(field(record, 'prepMinutes', 'prepTime', 'prep_time')),
    cookMinutes: minutesOf(field(record, 'cookMinutes', 'cookTime', 'performTime', 'cook_time')),
    totalMinutes: minutesOf(field(record, 'totalTime', 'total_time')),
  });
  const about = [
    ...linesOf(field(record, 'about', 'description')),
    ...(baseServings === undefined ? linesOf(yielded) : []),
    ...ingredients.remarks,
    ...linesOf(record.notes),
  ].join('\n');
  return { recipe: { title, ...facts, about, ingredients: ingredients.items, steps: steps.items } };
}

/** Reads the first recipe in parsed JSON: the app's own record, schema.org JSON-LD, or another app's export. */
export function readJson(data: unknown): ImportResult {
  if (isDeeperThan(data, MAX_NESTING)) return { errors: [PROBLEMS.tooDeep] };
  const objects = objectsIn(data);
  const record = findRecipe(objects);
  return record ? readRecord(record, objects) : { errors: [PROBLEMS.noRecipe] };
}
