import type { Recipe } from '@core/recipe/schema';
import { summarise } from '@core/recipe/summary';
import type { RecipeApi } from '@core/sync/api';

import fixture from './fixtures/recipes.json';

export type Fault = 'unreachable' | 'hang' | 'broken-json' | 'cut-off' | 500;

const TIMEOUT_MS = 10_000;

export const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** The catalogue and its publishes, paged as the backend pages it: by id, with the first page's stamp in the cursor. */
export class MemoryApi implements RecipeApi {
  catalogId = 'first-catalogue';
  pageSize = 2000;
  delayMs = 0;
  fault: Fault | null = null;
  /** Runs before each page after the first. */
  betweenPages = () => {};

  private recipes = new Map((fixture as Recipe[]).map((recipe) => [recipe.id, recipe]));
  private deletedAt = new Map<string, string>();
  private asOf = fixture.map(({ updatedAt }) => updatedAt).reduce((a, b) => (a > b ? a : b));

  /** One transaction, under one new stamp. */
  publish(changed: Recipe[], deletedIds: string[] = []) {
    this.asOf = new Date(Date.parse(this.asOf) + 1000).toISOString();
    for (const recipe of changed) {
      this.recipes.set(recipe.id, { ...recipe, updatedAt: this.asOf });
      this.deletedAt.delete(recipe.id);
    }
    for (const id of deletedIds) {
      this.recipes.delete(id);
      this.deletedAt.set(id, this.asOf);
    }
  }

  all() {
    return [...this.recipes.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  recipe(id: string) {
    return this.recipes.get(id) ?? null;
  }

  /** What changed after `since`, which is everything for the empty string. */
  page(since: string, cursor: string | null) {
    if (cursor) this.betweenPages();
    const [after = '', asOf = this.asOf] = cursor?.split('@') ?? [];
    const rest = this.all().filter(({ id, updatedAt }) => id > after && updatedAt > since);
    const items = rest.slice(0, this.pageSize).map(summarise);
    const nextCursor = rest.length > items.length ? `${items.at(-1)!.id}@${asOf}` : null;
    const page = { items, nextCursor, asOf, catalogId: this.catalogId };
    const deletedIds = cursor ? [] : [...this.deletedAt].filter(([, at]) => at > since).map(([id]) => id);
    return since ? { ...page, deletedIds } : page;
  }

  list = (cursor: string | null) => this.answer(() => this.page('', cursor));
  updatedSince = (since: string, cursor: string | null) =>
    this.answer(() => ({ deletedIds: [], ...this.page(since, cursor) }));
  get = (id: string) => this.answer(() => this.recipe(id));

  private async answer<Result>(read: () => Result) {
    const delayMs = this.fault === 'hang' ? Infinity : this.delayMs;
    if (delayMs > 0) await wait(Math.min(delayMs, TIMEOUT_MS));
    if (delayMs > TIMEOUT_MS) throw new Error('The request timed out');
    if (this.fault) throw new Error(`The request failed: ${this.fault}`);
    return read();
  }
}
