import type { Kysely } from 'kysely';

/** Stamps are `toISOString` text, which sorts alike in both databases. */
export interface Tables {
  /** Exactly one row. */
  catalog: { catalog_id: string; as_of: string };
  recipes: {
    id: string;
    cuisine: string;
    difficulty: string;
    total_minutes: number;
    updated_at: string;
    content_hash: string;
    picture_hash: string;
    /** Null when the recipe has a photo. */
    brief_json: string | null;
    summary_json: string;
    recipe_json: string;
  };
  deletions: { id: string; deleted_at: string };
  /** Kept here and not on a disk, so that every server of one database has them. */
  photos: { recipe_id: string; full: Buffer; card: Buffer };
}

export type Queries = Kysely<Tables>;

export const NEVER_PUBLISHED = new Date(0).toISOString();
