import type { Food } from '@core/foods/dictionary';
import { findFoods } from '@core/foods/mentions';

import { plain } from './wording';

export interface NamedFood {
  food: Food;
  said: string;
}

/** Where the catalogue's standard Arabic only spells a food. A row holds when all its patterns do. */
const OTHER_SENSES: { sense: string; said?: RegExp; before?: RegExp; after?: RegExp }[] = [
  { sense: 'a likeness', said: /^كال/ },
  { sense: 'a likeness', before: /(حجم|قوام|لون|شكل|يشبه|تشبه|مثل)( حبه| حبات| نصف)?$/ },
  { sense: 'balls, hard, a coil, bellies', said: /^[وف]?([بك]?ال|لل|ب|ل)?(كرات|قاس|حلزونا?|بطون)$/ },
  { sense: 'wrapped', said: /^و?ملفوفا?$/ },
  { sense: 'turn bitter', said: /^تمر$/, before: /(^| )(لا|لئلا|كيلا)$/ },
  { sense: 'thickness', said: /^و?(بسمك|سمكها?)$/ },
  { sense: 'thickness', said: /^سمك$/, after: /^\d/ },
  { sense: 'fine', said: /^الدقيق$/, before: /(شوك|حسك)ها?$/ },
];

const DEFINITE = /^[وف]?([بك]?ال|لل)/;
/** شرائح الجبن are slices of any cheese. */
const CUTS = /^و?ب?(شرائح|قطع|حلقات|لب)$/;

function hasOtherSense(text: string, start: number, end: number): boolean {
  const parts = { said: text.slice(start, end), before: text.slice(0, start), after: text.slice(end) };
  return OTHER_SENSES.some((row) =>
    (['said', 'before', 'after'] as const).every((part) => row[part]?.test(plain(parts[part])) ?? true),
  );
}

/** The foods that a step really names. */
export function namedFoods(text: string): NamedFood[] {
  return findFoods(text).flatMap(({ food, start, end }) => {
    if (hasOtherSense(text, start, end)) return [];
    const said = text.slice(start, end);
    const [first = '', second, ...rest] = said.split(' ');
    if (!second) return { food, said };
    if (CUTS.test(plain(first))) return namedFoods([second, ...rest].join(' '));
    // In "نقطّع الجبن شرائح" a definite noun meets an indefinite one, so the two are not one name.
    const areApart = rest.length === 0 && DEFINITE.test(plain(first)) && !DEFINITE.test(plain(second));
    return areApart ? [first, second].flatMap(namedFoods) : { food, said };
  });
}
