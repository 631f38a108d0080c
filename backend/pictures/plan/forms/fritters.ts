import type { LookName } from '../../looks';
import { arrange } from '../arrange';
import { ring, scatter } from '../layouts';
import { matches, type Query } from '../pantry';
import type { FormPlan, Plating, Well } from '../plating';
import { DOUGH, FLESH, PULSES } from '../queries';
import { citrus, crown, decorate, garnish } from '../toppings';

/** Foods that keep their own outline under a batter, with the size of one piece. */
const BATTERED: [Query, LookName, number][] = [
  ['shrimp', 'shrimp', 96],
  ['chicken-wing', 'drumstick', 165],
  ['squid', 'ring', 70],
  ['cauliflower', 'floret', 92],
];

/** Pieces that no hand has shaped, heaped as they came from the oil. Says whether the dish is of that kind. */
function tumble(plating: Plating, well: Well, color: string): boolean {
  const { pantry, random, brief } = plating;
  const chief = pantry.body();
  const own =
    brief.shape === 'disc' || brief.shape === 'finger' ? undefined : BATTERED.find(([foods]) => matches(chief, foods));
  if (!own && brief.shape && brief.shape !== 'threads') return false;
  const [look, size]: [LookName, number] = own ? [own[1], own[2]] : brief.shape ? ['shred', 60] : ['chunk', 76];
  for (const to of [1, 0.6]) {
    const count = look === 'shred' ? 420 : (well.size / size) ** 2 * to * 1.5;
    plating.add(
      look,
      chief,
      scatter(random, well, { count, size, to, gap: look === 'shred' ? 0 : look === 'drumstick' ? 0.8 : 1.3 }),
      {
        color,
        finish: 'crumbed',
      },
    );
  }
  return true;
}

export const fritters: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const well = plating.serve('plate', 'coupe', 'oval', 'plate');
  const shape = brief.shape ?? 'disc';
  const leaves = pantry.find('lettuce arugula');
  if (leaves) plating.add('lettuce', leaves, ring(plating.random, well, 12, 0.7, 105));
  const color = plating.hue('crust', 'golden');
  const spots = tumble(plating, well, color) ? [] : arrange(plating, well, shape, 82);
  const isDough = pantry.body().kind === 'flour' && !pantry.find('breadcrumb @vegetable');
  plating.add('morsel', pantry.body(`${PULSES} ${FLESH} ${DOUGH} @vegetable @grain`), spots, {
    shape,
    color,
    finish: isDough ? 'fried' : 'crumbed',
    rise: 1.15,
  });
  decorate(plating, spots, 'sesame nigella');
  garnish(plating, well, { only: '@herb', amount: 0.5 });
  citrus(plating, well);
  crown(plating, well);
};

export const FRITTERS = { fritters };
