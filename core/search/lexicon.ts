import { FOODS, type Food } from '../foods/dictionary';
import type { Allergen } from '../recipe/vocabulary';
import type { Diet } from './left-out';
import type { Shelf } from './shelves';
import { termOf, termsOf } from './terms';
import { oneTypoFrom, vocabularyOf, type Vocabulary } from './vocabulary';

function byWord<Key extends string>(table: Partial<Record<Key, string>>): Map<string, Key> {
  const rows = Object.entries(table) as [Key, string][];
  return new Map(
    rows.flatMap(([key, phrases]) => phrases.split('،').map((phrase) => [termsOf(phrase).join(' '), key] as const)),
  );
}

/** Beside other words these only lift a dish: كبسة سريعة still asks for كبسة. */
export const WISH_WORDS = byWord<Shelf>({
  beginner: 'سهل،سهلة،ساهل،ساهلة،طلبة،طلاب،بسيط،بسيطة،مبتدئين،easy،simple',
  quick: 'سريع،سريعة،quick،fast',
  light: 'خفيف،خفيفة،صحي،صحية،دايت،رجيم،ريجيم،light،healthy',
  sweet: 'حلو،حلوة',
  salad: 'باردة',
  soup: 'شتوي،شتوية،شتاء،شتا',
  arab: 'عربي،عربية،شرقي،شرقية',
  classic: 'بيتي،بيتية،منزلي،منزلية،تقليدي،تقليدية،أصلي،أصلية،مشهور،مشهورة،شعبي،شعبية،homemade،classic',
  ramadan: 'رمضان،لرمضان،رمضاني،رمضانية،غبقة،ramadan',
  eid: 'عيد،أعياد،eid',
  kids: 'أطفال،لأطفال،عيال،أولاد،صغار،دراري،مدرسة،مدارس،لانش،kids،lunchbox',
  guests: 'عزومة،عزومات،عزيمة،عزائم،عزايم،ضيوف،ضياف،عراضة،وليمة،ولائم،guests',
});

const BROAD_WORDS = byWord<Shelf>({
  breakfast: 'فطور،فطار،إفطار،ريوق،ريوك،صبوح،قراع،ترويقة،سحور،breakfast',
  main: 'غداء،غدا،غدة،غذاء،غدوة،رئيسي،رئيسية،lunch',
  supper: 'عشاء،عشا،عشة،حواضر،نواشف،dinner،supper',
  soup: 'شوربات',
  salad: 'سلطات',
  starter: 'مقبلات،مازة،مزة،سناك،سناكات،تسالي،عصرونية،لمجة،مملحات،snack،appetizer',
  bread: 'مخبوزات',
  seafood: 'بحري،بحرية،بحريات،seafood',
  sweet: 'حلويات،تحلية،فوالة،قرقيعان،ديسير،dessert',
  drink: 'مشروبات',
  sauce: 'صوصات،صلصات،تغميسات',
});

const KIND_WORDS = byWord<Shelf>({
  yemeni: 'يمني،يمنية،yemeni',
  saudi: 'سعودي،سعودية،خليجي،خليجية،saudi،gulf',
  egyptian: 'مصري،مصرية،egyptian',
  levantine: 'شامي،شامية،سوري،سورية،لبناني،لبنانية،فلسطيني،فلسطينية،أردني،أردنية،lebanese،syrian',
  moroccan: 'مغربي،مغربية،moroccan',
  italian: 'إيطالي،إيطالية،italian',
  indian: 'هندي،هندية،indian',
  asian: 'آسيوي،آسيوية،asian',
  soup: 'شوربة،حساء،soup',
  salad: 'سلطة،salad',
  bread: 'معجنات',
  sweet: 'حلى،حلوى',
  drink: 'مشروب،drink',
  oven: 'فرن،فران،كوشة،oven،bake،baked',
});

/** Words that name a whole shelf of the catalogue. */
export const SHELF_WORDS = new Map([...WISH_WORDS, ...BROAD_WORDS, ...KIND_WORDS]);

/** Whether a word names no dish, so that it says little in a title: الخليع السريع takes 13 hours. */
export function isBroad(term: string): boolean {
  return WISH_WORDS.has(term) || BROAD_WORDS.has(term);
}

