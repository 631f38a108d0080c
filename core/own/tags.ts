import { readName } from '../lines/read-name';
import { sortTags, type Allergen } from '../recipe/vocabulary';
import { normalizeName } from '../text/fold';
import type { ImportedIngredient } from './imported';
import { NO_TAG_CHANGES, type OwnIngredient, type TagChanges } from './schema';

export type Named = Pick<OwnIngredient, 'name' | 'note' | 'tags' | 'unit'>;

export type OwnReading = ReturnType<typeof readName> & { unchecked: boolean };

/** By the cup or the spoon, فرخة is the Levant's fine semolina and not a hen. */
function asMeasured({ name, unit }: Omit<Named, 'tags'>): string {
  return ['cup', 'tbsp', 'tsp'].includes(unit) && /^(ال)?فرخه$/.test(normalizeName(name)) ? 'طحين فرخة' : name;
}

function readWords(line: Omit<Named, 'tags'>): ReturnType<typeof readName> {
  return readName(line.note ? `${asMeasured(line)} (${line.note})` : asMeasured(line));
}

/** What the name says, under the cook's changes. */
export function readOwnIngredient(ingredient: Named): OwnReading {
  const read = readWords(ingredient);
  const { added, removed, confirmed, doubted } = ingredient.tags;
  const allergenTags = sortTags([...read.allergenTags, ...added]).filter((tag) => !removed.includes(tag));
  const dependsOnBrand = read.dependsOnBrand.filter((tag) => allergenTags.includes(tag) && !added.includes(tag));
  const recognised = read.recognised && !doubted;
  return { ...read, allergenTags, dependsOnBrand, recognised, unchecked: !recognised && !confirmed };
}

/** The changes that give this name exactly these tags. */
export function changesFor(ingredient: Named, wanted: readonly Allergen[]): TagChanges {
  const read = readWords(ingredient).allergenTags;
  return {
    ...ingredient.tags,
    added: wanted.filter((tag) => !read.includes(tag)),
    removed: read.filter((tag) => !wanted.includes(tag)),
  };
}

/** What a file says beyond the name is kept as the cook's own change would be. A file never removes a tag. */
export function importedChanges(imported: ImportedIngredient): TagChanges {
  const read = readWords(imported);
  return {
    ...NO_TAG_CHANGES,
    added: imported.allergenTags.filter((tag) => !read.allergenTags.includes(tag)),
    ...(read.recognised && !imported.recognised && { doubted: true }),
  };
}
