import { blend, brightness } from '../canvas/color';
import type { LookName } from '../looks';
import type { Styling } from '../scene';
import { matches, type Ingredient, type Query } from './pantry';
import { LEAFY } from './queries';

/** Pieces are the bulk of a dish, small ones fill the gaps between them, and garnishes go on top. */
export type Role = 'meat' | 'piece' | 'small' | 'garnish';

export interface FoodLook extends Styling {
  role: Role;
  look: LookName;
  size: number;
  /** Replaces the dictionary's colour, where a cut or cooked piece differs from the whole food. */
  color?: string;
}

/** A row without a look hides its foods: they melt into the dish. */
type Row = [foods: Query, look?: FoodLook];

function as(role: Role, look: LookName, size: number, more: Partial<FoodLook> = {}): FoodLook {
  return { role, look, size, ...more };
}

const RAW: Row[] = [
  ['cherry-tomato', as('piece', 'tomatoSlice', 32)],
  ['tomato', as('piece', 'dice', 31, { color: '#d9452a' })],
  ['cucumber armenian-cucumber pickled-cucumber', as('piece', 'slice', 42, { color: '#4c8a30' })],
  ['radish', as('piece', 'slice', 32, { color: '#cf3558' })],
  ['red-onion', as('small', 'sliver', 46, { color: '#a8507e' })],
  ['green-onion', as('garnish', 'ring', 10, { color: '#6fae3c' })],
  ['onion', as('small', 'sliver', 38, { color: '#f0e4d4' })],
  ['cauliflower', as('piece', 'floret', 54)],
  ['crab', as('meat', 'shred', 50, { color: '#f0a488' })],
  ['cabbage carrot green-papaya', as('piece', 'shred', 56)],
  [LEAFY, as('piece', 'lettuce', 62, { color: '#74a23a' })],
  ['pita baladi-bread saj-bread', as('piece', 'shard', 44, { color: '#e5b468' })],
  ['@bread', as('piece', 'chunk', 30, { color: '#e5b468', finish: 'crumbed' })],
  ['bulgur couscous quinoa', as('small', 'lentil', 5)],
];

