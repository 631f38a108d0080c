import type { ReactElement } from 'react';

import type { Summary } from '@core/recipe/schema';
import { DishBadges } from '@/components/allergy/DishBadges';
import { Box } from '@/components/ui/elements';
import { Shelf } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { CARD } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { useOutOfReachNote } from '@/hooks/useLibrary';

import { cuisineAndTime, openRecipe, Thumbnail } from './RecipeRow';

interface DishShelfProps {
  dishes: readonly Summary[];
  onOpen?: (dish: Summary) => void;
}

function SecondLine({ dish }: { dish: Summary }): ReactElement {
  const note = useOutOfReachNote(dish.id);
  return (
    <Txt size="xs" tone="muted">
      {note ?? cuisineAndTime(dish)}
    </Txt>
  );
}

export function DishShelf({ dishes, onOpen = openRecipe }: DishShelfProps): ReactElement {
  return (
    <Shelf>
      {dishes.map((dish) => (
        <Tap key={dish.id} testID="dish-card" className={`w-40 overflow-hidden ${CARD}`} onPress={() => onOpen(dish)}>
          <Thumbnail dish={dish} className="h-28 w-full" />
          <Box className="gap-0.5 p-2.5">
            <Txt strong size="sm" numberOfLines={2}>
              {dish.title}
            </Txt>
            <SecondLine dish={dish} />
            <DishBadges dish={dish} />
          </Box>
        </Tap>
      ))}
    </Shelf>
  );
}
