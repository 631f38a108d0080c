import * as z from 'zod';

import { recipeIdSchema } from '@core/recipe/schema';

import type { Stamp } from '../db/stamp';

/** Where the next page starts. It keeps the first page's stamp, so the next refresh covers a publish between pages. */
export interface Cursor extends Stamp {
  afterId: string;
  /** How many items came before: a ranked search falls back on it when `afterId` has been deleted. */
  seen: number;
}

const fieldsSchema = z.tuple([z.uuid(), z.iso.datetime(), recipeIdSchema, z.string().regex(/^\d{1,9}$/)]);

export function encodeCursor({ catalogId, asOf, afterId, seen }: Cursor): string {
  return Buffer.from([catalogId, asOf, afterId, seen].join(' ')).toString('base64url');
}

export function decodeCursor(text: string): Cursor | undefined {
  const { data } = fieldsSchema.safeParse(Buffer.from(text, 'base64url').toString().split(' '));
  return data && { catalogId: data[0], asOf: data[1], afterId: data[2], seen: Number(data[3]) };
}
