import Big from 'big.js';

import type { Unit } from '../recipe/vocabulary';
import { isHouseholdMeasure } from './counters';

export interface Quantity {
  amount: number | null;
  unit: Unit;
}

interface Rounding {
  step: number;
  /** What to do where `step` would show zero: move to a smaller unit, or stay with a finer step. */
  finer: { unit: Unit; factor: number } | { step: number };
}

const ROUNDING: Partial<Record<Unit, Rounding>> = {
  g: { step: 5, finer: { step: 0.5 } },
  ml: { step: 5, finer: { step: 0.5 } },
  cup: { step: 0.25, finer: { unit: 'tbsp', factor: 16 } },
  tbsp: { step: 0.25, finer: { unit: 'tsp', factor: 3 } },
  tsp: { step: 0.25, finer: { step: 0.125 } },
  piece: { step: 0.5, finer: { step: 0.5 } },
};

/** A glass or a ladle is stored as a piece, but rounds as spoons and cups do. */
const HOUSEHOLD: Rounding = { step: 0.25, finer: { step: 0.125 } };

const SMALL_UNIT: Partial<Record<Unit, Unit>> = { kg: 'g', l: 'ml' };
const LARGE_UNIT: Partial<Record<Unit, Unit>> = { g: 'kg', ml: 'l' };

export function isMeasured(unit: Unit): boolean {
  return unit !== 'pinch' && unit !== 'to_taste';
}

/** Kilograms as grams and litres as millilitres; any other unit as it is. */
export function inSmallUnit(amount: number, unit: Unit): { amount: number; unit: Unit } {
  const small = SMALL_UNIT[unit];
  return small ? { amount: Big(amount).times(1000).toNumber(), unit: small } : { amount, unit };
}

function inLargeUnit(amount: number, unit: Unit): Quantity {
  const large = LARGE_UNIT[unit];
  return large && amount >= 1000 ? { amount: Big(amount).div(1000).toNumber(), unit: large } : { amount, unit };
}

/** The unrounded amount for another number of people. */
export function scaleAmount({ amount, unit }: Quantity, from: number, to: number): number | null {
  return amount === null || !isMeasured(unit) ? amount : Big(amount).times(to).div(from).toNumber();
}

function nearest(amount: Big, step: number): Big {
  return amount
    .times(1 / step)
    .round(0, Big.roundHalfUp)
    .times(step);
}

/** `per` is how many of the resulting unit make one of the unit given. */
function round(amount: Big, unit: Unit, rule: Rounding | undefined, per = 1): { amount: Big; unit: Unit; per: number } {
  if (!rule) return { amount, unit, per };
  const rounded = nearest(amount, rule.step);
  if (rounded.gt(0)) return { amount: rounded, unit, per };
  const { finer } = rule;
  if ('unit' in finer) return round(amount.times(finer.factor), finer.unit, ROUNDING[finer.unit], per * finer.factor);
  const fine = nearest(amount, finer.step);
  return { amount: fine.gt(0) ? fine : Big(finer.step), unit, per };
}

/**
 * An exact amount as it is shown, given the amount that the recipe wrote. Rounding never crosses the written amount,
 * so fewer people never get more than the recipe says, nor more people less.
 */
export function roundForDisplay(exact: number, written: number, unit: Unit, countedAs?: string): Quantity {
  const base = inSmallUnit(written, unit);
  const asWritten = inLargeUnit(base.amount, base.unit);
  if (exact === written) return asWritten;
  const small = inSmallUnit(exact, unit);
  const rule = unit === 'piece' && isHouseholdMeasure(countedAs) ? HOUSEHOLD : ROUNDING[small.unit];
  const rounded = round(Big(small.amount), small.unit, rule);
  const side = rounded.amount.cmp(Big(base.amount).times(rounded.per));
  const crossed = exact < written ? side > 0 : side < 0;
  return crossed ? asWritten : inLargeUnit(rounded.amount.toNumber(), rounded.unit);
}

/** Far enough from the recipe's own servings that times and pans no longer hold. */
export function isFarFromBase(baseServings: number, people: number): boolean {
  return people >= baseServings * 2 || people * 2 < baseServings;
}
