import palette from './palette.json';

export type Scheme = keyof typeof palette;
export type ColorToken = keyof typeof palette.light;
export type Colors = Record<ColorToken, string>;

export const COLORS: Record<Scheme, Colors> = palette;
