import type { Token } from './tokens';

/** One way to read a word: its stem, and the particle (و، ب، ل، ف، ك) that was attached to it. */
export interface Reading {
  stem: string;
  particle: string;
}

/** A prefix, its particle, and the shortest stem that may follow. ك and ف need the article, or كمية would be water. */
const PREFIXES: readonly (readonly [prefix: string, particle: string, shortest: number])[] = [
  ['و', 'و', 2],
  ['وال', 'و', 2],
  ['بال', 'ب', 2],
  ['لل', 'لل', 2],
  ['ب', 'ب', 3],
  ['ل', 'ل', 3],
  ['وبال', 'وب', 2],
  ['ولل', 'ولل', 2],
  ['وب', 'وب', 3],
  ['ول', 'ول', 3],
  ['كال', 'ك', 2],
  ['فال', 'ف', 2],
  // The article of a noun that starts with ل merges with the particle: للبن is ل + اللبن.
  ['ل', 'لل', 2],
  // Maghrebi "of" and Levantine "on".
  ['دال', 'د', 2],
  ['دل', 'د', 3],
  ['عال', 'ع', 3],
];

/** Two-letter nouns that are safe to read through any particle. */
const SHORT_NOUNS = ['خل', 'رز'];

const ENGLISH_PLURALS: readonly (readonly [RegExp, string])[] = [
  [/(ss|us)$/, '$1'],
  [/(lea|loa|hal)ves$/, '$1f'],
  [/(ies|ie|y)$/, 'i'],
  [/(o|ch|sh|x)es$/, '$1'],
  [/s$/, ''],
];

/** The form under which a folded word is indexed: without the Arabic article or the English plural. */
export function stemOf(key: string): string {
  if (key.startsWith('ال')) return key.length > 3 ? key.slice(2) : key;
  if (key.length < 4 || key > '\u024f') return key;
  const rule = ENGLISH_PLURALS.find(([ending]) => ending.test(key));
  return rule ? key.replace(...rule) : key;
}

/** Every reading of a folded word, the plainest first. */
export function readingsOf(key: string): Reading[] {
  const stem = stemOf(key);
  const readings: Reading[] = [{ stem, particle: '' }];
  if (stem !== key) return [...readings, { stem: key, particle: '' }];
  for (const [prefix, particle, shortest] of PREFIXES) {
    if (particle === 'لل' && !key.startsWith('لل')) continue;
    if (
      key.startsWith(prefix) &&
      (key.length - prefix.length >= shortest || SHORT_NOUNS.includes(key.slice(prefix.length)))
    ) {
      readings.push({ stem: key.slice(prefix.length), particle });
    }
  }
  return readings;
}

/** Whether a table holds the word, through its article and particles. */
export function isIn(table: ReadonlySet<string> | undefined, token: Token | undefined): boolean {
  if (!table || !token) return false;
  return table.has(token.key) || readingsOf(token.key).some(({ stem }) => table.has(stem));
}

/** What a table gives for the word, through its article and particles. */
export function lookUp<Value>(table: ReadonlyMap<string, Value>, token: Token | undefined): Value | undefined {
  const reading = token && readingsOf(token.key).find(({ stem }) => table.has(stem));
  return reading && table.get(reading.stem);
}
