import { Command, InvalidArgumentError } from 'commander';

import { MAX_PEOPLE } from '@core/recipe/vocabulary';

import { readSettings } from '../settings';
import { check, stats } from './inspect';

function people(text: string): number {
  const count = Number(text);
  if (Number.isInteger(count) && count >= 1 && count <= MAX_PEOPLE) return count;
  throw new InvalidArgumentError(`Give a number of people from 1 to ${MAX_PEOPLE}.`);
}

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

program
  .command('lines')
  .description('show how each ingredient line on standard input is read, as one JSON array a line')
  .option('--from <people>', 'the people that the amounts feed', people)
  .option('--to <people>', 'the people to scale them for', people)
  .action(async (options: { from?: number; to?: number }) => (await import('./lines')).linesCommand(options));

program
  .command('read')
  .description("show how the app's Import reads each file, as one JSON object a line")
  .argument('<file...>', 'recipes as text or JSON')
  .action(async (files: string[]) => (await import('./read')).readCommand(files));

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
