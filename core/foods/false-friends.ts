import { isIn } from '../text/stems';
import { wordMap, wordSet, type Token } from '../text/tokens';
import { phrasesAt, type Phrase } from './phrases';

/** Food names in some dialect that running text nearly always uses in their everyday sense. */
const EVERYDAY = wordSet(`
  حامض حامضة قارص خاثر دهان مي مية ليه عوينة غرس حمر كبة سمان ريش ضلوع عظام عظم صدور مخ فوارغ دوارة قبوات كبيس شوربة
  صلصة بنة طريح ثمد لخم دراك شروخ طن تن كبابة نافع نخوة عطرية عطرة دقة فاح مسكة مسمار شيبة سنوت شحور أطر ملبس مصاص
  بيعة شجر دبا قتة طروح علت سلك خص درة بقل جمار كعوب خبيز هال تكي رقي بلس كنار رطب حمام وزة بوك كرافت كيل كالي فاني كلس
  جلي حلاوة شامية بن لفت لفتة سلق زهرة خضار فقاع كما بياض مشموم هروس مسبحة حبش مناني ناجل هرد كوزة تابل سكرين خمر جمر
  فتا فتة حب حبة حبوب بر رقاق رقائق ورق لب قلب عجين عجينة خليط سميك شعر لسان محمر محمرة مقلي كسرة فطير مرقوق ملة خمير
  مخمر مطبق مجروش هريس بني بشر قشر ليلة ليز تاي جاي شاش دقيقا مغربية سودانية نابلسية سوداني كريم نان روز دال تيف
  حلزونا كرات ردة ملوح ملوي مردود بوري زبد قشري عتر مايه كريما مريس
  roll rolls wrap wraps skewer skewers sole dip spread crumble shell shells dressing topping mix batter dough toast
`);

/** Everyday words that are the food after all when they take the article: نرش السوداني. */
const FOOD_WITH_ARTICLE = wordSet(`
  سوداني كريم كريما تن طن خاثر نان فتا مرقوق رقاق نابلسية بياض بوك كرافت مناني ناجل دراك بوري ثمد لخم شروخ ردة ملبس ملوح
  ملوي مسبحة طريح مردود
`);
/** Those that need بال, as الزبد alone is scum and الحلاوة is sweetness. */
const FOOD_WITH_BI = wordSet('زبد حلاوة');
/** These, and those that take the article, are the food when something is done with them: نرش دقيقًا. */
const FOOD_WHEN_ADDED = wordSet('دقيقا ملفوفا حلاوة زبد دقة دهان toast');
const ADDING = wordSet(`
  نضيف أضيفي أضف يضاف تضاف ضيفي نزيد نزيدو زيدي نحط حطي نضع ضعي نرش رشي يرش نرشه نرشها ننثر ننخل عليه عليها إليه إليها
  نفتت فتتي مع علبة علبتين قوطي حكة شوية رشة on with of
`);

const SIZE = 'حجم كحجم بقدر قد';

/** One-word names, and the nouns that give them another sense as the first half of a construct: ورق الزبدة. */
const HEADS = wordMap<ReadonlySet<string>>([
  ['سمك', wordSet('نفس متوسط متوسطة متساوي متساوية رقيق رقيقة حسب ذات أكثر أقل')],
  ['بيض', wordSet(`${SIZE} مضرب خفاقة`)],
  ['بيضة جوز جوزة ليمونة حمصة', wordSet(SIZE)],
  ['بندق بندقة', wordSet(`${SIZE} رائحة لون`)],
  ['زبدة', wordSet('ورق ورقة ورقتي ورقتين أوراق')],
  ['عسل كريمة زبادي كراميل', wordSet('قوام لون')],
  ['كيك كيكة', wordSet('قالب قوالب صينية')],
  ['خبز', wordSet('ورق ورقة صينية قالب وقت مدة أثناء بعد قبل عند حجر')],
]);

