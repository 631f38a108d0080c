import { spawn, spawnSync, type ChildProcess, type SpawnSyncReturns } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

type Variables = Record<string, string>;

export interface ServerProcess {
  url: string;
  output: () => string;
  /** Sends SIGTERM, and gives the exit code. */
  stop: () => Promise<number | null>;
}

export const ROOT = path.resolve(__dirname, '../..');
const UNSET = { CATALOG_DIR: '', DATABASE_URL: '', PUBLIC_URL: '', TRUST_PROXY: '', RATE_LIMIT: '' };

function environment(variables: Variables): NodeJS.ProcessEnv {
  return { ...process.env, ...UNSET, HOST: '127.0.0.1', PORT: '0', ...variables };
}

export function runCatalog(args: string[], variables: Variables = {}, input: string = ''): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--import', 'tsx', 'backend/cli/main.ts', ...args], {
    cwd: ROOT,
    env: environment(variables),
    encoding: 'utf8',
    input,
  });
}

/** Call in a `describe` or at the top of a file. Gives a starter of API processes, which end after each test. */
export function serverProcesses(): (variables: Variables, command?: string[]) => Promise<ServerProcess> {
  const children: ChildProcess[] = [];
  afterEach(() => children.splice(0).forEach((child) => child.kill('SIGKILL')));

  return (variables, command = ['--import', 'tsx', 'backend/main.ts']) =>
    new Promise((resolve, reject) => {
      const child = spawn(process.execPath, command, { cwd: ROOT, env: environment(variables) });
      children.push(child);
      const closed = once(child, 'close');
      const stop = async (): Promise<number | null> => {
        child.kill('SIGTERM');
        return (await closed)[0];
      };
      let output = '';
      const read = (chunk: Buffer): void => {
        output += chunk;
        const url = /is at (\S+)/.exec(output)?.[1];
        if (url) resolve({ url, output: () => output, stop });
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      void closed.then(() => reject(new Error(output)));
    });
}
