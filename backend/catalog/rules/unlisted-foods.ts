import { foodFacts } from '@core/allergens/verdict';
import { lineage, type Food, type FoodKind } from '@core/foods/dictionary';

import { stepField, type Fault } from '../problem';
import type { RecipeFile } from '../recipe-file';
import { namedFoods } from './named-foods';
import { plain } from './wording';

/** Things that a recipe makes and then calls by name. `from` holds the kinds or ids of which it needs one. */
const MADE: { names: RegExp; from: string[] }[] = [
  { names: /^(عجين|خبز|رغيف|ارغف|رقاق|فطير|فطائر|كيك|كعك|بسكويت|معكرون|نودلز|شعيري|تورتيلا|كريب)/, from: ['flour', 'dough', 'bread', 'grain', 'pasta'] },
  { names: /^(مرق|شورب|حساء)/, from: ['liquid', 'meat', 'poultry', 'fish', 'seafood', 'prepared'] },
  { names: /^(قطر|شير|شربات|شراب|كراميل|مربي|حلوي)/, from: ['sweetener'] },
  { names: /^(كفت|كرات|كباب|كبه|برغر|برجر|شاورما|سجق)/, from: ['minced-meat', 'meat', 'poultry'] },
{ names: /^لحم/, from: ['minced-meat', 'meat', 'poultry', 'fish', 'seafood'] },
  { names: /^(بشاميل|كريم|قشط|قشد|كاسترد|مهلبي|جبن|مصل|شرش|لبن|زبادي|بودن|ايس|بوظ|غاناش|جاناش)/, from: ['dairy'] },
  { names: /^(مرنغ|ميرنغ|مارينج|مرينغ|مايونيز|صفار|بياض)/, from: ['egg'] },
  { names: /^(دهن|شحم|عظم|عظام|رؤوس)/, from: ['meat', 'minced-meat', 'poultry', 'fish', 'fat'] },
  { names: /^(بهار|توابل|ريحه)/, from: ['spice'] },
  { names: /^(اعشاب|خضار|خضر|خضروات|خضراوات)/, from: ['herb', 'vegetable'] },
  { names: /^(مكسرات)/, from: ['nut'] },
  { names: /^(فاكه|فواكه)/, from: ['fruit', 'dried-fruit'] },
  { names: /^(عصير)/, from: ['fruit', 'vegetable'] },
  { names: /^(مخلل)/, from: ['salt', 'pickle'] },
  { names: /^(سمن)/, from: ['butter'] },
];
/** Named after their use, whatever is in them. */
const MIXTURES = /^(صلص|صوص|تتبيل|حشو|خليط|مزيج|شرمول|سحاوق|دقوس|تشاتني|ماسالا)/;
const ALWAYS_AT_HAND = ['water', 'ice', 'pasta-water'];
const COMPOUND_KINDS: FoodKind[] = ['sauce', 'prepared'];

interface Pantry {
  ids: Set<string>;
  /** The listed foods with all that they are a sort of. */
  families: Set<string>;
  kinds: Set<string>;
  allergens: Set<string>;
  /** The words of every name of a listed food, of the dish's own names, and of its parts' headings. */
  words: Set<string>;
}

/** A word with and without what may be joined to its front. */
function readings(word: string): string[] {
  return [word, word.replace(/^[وف]?(?:[بك]?ال|لل)/, ''), word.replace(/^[وف]/, ''), word.replace(/^[وف]?[بل]/, '')];
}

function wordsOf(text: string): string[] {
  return plain(text).match(/[ء-ي]+/g) ?? [];
}

