import type { ImportedRecipe } from '../own/imported';
import { MAX_PEOPLE, type Cuisine, type Level } from '../recipe/vocabulary';
import { findDurations } from '../text/durations';
import { quantityAt, rangeAt } from '../text/numbers';
import { isIn, lookUp } from '../text/stems';
import { tokenize, wordMap, wordSet, type Token } from '../text/tokens';

/** What a recipe says of itself beside its ingredients and steps. */
export type Facts = Partial<
  Pick<ImportedRecipe, 'baseServings' | 'cuisine' | 'difficulty' | 'prepMinutes' | 'cookMinutes'>
> & {
  totalMinutes?: number;
};

const CUISINE_WORDS = wordMap<Cuisine>([
  ['yemeni yemen يمني يمنية يمن عدني حضرمي', 'yemeni'],
  ['saudi سعودي سعودية حجازي نجدي', 'saudi'],
  ['egyptian egypt مصري مصرية مصر', 'egyptian'],
  [
    'levantine lebanese syrian palestinian jordanian شامي شامية سوري سورية لبناني لبنانية فلسطيني فلسطينية أردني أردنية',
    'levantine',
  ],
  ['moroccan morocco مغربي مغربية مغرب', 'moroccan'],
  ['italian إيطالي إيطالية', 'italian'],
  ['indian هندي هندية', 'indian'],
  [
    'asian chinese japanese korean thai vietnamese آسيوي آسيوية صيني صينية ياباني يابانية كوري كورية تايلندي تايلاندي',
    'asian',
  ],
]);

const LEVEL_WORDS = wordMap<Level>([
  ['beginner easy سهل سهلة مبتدئ مبتدئين بسيط بسيطة', 'beginner'],
  ['intermediate medium moderate متوسط متوسطة', 'intermediate'],
  ['advanced hard difficult صعب صعبة متقدم محترف', 'advanced'],
]);

const PEOPLE = wordSet('أشخاص شخص شخصا أفراد فرد فردا أنفار نفر نفرات ناس حصص حصة وجبات serving people person portion');
const TWO_PEOPLE = wordSet('شخصين شخصان فردين حصتين نفرين');
const MAGHREBI_OF = wordSet('د ديال');
const SERVES = wordSet('تكفي يكفي كتكفي كيكفي serves serve yield makes');
const TIME_KINDS = wordMap<'prepMinutes' | 'cookMinutes' | 'totalMinutes'>([
  ['تحضير إعداد تجهيز prep preparation', 'prepMinutes'],
  ['طبخ طهي طهو خبز تسوية cook cooking bake baking', 'cookMinutes'],
  ['كلي إجمالي كامل مستغرق total ready', 'totalMinutes'],
]);
const TIME_LABELS = wordSet('وقت مدة زمن time');
const CUISINE_LABELS = wordSet('مطبخ cuisine');
const LEVEL_LABELS = wordSet('صعوبة مستوى difficulty level');
/** Words with which a line of facts may open. A step never does. */
const OPENERS = wordSet('عدد كمية مقادير هذه وصفة درجة نوع for number');
const MAX_FACT_TOKENS = 40;

export function cuisineIn(text: string): Cuisine | undefined {
  return tokenize(text).flatMap((token) => lookUp(CUISINE_WORDS, token) ?? [])[0];
}

export function levelIn(text: string): Level | undefined {
  return tokenize(text).flatMap((token) => lookUp(LEVEL_WORDS, token) ?? [])[0];
}

export function asServings(count: number | undefined): number | undefined {
  return count !== undefined && Number.isInteger(count) && count >= 1 && count <= MAX_PEOPLE ? count : undefined;
}

function withoutLam(tokens: readonly Token[]): Token[] {
  return tokens.map((token) => {
    const bare = { ...token, key: token.key.slice(1) };
    return token.key.startsWith('ل') && quantityAt([bare], 0) ? bare : token;
  });
}

