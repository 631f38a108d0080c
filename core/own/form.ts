import * as z from 'zod';

import { amountField, amountForField, orEmpty, wholeField } from '../quantity/typed';
import { CUISINES, LEVELS, MAX_PEOPLE, MAX_TIMER_MINUTES, UNITS } from '../recipe/vocabulary';
import type { ImportedRecipe } from './imported';
import { NO_TAG_CHANGES, photoNameSchema, tagChangesSchema, type OwnRecipe } from './schema';
import { importedChanges } from './tags';

/** These keep the largest recipe well under the 2 MB that Android can read back as one row. */
export const OWN_LIMITS = { title: 120, about: 10_000, name: 300, step: 3000, ingredients: 200, steps: 200 };

const ingredientDraft = z.object({
  name: z.string(),
  amount: z.string(),
  unit: z.enum(UNITS),
  countedAs: z.string().optional(),
  note: z.string(),
  group: z.string().optional(),
  tags: tagChangesSchema,
});

/** The Editor's fields as typed, valid or not. */
export const draftSchema = z.object({
  source: z.enum(['user', 'external']),
  title: z.string(),
  about: z.string(),
  cuisine: z.enum(CUISINES),
  difficulty: z.enum(LEVELS),
  baseServings: z.string(),
  prepMinutes: z.string(),
  cookMinutes: z.string(),
  photo: photoNameSchema.nullable(),
  ingredients: z.array(ingredientDraft),
  steps: z.array(z.object({ text: z.string(), minutes: z.string() })),
});
export type Draft = z.infer<typeof draftSchema>;

const TITLE_MESSAGE = 'العنوان من حرفين إلى 120 حرفًا';
const tooLong = (limit: number): string => `النص أطول من ${limit} حرف`;
const timeField = orEmpty(wholeField(0, 100_000, 'المدة عدد صحيح من الدقائق')).transform((minutes) => minutes ?? 0);

export const timerMinutesField = wholeField(1, MAX_TIMER_MINUTES, 'المؤقت من دقيقة إلى 600 دقيقة');

export const recipeFormSchema = draftSchema.extend({
  title: z.string().trim().min(2, TITLE_MESSAGE).max(OWN_LIMITS.title, TITLE_MESSAGE),
  about: z.string().trim().max(OWN_LIMITS.about, tooLong(OWN_LIMITS.about)),
  baseServings: wholeField(1, MAX_PEOPLE, 'عدد الأشخاص من 1 إلى 50'),
  prepMinutes: timeField,
  cookMinutes: timeField,
  ingredients: z
    .array(
      ingredientDraft
        .extend({
          name: z.string().trim().min(1, 'اسم المكوّن مطلوب').max(OWN_LIMITS.name, tooLong(OWN_LIMITS.name)),
          amount: amountField,
          note: z.string().trim().max(OWN_LIMITS.name, tooLong(OWN_LIMITS.name)),
        })
        .transform((item) => ({
          ...item,
          amount: item.unit === 'to_taste' ? null : item.amount,
          note: item.note || undefined,
        })),
    )
    .min(1, 'الوصفة تحتاج إلى مكوّن واحد على الأقل')
    .max(OWN_LIMITS.ingredients, `المكونات أكثر من ${OWN_LIMITS.ingredients}`),
  steps: z
    .array(
      z
        .object({
          text: z.string().trim().min(1, 'نص الخطوة مطلوب').max(OWN_LIMITS.step, tooLong(OWN_LIMITS.step)),
          minutes: orEmpty(timerMinutesField),
        })
        .transform(({ text, minutes }) => ({ text, timerSeconds: minutes === null ? null : minutes * 60 })),
    )
    .min(1, 'الوصفة تحتاج إلى خطوة واحدة على الأقل')
    .max(OWN_LIMITS.steps, `الخطوات أكثر من ${OWN_LIMITS.steps}`),
});
export type RecipeValues = z.output<typeof recipeFormSchema>;

export const BLANK_INGREDIENT: Draft['ingredients'][number] = {
  name: '',
  amount: '',
  unit: 'piece',
  note: '',
  tags: NO_TAG_CHANGES,
};
export const BLANK_STEP: Draft['steps'][number] = { text: '', minutes: '' };

export const BLANK_DRAFT: Draft = {
  source: 'user',
  title: '',
  about: '',
  cuisine: 'other',
  difficulty: 'beginner',
  baseServings: '4',
  prepMinutes: '',
  cookMinutes: '',
  photo: null,
  ingredients: [BLANK_INGREDIENT],
  steps: [BLANK_STEP],
};

export function draftOf(
  recipe: Omit<OwnRecipe, 'id' | 'updatedAt' | 'baseServings'> & { baseServings: number | null },
): Draft {
  const { source, title, about, cuisine, difficulty, photo } = recipe;
  return {
    source,
    title,
    about,
    cuisine,
    difficulty,
    photo,
    baseServings: amountForField(recipe.baseServings),
    prepMinutes: amountForField(recipe.prepMinutes || null),
    cookMinutes: amountForField(recipe.cookMinutes || null),
    ingredients: recipe.ingredients.map((item) => ({
      ...item,
      amount: amountForField(item.amount),
      note: item.note ?? '',
    })),
    steps: recipe.steps.map(({ text, timerSeconds }) => ({
      text,
      minutes: amountForField(timerSeconds && Math.ceil(timerSeconds / 60)),
    })),
  };
}

export function draftOfImport(imported: ImportedRecipe): Draft {
  const ingredients = imported.ingredients.map((item) => {
    const { name, amount, unit, countedAs, note, group } = item;
    return { name, amount, unit, countedAs, note, group, tags: importedChanges(item) };
  });
  return draftOf({ ...imported, source: 'external', photo: null, ingredients });
}
