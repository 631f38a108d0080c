import type { ColorHint, PictureBrief } from '@core/recipe/picture-forms';

/** Part of every painting's address: raise it whenever the same brief would paint differently. */
export const PAINTER_VERSION = 1;

const PLACEHOLDERS: Record<ColorHint, string> = {
  white: '#e6dfd0',
  cream: '#e3cfa4',
  yellow: '#dfb34a',
  golden: '#cf9645',
  orange: '#d27a32',
  red: '#b5482c',
  pink: '#d9929a',
  purple: '#7a3a5a',
  green: '#6d8440',
  brown: '#8f5c34',
  dark: '#4d3226',
};

/** The colour that stands in for a picture while it loads. */
export function dishColor(brief: PictureBrief): string {
  return PLACEHOLDERS[brief.color ?? 'golden'];
}
