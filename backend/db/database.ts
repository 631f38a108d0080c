import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import { Pool } from 'pg';

import { migrate } from './migrations';
import { readStamp, stampQuery, type Stamp } from './stamp';
import type { Queries, Tables } from './tables';

export interface DatabaseOptions {
  dataDir: string;
  /** PostgreSQL's address. Without it the database is a SQLite file in `dataDir`. */
  databaseUrl?: string;
}

export interface Database {
  queries: Queries;
  /** Runs reads that must all see the same publish. */
  snapshot: <Result>(read: (queries: Queries) => Promise<Result>) => Promise<Result>;
  /** The latest committed publish. Nearly every request asks. */
  stamp: () => Promise<Stamp>;
  close: () => Promise<void>;
}

const LOCK_WAIT_MS = 60_000;
const CONNECT_WAIT_MS = 5_000;

async function openSqlite(dataDir: string): Promise<Database> {
  mkdirSync(dataDir, { recursive: true });
  const file = new Sqlite(path.join(dataDir, 'catalog.db'), { timeout: LOCK_WAIT_MS });
  file.pragma('journal_mode = WAL');
  const queries = new Kysely<Tables>({ dialect: new SqliteDialect({ database: file }) });

  // Kysely neither locks SQLite against a second process nor undoes a migration that stops halfway.
  await sql`begin immediate`.execute(queries);
  await migrate(queries, 'sqlite');
  await sql`commit`.execute(queries);

  // Prepared once, on a connection that is never inside a transaction and so never sees an older publish.
  const watcher = new Sqlite(file.name, { readonly: true });
  const stamp = watcher.prepare(stampQuery(queries).compile().sql);
  return {
    queries,
    snapshot: (read) => queries.transaction().execute(read),
    stamp: async () => stamp.get() as Stamp,
    close: () => {
      watcher.close();
      return queries.destroy();
    },
  };
}

async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECT_WAIT_MS });
  // A broken connection emits an error, which ends the process if nothing listens. Its queries fail by themselves.
  pool.on('error', (error) => console.error(`A database connection was lost: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => undefined));
  const queries = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(queries, 'postgres');
  return {
    queries,
    snapshot: (read) => queries.transaction().setIsolationLevel('repeatable read').execute(read),
    stamp: () => readStamp(queries),
    close: () => queries.destroy(),
  };
}

/** Opens the database and brings its tables up to date. */
export function openDatabase({ dataDir, databaseUrl }: DatabaseOptions): Promise<Database> {
  return databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir);
}
