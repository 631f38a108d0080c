import { normalizeName } from '../text/fold';
import { splitDenials, type Denial } from './denials';
import type { SearchIndex } from './index';
import { ALLERGEN_WORDS, allergenNamed, DIET_WORDS, foodLexicon, SHELF_WORDS } from './lexicon';
import { termOf, termsOf } from './terms';
import { oneTypoFrom, startingWith } from './vocabulary';

export const MAX_QUERY_LENGTH = 120;
const MAX_TERMS = 10;

const REWRITES: readonly (readonly [RegExp, string])[] = [
  // On the way to ال or بال, which would only replace the results for one key and bring them back at the next.
  [/ [بو]?ا$/, ''],
  // No filler, since بيت also begins بيتزا.
  [/ (?:ب|في? ?)البيت(?!\S)/, ''],
  // These do not mean what their words do apart: the fast is broken with no breakfast, and فطر is a mushroom.
  [/(?:فطور|ا?فطار) رمضان/, 'رمضان'],
  [/(?:ال)?عيد (?:الاضحي|الكبير)/, 'العيد لحم'],
  [/(?:ال)?عيد (?:الفطر|الصغير)/, 'العيد'],
  [/(?:خبيز|جعاله) العيد/, 'حلويات العيد'],
];

const isKeyword = (term: string): boolean => [ALLERGEN_WORDS, DIET_WORDS, SHELF_WORDS].some((words) => words.has(term));

/** Mends spacing against the catalogue's own words: باباغنوج becomes two, and كب سة one. */
function respace(terms: string[], index: SearchIndex): string[] {
  const isWord = (term: string): boolean => index.names.has(term) || foodLexicon().byName.has(term) || isKeyword(term);
  const result: string[] = [];
  for (const term of terms) {
    const last = result[result.length - 1];
    if (last && index.names.has(last + term) && !(isWord(last) && isWord(term)))
      result[result.length - 1] = last + term;
    else result.push(term);
  }
  return result.flatMap((term) => {
    if (
      term.length < 5 ||
      isKeyword(term) ||
      allergenNamed(term) ||
      index.names.has(term) ||
      startingWith(index.terms, term).length > 0 ||
      oneTypoFrom(index.terms, term).length > 0
    )
      return term;
    // بلزيتون is بالزيتون as it is said.
    if (term.startsWith('بل') && isWord(termOf(term.slice(2)))) return termOf(term.slice(2));
    for (let cut = 2; cut <= term.length - 3; cut++) {
      const halves = [termOf(term.slice(0, cut)), termOf(term.slice(cut))];
      if (halves.every((half) => index.names.has(half) || (!isWord(term) && isWord(half)))) return halves;
    }
    return term;
  });
}

export interface DeniedTerms extends Pick<Denial, 'isAllergy'> {
  terms: string[];
}

export function queryTerms(text: string, index: SearchIndex): { wanted: string[]; denied: DeniedTerms[] } {
  // Alone, من is the start of مندي and no filler.
  if (text.length === 2 && text !== 'ال' && startingWith(index.terms, termOf(text)).length > 0)
    return { wanted: [termOf(text)], denied: [] };
  const folded = normalizeName(text.slice(0, MAX_QUERY_LENGTH));
  const { wanted, denials } = splitDenials(REWRITES.reduce((tidied, rule) => tidied.replace(...rule), folded));
  const termsIn = (words: string[]): string[] => respace(termsOf(words.join(' ')), index);
  return {
    wanted: termsIn(wanted).slice(0, MAX_TERMS),
    denied: denials.map(({ words, isAllergy }) => ({ terms: termsIn(words), isAllergy })),
  };
}
