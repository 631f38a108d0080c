import { parse, YAMLParseError } from 'yaml';
import * as z from 'zod';

import { TECHNIQUES } from '@core/grading/techniques';
import { COLOR_HINTS, PICTURE_FORMS, SHAPE_HINTS, type PictureBrief } from '@core/recipe/picture-forms';
import { COURSES, LABELS, MAX_PEOPLE, MAX_TIMER_MINUTES } from '@core/recipe/vocabulary';

import { parseIngredientLine, type IngredientLine } from './ingredient-line';
import { faultsOf, nearIds, unknownId, type Fault } from './problem';

const TECHNIQUE_IDS = TECHNIQUES.map(({ id }) => id);

const text = z.string().trim().min(1);
const arabic = text.regex(/\p{Script=Arabic}/u, 'must be in Arabic');
const minutes = z.int().min(0).default(0);

const ingredient = z
  .string('must be plain text; a note holds no colon')
  .transform((line, context): IngredientLine => {
    const parsed = parseIngredientLine(line.trim());
    if (!('error' in parsed)) return parsed;
    context.addIssue(parsed.error);
    return z.NEVER;
  });

const skill = z.string().superRefine((id, context) => {
  if (!TECHNIQUE_IDS.includes(id)) context.addIssue(unknownId('technique', id, nearIds(id, TECHNIQUE_IDS)));
});

const picture = text.transform((words, context): Pick<PictureBrief, 'form' | 'color' | 'shape'> => {
  const [first = '', ...hints] = words.split(/\s+/);
  const form = PICTURE_FORMS.find((known) => known === first);
  const color = COLOR_HINTS.find((known) => hints.includes(known));
  const shape = SHAPE_HINTS.find((known) => hints.includes(known));
  const unused = hints.filter((hint) => hint !== color && hint !== shape);
  if (!form) context.addIssue(unknownId('form', first, nearIds(first, PICTURE_FORMS)));
  if (unused.length > 0) context.addIssue(`"${unused.join(' ')}": at most one known colour and one known shape`);
  return form ? { form, ...(color && { color }), ...(shape && { shape }) } : z.NEVER;
});

const stepSchema = z.strictObject({
  do: arabic,
  add: z.array(ingredient).default([]),
  group: arabic.optional(),
  timer: z.number().min(0.1).max(MAX_TIMER_MINUTES).optional(),
  wait: z.number().min(0.1).optional(),
  skill: z.array(skill).default([]),
  cue: arabic.optional(),
});

const recipeFileSchema = z.strictObject({
  title: arabic,
  aliases: z.array(text).refine((names) => names.some((name) => /[a-z]/i.test(name)), 'needs a name in English'),
  about: arabic,
  course: z.enum(COURSES),
  labels: z.array(z.enum(LABELS)).default([]),
  serves: z.int().min(1).max(MAX_PEOPLE),
  minutes: z.strictObject({ prep: minutes, cook: minutes, wait: minutes }),
  equipment: z.array(arabic).default([]),
  picture,
  credit: text.optional(),
  steps: z.array(stepSchema).refine((steps) => steps.some(({ add }) => add.length > 0), 'no step adds an ingredient'),
});

export type RecipeFile = z.output<typeof recipeFileSchema>;
export type FileStep = RecipeFile['steps'][number];

export function parseRecipeFile(source: string): { written: RecipeFile } | { faults: Fault[] } {
  try {
    const result = recipeFileSchema.safeParse(parse(source, { logLevel: 'error' }), {
      error: ({ input }) => (input === undefined ? 'is missing' : undefined),
    });
    return result.success ? { written: result.data } : { faults: faultsOf(result.error) };
  } catch (error) {
    // The YAML library reports an alias with no anchor as a ReferenceError.
    if (!(error instanceof YAMLParseError || error instanceof ReferenceError)) throw error;
    return { faults: [{ field: 'yaml', message: error.message.replace(/:?\n[^]*/, '') }] };
  }
}
