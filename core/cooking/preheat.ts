import { speaksOfOven } from '../recipe/labels';
import { stripMarks, westernDigits } from '../text/fold';

const HOT_OVEN = /فرن (?:ال)?(?:مسخن|محمى|ساخن)[^.]*?(\d{2,3}) ?درج/;

/** The page before the first step that needs a hot oven, and how hot. Nothing if an earlier step speaks of the oven. */
export function preheating(steps: readonly { text: string }[]): { page: number; degrees: number } | undefined {
  const first = steps.findIndex(({ text }) => speaksOfOven(text));
  const degrees = HOT_OVEN.exec(westernDigits(stripMarks(steps[first]?.text ?? '')))?.[1];
  return degrees ? { page: first - 1, degrees: Number(degrees) } : undefined;
}
