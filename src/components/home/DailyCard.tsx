import type { ReactElement } from 'react';

import type { Summary } from '@core/recipe/schema';
import { LevelMark } from '@/components/recipe/LevelMark';
import { cuisineAndTime, openRecipe } from '@/components/recipe/RecipeRow';
import { DishPicture } from '@/components/recipe/DishPicture';
import { Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { ChefHatIcon } from '@/components/ui/icons';
import { Tap } from '@/components/ui/Tap';
import { CARD } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { useRecipe } from '@/hooks/useRecipe';
import { t } from '@/i18n';

export function DailyCard({ dish }: { dish: Summary }): ReactElement {
  const full = useRecipe(dish.id);
  const largeUrl = full.status === 'ready' ? full.recipe.imageUrl : null;
  return (
    <Tap testID="daily-recipe" className={`overflow-hidden ${CARD}`} onPress={() => openRecipe(dish)}>
      <Box className="relative">
        <DishPicture
          url={dish.thumbUrl}
          largeUrl={largeUrl}
          file={dish.localImagePath}
          color={dish.imageColor}
          className="aspect-[16/10] w-full"
        />
        <Box className="absolute start-3 top-3">
          <Pill tint="accent" icon={ChefHatIcon} label={t('dailyRecipe')} />
        </Box>
      </Box>
      <Box className="px-4 py-3">
        <Txt strong size="xl" testID="daily-title">
          {dish.title}
        </Txt>
        <Box className="flex-row flex-wrap items-center gap-x-3">
          <LevelMark level={dish.difficulty} size="sm" />
          <Txt size="sm" tone="muted">
            {cuisineAndTime(dish)}
          </Txt>
        </Box>
      </Box>
    </Tap>
  );
}
