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
  حلزونا كرات ردة ملوح ملوي مردود بوري زبد قشري عتر مايه كريما
  roll rolls wrap wraps skewer skewers sole dip spread crumble shell shells dressing topping mix batter dough toast
`);

interface Context {
  before?: ReadonlySet<string>;
  after?: ReadonlySet<string>;
}

const SIZE = 'حجم كحجم قدر قد';

/** One-word names, and the neighbours beside which they mean something else. */
const CONTEXTS = wordMap<Context>([
  [
    'سمك',
    {
      before: wordSet('نفس متوسط متوسطة متساوي متساوية رقيق رقيقة حسب ذات أكثر أقل'),
      after: wordSet(`
        عجين عجينة طبقة شريحة قطعة قرص أقراص رغيف خليط قوام قاع قاعدة سم سنتيمتر سنتيمترين سنتيمترات سنتي ملم مم مليمتر
        نصف ربع إصبع إصبعين عملة قلم ورقة متساو متساوي متساوية مناسب مطلوب مرغوب رفيع رقيق نفسه نحو
      `),
    },
  ],
  ['بيض', { before: wordSet(`${SIZE} مضرب خفاقة`) }],
  ['بيضة جوز جوزة ليمونة حمصة', { before: wordSet(SIZE) }],
  ['بندق بندقة', { before: wordSet(`${SIZE} رائحة لون`) }],
  ['زبدة', { before: wordSet('ورق ورقة ورقتي ورقتين أوراق') }],
  ['عسل كريمة زبادي كراميل', { before: wordSet('قوام لون') }],
  ['كيك كيكة', { before: wordSet('قالب قوالب صينية') }],
  ['خبز', { before: wordSet('ورق ورقة صينية قالب وقت مدة أثناء بعد قبل عند حجر') }],
  ['دقيق', { before: wordSet('شكل فرم فرما تقطيعا مفروم مقطع منخل ميزان قياس') }],
  ['جريش', { before: wordSet('ملح فلفل سكر') }],
  ['cream', { after: wordSet('the together style') }],
  ['butter', { after: wordSet('lettuce beans') }],
]);

const BY_THICKNESS = wordSet('بسمك وبسمك');

/** Whether the neighbours of a one-word name give it another sense: سمك العجينة is a thickness. */
export function isFigurative(tokens: readonly Token[], at: number, { stem }: Phrase): boolean {
  const next = tokens[at + 1];
  if (BY_THICKNESS.has(tokens[at]?.key ?? '') && (next?.kind === 'number' || next?.key === 'حوالي')) return true;
  // After a noun, بيضا is the spoken "white" and not "eggs".
  if (/^(ال)?بيضا$/.test(tokens[at]?.key ?? '') && at > 0 && phrasesAt(tokens, at - 1).length > 0) return true;
  const context = CONTEXTS.get(stem);
  // A word with و in front starts something new, so its neighbour says nothing of it.
  const isListed = (token: Token | undefined): boolean => token?.key.startsWith('و') === true;
  return (
    (!isListed(tokens[at]) && isIn(context?.before, tokens[at - 1])) ||
    (next !== undefined && context?.after?.has(next.key.replace(/^ال/, '')) === true)
  );
}

/** Whether a lone word in running text is more likely an ordinary word than the food that it also names. */
export function isEveryday(token: Token, { stem }: Phrase): boolean {
  return EVERYDAY.has(token.key) || EVERYDAY.has(stem);
}
