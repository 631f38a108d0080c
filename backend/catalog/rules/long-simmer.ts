import { stepField, type Fault } from '../problem';
import type { FileStep, RecipeFile } from '../recipe-file';
import { plain } from './wording';

const LONG_MINUTES = 45;
const SIMMER_SKILLS = ['simmer', 'braise', 'clear-stock', 'reduce', 'skim'];
const SIMMER_WORDS = /نار هادئه|نار هاديه|نسلق|[ينت]غلي|نطبخ|نطهو/;
const ELSEWHERE = /فرن|نخبز|\d{3} درج|(?:قدر|تحت) (?:ال)?ضغط/;
const LID = /[نمت]غط[يا]|غطاء|تغطيه|مكشوف|نكشف|نغلق|مغلق|نحكم|محكم/;
const TOPPING_UP = /(?:نزيد|نزود|نعوض|نجدد|نتفقد)[^.]*(?:ماء|مرق)|(?:ماء|مرق)[^.]*(?:كلما|عند الحاجه|(?:ان|اذا) (?:لزم|نقص|جف|قل))|(?:[يت]بقي|نبقيها?) مغمور/;

function isLongSimmer({ do: text, timer = 0, skill }: FileStep): boolean {
  if (timer < LONG_MINUTES || ELSEWHERE.test(plain(text))) return false;
  return skill.some((id) => SIMMER_SKILLS.includes(id)) || SIMMER_WORDS.test(plain(text));
}

/** Over that long, the lid decides whether a pot ends as soup or burns dry. */
export function checkLongSimmers({ steps }: RecipeFile): Fault[] {
  return steps.flatMap((step, index) => {
    const text = plain(step.do);
    if (!isLongSimmer(step) || LID.test(text) || TOPPING_UP.test(text)) return [];
    const message = `simmers ${step.timer} min; say whether it is covered, uncovered or topped up`;
    return { field: stepField(index, 'do'), message };
  });
}
