import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { PictureBrief } from '@core/recipe/picture-forms';
import { recipeSchema, type Recipe } from '@core/recipe/schema';
import { summarise, totalMinutes } from '@core/recipe/summary';

import type { Tables } from '../db/tables';
import { MEDIA_PREFIX, paintingHash, pictureHash, picturePath } from '../media/address';
import { dishColor } from '../pictures/identity';

export interface Publishable {
  recipe: Recipe;
  brief: PictureBrief;
  /** The path of a photo that takes the painting's place. */
  photo?: string;
}

/** A recipe with its picture's addresses, ready but for its stamp. */
export interface Draft extends Publishable {
  pictureHash: string;
  contentHash: string;
}

export function draftOf({ recipe, brief, photo }: Publishable): Draft {
  const hash = photo ? pictureHash(readFileSync(photo)) : paintingHash(brief);
  // Validated here once, so that the server can send what is stored without reading it.
  const pictured = recipeSchema.parse({
    ...recipe,
    imageUrl: MEDIA_PREFIX + picturePath({ recipeId: recipe.id, hash, size: 'full' }),
    thumbUrl: MEDIA_PREFIX + picturePath({ recipeId: recipe.id, hash, size: 'card' }),
    imageColor: dishColor(brief),
    imageKind: photo ? 'photo' : 'illustration',
    updatedAt: '',
  } satisfies Recipe);
  const contentHash = createHash('sha256')
    .update(JSON.stringify([pictured, summarise(pictured), brief]))
    .digest('base64url');
  return { recipe: pictured, brief, photo, pictureHash: hash, contentHash };
}

export function rowOf(draft: Draft, updatedAt: string): Tables['recipes'] {
  const recipe = { ...draft.recipe, updatedAt };
  return {
    id: recipe.id,
    cuisine: recipe.cuisine,
    difficulty: recipe.difficulty,
    total_minutes: totalMinutes(recipe),
    updated_at: updatedAt,
    content_hash: draft.contentHash,
    picture_hash: draft.pictureHash,
    brief_json: draft.photo ? null : JSON.stringify(draft.brief),
    summary_json: JSON.stringify(summarise(recipe)),
    recipe_json: JSON.stringify(recipe),
  };
}
