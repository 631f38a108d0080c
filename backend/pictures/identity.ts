import type { ColorHint, PictureBrief } from '@core/recipe/picture-forms';

import { overallHue } from './plan/usual-hues';
import { hashText } from './random';

/** Part of every painting's address: raise it whenever the same brief would paint differently. */
export const PAINTER_VERSION = 5;

/** Three tones of each hue: enough for neighbours to differ, and few enough to compress well. */
const PLACEHOLDERS: Record<ColorHint, readonly [string, string, string]> = {
  white: ['#e6dfd0', '#ddd6c8', '#e4d9c2'],
  cream: ['#e3cfa4', '#dcc69e', '#e6d3b0'],
  yellow: ['#dfb34a', '#d9ae56', '#e2bb62'],
  golden: ['#cf9645', '#d6a35a', '#c48c44'],
  orange: ['#d27a32', '#d98a44', '#c67238'],
  red: ['#b5482c', '#bd5636', '#a8432c'],
  pink: ['#d9929a', '#dca0a0', '#cf8688'],
  purple: ['#7a3a5a', '#84445a', '#6e3850'],
  green: ['#6d8440', '#7a8c48', '#5f7a3e'],
  brown: ['#8f5c34', '#9c6a3e', '#845432'],
  dark: ['#4d3226', '#583828', '#452e26'],
};

/** The colour that stands in for a picture while it loads. */
export function dishColor(brief: PictureBrief): string {
  const tones = PLACEHOLDERS[overallHue(brief)];
  return tones[hashText(brief.recipeId) % tones.length]!;
}
