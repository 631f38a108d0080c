import { foodById } from '../foods/dictionary';
import type { Unit } from '../recipe/vocabulary';
import { COUNTERS, type CountedForms } from './counters';
import type { Quantity } from './scale';

/** What decides the word for a piece. */
export interface Counting {
  countedAs?: string;
  foodId?: string | null;
}

const METRIC: Partial<Record<Unit, string>> = { g: 'غ', kg: 'كغ', ml: 'مل', l: 'لتر' };

const MEASURES: Partial<Record<Unit, CountedForms>> = {
  cup: ['كوب', 'كوبان', 'أكواب', 'كوبًا'],
  tbsp: ['ملعقة كبيرة', 'ملعقتان كبيرتان', 'ملاعق كبيرة', 'ملعقة كبيرة'],
  tsp: ['ملعقة صغيرة', 'ملعقتان صغيرتان', 'ملاعق صغيرة', 'ملعقة صغيرة'],
  pinch: ['رشة', 'رشتان', 'رشات', 'رشة'],
};
const PIECE: CountedForms = ['حبة', 'حبتان', 'حبات', 'حبة'];

/** Words, because a line that runs right to left shows 1½ as ½1. */
const FRACTIONS = [
  { value: 1 / 8, before: 'ثُمن', after: 'وثُمن' },
  { value: 1 / 4, before: 'ربع', after: 'وربع' },
  { value: 1 / 3, before: 'ثلث', after: 'وثلث' },
  { value: 1 / 2, before: 'نصف', after: 'ونصف' },
  { value: 2 / 3, before: 'ثلثا', after: 'وثلثان' },
  { value: 3 / 4, before: 'ثلاثة أرباع', after: 'وثلاثة أرباع' },
];

/** Nobody tastes frying oil or dusting flour. */
const AS_NEEDED_KINDS = ['fat', 'liquid', 'flour', 'non-food'];

function pieceForms({ countedAs, foodId = null }: Counting): CountedForms {
  if (countedAs) {
    return (
      [PIECE, ...Object.values(COUNTERS)].find(([one]) => one === countedAs) ?? [
        countedAs,
        `2 ${countedAs}`,
        countedAs,
        countedAs,
      ]
    );
  }
  const [one, two, few] = foodById(foodId)?.count ?? [];
  return one && two && few ? [one, two, few, one] : PIECE;
}

function decimal(amount: number): string {
  return String(Number(amount < 1 ? amount.toPrecision(3) : amount.toFixed(3)));
}

export function counted(count: number, [one, two, few, many]: CountedForms): string {
  if (count <= 2) return count === 1 ? one : two;
  const tail = count % 100;
  if (tail >= 3 && tail <= 10) return `${count} ${few}`;
  return `${count} ${tail > 10 ? many : one}`;
}

/** An amount as an Arab cook writes it: كوب ونصف، بيضتان، 11 كوبًا، 1.25 كغ. */
export function amountInWords({ amount, unit }: Quantity, counting: Counting = {}): string {
  if (unit === 'to_taste' || (amount === null && unit !== 'pinch')) {
    return AS_NEEDED_KINDS.includes(foodById(counting.foodId ?? null)?.kind ?? '') ? 'حسب الحاجة' : 'حسب الرغبة';
  }
  const value = amount ?? 1;
  if (METRIC[unit]) return `${decimal(value)} ${METRIC[unit]}`;

  const forms = MEASURES[unit] ?? pieceForms(counting);
  const whole = Math.floor(value + 0.005);
  if (whole > 0 && Math.abs(value - whole) < 0.011) return counted(whole, forms);
  const fraction = FRACTIONS.find((candidate) => Math.abs(value - whole - candidate.value) < 0.011);
  if (!fraction) return `${decimal(value)} ${forms[0]}`;
  return whole === 0 ? `${fraction.before} ${forms[0]}` : `${counted(whole, forms)} ${fraction.after}`;
}
