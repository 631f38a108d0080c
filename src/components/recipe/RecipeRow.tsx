import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { Summary } from '@core/recipe/schema';
import { DishBadges } from '@/components/allergy/DishBadges';
import { Box } from '@/components/ui/elements';
import { Tap } from '@/components/ui/Tap';
import { CARD } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { recipePage } from '@/hooks/useGoBack';
import { t } from '@/i18n';
import { durationText } from '@/i18n/format';

import { DishPicture } from './DishPicture';
import { LevelMark } from './LevelMark';

export function openRecipe({ id }: Pick<Summary, 'id'>, people?: number): void {
  router.push(recipePage(id, people));
}

export function cuisineAndTime({ cuisine, totalMinutes }: Pick<Summary, 'cuisine' | 'totalMinutes'>): string {
  return [t(`cuisine.${cuisine}`), ...(totalMinutes > 0 ? [durationText(totalMinutes)] : [])].join(' · ');
}

export function Thumbnail({ dish, ...look }: { dish: Summary; className: string; fleeting?: boolean }): ReactElement {
  return <DishPicture url={dish.thumbUrl} file={dish.localImagePath} color={dish.imageColor} {...look} />;
}

interface RecipeRowProps {
  dish: Summary;
  /** Replaces the cuisine and time. */
  line?: string;
  note?: string;
  onOpen?: (dish: Summary) => void;
}

export const RecipeRow = memo(function RecipeRow({
  dish,
  line,
  note,
  onOpen = openRecipe,
}: RecipeRowProps): ReactElement {
  return (
    <Tap testID="recipe-row" className={`mb-3 flex-row items-center gap-3 p-2.5 ${CARD}`} onPress={() => onOpen(dish)}>
      <Thumbnail fleeting dish={dish} className="h-20 w-20 rounded-xl" />
      <Box className="flex-1">
        <Txt strong numberOfLines={2}>
          {dish.title}
        </Txt>
        <Txt size="sm" tone="muted">
          {line ?? cuisineAndTime(dish)}
        </Txt>
        {note && (
          <Txt size="xs" tone="muted" numberOfLines={2}>
            {note}
          </Txt>
        )}
        <Box className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-0.5">
          <LevelMark level={dish.difficulty} />
          <DishBadges dish={dish} />
        </Box>
      </Box>
    </Tap>
  );
});
