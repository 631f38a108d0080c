import { blend } from '../../canvas/color';
import { joints } from '../centrepieces';
import { HUES } from '../hues';
import { scatter, shrunk } from '../layouts';
import type { Ingredient } from '../pantry';
import type { FormPlan, Plating, Well } from '../plating';
import { FLESH, PULSES, TOMATO } from '../queries';
import { spiceArcs } from '../spices';
import { crown, garnish, mixIn, oilDrops, syrup } from '../toppings';

/** Bread that has drunk a broth or buttermilk, under whatever was cooked in it. */
function soaked(plating: Plating, well: Well, bread: Ingredient, liquid: Ingredient): void {
  const isMilky = liquid.kind === 'dairy';
  const color = blend(
    plating.hue('sauce', 'golden'),
    isMilky ? HUES.sauce.white : HUES.sauce.golden,
    isMilky ? 0.72 : 0.3,
  );
  const area = plating.fill(isMilky ? 'liquid' : 'sauce', liquid, well, { color });
  plating.add(
    'shard',
    bread,
    scatter(plating.random, area, { count: 60, size: 54, gap: 0.9, from: isMilky ? 0.72 : 0.35 }),
    { color: '#ecc888', coat: color },
  );
  const meat = joints(plating, shrunk(area, 0.8), undefined);
  mixIn(plating, shrunk(area, 0.7), {
    cover: isMilky ? 0.25 : 0.6,
    avoid: meat,
    state: isMilky ? 'raw' : 'cooked',
    scale: isMilky ? 0.6 : 1.1,
    except: meat.length > 0 ? `@bread ${FLESH}` : '@bread',
  });
  garnish(plating, area, { amount: 1.4 });
  crown(plating, area, 48);
}

const fatteh: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('coupe', 'bowl', 'claypot');
  const bread = pantry.body('@bread', '@flour @dough');
  const topping = pantry.find('yogurt labneh tahini', 'rice');
  const liquid = pantry.find('buttermilk', `${FLESH} ${PULSES}`);
  plating.cutlery = 'spoon';
  if (liquid && !topping) return soaked(plating, well, bread, liquid);
  const area = plating.fill('bed', bread, well, { color: '#d9a862', rise: 0.6 });
  const color = topping ? '#e8bc72' : blend(plating.hue('crust'), '#e8bc72', 0.45);
  plating.add('shard', bread, scatter(random, area, { count: 150, size: 48, gap: 0.75, from: topping ? 0.6 : 0 }), {
    color,
  });
  if (topping?.kind === 'grain')
    plating.add('grains', topping, [{ ...shrunk(area, 0.8), z: well.level + 36 }], {
      color: HUES.grain.white,
      gauge: 8,
      rise: 0.7,
    });
  else if (topping)
    plating.add('dollop', topping, [shrunk(area, 0.78)], { color: '#f7f0de', finish: 'smooth', rise: 0.29 });
  const tomato = topping?.kind === 'grain' && pantry.find(TOMATO);
  if (tomato) plating.add('dollop', tomato, [shrunk(area, 0.46)], { color: HUES.sauce.red, rise: 0.4 });
  if (topping && !tomato) oilDrops(plating, shrunk(area, 0.8));
  mixIn(plating, shrunk(area, 0.55), {
    cover: 0.62,
    only: `${FLESH} ${PULSES} eggplant @fruit @dried-fruit`,
    scale: 1.1,
  });
  syrup(plating, area);
  garnish(plating, shrunk(area, 0.8), { amount: 1.6 });
  if (topping) spiceArcs(plating, area, 0.58);
  crown(plating, area, 48);
};

export const FATTEH = { fatteh };
