import sharp from 'sharp';

import type { PictureSize } from '../pictures/paint';

const FRAMES: Record<PictureSize, { width: number; height: number }> = {
  full: { width: 1200, height: 900 },
  card: { width: 480, height: 360 },
};

/** Turns a photo upright and crops it to both sizes. sharp writes no metadata, so the place and the camera are gone. */
export async function preparePhoto(file: string): Promise<Record<PictureSize, Buffer>> {
  const crop = (size: PictureSize): Promise<Buffer> =>
    sharp(file).autoOrient().resize(FRAMES[size]).webp({ quality: 78 }).toBuffer();
  try {
    return { full: await crop('full'), card: await crop('card') };
  } catch (cause) {
    throw new Error(`${file}: cannot be read as a picture`, { cause });
  }
}
