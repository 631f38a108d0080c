/** Draws the app's icons into assets/images/: `npx tsx backend/pictures/app-icon.ts`. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const EMERALD = '#047857';
const FOLDER = 'assets/images';

const STEAM = [
  { x: 392, y: 352 },
  { x: 512, y: 300 },
  { x: 632, y: 352 },
].map(({ x, y }) => `<path d="M${x} ${y}c-44-52 44-84 0-140"/>`);

/** A lidded pot under three wisps of steam, centred on a square of 1024. */
const POT = `
  <g fill="none" stroke="white" stroke-width="36" stroke-linecap="round" stroke-linejoin="round">
    ${STEAM.join('')}
    <path d="M262 604h-58a30 30 0 0 0 0 76h58M762 604h58a30 30 0 0 1 0 76h-58"/>
  </g>
  <g fill="white">
    <rect x="462" y="364" width="100" height="44" rx="22"/>
    <rect x="492" y="390" width="40" height="50"/>
    <path d="M250 522a18 18 0 0 1-11-32c60-42 160-64 273-64s213 22 273 64a18 18 0 0 1-11 32z"/>
    <path d="M268 550h488a16 16 0 0 1 16 16v166a124 124 0 0 1-124 124H376a124 124 0 0 1-124-124V566a16 16 0 0 1 16-16z"/>
  </g>`;

interface Icon {
  file: string;
  size: number;
  /** The pot's share of its full size. */
  scale: number;
  /** The emerald ground's corner radius. Without one the ground is transparent. */
  corner?: number;
}

const ICONS: Icon[] = [
  { file: 'icon.png', size: 1024, scale: 0.94, corner: 0 },
  // Android may mask an adaptive icon to a circle of 61% of its width.
  { file: 'adaptive-icon.png', size: 1024, scale: 0.68 },
  { file: 'splash-icon.png', size: 1024, scale: 0.9, corner: 512 },
  { file: 'notification-icon.png', size: 96, scale: 1.3 },
  { file: 'favicon.png', size: 64, scale: 1.12, corner: 220 },
];

async function draw({ file, size, scale, corner }: Icon): Promise<void> {
  const ground = corner === undefined ? '' : `<rect width="1024" height="1024" rx="${corner}" fill="${EMERALD}"/>`;
  const pot = `<g transform="translate(512 512) scale(${scale}) translate(-512 -504)">${POT}</g>`;
  const picture = sharp(Buffer.from(`<svg width="1024" height="1024">${ground}${pot}</svg>`)).resize(size, size);
  // The App Store refuses an icon that has an alpha channel.
  await (corner === 0 ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toFile(path.join(FOLDER, file));
}

async function main(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  await Promise.all(ICONS.map(draw));
}

void main();