export const DIET_WORDS = byWord<Diet>({
  coeliac: 'سيلياك،سلياك،سيلياكي،داء زلاقي،داء بطني،coeliac،celiac',
  vegetarian: 'نباتي،نباتية،نباتيين،خضري،vegetarian،meatless',
  // The last follows بدون: بدون منتجات حيوانية.
  vegan:
    'صيامي،قاطع،نباتي صرف،نباتية صرفة،فيجن،فيغن،فيقن،فيجان،فيغان،vegan،végétalien،végétalienne،plant based،حيوانية',
});

export const ALLERGEN_WORDS = byWord<Allergen>({
  gluten: 'غلوتين،جلوتين،قلوتين،كلوتين،غلوتان،قمح،gluten،wheat',
  nuts: 'مكسرات،nuts،fruits à coque',
  peanuts: 'فول سوداني،سوداني،كاوكاو،peanuts',
  dairy: 'حليب،ألبان،لبن،لاكتوز،ديري،dairy،milk،lait،lactose',
  eggs: 'بيض،بيضة،بيظ،ايج،eggs،oeufs',
  fish: 'سمك،أسماك،حوت،fish',
  shellfish: 'قشريات،محار،shellfish',
  sesame: 'سمسم،جنجلان،sesame',
  soy: 'صويا،soy،soya',
});

/** Dialect words for kinds of dish and ways of cooking. Words for foods come from the dictionary. */
const SYNONYM_GROUPS = [
  'شوربة حساء شربة شوربا soup',
  'سلطة شلاضة شلاطة زلاطة سلاطة salad',
  'كيك كعكة قاتو قاطو كاطو جاتوه cake gateau',
  'بسكويت بسكوت كوكيز',
  'محشي محاشي محشو محشية محشوة معمر',
  'مشوي مشوية مشاوي مشويات شوي grilled',
  'مقلي مقلية fried',
  'شطيرة ساندويتش سندويش ساندويش سندوتش ساندوتش كاسكروط sandwich',
  'فطيرة فطائر فطاير',
  'يخنة إيدام صالونة',
  'طاجن طاجين tagine tajine tajin',
  'سمبوسة سمبوسك سنبوسة ساموسا',
  'برغر برجر برقر همبرغر همبرجر',
  'سباغيتي سباجيتي اسباجتي سباقيتي',
  'مخلل مخللات طرشي كبيس مونة',
  'صوص صلصة sauce',
  'ساخن ساخنة',
  'صينية صواني',
  'مرق مرقة مرك مركة',
  'كسكس كسكسي بربوشة',
].map((group) => group.split(' ').map(termOf));

export interface FoodLexicon {
  /** Every dictionary name as its terms, joined by spaces. */
  byName: Map<string, Food>;
  /** The names of one word, which prefixes and typos are tried against. */
  words: Vocabulary;
}

let lexicon: FoodLexicon | undefined;

export function foodLexicon(): FoodLexicon {
  if (!lexicon) {
    const byName = new Map<string, Food>();
    for (const food of FOODS) for (const name of food.names ?? []) byName.set(termsOf(name).join(' '), food);
    for (const food of FOODS) byName.set(termsOf(food.name).join(' '), food);
    lexicon = { byName, words: vocabularyOf([...byName.keys()].filter((name) => !name.includes(' '))) };
  }
  return lexicon;
}

/** Other single words for the same thing. */
export function synonymsOf(term: string, food: Food | undefined): string[] {
  const names = food ? [food.name, ...(food.names ?? [])].filter((name) => !name.includes(' ')).map(termOf) : [];
  return [...names, ...(SYNONYM_GROUPS.find((group) => group.includes(term)) ?? [])].filter((other) => other !== term);
}

const ALLERGEN_VOCABULARY = vocabularyOf(ALLERGEN_WORDS.keys());

/** A long word that is no food may be one slip from an allergen's name: جلوتن. */
export function allergenNamed(phrase: string): Allergen | undefined {
  const canGuess = phrase.length >= 5 && !foodLexicon().byName.has(phrase);
  return (
    ALLERGEN_WORDS.get(phrase) ?? ALLERGEN_WORDS.get((canGuess && oneTypoFrom(ALLERGEN_VOCABULARY, phrase)[0]) || '')
  );
}
