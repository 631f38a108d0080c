import { dictionaryWords } from '../foods/phrases';
import { roleOf } from '../lines/roles';
import { readingsOf } from '../text/stems';
import { wordSet, type Token } from '../text/tokens';

/** Stems of kitchen verbs. Their forms differ by a prefix (ن، ي، ت، ا، بن، هن، كن) and an ending. */
const VERBS = wordSet(`
  ضع وضع ضيف ضاف ضف خلط مزج قلب حرك سخن حمي حم غسل نقع قطع فرم قشر سلق قلي قل حمر حمص شوي شو خبز طبخ طه طهي طهو غلي غل ترك
  صب سكب رش وزع فرد عجن خفق ضرب هرس طحن بشر عصر صفي صف غطي غط دهن تبل لف حشو حشي حش شكل قسم رص رتب دخل خرج رفع نزل زين قدم
  برد ذوب ذيب ذاب دوب نخل حضر جهز اخذ جيب حط خلي خل سيب شوح عمل سوي بدا كرر ستمر نتظر طفي خفف خفض غمس غمر فتح غلق زيل نظف جفف
  نشف نقل عيد عاد سقي سق قوم ملا مل ضغط كور دق شعل زود زيد دير خدم فور شحر مرق كب لم جمع فصل حفظ تاكد ستخدم فرغ فرك دلك بل ولع قص قطف كسر نزع شق فت
  حمس كشن غرف شيل سكر سلك ثرم طيب رمي وطي هدي سبك عصج بسس خمر فقس فقش كمل دور لت حل ذبل دبل بخر هبل رحي شلل صول كمر قرص
`);
const PREFIXED = /^[وف]?(?:[بهحك]?[نيت]|من|غن|[اب])(.+)$/;
const PRESENT_TENSE = /^[وف]?[بهحك]?[نيت]../;
/** These open a remark on an ingredient. */
const ASIDE_VERBS = wordSet('يمكن يمكنك يفضل تقدر تقدري تقدرين ينفع تكفي يكفي');
const VERB_ENDINGS = /(ها|هم|يها|يهم|يه|وها|وهم|وه|وا|ين|ي|و|ه)$/;
const OBJECT = /(ه|ها|هم)$/;
/** Dialects drop the alif of an imperative: طحني، فوريه، خلطو. */
const SPOKEN_IMPERATIVE = /^(.{3,})(?:ي|يه|يها|يهم|و|وا|وه|وها)$/;
const NOT_VERBS = wordSet('شويه بداية عادي عادية سكري سكرية عملي عملية دوري بردو');
const IMPERATIVES = wordSet(`
  ضعي ضع ضيفي حطي خلي قلبي سخني قطعي صبي رشي وزعي غطي تبلي لفي شكلي قسمي رصي زيني قدمي ذوبي صفي حركي حمري شوحي حضري جهزي قشري قومي قم كبي هاتي
  preheat heat add mix stir combine whisk beat pour place put bake cook boil simmer bring fry saute chop slice cut wash rinse
  soak drain season serve let leave cover remove transfer spread roll knead blend fold melt grease line set make prepare
  take marinate grill roast toss divide shape arrange allow reduce return peel sift refrigerate chill repeat meanwhile
`);
/** Formal recipes write each step as a verbal noun: وضع الزيت في قدر. */
const VERBAL_NOUNS = wordSet(`
  وضع إضافة خلط مزج تقليب تحريك تسخين تحمية غسل نقع تقطيع فرم تقشير قلي تحمير تحميص تشويح شوي طبخ طهي غلي ترك صب سكب رش توزيع
  فرد رق عجن خفق هرس طحن تصفية تغطية تتبيل لف حشو تشكيل تقسيم تقليل صف ترتيب إدخال إخراج رفع تزيين تقديم تبريد تذويب إذابة نخل
  إحضار أخذ تكرار استمرار انتظار إطفاء تخفيف خفض غمس تغميس غمر إزالة تنظيف تجفيف نقل إعادة ملء تعبئة تكوير تجهيز فصل حفظ
`);
/** These are foods too, or parts of one, so they lead a step only in a longer line: دهن الصينية بالزبدة. */
const AMBIGUOUS_NOUNS = wordSet('سلق خبز دهن بشر برش عصر قلب');

export function isVerb(token: Token | undefined): boolean {
  if (!token) return false;
  const bare = token.key.replace(/^و/, '');
  if ([token.key, bare, bare.replace(OBJECT, '')].some((key) => IMPERATIVES.has(key))) return true;
  if (VERBS.has(SPOKEN_IMPERATIVE.exec(bare)?.[1] ?? '') && !NOT_VERBS.has(bare)) return true;
  const stem = token.key.startsWith('ال') ? undefined : PREFIXED.exec(token.key)?.[1];
  return stem !== undefined && (VERBS.has(stem) || VERBS.has(stem.replace(VERB_ENDINGS, '')));
}

export function opensWithVerbalNoun(words: readonly Token[]): boolean {
  const [first, second] = words;
  if (!first || !second) return false;
  if (VERBAL_NOUNS.has(first.key.replace(/^و?ال(?=...)/, '')) || VERBAL_NOUNS.has(first.key.replace(/^و(?=...)/, '')))
    return words.length > 2 || second.key.startsWith('ال');
  return (
    AMBIGUOUS_NOUNS.has(first.key) &&
    second.key.startsWith('ال') &&
    words.slice(2).some(({ key }) => /^(في|بال|حتي|لمده|مده|ثم)/.test(key))
  );
}

/** A verb that no table lists still has a verb's prefix, is no food, and takes an object: نذبل البصل في الزيت. */
export function opensWithUnlistedVerb(words: readonly Token[]): boolean {
  const [first, second] = words;
  if (!first || !second || words.length < 3 || !PRESENT_TENSE.test(first.key) || ASIDE_VERBS.has(first.key))
    return false;
  const isNoun =
    readingsOf(first.key).some(({ stem }) => dictionaryWords().has(stem)) ||
    (roleOf(first.key)?.role ?? 'note') !== 'note';
  return !isNoun && (second.key.startsWith('ال') || words.length >= 5);
}
