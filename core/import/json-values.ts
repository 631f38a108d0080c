import { tidyLine } from '../text/tidy';
import { plainText } from './markup';
import { LINE_END } from './text-lines';

export type JsonObject = Record<string, unknown>;

export function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** JSON-LD writes one value or a list of them alike. */
export function listOf(value: unknown): unknown[] {
  if (value === undefined || value === null) return [];
  return Array.isArray(value) ? value.flatMap(listOf) : [value];
}

/** The first of these keys that holds something. */
export function field(object: JsonObject, ...keys: string[]): unknown {
  return keys.map((key) => object[key]).find((value) => value !== '' && listOf(value).length > 0);
}

/** The tidy lines of a string, a number, a `{"@value"}` or a list of them. */
export function linesOf(value: unknown): string[] {
  return listOf(value).flatMap((item) => {
    if (isObject(item)) return linesOf(field(item, '@value', 'name', 'text', 'value'));
    if (typeof item !== 'string' && typeof item !== 'number') return [];
    return plainText(String(item)).split(LINE_END).map(tidyLine).filter(Boolean);
  });
}

export function textOf(value: unknown): string {
  return linesOf(value).join(' ');
}

/** Walks level by level, so that no nesting can overflow the stack. */
export function isDeeperThan(value: unknown, limit: number): boolean {
  let level: unknown[] = [value];
  for (let depth = 0; level.length > 0; depth++) {
    if (depth > limit) return true;
    level = level.flatMap((item) => (typeof item === 'object' && item !== null ? Object.values(item) : []));
  }
  return false;
}
