import { useImperativeHandle, type ReactElement, type Ref } from 'react';

import type { FittedIngredient } from '@core/allergens/fit';
import type { Recipe } from '@core/recipe/schema';
import { PeopleStepper } from '@/components/ui/PeopleStepper';
import { Txt } from '@/components/ui/Txt';
import { usePeople, type Origin } from '@/hooks/usePeople';
import { slotName, useSlot } from '@/hooks/usePlan';
import { t } from '@/i18n';

import { IngredientList } from './IngredientList';
import { Scaled } from './Scaling';

interface PortionsProps extends Origin {
  recipe: Recipe;
  items: readonly FittedIngredient[];
  /** Holds the count for the rest of the page, which a change then need not redraw. */
  peopleRef: Ref<number>;
}

function SlotCount({ slotId }: { slotId: string }): ReactElement | null {
  const slot = useSlot(slotId);
  return slot ? (
    <Txt size="sm" tone="info">
      {t('countOfSlot', { slot: slotName(slot) })}
    </Txt>
  ) : null;
}

/** The people stepper, and the amounts that follow it. */
export function Portions({ recipe, items, peopleRef, ...origin }: PortionsProps): ReactElement {
  const [people, changePeople] = usePeople(recipe.id, origin);
  useImperativeHandle(peopleRef, () => people, [people]);
  return (
    <Scaled from={recipe.baseServings} to={people}>
      <PeopleStepper people={people} onChange={changePeople} />
      {origin.slotId && <SlotCount slotId={origin.slotId} />}
      <IngredientList items={items} />
    </Scaled>
  );
}
