import { LRUCache } from 'lru-cache';

import type { Summary } from '@core/recipe/schema';
import { buildIndex, type SearchIndex } from '@core/search/index';
import { searchText } from '@core/search/query';

import type { Database } from '../db/database';
import { isSameStamp, readStamp, shareFreshReads, type Stamp } from '../db/stamp';
import type { Queries } from '../db/tables';
import { Answer } from '../http/answer';
import { withOrigin } from './origin';
import type { Edition } from './pages';

export type Render = (edition: Edition) => Promise<string | undefined>;

/** An answer, or its absence, and the publish that it was read from. */
interface Reading {
  stamp: Stamp;
  answer?: Answer;
}

const CACHE_BYTES = 96 * 1024 * 1024;
/** Covers an entry's bookkeeping, so that a flood of tiny answers is bounded too. */
const ENTRY_BYTES = 1024;

/** Reads the catalogue for the API. It keeps answers in memory, and uses one only while its publish is the latest. */
export class CatalogReader {
  readonly latestStamp = shareFreshReads(() => this.database.stamp());

  private readonly readings = new LRUCache<string, Reading>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ answer }, key) => ENTRY_BYTES + key.length + (answer?.size ?? 0),
  });
  private readonly underWay = new Map<string, Promise<Reading>>();
  private searchable?: { stamp: Stamp; index: SearchIndex };

  constructor(private readonly database: Database) {}

  /** What `render` gives for the latest publish. `url` must hold everything that it depends on. */
  async answer(origin: string, url: string, render: Render): Promise<Answer | undefined> {
    const stamp = await this.latestStamp();
    const key = origin + url;
    const kept = this.readings.get(key);
    if (kept && isSameStamp(kept.stamp, stamp)) return kept.answer;

    // After a publish every client asks for the same few pages at once.
    const job = `${stamp.catalogId} ${stamp.asOf} ${key}`;
    const pending = this.underWay.get(job) ?? this.read(origin, render).finally(() => this.underWay.delete(job));
    this.underWay.set(job, pending);
    const reading = await pending;
    this.readings.set(key, reading);
    return reading.answer;
  }

  private read(origin: string, render: Render): Promise<Reading> {
    return this.database.snapshot(async (queries) => {
      const stamp = await readStamp(queries);
      const search = async (words: string): Promise<Summary[]> =>
        searchText(await this.indexAt(stamp, queries), words).dishes;
      const json = await render({ queries, stamp, search });
      return { stamp, answer: json === undefined ? undefined : new Answer(withOrigin(json, origin)) };
    });
  }

  private async indexAt(stamp: Stamp, queries: Queries): Promise<SearchIndex> {
    if (this.searchable && isSameStamp(this.searchable.stamp, stamp)) return this.searchable.index;
    const rows = await queries.selectFrom('recipes').select('summary_json').orderBy('id').execute();
    const index = buildIndex(rows.map((row): Summary => JSON.parse(row.summary_json)));
    this.searchable = { stamp, index };
    return index;
  }
}
