import { readName } from '../lines/read-name';
import type { ImportedIngredient, ImportError } from '../own/imported';
import { isAllergen, sortTags, UNITS, type Unit } from '../recipe/vocabulary';
import { asTimer } from '../text/durations';
import { rangeAt } from '../text/numbers';
import { stripMarker } from '../text/tidy';
import { tokenize } from '../text/tokens';
import { field, isObject, linesOf, listOf, textOf, type JsonObject } from './json-values';
import { ingredientsOf, readIngredients, readSteps, stepOf, type ImportedStep } from './lists';
import { classify } from './outline';
import { MAX_INGREDIENTS, MAX_STEPS, PROBLEMS } from './problems';
import { textLines } from './text-lines';

export interface ListReading<Item> {
  items: Item[];
  errors: ImportError[];
}

const CHILDREN = ['itemListElement', 'ingredients', 'items', 'steps'];
/** The UN/CEFACT codes that schema.org's `unitCode` takes. */
const UNIT_CODES: Record<string, string> = {
  GRM: 'g',
  KGM: 'kg',
  MLT: 'ml',
  LTR: 'l',
  G21: 'cup',
  G24: 'tbsp',
  G25: 'tsp',
};

function isUnit(text: string): text is Unit {
  return (UNITS as readonly string[]).includes(text);
}

/** The entries of a list, out of their ItemList, ListItem and HowToSection wrappers, each with its section's name. */
function entriesOf(value: unknown, group: string = ''): { entry: unknown; group: string }[] {
  const place = (entry: unknown): number => (isObject(entry) ? Number(entry.index ?? entry.position) : NaN);
  const entries = listOf(value);
  if (entries.every((entry) => Number.isFinite(place(entry)))) entries.sort((a, b) => place(a) - place(b));
  return entries.flatMap((entry) => {
    const children = isObject(entry)
      ? (field(entry, ...CHILDREN) ?? (isObject(entry.item) ? entry.item : undefined))
      : undefined;
    if (!isObject(entry) || children === undefined || textOf(entry.text) !== '') return [{ entry, group }];
    const isSection = !/HowToStep/.test(textOf(entry['@type']));
    return entriesOf(children, (isSection && textOf(field(entry, 'name', 'title', 'group'))) || group);
  });
}

/** Null for no amount, and NaN for one that cannot be read. */
function amountOf(value: unknown): number | null {
  if (typeof value === 'number') return value === 0 ? null : value;
  const tokens = tokenize(textOf(value));
  const amount = rangeAt(tokens, 0);
  if (tokens.length === 0 || amount?.value === 0) return null;
  return amount?.next === tokens.length ? amount.value : NaN;
}

/** A file may add to the allergens that its names give, and never take one away. */
function withFileTags(ingredient: ImportedIngredient, entry: JsonObject): ImportedIngredient {
  const written = linesOf(field(entry, 'allergenTags', 'allergens')).map((tag) => tag.toLowerCase());
  const given = written.flatMap((tag) => (isAllergen(tag) ? tag : readName(tag.replace(/_/g, ' ')).allergenTags));
  const byBrand = linesOf(entry.dependsOnBrand).filter(isAllergen);
  const allergenTags = sortTags([...ingredient.allergenTags, ...given, ...byBrand]);
  const isCertain = (tag: (typeof allergenTags)[number]): boolean =>
    (ingredient.allergenTags.includes(tag) && !ingredient.dependsOnBrand.includes(tag)) ||
    (given.includes(tag) && !byBrand.includes(tag));
  // A tag outside the nine may mean more than the food that it names.
  const recognised = ingredient.recognised && [...written, ...linesOf(entry.dependsOnBrand)].every(isAllergen);
  return { ...ingredient, allergenTags, dependsOnBrand: allergenTags.filter((tag) => !isCertain(tag)), recognised };
}

