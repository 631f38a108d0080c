import { Command } from 'commander';

import { DEFAULT_CATALOG_DIR } from '../catalog/load';
import { check, stats } from './inspect';

const catalogDir = process.env.CATALOG_DIR || DEFAULT_CATALOG_DIR;
const program = new Command('catalog').description("The editor's tool for the recipe catalogue");

program
  .command('check')
  .description('report what is wrong with the recipes, and with no path also the dictionary and the glossary')
  .argument('[path...]', 'recipe files or folders')
  .action((paths: string[]) => check(catalogDir, paths));

program
  .command('stats')
  .description('count the recipes by cuisine, level, course and allergen')
  .argument('[path...]', 'recipe files or folders')
  .action((paths: string[]) => stats(catalogDir, paths));

program.parseAsync().catch((error: Error) => program.error(error.message));
