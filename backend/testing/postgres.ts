import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

export interface Postgres {
  /** The address of a new, empty database. */
  createDatabase: () => Promise<string>;
  stop: () => void;
}

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = { uid: 65534, gid: 65534 };

function findPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const initdb = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.map((name) => path.join(DEBIAN_HOME, name, 'bin')),
  ]
    .map((folder) => path.join(folder, 'initdb'))
    .find(existsSync);
  return initdb && path.dirname(realpathSync(initdb));
}

const PROGRAMS = findPrograms();

/** A developer without PostgreSQL can still run the other tests. CI may not skip these. */
export const describePostgres = PROGRAMS || process.env.CI ? describe : describe.skip;

/** A server of the tests' own, reached only through a socket in its folder. */
export function startPostgres(): Postgres {
  if (!PROGRAMS) throw new Error('These tests need PostgreSQL: initdb was not found.');
  const folder = mkdtempSync(path.join(tmpdir(), 'pg-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? NOBODY : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(path.join(PROGRAMS, program), ['-D', 'data', ...args], { cwd: folder, stdio: 'pipe', ...user });
  };
  run('initdb', '--username=cook', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  run('pg_ctl', 'start', '--wait', '--log=log', '-o', `-k ${folder} -c listen_addresses= -c fsync=off`);

  const urlOf = (name: string): string => `postgres://cook@localhost/${name}?host=${encodeURIComponent(folder)}`;
  let created = 0;
  return {
    async createDatabase(): Promise<string> {
      const name = `catalogue_${(created += 1)}`;
      const client = new Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`).finally(() => client.end());
      return urlOf(name);
    },
    stop(): void {
      run('pg_ctl', 'stop', '--wait', '--mode=immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
