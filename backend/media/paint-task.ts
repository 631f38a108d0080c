import type { PictureBrief } from '@core/recipe/picture-forms';

import { paint, type PictureSize } from '../pictures/paint';

export interface PaintTask {
  brief: PictureBrief;
  size: PictureSize;
}

export default function paintTask({ brief, size }: PaintTask): Promise<Buffer> {
  return paint(brief, size);
}
