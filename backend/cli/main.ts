import { Command } from 'commander';

import { readSettings } from '../settings';
import { check, stats } from './inspect';

const program = new Command('catalog').description("The editor's tool for the recipe catalogue");

program
  .command('check')
  .description('report what is wrong with the recipes, and with no path also the dictionary and the glossary')
  .argument('[path...]', 'recipe files or folders')
  .action((paths: string[]) => check(readSettings().catalogDir, paths));

program
  .command('stats')
  .description('count the recipes by cuisine, level, course and allergen')
  .argument('[path...]', 'recipe files or folders')
  .action((paths: string[]) => stats(readSettings().catalogDir, paths));

// The other commands load when they run, so that check does not wait for the database drivers and the painter.
program
  .command('publish')
  .description('check the catalogue, make the database hold it, then paint the missing pictures')
  .option('--no-paint', 'leave the pictures to be painted on request')
  .action(async (options: { paint: boolean }) => (await import('./publish')).publishCommand(readSettings(), options));

program
  .command('export')
  .description('print every recipe as the API serves it, one JSON object a line')
  .action(async () => (await import('./export')).exportCommand(readSettings()));

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
