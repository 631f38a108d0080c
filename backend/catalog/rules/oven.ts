import { stepField, type Fault } from '../problem';
import type { FileStep, RecipeFile } from '../recipe-file';
import { plain, WORD_END, WORD_START } from './wording';

const OVEN = new RegExp(`${WORD_START}و?(?:ب?ال|لل|ب)?فرن${WORD_END}`);
const OVEN_SKILLS = ['bake', 'roast'];
const EMBERS = /جمر|فحم/;
const DEGREES = /(?<!\d)(?:[4-9]\d|[1-4]\d\d) ?(?:درج|°)/;
/** Heated first, started cold on purpose, or only its top grill, which has no degrees. */
const STATED_HEAT = /(?:نسخن|نحمي) الفرن|فرن (?:ال)?(?:مسخن|محمي|بارد|مطفا)|شوايه/;

function usesOven({ do: text, skill }: FileStep): boolean {
  const said = plain(text);
  return OVEN.test(said) || (skill.some((id) => OVEN_SKILLS.includes(id)) && !EMBERS.test(said));
}

export function checkOven({ steps }: RecipeFile): Fault[] {
  const first = steps.findIndex(usesOven);
  // Only oven steps count, or the degrees of frying oil would pass for the oven's.
  const texts = steps.filter(usesOven).map((step) => plain(step.do));
  if (first < 0 || texts.some((text) => DEGREES.test(text) || STATED_HEAT.test(text))) return [];
  return [{ field: stepField(first, 'do'), message: 'uses the oven, but no step heats it first or gives its degrees' }];
}
