export interface VesselShape {
  material: 'ceramic' | 'clay' | 'metal' | 'iron' | 'stone' | 'wood' | 'wicker';
  /** Its radius as the main dish, the share of that which holds food, and the height of its rim over its floor. */
  size: number;
  well: number;
  depth: number;
  stretch?: number;
  boxy?: boolean;
  handle?: 'long' | 'ears';
  /** Its own colours, where it does not take the cuisine's glaze. */
  colors?: string[];
}

const SHAPES = {
  plate: { material: 'ceramic', size: 440, well: 0.83, depth: 16 },
  saucer: { material: 'ceramic', size: 300, well: 0.8, depth: 8 },
  oval: { material: 'ceramic', size: 420, well: 0.84, depth: 16, stretch: 1.27 },
  oblong: { material: 'ceramic', size: 385, well: 0.88, depth: 14, stretch: 1.28, boxy: true },
  bowl: { material: 'ceramic', size: 425, well: 0.83, depth: 70 },
  coupe: { material: 'ceramic', size: 440, well: 0.82, depth: 38 },
  baker: { material: 'ceramic', size: 375, well: 0.9, depth: 56, stretch: 1.24, boxy: true, handle: 'ears' },
  casserole: {
    material: 'ceramic',
    size: 410,
    well: 0.91,
    depth: 66,
    handle: 'ears',
    colors: ['#b5402a', '#1f5566', '#e9dfc9', '#39604a'],
  },
  tray: { material: 'metal', size: 445, well: 0.85, depth: 15, colors: ['#d6a75f', '#d6a75f', '#e0dcd2', '#d39463'] },
  tin: { material: 'metal', size: 425, well: 0.94, depth: 34, colors: ['#cfcdc8', '#d39463'] },
  karahi: {
    material: 'metal',
    size: 405,
    well: 0.87,
    depth: 62,
    handle: 'ears',
    colors: ['#d48e5c', '#cfcdc8', '#d6a75f'],
  },
  skillet: { material: 'iron', size: 415, well: 0.9, depth: 44, handle: 'long', colors: ['#2d2b2a'] },
  stonepot: { material: 'stone', size: 415, well: 0.86, depth: 60, handle: 'ears', colors: ['#3f3c39', '#4a4440'] },
  claypot: {
    material: 'clay',
    size: 415,
    well: 0.86,
    depth: 62,
    handle: 'ears',
    colors: ['#a9562e', '#8c4526', '#3a2820', '#dcbf94'],
  },
  tagine: {
    material: 'clay',
    size: 440,
    well: 0.8,
    depth: 40,
    colors: ['#b35f32', '#a04a26', '#2c6a60', '#e6d3a8', '#2f5788'],
  },
  board: {
    material: 'wood',
    size: 430,
    well: 0.92,
    depth: 0,
    handle: 'long',
    colors: ['#b98650', '#8d5a32', '#cfa46c'],
  },
  plank: {
    material: 'wood',
    size: 380,
    well: 0.92,
    depth: 0,
    stretch: 1.32,
    boxy: true,
    colors: ['#b98650', '#7d4d2b', '#cfa46c'],
  },
  slate: { material: 'stone', size: 375, well: 0.92, depth: 0, stretch: 1.32, boxy: true, colors: ['#35373a'] },
  basket: { material: 'wicker', size: 432, well: 0.87, depth: 36, colors: ['#cfa765', '#b98c4e'] },
} satisfies Record<string, VesselShape>;

export type VesselName = keyof typeof SHAPES;
export const VESSEL_SHAPES: Record<VesselName, VesselShape> = SHAPES;

/** Every vessel's floor is this far above the table, which clears the cloth's folds. */
export const FLOOR = 26;
/** The share of a vessel's depth that its wall has climbed at the edge of the well, where a liquid stands. */
export const FILL = 0.45;
