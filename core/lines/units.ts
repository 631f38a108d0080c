import { COUNTERS } from '../quantity/counters';
import type { Unit } from '../recipe/vocabulary';
import { keysOf, wordMap, wordSet } from '../text/tokens';

export interface UnitWord {
  unit: Unit;
  /** How many of `unit` one of these is. */
  factor: number;
  /** A key of COUNTERS. */
  counter?: string;
  /** What the word counts by itself: 1 for كوب, 2 for كوبين, and nothing for أكواب or غ. */
  implies?: 1 | 2;
}

interface Row extends Partial<Omit<UnitWord, 'implies'>> {
  one?: string;
  two?: string;
  many?: string;
}

/** A row without a unit counts pieces. Rows with a counter also take its forms from COUNTERS. */
const ROWS: Row[] = [
  {
    unit: 'g',
    many: 'غ غم غر غرام غرامات غراما ج جم جر جرام جرامات جراما كرام قرام g gr gm gms grs gram grams gramme grammes',
  },
  {
    unit: 'kg',
    one: 'كيلو كيلوغرام كيلوجرام كيلوا كلو kilo',
    two: 'كيلوين كيلوان كيلوغرامين كيلوجرامين',
    many: 'كغ كغم كلغ كجم كج كلج كيلوات كيلوغرامات كيلوجرامات kg kgs kilos kilogram kilograms',
  },
  {
    unit: 'ml',
    many: 'مل ملل ملي مللي ميلي مليلتر ملليلتر ميليلتر مللتر ملليتر مليليتر ملم ml mls milliliter milliliters millilitre millilitres',
  },
  { unit: 'ml', factor: 10, many: 'سل سنتلتر سنتيلتر cl' },
  { unit: 'ml', factor: 100, many: 'دسل ديسيلتر dl' },
  {
    unit: 'l',
    one: 'لتر ليتر لترا لطر يطرو ليطرو liter litre',
    two: 'لترين لتران ليترين',
    many: 'ل لترات ليترات l lt ltr liters litres',
  },
  { unit: 'g', factor: 28.35, many: 'أونصة أونصات أونس أونز oz ounce ounces' },
  { unit: 'g', factor: 453.6, one: 'باوند pound', many: 'lb lbs pounds' },
  { unit: 'ml', factor: 473, one: 'pint', many: 'pints pt' },
  { unit: 'ml', factor: 946, one: 'quart', many: 'quarts qt' },
  { unit: 'tsp', one: 'teaspoon teaspoonful tsp', many: 'teaspoons tsps ts tspn مص cac' },
  { unit: 'tbsp', one: 'tablespoon tablespoonful tbsp', many: 'tablespoons tbsps tbs tbl tblsp tbls tb مك cas cs' },
  {
    unit: 'pinch',
    one: 'رشة قرصة قبصة قبيصة قريصة رشيشة نتفة ذرة بشة لمسة pinch dash sprinkle pincee',
    two: 'رشتين رشتان قرصتين قبصتين',
    many: 'رشات قبصات pinches dashes',
  },
  {
    one: 'حبة حباية ثمرة وحدة كعبة',
    two: 'حبتين حبتان حبتا حبتي حبايتين ثمرتين ثمرتان',
    many: 'حبات حب ثمرات ثمار وحدات كعبات pc pcs nos',
  },
  { factor: 12, one: 'درزن دزينة دستة dozen' },
  {
    counter: 'spoon',
    one: 'معلقة ملعقه مغيرفة مغرف معيلقة معلكة ملعكة كاشيك كشيك خاشوقة خاشوكة خاشوق قفشة كفشة spoon spoonful cuillere',
    two: 'معلقتين معلقتان ملعقتا ملعقتي معلقتي خاشوقتين خاشوكتين كاشيكين قفشتين مغرفين',
    many: 'م معالق معالك معيلقات ملعقات معلقات خواشيق خواشيك كواشيك كاشيكات قفشات قفاش spoons spoonfuls cuilleres',
  },
  {
    counter: 'clove',
    one: 'سن سنة ضرس clove gousse',
    two: 'سنين سنان فصي فصا ضرسين',
    many: 'أسنان سنات ضروسات ضرسات أضراس سنون سنينات ضروس ضراس فصات cloves gousses',
  },
  {
    counter: 'bunch',
    one: 'باقة ضمة جرزة شدة صرة قبطة ربيعة مشيطة قتة مشموم bunch botte',
    two: 'باقتين ضمتين جرزتين شدتين قبطتين قتتين',
    many: 'باقات حزمات ضمات ضمم جرز شدات قبطات bunches',
  },
  {
    counter: 'can',
    one: 'قوطية قوطي حكة حك تنكة can tin boite',
    two: 'علبتي علبتا قوطيين قوطيتين حكتين',
    many: 'حكك حكات علبات قواطي cans tins',
  },
  {
    counter: 'glass',
    one: 'كاسة كلاص مج ماغ قلاص قلص جلاص glass verre',
    two: 'كاستين كاستان كلاصين قلاصين قلصين',
    many: 'كاسات كئوس كوؤس كلاصات قلاصات قلصات أقلاص glasses verres',
  },
  {
    counter: 'sprig',
    one: 'عرق عرش عريش عرف فرع ساق ضلع sprig',
    two: 'عرقين عرشين عرفين فرعين ساقين',
    many: 'عروش أعراش عروق فروع أفرع سيقان sprigs',
  },
  { counter: 'stick', one: 'stick stalk', many: 'عيدان sticks stalks ribs' },
  { counter: 'leaf', one: 'leaf', many: 'ورق أوراق وريقات leaves' },
  { counter: 'slice', one: 'شرحة حز slice tranche', many: 'شرحات slices rashers' },
  { counter: 'loaf', one: 'loaf', many: 'loaves' },
  { counter: 'cube', one: 'cube', many: 'cubes' },
  { counter: 'sachet', one: 'ساشي صاشي كيسة خنشة خنيشة sachet bag', two: 'كيستين', many: 'ساشيات sachets bags' },
  { counter: 'head', one: 'head bulb', many: 'روس heads bulbs' },
  { counter: 'piece', one: 'طرف حتة شقفة وصلة piece knob', two: 'حتتين شقفتين', many: 'حتت أطراف pieces' },
  { counter: 'sheet', one: 'sheet', many: 'sheets' },
  { counter: 'disc' },
  { counter: 'ear', one: 'ear', many: 'كيزان ears' },
  {
    counter: 'pack',
    one: 'كرتون كرتونة pack package container tub box carton pot',
    many: 'pkg packs packages containers tubs boxes cartons pots',
  },
  {
    counter: 'demitasse',
    one: 'فنجانة فنجال استكانة استكان بيالة',
    two: 'فنجالين استكانتين بيالتين',
    many: 'فناجيل استكانات',
  },
  { counter: 'bowl', one: 'طاسة كورة سلطانية صحفة bowl bol', two: 'طاستين', many: 'زلايف زلائف bowls' },
  { counter: 'handful', one: 'قبضة كمشة كبشة حفنه handful poignee', two: 'قبضتين كمشتين', many: 'handfuls' },
  { counter: 'ladle', one: 'كفكير ladle', many: 'ladles' },
  { counter: 'envelope', one: 'مغلف envelope', two: 'مغلفين', many: 'ظروف مغلفات envelopes' },
  {
    counter: 'packet',
    one: 'باكو بكيت باكت باكية بكت packet paquet',
    two: 'بكيتين باكتين',
    many: 'بواكي باكوات بكيتات packets',
  },
  { counter: 'block', one: 'block', many: 'blocks' },
  { counter: 'bundle', many: 'ربط' },
  { counter: 'finger', one: 'صباع', many: 'صوابع' },
  { counter: 'pod', many: 'pods' },
  { counter: 'drop', one: 'نقطة drop', two: 'نقطتين نقطتان', many: 'نقط نقاط drops' },
  { counter: 'bottle', one: 'قنينة قارورة غرشة قزازة bottle', many: 'bottles' },
  { counter: 'jar', one: 'مرطبان jar', many: 'jars' },
  { counter: 'plate', one: 'طبق' },
  { counter: 'scoop', one: 'كيلة عبار سكوب بولة scoop', two: 'كيلتين', many: 'كيلات عبارات بولات scoops' },
  { counter: 'bar', one: 'bar', many: 'bars' },
  { counter: 'roll', one: 'رول' },
  { counter: 'uqiyya', one: 'وقية', two: 'وقيتين', many: 'أواق أواقي وقيات' },
  { counter: 'ratl' },
  // Last, so that its كيسان wins over the dual of كيس.
  {
    unit: 'cup',
    one: 'كوب كوبا كوباية كباية كوبية كبايا cup',
    two: 'كوبان كوبين كوبايتين كبايتين كوبيتين',
    many: 'أكواب كوبايات كبايات كبابي كوبات كاب كب كيسان cups c',
  },
];