const FINE_THINGS = wordSet('شكل فرم فرما تقطيعا مفروم مقطع منخل ميزان قياس');
const COARSE_THINGS = wordSet('ملح فلفل سكر');
const OFF_THE_BONE = wordSet('منزوع منزوعة مخلي مخلية مسحب مسحبة من عن على مع بدون دون بلا');

const AMOUNTS = wordSet('نحو حوالي تقريبا نصف ربع واحد');
const LENGTHS = wordSet(
  'سم سنتيمتر سنتيمترين سنتيمترات سنتي سنتم ملم مم مليمتر مليمترين إنش بوصة إصبع إصبعين صباع cm mm',
);
const WEIGHTS = wordSet('كيلو كيلوغرام كيلوجرام كغ كغم كجم غ غم جم غرام جرام كوب أكواب');
/** What a thickness or a diameter is said to be of, or as great as. */
const MEASURED = wordSet(`
  عجين عجينة طبقة شريحة شرائح قطعة قرص أقراص رغيف خليط قوام قاع قاعدة عملة قلم ورقة مقلاة قالب صينية طبق دائرة
`);
const EVEN = wordSet('متساو متساوي متساوية مناسب رفيع رقيق نفسه عملة قلم ورقة قطعة');
const WANTED = wordSet('مطلوب مرغوب');

export const hasArticle = (token: Token | undefined): boolean => /^[وف]?([بك]?ال|لل)../.test(token?.key ?? '');
const isOneOf = (table: ReadonlySet<string>, token: Token | undefined): boolean =>
  token !== undefined && table.has(token.key.replace(/^ال/, ''));

/** Whether سمك is a thickness or قطر a diameter. "نقلي السمك نصف ساعة" and "سمك ربع كيلو" are fish. */
function isDimension(tokens: readonly Token[], at: number, particle: string): boolean {
  const next = tokens[at + 1];
  const hasBi = particle.endsWith('ب');
  if (hasArticle(tokens[at])) return isOneOf(WANTED, next) || (hasBi && isOneOf(EVEN, next) && hasArticle(next));
  let unit = at + 1;
  while (tokens[unit]?.kind === 'number' || isOneOf(AMOUNTS, tokens[unit]) || /^[-–/]$/.test(tokens[unit]?.key ?? ''))
    unit++;
  if (isOneOf(LENGTHS, tokens[unit])) return true;
  if (unit > at + 1) return hasBi && !isOneOf(WEIGHTS, tokens[unit]);
  return (isOneOf(MEASURED, next) && hasArticle(next)) || (hasBi && isOneOf(EVEN, next));
}

type Sense = (tokens: readonly Token[], at: number, particle: string) => boolean;

/** Other senses that take more than a construct to tell. */
const SENSES = wordMap<Sense>([
  ['سمك قطر', isDimension],
  // "Fine" describes an indefinite noun; "نضع في منخل الدقيق" is flour.
  ['دقيق', (tokens, at) => tokens[at]?.key === 'دقيق' && isBare(FINE_THINGS, tokens[at - 1])],
  [
    'جريش',
    (tokens, at, particle) =>
      particle === '' && isIn(COARSE_THINGS, tokens[at - 1]) && hasArticle(tokens[at - 1]) === hasArticle(tokens[at]),
  ],
  // "Hard". Taro is ألقاس, whose first letters only look like the article.
  ['قاس', (tokens, at) => !hasArticle(tokens[at])],
  // "Passes" or "turns bitter".
  ['تمر', (tokens, at) => tokens[at]?.key === 'تمر' && /^و?(لا|ليلا|كيلا|كي|حتي|ان)$/.test(tokens[at - 1]?.key ?? '')],
  // The bone in a cut of meat, which is not the Tunisian "eggs".
  [
    'عظم عضم عظام عضام',
    (tokens, at, particle) => (particle === 'ب' || isOneOf(OFF_THE_BONE, tokens[at - 1])) && hasMeatBefore(tokens, at),
  ],
  // The verb opens its clause; "whip the sugar and cream together" is the food.
  [
    'cream',
    (tokens, at) =>
      /^(the|style)$/.test(tokens[at + 1]?.key ?? '') ||
      (tokens[at + 1]?.key === 'together' && tokens[at - 1]?.kind !== 'word'),
  ],
  ['butter', (tokens, at) => /^(lettuce|beans)$/.test(tokens[at + 1]?.key ?? '')],
]);

