import * as maths from '../canvas/maths';

const { abs, floor, length, sin, zigzag, PI } = maths;

/** `across` runs from the well (0) to the lip (1), `around` is in turns. Returns 0 for bare, 1 for ink, 2 for accent. */
type Pattern = (across: number, around: number) => number;

function isBorder(across: number): boolean {
  return (across > 0.06 && across < 0.12) || (across > 0.86 && across < 0.93);
}

/** Wraps a motif in border lines. The motif gets 0 to 1 across the band, and the same along one mirrored repeat. */
function banded(repeats: number, motif: (up: number, along: number, repeat: number) => number): Pattern {
  return (across, around) => {
    if (isBorder(across)) return 1;
    const up = (across - 0.18) / 0.62;
    return up < 0 || up > 1 ? 0 : motif(up, zigzag(around * repeats), floor(around * repeats));
  };
}

export const PATTERNS = {
  plain: () => 0,
  line: (across) => (across > 0.87 || (across > 0.72 && across < 0.77) ? 1 : 0),
  band: (across) => (across > 0.42 && across < 0.8 ? 1 : across > 0.27 && across < 0.33 ? 2 : 0),
  fez: banded(24, (up, along) => {
    const swell = sin(up * PI) * 0.72;
    if (abs(along - swell) < 0.11) return 1;
    if (along < swell - 0.34) return 2;
    return length((1 - along) * 0.8, abs(up - 0.5) - 0.36) < 0.13 ? 1 : 0;
  }),
  petals: banded(36, (up, along, repeat) => (along < sin(up ** 1.5 * PI) * 0.72 ? 1 + (repeat & 1) : 0)),
  chevrons: banded(40, (up, along) => (abs(up - along) < 0.17 ? 1 : up < along - 0.45 ? 2 : 0)),
  dots: banded(44, (up, along, repeat) => (length(along * 0.62, up - 0.5) < 0.26 ? 1 + (repeat & 1) : 0)),
  waves: banded(28, (up, along) => (zigzag(length(along * 0.9, up) * 3.2) > 0.58 ? 1 : 0)),
  rays: (across, around) => (across > 0.08 && zigzag(around * 84) > 0.66 ? 1 : 0),
} satisfies Record<string, Pattern>;

export type PatternName = keyof typeof PATTERNS;
