import * as z from 'zod';

import type { Summary } from '../recipe/schema';
import type { Snapshot } from './snapshot';
import { readTape, tapeSchema, writeTape } from './tape';

/** Raise it when the fields or their order change. An older file is then refused, and the app syncs afresh. */
const SHAPE = 1;

const fileSchema = z.object({
  shape: z.literal(SHAPE),
  catalogId: z.string(),
  // The server would refuse any other, and no correction would ever arrive.
  asOf: z.iso.datetime(),
  tape: tapeSchema,
});

/** A picture's address is a folder that all share, the dish's id, and an ending. */
function aroundId({ id, thumbUrl }: Summary): [folder: string | null, ending: string] {
  const at = thumbUrl?.lastIndexOf(id) ?? -1;
  return thumbUrl && at >= 0 ? [thumbUrl.slice(0, at), thumbUrl.slice(at + id.length)] : [null, thumbUrl ?? ''];
}

/** A snapshot as text that is quick to read, since every start reads it whole. */
export function packSnapshot({ catalogId, asOf, summaries }: Snapshot): string {
  const tape = writeTape(({ text, shared, list }) =>
    list(summaries, (dish) => {
      const [folder, ending] = aroundId(dish);
      text(dish.id);
      shared(folder);
      text(ending);
      text(dish.title);
      list(dish.aliases, text);
      shared(dish.allergens);
      shared(dish.dependsOnBrand);
      shared(dish.totalMinutes);
      shared(dish.imageColor);
      shared(dish.cuisine);
      shared(dish.course);
      shared(dish.difficulty);
      shared(dish.updatedAt);
      shared(dish.labels);
      list(dish.foodIds, shared);
    }),
  );
  return JSON.stringify({ shape: SHAPE, catalogId, asOf, tape });
}

/** Throws if it is damaged, or of another shape. */
export function unpackSnapshot(packed: string): Snapshot {
  const { catalogId, asOf, tape } = fileSchema.parse(JSON.parse(packed));
  const { text, shared, list } = readTape(tape);
  const summaries = list((): Summary => {
    const id = text();
    const folder = shared<string | null>();
    const ending = text();
    return {
      id,
      thumbUrl: folder === null ? ending || null : folder + id + ending,
      title: text(),
      aliases: list(text),
      allergens: shared(),
      dependsOnBrand: shared(),
      totalMinutes: shared(),
      imageColor: shared(),
      cuisine: shared(),
      course: shared(),
      difficulty: shared(),
      updatedAt: shared(),
      labels: shared(),
      foodIds: list(shared<string>),
    };
  });
  return { catalogId, asOf, summaries };
}
