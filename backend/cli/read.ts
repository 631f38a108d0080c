import { readFileSync, statSync } from 'node:fs';

import { PROBLEMS } from '@core/import/problems';
import { readRecipe } from '@core/import/read-recipe';
import { MAX_IMPORT_BYTES, type ImportResult } from '@core/own/imported';

const UNREADABLE: ImportResult = { errors: [{ field: 'file', message: 'تعذّر فتح الملف.' }] };

function readFile(file: string): ImportResult {
  let text: string;
  try {
    if (statSync(file).size > MAX_IMPORT_BYTES) return { errors: [PROBLEMS.tooLarge] };
    text = readFileSync(file, 'utf8');
  } catch {
    return UNREADABLE;
  }
  return readRecipe(text);
}

export function readCommand(files: readonly string[]): void {
  for (const file of files) console.log(JSON.stringify({ file, ...readFile(file) }));
}
