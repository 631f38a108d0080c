/** A colour in linear light, where mixing and shading behave as they do on a real table. */
export interface Rgb {
  r: number;
  g: number;
  b: number;
}

/** Colours to blend along, from light to dark. */
export type Ramp = readonly Rgb[];

const GAMMA = 2.2;

export function rgb(hex: string): Rgb {
  const channel = (start: number): number => (parseInt(hex.slice(start, start + 2), 16) / 255) ** GAMMA + 1e-6;
  return { r: channel(1), g: channel(3), b: channel(5) };
}

export function ramp(...hexes: string[]): Ramp {
  return hexes.map(rgb);
}

/** Blends two hex colours as the eye would expect. */
export function blend(from: string, to: string, share: number): string {
  const channel = (start: number): string => {
    const first = parseInt(from.slice(start, start + 2), 16);
    const value = first + (parseInt(to.slice(start, start + 2), 16) - first) * share;
    return Math.round(value).toString(16).padStart(2, '0');
  };
  return `#${channel(1)}${channel(3)}${channel(5)}`;
}

/** 0 for black and 1 for white. */
export function brightness(hex: string): number {
  const { r, g, b } = rgb(hex);
  return (0.3 * r + 0.55 * g + 0.15 * b) ** (1 / GAMMA);
}

/** How unlike two colours are: 0 for the same, and about 1 for opposites. */
export function contrast(first: string, second: string): number {
  const gap = (start: number): number =>
    parseInt(first.slice(start, start + 2), 16) - parseInt(second.slice(start, start + 2), 16);
  return Math.hypot(gap(1), gap(3), gap(5)) / 442;
}

/** Raising a colour to a power deepens it as a thicker layer would, where mixing in black would grey it. */
export function deepen(color: Rgb, power: number): Rgb {
  return { r: color.r ** power, g: color.g ** power, b: color.b ** power };
}

/** A lighter tone, the colour itself at the middle, and a deeper tone. */
export function shades(color: Rgb): Ramp {
  const { r, g, b } = deepen(color, 1.3);
  return [deepen(color, 0.68), color, { r: r * 0.66, g: g * 0.58, b: b * 0.5 }];
}

/** From pale to charred, with the colour itself a quarter of the way along. */
export function browning(color: Rgb): Ramp {
  const toast = (red: number, green: number, blue: number): Rgb => ({
    r: color.r * red,
    g: Math.min(color.g * green, color.r * red * 0.6 + color.g * green * 0.2),
    b: color.b * blue,
  });
  return [deepen(color, 0.66), color, toast(0.64, 0.38, 0.2), toast(0.26, 0.1, 0.06), toast(0.05, 0.025, 0.03)];
}

/** The colour and material of the pixel being painted. One is reused, since a picture has millions of pixels. */
export class Ink {
  r = 0.5;
  g = 0.5;
  b = 0.5;
  gloss = 0.5;
  /** How much light passes through it. */
  soft = 0.5;
  metal = 0.5;

  set(color: Rgb): this {
    this.r = color.r;
    this.g = color.g;
    this.b = color.b;
    return this;
  }

  mix(color: Rgb, share: number): this {
    this.r += (color.r - this.r) * share;
    this.g += (color.g - this.g) * share;
    this.b += (color.b - this.b) * share;
    return this;
  }

  /** Looks through a clear liquid of this colour. Mixing would turn syrup pink. */
  stain(color: Rgb, share: number): this {
    this.r *= 1 + (color.r - 1) * share;
    this.g *= 1 + (color.g - 1) * share;
    this.b *= 1 + (color.b - 1) * share;
    return this;
  }

  scale(factor: number): this {
    this.r *= factor;
    this.g *= factor;
    this.b *= factor;
    return this;
  }

  along(colors: Ramp, share: number): this {
    const position = (share < 0 ? 0 : share > 1 ? 1 : share) * (colors.length - 1.001);
    const index = position | 0;
    return this.set(colors[index]!).mix(colors[index + 1]!, position - index);
  }

  copy(): Rgb {
    return { r: this.r, g: this.g, b: this.b };
  }
}
