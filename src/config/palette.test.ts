import { COLORS, type ColorToken } from './theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TINTED = ['accent', 'danger', 'caution', 'info', 'expert'] as const;
const PAIRS: [ink: ColorToken, ground: ColorToken, least: number][] = [
  ['on-accent', 'accent-fill', 4.5],
  ['edge', 'card', 3],
  ...(['ink', 'muted', ...TINTED] as const).flatMap((ink) =>
    (['page', 'card', 'sunken'] as const).map((ground) => [ink, ground, 4.5]),
  ),
  ...TINTED.flatMap((tone) => ['ink', 'muted', tone].map((ink) => [ink, `${tone}-tint`, 4.5])),
] as never;

test.each(['light', 'dark'] as const)('every %s colour is readable on every ground that it meets', (scheme) => {
  const weak = PAIRS.filter(([ink, ground, least]) => {
    const [dim, bright] = [ink, ground].map((token) => luminance(COLORS[scheme][token]) + 0.05).sort((a, b) => a - b);
    return bright / dim < least;
  });
  expect(weak).toEqual([]);
});
