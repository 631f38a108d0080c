import { isIn } from '../text/stems';
import { tokenize, wordSet, type Token } from '../text/tokens';
import { isVerb } from './verbs';

export type Section = 'ingredients' | 'steps' | 'notes';

export interface Heading {
  section: Section;
  /** What it goes on to name: the "العجينة" of "مكونات العجينة", or the dish. */
  subject: string;
  /** What follows its colon on the same line. */
  rest: string;
}

const INGREDIENTS = wordSet(
  'مكونات مقادير مقدير مواد مستحقات عناصر لوازم احتياجات مستلزمات أغراض ingredient ingredients',
);
const STEPS = wordSet(`
  طريقة خطوات مراحل كيفية تعليمات إرشادات توجيهات instruction instructions direction directions method steps preparation procedure
  طريقتها طريقته طريقتي
`);
/** Headings only when they stand alone or finish another: طريقة التحضير. */
const DOING = wordSet('تحضير إعداد عمل طبخ طهي صنع تجهيز تنفيذ');
const NOTES = wordSet(`
  ملاحظة ملاحظات ملحوظة ملحوظات نصيحة نصائح تنبيه أسرار فوائد أدوات معدات سعرات قيمة معلومات تعليقات
  note notes tip tips nutrition equipment storage
`);
const FILLERS = wordSet(
  'مطلوبة لازمة أساسية رئيسية هي كالتالي تالية وصفة طبق بالتفصيل مستعملة مستخدمة هامة مهمة list recipe the for',
);
const NEEDS = wordSet(
  'نحتاج تحتاج تحتاجين هنحتاج سنحتاج ستحتاجين حنحتاج بنحتاج يلزمنا محتاجين تحتاجي تحتاجو هتحتاجي هتحتاج بتحتاجي نحتاجو كنحتاجو غنحتاجو نحتاجه بدنا خاصنا يلزمك نستحقو need',
);
const LEAD_INS = wordSet(
  'إليك إليكم إليكي هذه هذي هاي أما الآن ثم عن أولا ثانيا نجي نيجي نأتي ننتقل نمر نبدأ إلى في البداية شو شن اش وش the main',
);
/** With a verb after them, these ask how it is made: كيفاش نحضروه، هنعمل ايه. */
const HOW = wordSet('كيف كيفاش ازاي شلون ايه');
const MAKING = /^[بهحك]?[نت](عمل|حضر|سوي|سو|طبخ|طيب|دير|صاوب)/;
const LINKS = wordSet('و how what to do make');
const MAX_HEADING_WORDS = 10;

function asksHow(words: readonly Token[]): boolean {
  return words.length <= 3 && words.some((word) => isIn(HOW, word)) && words.some(({ key }) => MAKING.test(key));
}

function sectionOf(words: readonly Token[], hasColon: boolean): Section | undefined {
  const [first, second] = words;
  // "المقادير والطريقة" heads a list that starts with the ingredients.
  if (isIn(INGREDIENTS, first))
    return /مواد$|عناصر$/.test(first?.key ?? '') && words.length > 2 ? undefined : 'ingredients';
  if (isIn(STEPS, first) && !first?.key.startsWith('ب')) return 'steps';
  if (isIn(DOING, first) && words.every((word) => isIn(DOING, word))) return 'steps';
  if ((first?.key === 'how' || first?.key === 'what') && second?.key === 'to') return 'steps';
  if (asksHow(words)) return 'steps';
  if (isIn(NOTES, first) && (hasColon || words.length <= 4)) return 'notes';
  const isLeadIn = words.length <= 4 || hasColon;
  if (words.length === 2 && isIn(NEEDS, first) && second?.key === 'الي') return 'ingredients';
  if (isLeadIn && (isIn(NEEDS, words[words.length - 1]) || (hasColon && words.some((word) => isIn(NEEDS, word)))))
    return 'ingredients';
  return undefined;
}

export function headingIn(line: string): Heading | undefined {
  const colon = line.indexOf(':');
  const head = colon < 0 ? line : line.slice(0, colon);
  const all = tokenize(head).filter(({ kind }) => kind !== 'mark');
  const words = all.slice(
    Math.max(
      0,
      all.findIndex((word) => !isIn(LEAD_INS, word) && word.key !== 'الان' && word.key !== 'والان'),
    ),
  );
  const section = words.length <= MAX_HEADING_WORDS ? sectionOf(words, colon >= 0) : undefined;
  if (!section) return undefined;

  const isOwnWord = (word: Token): boolean =>
    [INGREDIENTS, STEPS, DOING, FILLERS].some((table) => isIn(table, word)) || LINKS.has(word.key);
  const named =
    asksHow(words) || words.some((word) => isIn(NEEDS, word)) ? undefined : words.find((word) => !isOwnWord(word));
  // "المكونات السائلة تخفق وحدها" is a step.
  if (
    named &&
    colon < 0 &&
    words.some((word) => !isOwnWord(word) && word.key > 'z' && /^[وبه]?[نتي]/.test(word.key) && isVerb(word))
  )
    return undefined;
  const subject = named ? head.slice(named.start).replace(/[ .؟?!)\]-]{1,8}$/, '') : '';
  return { section, subject, rest: colon < 0 ? '' : line.slice(colon + 1).replace(/^[ :-]+/, '') };
}

const INLINE_HEADING =
  /([^\s]) ((?:و?ال)?(?:مكونات|مقادير)|و?الطريق[ةه]|طريق[ةه] ال(?:تحضير|عمل|إعداد|اعداد)|Ingredients|Instructions|Directions|Method) ?:/g;

/** A caption pasted as one line gets a line for each heading in it. */
export function breakAtHeadings(line: string): string[] {
  const colon = line.indexOf(':');
  const from = colon >= 0 && headingIn(line.slice(0, colon + 1)) ? colon : 0;
  return (line.slice(0, from) + line.slice(from).replace(INLINE_HEADING, '$1\n$2:')).split('\n');
}
