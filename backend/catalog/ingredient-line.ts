import { FOODS, foodById, type Food } from '@core/foods/dictionary';
import { UNITS, type Unit } from '@core/recipe/vocabulary';

import { nearIds, unknownId } from './problem';

export interface Measure {
  food: Food;
  amount: number | null;
  unit: Unit;
}

export interface IngredientLine extends Measure {
  optional: boolean;
  swaps: Measure[];
  note?: string;
}

type Parsed<Value> = Value | { error: string };

const FORMAT = 'id [amount [unit]] [optional] [or id [amount [unit]]] [(note)]';
const NOTE = /\(([^()]*)\)/;
const AMOUNT = /^(\d+(?:\.\d+)?)(?:\/([1-9]\d*))?$/;
const TO_TASTE = { amount: null, unit: 'to_taste' } as const;

function suggestFoods(wrong: string): string[] {
  const spoken = wrong.replaceAll('-', ' ');
  const named = FOODS.filter(({ name, names = [] }) =>
    [name, ...names].some((other) => [spoken, spoken.replace(/e?s$/, '')].includes(other.toLowerCase())),
  );
  const ids = FOODS.map(({ id }) => id);
  return [...new Set([...named.map(({ id }) => id), ...nearIds(wrong, ids)])];
}

function readQuantity(words: string[], unstated: Omit<Measure, 'food'>): Omit<Measure, 'food'> | undefined {
  const [figure, unitWord = 'piece', ...extra] = words;
  if (figure === undefined) return { amount: unstated.amount, unit: unstated.unit };
  if (figure === 'pinch' && words.length === 1) return { amount: null, unit: 'pinch' };

  const [, numerator, denominator = 1] = AMOUNT.exec(figure) ?? [];
  const amount = Number(numerator) / Number(denominator);
  const unit = UNITS.find((known) => known === unitWord);
  if (!(amount > 0 && amount < Infinity) || !unit || unit === 'to_taste' || extra.length > 0) return undefined;
  return { amount: unit === 'pinch' ? null : amount, unit };
}

function readMeasure(text: string, unstated: Omit<Measure, 'food'>): Parsed<Measure> {
  const [id = '', ...words] = text.trim().split(/\s+/);
  const food = foodById(id);
  if (!food) return { error: unknownId('food', id, suggestFoods(id)) };
  const quantity = readQuantity(words, unstated);
  if (!quantity) return { error: `cannot read "${text}"; write ${FORMAT}, in g, kg, ml, l, tsp, tbsp or cup` };
  return { food, ...quantity };
}

/** Reads one entry of a step's `add`. */
export function parseIngredientLine(text: string): Parsed<IngredientLine> {
  const found = NOTE.exec(text);
  const note = found?.[1]?.trim();
  const body = found ? text.slice(0, found.index).trimEnd() + text.slice(found.index + found[0].length) : text;
  if (/[()]/.test(body)) return { error: `"${text}": one note at most, with no Latin comma` };

  const required = body.replace(/ optional\b/, '');
  const [first = '', ...alternatives] = required.split(' or ');
  const main = readMeasure(first, TO_TASTE);
  if ('error' in main) return main;

  const swaps: Measure[] = [];
  for (const alternative of alternatives) {
    const swap = readMeasure(alternative, main);
    if ('error' in swap) return swap;
    swaps.push(swap);
  }
  return { ...main, optional: required !== body, swaps, ...(note && { note }) };
}
