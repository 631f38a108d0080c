import { blend, brightness } from '../../canvas/color';
import { arrange } from '../arrange';
import { HUES } from '../hues';
import { packed, scatter, shrunk } from '../layouts';
import type { FormPlan } from '../plating';
import { CREAM, LEAFY, PULSES, SAUCY, TOMATO } from '../queries';
import { season } from '../spices';
import { crown, garnish, mixIn } from '../toppings';
import { saute } from './heaps';

const CURDS = '#f6cc4e';

/** Whole eggs are a `disc` and scrambled ones `threads`. Without a shape, yellow dishes are scrambled. */
const eggs: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const egg = pantry.find('@egg');
  if (!egg) return saute(plating);
  // Fried whites are lost on a white plate.
  const well =
    brief.shape === 'disc' ? plating.serve('skillet') : plating.serve('skillet', 'skillet', 'claypot', 'coupe');
  const isScrambled = brief.shape
    ? brief.shape === 'threads'
    : ['yellow', 'orange', 'golden'].includes(brief.color ?? '');
  const sauce = pantry.find(SAUCY, PULSES, LEAFY, 'date-paste');
  if (isScrambled) {
    const tomato = pantry.find(TOMATO);
    const coat = tomato && brief.color !== 'yellow' ? blend(HUES.sauce.red, HUES.sauce.orange, 0.4) : undefined;
    const area = coat
      ? plating.fill('sauce', tomato!, well, { color: coat })
      : plating.fill('bed', egg, well, { color: CURDS, rise: 0.6 });
    for (const [size, color] of [
      [50, CURDS],
      [28, '#f9da74'],
    ] as const)
      plating.add('curd', egg, scatter(random, area, { count: coat ? 60 : 130, size, gap: 0.9 }), { color, coat });
    mixIn(plating, shrunk(area, 0.9), { cover: 0.3, scale: 0.85 });
    const dates = pantry.find('date-paste');
    if (dates) plating.add('mince', dates, scatter(random, area, { count: 44, size: 26 }));
  } else {
    const color = plating.hue('sauce');
    const area = sauce ? plating.fill(brightness(color) > 0.8 ? 'liquid' : 'sauce', sauce, well, { color }) : well;
    const isBoiled = brief.shape === 'oval' || brief.shape === 'ball' || egg.id === 'boiled-egg';
    const spots = packed(
      random,
      shrunk(area, 0.84),
      isBoiled ? 7 : random.pick([4, 5]),
      isBoiled ? 108 : sauce ? 118 : 150,
    );
    mixIn(plating, area, { cover: 0.4, coat: color, scale: 0.8, avoid: spots, except: '@egg' });
    plating.add(isBoiled ? 'boiledEgg' : 'friedEgg', egg, spots);
  }
  const cream = plating.garnishes.findLast(CREAM);
  if (cream) plating.add('drizzle', cream, [shrunk(well, 0.7)]);
  garnish(plating, well, { amount: 1.2 });
  season(plating, well);
  crown(plating, well, 46);
  plating.cutlery = 'fork';
};

const omelette: FormPlan = (plating) => {
  const well = plating.serve('skillet', 'plate', 'board');
  const isFolded = ['crescent', 'finger', 'oval'].includes(plating.brief.shape ?? '');
  const color = blend(plating.hue('crust', 'yellow'), '#f3c850', 0.5);
  const body = plating.pantry.body('@egg');
  if (plating.brief.shape === 'spiral') {
    plating.add('morsel', body, arrange(plating, well, 'spiral', 84), { shape: 'spiral', color, finish: 'smooth' });
    garnish(plating, well);
    return;
  }
  const area = { ...shrunk(well, 0.98), z: well.z + 6 };
  plating.add(
    'morsel',
    body,
    [area],
    isFolded
      ? { color, shape: plating.brief.shape === 'oval' ? 'oval' : 'crescent', finish: 'griddled', rise: 0.6 }
      : { color, finish: 'griddled', trim: 'sliced', rise: 0.3 },
  );
  const top = shrunk(well, isFolded ? 0.4 : 0.88);
  const ketchup = isFolded && plating.garnishes.findLast('ketchup');
  if (ketchup) plating.add('drizzle', ketchup, [{ ...top, stretch: 1.8 }]);
  else mixIn(plating, top, { cover: 0.26, scale: 0.8, coat: color, except: '@egg' });
  garnish(plating, top, { amount: 2 });
  crown(plating, well);
  plating.cutlery = 'fork';
};

export const EGG_DISHES = { eggs, omelette };
