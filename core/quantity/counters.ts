/** Singular, dual, plural, and the form that follows 11 to 99. */
export type CountedForms = readonly [one: string, two: string, few: string, many: string];

/** The words in which pieces are counted, by the dictionary's `counter`. A recipe's `countedAs` is the singular. */
export const COUNTERS: Record<string, CountedForms> = {
  clove: ['فص', 'فصان', 'فصوص', 'فصًا'],
  bunch: ['حزمة', 'حزمتان', 'حزم', 'حزمة'],
  can: ['علبة', 'علبتان', 'علب', 'علبة'],
  glass: ['كأس', 'كأسان', 'كؤوس', 'كأسًا'],
  sprig: ['غصن', 'غصنان', 'أغصان', 'غصنًا'],
  stick: ['عود', 'عودان', 'أعواد', 'عودًا'],
  leaf: ['ورقة', 'ورقتان', 'ورقات', 'ورقة'],
  slice: ['شريحة', 'شريحتان', 'شرائح', 'شريحة'],
  loaf: ['رغيف', 'رغيفان', 'أرغفة', 'رغيفًا'],
  cube: ['مكعب', 'مكعبان', 'مكعبات', 'مكعبًا'],
  sachet: ['كيس', 'كيسان', 'أكياس', 'كيسًا'],
  head: ['رأس', 'رأسان', 'رؤوس', 'رأسًا'],
  piece: ['قطعة', 'قطعتان', 'قطع', 'قطعة'],
  sheet: ['رقاقة', 'رقاقتان', 'رقاقات', 'رقاقة'],
  disc: ['قرص', 'قرصان', 'أقراص', 'قرصًا'],
  ear: ['كوز', 'كوزان', 'أكواز', 'كوزًا'],
  pack: ['عبوة', 'عبوتان', 'عبوات', 'عبوة'],
  // Household measures, which the cook's own recipes keep as written.
  demitasse: ['فنجان', 'فنجانان', 'فناجين', 'فنجانًا'],
  bowl: ['زلافة', 'زلافتان', 'زلافات', 'زلافة'],
  handful: ['حفنة', 'حفنتان', 'حفنات', 'حفنة'],
  ladle: ['مغرفة', 'مغرفتان', 'مغارف', 'مغرفة'],
  envelope: ['ظرف', 'ظرفان', 'أظرف', 'ظرفًا'],
  packet: ['باكيت', 'باكيتان', 'باكيتات', 'باكيتًا'],
  block: ['قالب', 'قالبان', 'قوالب', 'قالبًا'],
  bundle: ['ربطة', 'ربطتان', 'ربطات', 'ربطة'],
  finger: ['إصبع', 'إصبعان', 'أصابع', 'إصبعًا'],
  pod: ['قرن', 'قرنان', 'قرون', 'قرنًا'],
  drop: ['قطرة', 'قطرتان', 'قطرات', 'قطرة'],
  spoon: ['ملعقة', 'ملعقتان', 'ملاعق', 'ملعقة'],
  bottle: ['زجاجة', 'زجاجتان', 'زجاجات', 'زجاجة'],
  jar: ['برطمان', 'برطمانان', 'برطمانات', 'برطمانًا'],
  plate: ['صحن', 'صحنان', 'صحون', 'صحنًا'],
  scoop: ['مكيال', 'مكيالان', 'مكاييل', 'مكيالًا'],
  bar: ['لوح', 'لوحان', 'ألواح', 'لوحًا'],
  roll: ['لفة', 'لفتان', 'لفات', 'لفة'],
  uqiyya: ['أوقية', 'أوقيتان', 'أوقيات', 'أوقية'],
  ratl: ['رطل', 'رطلان', 'أرطال', 'رطلًا'],
};

const MEASURES = ['glass', 'spoon', 'demitasse', 'bowl', 'ladle', 'plate', 'scoop', 'handful', 'uqiyya', 'ratl'];

/** Whether a counted word measures, as a cup does, so that a quarter of one makes sense. */
export function isHouseholdMeasure(countedAs: string | undefined): boolean {
  return MEASURES.some((counter) => COUNTERS[counter]?.[0] === countedAs);
}
