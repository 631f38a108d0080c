import type { Spot } from '../../scene';
import { abreast, scatter, shrunk, within } from '../layouts';
import { matches } from '../pantry';
import { swatch, type FormPlan, type Plating } from '../plating';
import { DOUGH, FLESH, LEAFY, PULSES } from '../queries';
import { decorate, garnish, mixIn } from '../toppings';

/** A sandwich's filling, heaped along a spot. */
export function heapFilling(plating: Plating, opening: Spot): void {
  const { pantry, random } = plating;
  const leaves = pantry.find(LEAFY);
  const chief = pantry.body(FLESH, 'potato', `${PULSES} @egg @cheese labneh`, '@vegetable');
  const color = matches(chief, '@meat @minced-meat')
    ? '#86502c'
    : matches(chief, '@poultry @fish chicken')
      ? '#d9a862'
      : chief.color;
  if (leaves)
    plating.add('lettuce', leaves, scatter(random, opening, { count: 12, size: 58, gap: 0.7 }), { color: '#7ab43c' });
  plating.add('dollop', chief, [shrunk(opening, 0.86)], { color, rise: 0.6 });
  plating.add('mince', chief, scatter(random, opening, { count: 70, size: 27, gap: 0.9 }), { color });
  mixIn(plating, opening, {
    cover: 0.45,
    state: 'raw',
    scale: 0.72,
    except: `${LEAFY} @bread ${FLESH} ${PULSES} @grain`,
  });
  const dressing = pantry.find('tahini tahini-sauce toum mayonnaise yogurt');
  if (dressing) plating.add('drizzle', dressing, [opening], { color: '#f4ead0' });
  garnish(plating, opening, { amount: 3, only: '@herb green-chili' });
}

function burger(plating: Plating): void {
  const { pantry } = plating;
  plating.view = 'angled';
  const well = plating.serve('board', 'plate');
  const patty = pantry.body(FLESH, PULSES, '@cheese @vegetable');
  const layers = [pantry.find('@cheese'), pantry.find('tomato'), pantry.find(LEAFY)].flatMap((layer) =>
    layer ? [swatch(layer, layer.kind === 'cheese' ? '#f5b92c' : layer.color)] : [],
  );
  const spot = { ...shrunk(well, 0.76), y: well.y + 90 };
  plating.add('stack', pantry.body(DOUGH), [spot], {
    color: '#e8ae58',
    extras: [swatch(patty, matches(patty, 'chicken @fish') ? '#c98a3a' : '#70401f'), ...layers],
  });
  decorate(plating, [shrunk(spot, 1.25)], 'sesame');
}

const sandwich: FormPlan = (plating) => {
  const { pantry, random, brief } = plating;
  const bread = pantry.find('@bread', DOUGH);
  if (bread && (bread.id === 'burger-bun' || brief.shape === 'dome' || brief.shape === 'ball')) return burger(plating);
  const well = plating.serve('plank', 'oval', 'oblong');
  if (!bread) return heapFilling(plating, shrunk(well, 0.8));
  if (bread.id === 'toast') {
    for (const half of [-0.84, -0.14, 0.56].map((u) => within(well, u, random.jitter(0.05), 270))) {
      heapFilling(plating, { ...within(half, -0.56, 0, 56, Math.PI / 2), stretch: 4 });
      plating.add('morsel', bread, [{ ...half, z: well.z + 34 }], {
        shape: 'triangle',
        color: '#e8bc70',
        finish: 'griddled',
        rise: 0.3,
      });
    }
    return;
  }
  const isFlat = matches(bread, 'pita baladi-bread tortilla saj-bread') || brief.shape === 'triangle';
  if (isFlat) {
    const halves = [-0.72, 0, 0.72].map((u) => within(well, u + 0.05, random.jitter(0.06), 265, Math.PI / 2 + 0.15));
    for (const half of halves) {
      heapFilling(plating, { ...within(half, 0, 0.4, 66), stretch: 3.4 });
      plating.add('morsel', bread, [{ ...half, z: well.z + 30 }], {
        shape: 'crescent',
        color: '#eac47e',
        finish: 'blistered',
        rise: 0.55,
      });
    }
    return;
  }
  for (const roll of abreast(random, well, 2, 320, 300, -0.16)) {
    const halves = [-0.24, 0.24].map((v) => ({ ...within(roll, 0, v, 255), stretch: 1.62, z: well.z }));
    plating.add('morsel', bread, halves, { shape: 'finger', color: '#e8b460', finish: 'baked' });
    heapFilling(plating, { ...roll, size: 86, stretch: 4.6 });
  }
};

const wrap: FormPlan = (plating) => {
  const well = plating.serve('plank', 'oval', 'slate');
  const bread = plating.pantry.find('@bread', DOUGH, 'lettuce', '@grain');
  if (!bread) return heapFilling(plating, shrunk(well, 0.8));
  for (const roll of abreast(plating.random, well, 3, 262, 300, 1.2)) {
    const body = { ...within(roll, 0.14, 0, 112), stretch: 2.2, boxy: true, z: well.z };
    plating.add('morsel', bread, [body], {
      shape: 'ball',
      color: bread.kind === 'vegetable' ? bread.color : '#edcb8c',
      finish: bread.kind === 'grain' ? 'griddled' : 'blistered',
      trim: 'wrapped',
      rise: 1,
    });
    heapFilling(plating, { ...within(roll, -0.64, 0, 58, Math.PI / 2), stretch: 1.75 });
  }
};

export const SANDWICHES = { sandwich, wrap };
