import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Summary } from '@core/recipe/schema';
import { AllergyBadge } from '@/components/allergy/AllergyBadge';
import { Shelf } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { CARD } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';

import { cuisineAndTime, openRecipe, Thumbnail } from './RecipeRow';

export function DishShelf({ dishes, people }: { dishes: readonly Summary[]; people?: number }): ReactElement {
  return (
    <Shelf>
      {dishes.map((dish) => (
        <Tap
          key={dish.id}
          testID="dish-card"
          className={`w-40 overflow-hidden ${CARD}`}
          onPress={() => openRecipe(dish, people)}
        >
          <Thumbnail dish={dish} className="h-28 w-full" />
          <View className="gap-0.5 p-2.5">
            <Txt strong size="sm" numberOfLines={2}>
              {dish.title}
            </Txt>
            <Txt size="xs" tone="muted">
              {cuisineAndTime(dish)}
            </Txt>
            <AllergyBadge facts={dish} />
          </View>
        </Tap>
      ))}
    </Shelf>
  );
}