function entriesOf({ unit = 'piece', factor = 1, counter, one = '', two = '', many = '' }: Row): [string, UnitWord][] {
  const [singular = '', dual = '', plural = '', accusative = ''] = (counter && COUNTERS[counter]) || [];
  const row = (words: string, implies?: 1 | 2): [string, UnitWord][] =>
    keysOf(words).map((key) => [key, { unit, factor, counter, implies }]);
  return [
    ...row(`${plural} ${many}`),
    ...row(`${dual} ${dual.replace(/ان$/, 'ين')} ${two}`, 2),
    ...row(`${singular} ${accusative} ${one}`, 1),
  ];
}

export const UNIT_WORDS: ReadonlyMap<string, UnitWord> = new Map(ROWS.flatMap(entriesOf));

/** Spellings that depend on case, punctuation or the article, which look-up ignores. */
export const SHORTHANDS: readonly (readonly [RegExp, string])[] = [
  [/(^| )(د?)الما(?= |$)/, '$1$2الماء'],
  [/(كيسان|كاس|كأس|لتر|كوب|واب) ما(?=$| (داف|بارد|سخ|مغل))/, '$1 ماء'],
  [/^ك و ?(نص|نصف|ربع) /, '1 و$1 ك '],
  // The Moroccan رابعة is a quarter, and with no unit a quarter of a kilo or of a litre.
  [/^رابع[ةه] (?=(د |ديال )?(كيلو|كلغ|لتر|ليتر|ي?طرو|ليطرو|كاس|كأس))(د |ديال )?/, 'ربع '],
  [/^رابع[ةه] (?=(د |ديال |من )?(د?ال|دل)?(حليب|لبن|زيت|ماء)( |$))/, 'ربع لتر '],
  [/^رابع[ةه] /, 'ربع كيلو '],
  [/(كيلو|لتر) (و ?|[إا]لا )رابع[ةه](?= )/, '$1 $2ربع'],
  [/^\.(?=\d)/, '0.'],
  [/^(ر[أا]س|طرف) (ال)?(ملعق|معلق)[ةه]/, 'رشة'],
  [/^((?:\d+ )?)زهر[ةه] (?=قرنبيط|بروكلي)/, '$1رأس '],
  [/^ك (?=[ء-ي])/, '1 ك '],
  [/([\d¼-¾]) ?T\.? (?=[a-zA-Z])/, '$1 tbsp '],
  [/([\d¼-¾]) ?t\.? (?=[a-zA-Z])/, '$1 tsp '],
  [/\bc\.? ?[àa]\.? ?s(oupe)?\b\.?/i, 'tbsp'],
  [/\bc\.? ?[àa]\.? ?c(af[ée])?\.?(?= )/i, 'tsp'],
];

