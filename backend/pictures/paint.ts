import sharp from 'sharp';

import type { PictureBrief } from '@core/recipe/picture-forms';

import { planScene } from './plan';
import { render } from './render';
import { FRAME } from './scene';

export type PictureSize = 'full' | 'card';

/** Each is painted larger by `oversampling` and then reduced, which is what smooths its edges. */
const SIZES: Record<
  PictureSize,
  { width: number; height: number; oversampling: number; quality: number; effort: number }
> = {
  full: { width: 1200, height: 900, oversampling: 1.2, quality: 82, effort: 2 },
  card: { width: 480, height: 360, oversampling: 1.5, quality: 56, effort: 4 },
};

/** A dish's picture as WebP. The same brief always gives the same picture. It holds the thread while it paints. */
export async function paint(brief: PictureBrief, size: PictureSize): Promise<Buffer> {
  const { width, height, oversampling, quality, effort } = SIZES[size];
  const { pixels, ...painted } = render(planScene(brief), (width * oversampling) / FRAME.width);
  return sharp(pixels, { raw: { ...painted, channels: 3 } })
    .resize(width, height)
    .webp({ quality, effort })
    .toBuffer();
}
