import { Command } from 'commander';

import { exitWith, listen } from './listen';
import { seedDatabase } from './publish/seed';
import { readSettings } from './settings';

new Command('api')
  .description('Serves the recipe API. docs/hosting.md lists the environment variables.')
  .option('--web', 'also serve the built web app')
  .option('--publish', 'publish the catalogue first, even if the database has one')
  .action(async ({ web, publish }: { web?: boolean; publish?: boolean }) => {
    const settings = readSettings();
    await seedDatabase(settings, publish);
    await listen({ ...settings, webDir: web ? settings.webDir : undefined });
  })
  .parseAsync()
  .catch(exitWith);