function pantryOf({ title, aliases, steps }: RecipeFile): Pantry {
  const lines = steps.flatMap(({ add }) => add);
  const foods = lines.flatMap((line) => [line, ...line.swaps]).map(({ food }) => food);
  const names = [title, ...aliases, ...steps.flatMap(({ group }) => group?.replace(/^لل/, '') ?? []), ...foods.flatMap((food) => [food.name, ...(food.names ?? []), ...(food.count ?? [])])];
  return {
    ids: new Set(foods.map(({ id }) => id)),
    families: new Set(foods.flatMap(({ id }) => lineage(id))),
    kinds: new Set(foods.map(({ kind }) => kind)),
    allergens: new Set(foods.flatMap((food) => foodFacts(food).allergens)),
    words: new Set(names.flatMap(wordsOf).map((word) => word.replace(/^ال/, ''))),
  };
}

function isMade(word: string, pantry: Pantry): boolean {
  return (
    MIXTURES.test(word) ||
    MADE.some(({ names, from }) => names.test(word) && from.some((key) => pantry.kinds.has(key) || pantry.ids.has(key)))
  );
}

/** Whether the words can mean something that the recipe lists or makes, though the dictionary reads them as `food`. */
function meansSomethingElse(food: Food, said: string, pantry: Pantry): boolean {
  const words = wordsOf(said).map(readings);
  const isListedWord = (forms: string[]): boolean => forms.some((form) => pantry.words.has(form));
  const isMadeWord = (forms: string[]): boolean => forms.some((form) => isMade(form, pantry));
  if (words.every((forms) => isListedWord(forms) || isMadeWord(forms))) return true;
  // Juice and zest come from the listed fruit.
  if (food.kind === 'fruit' && words.slice(1).some(isListedWord)) return true;
  return words.slice(0, 1).some((head) => isMadeWord(head) || (COMPOUND_KINDS.includes(food.kind) && isListedWord(head)));
}

function isOnlyWordOfListedName(said: string, { steps }: RecipeFile): boolean {
  const wanted = wordsOf(said).map(readings);
  return steps
    .flatMap(({ add }) => add)
    .some(({ food }) => {
      const own = wordsOf(food.name).map((word) => word.replace(/^ال/, ''));
      return wanted.every((forms) => forms.some((form) => own.includes(form)));
    });
}

function unlisted(food: Food, said: string, pantry: Pantry, written: RecipeFile): string | undefined {
  if (food.kind === 'non-food' || ALWAYS_AT_HAND.includes(food.id) || pantry.families.has(food.id)) return undefined;
  const lacking = `names "${said}" (${food.id}), which the ingredients lack`;
  if (food.kind === 'excluded') return `names "${said}": no pork and no alcohol`;

  const hidden = (food.allergens ?? []).filter((allergen) => !pantry.allergens.has(allergen));
  if (hidden.length > 0) {
    // الحليب may be the listed coconut milk and الدقيق the rice flour, but nothing looser excuses an allergen.
    if (isOnlyWordOfListedName(said, written) || isOwnProduct(said, pantry)) return undefined;
    return `${lacking}; it would hide ${hidden.join(', ')}`;
  }
  const isSortOfListed = lineage(food.id).some((id) => pantry.ids.has(id));
  return isSortOfListed || meansSomethingElse(food, said, pantry) ? undefined : lacking;
}

/** Dough, bread and sauce made here hold what their ingredients hold, whatever a bought one would. */
function isOwnProduct(said: string, pantry: Pantry): boolean {
  const [word, ...more] = wordsOf(said);
  const isOwn = (form: string): boolean =>
    MIXTURES.test(form) || /^(عجين|مرق)/.test(form) || (isMade(form, pantry) && pantry.kinds.has('flour'));
  return word !== undefined && more.length === 0 && readings(word).some(isOwn);
}

/** A food that the method names and the list lacks is how an allergen hides. */
export function checkUnlistedFoods(written: RecipeFile): Fault[] {
  const pantry = pantryOf(written);
  return written.steps.flatMap((step, index) =>
    (['do', 'cue'] as const).flatMap((field) => {
      const text = step[field] ?? '';
      const messages = namedFoods(text).flatMap(({ food, said }) => unlisted(food, said, pantry, written) ?? []);
      return [...new Set(messages)].map((message) => ({ field: stepField(index, field), message }));
    }),
  );
}
