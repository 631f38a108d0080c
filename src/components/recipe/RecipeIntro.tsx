import { memo, type ReactElement } from 'react';

import type { Recipe } from '@core/recipe/schema';
import { totalMinutes } from '@core/recipe/summary';
import { Box } from '@/components/ui/elements';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';
import { durationText } from '@/i18n/format';

import { DishPicture } from './DishPicture';
import { LevelMark } from './LevelMark';
import { cuisineAndTime } from './RecipeRow';

function pictureCaption({ imageKind, imageCredit }: Recipe): string | undefined {
  return imageKind === 'illustration' ? t('illustration') : imageCredit && t('photoCredit', { credit: imageCredit });
}

export const RecipeIntro = memo(function RecipeIntro({ recipe }: { recipe: Recipe }): ReactElement {
  const caption = pictureCaption(recipe);
  const hasPicture = recipe.imageUrl ?? recipe.localImagePath;
  return (
    <Box className="gap-1">
      <Box className="relative mb-2">
        <DishPicture
          url={recipe.thumbUrl}
          largeUrl={recipe.imageUrl}
          file={recipe.localImagePath}
          color={recipe.imageColor}
          className={`w-full rounded-3xl ${hasPicture ? 'aspect-[3/2]' : 'h-32'}`}
        />
        {caption && (
          <Box className="absolute bottom-3 end-3 rounded-full bg-card px-2">
            <Txt size="xs" tone="muted">
              {caption}
            </Txt>
          </Box>
        )}
      </Box>
      <Txt heading={1} size="2xl">
        {recipe.title}
      </Txt>
      <Box className="flex-row flex-wrap items-center gap-x-3">
        <LevelMark level={recipe.difficulty} size="sm" />
        <Txt size="sm" tone="muted">
          {cuisineAndTime({ cuisine: recipe.cuisine, totalMinutes: totalMinutes(recipe) })}
        </Txt>
      </Box>
      {recipe.about !== '' && <Txt tone="muted">{recipe.about}</Txt>}
    </Box>
  );
});

export const RecipeTimes = memo(function RecipeTimes({ recipe }: { recipe: Recipe }): ReactElement | null {
  const times = (['prep', 'cook', 'wait'] as const).filter((part) => recipe[`${part}Minutes`] > 0);
  if (times.length === 0) return null;
  return (
    <Box className="flex-row flex-wrap gap-2">
      {times.map((part) => (
        <Box key={part} className="grow rounded-xl bg-sunken px-2 py-2">
          <Txt center size="xs" tone="muted">
            {t(`time.${part}`)}
          </Txt>
          <Txt center strong size="sm">
            {durationText(recipe[`${part}Minutes`])}
          </Txt>
        </Box>
      ))}
    </Box>
  );
});
