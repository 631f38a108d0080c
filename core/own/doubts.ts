import { keysOf, wordSet } from '../text/tokens';

/**
 * A step has too many kinds of word to list the harmless ones, as an ingredient line does, and a family with an allergy
 * often writes that a dish is without it. So here it is the words of doubt that are listed.
 */
const EITHER_SIDE = `
  ممكن يمكن يمكنك يفضل عادي العادي عادية العادية تنفع ينفع بتزبط تزبط يصير لو إذا إن لمن لا ما مش مو ليس ليست مينفعش
  ماينفعش مستحيل اختياري للأطفال للدايت للصيام بعضها نصف شبه جربتها
  can if not don't won't optional preferably regular`;
const BEFORE = wordSet(`${EITHER_SIDE} أو غير or /`);
const AFTER = wordSet(
  `${EITHER_SIDE} كثير كثيرة كتير زيادة زائد زايد إضافي إضافية وايد بزاف تقريبا إلا لكن لكنها بس ثم وبعد معه معها به بها
  much then but`,
);
/** ونضيفها, ونخليه: the food comes later. */
const ADDS_IT = /^و?[نات](?:ضيف|رش|حط|خلي|ترك|ضع|زيد)(?:ي?ه|ي?ها)$/;
const CLAUSE_END = /[.،,؛;!؟?\n]/;
const REACH = 60;

/** Whether the clause around these words makes them a choice, denies them or limits them. */
export function isInDoubt(text: string, start: number, end: number): boolean {
  const before = text.slice(Math.max(0, start - REACH), start).split(CLAUSE_END);
  const [after = ''] = text.slice(end, end + REACH).split(CLAUSE_END);
  return (
    keysOf(before.at(-1) ?? '').some((key) => BEFORE.has(key)) ||
    keysOf(after).some((key) => AFTER.has(key) || ADDS_IT.test(key))
  );
}
