import * as z from 'zod';

import { choiceSchema } from '@core/allergens/fit';
import { sessionSchema } from '@core/cooking/session';
import { dailyPickSchema } from '@core/daily/pick';
import { draftSchema } from '@core/own/form';
import { ownRecipeSchema } from '@core/own/schema';
import { planSlotSchema } from '@core/plan/week';
import { summarySchema } from '@core/recipe/schema';
import { ALLERGENS, MAX_PEOPLE } from '@core/recipe/vocabulary';
import { shoppingItemSchema } from '@core/shopping/list';

/** Raise it when a saved shape changes, and convert older records in `readRecord`. */
export const FORMAT_VERSION = 1;

const people = z.int().min(1).max(MAX_PEOPLE);

/** Everything that the app saves, as collections of records by id. Each record is one row in storage. */
export const RECORD_SCHEMAS = {
  settings: z.object({
    allergens: z.array(z.enum(ALLERGENS)),
    allergyMode: z.enum(['hide', 'warn']),
    defaultPeople: people,
    theme: z.enum(['system', 'light', 'dark']),
    level: z.enum(['beginner', 'experienced']).nullable(),
    onboarded: z.boolean(),
  }),
  favorites: z.object({ recipeId: z.string(), addedAt: z.iso.datetime() }),
  history: z.object({ id: z.string(), recipeId: z.string(), people, cookedAt: z.iso.datetime() }),
  sessions: sessionSchema,
  shopping: shoppingItemSchema,
  plan: planSlotSchema,
  choices: z.array(choiceSchema),
  picks: dailyPickSchema,
  downloads: z.object({
    recipeId: z.string(),
    downloadedAt: z.iso.datetime(),
    bytes: z.int(),
    recipeFile: z.string(),
    imageFile: z.string().nullable(),
    summary: summarySchema,
  }),
  /** The people counts that the cook set on a day, by recipe. */
  counts: z.object({ date: z.iso.date(), people: z.record(z.string(), people) }),
  /** Text waiting in Import. */
  pasted: z.string(),
  hintsShown: z.literal(true),
  drafts: draftSchema,
  // Last, so that a deletion cut short leaves the recipe and not the slots that point to it.
  recipes: ownRecipeSchema,
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends Collection> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
export type Saved = { [Name in Collection]: Record<string, RecordOf<Name>> };
/** Records to write by id, with null for those to delete. */
export type Changes = { [Name in Collection]?: Record<string, RecordOf<Name> | null> };

export type Settings = RecordOf<'settings'>;
export type Download = RecordOf<'downloads'>;
export type HistoryEntry = RecordOf<'history'>;

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];
export const SETTINGS_ID = 'main';

/** Ids come from links, so a collection has no prototype in which "constructor" would find something. */
export function newCollection(records?: object): Record<string, unknown> {
  return Object.assign(Object.create(null), records);
}

export function nothingSaved(): Saved {
  return Object.fromEntries(COLLECTIONS.map((name) => [name, newCollection()])) as Saved;
}

/** Thrown for data from a later release, which this one must leave alone. */
export class NewerFormatError extends Error {}

/** A record as this release knows it. Throws if it is damaged. */
export function readRecord<Name extends Collection>(name: Name, version: number, data: unknown): RecordOf<Name> {
  if (version > FORMAT_VERSION) throw new NewerFormatError();
  return RECORD_SCHEMAS[name].parse(data) as RecordOf<Name>;
}
