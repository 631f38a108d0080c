import { useImperativeHandle, type ReactElement, type Ref } from 'react';

import type { FittedIngredient } from '@core/allergens/fit';
import type { Recipe } from '@core/recipe/schema';
import { PeopleStepper } from '@/components/ui/PeopleStepper';
import { usePeople, type Origin } from '@/hooks/usePeople';

import { IngredientList } from './IngredientList';
import { Scaled } from './Scaling';

interface PortionsProps extends Origin {
  recipe: Recipe;
  items: readonly FittedIngredient[];
  /** Holds the count for the rest of the page, which a change then need not redraw. */
  peopleRef: Ref<number>;
}

/** The people stepper, and the amounts that follow it. */
export function Portions({ recipe, items, peopleRef, ...origin }: PortionsProps): ReactElement {
  const [people, changePeople] = usePeople(recipe.id, origin);
  useImperativeHandle(peopleRef, () => people, [people]);
  return (
    <Scaled from={recipe.baseServings} to={people}>
      <PeopleStepper people={people} onChange={changePeople} />
      <IngredientList items={items} />
    </Scaled>
  );
}
