import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

import { Command } from 'commander';

import { exitWith, listen } from './listen';
import { seedDatabase } from './publish/seed';
import { readSettings, type Settings } from './settings';

/** Set by scripts/build-server.mjs. The edition is a hash of the catalogue and the code that publishes it. */
declare const PACKAGE: { version: string; edition: string };

const PACKAGE_DIR = path.resolve(__dirname, '../..');
const PACKED = { CATALOG_DIR: path.join(PACKAGE_DIR, 'catalog'), WEB_DIR: path.join(PACKAGE_DIR, 'dist/web') };

function userDataDir(): string {
  const { LOCALAPPDATA, XDG_DATA_HOME } = process.env;
  const folders: Partial<Record<NodeJS.Platform, string>> = {
    win32: LOCALAPPDATA,
    darwin: path.join(homedir(), 'Library/Application Support'),
  };
  return path.join(folders[process.platform] || XDG_DATA_HOME || path.join(homedir(), '.local/share'), 'recipe-guide');
}

/** An upgrade must bring its corrected recipes with it, but must not overwrite what an editor publishes. */
async function seedOrUpgrade(settings: Settings): Promise<void> {
  if (settings.databaseUrl || settings.catalogDir !== PACKED.CATALOG_DIR) return seedDatabase(settings);
  const marker = path.join(settings.dataDir, 'edition');
  await seedDatabase(settings, existsSync(marker) && readFileSync(marker, 'utf8') !== PACKAGE.edition);
  writeFileSync(marker, PACKAGE.edition);
}

new Command('recipe-guide')
  .description('Serves the cooking app and its catalogue. Reads PORT (4000), HOST, DATA_DIR and DATABASE_URL.')
  .version(PACKAGE.version)
  .option('--no-web', 'serve the API alone')
  .action(async ({ web }: { web: boolean }) => {
    const settings = readSettings(process.env, { ...PACKED, DATA_DIR: userDataDir() });
    await seedOrUpgrade(settings);
    await listen({ ...settings, webDir: web ? settings.webDir : undefined });
  })
  .parseAsync()
  .catch(exitWith);
