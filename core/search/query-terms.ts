import type { SearchIndex } from './index';
import { ALLERGEN_WORDS, allergenNamed, DIET_WORDS, foodLexicon, SHELF_WORDS } from './lexicon';
import { termOf, termsOf, WITHOUT } from './terms';
import { oneTypoFrom, startingWith } from './vocabulary';

export const MAX_QUERY_LENGTH = 120;
const MAX_TERMS = 10;

/** On the way to ال or بال, which would only replace the results for one key and bring them back at the next. */
const UNFINISHED_ARTICLE = /\s[بو]?ا$/;
/** No filler, since بيت also begins بيتزا. */
const AT_HOME = /\s(?:ب|في? ?)البيت(?!\S)/;

const isKeyword = (term: string): boolean =>
  [ALLERGEN_WORDS, DIET_WORDS, SHELF_WORDS, WITHOUT].some((words) => words.has(term));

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

export function queryTerms(text: string, index: SearchIndex): string[] {
  // Alone, من is the start of مندي and no filler.
  if (text.length === 2 && text !== 'ال' && startingWith(index.terms, termOf(text)).length > 0) return [termOf(text)];
  const tidied = text
    .slice(0, MAX_QUERY_LENGTH)
    // English names the dish last: gluten-free cake, no-bake cheesecake.
    .replace(/\b(?:([a-z]+)[ -]free\b|^no[ -]([a-z]+))(.*)/i, '$3 without $1$2')
    .replace(UNFINISHED_ARTICLE, '')
    .replace(AT_HOME, '');
  return respace(termsOf(tidied).slice(0, MAX_TERMS), index);
}
