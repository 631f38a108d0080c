import { readName } from '../lines/read-name';
import { sortTags, type Allergen } from '../recipe/vocabulary';
import type { OwnIngredient, TagChanges } from './schema';

type Named = Pick<OwnIngredient, 'name' | 'note' | 'tags'>;

export type OwnReading = ReturnType<typeof readName> & { unchecked: boolean };

function readWords({ name, note }: Pick<Named, 'name' | 'note'>): ReturnType<typeof readName> {
  return readName(note ? `${name} (${note})` : name);
}

/** What the name says, under the cook's changes. */
export function readOwnIngredient(ingredient: Named): OwnReading {
  const read = readWords(ingredient);
  const { added, removed, confirmed } = ingredient.tags;
  const allergenTags = sortTags([...read.allergenTags, ...added]).filter((tag) => !removed.includes(tag));
  const dependsOnBrand = read.dependsOnBrand.filter((tag) => allergenTags.includes(tag) && !added.includes(tag));
  return { ...read, allergenTags, dependsOnBrand, unchecked: !read.recognised && !confirmed };
}

/** The changes that give this name exactly these tags. */
export function changesFor(ingredient: Named, wanted: readonly Allergen[]): TagChanges {
  const read = readWords(ingredient).allergenTags;
  return {
    added: wanted.filter((tag) => !read.includes(tag)),
    removed: read.filter((tag) => !wanted.includes(tag)),
    confirmed: ingredient.tags.confirmed,
  };
}
