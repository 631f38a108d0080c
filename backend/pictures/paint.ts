import sharp from 'sharp';

import type { PictureBrief } from '@core/recipe/picture-forms';

import { dishColor } from './identity';

export type PictureSize = 'full' | 'card';

const SIZES = { full: { width: 1200, height: 900 }, card: { width: 480, height: 360 } };

/** A dish's picture as WebP. The same brief always gives the same picture. */
export async function paint(brief: PictureBrief, size: PictureSize): Promise<Buffer> {
  return sharp({ create: { ...SIZES[size], channels: 3, background: dishColor(brief) } }).webp().toBuffer();
}
