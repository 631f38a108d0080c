import path from 'node:path';

import { distance } from 'fastest-levenshtein';
import type { ZodError } from 'zod';

/** What is wrong with one field. Steps and their ingredients count from 1, as in `step 2.add 3`. */
export interface Fault {
  field: string;
  message: string;
}

export interface Problem extends Fault {
  file: string;
}

export function formatProblem({ file, field, message }: Problem): string {
  const relative = path.relative(process.cwd(), file);
  return `${relative.startsWith('..') ? file : relative}: ${field}: ${message}`;
}

export function stepField(index: number, field: string): string {
  return `step ${index + 1}.${field}`;
}

export function faultsOf(error: ZodError): Fault[] {
  return error.issues.map(({ path: keys, message }) => ({
    field:
      keys
        .map((key) => (typeof key === 'number' ? ` ${key + 1}` : `.${String(key)}`))
        .join('')
        .replace(/^\.steps /, 'step ')
        .replace(/^\./, '') || 'file',
    message,
  }));
}

const MAX_SUGGESTIONS = 4;

/** The ids most like a mistaken one: misspellings first, then those that share a word with it. */
export function nearIds(wrong: string, ids: readonly string[]): string[] {
  const words = wrong.split('-');
  const remoteness = (id: string): number => {
    const edits = distance(wrong, id);
    if (edits <= Math.min(2, wrong.length / 4)) return edits;
    const shared = id.split('-').filter((word) => words.includes(word)).length;
    return shared > 0 ? 100 - 20 * shared + edits : Infinity;
  };
  return ids
    .map((id) => ({ id, rank: remoteness(id) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ id }) => id);
}

export function unknownId(what: string, wrong: string, suggestions: readonly string[]): string {
  return `unknown ${what} "${wrong}"${suggestions.length > 0 ? `; near: ${suggestions.join(', ')}` : ''}`;
}
