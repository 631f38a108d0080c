import { HUES } from '../hues';
import { shrunk, within } from '../layouts';
import type { FormPlan } from '../plating';
import { garnish, visible } from '../toppings';

const sushi: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const well = plating.serve('plank', 'oblong');
  const rice = pantry.body('@grain');
  const nori = pantry.find('nori');
  if (plating.brief.shape === 'triangle') {
    const cakes = [-0.78, 0, 0.78].map((u, index) =>
      within(well, u, index === 1 ? 0.3 : -0.3, 190, index === 1 ? Math.PI / 2 : -Math.PI / 2),
    );
    plating.add('morsel', rice, cakes, { shape: 'triangle', finish: 'pressed', color: HUES.grain.white });
    if (nori)
      plating.add(
        'morsel',
        nori,
        cakes.map((cake) => within(cake, -0.32, 0, 76)),
        { shape: 'square', finish: 'wrinkled', color: '#1f2a1a', rise: 0.1 },
      );
    return;
  }
  const topping = pantry.find('@fish @seafood');
  if (plating.brief.shape === 'oval' && topping) {
    const fingers = [-0.48, 0.48].flatMap((v) => [-1, -0.335, 0.335, 1].map((u) => within(well, u, v, 150, 1.3)));
    plating.add('morsel', rice, fingers, { shape: 'oval', finish: 'pressed', color: HUES.grain.white });
    plating.add(
      'morsel',
      topping,
      fingers.map((finger) => shrunk(finger, 0.9)),
      { shape: 'oval', finish: 'smooth', trim: 'dents', color: '#f2905c', rise: 0.6 },
    );
    return;
  }
  const fillings = visible(plating, ['meat', 'piece', 'small'], 'raw').slice(0, 3);
  const pieces = [-0.66, 0, 0.66].flatMap((v) =>
    [-1, -0.335, 0.335, 1].map((u) => within(well, u + random.jitter(0.02), v, 110, random.angle())),
  );
  if (nori) plating.add('noriBand', nori, pieces);
  plating.add(
    'grains',
    rice,
    pieces.map((piece) => ({ ...piece, size: nori ? 91 : 104, z: well.z + (nori ? 50 : 22) })),
    { color: HUES.grain.white, gauge: 7.5, rise: 0.3 },
  );
  fillings.forEach(({ ingredient }, index) => {
    const angle = (index / fillings.length) * Math.PI * 2;
    const offset = fillings.length > 1 ? 0.2 : 0;
    plating.add(
      'dice',
      ingredient,
      pieces.map((piece) => within(piece, Math.cos(angle) * offset, Math.sin(angle) * offset, index === 0 ? 44 : 32)),
    );
  });
  garnish(plating, well, { only: '@seed' });
};

export const SUSHI = { sushi };
