import { ALLERGEN_WORDS } from './lexicon';
import { termOf, termSet, WITHOUT } from './terms';

/** One thing that a query wants to be without, in its own words. */
export interface Denial {
  words: string[];
  /** Said as an allergy, so that almonds stand for all nuts. */
  isAllergy: boolean;
}

const NOT = 'ما|مش|مو|ليس|لا|مابش|ماكو';
const HAS = 'في|(?:في|بي|ب|بد)ه(?:ا|و)?ش?|بي|فيش|[يت]حتوي(?: علي)?|[يت]حتاج|محتاجه?|[يت]اكلش?|عدا|عندي(?:ش)?';
/** Longer ways to say it, each as a word that `splitDenials` knows. They are matched against folded text. */
const REWRITES: readonly (readonly [RegExp, string])[] = [
  [
    new RegExp(
      `(^| )و?(?:(?:${NOT}) ?(?:${HAS})|مفي(?:ها|هو)?ش|لا|منغير|بغير|بدو*ن|sans|سون(?= [غجق]لوت))(?= \\S)`,
      'g',
    ),
    '$1بدون',
  ],
  [/بدون(?=\S\S)/g, 'بدون '],
  [/عدم تحمل/g, 'حساسيه'],
  [/بروتين (?=(?:ال)?(?:حليب|لبن))/g, ''],
  [/\b(gluten|dairy|egg|flour|nut)(?:free|less)\b/g, '$1 free'],
  [/\bgf\b/g, 'gluten free'],
  // English names the dish last: no-bake cheesecake.
  [/(?:^no|\bnon)[ -]([a-z]+)\b(?! (?:or|and|no)\b|,)/g, '$1 free'],
];

const ALLERGY = termSet('حساسية لحساسية وحساسية تحسس لتحسس يتحسس تتحسس متحسس متحسسين حساس حساسة ممنوع ممنوعة allergic');
/** These follow what they deny. */
const FREE = termSet('free allergy intolerance');
/** So does this, or it leads. Beside no allergen it is a quail, or the start of فريكة. */
const FREE_IN_ARABIC = 'فري';
const JOINS = termSet('و او ، , / & or and ou et ni');
const BACK_TO_WANTED = termSet('مع في with');
/** What is said around an allergy, and tells no dish from another. */
const AROUND = termSet(
  `مرضى لمرضى مريض لمريض لطفل لطفلة مرضع ابني بنتي ولدي طفلي طفلتي زوجي زوجتي لابني لبنتي عنده عندها عندهم للي اللي
  يناسب تناسب مناسب مناسبة آمن آمنة ضد منتجات مشتقات ومشتقاته ومشتقاتها استخدام استعمال إضافة أي نهائيا خالص تماما
  ما احط ومن for`,
);

const isAllergen = (word = ''): boolean => ALLERGEN_WORDS.has(termOf(word.replace(/^و/, '')));

/** Takes from the end of the words what a following "free" denies: egg and dairy free. */
function takeDenied(wanted: string[]): Denial[] {
  const taken = wanted.splice(-1);
  while (isAllergen(wanted.at(-1)) || JOINS.has(wanted.at(-1) ?? '')) taken.push(wanted.pop()!);
  return taken.filter((word) => !JOINS.has(word)).map((word) => ({ words: [word], isAllergy: false }));
}

/** Parts a folded query into the words that it asks for and what it wants to be without. */
export function splitDenials(folded: string): { wanted: string[]; denials: Denial[] } {
  const words = REWRITES.reduce((text, rule) => text.replace(...rule), folded).match(/[،,/&]|[^\s،,/&-]+/g) ?? [];
  const wanted: string[] = [];
  const denials: Denial[] = [];
  let open: Denial | undefined;
  const begin = (isAllergy = false): void => void denials.push((open = { words: [], isAllergy }));
  words.forEach((word, at) => {
    const term = termOf(word);
    if (AROUND.has(term)) return;
    if (WITHOUT.has(term) || ALLERGY.has(term)) return begin(ALLERGY.has(term) || open?.isAllergy);
    if (FREE.has(term) || (term === FREE_IN_ARABIC && isAllergen(words[at - 1])))
      return void (open ?? denials.push(...takeDenied(wanted)));
    if (term === FREE_IN_ARABIC && isAllergen(words[at + 1])) return begin();
    if (open && (JOINS.has(term) || word.startsWith('وال'))) begin(open.isAllergy);
    else if (open?.words.length && (BACK_TO_WANTED.has(term) || word.startsWith('بال'))) open = undefined;
    if (!open || !JOINS.has(term)) (open?.words ?? wanted).push(word);
  });
  return { wanted, denials };
}
