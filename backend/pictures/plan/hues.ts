import type { ColorHint } from '@core/recipe/picture-forms';

import type { Pantry, Query } from './pantry';
import { CREAM, TOMATO } from './queries';

type Hues = Record<ColorHint, string>;

/** One colour word is a different paint on each kind of food: red rice is far paler than red sauce. */
export const HUES = {
  sauce: {
    white: '#f3ecda',
    cream: '#e9d3a2',
    yellow: '#e0a930',
    golden: '#cf9034',
    orange: '#d3761a',
    red: '#b8400f',
    pink: '#e08a66',
    purple: '#74283a',
    green: '#566e1e',
    brown: '#985a1e',
    dark: '#5e2e12',
  },
  grain: {
    white: '#f7f0de',
    cream: '#efdcb0',
    yellow: '#edbb58',
    golden: '#e3b262',
    orange: '#e8a246',
    red: '#e08e44',
    pink: '#e3a08c',
    purple: '#86465c',
    green: '#aaa85e',
    brown: '#c2904e',
    dark: '#6e4424',
  },
  crust: {
    white: '#f4e9d0',
    cream: '#efd7a2',
    yellow: '#efc255',
    golden: '#e5ac52',
    orange: '#e88f2e',
    red: '#cc5a26',
    pink: '#e9a0a0',
    purple: '#8a4560',
    green: '#7c8a38',
    brown: '#b97c34',
    dark: '#5e3620',
  },
  meat: {
    white: '#ead3a4',
    cream: '#e3c088',
    yellow: '#e2ab3e',
    golden: '#dd9d42',
    orange: '#dd8630',
    red: '#cb682a',
    pink: '#dd8a6a',
    purple: '#9a5a2e',
    green: '#b09a3c',
    brown: '#a3652f',
    dark: '#7a4222',
  },
  sweet: {
    white: '#f8f2e4',
    cream: '#ecd5a8',
    yellow: '#f2c95e',
    golden: '#dd9f3c',
    orange: '#f0942a',
    red: '#b8202e',
    pink: '#f0a3ae',
    purple: '#6e2350',
    green: '#a3bf5e',
    brown: '#96592c',
    dark: '#48241a',
  },
} satisfies Record<string, Hues>;

export type Palette = keyof typeof HUES;

/** The foods that colour a whole pot, strongest first. */
const DYES: [Query, ColorHint][] = [
  ['squid-ink cocoa dark-chocolate', 'dark'],
  ['beet', 'purple'],
  ['molokhia pesto green-curry-paste', 'green'],
  [`${TOMATO} gochujang red-curry-paste`, 'red'],
  ['turmeric saffron curry-powder', 'yellow'],
  ['soy-sauce tamarind', 'brown'],
  [`${CREAM} milk tahini`, 'cream'],
];

/** The colour that a dish's ingredients suggest, for recipes that name none. */
export function likelyHue(pantry: Pantry): ColorHint | undefined {
  return DYES.find(([query]) => pantry.find(query))?.[1];
}
