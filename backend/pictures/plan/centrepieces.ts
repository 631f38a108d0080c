import type { Spot } from '../scene';
import { lookOf } from './food-looks';
import { abreast, packed, scatter, shrunk, within } from './layouts';
import { matches, type Query } from './pantry';
import type { Plating } from './plating';

const ON_THE_BONE: Query = 'lamb-shank lamb-leg lamb-shoulder lamb-chop beef-shank';
const BONELESS: Query =
  'dried-fish salted-fish chicken-breast chicken-tender chicken-liver chicken-gizzard chicken-bones turkey-breast duck-breast';

/** Sets the recipe's joints or fish on the dish and returns where they lie: nowhere if its meat is in small pieces. */
export function joints(plating: Plating, area: Spot, color: string | undefined, coat?: string): Spot[] {
  const { pantry, random, brief } = plating;
  const meat = pantry.find('@poultry @meat @fish');
  if (!meat || meat.grams < 250 || matches(meat, BONELESS) || lookOf(meat, 'cooked')?.role !== 'meat') return [];
  const pair = (size: number): Spot[] => {
    const axis = { ...area, turn: area.turn + random.jitter(0.7) };
    return [within(axis, -0.04, -0.33, size, -0.1), within(axis, 0.04, 0.33, size, 3.05)];
  };
  let look: 'leg' | 'drumstick' | 'bird' | 'shank' | 'fillet';
  if (meat.kind === 'fish') look = 'fillet';
  else if (matches(meat, 'pigeon quail')) look = 'bird';
  else if (matches(meat, 'chicken-drumstick chicken-wing')) look = 'drumstick';
  else if (meat.kind === 'poultry' || meat.id === 'rabbit') look = random.pick(['leg', 'leg', 'drumstick']);
  else if (matches(meat, ON_THE_BONE)) look = 'shank';
  else if (brief.form === 'rice-platter' && matches(meat, 'lamb goat') && meat.grams >= 900 && random.chance(0.7))
    look = 'shank';
  else return [];
  // Boneless thighs go into curries in bite-sized pieces.
  if (meat.id === 'chicken-thigh' && ['indian', 'asian'].includes(brief.cuisine)) return [];
  const several = look === 'drumstick' || (look === 'leg' && random.chance(0.4));
  const spots = several
    ? packed(random, shrunk(area, 0.92), look === 'leg' ? 3 : 5, area.size * (look === 'leg' ? 0.54 : 0.46))
    : look === 'fillet'
      ? abreast(random, area, 3, area.size * 0.5, area.size * 0.54, 1.1)
      : pair(area.size * (look === 'bird' ? 0.46 : 0.66));
  const usual =
    look === 'shank' ? '#a96634' : meat.id === 'salmon' ? '#ee9458' : look === 'fillet' && coat ? '#e4a850' : '#dc963c';
  plating.add(look, meat, spots, {
    color: look === 'shank' || meat.id === 'salmon' || (look === 'fillet' && coat) ? usual : (color ?? usual),
    coat,
  });
  return spots.flatMap((spot) => [within(spot, -0.35, 0, spot.size * 0.7), within(spot, 0.3, 0, spot.size * 0.5)]);
}

/** Halves of egg, where the recipe has enough to be served whole and not only to bind. */
export function boiledEggs(plating: Plating, area: Spot, avoid: Spot[] = []): void {
  const egg =
    plating.pantry.all('egg').find(({ id, grams }) => id === 'egg' && grams >= 150) ??
    (plating.pantry.find('boiled-egg') ? undefined : plating.garnishes.find('boiled-egg'));
  const isChief = egg === plating.pantry.body();
  if (egg)
    plating.add(
      'boiledEgg',
      egg,
      scatter(
        plating.random,
        area,
        isChief ? { count: 8, size: 84, gap: 2 } : { count: 4, size: 64, from: 0.45, gap: 3.4, avoid },
      ),
    );
}
