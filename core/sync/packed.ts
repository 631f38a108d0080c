import * as z from 'zod';

import type { Summary } from '../recipe/schema';
import type { Snapshot } from './snapshot';

type Field<Name extends keyof Summary> = Summary[Name];

/** A summary without its keys. The numbers are places in the file's `words`; allergens stay spelt out. */
type Row = [
  id: string,
  title: string,
  aliases: string[],
  allergens: string[],
  dependsOnBrand: string[],
  totalMinutes: number,
  thumbUrl: Field<'thumbUrl'>,
  imageColor: Field<'imageColor'>,
  cuisine: number,
  course: number,
  difficulty: number,
  updatedAt: number,
  foodIds: number[],
  labels: number[],
];

const fileSchema = z.object({
  catalogId: z.string(),
  // The server would refuse any other, and no correction would ever arrive.
  asOf: z.iso.datetime(),
  words: z.array(z.string()),
  rows: z.custom<Row[]>(Array.isArray),
});

/** A snapshot as text, under half the size of its plain JSON, since every start reads it. */
export function packSnapshot({ catalogId, asOf, summaries }: Snapshot): string {
  const places = new Map<string, number>();
  const place = (word: string): number => places.get(word) ?? places.set(word, places.size).size - 1;
  const rows = summaries.map((dish): Row => [
    dish.id,
    dish.title,
    dish.aliases,
    dish.allergens,
    dish.dependsOnBrand,
    dish.totalMinutes,
    dish.thumbUrl,
    dish.imageColor,
    place(dish.cuisine),
    place(dish.course),
    place(dish.difficulty),
    place(dish.updatedAt),
    dish.foodIds.map(place),
    dish.labels.map(place),
  ]);
  return JSON.stringify({ catalogId, asOf, words: [...places.keys()], rows });
}

function text(value: unknown): string {
  if (typeof value !== 'string') throw new Error('A summary is damaged');
  return value;
}

function texts(list: string[]): string[] {
  list.forEach(text);
  return list;
}

/** Throws if it is damaged. Each summary was validated as it arrived, so this checks only what search and the allergen rule read. */
export function unpackSnapshot(packed: string): Snapshot {
  const { catalogId, asOf, words, rows } = fileSchema.parse(JSON.parse(packed));
  const word = (place: number): string => text(words[place]);
  const summaries = rows.map((row): Summary => ({
    id: text(row[0]),
    title: text(row[1]),
    aliases: texts(row[2]),
    allergens: texts(row[3]),
    dependsOnBrand: texts(row[4]),
    totalMinutes: row[5],
    thumbUrl: row[6],
    imageColor: row[7],
    cuisine: word(row[8]) as Field<'cuisine'>,
    course: word(row[9]) as Field<'course'>,
    difficulty: word(row[10]) as Field<'difficulty'>,
    updatedAt: word(row[11]),
    foodIds: row[12].map(word),
    labels: row[13].map(word),
  }));
  return { catalogId, asOf, summaries };
}
