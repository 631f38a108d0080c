import { phrasesAt } from '../foods/phrases';
import { baseWords } from '../foods/word-forms';
import { roleOf } from '../lines/roles';
import { MEASURE_LINKS, MEASURE_SIZES, UNIT_WORDS } from '../lines/units';
import { onceEach } from '../once-each';
import { isIn, lookUp } from '../text/stems';
import { tokenize, wordSet, type Token } from '../text/tokens';

/** Measures that a step seldom means as a vessel or a shape, as it does طبق and قرص. */
const FOOD_COUNTERS = [
  'spoon',
  'can',
  'glass',
  'sachet',
  'pack',
  'packet',
  'envelope',
  'demitasse',
  'handful',
  'jar',
  'bottle',
];
const PUTS_IN = wordSet(`
  نضيف نضيفو بنضيف أضيفي أضف ضيف ضيفي تضيف تضيفي تضيفين يضاف تضاف نزيدو كنزيدو زيدي نرش نرشو رشي ننثر نصب صب صبي نسكب اسكبي
  نحط نحطو حط حطي نضع ضعي نذوب ذوبي نبشر ابشري نفتت نقلي اقلي نشوي اشوي نسلق اسلقي شوية
  نزيد زيد نزل ننزل نزلي نستخدم استخدمي نستعمل استعملي طبقة جنبه جنبها بجانبه بجانبها مع add stir sprinkle pour
`);
const ONTO = wordSet('عليه عليها عليهم إليه إليها له لها لهم ليه ليها فوقه فوقها فيه فيها معه معها in the some');
/** Their food follows with ب or في: ندهنه بال…، نمرغه في ال…. */
const COATS = wordSet('ندهن ادهني يدهن تدهن نزين زيني يزين تزين نحشي نحشو يحشى تحشى نتبل تبلي نغمس نمرغ نسقي');
const FORMS = wordSet('صوص صلصة دهن دهنة بودرة مسحوق معجون خلطة');
/** Words of tools and manner that stand where a food would: ملعقة خشبية، مع الضغط. */
const NO_FOODS = wordSet(`
  محكم محكمة خشب خشبية معدنية ضيق واسع متين متينة تتحمل سخاء إحكام معظم قمع فرشاة ضغط تهوية هز تدوير نصفه نصفها خطا خطوط ثقلا باش
`);
const NEXT_VERB = /^و[نيت]/;

function isMeasure(token: Token): boolean {
  const word = lookUp(UNIT_WORDS, token);
  return !!word && (word.unit !== 'piece' || FOOD_COUNTERS.includes(word.counter ?? ''));
}

/** Whether what stands before a word says that it goes into the dish: علبة …، نضيف عليه صوص …، البصل وال…. */
function goesIn(tokens: readonly Token[], at: number): boolean {
  const { key } = tokens[at] as Token;
  if (key.startsWith('وال')) return phrasesAt(tokens, at - 1).length > 0;
  const isIndirect = key.startsWith('ب') || tokens[at - 1]?.key === 'في';
  const before = tokens.slice(Math.max(0, at - 3), at);
  if (isIndirect && before.flatMap(baseWords).some((word) => COATS.has(word))) return true;
  const lead = before
    .filter((token) => ![ONTO, FORMS, MEASURE_LINKS, MEASURE_SIZES].some((words) => isIn(words, token)))
    .at(-1);
  return !!lead && !NEXT_VERB.test(key) && (isIn(PUTS_IN, lead) || isMeasure(lead));
}

function isKnown(tokens: readonly Token[], at: number): boolean {
  const token = tokens[at] as Token;
  const isInName = [0, 1].some((back) => (phrasesAt(tokens, at - back)[0]?.length ?? 0) > back);
  return isInName || roleOf(token.key) !== undefined || isIn(NO_FOODS, token);
}

interface Written {
  ingredients: readonly { name: string }[];
  steps: readonly { text: string }[];
}

/** What the steps put into the dish under a name that neither the dictionary nor the recipe's own list has. */
export const unknownInSteps = onceEach(({ ingredients, steps }: Written): readonly string[] => {
  const listed = new Set(ingredients.flatMap(({ name }) => tokenize(name).flatMap(baseWords)));
  const unknown = steps.flatMap(({ text }) => {
    const tokens = tokenize(text);
    return tokens
      .filter(({ kind }, at) => kind === 'word' && goesIn(tokens, at) && !isKnown(tokens, at))
      .filter((token) => !baseWords(token).some((word) => listed.has(word)))
      .map(({ start, end }) => text.slice(start, end));
  });
  return [...new Set(unknown)];
});
