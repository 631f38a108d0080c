import * as z from 'zod';

import { warnOfBoth } from '../allergens/verdict';
import { ingredientSchema, recipeSchema, type Recipe } from '../recipe/schema';
import { MAX_PEOPLE, sortTags } from '../recipe/vocabulary';
import { idleTimer, timerSchema, type Timer } from './timer';

/** The checklist comes before the first step. */
export const CHECKLIST_PAGE = -1;

export const sessionSchema = z.object({
  /** Also the id of its History entry, so that finishing twice still writes one. */
  id: z.string(),
  recipeId: z.string(),
  /** Its own copy, so that the dish outlives the network and the catalogue. */
  recipe: recipeSchema.extend({ ingredients: z.array(ingredientSchema.extend({ unchecked: z.boolean().optional() })) }),
  people: z.int().min(1).max(MAX_PEOPLE),
  /** The plan slot that it was begun from. */
  slot: z.string().optional(),
  page: z.int().min(CHECKLIST_PAGE),
  /** The page that the cook was on when a timer took them back to an earlier step. */
  returnTo: z.int().optional(),
  view: z.enum(['pages', 'list']),
  gathered: z.array(z.string()),
  doneSteps: z.array(z.int()),
  timers: z.array(timerSchema),
  openedAt: z.iso.datetime(),
});
export type CookSession = z.infer<typeof sessionSchema>;

/** A session apart from its ticks, which change often and concern few parts of the screen. */
export type Cooking = Omit<CookSession, 'doneSteps' | 'gathered'>;

export function newSession(
  start: Pick<CookSession, 'id' | 'recipe' | 'people' | 'slot' | 'view' | 'openedAt'>,
): CookSession {
  const timers = start.recipe.steps.flatMap(({ index, timerSeconds }) =>
    timerSeconds ? idleTimer(index, timerSeconds) : [],
  );
  return { ...start, recipeId: start.recipe.id, page: CHECKLIST_PAGE, gathered: [], doneSteps: [], timers };
}

export function timerOf(session: Cooking, stepIndex: number): Timer | undefined {
  return session.timers.find((timer) => timer.stepIndex === stepIndex);
}

export function withTimer(session: CookSession, timer: Timer): CookSession {
  const others = session.timers.filter(({ stepIndex }) => stepIndex !== timer.stepIndex);
  return { ...session, timers: [...others, timer].sort((a, b) => a.stepIndex - b.stepIndex) };
}

/** Turning to a page. A jump back for a timer leaves a way to return, which lasts until the cook is that far again. */
export function turnedTo(session: Cooking, page: number, forTimer = false): Pick<Cooking, 'page' | 'returnTo'> {
  const furthest = session.returnTo ?? (forTimer ? session.page : page);
  return { page, returnTo: furthest > page ? furthest : undefined };
}

/** Whether leaving a step should offer its timer: it was never started, and the step is not marked done. */
export function hasForgottenTimer(session: CookSession, stepIndex: number): boolean {
  return timerOf(session, stepIndex)?.state === 'idle' && !session.doneSteps.includes(stepIndex);
}

/** The open step, or when that is done the next that is not. */
export function stepToDo({ page, doneSteps, recipe }: CookSession): number {
  const open = Math.max(page, 0);
  return recipe.steps.find(({ index }) => index >= open && !doneSteps.includes(index))?.index ?? open;
}

export function hasProgress(session: CookSession): boolean {
  return (
    session.page > 0 ||
    session.doneSteps.length + session.gathered.length > 0 ||
    session.timers.some(({ state }) => state !== 'idle')
  );
}

/**
 * Brings a newer version of the recipe to a dish on the stove. Steps must not move under the cook's marks and timers,
 * so when there are any and the steps' number has changed, the old copy stays and takes only the allergens.
 */
export function withCorrection(session: CookSession, latest: Recipe): CookSession {
  const { recipe } = session;
  if (!hasProgress(session)) return { ...newSession({ ...session, recipe: latest }), page: session.page };
  if (latest.steps.length === recipe.steps.length) {
    const started = session.timers.filter(({ state }) => state !== 'idle');
    return started.reduce(withTimer, {
      ...session,
      recipe: latest,
      timers: newSession({ ...session, recipe: latest }).timers,
    });
  }
  const portions = latest.ingredients.flatMap((ingredient) => [ingredient, ...ingredient.swaps]);
  const retag = <Item extends (typeof portions)[number]>(item: Item): Item => {
    const now = portions.find(({ normalizedName }) => normalizedName === item.normalizedName);
    return now
      ? {
          ...item,
          allergenTags: sortTags([...item.allergenTags, ...now.allergenTags]),
          dependsOnBrand: now.dependsOnBrand,
        }
      : item;
  };
  const ingredients = recipe.ingredients.map((ingredient) => ({
    ...retag(ingredient),
    swaps: ingredient.swaps.map(retag),
  }));
  return { ...session, recipe: { ...warnOfBoth(recipe, latest), ingredients, updatedAt: latest.updatedAt } };
}
