/**
 * Paints recipes side by side, for an editor to look over:
 *
 *   npx tsx backend/pictures/contact-sheet.ts sheet.webp              one recipe of every form
 *   npx tsx backend/pictures/contact-sheet.ts sheet.webp soup hummus  these forms, cuisines or recipes
 */
import { parseArgs } from 'node:util';

import sharp, { type OverlayOptions } from 'sharp';

import { PICTURE_FORMS, type PictureBrief } from '@core/recipe/picture-forms';

import { loadCatalog } from '../catalog/load';
import { paint } from './paint';
import { hashText } from './random';

const TILE = { width: 400, height: 300, gap: 4 };

function caption({ recipeId, form, color, shape }: PictureBrief): Buffer {
  const words = [`${recipeId}:`, form, color, shape].filter(Boolean).join(' ');
  return Buffer.from(
    `<svg width="${TILE.width}" height="20"><rect width="100%" height="20" opacity="0.6"/>` +
      `<text x="4" y="15" font-family="sans-serif" font-size="14" fill="white">${words}</text></svg>`,
  );
}

/** Up to `each` recipes for every name. Another seed draws another sample. */
function choose(briefs: PictureBrief[], names: readonly string[], each: number, seed: string): PictureBrief[] {
  const shuffled = [...briefs].sort(
    (first, second) => hashText(seed + first.recipeId) - hashText(seed + second.recipeId),
  );
  return names.flatMap((name) => {
    const named = shuffled.filter(({ form, cuisine }) => form === name || cuisine === name);
    return named.length > 0 ? named.slice(0, each) : shuffled.filter(({ recipeId }) => recipeId === name);
  });
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      each: { type: 'string', default: '1' },
      columns: { type: 'string', default: '5' },
      seed: { type: 'string', default: '' },
      bare: { type: 'boolean', default: false },
    },
  });
  const [file, ...names] = positionals;
  if (!file) throw new Error('Name the file to write, then any forms, cuisines or recipe ids.');
  const catalogue = loadCatalog().entries.map((entry) => entry.brief);
  const briefs = choose(catalogue, names.length > 0 ? names : PICTURE_FORMS, Number(values.each), values.seed);
  if (briefs.length === 0) throw new Error(`No recipe, form or cuisine is called ${names.join(' or ')}.`);

  const columns = Math.min(briefs.length, Number(values.columns));
  const layers: OverlayOptions[] = [];
  for (const [index, brief] of briefs.entries()) {
    const left = (index % columns) * (TILE.width + TILE.gap);
    const top = Math.floor(index / columns) * (TILE.height + TILE.gap);
    const tile = sharp(await paint(brief, 'card')).resize(TILE.width, TILE.height);
    layers.push({ input: await tile.png().toBuffer(), left, top });
    if (!values.bare) layers.push({ input: caption(brief), left, top: top + TILE.height - 20 });
  }
  const width = columns * (TILE.width + TILE.gap) - TILE.gap;
  const height = Math.ceil(briefs.length / columns) * (TILE.height + TILE.gap) - TILE.gap;
  await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(layers)
    .toFile(file);
  console.log(`${briefs.length} pictures in ${file}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
