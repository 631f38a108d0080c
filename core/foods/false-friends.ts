import { readingsOf } from '../text/stems';
import { type Word, wordSet } from '../text/words';

/** Food names in some dialect that running text nearly always uses in their everyday sense. */
const EVERYDAY = wordSet(`
  حامض حامضة قارص خاثر رائب دهان مي مية ليه عوينة غرس حمر كبة سمان ريش ضلوع عظام عظم صدور مخ فوارغ دوارة قبوات
  كبيس شوربة صلصة بنة طريح ثمد لخم دراك شروخ طن تن كبابة نافع نخوة حلبة عطرية عطرة دقة فاح مسكة مسمار شيبة سنوت
  شحور أطر ملبس مصاص بيعة شجر دبا قتة طروح علت سلك خص درة نوري بقل جمار كعوب خبيز هال تكي رقي بلس كنار رطب حمام وزة
  بوك كرافت كيل كالي فاني كلس جلي حلاوة شامية بن لفت لفتة سلق زهرة خضار فقاع كما بياض مشموم هروس مسبحة حبش
  مناني ناجل قعقلة هرد كوزة تابل سكرين خمر جمر فتا فتة حب حبة حبوب بر رقاق رقائق ورق لب قلب عجين عجينة
  خليط سميك شعر لسان محمر محمرة مقلي بريك كسرة فطير قرص مرقوق ملة خمير مخمر مطبق دشيش مجروش هريس
  بني أبيض أسود أحمر أخضر أصفر ذهبي بشر قشر نقي بيضاء بيضاوي كمية ليلة ليز تاي جاي شاش برقة بدقة
  roll rolls wrap wraps skewer skewers stock sole dip spread crumble shell shells dressing topping mix batter dough
`);

interface Context {
  before?: ReadonlySet<string>;
  after?: ReadonlySet<string>;
}

const THICKNESS: Context = {
  before: wordSet('نفس بنفس متوسط متوسطة متساوي متساوية رقيق رقيقة حسب ذات'),
  after: wordSet(`
    عجين عجينة طبقة شريحة شرائح قطعة قرص أقراص رغيف خليط صلصة قوام قاع قاعدة سم سنتيمتر سنتيمترين سنتيمترات ملم مم مليمتر
    نصف ربع إصبع أصبعين عملة قلم ورقة واحد متساو متساوي متساوية مناسب مطلوب مرغوب متوسط رفيع رقيق نفسه حوالي نحو
  `),
};

/** A food's name, and the neighbours beside which it means something else. */
const CONTEXTS = new Map<string, Context>([
  ['سمك', THICKNESS],
  ['بيضه', { before: wordSet('بحجم حجم كحجم') }],
  ['بيض', { before: wordSet('بحجم حجم مضرب بمضرب خفاقة بخفاقة') }],
  ['جوز', { before: wordSet('بحجم حجم كحجم') }],
  ['جوزه', { before: wordSet('بحجم حجم كحجم') }],
  ['بندق', { before: wordSet('بحجم حجم رائحة برائحة لون بلون') }],
  ['زبده', { before: wordSet('ورق بورق ورقة بورقة') }],
  ['عسل', { before: wordSet('قوام بقوام لون بلون') }],
  ['كريمه', { before: wordSet('قوام بقوام') }],
  ['كيك', { before: wordSet('قالب صينية') }],
  ['خبز', { before: wordSet('ورق بورق ورقة صينية قالب وقت مدة أثناء بعد قبل عند حجر') }],
]);

const BY_THICKNESS = wordSet('بسمك وبسمك');
const NUMBER_NEXT = /^\s*[\d٠-٩½¼¾]/;

function holds(set: ReadonlySet<string> | undefined, word: Word | undefined): boolean {
  return word !== undefined && readingsOf(word.key).some(({ stem }) => set?.has(stem));
}

/** Whether the neighbours of a one-word name give it another sense: سمك العجينة is a thickness. */
export function isFigurative(text: string, words: readonly Word[], at: number): boolean {
  const word = words[at];
  if (!word) return false;
  const next = words[at + 1]?.joined ? words[at + 1] : undefined;
  const previous = word.joined ? words[at - 1] : undefined;
  if (BY_THICKNESS.has(word.key) && NUMBER_NEXT.test(text.slice(word.end, word.end + 4))) return true;
  return readingsOf(word.key).some(({ stem }) => {
    const context = CONTEXTS.get(stem);
    return holds(context?.before, previous) || (!next?.key.startsWith('و') && holds(context?.after, next));
  });
}

/** Whether a lone word in running text is more likely an ordinary word than the food that it also names. */
export function isEveryday(word: Word, stem: string): boolean {
  return EVERYDAY.has(word.key) || EVERYDAY.has(stem);
}
