import glossary from '@catalog/techniques.json';

import type { Level } from '../recipe/vocabulary';

export interface Technique {
  id: string;
  name: string;
  level: Level;
  heat: boolean;
  how: string;
  mistake: string;
}

export const TECHNIQUES = glossary as Technique[];

const BY_ID = new Map(TECHNIQUES.map((technique) => [technique.id, technique]));

/** The glossary entries for these ids, once each. Ids from a newer catalogue are passed over. */
export function techniquesOf(ids: readonly string[]): Technique[] {
  return [...new Set(ids)].flatMap((id) => BY_ID.get(id) ?? []);
}
