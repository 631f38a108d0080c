import { I18n, useMakePlural as pluralRuleFrom } from 'i18n-js';
import { ar as arabicPlurals } from 'make-plural/plurals';

import { common } from './strings/common';
import { cooking } from './strings/cooking';
import { finding } from './strings/finding';
import { household } from './strings/household';
import { own } from './strings/own';
import { vocabulary } from './strings/vocabulary';

const ar = { ...vocabulary, ...common, ...finding, ...cooking, ...household, ...own };
type Strings = typeof ar;
export type StringKey = keyof Strings;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Placeholders<Rest> : never;
/** A string with plural forms takes `count`; every placeholder must be given. */
type Names<Entry> = Entry extends string ? Placeholders<Entry> : 'count' | Placeholders<Entry[keyof Entry]>;
type Values<Key extends StringKey> = [Names<Strings[Key]>] extends [never]
  ? []
  : [Record<Names<Strings[Key]>, string | number>];

// Keys such as "unit.g" are flat, so the separator must be something else.
const i18n = new I18n({ ar }, { locale: 'ar', defaultLocale: 'ar', defaultSeparator: '/' });
i18n.pluralization.register('ar', pluralRuleFrom({ pluralizer: arabicPlurals }));

/** Lists ask for the same few counts again and again, and i18n-js is slow to find a plural. */
const counted = new Map<string, string>();

export function t<Key extends StringKey>(key: Key, ...[values]: Values<Key>): string {
  if (!values) return ar[key] as string;
  const { count, ...others } = values as { count?: number };
  if (Object.keys(others).length > 0) return i18n.t(key, values);
  const name = `${key}/${count}`;
  if (!counted.has(name)) counted.set(name, i18n.t(key, { count }));
  return counted.get(name)!;
}
