import type { Cuisine } from '@core/recipe/vocabulary';

import type { PatternName } from '../table/patterns';
import type { Cloth, Glaze, Surface } from '../scene';

export interface TableStyle {
  surfaces: Surface[];
  glazes: Glaze[];
  /** A cloth's colour and its stripe. */
  cloths: [string, string][];
  weaves: Cloth['weave'][];
  cutlery: string;
}

function surface(material: Surface['material'], ...colors: string[]): Surface {
  return { material, colors };
}

function glaze(pattern: PatternName, body: string, ink: string, accent: string, rim: string): Glaze {
  return { pattern, body, ink, accent, rim };
}

const WALNUT = surface('wood', '#7a5334', '#553520', '#2e1c12');
const OAK = surface('wood', '#d4b286', '#b89064', '#8f6a46');
const WHITEWASH = surface('wood', '#f0ebe0', '#ddd6c8', '#bdb4a4');
const LIMESTONE = surface('plaster', '#ebe3d6', '#d9cfbf', '#bfb3a0');
const SAND = surface('plaster', '#ecd9b8', '#dcc29a', '#c4a67c');
const TEAL = surface('plaster', '#55858a', '#3b6c74', '#27505a');
const SAGE = surface('plaster', '#aebca4', '#93a58c', '#788c74');
const INDIGO = surface('plaster', '#48608a', '#34486e', '#233352');
const CLAY = surface('plaster', '#cf9070', '#bb7656', '#9f5c40');
const CHARCOAL = surface('plaster', '#55585c', '#3c3f43', '#292b2e');
const MARBLE = surface('marble', '#f5f3ef', '#dfdcd7', '#a5a29e');
const GREEN_TILES = surface('tiles', '#b9c8b2', '#3f8470', '#1f5a4c');
const BLUE_TILES = surface('tiles', '#e9e6dc', '#a9c0d0', '#7699b6');
const BAMBOO = surface('slats', '#dcc590', '#c4a86c', '#9c7f48');
const PALM_MAT = surface('weave', '#dcc48e', '#c4a468', '#96763e');

const BLUE_FEZ = glaze('fez', '#f1ebdd', '#1f4288', '#2a8f96', '#1f4288');
const GREEN_FEZ = glaze('fez', '#24707a', '#d4b878', '#17505c', '#c9a050');
const SAFI = glaze('chevrons', '#f0e4c6', '#1e5c48', '#d08a24', '#1e5c48');
const HEBRON = glaze('petals', '#f4efe2', '#1f4a94', '#c4482c', '#1f4a94');
const COBALT = glaze('line', '#27587a', '#e6dcc4', '#e6dcc4', '#c9a678');
const IVORY = glaze('line', '#f6f2e8', '#2f5a8a', '#2f5a8a', '#d9cfba');
const GILDED = glaze('band', '#f6f1e4', '#1d5a48', '#c9a050', '#c9a050');
const STONEWARE = glaze('plain', '#e4dccb', '#8a6a48', '#8a6a48', '#8a6a48');
const MOSS = glaze('rays', '#5c7d62', '#7b9a7c', '#7b9a7c', '#3a4a34');
const EARTHEN = glaze('dots', '#a9562e', '#f0dfb8', '#3a2414', '#6e3418');
const MAJOLICA = glaze('petals', '#f8f3e4', '#e2b02a', '#2c5c9c', '#2c5c9c');
const PORCELAIN = glaze('waves', '#f3f3ee', '#2a4a8c', '#2a4a8c', '#2a4a8c');
const CELADON = glaze('rays', '#a9c6b4', '#8fb29e', '#8fb29e', '#6a5a40');
const TENMOKU = glaze('line', '#2b2a2c', '#a8402a', '#a8402a', '#8a5a34');