const isWrapped = ({ key }: Token): boolean => /^و?ملفوفا$/.test(key);

function isBare(table: ReadonlySet<string> | undefined, token: Token | undefined): boolean {
  return !hasArticle(token) && isIn(table, token);
}

function hasMeatBefore(tokens: readonly Token[], at: number): boolean {
  return tokens.slice(0, at).some((_, from) => phrasesAt(tokens, from)[0]?.food.category === 'meat');
}

/** The spoken "white" agrees with a feminine food before it; in "نضيف للدقيق بيضا" it is eggs. */
function isWhite(tokens: readonly Token[], at: number): boolean {
  const [noun, word] = [tokens[at - 1], tokens[at]];
  if (!noun || !word || !/^(ال)?بيضا$/.test(word.key)) return false;
  return /[ها]$/.test(noun.key) && hasArticle(noun) === hasArticle(word) && phrasesAt(tokens, at - 1).length > 0;
}

/** Whether the neighbours of a one-word name give it another sense: سمك العجينة is a thickness. */
export function isFigurative(tokens: readonly Token[], at: number, { stem, particle }: Phrase): boolean {
  if (isWhite(tokens, at) || SENSES.get(stem)?.(tokens, at, particle)) return true;
  // A construct has no particle inside it and no article on its head: "ورقة بالزبدة" and "بالمضرب البيض" are food.
  return particle === '' && isBare(HEADS.get(stem), tokens[at - 1]) && tokens[at - 2]?.key !== 'كل';
}

/** Whether a lone word in running text is more likely an ordinary word than the food that it also names. */
export function isEveryday(tokens: readonly Token[], at: number, { stem, particle }: Phrase): boolean {
  const [before, token] = [tokens[at - 1], tokens[at]];
  if (!token || !(EVERYDAY.has(token.key) || EVERYDAY.has(stem) || isWrapped(token))) return false;
  if (token.key.endsWith(`${stem}ين`)) return false;
  if ((isIn(FOOD_WHEN_ADDED, token) || isIn(FOOD_WITH_ARTICLE, token)) && isIn(ADDING, before)) return false;
  if (FOOD_WITH_ARTICLE.has(stem) && before?.key === 'او') return false;
  if (!hasArticle(token)) return true;
  if (particle.endsWith('ب') && FOOD_WITH_BI.has(stem)) return false;
  // Straight after a definite noun it is an adjective: المطبخ السوداني.
  return !FOOD_WITH_ARTICLE.has(stem) || (particle === '' && hasArticle(before));
}

/** Whether the vowel marks, which matching ignores, spell another word: تمرّ is a verb. */
export function isSpeltOtherwise(written: string): boolean {
  return /تَ?مُ?ر[\u064b-\u0650]?\u0651/.test(written);
}

/**
 * Whether a name is really two foods, one of which has an allergen that the name would hide. In a true name of two
 * nouns the first has no article, as it has in "نضيف للحليب الأرز" and "نضيف إلى الجبنة بيضة".
 */
export function hidesAllergen(tokens: readonly Token[], at: number, { food, length }: Phrase): boolean {
  if (length < 2 || !hasArticle(tokens[at])) return false;
  const first = phrasesAt(tokens, at).find((phrase) => phrase.length === 1);
  const second = phrasesAt(tokens, at + 1).find((phrase) => phrase.length === length - 1);
  if (!second) return false;
  return [first, second].some((part) => part?.food.allergens?.some((tag) => !food.allergens?.includes(tag)));
}