const ANY: Row[] = [
  ['chicken-bones bones fish-bones casing caul-fat dried-shrimp anchovy bonito-flakes squid-ink fish-roe'],
  [
    'aquafaba red-bean-paste red-lentil split-fava-bean moong-dal toor-dal urad-dal sunflower-seed-butter psyllium candlenut',
  ],
  [
    'peanut-butter almond-butter cashew-butter hazelnut-butter nut-butter pistachio-paste marzipan amlou chestnut-puree',
  ],
  ['lemongrass pandan-leaf green-papaya date-paste qamar-al-din tamarind baobab kokum applesauce'],
  ['candied-fruit dried-okra'],
  ['korean-rice-cake', as('piece', 'olive', 52, { color: '#f0dcb4' })],
  ['corn-on-the-cob', as('piece', 'cob', 90, { color: '#f0c23c' })],
  ['octopus', as('meat', 'chunk', 42, { color: '#c9805e', finish: 'seared' })],
  ['crab', as('meat', 'crab', 120, { color: '#e0662a' })],
  ['shrimp lobster mixed-seafood', as('meat', 'shrimp', 64, { color: '#f08650' })],
  ['mussel clam oyster snail', as('meat', 'shell', 74, { color: '#eba552' })],
  ['squid', as('meat', 'ring', 40, { color: '#f0d39a' })],
  ['canned-tuna canned-sardine salted-fish dried-fish', as('small', 'mince', 22, { color: '#d6ae7c' })],
  ['@fish @seafood', as('meat', 'chunk', 56, { color: '#ecc888', finish: 'seared' })],
  ['sausage hot-dog sujuk merguez pepperoni salami', as('meat', 'coin', 36, { color: '#a8432a' })],
  ['pastirma beef-bacon smoked-turkey luncheon mortadella qadid khlii qawarma', as('small', 'strip', 30)],
  ['@minced-meat', as('small', 'mince', 14, { color: '#86502c' })],
  ['liver chicken-liver kidney heart spleen', as('meat', 'chunk', 38, { color: '#7c452c', finish: 'seared' })],
  ['chicken @poultry', as('meat', 'chunk', 50, { color: '#e2b066', finish: 'seared' })],
  ['@meat', as('meat', 'chunk', 58, { color: '#9e6230', finish: 'braised' })],
  ['tofu paneer halloumi tempeh', as('meat', 'dice', 40, { color: '#f2dfb0', finish: 'griddled' })],
  ['boiled-egg', as('piece', 'boiledEgg', 62)],
  ['chickpea', as('small', 'chickpea', 16, { color: '#e0b264' })],
  ['lentil mung-bean split-pea', as('small', 'lentil', 8)],
  ['green-pea edamame', as('small', 'pea', 11, { color: '#76a832' })],
  ['fresh-fava @dried-bean @legume', as('small', 'bean', 20)],
  ['corn', as('small', 'aril', 10)],
  ['mixed-vegetables', as('small', 'dice', 13, { color: '#e8862a' })],
  ['cherry-tomato', as('piece', 'pea', 25)],
  ['sun-dried-tomato', as('small', 'raisin', 24)],
  ['tomato', as('small', 'dice', 15)],
  ['green-onion chive', as('garnish', 'ring', 10, { color: '#6fae3c' })],
  ['onion garlic ginger galangal fresh-turmeric horseradish molokhia vine-leaf kombu'],
  ['turnip taro', as('piece', 'chunk', 44, { color: '#ecd6a4', finish: 'glazed' })],
  ['potato sweet-potato cassava pumpkin quince', as('piece', 'chunk', 44, { finish: 'glazed' })],
  ['carrot', as('piece', 'coin', 33, { color: '#e07c26' })],
  ['eggplant', as('piece', 'slice', 60, { color: '#41203a', finish: 'seared' })],
  ['zucchini bottle-gourd', as('piece', 'slice', 44, { color: '#5c8a2e' })],
  ['okra', as('piece', 'pod', 50, { color: '#6a8a2e' })],
  ['green-bean long-bean asparagus snow-pea cardoon drumstick-pod', as('piece', 'baton', 52)],
  ['bell-pepper', as('piece', 'strip', 46)],
  ['green-chili red-chili birds-eye-chili habanero', as('garnish', 'ring', 13)],
  ['cauliflower', as('piece', 'floret', 54, { color: '#eed8a4' })],
  ['broccoli', as('piece', 'floret', 54)],
  ['mushroom', as('piece', 'mushroom', 38, { color: '#d4b484' })],
  ['bean-sprout soybean-sprout cabbage leek bamboo-shoot kimchi sauerkraut', as('piece', 'shred', 46)],
  [`${LEAFY} wakame seaweed`, as('small', 'fleck', 26)],
  ['artichoke fennel', as('piece', 'segment', 56)],
  ['celery', as('small', 'dice', 12)],
  ['nori', as('garnish', 'shred', 24)],
  ['@vegetable', as('piece', 'dice', 30)],
  ['olive raw-olive', as('small', 'olive', 23)],
  ['caper', as('garnish', 'pea', 8)],
  ['preserved-lemon', as('small', 'segment', 40)],
  ['@pickle', as('piece', 'baton', 44)],
  ['sliced-almond', as('garnish', 'seed', 17, { color: '#ecce98' })],
  ['almond mixed-nut', as('garnish', 'almond', 22, { color: '#c27c36' })],
  ['pistachio', as('garnish', 'crumb', 8, { color: '#8fa042' })],
  ['walnut pecan', as('garnish', 'walnut', 21)],
  ['cashew', as('garnish', 'cashew', 21)],
  ['pine-nut aleppo-pine-seed', as('garnish', 'seed', 13, { color: '#e0b068' })],
  ['@nut', as('garnish', 'olive', 13)],
  ['sesame nigella cumin-seed mustard-seed flaxseed chia-seed basil-seed', as('garnish', 'seed', 5.5)],
  ['@seed', as('garnish', 'seed', 12)],
  ['coconut', as('garnish', 'crumb', 4.5, { color: '#fbf6ea' })],
  ['raisin barberry dried-cranberry goji-berry', as('garnish', 'raisin', 14)],
  ['@dried-fruit fresh-date', as('piece', 'raisin', 40)],
  ['pomegranate', as('garnish', 'aril', 10, { color: '#b8142e' })],
  ['lemon lime lemon-juice lime-juice lemon-zest lime-zest orange-juice orange-zest bitter-orange'],
  ['strawberry', as('piece', 'strawberry', 46)],
  ['raspberry blueberry blackberry mulberry mixed-berries cranberry', as('small', 'berry', 19)],
  ['grape cherry', as('small', 'olive', 25)],
  ['orange mandarin grapefruit', as('piece', 'citrus', 62)],
  ['banana plantain', as('piece', 'coin', 36)],
  ['kiwi', as('piece', 'coin', 44)],
  ['apple pear', as('piece', 'segment', 62, { color: '#ecc878' })],
  ['peach apricot plum avocado fig', as('piece', 'segment', 58)],
  ['@fruit', as('piece', 'dice', 34)],
  ['feta white-cheese areesh goat-cheese shanklish blue-cheese', as('garnish', 'crumb', 16, { color: '#fbf6e6' })],
  ['parmesan grana-padano pecorino', as('garnish', 'sliver', 13, { color: '#f8ebc2' })],
  ['fresh-mozzarella', as('piece', 'coin', 42)],
  ['chocolate-chips sprinkles', as('garnish', 'pea', 8)],
  ['basil mint curry-leaf fresh-sage lime-leaf shiso', as('garnish', 'leaf', 25, { color: '#4a8a26' })],
  ['@herb', as('garnish', 'fleck', 10.5, { color: '#43801e' })],
  ['chili-flakes aleppo-pepper gochugaru', as('garnish', 'fleck', 3.5, { color: '#a8260e' })],
  [
    'dried-mint oregano dried-thyme dried-basil kasuri-methi italian-herbs',
    as('garnish', 'fleck', 4, { color: '#4d5524' }),
  ],
  ['dried-rose', as('garnish', 'fleck', 9, { color: '#c23a64' })],
];

/** How a food shows as loose pieces, if it does. The first row that matches decides. */
export function lookOf(ingredient: Ingredient, state: 'raw' | 'cooked'): FoodLook | undefined {
  const rows = state === 'raw' ? [...RAW, ...ANY] : ANY;
  return rows.find(([foods]) => matches(ingredient, foods))?.[1];
}

/** The foods that the table names, so that a test can hold them to the dictionary. */
export const NAMED_FOODS = [...RAW, ...ANY].flatMap(([foods]) => foods.split(' '));

/** The colour of a vegetable's skin once it is cooked whole. */
export function cookedSkin(vegetable: Ingredient): string {
  if (matches(vegetable, 'eggplant')) return '#4e2a30';
  if (matches(vegetable, 'zucchini armenian-cucumber')) return '#8a9c44';
  return brightness(vegetable.color) > 0.78 ? blend(vegetable.color, '#d99c48', 0.55) : vegetable.color;
}
