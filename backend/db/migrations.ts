import { randomUUID } from 'node:crypto';

import { Migrator, sql, type Migration } from 'kysely';

import { NEVER_PUBLISHED, type Queries } from './tables';

export type Engine = 'sqlite' | 'postgres';

const COLUMN_TYPES = {
  sqlite: { sortedText: sql`text`, bytes: sql`blob` },
  // Byte order, as in SQLite: a locale's order would ignore the hyphens in ids.
  postgres: { sortedText: sql`text collate "C"`, bytes: sql`bytea` },
};

function migrationsFor(engine: Engine): Record<string, Migration> {
  const { sortedText, bytes } = COLUMN_TYPES[engine];
  return {
    '001-catalogue': {
      async up(db: Queries): Promise<void> {
        await db.schema
          .createTable('catalog')
          .addColumn('catalog_id', 'text', (column) => column.primaryKey())
          .addColumn('as_of', 'text', (column) => column.notNull())
          .execute();
        await db.insertInto('catalog').values({ catalog_id: randomUUID(), as_of: NEVER_PUBLISHED }).execute();
        await db.schema
          .createTable('recipes')
          .addColumn('id', sortedText, (column) => column.primaryKey())
          .addColumn('cuisine', 'text', (column) => column.notNull())
          .addColumn('difficulty', 'text', (column) => column.notNull())
          .addColumn('total_minutes', 'integer', (column) => column.notNull())
          .addColumn('updated_at', sortedText, (column) => column.notNull())
          .addColumn('content_hash', 'text', (column) => column.notNull())
          .addColumn('picture_hash', 'text', (column) => column.notNull())
          .addColumn('brief_json', 'text')
          .addColumn('summary_json', 'text', (column) => column.notNull())
          .addColumn('recipe_json', 'text', (column) => column.notNull())
          .execute();
        await db.schema.createIndex('recipes_by_update').on('recipes').column('updated_at').execute();
        await db.schema.createIndex('recipes_by_cuisine').on('recipes').columns(['cuisine', 'id']).execute();
        await db.schema
          .createTable('deletions')
          .addColumn('id', sortedText, (column) => column.primaryKey())
          .addColumn('deleted_at', sortedText, (column) => column.notNull())
          .execute();
        await db.schema
          .createTable('photos')
          .addColumn('recipe_id', 'text', (column) => column.primaryKey())
          .addColumn('full', bytes, (column) => column.notNull())
          .addColumn('card', bytes, (column) => column.notNull())
          .execute();
      },
    },
  };
}

export async function migrate(db: Queries, engine: Engine): Promise<void> {
  const provider = { getMigrations: async (): Promise<Record<string, Migration>> => migrationsFor(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
