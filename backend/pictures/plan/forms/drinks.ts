import type { ColorHint } from '@core/recipe/picture-forms';

import type { LookName } from '../../looks';
import type { FinishName } from '../../looks/finishes';
import type { Spot } from '../../scene';
import { scatter, shrunk, within } from '../layouts';
import type { FormPlan, Plating } from '../plating';
import { CITRUS } from '../queries';
import { dust } from '../spices';
import { citrusColor, crown, garnish } from '../toppings';

/** Infusions are ambers, whatever they are called. */
const BREWS: Partial<Record<ColorHint, string>> = {
  red: '#a8360e',
  green: '#c4a42c',
  yellow: '#dcaa2a',
  golden: '#cf8c1e',
  orange: '#c9701a',
  brown: '#9c4c14',
};

/** Two servings on saucers, the far one first. Returns their spots. */
function pour(plating: Plating, cup: LookName, size: number, color: string, finish?: FinishName): Spot[] {
  plating.view = 'angled';
  const isTall = cup === 'tumbler' || cup === 'tulip' || cup === 'teaGlass';
  const far = { x: 600 - plating.side * (isTall ? 270 : 320), y: isTall ? 735 : 590, size: size * 0.84, turn: 0 };
  const near = { x: 600 + plating.side * (isTall ? 105 : 120), y: isTall ? 975 : 935, size, turn: 0 };
  for (const spot of [far, near]) plating.place('saucer', { ...spot, size: spot.size * (isTall ? 1.22 : 1.16) });
  plating.add(cup, plating.pantry.body('tea coffee @fruit @dairy'), [far, near], { color, finish });
  return [far, near];
}

function float(plating: Plating, cups: Spot[]): void {
  for (const cup of cups) {
    garnish(plating, shrunk(cup, 0.7), { only: '@nut sesame coconut raisin dried-rose', amount: 4 });
    if (plating.pantry.find('mint')) crown(plating, within(cup, 0.15, -0.1, 40), 62);
  }
}

const hotDrink: FormPlan = (plating) => {
  const { pantry, brief } = plating;
  const isMilky = pantry.find('@dairy sahlab') !== undefined;
  const isCoffee = pantry.find('coffee coffee-husk barley-coffee') !== undefined;
  const usesGlass = brief.cuisine !== 'italian' && !isCoffee && (!isMilky || pantry.find('tea') !== undefined);
  const cup = usesGlass ? 'teaGlass' : isCoffee && !isMilky && brief.cuisine !== 'italian' ? 'finjan' : 'mug';
  const isMilkTea = isMilky && brief.color !== 'white' && pantry.find('tea coffee') !== undefined;
  const brewed = brief.color && BREWS[brief.color];
  const color =
    isMilkTea && brief.color !== 'green'
      ? '#c8955c'
      : ((isMilky ? undefined : brewed) ?? plating.hue('sweet', isMilky ? 'cream' : 'brown'));
  const cups = pour(
    plating,
    cup,
    usesGlass ? 215 : 245,
    color,
    isMilky || (isCoffee && brief.color === 'dark') ? 'holey' : 'glazed',
  );
  if (isMilky)
    dust(
      plating,
      cups.map((spot) => shrunk(spot, 0.75)),
      'cinnamon cocoa',
    );
  float(plating, cups);
};

const coldDrink: FormPlan = (plating) => {
  const { pantry, random } = plating;
  const chief = pantry.body('@fruit', '@dairy');
  const color = plating.brief.color ? plating.hue('sweet') : chief.color;
  const isThick = pantry.find('@dairy banana mango avocado') !== undefined;
  const cups = pour(
    plating,
    random.pick(['tumbler', 'tulip']),
    205,
    color,
    isThick
      ? 'holey'
      : ['red', 'purple', 'brown', 'dark', 'golden'].includes(plating.brief.color ?? '')
        ? 'glazed'
        : undefined,
  );
  const ice = pantry.find('ice');
  if (ice && !isThick)
    plating.add(
      'iceCube',
      ice,
      cups.flatMap((cup) => scatter(random, shrunk(cup, 0.86), { count: 5, size: 56, gap: 1.6 })),
    );
  const fruit = pantry.find('orange orange-juice', CITRUS);
  if (fruit)
    plating.add(
      'citrus',
      fruit,
      cups.map((cup) => within(cup, -0.34, -0.16, cup.size * 0.48)),
      { color: citrusColor(fruit) },
    );
  const berry = pantry.find('strawberry');
  if (berry)
    plating.add(
      'strawberry',
      berry,
      cups.map((cup) => within(cup, 0.2, 0.2, 62, 1)),
    );
  float(plating, cups);
};

export const DRINKS = { 'hot-drink': hotDrink, 'cold-drink': coldDrink };
