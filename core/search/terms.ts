import { normalizeName, westernDigits } from '../text/fold';

const SEPARATORS = /[\s.,،؛;:!?؟()[\]"«»/\\+&_*-]+/;
const LOOSE_LETTERS: Record<string, string> = {
  ؤ: 'و',
  ئ: 'ي',
  ڤ: 'ف',
  چ: 'ج',
  گ: 'ك',
  پ: 'ب',
  é: 'e',
  è: 'e',
  à: 'a',
  â: 'a',
  œ: 'oe',
  ù: 'u',
  ì: 'i',
  ò: 'o',
  ç: 'c',
  "'": '',
  '’': '',
};
const LOOSE = /[ؤئڤچگپéèàâœùìòç'’]/g;
/** A second ال goes too, since ألبان folds to look as if it had one and must meet الألبان. */
const ARTICLE = /^(?:و?[بفك]?ال|و?لل)(?:ال)?(?=..)/;

/** Other forms of a word, which must not decide between two dishes. */
const FORMS = new Map(
  Object.entries({
    كيك: 'كيكه كيكات',
    لحم: 'لحمه',
    جبن: 'جبنه',
    حلي: 'حلا',
    خضار: 'خضر خضاري خضروات خضراوات',
    عصير: 'عصاير عصيرات',
    طاجن: 'طواجن',
    ساندويتش: 'ساندويتشات ساندويشات سندويشات سندوتشات ساندوتشات',
    ساخن: 'سخن سخنه سخون',
    خضراء: 'خضرا',
    حمراء: 'حمرا',
    بيضاء: 'بيضا',
    صفراء: 'صفرا',
  }).flatMap(([term, forms]) => forms.split(' ').map((form) => [form, term])),
);
/** Arabic in Latin letters writes some sounds as digits: ma2loube, 7arira. */
const DIGIT_SOUNDS: Record<string, string> = { 2: 'q', 3: '', 5: 'kh', 7: 'h', 9: 'q' };

/** Search runs on every key press over the same few thousand words. */
const known = new Map<string, string>();
const MAX_KNOWN = 100_000;

/** A word without its article, spelling variants or English plural. Dish names end in ا or ة alike: كفتا، كفتة. */
export function termOf(word: string): string {
  let term = known.get(word);
  if (term === undefined) {
    term = westernDigits(normalizeName(word))
      .replace(LOOSE, (letter) => LOOSE_LETTERS[letter] ?? letter)
      .replace(ARTICLE, '');
    if (/[a-z]{3}/.test(term)) term = term.replace(/\d/g, (digit) => DIGIT_SOUNDS[digit] ?? digit);
    term = FORMS.get(term) ?? term;
    if (term.length > 3) term = term.replace(/ا$/, 'ه').replace(/([a-rt-z])s$/, '$1');
    if (known.size < MAX_KNOWN) known.set(word, term);
  }
  return term;
}

export const termSet = (words: string): Set<string> => new Set(words.split(/\s+/).map(termOf));

/** Words that tell no dish from another. على is missing because it folds to علي, of أم علي. */
const FILLERS = termSet(
  `و ب ال بال مع في من او لي ديال تاع نتاع متاع بتاع تبع with and in of the al el recipe recette how to make
  طريقة عمل تحضير وصفة وصفات كيف كيفية ازاي كيفاش شلون اعمل اسوي ندير اطبخ نطبخ نطيب طبخ طبخة طبخات
  طبق أطباق وجبة وجبات اكل اكلة اكلات ماكلة مأكولات شهيوات أصناف أفكار فكرة حاجة حاجات شيء شي اشي بوكس
  احلى اسهل افضل ناجح ناجحة مضمون مضمونة صباحي الصباح الدوام اليوم النهاردة الليلة
  اريد ابي ابغى ابغا ابغي ودي اشتي بدي بدنا بغيت عايز عايزة عاوز عاوزة نفسي ممكن عندي ماذا ايش وش شو ايه شنو هي`,
);

/** "من غير" and "خالي من" arrive here without their من. */
export const WITHOUT = termSet('بدون وبدون دون بلا وبلا ولا بلاش غير خالي خالية خال without no');

export function termsOf(text: string): string[] {
  const terms: string[] = [];
  for (const word of text.split(SEPARATORS)) {
    const term = termOf(word);
    if (term !== '' && !FILLERS.has(term)) terms.push(term);
  }
  return terms;
}

export function asTyped(term: string, text: string): string {
  return text.split(SEPARATORS).find((word) => termOf(word) === term) ?? term;
}

/** The word behind an attached و or ب, if it could be one: بزيت, but also بصل, so callers rank it lower. */
export function withoutParticle(term: string): string | undefined {
  return term.length > 3 && (term[0] === 'و' || term[0] === 'ب') ? termOf(term.slice(1)) : undefined;
}

/** The one letter typed so far after an article, which `termOf` leaves on so short a word. */
export function letterAfterArticle(term: string): string | undefined {
  return /^[وب]?ال(.)$/.exec(term)?.[1];
}