export const SPOON_SIZES = wordMap<Unit>([
  ['ك ط كبيرة كبير كبار كبيرتان كبيرتين كبيرات كبيرا كبرى طعام أكل شوربة مائدة سفرة large big table soupe', 'tbsp'],
  [
    'ص ش صغيرة صغير صغار صغيرتان صغيرتين صغيرات صغيرا صغرى زغيرة صغننة صغيرونة صغيورة شاي جاي شاهي قهوة كوب small tea cafe',
    'tsp',
  ],
]);

/** In the Maghreb a مغرفة is a spoon, and is then nearly always given one of these sizes. */
export const LADLE_SIZES = /^(كبير|صغير|كبار|صغار|قهوه|اكل)/;

/** The second word of a unit written in two: كيلو غرام. */
export const UNIT_TAILS: Partial<Record<Unit, ReadonlySet<string>>> = {
  kg: wordSet('غرام جرام غم جم غ'),
  ml: wordSet('لتر ليتر'),
};

/** Words that may stand between a number and its unit, or between the unit and the food. */
export const MEASURE_SIZES = wordSet(`
  كبير كبيرة كبار كبيرتان كبيرتين كبيرين صغير صغيرة صغار صغيرتان صغيرتين صغيرين متوسط متوسطة وسط ممسوحة مملوءة ممتلئة مليانة
  large small medium big heaped heaping level scant generous rounded good full whole fl fluid us metric thin thick
`);

/** Words that add nothing to a measure when they come before it or after it. */
export const MEASURE_LEADS = wordSet(
  'عدد x × * مقدار كمية حوالي حوالى نحو تقريبا من about approx approximately around ~',
);
export const MEASURE_LINKS = wordSet('من ديال دال د تاع نتاع متاع of de d x × a an عدد');
