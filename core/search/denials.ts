import { ALLERGEN_WORDS } from './lexicon';
import { termOf, termSet, WITHOUT } from './terms';

/** One thing that a query wants to be without, in its own words. */
export interface Denial {
  words: string[];
  /** Said as an allergy, so that almonds stand for all nuts. */
  isAllergy: boolean;
}

const NOT = 'ما|مش|مو|ليس|لا|مابش|ماكو';
const HAS =
  'في|(?:في|بي|ب|بد)ه(?:ا|و)?ش?|بي|فيش|[يت]حتوي(?: علي)?|[يت]حتاج|محتاجه?|(?:[يت]قدر )?[يت]اكلش?|عدا|عندي(?:ش)?';
/** Longer ways to say it, each as a word that `splitDenials` knows. They are matched against folded text. */
const REWRITES: readonly (readonly [RegExp, string])[] = [
  // "Nothing but" and "nothing better than" deny nothing.
  [/(^| )(?:ما? ?عنديش? (?:غير|الا)|(?:ما? ?فيش?|ولا) (?:احلي|اطيب|اسهل))(?= )/g, '$1'],
  [
    new RegExp(
      `(^| )و?(?:(?:${NOT}) ?(?:${HAS})|مفي(?:ها|هو)?ش|لا|منغير|بغير|بدو*ن|sans|سون(?= [غجق]لوت))(?= \\S)`,
      'g',
    ),
    '$1بدون',
  ],
  [/بدون(?=\S\S)/g, 'بدون '],
  [/عدم تحمل/g, 'حساسيه'],
  [/بروتين (?:ال)?(?:حليب|لبن|بقر)/g, 'حليب'],
  [/\b(gluten|dairy|egg|flour|nut)(?:free|less)\b/g, '$1 free'],
  [/\bgf\b/g, 'gluten free'],
  // English names the dish last: no-bake cheesecake.
  [/(?:^no|\bnon)[ -]([a-z]+)\b(?! (?:or|and|no)\b|,)/g, '$1 free'],
];

const ALLERGY = termSet(
  'حساسية لحساسية وحساسية تحسس لتحسس يتحسس تتحسس بيتحسس بتتحسس متحسس متحسسين حساس حساسة ممنوع ممنوعة allergic',
);
/** These follow what they deny. */
const FREE = termSet('free allergy intolerance');
/** These deny only an allergen beside them, being otherwise a quail, skimmed, a diet and "or". */
const AFTER_ALLERGEN = termSet('فري');
const BEFORE_ALLERGEN = termSet('فري منزوع منزوعة حمية لحمية ولا');
const JOINS = termSet('و او ولا ، , / & or and ou et ni');
const BACK_TO_WANTED = termSet('مع في فيه فيها وابغى وابي وبدي وعايز وعايزة واريد with');
/** What is said around an allergy, and tells no dish from another. */
const AROUND = termSet(
  `مرضى لمرضى مريض لمريض لطفل لطفلة مرضع ابني بنتي ولدي طفلي طفلتي زوجي زوجتي لابني لبنتي عنده عندها عندهم للي اللي
  يناسب تناسب مناسب مناسبة آمن آمنة ضد منتجات مشتقات ومشتقاته ومشتقاتها استخدام استعمال إضافة أي نهائيا خالص تماما
  ما احط يكون ومن for ينفع تنفع مسموح مسموحة لواحد ولد وبنت مرضعة`,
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
    if (FREE.has(term) || (AFTER_ALLERGEN.has(term) && isAllergen(words[at - 1])))
      return void (open ?? denials.push(...takeDenied(wanted)));
    const denies = BEFORE_ALLERGEN.has(term) ? isAllergen(words[at + 1]) : WITHOUT.has(term) || ALLERGY.has(term);
    if (denies || (open && JOINS.has(term))) return begin(ALLERGY.has(term) || open?.isAllergy);
    if (open && word.startsWith('وال')) begin(open.isAllergy);
    else if (open?.words.length && (BACK_TO_WANTED.has(term) || word.startsWith('بال'))) open = undefined;
    if (!BACK_TO_WANTED.has(term)) (open?.words ?? wanted).push(word);
  });
  return { wanted: wanted.filter((word) => !JOINS.has(word)), denials };
}
