import { createHash } from 'node:crypto';

import { foodById } from '@core/foods/dictionary';
import type { PictureBrief } from '@core/recipe/picture-forms';

import { PAINTER_VERSION } from '../pictures/identity';
import type { PictureSize } from '../pictures/paint';

export interface PictureAddress {
  recipeId: string;
  hash: string;
  size: PictureSize;
}

export const PICTURE_SIZES = ['card', 'full'] as const satisfies PictureSize[];
export const MEDIA_PREFIX = '/media/';

/** It need only tell apart the pictures of one recipe, and every digit is paid for in each summary. */
const HASH_LENGTH = 5;
export const PICTURE_FILE = new RegExp(`^([\\w-]{1,80})\\.([\\da-f]{${HASH_LENGTH}})\\.webp$`);

export function pictureHash(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}

/** The painter also reads each food's looks from the dictionary. */
export function paintingHash(brief: PictureBrief): string {
  const looks = brief.foods.map(({ id }) => foodById(id)).map((food) => [food?.kind, food?.color, food?.family]);
  return pictureHash(JSON.stringify([PAINTER_VERSION, brief, looks]));
}

/** The picture's place under both the media route and the media folder. */
export function picturePath({ recipeId, hash, size }: PictureAddress): string {
  return `${size}/${recipeId}.${hash}.webp`;
}
