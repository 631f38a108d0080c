import { NUMBER, numberOf, plain, WORD_END, WORD_START } from './wording';

/** In minutes. The two differ for a range such as "8 إلى 10 دقائق". */
export interface StatedTime {
  least: number;
  most: number;
}

const DAY = 24 * 60;
const SPANS = [
  { minutes: 1 / 60, one: 'ثانيه', two: 'ثانيتين', few: 'ثوان|ثواني' },
  { minutes: 1, one: 'دقيقه', two: 'دقيقتين|دقيقتان', few: 'دقائق' },
  { minutes: 60, one: 'ساعه', two: 'ساعتين|ساعتان', few: 'ساعات' },
  { minutes: DAY, one: 'يوما|يوم', two: 'يومين', few: 'ايام' },
  { minutes: 7 * DAY, one: 'اسبوعا|اسبوع', two: 'اسبوعين', few: 'اسابيع' },
];
const FRACTIONS: Record<string, number> = { نصف: 1 / 2, ثلث: 1 / 3, ربع: 1 / 4 };

const SPAN_WORDS = new Map(
  SPANS.flatMap(({ minutes, one, two, few }) =>
    [few, one, two].flatMap((words, count) => words.split('|').map((word) => [word, { minutes, count }] as const)),
  ),
);

const FRACTION = Object.keys(FRACTIONS).join('|');
const TO = ' ?(?:-|–|الي|او) ?';
const TIME = new RegExp(
  `${WORD_START}[ول]?(?:(?:(?<from>${NUMBER})${TO})?(?<count>${NUMBER}) ?|(?<part>${FRACTION}) )?` +
    `(?<span>${[...SPAN_WORDS.keys()].join('|')})${WORD_END}` +
    `(?: و(?:ال)?(?<plus>${FRACTION})ا?${WORD_END}| و ?(?<extra>\\d+) (?:دقيقه|دقائق))?`,
  'g',
);
const ONLY_TO = new RegExp(`^${TO}$`);

/** Before a time, these make it an interval, a moment or a shelf life, and not how long the step takes. */
const NOT_A_DURATION = new RegExp(
  `${WORD_START}(?:[وف]?(?:كل|اخر|اول|خلال|قبل|منذ) |[وف]?(?:[نيت]حفظ|[يت]بقي|[يت]صلح|[نيت]خزن|[يت]ستهلك)[^.،؛]*(?:حتي|الي) )$`,
);
const KEEPING = /حفظ|[يت]بقي|[يت]صلح|خزن|ستهلك/;
/** Alone, دقيقة also means "fine", ثانية "again", and يوم is any day. */
const NEEDS_A_COUNT = /^(ثانيه|يوم)$/;
const FINE = /(شرائح|قطع|مكعبات|خيوط|حلقات|اعواد|عيدان|شرائط|فقاعات|ثقوب|حبيبات|طبقه|مصفاه|رغوه|خطوط|شقوق)ا? (\S+ و)?$/;

/** The durations that a step's text gives. */
export function statedTimes(text: string): StatedTime[] {
  const words = plain(text);
  const times: StatedTime[] = [];
  let previousEnd = 0;
  for (const match of words.matchAll(TIME)) {
    const { from, count, part = '', span = '', plus = '', extra = 0 } = match.groups ?? {};
    const unit = SPAN_WORDS.get(span);
    const before = words.slice(0, match.index);
    const units = count ? numberOf(count) : (FRACTIONS[part] ?? unit?.count);
    if (!unit || !units || NOT_A_DURATION.test(before)) continue;
    if (!count && (NEEDS_A_COUNT.test(span) || (span === 'دقيقه' && FINE.test(before)))) continue;
    if (unit.minutes >= DAY && KEEPING.test(before)) continue;

    const most = (units + (FRACTIONS[plus] ?? 0)) * unit.minutes + Number(extra);
    const previous = times.at(-1);
    if (previous && ONLY_TO.test(before.slice(previousEnd))) previous.most = most;
    else times.push({ least: from ? numberOf(from) * unit.minutes : most, most });
    previousEnd = match.index + match[0].length;
  }
  return times;
}