function structuredIngredient(entry: JsonObject, section: string, position: number): ListReading<ImportedIngredient> {
  const name = textOf(field(entry, 'name', 'food', 'ingredient', 'item', 'text', 'originalText', 'display', '@value'));
  if (name === '') return { items: [], errors: [PROBLEMS.namelessIngredient(position)] };
  const written = field(entry, 'amount', 'quantity', 'value', 'requiredQuantity');
  const amount = amountOf(written);
  const unitText = textOf(field(entry, 'unit', 'unitText')) || (UNIT_CODES[textOf(entry.unitCode)] ?? '');
  if (amount !== null && (amount < 0 || amount === Infinity || (Number.isNaN(amount) && isUnit(unitText)))) {
    return { items: [], errors: [PROBLEMS.badAmount(position)] };
  }

  const note = textOf(entry.note);
  const group = textOf(entry.group) || section;
  if (!isUnit(unitText)) {
    const line = [amount === null ? '' : textOf(written), unitText, name, note && `(${note})`]
      .filter(Boolean)
      .join(' ');
    return { items: ingredientsOf(line, group).map((item) => withFileTags(item, entry)), errors: [] };
  }
  const { allergenTags, dependsOnBrand, recognised } = readName(note ? `${name} ${note}` : name);
  const countedAs = textOf(entry.countedAs);
  const details = { ...(countedAs && { countedAs }), ...(note && { note }), ...(group && { group }) };
  const ingredient = { name, amount, unit: unitText, ...details, allergenTags, dependsOnBrand, recognised };
  return { items: [withFileTags(ingredient, entry)], errors: [] };
}

export function jsonIngredients(value: unknown): ListReading<ImportedIngredient> & { remarks: string[] } {
  const entries = entriesOf(value);
  if (entries.length > MAX_INGREDIENTS) return { items: [], errors: [PROBLEMS.tooManyIngredients], remarks: [] };
  if (entries.every(({ entry, group }) => typeof entry === 'string' && group === '')) {
    const lines = textLines(linesOf(entries.map(({ entry }) => entry)).join('\n'));
    if (lines.length > MAX_INGREDIENTS) return { items: [], errors: [PROBLEMS.tooManyIngredients], remarks: [] };
    const { ingredients, remarks } = readIngredients(lines.map(classify), '');
    return { items: ingredients, errors: [], remarks };
  }
  const readings = entries.map(({ entry, group }, at) =>
    isObject(entry)
      ? structuredIngredient(entry, group, at + 1)
      : { items: ingredientsOf(linesOf(entry).join('، '), group), errors: [] },
  );
  return {
    items: readings.flatMap(({ items }) => items),
    errors: readings.flatMap(({ errors }) => errors),
    remarks: [],
  };
}

function structuredStep(entry: unknown, label: string): ImportedStep | undefined {
  const written = isObject(entry)
    ? field(entry, 'text', 'description', 'instruction', 'step', 'name', '@value')
    : entry;
  const { text } = stripMarker(textOf(written));
  if (text === '') return undefined;
  const step = stepOf(label ? `${label.replace(/:$/, '')}: ${text}` : text);
  // A file that speaks of the timer is believed, even when it says there is none.
  if (!isObject(entry) || entry.timerSeconds === undefined) return step;
  return { ...step, timerSeconds: asTimer(amountOf(entry.timerSeconds) ?? 0) };
}

export function jsonSteps(value: unknown): ListReading<ImportedStep> {
  const entries = entriesOf(value);
  const [only] = entries;
  const isOneText =
    entries.length === 1 && only !== undefined && !(isObject(only.entry) && 'timerSeconds' in only.entry);
  const lines = isOneText ? textLines(linesOf(isObject(only.entry) ? only.entry.text : only.entry).join('\n')) : [];
  if (Math.max(entries.length, lines.length) > MAX_STEPS) return { items: [], errors: [PROBLEMS.tooManySteps] };
  if (lines.length > 0) return { items: readSteps(lines.map(classify), ''), errors: [] };

  const steps = entries.map(({ entry, group }, at) =>
    structuredStep(entry, group === entries[at - 1]?.group ? '' : group),
  );
  // Sites leave blank steps about, but a record's step with an index and no text is a fault.
  const isFault = (at: number): boolean =>
    steps[at] === undefined && isObject(entries[at]?.entry) && !('@type' in (entries[at].entry as JsonObject));
  const errors = steps.flatMap((_, at) => (isFault(at) ? [PROBLEMS.textlessStep(at + 1)] : []));
  return { items: steps.filter((step) => step !== undefined), errors };
}
