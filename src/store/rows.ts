import * as z from 'zod';

import { COLLECTIONS, FORMAT_VERSION, readRecord, type Collection, type RecordOf } from './saved';

export interface RowAddress {
  name: Collection;
  id: string;
}

const rowSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function rowKey({ name, id }: RowAddress): string {
  return `saved/${name}/${id}`;
}

/** Undefined for a key that is not one of our rows. */
export function rowAddress(key: string): RowAddress | undefined {
  const [, collection, id] = /^saved\/(\w+)\/(.+)$/.exec(key) ?? [];
  const name = COLLECTIONS.find((known) => known === collection);
  return name && id ? { name, id } : undefined;
}

export function encodeRow(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decodeRow(name: Collection, text: string): RecordOf<Collection> {
  const { version, data } = rowSchema.parse(JSON.parse(text));
  return readRecord(name, version, data);
}
