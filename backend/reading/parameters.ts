import * as z from 'zod';

import { CUISINES, LEVELS } from '@core/recipe/vocabulary';

import { decodeCursor, type Cursor } from './cursor';

const DEFAULT_LIMIT = 20;
const MAX_LIMITS = { full: 100, summary: 2000 };

function parameter<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): z.ZodType<z.output<Schema> | undefined> {
  return z
    .preprocess((value) => (value === '' ? undefined : value), schema.optional())
    .optional()
    .describe(description);
}

const cursor = z
  .string()
  .max(300)
  .transform((text, context): Cursor => {
    const decoded = decodeCursor(text);
    if (!decoded) context.addIssue('is not a nextCursor from this API');
    return decoded ?? z.NEVER;
  });

const paging = {
  cursor: parameter(cursor, "The last page's nextCursor. Send the other parameters again with it"),
  view: parameter(z.enum(['full', 'summary']), 'summary gives only what lists and search need'),
  limit: parameter(
    z.coerce.number().int().min(1).max(MAX_LIMITS.summary),
    `${DEFAULT_LIMIT} unless given; up to ${MAX_LIMITS.full} recipes or ${MAX_LIMITS.summary} summaries`,
  ),
};

export type Paging = z.output<z.ZodObject<typeof paging>>;

const fitsView = z.refine<Paging>(({ view = 'full', limit = DEFAULT_LIMIT }) => limit <= MAX_LIMITS[view], {
  path: ['limit'],
  message: `is at most ${MAX_LIMITS.full} without view=summary`,
  when: ({ issues }) => issues.length === 0,
});

export const listParameters = z
  .object({
    cuisine: parameter(z.enum(CUISINES), 'Only this cuisine'),
    difficulty: parameter(z.enum(LEVELS), 'Only this level'),
    maxMinutes: parameter(z.coerce.number().int().min(0).max(1_000_000), 'The longest total time, waiting included'),
    q: parameter(z.string().trim().max(200), 'Words to find in names and ingredients. The best matches come first'),
    ...paging,
  })
  .check(fitsView);

export const changeParameters = z
  .object({
    since: z
      .union([z.iso.datetime({ offset: true }).max(40), z.iso.date()], 'must be an ISO 8601 date or time')
      .transform((text) => new Date(text).toISOString())
      // Stamps are compared as text, in which the year +010000 would come first.
      .refine((time) => !time.startsWith('+'), 'must be before the year 10000')
      .describe("The last sync's asOf. Only later changes are returned"),
    ...paging,
  })
  .check(fitsView);

export type ListParameters = z.output<typeof listParameters>;
export type ChangeParameters = z.output<typeof changeParameters>;

export function pageSize({ limit }: Paging): number {
  return limit ?? DEFAULT_LIMIT;
}
