import { findFoods } from '../foods/mentions';
import { layOut } from '../lines/layout';
import { BRANDS } from '../lines/quality-words';
import { readName } from '../lines/read-name';
import { roleOf } from '../lines/roles';
import { analyse } from '../lines/spelling';
import { isIn } from '../text/stems';
import { tokenize, wordSet, type Token } from '../text/tokens';
import { isChatter } from './chatter';
import { isVerb, opensWithUnlistedVerb, opensWithVerbalNoun } from './verbs';

/** What a line looks like, before its place in the recipe is known. */
export type LineKind =
  /** A food with an amount. */
  | 'measured'
  /** A food with none. */
  | 'food'
  /** An amount with no food, which some sites put on a line of its own. */
  | 'amount'
  | 'instruction'
  /** Names a part of the dish: للعجينة. */
  | 'subheading'
  /** Greetings, links, tags and requests to subscribe. */
  | 'chatter'
  | 'other';

const LEAD_INS = wordSet(
  'في ثم بعد بعدها بعدين أولا ثانيا ثالثا أخيرا أول عندما لما الآن يتم in then first next finally once when after',
);
const DISH_PARTS = wordSet(`
  عجينة عجين حشوة حشو صلصة صوص تتبيلة قطر شيرة شربات تزيين زينة تقديم كريمة طبقة قاعدة تغليف خليط تقلية طشة دقة كشنة وجه
  dough filling sauce topping marinade garnish syrup frosting dressing crust batter glaze
`);
const SUBHEADING_LEADS = wordSet('لتحضير لعمل لإعداد تحضير عمل إعداد بالنسبة for');
/** "لتعسيل البرقوق": ل and a verbal noun. */
const PURPOSE_LEAD = /^لت..ي.$/;
const BRAND_WORDS = wordSet(BRANDS);
const SHORT_LINE_WORDS = 6;
/** No ingredient is written at greater length. */
const LONG_LINE = { words: 42, letters: 600 };

/** "صوص التقلية" names a part of the dish, where "صوص الصويا" is something to buy. */
function isEmptyName(line: string): boolean {
  const { recognised, allergenTags } = readName(line);
  return (
    !recognised &&
    allergenTags.length === 0 &&
    analyse(line).spans.every(({ role, food }) => role !== 'unknown' && !food)
  );
}

function isSubheading(line: string, words: readonly Token[], hasOwnFood: boolean): boolean {
  const [first] = words;
  if (!first || words.length > SHORT_LINE_WORDS) return false;
  if (line.endsWith(':')) return true;
  if (SUBHEADING_LEADS.has(first.key))
    return !line.includes(':') && !(first.key === 'for' && hasOwnFood && words[1]?.key !== 'the');
  if (PURPOSE_LEAD.test(first.key) && words.length === 2 && words[1]?.key.startsWith('ال'))
    return readName(line).allergenTags.length === 0;
  if (first.key.startsWith('لل')) return !hasOwnFood;
  if (words.length <= 3 && DISH_PARTS.has(first.key) && isEmptyName(line)) return true;
  const isDefinite = first.key.startsWith('ال') || (first.key < 'z' && words.length === 1);
  // الكريمة and الصلصة are as often ingredients, and a wrong heading would lose their allergens.
  return isDefinite && words.length <= 2 && isIn(DISH_PARTS, first) && !hasOwnFood && !/كريمه|دقه/.test(first.key);
}

export function kindOf(line: string): LineKind {
  if (isChatter(line)) return 'chatter';
  const words = tokenize(line).filter(({ kind }) => kind === 'word');
  const open = tokenize(line.replace(/\([^()]*\)/g, '')).filter(({ kind }) => kind === 'word');
  if (open.length > LONG_LINE.words || line.length > LONG_LINE.letters) return 'instruction';

  if ((opensWithVerbalNoun(open) || opensWithUnlistedVerb(open)) && !/^[\d¼-¾]/.test(line) && !line.includes(':'))
    return 'instruction';

  const { spans, measures, tokens } = layOut(line);
  const [lead] = spans;
  const hasFood = spans.some((span) => span.food);
  const hasMeasure = measures.some((measure) => measure);
  const opensWithMeasure = measures[0] !== undefined;
  const hasOwnFood = spans.some((span) => span.food && span.from > 0 && span.particle !== 'لل');
  if (!measures.some((measure) => measure?.hasUnit) && isSubheading(line, words, hasOwnFood)) return 'subheading';

  // Only a name spelled right outweighs a verb, since a verb may be one slip away from a food.
  const opensWithFood =
    lead?.food !== undefined &&
    tokens[0]?.key === words[0]?.key &&
    lead.particle === '' &&
    !/^(خلي|تبلي|toast|roll|cream)$/.test(tokens[0]?.key ?? '');
  const isPlainWord = (word: Token): boolean =>
    roleOf(word.key)?.role === 'quality' || (roleOf(word.key)?.role === 'measure' && word.key > 'z');
  const verbs = open.filter(
    (word) => isVerb(word) && !isPlainWord(word) && findFoods(line.slice(word.start, word.end)).length === 0,
  );
  const opensWithVerb = open[0] !== undefined && verbs[0] === open[0];
  if (!opensWithMeasure && !opensWithFood) {
    if (opensWithVerb || (LEAD_INS.has(open[0]?.key ?? '') && (verbs.length > 0 || open.length > SHORT_LINE_WORDS)))
      return 'instruction';
    if (verbs.length > 0 && open.length > SHORT_LINE_WORDS) return 'instruction';
  }

  const unknown = spans.filter(({ role }) => role === 'unknown').length;
  if (unknown > 3 && !opensWithMeasure) return verbs.length > 0 ? 'instruction' : 'other';
  const namesSomething =
    spans.some(({ role }) => role === 'vague' || role === 'dish') || words.some(({ key }) => BRAND_WORDS.has(key));
  if (hasMeasure && !hasFood && unknown === 0 && !namesSomething) return 'amount';
  if (opensWithMeasure || (hasMeasure && hasFood)) return 'measured';
  return hasFood ? 'food' : 'other';
}