const MADDER: [string, string] = ['#8a2e26', '#e0cfae'];
const LINEN: [string, string] = ['#e6ddca', '#b5482e'];
const SEA: [string, string] = ['#e9e2d2', '#2c4f86'];
const OLIVE: [string, string] = ['#6d8478', '#ebe4d2'];
const SAFFRON: [string, string] = ['#d29a32', '#f2e6c8'];
const NAVY: [string, string] = ['#2a3c5e', '#ddd6c4'];
const PLUM: [string, string] = ['#8c2a52', '#e2b24e'];

const GOLD = '#d8b36a';
const STEEL = '#d0d0ce';

const STYLES: Record<Cuisine, TableStyle> = {
  yemeni: {
    surfaces: [WALNUT, PALM_MAT, SAND, TEAL, CHARCOAL, LIMESTONE],
    glazes: [EARTHEN, STONEWARE, COBALT, SAFI, GILDED],
    cloths: [MADDER, NAVY, SAFFRON, LINEN],
    weaves: ['banded', 'striped'],
    cutlery: GOLD,
  },
  saudi: {
    surfaces: [WALNUT, PALM_MAT, SAND, MARBLE, SAGE, INDIGO],
    glazes: [GILDED, GREEN_FEZ, STONEWARE, IVORY, EARTHEN],
    cloths: [MADDER, LINEN, OLIVE],
    weaves: ['banded', 'banded', 'striped'],
    cutlery: GOLD,
  },
  egyptian: {
    surfaces: [OAK, WALNUT, TEAL, SAND, BLUE_TILES, WHITEWASH],
    glazes: [EARTHEN, COBALT, IVORY, MOSS, GREEN_FEZ],
    cloths: [SEA, MADDER, SAFFRON, LINEN],
    weaves: ['striped', 'checked'],
    cutlery: STEEL,
  },
  levantine: {
    surfaces: [LIMESTONE, TEAL, OAK, MARBLE, SAGE, WALNUT],
    glazes: [HEBRON, BLUE_FEZ, GREEN_FEZ, COBALT, STONEWARE, MOSS],
    cloths: [LINEN, OLIVE, MADDER, SEA],
    weaves: ['striped', 'banded'],
    cutlery: GOLD,
  },
  moroccan: {
    surfaces: [GREEN_TILES, BLUE_TILES, CLAY, INDIGO, LIMESTONE, WALNUT],
    glazes: [BLUE_FEZ, GREEN_FEZ, SAFI, HEBRON],
    cloths: [LINEN, MADDER, SAFFRON, SEA],
    weaves: ['banded', 'striped'],
    cutlery: GOLD,
  },
  italian: {
    surfaces: [MARBLE, OAK, WHITEWASH, LIMESTONE, SAGE, WALNUT],
    glazes: [IVORY, MAJOLICA, STONEWARE, MOSS, COBALT],
    cloths: [LINEN, SEA, OLIVE, MADDER],
    weaves: ['checked', 'striped'],
    cutlery: STEEL,
  },
  indian: {
    surfaces: [INDIGO, WALNUT, TEAL, CHARCOAL, CLAY, SAND],
    glazes: [EARTHEN, GREEN_FEZ, STONEWARE, COBALT, GILDED],
    cloths: [PLUM, SAFFRON, MADDER, LINEN],
    weaves: ['banded'],
    cutlery: GOLD,
  },
  asian: {
    surfaces: [BAMBOO, CHARCOAL, WALNUT, OAK, LIMESTONE],
    glazes: [PORCELAIN, CELADON, TENMOKU, STONEWARE],
    cloths: [NAVY, MADDER, OLIVE],
    weaves: ['striped'],
    cutlery: STEEL,
  },
  other: {
    surfaces: [MARBLE, OAK, WHITEWASH, SAGE, CHARCOAL, TEAL],
    glazes: [IVORY, STONEWARE, MOSS, COBALT, CELADON],
    cloths: [SEA, OLIVE, SAFFRON, LINEN],
    weaves: ['checked', 'striped'],
    cutlery: STEEL,
  },
};

export function tableStyle(cuisine: string): TableStyle {
  return Object.hasOwn(STYLES, cuisine) ? STYLES[cuisine as Cuisine] : STYLES.other;
}
