import { findFoods } from '../foods/mentions';
import type { ImportResult } from '../own/imported';
import { servingsIn, settleFacts } from './facts';
import { readIngredients, readSteps } from './lists';
import { outline, type Line } from './outline';
import { MAX_LETTERS, MAX_LINES, PROBLEMS } from './problems';
import { textLines } from './text-lines';

const MAX_TITLE_LETTERS = 120;
const TITLE_LEAD =
  /^(?:(?:اسم|عنوان) (?:الوصف|الطبق|الأكل|الاكل)[ةه]? ?:|العنوان ?:|الوصف[ةه] ?:|وصف[ةه] اليوم ?:?|title ?:|recipe ?:) ?/i;
/** A series, a question, a time stamp or an announcement, which the dish's own name often follows. */
const PREAMBLE = /^(وصفات|سلسل[ةه]|مطبخ|يوميات|بواسط[ةه]|رد:) |^الجواب|[?؟]$|^\d+ \S ·|جبت ?لكم/;
const OFFERS_A_RECIPE = /^.{0,40}طريقت?[ةهي] .{1,60}$/;
const ARABIC = /[ء-ي]/;
const ONE_TAG = /^#[^\s#]+$/;
/** A chat app's bold, which in a longer line marks the dish's name. */
const BOLD = /\*([^\s*][^*]+)\*/;
const ONLY_A_LINK = /^https?:\/\/\S+$/;

function titleOf(line: Line): string {
  if (ONE_TAG.test(line.text)) return line.text.slice(1).replace(/_/g, ' ');
  const bold = BOLD.exec(line.text)?.[1];
  const name = bold && findFoods(bold).length > 0 ? bold : (line.heading?.subject ?? line.text);
  return name.replace(TITLE_LEAD, '').replace(/[ :.!*#-]{1,8}$/, '');
}

function titleLine(opening: readonly Line[]): Line | undefined {
  const candidates = opening.filter(
    (line) => line.kind !== 'chatter' && titleOf(line) !== '' && titleOf(line).length <= MAX_TITLE_LETTERS,
  );
  const named = candidates.find(({ text }) => TITLE_LEAD.test(text));
  const isArabic = candidates.some(({ text }) => ARABIC.test(text) && findFoods(text).length > 0);
  const isDish = ({ text }: Line): boolean => !PREAMBLE.test(text) && (!isArabic || ARABIC.test(text.slice(0, 3)));
  const mentioned = opening.find(({ text }) => ONE_TAG.test(text) || OFFERS_A_RECIPE.test(text));
  return named ?? candidates.find(isDish) ?? candidates[0] ?? mentioned;
}

/** Reads a recipe as cooks write it. Every line ends up in the title, a fact, an ingredient, a step or `about`. */
export function readText(text: string): ImportResult {
  if (ONLY_A_LINK.test(text)) return { errors: [PROBLEMS.link] };
  if (text.length > MAX_LETTERS) return { errors: [PROBLEMS.tooLong] };
  const lines = textLines(text);
  if (lines.length > MAX_LINES) return { errors: [PROBLEMS.tooManyLines] };

  const parts = outline(lines);
  const named = titleLine(parts.opening);
  // With nothing above it, "مقادير الكبسة" names the dish.
  const title = named
    ? titleOf(named)
    : parts.ingredients.filter((line) => line.heading).length === 1
      ? (parts.ingredients[0]?.heading?.subject ?? '')
      : '';
  const { ingredients, remarks } = readIngredients(parts.ingredients, title);
  const steps = readSteps(parts.steps, title);
  const errors = [
    ...(ingredients.length === 0 ? [PROBLEMS.noIngredients] : []),
    ...(steps.length === 0 ? [PROBLEMS.noSteps] : []),
  ];
  if (errors.length > 0) return { errors };

  const textsOf = (list: readonly Line[]): string[] => list.filter((line) => line !== named).map((line) => line.text);
  const baseServings = parts.facts.baseServings ?? parts.opening.flatMap((line) => servingsIn(line.text) ?? [])[0];
  const about = [...textsOf(parts.opening), ...remarks, ...textsOf(parts.notes)].join('\n');
  return { recipe: { title, ...settleFacts({ ...parts.facts, baseServings }), about, ingredients, steps } };
}
