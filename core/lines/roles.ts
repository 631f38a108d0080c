import { isNumberWord, numberWords } from '../text/numbers';
import { readingsOf, stemOf } from '../text/stems';
import { keysOf, type Token } from '../text/tokens';
import { EVERYDAY_WORDS } from './everyday-words';
import { HINT_WORDS } from './hints';
import { NOTE_WORDS } from './note-words';
import { DISH_WORDS, QUALITY_WORDS } from './quality-words';
import { MEASURE_LEADS, MEASURE_SIZES, SPOON_SIZES, UNIT_WORDS } from './units';
import { verbForms } from './verb-forms';

/** What a word that is not a food does in a line. */
export type Role =
  | 'note'
  | 'quality'
  | 'measure'
  | 'dish'
  /** Names a mixture without saying what is in it. */
  | 'vague'
  /** Says that the food beside it is an imitation, made of something unnamed. */
  | 'imitation'
  | 'and'
  | 'with'
  | 'or'
  | 'without'
  /** English "free", which follows what is absent. */
  | 'free'
  | 'for';

export interface RoleReading {
  role: Role;
  particle: string;
  /** Whether the word stands in the table as it is written, but for its article. */
  isPlain: boolean;
}

/** Later rows win. */
const rows = (): readonly (readonly [Role, string])[] => [
  ['note', `${verbForms().join(' ')} ${EVERYDAY_WORDS}`],
  ['dish', `${DISH_WORDS} ${HINT_WORDS}`],
  ['note', NOTE_WORDS],
  ['quality', QUALITY_WORDS],
  ['note', 'مبشور مغلي منقوع حجم'],
  [
    'vague',
    `متبل صوص صلصات خلطة حشوة تتبيلة تغميسة دريسنغ غموس سبريد توبينج
    sauce mix mixture blend dressing filling stuffing batter topping spread marinade dip glaze rub`,
  ],
  ['imitation', 'نباتي فيغان فيجن كيتو صيامي vegan vegetarian plant based imitation mock keto substitute'],
  ['and', 'و and & + plus'],
  ['with', 'مع with ب'],
  [
    'or',
    `أو او ولا والا أم إما بدل بدلا بديل عوض عوضا استبدال استبداله استبدالها يستبدل تستبدل نستبدل تعويض تعويضه تعويضها نعوض
    مثل متل زي كـ or ou instead either alternatively replace swap alternative sub like such eg`,
  ],
  ['without', 'بدون دون بلا بلاش خال خالي خالية ليس وليس مش مو without no sans'],
  ['free', 'free'],
  ['for', 'for لأجل عشان علشان لزوم ل لل'],
];

const ENDINGS = ['ه', 'ات', 'ين', 'ان', 'تين', 'تان', 'ا', 'ها', 'ك', 'كم', 'ون', 'هم'];
const PRONOUN_AFTER_TA = /ت(ه|ها|ك|كم)$/;
const INFLECTING: readonly Role[] = ['note', 'quality', 'imitation', 'vague'];

let table: Map<string, Role> | undefined;

export function roleTable(): ReadonlyMap<string, Role> {
  if (table) return table;
  const measures = [...UNIT_WORDS.keys(), ...numberWords(), ...SPOON_SIZES.keys(), ...MEASURE_SIZES, ...MEASURE_LEADS];
  table = new Map(measures.map((key) => [stemOf(key), 'measure']));
  for (const [role, words] of rows()) for (const key of keysOf(words)) table.set(stemOf(key), role);
  return table;
}

/** The forms under which an inflected word may stand in a table. */
export function basesOf(stem: string): string[] {
  const bases = ENDINGS.filter((ending) => stem.endsWith(ending) && stem.length - ending.length >= 3).map((ending) =>
    stem.slice(0, -ending.length),
  );
  if (PRONOUN_AFTER_TA.test(stem)) bases.push(stem.replace(PRONOUN_AFTER_TA, 'ه'));
  // Egyptian and Maghrebi participles take a ت: متقطع is مقطع.
  if (stem.startsWith('مت')) bases.push(...[stem, ...bases].map((base) => `م${base.slice(2)}`));
  return bases;
}

function inflectedRole(stem: string): Role | undefined {
  return basesOf(stem)
    .map((base) => roleTable().get(base))
    .find((role) => role && INFLECTING.includes(role));
}

export function roleOf(key: string): RoleReading | undefined {
  const readings = readingsOf(key);
  // Two-letter words take the article and ب too, which is too risky to allow for foods.
  if (/^[بل]..$/.test(key)) readings.push({ stem: key.slice(1), particle: key.charAt(0) });
  for (const { stem, particle } of readings) {
    const role = roleTable().get(stem) ?? (isNumberWord(stem) ? 'measure' : undefined);
    if (role) return { role, particle, isPlain: particle === '' };
  }
  for (const { stem, particle } of readings) {
    const role = inflectedRole(stem);
    if (role) return { role, particle, isPlain: false };
  }
  return undefined;
}

/** The same for a word in its place: غير denies, but من غير is بدون. */
export function roleAt(tokens: readonly Token[], at: number): RoleReading | undefined {
  const key = tokens[at]?.key;
  return key === undefined ? undefined : roleOf(key === 'غير' && tokens[at - 1]?.key === 'من' ? 'بدون' : key);
}
