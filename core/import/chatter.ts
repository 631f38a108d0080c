import { findFoods } from '../foods/mentions';
import { findDurations } from '../text/durations';
import { isIn } from '../text/stems';
import { tokenize, wordSet, type Token } from '../text/tokens';
import { isVerb, opensWithUnlistedVerb, opensWithVerbalNoun } from './verbs';

/** Words with which a greeting, a wish or a page's own text opens. */
const OPENERS = wordSet(`
  بالهناء بالهنا بالعافية صحتين صحة بالصحة هنا السلام مرحبا أهلا هلا سلام صباح مساء بسم يا حبيباتي بنات ألف بألف عوافي شهية شاهية
  اشتركوا اشترك اشتركي تابعونا تابعوني تابعوا لايك شاركونا شاركوا جربوها جربيها جربوه أتمنى المصدر رابط حسابي للمزيد إعلان اقرأ إقرئي
  شاهد شاهدي طباعة اطبع صلوا اللهم شكرا تنسوا تنسو تنسوش تنساوش تنسونا تنسوني تنسي تنسى محولة منقول منقولة أعجبني تقبلي تقبلوا دمتم عرض
  enjoy subscribe follow source advertisement print share hello hi jump forwarded bon
`);
/** Words of a page or a feed, wherever they stand in a line. */
const SOCIAL = wordSet(`
  لايك منشن فولو اشتراك متابعة تعليق تعليقات كومنت كومنتات قناة قناتي حسابي انستقرام انستغرام انستا سناب تيك يوتيوب اكسبلور
  عجبتكم تعجبكم أعجبتكم عجبتك يعجبكم دعائكم دعواتكم تقييم تقييمات حقوق تواصل خصم رأيكم instagram tag comment comments
`);
const NEGATIONS = wordSet('لا ولا ما وما و');
const LINK = /https?:\/\/|www\.|^[#@][^\s#]|\w@\w/;
const BREADCRUMBS = /^(الرئيسي[ةه]|home) ?[»>›/|]/i;
/** What follows one of these is other recipes. */
const READ_MORE =
  /^((اقر[أاء]|[إا]قرئي|شاهدي?|تعلمي?|جربي?) [أا]يضا|كلمات (مفتاحي|دلالي)|(ال)?وسوم|وصفات (مشابه|ذات صل|[أا]خر)|قد يعجبك|related|you may also)/i;
const TIP = /^(و?ال)?سر /;
const SERVED = /^و?ب?[يت]ت?قدم/;
const MAX_WISHING_LETTERS = 2000;
const WISH =
  /^(.{12,}?)[ .،,!]+((?:و ?)?(?:بالهنا|بالعافي[ةه]|صحتين|بالصح[ةه]|ب?[أا]لف (?:عافي|صح|هنا)|شهي[ةه] طيب)[^.،#]{0,24}\.?(?: #.*)?|#[^\s\d].*)$/;

function wordsOf(line: string): Token[] {
  return tokenize(line).filter(({ kind }) => kind === 'word');
}

function namesAllergen(line: string): boolean {
  return findFoods(line).some(({ food }) => food.allergens ?? food.maybe);
}

export function isChatter(line: string): boolean {
  const words = wordsOf(line);
  if (LINK.test(line)) return !isVerb(words[0]);
  if (BREADCRUMBS.test(line) || READ_MORE.test(line)) return true;
  const lead = NEGATIONS.has(words[0]?.key ?? '') ? words[1] : words[0];
  // "لا تنسي تقلبيه" is part of the method.
  const isReminder = lead !== words[0] && words.some(isVerb);
  const isGreeting = OPENERS.has(lead?.key.replace(/^و/, '') ?? '') && !isReminder;
  const isSocial = !isVerb(words[0]) && words.some((word) => isIn(SOCIAL, word));
  return (isGreeting || isSocial) && findFoods(line).length === 0;
}

export function leadsElsewhere(line: string): boolean {
  return READ_MORE.test(line);
}

/**
 * Whether a line at the foot of the method is no part of it. After a marked list an unmarked line needs to open with a
 * verb, or name an allergen, to stay.
 */
export function isAfterword(line: string, isAfterList: boolean): boolean {
  const words = wordsOf(line);
  const opensWithVerb = isVerb(words[0]) || opensWithVerbalNoun(words) || opensWithUnlistedVerb(words);
  const isCooking = opensWithVerb || words.some(isVerb) || findDurations(line).length > 0;
  const isAboutPost = words.some((word) => (isIn(SOCIAL, word) && !opensWithVerb) || word.key === 'الوصفه');
  if (isAboutPost && !namesAllergen(line) && findDurations(line).length === 0) return true;
  if (TIP.test(line) && !namesAllergen(line)) return true;
  if (namesAllergen(line) && (isCooking || !isAfterList)) return false;
  if (isAfterList) return !opensWithVerb || SERVED.test(words[0]?.key ?? '');
  return !isCooking && findFoods(line).length === 0 && !/^[وف]?[بهحك]?ن.../.test(words[0]?.key ?? '');
}

/** Parts the last step from the wish that closes it: "نقدمها ساخنة وبالعافية". */
export function splitWish(line: string): [step: string, wish: string] | undefined {
  const [, step, wish] = (line.length <= MAX_WISHING_LETTERS && WISH.exec(line)) || [];
  return step && wish && !namesAllergen(wish.replace(/#.*/, '')) ? [step, wish] : undefined;
}
