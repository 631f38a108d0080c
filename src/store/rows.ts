import * as z from 'zod';

import { COLLECTIONS, FORMAT_VERSION, readRecord, type Collection, type RecordOf } from './saved';

export interface RowAddress {
  name: Collection;
  id: string;
}

/** Android writes a row over 2 MB, and then fails to read it. */
const MAX_ROW_BYTES = 2_000_000;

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
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  // A character takes three bytes at most, so only a long text needs measuring.
  if (text.length * 3 > MAX_ROW_BYTES && new TextEncoder().encode(text).length > MAX_ROW_BYTES)
    throw new Error('The record is too large to be read back');
  return text;
}

export function decodeRow(name: Collection, text: string): RecordOf<Collection> {
  const { version, data } = rowSchema.parse(JSON.parse(text));
  return readRecord(name, version, data);
}