/** The people in "تكفي 4 أشخاص", "لشخصين", "عدد الحصص: 6" or "Serves 4". */
export function servingsIn(text: string): number | undefined {
  const tokens = withoutLam(tokenize(text).slice(0, MAX_FACT_TOKENS)).filter(({ key }) => !MAGHREBI_OF.has(key));
  for (let at = 0; at < tokens.length; at++) {
    if (isIn(TWO_PEOPLE, tokens[at])) return 2;
    const count = rangeAt(tokens, at);
    if (!count) continue;
    const label = tokens
      .slice(Math.max(0, at - 3), at)
      .filter(({ kind, key }) => kind === 'word' && key !== 'ل')
      .pop();
    const isLabelled = (isIn(PEOPLE, label) || isIn(SERVES, label)) && tokens[count.next]?.kind !== 'word';
    if (isIn(PEOPLE, tokens[count.next]) || isLabelled || (isIn(PEOPLE, label) && tokens[at]?.kind === 'word')) {
      return asServings(count.value);
    }
    at = count.next - 1;
  }
  return undefined;
}

function timesIn(text: string, tokens: readonly Token[]): Facts {
  const facts: Facts = {};
  let from = 0;
  for (const { seconds, start, end } of findDurations(text)) {
    const label = tokens.filter((token) => token.start >= from && token.end <= start);
    const kind = label.flatMap((token) => lookUp(TIME_KINDS, token) ?? []).pop();
    facts[kind ?? 'totalMinutes'] ??= Math.round(seconds / 60);
    from = end;
  }
  return facts;
}

/** Whether a line opens like a statement of times or servings, which may have its value on the next line. */
export function isFactLabel(text: string): boolean {
  const tokens = tokenize(text).filter(({ kind }) => kind !== 'mark');
  const isLabel = (token: Token): boolean => [TIME_LABELS, PEOPLE, SERVES].some((words) => isIn(words, token));
  const isFiller = (token: Token): boolean =>
    isIn(OPENERS, token) || lookUp(TIME_KINDS, token) !== undefined || token.key === 'ل';
  return tokens.some(isLabel) && tokens.every((token) => isLabel(token) || isFiller(token));
}

/** The facts in a line that is about them alone, such as "وقت التحضير: 15 دقيقة | تكفي 4 أشخاص". */
export function factsIn(text: string): Facts | undefined {
  const tokens = tokenize(text);
  const [first, second] = tokens;
  if (!first || tokens.length > MAX_FACT_TOKENS) return undefined;
  const lead = tokens.slice(0, 2);
  const [duration] = findDurations(text);
  if (duration?.start === 0 && duration.end === text.length) return { totalMinutes: Math.round(duration.seconds / 60) };
  const isTimed =
    lead.some((token) => isIn(TIME_LABELS, token) && token.key !== 'لمده') ||
    (lookUp(TIME_KINDS, first) !== undefined && second?.key === ':' && tokens.length <= 6);
  const isLabelled = (labels: ReadonlySet<string>): boolean =>
    lead.some((token) => isIn(labels, token)) && tokens.length <= 6;
  const isCounted =
    isTimed ||
    tokens.length <= 4 ||
    ([OPENERS, SERVES, PEOPLE].some((words) => isIn(words, first)) && tokens.length <= 14);

  const facts: Facts = {
    ...(isTimed && timesIn(text, tokens)),
    baseServings: isCounted ? servingsIn(text) : undefined,
    cuisine: isLabelled(CUISINE_LABELS) ? cuisineIn(text) : undefined,
    difficulty: isLabelled(LEVEL_LABELS) ? levelIn(text) : undefined,
  };
  const stated = Object.entries(facts).filter(([, value]) => value !== undefined);
  return stated.length > 0 ? Object.fromEntries(stated) : undefined;
}

/** The facts as the Editor takes them. A total time fills in whichever of the two times is missing. */
export function settleFacts(facts: Facts): Required<Omit<Facts, 'totalMinutes'>> {
  const rest = Math.max(0, (facts.totalMinutes ?? 0) - (facts.prepMinutes ?? 0) - (facts.cookMinutes ?? 0));
  return {
    baseServings: facts.baseServings ?? null,
    cuisine: facts.cuisine ?? 'other',
    difficulty: facts.difficulty ?? 'beginner',
    prepMinutes: facts.prepMinutes ?? (facts.cookMinutes === undefined ? 0 : rest),
    cookMinutes: facts.cookMinutes ?? rest,
  };
}
