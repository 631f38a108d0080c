import { blend, brightness } from '../../canvas/color';
import { HUES } from '../hues';
import { ring, scatter, shrunk } from '../layouts';
import { swatch, type FormPlan } from '../plating';
import { CHOCOLATE, WHIPPED } from '../queries';
import { dust, saffron } from '../spices';
import { crown, decorate, garnish, mixIn, syrup } from '../toppings';
import { CREAM_WHITE, SWEET_GARNISHES } from './cakes';

const pudding: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const body = pantry.body('@dairy', '@fruit');
  const color = plating.hue('sweet', 'white');
  plating.cutlery = 'spoon';
  if (['dome', 'disc', 'oval', 'square'].includes(brief.shape ?? '')) {
    plating.view = 'angled';
    const well = plating.serve('plate');
    const caramel = pantry.find('@egg creme-caramel-powder') && pantry.find('caramel-sauce sugar');
    const sauce = caramel ?? pantry.find(`jam strawberry mixed-berries mango cocoa ${CHOCOLATE}`);
    const sauceColor = caramel ? '#b8641a' : sauce?.color;
    const top = shrunk(well, 0.72);
    if (sauce) plating.add('pool', sauce, [shrunk(well, 0.86)], { color: sauceColor });
    const pieces =
      brief.shape === 'square' ? ring(random, well, 4, 0.52, 150).map((spot) => ({ ...spot, turn: 0.4 })) : [top];
    plating.add('cake', body, pieces, {
      shape: brief.shape === 'square' ? 'square' : 'dome',
      color: blend(color, '#f6e2a8', brightness(color) > 0.5 ? 0.4 : 0.05),
      finish: 'smooth',
      extras: sauce ? [swatch(sauce, sauceColor)] : [],
      rise: 1.2,
    });
    mixIn(plating, shrunk(pieces[0]!, 0.5), { cover: 0.5, only: '@fruit' });
    decorate(plating, pieces, SWEET_GARNISHES);
    crown(plating, pieces[0]!, 44);
    return;
  }
  const grain = pantry.find('rice wheat tapioca-pearl');
  const pastry = pantry.find('@dough @bread');
  const isWhipped = !grain && !pastry && pantry.find(`${WHIPPED} ${CHOCOLATE}`) !== undefined;
  const { side } = plating;
  const servings = [
    { x: 600 + side * 95, y: 500, size: 320, turn: 0 },
    { x: 600 - side * 335, y: 185, size: 195, turn: 0 },
    { x: 600 - side * 375, y: 715, size: 175, turn: 0 },
  ];
  for (const serving of servings) {
    const well = plating.place(pastry ? 'claypot' : 'bowl', serving);
    const area = plating.fill(isWhipped ? 'dip' : 'liquid', body, well, { color, rise: grain ? 1 : 0.3 });
    if (pastry)
      plating.add('morsel', pastry, [{ ...area, z: well.level + 6 }], {
        color: '#edc678',
        finish: brief.shape === 'threads' ? 'threads' : 'gratin',
        rise: 0.24,
      });
    else if (!isWhipped && !grain)
      plating.add('morsel', body, [shrunk(area, 0.97)], {
        color,
        finish: pantry.find('carrot semolina') ? 'grainy' : 'smooth',
        rise: 0.32,
      });
    if (grain)
      plating.add('bean', grain, scatter(random, area, { count: area.size ** 2 / 170, size: 9, gap: 0 }), {
        color: blend(color, CREAM_WHITE, 0.5),
        coat: color,
      });
    dust(plating, [shrunk(area, 0.55)], 'cinnamon cocoa');
    syrup(plating, area);
    saffron(plating, area);
    decorate(plating, [area]);
    mixIn(plating, shrunk(area, 0.5), { cover: 0.7, only: '@fruit @dried-fruit' });
    garnish(plating, shrunk(area, 0.7), { only: SWEET_GARNISHES, amount: 2 });
    crown(plating, area, 44);
  }
};

const iceCream: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('bowl', 'coupe');
  const color = blend(plating.hue('sweet', 'cream'), HUES.sweet.white, 0.16);
  const body = pantry.body('ice-cream @dairy', '@fruit');
  const coffee = pantry.findLast('espresso coffee');
  if (coffee) plating.add('liquid', coffee, [{ ...well, z: well.level }], { color: '#7a4218', rise: 0.5 });
  const scoops = ring(random, well, 3, 0.52, 160);
  plating.add(
    'morsel',
    body,
    scoops.map((scoop) => ({ ...scoop, z: well.level })),
    { shape: 'ball', finish: 'scooped', color, rise: 1 },
  );
  const sauce = pantry.find(`${CHOCOLATE} caramel-sauce`);
  if (sauce)
    plating.add(
      'drizzle',
      sauce,
      scoops.map((scoop) => shrunk(scoop, 0.85)),
    );
  mixIn(plating, well, { cover: 0.1, only: '@fruit', avoid: [shrunk(well, 0.9)] });
  for (const scoop of scoops) garnish(plating, shrunk(scoop, 0.75), { only: SWEET_GARNISHES, amount: 4 });
  crown(plating, well, 48);
  plating.cutlery = 'spoon';
};

export const DESSERTS = { pudding, 'ice-cream': iceCream };
