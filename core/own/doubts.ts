import { findFoods } from '../foods/mentions';
import { keysOf, wordSet } from '../text/tokens';

/**
 * A step has too many kinds of word to list the harmless ones, as an ingredient line does, and a family with an allergy
 * often writes that a dish is without it. So here it is the words of doubt that are listed.
 */
const EITHER_SIDE = `
  ممكن يمكن يمكنك يفضل عادي العادي عادية العادية تنفع ينفع بتزبط تزبط يصير لو إذا إن لمن لا ما مش مو ليس ليست مينفعش
  ماينفعش مستحيل اختياري للأطفال للدايت للصيام بعضها نصف شبه جربتها
  can if not don't won't optional preferably regular`;
const BETTER_THAN = 'أحلى أطيب ألذ أزكى أحسن أفضل better';
const SPOILS = 'تفرط بتفرط تتفتت بتتفتت تتفكك تخرب بتخرب تفشل بتفشل تنشف بتنشف ناشفة';
const BEFORE = wordSet(`${EITHER_SIDE} ${BETTER_THAN} ${SPOILS} أو غير or /`);
const AFTER = wordSet(
  `${EITHER_SIDE} ${SPOILS} كثير كثيرة كتير زيادة زائد زايد إضافي إضافية وايد بزاف تقريبا إلا لكن لكنها بس ثم وبعد معه معها به بها
  much then but`,
);
/** ونضيفها, ونخليه: the food comes later. */
const ADDS_IT = /^و?ب?[نات](?:ضيف|رش|حط|خلي|ترك|ضع|زيد)(?:ي?ه|ي?ها)$/;
const TURNS = wordSet('وأنا وإحنا ونحن أما لكن لكني لكننا ولكن but');
/** Only past a comma, since "مايونيز نباتي فقط" is firm. */
const NARROWS = wordSet('فقط بس إلا أي أنا only except');
const CLAUSE_END = /[.،,؛;!؟?\n]/;
const TO_SENTENCE_END = /^[^.!؟?\n]*[؟?]?/;
const REACH = 60;

/** "بدون بيض في الخليط، فقط للدهن" goes on about the eggs, where "بدون سمن، زيت فقط" names what is used. */
function isTakenBack(rest: string): boolean {
  const turns = rest
    .split(CLAUSE_END)
    .some((clause, at) =>
      keysOf(clause).some((key) => TURNS.has(key) || ADDS_IT.test(key) || (at > 0 && NARROWS.has(key))),
    );
  return turns && findFoods(rest).length === 0;
}

/** Whether the sentence around these words makes them a question or a choice, denies them or limits them. */
export function isInDoubt(text: string, start: number, end: number): boolean {
  const before = text.slice(Math.max(0, start - REACH), start).split(CLAUSE_END);
  const [rest = ''] = TO_SENTENCE_END.exec(text.slice(end, end + REACH)) ?? [];
  const [after = ''] = rest.split(CLAUSE_END);
  return (
    keysOf(before.at(-1) ?? '').some((key) => BEFORE.has(key)) ||
    keysOf(after).some((key) => AFTER.has(key) || ADDS_IT.test(key)) ||
    /[؟?]$/.test(rest) ||
    isTakenBack(rest)
  );
}
